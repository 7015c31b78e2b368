import type { BackupServices } from './BackupServices';

export function createDeviceBackupServices(): BackupServices {
  return { fileStorage: { deleteAllFiles: () => Promise.resolve() }, backupStore: null };
}
