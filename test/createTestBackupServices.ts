import { FakeBackupStore } from '../dev/FakeBackupStore';
import { MemoryFileStorage } from '../dev/MemoryFileStorage';
import type { Clock } from '../src/domain/Clock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeFileSharing } from './FakeFileSharing';

export function createTestBackupServices(clock: Clock) {
  return {
    backupStore: new FakeBackupStore(clock),
    connectivity: new FakeConnectivity(),
    fileSharing: new FakeFileSharing(),
    fileStorage: new MemoryFileStorage(),
  };
}
