import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { BackupContext } from '../BackupContext';
import type { ProgressListener } from '../BackupStore';
import type { Backup } from '../format/backupSchema';
import type { BackupSource } from './readBackup';
import { replaceLedger } from './replaceLedger';
import { pruneSnapshots, saveSnapshot } from './snapshots';

interface RestoreInput {
  backup: Backup;
  sourceKind: BackupSource['kind'];
  onProgress?: ProgressListener;
}

/** The caller must hold connection, because SQLite ignores the pragma inside a transaction. */
async function runTransactionWithoutForeignKeys(
  connection: Database,
  write: (database: Database) => Promise<void>,
): Promise<void> {
  await sql`PRAGMA foreign_keys = OFF`.execute(connection);
  try {
    await connection.transaction().execute(write);
  } finally {
    await sql`PRAGMA foreign_keys = ON`.execute(connection);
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
      await runTransactionWithoutForeignKeys(connection, async (database) => {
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
