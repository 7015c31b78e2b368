import Constants from 'expo-constants';
import { createDeviceBackupServices } from './backup/createDeviceBackupServices';
import { deviceAppLifecycle } from './platform/appLifecycle';
import { deviceCryptography } from './platform/cryptography';
import { createDatabaseFile } from './platform/databaseFile';
import { deviceClock } from './platform/deviceClock';
import { deviceFilePicker } from './platform/filePicker';
import { deviceHaptics } from './platform/haptics';
import { getDeviceLocale } from './platform/locale';
import { deviceSecureStorage } from './platform/secureStorage';
import { deviceTextSize } from './platform/textSize';
import type { Services } from './state/Services';

export function createDeviceServices(): Services {
  return {
    ...createDeviceBackupServices(),
    appLifecycle: deviceAppLifecycle,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    clock: deviceClock,
    cryptography: deviceCryptography,
    databaseFile: createDatabaseFile('register.db'),
    filePicker: deviceFilePicker,
    haptics: deviceHaptics,
    locale: getDeviceLocale(),
    secureStorage: deviceSecureStorage,
    textSize: deviceTextSize,
  };
}
