import { BACKUP_TABLE_NAMES } from '../src/backup/format/backupSchema';
import { insertRows } from '../src/database/bulkStatements';
import { createDatabase } from '../src/database/createDatabase';
import { MIGRATIONS, openDatabase } from '../src/database/openDatabase';
import { createNodeConnection } from './createNodeConnection';

/** Copies the ledger of context into a new database of the given schema version, and opens that with the migrations. */
export async function migrateFromVersion(context, version) {
  const connection = createNodeConnection();
  await connection.executeScript([...MIGRATIONS.slice(0, version), `PRAGMA user_version = ${version}`].join(';'));
  const oldDatabase = createDatabase(connection);
  await oldDatabase.deleteFrom('backupState').execute();
  for (const table of [...BACKUP_TABLE_NAMES, 'latestImport', 'backupState'] as const) {
    const rows = await context.database.selectFrom(table).selectAll().execute();
    const writableRows = rows.map(({ signedAmountMinor, ...row }) => row);
    await insertRows(oldDatabase, table, writableRows);
  }
  return { ...context, database: await openDatabase(connection) };
}
