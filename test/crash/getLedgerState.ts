import { sql } from 'kysely';

/** Returns figures that every write of the crash test changes, and that a partial write would get wrong. */
export async function getLedgerState(database) {
  const { rows } = await sql`
    SELECT count(*) AS rowCount, coalesce(sum(amountMinor), 0) AS totalMinor,
      (SELECT count(*) FROM recurringRules) AS ruleCount,
      (SELECT count(*) FROM sqlite_schema) AS schemaObjectCount
    FROM transactions
  `.execute(database);
  return rows[0];
}
