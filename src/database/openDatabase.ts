import { createDatabase } from './createDatabase';
import { DatabaseError, toDatabaseError } from './DatabaseError';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { CATEGORY_TOTALS } from './migrations/002-categoryTotals';
import { SEARCH_INDEX } from './migrations/003-searchIndex';
import { REPORT_ROWS } from './migrations/004-reportRows';
import type { SqlConnection } from './SqlConnection';
import type { Database } from './tables';

/** The script at index n upgrades user_version n to n + 1. A released script never changes. */
export const MIGRATIONS = [INITIAL_SCHEMA, CATEGORY_TOTALS, SEARCH_INDEX, REPORT_ROWS];

/**
 * A page cache of 32 MB holds the indexes that search and charts scan at 100,000 transactions. temp_store keeps
 * statement journals and sorts off the disk, as expo-sqlite's phone builds do by default.
 */
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
`;

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  const version = await getSchemaVersion(connection);
  if (version > MIGRATIONS.length) {
    throw new DatabaseError('newer_version', `user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  await connection.executeScript(PRAGMAS);
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.executeScript(`BEGIN IMMEDIATE; ${script}; PRAGMA user_version = ${index + 1}; COMMIT`);
  }
}

/**
 * Sets the pragmas and applies pending migrations. On failure it closes connection, which discards an
 * unfinished migration, and throws a DatabaseError.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await prepareConnection(connection);
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw toDatabaseError(error);
  }
}
