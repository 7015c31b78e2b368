import type { BackupServices } from '../src/backup/BackupServices';
import type { DevOptions } from './devOptions';

export function createDevBackupServices(_: DevOptions): BackupServices {
  return { fileStorage: { deleteAllFiles: () => Promise.resolve() }, backupStore: null };
}
