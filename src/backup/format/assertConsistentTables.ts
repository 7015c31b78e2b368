import { getSplitRemainderMinor, type SplitPart } from '../../domain/transaction';
import { BackupError, type BackupErrorKind } from '../BackupError';
import { assertValidKeys } from './assertValidKeys';
import type { BackupRow, BackupTables } from './backupSchema';

type TransactionRow = BackupRow<'transactions'>;
type RuleRow = BackupRow<'recurringRules'>;

function assertEveryRow<Row extends { id: string }>(
  rows: readonly Row[],
  errorKind: BackupErrorKind,
  isValid: (row: Row) => boolean,
): void {
  const invalidRow = rows.find((row) => !isValid(row));
  if (invalidRow !== undefined) throw new BackupError(errorKind, `${errorKind} in the row with id ${invalidRow.id}`);
}

/** The CHECK constraints of transactions that span columns. */
function isValidTransaction(row: TransactionRow): boolean {
  return (
    (row.status === 'void' || (row.amountMinor > 0 && row.payeeName !== '')) &&
    (row.status === 'reconciled' || row.reconciliationId === null) &&
    (row.kind !== 'income' || row.direction === 'inflow') &&
    (row.kind === 'transfer' ? row.categoryId === null : row.transferPeerId === null)
  );
}

/** The CHECK constraints of recurringRules that its row schema does not cover. */
function isValidRule(row: RuleRow): boolean {
  return (
    row.amountMinor > 0 &&
    row.peerAccountId !== row.accountId &&
    (row.kind !== 'income' || row.direction === 'inflow') &&
    (row.kind === 'transfer') === (row.peerAccountId !== null)
  );
}

function assertOneSubcategoryLevel(categories: readonly BackupRow<'categories'>[]): void {
  const parentIds = new Set(categories.filter((row) => row.parentId === null).map((row) => row.id));
  assertEveryRow(categories, 'invalid_record', (row) => row.parentId === null || parentIds.has(row.parentId));
}

function assertBalancedSplits(
  rows: readonly (TransactionRow | RuleRow)[],
  partsByRowId: ReadonlyMap<string, readonly SplitPart[]>,
): void {
  assertEveryRow(rows, 'unbalanced_split', (row) => {
    const parts = partsByRowId.get(row.id);
    if (parts === undefined) return true;
    return row.kind !== 'transfer' && row.categoryId === null && getSplitRemainderMinor(row.amountMinor, parts) === 0;
  });
}

function assertMatchingTransfers(transactions: readonly TransactionRow[]): void {
  const linkedRows = transactions.filter((row) => row.transferPeerId !== null);
  const rowsById = new Map<string | null, TransactionRow>(linkedRows.map((row) => [row.id, row]));
  assertEveryRow(linkedRows, 'mismatched_transfer', (row) => {
    const peer = rowsById.get(row.transferPeerId);
    return (
      peer?.transferPeerId === row.id &&
      peer.accountId !== row.accountId &&
      peer.direction !== row.direction &&
      peer.amountMinor === row.amountMinor &&
      peer.date === row.date
    );
  });
}

/** Throws a BackupError if tables break an invariant that spans columns or rows. */
export function assertConsistentTables(tables: BackupTables): void {
  const { settings, categories, transactions, splits, recurringRules, ruleSplits } = tables;
  if (settings.length !== 1) {
    throw new BackupError('invalid_record', `settings must have 1 row, received ${settings.length}`);
  }
  const partsByTransactionId = Map.groupBy(splits, (part) => part.transactionId);
  const partsByRuleId = Map.groupBy(ruleSplits, (part) => part.ruleId);
  assertValidKeys(tables);
  assertEveryRow(transactions, 'invalid_record', isValidTransaction);
  assertEveryRow(recurringRules, 'invalid_record', isValidRule);
  assertOneSubcategoryLevel(categories);
  assertBalancedSplits(transactions, partsByTransactionId);
  assertBalancedSplits(recurringRules, partsByRuleId);
  assertMatchingTransfers(transactions);
}
