import { sql } from 'kysely';
import { insertRows } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import { getPayeeNameColumns } from '../../ledger/payees/recordPayeeUse';
import { insertTransactionRecords } from '../../ledger/transactions/transactionRecords';
import type { ProgressListener } from '../BackupStore';
import { BACKUP_TABLE_NAMES, type Backup } from '../format/backupSchema';

/** Small enough that the copies made of one batch are collected as short-lived garbage. */
const BATCH_SIZE = 2000;

const CLEARED_TABLE_NAMES = [
  ...BACKUP_TABLE_NAMES.filter((table) => table !== 'settings'),
  'monthlyTotals',
  'categoryTotals',
  'latestImport',
] as const;

/**
 * Drops the indexes and triggers of transactions and splits, runs write, and creates them again. SQLite then
 * truncates those tables without visiting their rows, and builds each index once instead of updating it per row.
 */
async function runWithoutIndexesAndTriggers(database: Database, write: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ type: string; name: string; definition: string }>`
    SELECT type, name, sql AS definition FROM sqlite_schema
    WHERE type IN ('index', 'trigger') AND tbl_name IN ('transactions', 'splits') AND sql IS NOT NULL
  `.execute(database);
  for (const { type, name } of rows) await sql`DROP ${sql.raw(type)} ${sql.id(name)}`.execute(database);
  await write();
  for (const { definition } of rows) await sql.raw(definition).execute(database);
}

async function clearTables(database: Database): Promise<void> {
  for (const table of CLEARED_TABLE_NAMES) await database.deleteFrom(table).execute();
}

async function insertTransactions(database: Database, backup: Backup, onProgress?: ProgressListener): Promise<void> {
  const partsByTransactionId = Map.groupBy(backup.splits, (part) => part.transactionId);
  for (let offset = 0; offset < backup.transactions.length; offset += BATCH_SIZE) {
    const records = backup.transactions
      .slice(offset, offset + BATCH_SIZE)
      .map((row) => ({ ...row, splits: partsByTransactionId.get(row.id) ?? [] }));
    await insertTransactionRecords(database, records);
    onProgress?.((offset + records.length) / backup.transactions.length);
  }
}

async function insertBackup(database: Database, backup: Backup, onProgress?: ProgressListener): Promise<void> {
  const payees = backup.payees.map((payee) => ({ ...payee, ...getPayeeNameColumns(payee.name) }));
  await database
    .updateTable('settings')
    .set({ ...backup.settings[0], lastAccountId: null })
    .execute();
  await insertRows(database, 'accounts', backup.accounts);
  await insertRows(database, 'categories', backup.categories);
  await insertRows(database, 'payees', payees);
  await insertRows(database, 'recurringRules', backup.recurringRules);
  await insertRows(database, 'ruleSplits', backup.ruleSplits);
  await insertRows(database, 'reconciliations', backup.reconciliations);
  await insertRows(database, 'reconciliationDrafts', backup.reconciliationDrafts);
  await insertTransactions(database, backup, onProgress);
}

/** database must be a transaction with foreign keys off: without indexes, each check would scan a table. */
export function replaceLedger(database: Database, backup: Backup, onProgress?: ProgressListener): Promise<void> {
  return runWithoutIndexesAndTriggers(database, async () => {
    await clearTables(database);
    await insertBackup(database, backup, onProgress);
    await sql`INSERT INTO monthlyTotals SELECT * FROM computedMonthlyTotals`.execute(database);
    await sql`INSERT INTO categoryTotals SELECT * FROM computedCategoryTotals`.execute(database);
  });
}
