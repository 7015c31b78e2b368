import { BackupError } from '../BackupError';

/** 300,000 typical transactions take about 90 MB. The rest allows for long memos, splits and import keys. */
export const MAX_BACKUP_MEGABYTES = 150;
const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export function assertWithinSizeLimit(byteCount: number, errorKind: 'file_too_large' | 'ledger_too_large'): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(errorKind, `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`);
  }
}
