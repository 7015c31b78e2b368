import type { BackupServices } from '../backup/BackupServices';
import type { Clock } from '../domain/Clock';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { AppSwitcherProtection } from '../platform/appSwitcherProtection';
import type { Biometrics } from '../platform/biometrics';
import type { Cryptography } from '../platform/cryptography';
import type { DatabaseFile } from '../platform/databaseFile';
import type { FilePicker } from '../platform/filePicker';
import type { Haptics } from '../platform/haptics';
import type { Locale } from '../platform/locale';
import type { NativeAppearance } from '../platform/nativeAppearance';
import type { Reminders } from '../platform/reminders';
import type { ReviewPrompter } from '../platform/reviewPrompter';
import type { SecureStorage } from '../platform/secureStorage';
import type { TextSize } from '../platform/textSize';
import type { TimePicker } from '../platform/timePicker';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services extends BackupServices {
  appLifecycle: AppLifecycle;
  appSwitcherProtection: AppSwitcherProtection;
  appVersion: string;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  haptics: Haptics;
  locale: Locale;
  nativeAppearance: NativeAppearance;
  reminders: Reminders;
  reviewPrompter: ReviewPrompter;
  secureStorage: SecureStorage;
  textSize: TextSize;
  TimePicker: TimePicker;
}
