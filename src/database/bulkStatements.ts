import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Tables } from './tables';

/**
 * Inserts rows in array order with one statement. Every row must have the keys of the first.
 * On Hermes, one JSON parameter is far cheaper to build than Kysely's values().
 */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const columns = Object.keys(firstRow);
  const valueRows = rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]));
  const selections = columns.map((_, index) => `value ->> '$[${index}]'`);
  // sql.raw is safe here: columns are the keys of a table type, never user text.
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.raw(columns.join())})
    SELECT ${sql.raw(selections.join())}
    FROM jsonb_each(${JSON.stringify(valueRows)})
  `.execute(database);
}

/** Returns a subquery for the right side of IN that binds values as one parameter, so their count has no limit. */
export function selectValues<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
