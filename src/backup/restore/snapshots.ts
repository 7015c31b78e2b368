import type { Database } from '../../database/tables';
import type { FileStorage } from '../../platform/fileStorage';
import type { BackupContext } from '../BackupContext';
import { BackupError } from '../BackupError';
import { getBackupState } from '../backupState';
import { serializeLedger } from '../format/serializeLedger';

const MAX_SNAPSHOT_COUNT = 3;
const NAME_PATTERN = /^snapshot-(\d+)-(\d+)\.json$/;

/** A local backup file that holds the ledger as it was before a restore. */
export interface Snapshot {
  name: string;
  /** Order of creation. createdAt cannot give it, because the clock can move backwards. */
  sequence: number;
  createdAt: string;
}

/** Returns the snapshots, newest first. */
export async function listSnapshots(fileStorage: FileStorage): Promise<Snapshot[]> {
  return (await fileStorage.listSnapshotNames())
    .map((name) => NAME_PATTERN.exec(name))
    .filter((match) => match !== null)
    .map(([name, sequence, epochMs]) => ({
      name,
      sequence: Number(sequence),
      createdAt: new Date(Number(epochMs)).toISOString(),
    }))
    .sort((left, right) => right.sequence - left.sequence);
}

/** Returns the name of the new snapshot, or null for a ledger without accounts, which needs none. */
export async function saveSnapshot(
  { fileStorage, clock, appVersion }: BackupContext,
  database: Database,
): Promise<string | null> {
  if (!(await getBackupState(database)).hasAccounts) return null;
  const createdAt = clock.getTimestamp();
  const chunks = await serializeLedger(database, { createdAt, appVersion });
  try {
    const [latest] = await listSnapshots(fileStorage);
    const name = `snapshot-${(latest?.sequence ?? 0) + 1}-${Date.parse(createdAt)}.json`;
    await fileStorage.writeSnapshot(name, chunks);
    return name;
  } catch (cause) {
    throw new BackupError('snapshot_failed', `writing the snapshot with createdAt ${createdAt} failed`, { cause });
  }
}

export async function pruneSnapshots(fileStorage: FileStorage): Promise<void> {
  const expiredSnapshots = (await listSnapshots(fileStorage)).slice(MAX_SNAPSHOT_COUNT);
  for (const { name } of expiredSnapshots) await fileStorage.deleteSnapshot(name);
}
