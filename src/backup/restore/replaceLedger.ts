import { sql } from 'kysely';
import { insertRows } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import { getPayeeNameColumns } from '../../ledger/payees/recordPayeeUse';
import { insertTransactionRecords } from '../../ledger/transactions/transactionRecords';
import type { ProgressListener } from '../BackupStore';
import { BACKUP_TABLE_NAMES, type Backup } from '../format/backupSchema';

const BATCH_SIZE = 10_000;

const CLEARED_TABLE_NAMES = [
  ...BACKUP_TABLE_NAMES.filter((table) => table !== 'settings'),
  'monthlyTotals',
  'latestImport',
] as const;

/** Drops each index or trigger of the transactions table, runs write, and creates them again. */
async function runWithoutSchemaObjects(
  database: Database,
  type: 'index' | 'trigger',
  write: () => Promise<void>,
): Promise<void> {
  const { rows } = await sql<{ name: string; definition: string }>`
    SELECT name, sql AS definition FROM sqlite_schema
    WHERE type = ${type} AND tbl_name = 'transactions' AND sql IS NOT NULL
  `.execute(database);
  for (const { name } of rows) await sql`DROP ${sql.raw(type)} ${sql.id(name)}`.execute(database);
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

/** database must be a transaction with foreign keys off: without indexes, each check would scan a table. */
export async function replaceLedger(database: Database, backup: Backup, onProgress?: ProgressListener): Promise<void> {
  const payees = backup.payees.map((payee) => ({ ...payee, ...getPayeeNameColumns(payee.name) }));
  // SQLite truncates a table that has no trigger without visiting its rows.
  await runWithoutSchemaObjects(database, 'trigger', () => clearTables(database));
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
  // Building an index once is faster than updating it for each row.
  await runWithoutSchemaObjects(database, 'index', () => insertTransactions(database, backup, onProgress));
}
