import { act, screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getBackupState, setAutomaticBackupMode } from '../../src/backup/backupState';
import { VERSION_1_TEXT } from '../backupFixtures';
import { createCheckingApp, createTestApp } from '../createTestApp';
import { getBalanceMinor, insertExpense, insertIncome } from '../ledgerFixtures';
import { enterText, findControl, flushUpdates, pressControls } from '../userActions';

/** Returns an app, not yet rendered, whose Checking account has a balance of 74.50. */
async function createAppWithExpense() {
  const app = await createCheckingApp();
  await insertExpense(app.context, { accountId: app.accountId, payeeName: 'Cafe', amountMinor: 25_50 });
  return app;
}

async function renderBackupScreen() {
  const app = await createAppWithExpense();
  await app.renderApp();
  await pressControls('Settings', /^Backup & Restore/);
  return app;
}

test('acceptance 10: the CSV has a header and three rows with signed amounts', async () => {
  const { context, services, accountId, renderApp } = await createAppWithExpense();
  await insertIncome(context, { accountId, payeeName: 'Payroll', amountMinor: 1200_00 });
  await insertExpense(context, { accountId, payeeName: 'Bus', amountMinor: 4_00 });
  await renderApp();

  await pressControls('Settings', 'Export CSV', 'Share CSV file');

  expect(services.fileSharing.sharedFiles[0].text.split('\r\n')).toEqual([
    '\uFEFFDate,Account,Kind,Check Number,Payee,Category,Memo,Amount,Status',
    '2026-03-15,Checking,expense,,Cafe,,,-25.50,uncleared',
    '2026-03-15,Checking,income,,Payroll,,,1200.00,uncleared',
    '2026-03-15,Checking,expense,,Bus,,,-4.00,uncleared',
    '',
  ]);
});

test('acceptance 11: a restore brings back a deleted account and its transactions', async () => {
  await renderBackupScreen();
  await pressControls('Sign in', 'Back up now', 'Not now', 'Back');
  await pressControls('Accounts', /^Checking, Balance/, 'More options', 'Edit account', 'Delete account');
  await enterText('Type “Checking” to confirm', 'Checking');
  await pressControls(/^Delete/);

  await pressControls('Restore a backup', 'Restore', /Made by you/, 'Restore this backup', 'View accounts');

  await pressControls(/^Checking, Balance \$74\.50/);
  expect(await findControl(/^Cafe, expense/)).toBeOnTheScreen();
});

test('acceptance 12: Back up now is disabled while offline', async () => {
  const { services, renderApp } = await createAppWithExpense();
  await services.backupStore.signIn();
  services.connectivity.setOffline(true);
  await renderApp();

  await pressControls('Settings', /^Backup & Restore/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(await findControl('Back up now')).toBeDisabled();
  expect(await findControl('Restore')).toBeDisabled();
});

test('Export CSV shows the row count and file name of the chosen dates', async () => {
  const { context, accountId, renderApp } = await createAppWithExpense();
  await insertExpense(context, { accountId, date: '2025-12-31' });
  await renderApp();

  await pressControls('Settings', 'Export CSV', 'Dates, All dates', 'Last year');

  expect(await screen.findByText('1 row')).toBeOnTheScreen();
  expect(screen.getByText('all-accounts-2025-01-01-to-2025-12-31.csv')).toBeOnTheScreen();
});

test('a cancelled sign-in stays on the screen with no error', async () => {
  const { services } = await renderBackupScreen();
  services.backupStore.failure = 'cancelled';

  await pressControls('Sign in');

  expect(await findControl('Sign in')).toBeEnabled();
  expect(screen.queryByText('OK')).toBeNull();
});

test.each([
  ['refused', 'Drive refused, try later'],
  ['unreachable', 'Drive not reachable'],
  ['drive_full', 'Your Google Drive is full'],
] as const)('a backup that fails with kind %s shows "%s"', async (kind, expectedTitle) => {
  const { services } = await renderBackupScreen();
  services.backupStore.failure = kind;

  await pressControls('Sign in', 'Back up now');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('an expired sign-in found by the restore list leads back to Sign in', async () => {
  const { services } = await renderBackupScreen();
  services.backupStore.failure = 'unauthorized';

  await pressControls('Sign in', 'Restore', 'OK');

  expect(await findControl('Sign in')).toBeEnabled();
});

test('an accepted daily backup runs on the next day in the foreground', async () => {
  const { context, services, accountId } = await renderBackupScreen();
  await pressControls('Sign in', 'Back up now', 'Back up daily');
  await insertExpense(context, { accountId });
  services.clock.setToday('2026-03-16');

  await act(() => services.appLifecycle.emitState('active'));
  await flushUpdates();

  expect(await services.backupStore.list()).toMatchObject([
    { name: 'auto-backup-2026-03-16T12-00.json' },
    { name: 'backup-2026-03-15T12-00.json' },
  ]);
});

test('a daily backup that fails for lack of a sign-in shows in Settings', async () => {
  const { context, renderApp } = await createAppWithExpense();
  await setAutomaticBackupMode(context, 'on');
  await renderApp();

  await pressControls('Settings');

  expect(await screen.findByText('Daily backup failed')).toBeOnTheScreen();
});

test('the overdue notice on Accounts can be dismissed', async () => {
  const { services, renderApp } = await createAppWithExpense();
  services.clock.setToday('2026-04-14');
  await renderApp();
  await screen.findByText('Time for a backup');

  await pressControls('Dismiss');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test.each([
  ['Yes, I saved it', '2026-03-15T12:00:00.000Z'],
  ['Not yet', null],
])('answering "%s" after the share sheet leaves lastBackupAt %p', async (answer, expectedTimestamp) => {
  const { context } = await renderBackupScreen();

  await pressControls(/^Save a backup file/, answer);

  expect((await getBackupState(context.database)).lastBackupAt).toBe(expectedTimestamp);
});

test('closing the restore preview changes nothing', async () => {
  const { context, services, accountId } = await renderBackupScreen();
  services.filePicker.setNextFile('backup.json', VERSION_1_TEXT);
  await pressControls(/^Restore from a file/);
  await screen.findByLabelText('Transactions, 8, On this phone now: 1');

  await pressControls('Close');

  expect(await getBalanceMinor(context, accountId)).toBe(74_50);
});

test('a restore posts the occurrences that came due since the backup', async () => {
  const { services, renderApp } = await createTestApp({ today: '2026-04-01' });
  services.filePicker.setNextFile('backup.json', VERSION_1_TEXT);
  await renderApp();

  await pressControls('Restore a backup', /^Restore from a file/, 'Restore this backup', 'View accounts');

  expect(await findControl(/^Checking, Balance €4,699\.50/)).toBeOnTheScreen();
});

test('the snapshot undoes a restore', async () => {
  const { services } = await renderBackupScreen();
  services.filePicker.setNextFile('backup.json', VERSION_1_TEXT);
  await pressControls(/^Restore from a file/, 'Replace all data', 'View accounts');
  await findControl(/^Checking, Balance €2,699\.50/);

  await pressControls('Settings', /^Backup & Restore/, /before that restore/, 'Replace all data', 'View accounts');

  expect(await findControl(/^Checking, Balance \$74\.50/)).toBeOnTheScreen();
});

test('a newer backup asks for an app update', async () => {
  const { services } = await renderBackupScreen();
  services.filePicker.setNextFile('backup.json', '{"schemaVersion":2}');

  await pressControls(/^Restore from a file/);

  expect(await screen.findByText('Update the app to restore this backup')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const { services } = await renderBackupScreen();
  await pressControls('Sign in', 'Back up now', 'Not now', 'Restore');
  services.backupStore.failure = 'unreachable';
  await pressControls(/Made by you/);
  services.backupStore.failure = null;

  await pressControls('Try again');

  expect(await screen.findByText('This replaces all data on this phone')).toBeOnTheScreen();
});

test('the restore preview stays open when a reload of the list fails', async () => {
  const { services } = await renderBackupScreen();
  await pressControls('Sign in', 'Back up now', 'Not now', 'Restore');
  const pendingList = Promise.withResolvers<never>();
  jest.spyOn(services.backupStore, 'list').mockReturnValue(pendingList.promise);
  await pressControls(/Made by you/, 'Close', /Made by you/);

  pendingList.reject(new Error('simulated list failure'));
  await flushUpdates();

  expect(await findControl('Replace all data')).toBeEnabled();
});

test('a drive backup can be deleted from the restore list', async () => {
  await renderBackupScreen();
  await pressControls('Sign in', 'Back up now', 'Not now', 'Restore');

  await pressControls('Delete backups', /^Delete backup:/, 'Delete backup');

  expect(await screen.findByText('No backups in this Drive')).toBeOnTheScreen();
});

test('a launch deletes the temporary files', async () => {
  const { services, renderApp } = await createTestApp();
  const deleteTemporaryFiles = jest.spyOn(services.fileStorage, 'deleteTemporaryFiles');

  await renderApp();

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('recovery from a corrupt database keeps the file and the drive sign-in', async () => {
  const { context, services, renderApp } = await createTestApp();
  await services.secureStorage.setItem('driveCredentials', 'credentials');
  await context.database.destroy();
  const corruptContent = 'not a database'.repeat(100);
  writeFileSync(services.databaseFile.path, corruptContent);
  await renderApp();

  await pressControls('Restore a backup', 'Continue');
  await findControl('Add your first account');

  expect(readFileSync(join(dirname(services.databaseFile.path), 'corrupt-register.db'), 'utf8')).toBe(corruptContent);
  expect(await services.secureStorage.getItem('driveCredentials')).toBe('credentials');
});
