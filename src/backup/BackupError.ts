export const BACKUP_ERROR_KINDS = [
  // Failures of a BackupStore.
  'sign_in_failed',
  'unauthorized',
  'refused',
  'unreachable',
  'drive_full',
  'not_found',
  'checksum_mismatch',
  // Reasons to reject a backup file.
  'file_too_large',
  'not_a_backup',
  'malformed_json',
  'newer_version',
  'invalid_record',
  'duplicate_record',
  'dangling_reference',
  'unbalanced_split',
  'mismatched_transfer',
  // Local failures.
  'ledger_too_large',
  'snapshot_failed',
  'unknown',
] as const;
export type BackupErrorKind = (typeof BACKUP_ERROR_KINDS)[number];

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly kind: BackupErrorKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getBackupErrorKind(error: unknown): BackupErrorKind {
  return error instanceof BackupError ? error.kind : 'unknown';
}
