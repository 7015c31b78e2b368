import { sql } from 'kysely';
import type { Database } from './tables';

/**
 * Drops each index or trigger of transactions and splits, runs write, and creates them again. database must be a
 * transaction, whose rollback restores them if write fails. Without triggers, the caller must update the totals.
 */
export async function runWithoutSchemaObjects(
  database: Database,
  types: readonly ('index' | 'trigger')[],
  write: () => Promise<unknown>,
): Promise<void> {
  const { rows } = await sql<{ type: string; name: string; definition: string }>`
    SELECT type, name, sql AS definition FROM sqlite_schema
    WHERE type IN (${sql.join(types)}) AND tbl_name IN ('transactions', 'splits') AND sql IS NOT NULL
  `.execute(database);
  for (const { type, name } of rows) await sql`DROP ${sql.raw(type)} ${sql.id(name)}`.execute(database);
  await write();
  for (const { definition } of rows) await sql.raw(definition).execute(database);
}
