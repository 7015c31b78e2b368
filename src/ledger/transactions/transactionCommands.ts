import type { Database } from '../../database/tables';
import { normalizeName } from '../../domain/text';
import type { TransactionInput, TransactionTemplate } from '../../domain/transaction';
import type { LedgerContext } from '../LedgerContext';
import { recordPayeeUse } from '../payees/recordPayeeUse';
import { runCommand } from '../runCommand';
import { getRecordEnvironment } from './buildTransactionRecords';
import { planTransactionSave } from './planTransactionSave';
import {
  deleteTransactionRecords,
  getRecordsWithPeers,
  insertTransactionRecords,
  type TransactionRecord,
} from './transactionRecords';

/** Makes the payee of an expense or income the most recently used. */
export async function recordPayee(
  context: LedgerContext,
  database: Database,
  input: TransactionTemplate,
): Promise<void> {
  if (input.kind === 'transfer') return;
  await recordPayeeUse(database, {
    id: context.generateId(),
    name: normalizeName(input.payeeName),
    lastAmountMinor: input.amountMinor,
    lastCategoryId: input.splits[0]?.categoryId ?? input.categoryId,
    lastKind: input.kind,
  });
}

/** The body of saveTransaction, for a command that has its own database transaction. */
export async function writeTransaction(
  context: LedgerContext,
  database: Database,
  input: TransactionInput,
): Promise<void> {
  const environment = await getRecordEnvironment(context, database);
  const { previousRecords, nextRecords } = await planTransactionSave(database, input, environment);
  await deleteTransactionRecords(database, previousRecords);
  await insertTransactionRecords(database, nextRecords);
  if (!input.isVoid) await recordPayee(context, database, input);
  if (previousRecords.length === 0) {
    await database.updateTable('settings').set({ lastAccountId: input.accountId }).execute();
  }
}

/**
 * Inserts the transaction, or updates it if input.id exists, so a repeated call adds nothing.
 * A reconciled row whose effect changes becomes cleared.
 */
export function saveTransaction(context: LedgerContext, input: TransactionInput): Promise<void> {
  return runCommand(context, (database) => writeTransaction(context, database, input));
}

/** Deletes the row and its transfer peer. Returns the records that restoreTransactions needs to undo it. */
export function deleteTransaction(context: LedgerContext, transactionId: string): Promise<TransactionRecord[]> {
  return runCommand(context, async (database) => {
    const records = await getRecordsWithPeers(database, [transactionId]);
    await deleteTransactionRecords(database, records);
    return records;
  });
}

export function restoreTransactions(context: LedgerContext, records: readonly TransactionRecord[]): Promise<void> {
  return runCommand(context, (database) => insertTransactionRecords(database, records));
}

export interface StatusChange {
  transactionId: string;
  status: 'uncleared' | 'cleared';
}

/** Affects one side of a transfer. A reconciled row leaves its reconciliation; a void row is unchanged. */
export async function setTransactionStatus(
  context: LedgerContext,
  { transactionId, status }: StatusChange,
): Promise<void> {
  await runCommand(context, (database) =>
    database
      .updateTable('transactions')
      .set({ status, reconciliationId: null })
      .where('id', '=', transactionId)
      .where('status', '<>', 'void')
      .execute(),
  );
}
