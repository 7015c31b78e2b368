import type { Clock } from '../domain/Clock';
import type { Connectivity } from '../platform/connectivity';
import type { BackupContext } from './BackupContext';
import { getBackupErrorKind } from './BackupError';
import {
  countDaysSince,
  getBackupState,
  recordBackup,
  recordBackupDeletion,
  setAutomaticBackupFailure,
  setAutomaticBackupMode,
  type BackupState,
} from './backupState';
import type { BackupStore, ProgressListener, StoredBackup } from './BackupStore';
import { createBackupFile } from './createBackupFile';

export const MAX_AUTOMATIC_BACKUP_COUNT = 14;
const AUTOMATIC_NAME_PREFIX = 'auto-';

export function isAutomaticBackup({ name }: StoredBackup): boolean {
  return name.startsWith(AUTOMATIC_NAME_PREFIX);
}

/** A completed sign-in clears the recorded failure of an automatic backup. */
export async function signInToDrive(context: BackupContext, store: BackupStore): Promise<void> {
  await store.signIn();
  if ((await store.getAccountLabel()) !== null) await setAutomaticBackupFailure(context, null);
}

/** Stops automatic backups. The next account is offered them again. */
export async function signOutOfDrive(context: BackupContext, store: BackupStore): Promise<void> {
  await store.signOut();
  await setAutomaticBackupMode(context, 'not_offered');
}

export async function backUpToDrive(
  context: BackupContext,
  store: BackupStore,
  { namePrefix = '', onProgress }: { namePrefix?: string; onProgress?: ProgressListener } = {},
): Promise<void> {
  const { name, json, revision, createdAt } = await createBackupFile(context);
  await store.upload(namePrefix + name, json, onProgress);
  await recordBackup(context, { revision, createdAt, destination: 'drive' });
}

/** After its newest backup is deleted, the ledger no longer counts as backed up. */
export async function deleteDriveBackup(context: BackupContext, store: BackupStore, id: string): Promise<void> {
  const [newestBackup, previousBackup] = await store.list();
  await store.deleteBackup(id);
  if (id === newestBackup?.id) await recordBackupDeletion(context, previousBackup?.createdTime ?? null);
}

function isAutomaticBackupDue(state: BackupState, clock: Clock): boolean {
  const hasChanges = state.revision !== state.backedUpRevision;
  const hasBackupToday = state.lastDriveBackupAt !== null && countDaysSince(state.lastDriveBackupAt, clock) === 0;
  return state.automaticBackupMode === 'on' && state.hasAccounts && hasChanges && !hasBackupToday;
}

async function pruneAutomaticBackups(store: BackupStore): Promise<void> {
  const expiredBackups = (await store.list()).filter(isAutomaticBackup).slice(MAX_AUTOMATIC_BACKUP_COUNT);
  for (const { id } of expiredBackups) await store.deleteBackup(id);
}

/** Makes the daily backup if it is due. A failure is recorded in the backup state instead of thrown. */
export async function runAutomaticBackup(
  context: BackupContext,
  store: BackupStore,
  connectivity: Connectivity,
): Promise<void> {
  const state = await getBackupState(context.database);
  if (!isAutomaticBackupDue(state, context.clock) || (await connectivity.isOffline())) return;
  try {
    await backUpToDrive(context, store, { namePrefix: AUTOMATIC_NAME_PREFIX });
  } catch (error) {
    await setAutomaticBackupFailure(context, getBackupErrorKind(error));
    return;
  }
  // The backup has succeeded, and the next one prunes again.
  await pruneAutomaticBackups(store).catch(() => undefined);
}
