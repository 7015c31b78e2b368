import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { BackupContext } from '../BackupContext';
import type { ProgressListener } from '../BackupStore';
import type { Backup } from '../format/backupSchema';
import type { BackupSource } from './readBackup';
import { replaceLedger } from './replaceLedger';
import { pruneSnapshots, saveSnapshot } from './snapshots';

/** 64 MiB: a negative cache_size counts KiB. */
const BULK_CACHE_SIZE = -65_536;

interface RestoreInput {
  backup: Backup;
  sourceKind: BackupSource['kind'];
  onProgress?: ProgressListener;
}

/**
 * Runs write with foreign keys off and a larger page cache. The caller must hold connection, because SQLite ignores
 * PRAGMA foreign_keys inside a transaction.
 */
async function runBulkTransaction(connection: Database, write: (database: Database) => Promise<void>): Promise<void> {
  const { cacheSize } = await connection
    .selectNoFrom(sql<number>`(SELECT cache_size FROM pragma_cache_size)`.as('cacheSize'))
    .executeTakeFirstOrThrow();
  try {
    await sql`PRAGMA foreign_keys = OFF`.execute(connection);
    await sql`PRAGMA cache_size = ${sql.lit(BULK_CACHE_SIZE)}`.execute(connection);
    await connection.transaction().execute(write);
  } finally {
    await sql`PRAGMA foreign_keys = ON`.execute(connection);
    await sql`PRAGMA cache_size = ${sql.lit(cacheSize)}`.execute(connection);
  }
}

/** The restored ledger counts as backed up unless it came from a snapshot, which exists only on this device. */
async function recordRestore(database: Database, { backup, sourceKind }: RestoreInput): Promise<void> {
  const backedUpFields = {
    firstPendingChangeAt: null,
    lastBackupAt: sql<string>`coalesce(lastBackupAt, ${backup.createdAt})`,
  };
  await database
    .updateTable('backupState')
    .set({
      revision: sql`revision + 1`,
      ...(sourceKind === 'drive' && { backedUpRevision: sql`revision + 1` }),
      ...(sourceKind === 'snapshot' ? { firstPendingChangeAt: backup.createdAt } : backedUpFields),
    })
    .execute();
}

/**
 * Saves a snapshot, then replaces the ledger with input.backup in one database transaction. The device's theme,
 * reminder and automatic backup setting stay. parseBackup has already checked every foreign key.
 */
export async function restoreBackup(context: BackupContext, input: RestoreInput): Promise<void> {
  // Holding the connection keeps every other write from falling between the snapshot and the replacement.
  await context.database.connection().execute(async (connection) => {
    const snapshotName = await saveSnapshot(context, connection);
    try {
      await runBulkTransaction(connection, async (database) => {
        await replaceLedger(database, input.backup, input.onProgress);
        await recordRestore(database, input);
      });
    } catch (error) {
      // The rollback makes this snapshot redundant, and keeping it would later displace an older one.
      if (snapshotName !== null) await context.fileStorage.deleteSnapshot(snapshotName);
      throw error;
    }
  });
  // The restore has succeeded, and the next one prunes again.
  await pruneSnapshots(context.fileStorage).catch(() => undefined);
}
