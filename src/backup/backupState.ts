import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { countDaysBetween } from '../domain/dates';
import type { Clock } from '../domain/Clock';
import { getDateInTimeZone } from '../domain/getDateInTimeZone';
import type { LedgerContext } from '../ledger/LedgerContext';
import { BACKUP_ERROR_KINDS, type BackupErrorKind } from './BackupError';

const NOTICE_INTERVAL_DAYS = 30;

type AutomaticBackupMode = 'not_offered' | 'off' | 'on';
type BackupDestination = 'drive' | 'file';

export interface BackupState {
  revision: number;
  /** The revision that the latest drive backup holds. A backup file does not advance it. */
  backedUpRevision: number;
  hasAccounts: boolean;
  /** Timestamp of the oldest change that no backup holds. */
  firstPendingChangeAt: string | null;
  lastBackupAt: string | null;
  lastDriveBackupAt: string | null;
  automaticBackupMode: AutomaticBackupMode;
  /** Null unless the latest automatic backup failed. */
  automaticBackupFailureKind: BackupErrorKind | null;
  noticeDismissedAt: string | null;
}

export async function getBackupState(database: Database): Promise<BackupState> {
  const { id, accountCount, automaticBackupFailureKind, ...state } = await database
    .selectFrom('backupState')
    .selectAll()
    .select(sql<number>`(SELECT count(*) FROM accounts)`.as('accountCount'))
    .executeTakeFirstOrThrow();
  return {
    ...state,
    hasAccounts: accountCount > 0,
    automaticBackupFailureKind: BACKUP_ERROR_KINDS.find((kind) => kind === automaticBackupFailureKind) ?? null,
  };
}

/** Records that destination holds the ledger as of revision. A change made after createdAt stays pending. */
export async function recordBackup(
  { database }: LedgerContext,
  { revision, createdAt, destination }: { revision: number; createdAt: string; destination: BackupDestination },
): Promise<void> {
  const driveFields = { backedUpRevision: revision, lastDriveBackupAt: createdAt, automaticBackupFailureKind: null };
  await database
    .updateTable('backupState')
    .set({
      lastBackupAt: createdAt,
      firstPendingChangeAt: sql`iif(revision = ${revision}, NULL, max(firstPendingChangeAt, ${createdAt}))`,
      ...(destination === 'drive' && driveFields),
    })
    .execute();
}

/** Records that the drive's newest backup is gone. previousBackupAt is the time of the one before it, if any. */
export async function recordBackupDeletion(
  { database, clock }: LedgerContext,
  previousBackupAt: string | null,
): Promise<void> {
  await database
    .updateTable('backupState')
    .set({
      backedUpRevision: 0,
      lastBackupAt: previousBackupAt,
      lastDriveBackupAt: previousBackupAt,
      firstPendingChangeAt: sql`coalesce(firstPendingChangeAt, ${clock.getTimestamp()})`,
    })
    .execute();
}

/** Also clears a recorded failure. */
export async function setAutomaticBackupMode({ database }: LedgerContext, mode: AutomaticBackupMode): Promise<void> {
  await database
    .updateTable('backupState')
    .set({ automaticBackupMode: mode, automaticBackupFailureKind: null })
    .execute();
}

export async function setAutomaticBackupFailure(
  { database }: LedgerContext,
  kind: BackupErrorKind | null,
): Promise<void> {
  await database.updateTable('backupState').set({ automaticBackupFailureKind: kind }).execute();
}

export async function dismissBackupNotice({ database, clock }: LedgerContext): Promise<void> {
  await database.updateTable('backupState').set({ noticeDismissedAt: clock.getTimestamp() }).execute();
}

/** Counts calendar days in the device's time zone. */
export function countDaysSince(timestamp: string, clock: Clock): number {
  return countDaysBetween(getDateInTimeZone(timestamp, clock.getTimeZone()), clock.getToday());
}

/** Returns the age of the oldest pending change once it is 30 days old, else null. A dismissal lasts 30 days. */
export function getOverdueDayCount(state: BackupState, clock: Clock): number | null {
  const { hasAccounts, firstPendingChangeAt, noticeDismissedAt } = state;
  if (!hasAccounts || firstPendingChangeAt === null) return null;
  const dayCount = countDaysSince(firstPendingChangeAt, clock);
  const isDismissed = noticeDismissedAt !== null && countDaysSince(noticeDismissedAt, clock) < NOTICE_INTERVAL_DAYS;
  return dayCount >= NOTICE_INTERVAL_DAYS && !isDismissed ? dayCount : null;
}
