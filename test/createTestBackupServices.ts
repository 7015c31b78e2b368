import type { Clock } from '../src/domain/Clock';

export function createTestBackupServices(_: Clock) {
  return { fileStorage: { deleteAllFiles: () => Promise.resolve() }, backupStore: null };
}
