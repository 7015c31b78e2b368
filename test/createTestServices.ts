import { mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeReminders } from '../dev/FakeReminders';
import { simulateDatabaseFailures } from '../dev/simulateDatabaseFailures';
import type { Locale } from '../src/platform/locale';
import { createNodeConnection } from './createNodeConnection';
import { createTestBackupServices } from './createTestBackupServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppSwitcherProtection } from './FakeAppSwitcherProtection';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeReviewPrompter } from './FakeReviewPrompter';
import { FakeSecureStorage } from './FakeSecureStorage';
import { nodeCryptography } from './nodeCryptography';

const rootDirectory = mkdtempSync(join(tmpdir(), 'check-register-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

function createTemporaryDatabaseFile() {
  const directory = mkdtempSync(join(rootDirectory, 'database-'));
  const path = join(directory, 'register.db');
  return {
    path,
    open: async () => createNodeConnection(path),
    delete: async () => readdirSync(directory).forEach((name) => rmSync(join(directory, name))),
    async quarantine() {
      for (const name of readdirSync(directory)) renameSync(join(directory, name), join(directory, `corrupt-${name}`));
    },
  };
}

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
