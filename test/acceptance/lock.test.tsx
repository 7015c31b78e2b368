import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createBackupFile } from '../../src/backup/createBackupFile';
import { parseBackup } from '../../src/backup/format/parseBackup';
import { restoreBackup } from '../../src/backup/restore/restoreBackup';
import { readPinRecord, type PinRecord } from '../../src/lock/pinRecord';
import { createCheckingApp, createTestApp } from '../createTestApp';
import { insertPin, simulateBackground } from '../lockFixtures';
import { enterAmount, enterText, findControl, pressControls } from '../userActions';

const CHECKING_ROW = /^Checking, Balance \$100\.00/;

const enterPin = (pin: string) => pressControls(...pin);
const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

/** Starts on a tab, with the lock off. */
function submitNewPin(pin: string, repeatedPin = pin) {
  return pressControls('Settings', /^Passcode/, 'Turn passcode on', ...pin, 'Continue', ...repeatedPin, 'Save PIN');
}

/** Returns an app, not yet launched, with PIN 1234 and a Checking account of 100.00. */
async function createLockedApp(fields: Partial<PinRecord> = {}) {
  const app = await createCheckingApp();
  await insertPin(app.services.secureStorage, '1234', fields);
  return app;
}

async function renderUnlockedApp() {
  const app = await createLockedApp();
  await app.renderApp();
  await enterPin('1234');
  return app;
}

test('acceptance 9: five wrong PINs disable input for 30 s', async () => {
  const { services, renderApp } = await createLockedApp();
  await renderApp();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin('0000');
  expect(screen.getByText('Try again in 30 seconds')).toBeOnTheScreen();

  services.clock.advanceTime(29_000);
  await screen.findByText('Try again in 1 second');
  expect(await findControl('1')).toBeDisabled();

  services.clock.advanceTime(1000);
  await screen.findByText('Enter your PIN');
  await enterPin('1234');
  expect(await findControl(CHECKING_ROW)).toBeOnTheScreen();
});

describe('while locked', () => {
  test('no figure is visible or accessible', async () => {
    const { renderApp } = await createLockedApp();

    await renderApp();

    expect(screen.queryByText('$100.00')).toBeNull();
    for (const figure of await screen.findAllByText('$100.00', { includeHiddenElements: true })) {
      expect(figure).not.toBeVisible();
    }
  });

  test('a wrong PIN shows the remaining attempts', async () => {
    const { renderApp } = await createLockedApp({ failureCount: 1 });
    await renderApp();

    await enterPin('0000');

    expect(screen.getByText('Wrong PIN. 3 more tries before a 30-second wait.')).toBeOnTheScreen();
  });

  test('a sheet left open is hidden until the unlock', async () => {
    const { services } = await renderUnlockedApp();
    await pressControls('Add transaction', /^Category/);

    await act(() => simulateBackground(services, 60_000));
    expect(getHeadings()).toEqual(['Enter your PIN']);

    await enterPin('1234');
    expect(getHeadings()).toEqual(['Category']);
  });

  test('a form keeps its values and ignores Android’s Back', async () => {
    const { services } = await renderUnlockedApp();
    await pressControls('Add transaction');
    await enterAmount('25.50');

    await act(() => simulateBackground(services, 60_000));
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await enterPin('1234');

    expect(await findControl('Amount, $25.50')).toBeOnTheScreen();
  });

  test('a tapped reminder opens a new transaction only after the unlock', async () => {
    const { services, renderApp } = await createLockedApp();
    services.reminders.emitTap();

    await renderApp();
    expect(getHeadings()).toEqual(['Enter your PIN']);

    await enterPin('1234');
    expect(await findControl('Amount, empty')).toBeOnTheScreen();
  });

  test('a snackbar waits for the unlock', async () => {
    const { services, renderApp } = await createLockedApp();
    jest.spyOn(services.reminders, 'cancelReminder').mockRejectedValue(new Error('simulated failure'));
    const message = 'Couldn’t update your daily reminder.';

    await renderApp();
    expect(screen.queryByText(message, { includeHiddenElements: true })).toBeNull();

    await enterPin('1234');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the database error screen is hidden until the unlock', async () => {
    const { services, renderApp } = await createLockedApp();
    services.databaseFailures.push('database:corrupt');

    await renderApp();
    expect(getHeadings()).toEqual(['Enter your PIN']);

    await enterPin('1234');
    expect(getHeadings()).toContain('Your records can’t be read');
  });

  test('retrying after a render error shows the lock screen', async () => {
    const { services, renderApp } = await createLockedApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    services.nativeAppearance.setColorScheme.mockImplementationOnce(() => {
      throw new Error('simulated render error');
    });
    await renderApp();
    consoleError.mockRestore();

    await pressControls('Try again');

    expect(getHeadings()).toEqual(['Enter your PIN']);
  });
});

test('a secure store that cannot be read offers a retry', async () => {
  const { services, renderApp } = await createLockedApp();
  services.secureStorage.failure = 'read';
  await renderApp();
  expect(getHeadings()).toEqual(['Couldn’t check your passcode']);

  services.secureStorage.failure = null;
  await pressControls('Try again');
  expect(getHeadings()).toEqual(['Enter your PIN']);
});

test('a backup contains neither the hash nor the salt', async () => {
  const { services, renderApp } = await createCheckingApp();
  await renderApp();
  await submitNewPin('1234');
  const { hash, salt } = await readPinRecord(services.secureStorage);

  await pressControls('Back', /^Backup & Restore/, /^Save a backup file/);

  const [{ text }] = services.fileSharing.sharedFiles;
  expect(text).toContain('Checking');
  expect(text).not.toContain(hash);
  expect(text).not.toContain(salt);
});

test('restoring the backup of a locked app does not lock an app without a PIN', async () => {
  const lockedApp = await createLockedApp();
  const { json } = await createBackupFile({ ...lockedApp.services, ...lockedApp.context });
  const { services, context, renderApp } = await createTestApp();

  await restoreBackup({ ...services, ...context }, { backup: parseBackup(json), sourceKind: 'file' });
  await renderApp();

  expect(await findControl(CHECKING_ROW)).toBeOnTheScreen();
});

test('a reinstall deletes the PIN and the drive sign-in that the keychain kept', async () => {
  const { services, renderApp } = await createLockedApp();
  await services.secureStorage.setItem('driveCredentials', 'token');
  await services.databaseFile.delete();

  await renderApp();

  expect(await findControl('Add your first account')).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
});

test('the app switcher shows a cover while the lock is on', async () => {
  const { services } = await renderUnlockedApp();

  await act(() => services.appLifecycle.emitState('inactive'));

  expect(screen.getByText('Check Register')).toBeOnTheScreen();
});

describe('Erase all data', () => {
  async function confirmErasure() {
    await pressControls('Erase all data');
    await enterText('Type “erase” to confirm', 'erase');
    await pressControls('Erase everything');
  }

  test('requires the typed confirmation', async () => {
    const { renderApp } = await createLockedApp({ failureCount: 10 });
    await renderApp();

    await pressControls('Erase all data');

    expect(await findControl('Erase everything')).toBeDisabled();
  });

  test('deletes the database, files, reminder, PIN and drive sign-in', async () => {
    const { services, renderApp } = await createLockedApp({ failureCount: 10 });
    await services.fileStorage.writeSnapshot('snapshot.json', ['{}']);
    await services.backupStore.signIn();
    await renderApp();
    await services.reminders.scheduleReminder({ time: '20:00', title: 'Title', body: 'Body' });

    await confirmErasure();

    expect(await findControl('Add your first account')).toBeOnTheScreen();
    expect(await services.fileStorage.listSnapshotNames()).toEqual([]);
    await expect(services.backupStore.list()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(services.reminders.scheduledReminder).toBeNull();
    expect(services.secureStorage.items.size).toBe(0);
  });

  test('keeps the lock and reports a failure', async () => {
    const { services, renderApp } = await createLockedApp({ failureCount: 10 });
    jest.spyOn(services.fileStorage, 'deleteAllFiles').mockRejectedValue(new Error('simulated failure'));
    await renderApp();

    await confirmErasure();

    expect(await screen.findByText('Couldn’t erase everything. Try again.')).toBeOnTheScreen();
    expect(getHeadings()).toEqual(['Enter your PIN']);
  });
});

describe('Passcode settings', () => {
  test('a confirmed PIN locks the next launch', async () => {
    const { renderApp } = await createTestApp();
    await renderApp();

    await submitNewPin('123456');
    await renderApp();
    await enterPin('123456');

    expect(await findControl('Add your first account')).toBeOnTheScreen();
  });

  test('a mismatched confirmation saves nothing', async () => {
    const { services, renderApp } = await createTestApp();
    await renderApp();

    await submitNewPin('1234', '1235');

    expect(screen.getByText('Those PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });

  test('each visit requires the current PIN', async () => {
    await renderUnlockedApp();

    await pressControls('Settings', /^Passcode/, ...'1234', 'Back', /^Passcode/);

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test('turning the lock off disables appSwitcherProtection', async () => {
    const { services } = await renderUnlockedApp();
    expect(services.appSwitcherProtection.isEnabled).toBe(true);

    await pressControls('Settings', /^Passcode/, ...'1234', /^Require PIN/, 'Turn off');

    expect(services.appSwitcherProtection.isEnabled).toBe(false);
  });

  test('Face ID unlocks the next launch once it is enabled', async () => {
    const { renderApp } = await renderUnlockedApp();

    await pressControls('Settings', /^Passcode/, ...'1234', 'Unlock with Face ID');
    await renderApp();

    expect(await findControl(CHECKING_ROW)).toBeOnTheScreen();
  });
});
