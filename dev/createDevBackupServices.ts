import { Platform } from 'react-native';
import type { BackupServices } from '../src/backup/BackupServices';
import { createDeviceBackupServices } from '../src/backup/createDeviceBackupServices';
import { deviceClock } from '../src/platform/deviceClock';
import { createBrowserFileSharing } from './browser/createBrowserFileSharing';
import type { DevOptions } from './devOptions';
import { overrideClock } from './deviceOverrides';
import { DRIVE_FAILURES, FakeBackupStore } from './FakeBackupStore';
import { MemoryFileStorage } from './MemoryFileStorage';

const DRIVE_LATENCY_MS = 250;

function createFakeStore(options: DevOptions): FakeBackupStore {
  const store = new FakeBackupStore(overrideClock(deviceClock, options), DRIVE_LATENCY_MS);
  store.failure = DRIVE_FAILURES.find((failure) => options.fail.includes(`drive:${failure}`)) ?? null;
  return store;
}

/**
 * Failure modes: `drive:` followed by one of DRIVE_FAILURES, `drive:unconfigured` for a build without client IDs,
 * and in a browser `fileStorage:full` and `fileSharing:share`.
 */
export function createDevBackupServices(options: DevOptions): BackupServices {
  return {
    ...createDeviceBackupServices(),
    backupStore: options.fail.includes('drive:unconfigured') ? null : createFakeStore(options),
    ...(Platform.OS === 'web' && {
      fileSharing: createBrowserFileSharing(options.fail),
      fileStorage: new MemoryFileStorage(options.fail.includes('fileStorage:full')),
    }),
  };
}
