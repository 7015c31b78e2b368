import { FakeReminders } from '../dev/FakeReminders';
import { simulateDatabaseFailures } from '../dev/simulateDatabaseFailures';
import type { Locale } from '../src/platform/locale';
import { createTemporaryDatabaseFile } from './createTemporaryDatabaseFile';
import { createTestBackupServices } from './createTestBackupServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppSwitcherProtection } from './FakeAppSwitcherProtection';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeReviewPrompter } from './FakeReviewPrompter';
import { FakeSecureStorage } from './FakeSecureStorage';
import { nodeCryptography } from './nodeCryptography';

export function createTestServices(locale: Partial<Locale> = {}) {
  const clock = new FakeClock();
  /** A test pushes modes of simulateDatabaseFailures onto this array. */
  const databaseFailures: string[] = [];
  return {
    ...createTestBackupServices(clock),
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherProtection: new FakeAppSwitcherProtection(),
    appVersion: '1.0.0',
    biometrics: new FakeBiometrics(),
    clock,
    cryptography: nodeCryptography,
    databaseFailures,
    databaseFile: simulateDatabaseFailures(createTemporaryDatabaseFile(), databaseFailures),
    filePicker: new FakeFilePicker(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    locale: { languageTag: 'en-US', currencyCode: 'USD', firstWeekday: 0, ...locale },
    nativeAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    reminders: new FakeReminders(),
    reviewPrompter: new FakeReviewPrompter(),
    secureStorage: new FakeSecureStorage(),
    textSize: { getFontScale: () => 1, subscribe: () => () => undefined },
    TimePicker: () => null,
  };
}
