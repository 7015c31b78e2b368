import type { BackupServices } from '../backup/BackupServices';
import type { Clock } from '../domain/Clock';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { Cryptography } from '../platform/cryptography';
import type { DatabaseFile } from '../platform/databaseFile';
import type { FilePicker } from '../platform/filePicker';
import type { Haptics } from '../platform/haptics';
import type { Locale } from '../platform/locale';
import type { SecureStorage } from '../platform/secureStorage';
import type { TextSize } from '../platform/textSize';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services extends BackupServices {
  appLifecycle: AppLifecycle;
  appVersion: string;
  clock: Clock;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  haptics: Haptics;
  locale: Locale;
  secureStorage: SecureStorage;
  textSize: TextSize;
}
