import { getBackupErrorKind, type BackupErrorKind } from '../../backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '../../backup/format/sizeLimit';
import { toDatabaseError } from '../../database/DatabaseError';
import { describeWriteFailure } from '../../state/describeWriteFailure';

interface FailureDescription {
  title: string;
  message: string;
  /** False if the same action would fail again. */
  canRetry: boolean;
}

function describeDamage(cause: string): FailureDescription {
  return {
    title: 'This backup is damaged',
    message: `${cause} Nothing on this phone has changed. Choose another backup.`,
    canRetry: false,
  };
}

export const FAILURE_DESCRIPTIONS: Record<BackupErrorKind, FailureDescription> = {
  sign_in_failed: {
    title: 'Couldn’t sign in',
    message: 'Try again, and allow Check Register to keep its own files in your Drive.',
    canRetry: true,
  },
  unauthorized: {
    title: 'Sign in again',
    message: 'Your Google Drive sign-in has ended. Your records are safe on this phone.',
    canRetry: false,
  },
  refused: {
    title: 'Drive refused, try later',
    message: 'Google Drive turned down the request. Your records are safe on this phone.',
    canRetry: true,
  },
  unreachable: {
    title: 'Drive not reachable',
    message: 'Check your connection, then try again. Your records are safe on this phone.',
    canRetry: true,
  },
  drive_full: {
    title: 'Your Google Drive is full',
    message: 'Free up some space in Drive, or save a backup file instead. Your records are safe on this phone.',
    canRetry: true,
  },
  not_found: {
    title: 'This backup is no longer in Drive',
    message: 'Nothing on this phone has changed. Choose another backup.',
    canRetry: false,
  },
  checksum_mismatch: {
    title: 'The backup didn’t arrive intact',
    message: 'The faulty copy was discarded, and your records are safe on this phone. Try again.',
    canRetry: true,
  },
  file_too_large: {
    title: 'This file is too large',
    message: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB. Nothing on this phone has changed.`,
    canRetry: false,
  },
  not_a_backup: {
    title: 'This isn’t a backup file',
    message: 'Choose a .json file that Check Register saved. For a bank statement, use Import a file in Settings.',
    canRetry: false,
  },
  newer_version: {
    title: 'Update the app to restore this backup',
    message: 'A newer version of Check Register made it. Nothing on this phone has changed.',
    canRetry: false,
  },
  malformed_json: describeDamage('The file is cut short or garbled.'),
  invalid_record: describeDamage('A record in it is missing or has a value that isn’t allowed.'),
  duplicate_record: describeDamage('A record appears in it twice.'),
  dangling_reference: describeDamage('It refers to an account, category or other record that it doesn’t contain.'),
  unbalanced_split: describeDamage('The parts of a split don’t add up to its total.'),
  mismatched_transfer: describeDamage('The two sides of a transfer don’t match.'),
  ledger_too_large: {
    title: 'Too many records for one backup',
    message: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB, so none was made. Use Export CSV to keep a copy.`,
    canRetry: false,
  },
  snapshot_failed: {
    title: 'Couldn’t keep a copy of your records',
    message: 'The restore didn’t start, so nothing has changed. Free up some storage, then try again.',
    canRetry: true,
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Your records are as they were. Check that this phone has free storage, then try again.',
    canRetry: true,
  },
};

export function describeBackupFailure(error: unknown): FailureDescription {
  if (toDatabaseError(error).kind === 'disk_full') return { ...describeWriteFailure(error), canRetry: true };
  return FAILURE_DESCRIPTIONS[getBackupErrorKind(error)];
}
