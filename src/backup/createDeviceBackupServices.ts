import { Platform } from 'react-native';
import { deviceConnectivity } from '../platform/connectivity';
import { deviceCryptography } from '../platform/cryptography';
import { deviceFileSharing } from '../platform/fileSharing';
import { deviceFileStorage } from '../platform/fileStorage';
import { deviceSecureStorage } from '../platform/secureStorage';
import type { BackupServices } from './BackupServices';
import type { BackupStore } from './BackupStore';
import { createOAuthAuthorizer } from './drive/createOAuthAuthorizer';
import { DriveClient } from './drive/DriveClient';
import { GOOGLE_DRIVE_CONFIG } from './drive/driveConfig';
import { GoogleDriveBackupStore } from './drive/GoogleDriveBackupStore';
import { requestBrowserGrant } from './drive/requestBrowserGrant';

function createDriveStore(clientId: string): BackupStore {
  const config = GOOGLE_DRIVE_CONFIG;
  const authorizer = createOAuthAuthorizer({ config, clientId, requestGrant: requestBrowserGrant });
  return new GoogleDriveBackupStore(new DriveClient(config, authorizer, deviceSecureStorage), deviceCryptography);
}

export function createDeviceBackupServices(): BackupServices {
  const clientId = Platform.select({
    ios: String(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? ''),
    android: String(process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID ?? ''),
  });
  return {
    backupStore: clientId ? createDriveStore(clientId) : null,
    connectivity: deviceConnectivity,
    fileSharing: deviceFileSharing,
    fileStorage: deviceFileStorage,
  };
}
