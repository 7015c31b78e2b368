import { foldCase } from '../../domain/text';
import { BackupError } from '../BackupError';
import type { BackupRow, BackupTableName, BackupTables } from './backupSchema';

/** Throws if tables would violate a primary, unique or foreign key of the database. */
export function assertValidKeys(tables: BackupTables): void {
  function collectUniqueKeys<Table extends BackupTableName>(
    table: Table,
    getKey: (row: BackupTables[Table][number]) => string | number,
  ): Set<unknown> {
    const keys = new Set();
    for (const row of tables[table]) {
      const key = getKey(row);
      if (keys.has(key)) throw new BackupError('duplicate_record', `${table} has more than one row with key ${key}`);
      keys.add(key);
    }
    return keys;
  }

  function assertReferences<Table extends BackupTableName>(
    table: Table,
    column: keyof BackupRow<Table> & string,
    parentIds: ReadonlySet<unknown>,
  ): void {
    const rows: BackupRow<Table>[] = tables[table];
    const orphan = rows.find((row) => row[column] !== null && !parentIds.has(row[column]));
    if (orphan !== undefined) {
      throw new BackupError('dangling_reference', `${table}.${column} ${String(orphan[column])} does not exist`);
    }
  }

  const accountIds = collectUniqueKeys('accounts', (row) => row.id);
  const categoryIds = collectUniqueKeys('categories', (row) => row.id);
  const ruleIds = collectUniqueKeys('recurringRules', (row) => row.id);
  const reconciliationIds = collectUniqueKeys('reconciliations', (row) => row.id);
  const transactionIds = collectUniqueKeys('transactions', (row) => row.id);
  collectUniqueKeys('payees', (row) => row.id);
  collectUniqueKeys('payees', (row) => foldCase(row.name));
  collectUniqueKeys('ruleSplits', (row) => `${row.ruleId}/${row.partIndex}`);
  collectUniqueKeys('reconciliations', (row) => row.sequence);
  collectUniqueKeys('reconciliationDrafts', (row) => row.accountId);
  collectUniqueKeys('transactions', (row) => row.sequence);
  collectUniqueKeys('splits', (row) => `${row.transactionId}/${row.partIndex}`);

  assertReferences('categories', 'parentId', categoryIds);
  assertReferences('payees', 'lastCategoryId', categoryIds);
  assertReferences('recurringRules', 'accountId', accountIds);
  assertReferences('recurringRules', 'peerAccountId', accountIds);
  assertReferences('recurringRules', 'categoryId', categoryIds);
  assertReferences('ruleSplits', 'ruleId', ruleIds);
  assertReferences('ruleSplits', 'categoryId', categoryIds);
  assertReferences('reconciliations', 'accountId', accountIds);
  assertReferences('reconciliationDrafts', 'accountId', accountIds);
  assertReferences('transactions', 'accountId', accountIds);
  assertReferences('transactions', 'categoryId', categoryIds);
  assertReferences('transactions', 'transferPeerId', transactionIds);
  assertReferences('transactions', 'recurringId', ruleIds);
  assertReferences('transactions', 'reconciliationId', reconciliationIds);
  assertReferences('splits', 'transactionId', transactionIds);
  assertReferences('splits', 'categoryId', categoryIds);
}
