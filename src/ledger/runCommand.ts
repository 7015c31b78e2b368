import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { LedgerContext } from './LedgerContext';
import { refreshSearchIndex } from './register/searchIndex';

const totalChangeCount = sql<number>`total_changes()`;

/**
 * Runs write as one database transaction and, if it changed a row, records that a backup is pending.
 * write must use its own parameter: a statement on context.database would wait for this transaction to end.
 */
export function runCommand<Result>(
  context: LedgerContext,
  write: (database: Database) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async (database) => {
    const before = await database.selectNoFrom(totalChangeCount.as('changeCount')).executeTakeFirstOrThrow();
    const result = await write(database);
    await database
      .updateTable('backupState')
      .set({
        revision: sql`revision + 1`,
        firstPendingChangeAt: sql`coalesce(firstPendingChangeAt, ${context.clock.getTimestamp()})`,
      })
      .where(totalChangeCount, '>', before.changeCount)
      .execute();
    // This comes last, because its changes must not count as a pending backup.
    await refreshSearchIndex(database);
    return result;
  });
}
