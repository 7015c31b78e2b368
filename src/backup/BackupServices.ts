import type { Connectivity } from '../platform/connectivity';
import type { FileSharing } from '../platform/fileSharing';
import type { FileStorage } from '../platform/fileStorage';
import type { BackupStore } from './BackupStore';

/** The services that backup, restore and export need. */
export interface BackupServices {
  /** Null in a build without Google client IDs. */
  backupStore: BackupStore | null;
  connectivity: Connectivity;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
}
