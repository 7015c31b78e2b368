import Constants from 'expo-constants';
import { createDeviceBackupServices } from './backup/createDeviceBackupServices';
import { deviceAppLifecycle } from './platform/appLifecycle';
import { deviceAppSwitcherProtection } from './platform/appSwitcherProtection';
import { deviceBiometrics } from './platform/biometrics';
import { deviceCryptography } from './platform/cryptography';
import { createDatabaseFile } from './platform/databaseFile';
import { deviceClock } from './platform/deviceClock';
import { deviceFilePicker } from './platform/filePicker';
import { deviceHaptics } from './platform/haptics';
import { getDeviceLocale } from './platform/locale';
import { deviceNativeAppearance } from './platform/nativeAppearance';
import { deviceReminders } from './platform/reminders';
import { deviceReviewPrompter } from './platform/reviewPrompter';
import { deviceSecureStorage } from './platform/secureStorage';
import { deviceTextSize } from './platform/textSize';
import { DeviceTimePicker } from './screens/reminder/DeviceTimePicker';
import type { Services } from './state/Services';

export function createDeviceServices(): Services {
  return {
    ...createDeviceBackupServices(),
    appLifecycle: deviceAppLifecycle,
    appSwitcherProtection: deviceAppSwitcherProtection,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    biometrics: deviceBiometrics,
    clock: deviceClock,
    cryptography: deviceCryptography,
    databaseFile: createDatabaseFile('register.db'),
    filePicker: deviceFilePicker,
    haptics: deviceHaptics,
    locale: getDeviceLocale(),
    nativeAppearance: deviceNativeAppearance,
    reminders: deviceReminders,
    reviewPrompter: deviceReviewPrompter,
    secureStorage: deviceSecureStorage,
    textSize: deviceTextSize,
    TimePicker: DeviceTimePicker,
  };
}
