import { sql } from 'kysely';
import { insertRows } from '../../database/bulkStatements';
import { runWithoutSchemaObjects } from '../../database/runWithoutSchemaObjects';
import type { Database } from '../../database/tables';
import { getPayeeNameColumns } from '../../ledger/payees/recordPayeeUse';
import { refreshSearchIndex } from '../../ledger/register/searchIndex';
import { insertTransactionRecords } from '../../ledger/transactions/transactionRecords';
import type { ProgressListener } from '../BackupStore';
import { BACKUP_TABLE_NAMES, type Backup } from '../format/backupSchema';

const BATCH_SIZE = 10_000;

const CLEARED_TABLE_NAMES = [
  ...BACKUP_TABLE_NAMES.filter((table) => table !== 'settings'),
  'monthlyTotals',
  'categoryTotals',
  'searchIndex',
  'latestImport',
] as const;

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
export async function replaceLedger(database: Database, backup: Backup, onProgress?: ProgressListener): Promise<void> {
  // SQLite truncates a table without triggers at once, and builds an index faster than it updates one per row.
  await runWithoutSchemaObjects(database, ['index', 'trigger'], async () => {
    await clearTables(database);
    await insertBackup(database, backup, onProgress);
    await sql`INSERT INTO monthlyTotals SELECT * FROM computedMonthlyTotals`.execute(database);
    await sql`INSERT INTO categoryTotals SELECT * FROM computedCategoryTotals`.execute(database);
  });
  await sql`INSERT INTO searchIndex (accountId, date) SELECT DISTINCT accountId, date FROM transactions`.execute(
    database,
  );
  await refreshSearchIndex(database);
}
