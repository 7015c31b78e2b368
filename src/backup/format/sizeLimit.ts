import { BackupError } from '../BackupError';

/** A transaction takes about 250 bytes, so 300,000 of them fit with as much again for memos, splits and import keys. */
export const MAX_BACKUP_MEGABYTES = 150;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export function assertWithinSizeLimit(byteCount: number, errorKind: 'file_too_large' | 'ledger_too_large'): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(errorKind, `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`);
  }
}
