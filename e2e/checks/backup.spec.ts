import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test, type AppPage } from '../AppPage';
import { pickFile } from '../fileActions';

/** Presses controlName and returns the download that stands in for the share sheet. */
async function downloadFile(app: AppPage, controlName: string | RegExp) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControls(controlName)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('acceptance 10: the CSV has a header and three rows with signed amounts', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '25.50', payee: 'Cafe' });
  await app.addTransaction({ amount: '1200', payee: 'Payroll', kind: 'Income' });
  await app.addTransaction({ amount: '4', payee: 'Bus' });
  await app.pressControls('Settings', 'Export CSV');
  await expect(app.getText('3 rows')).toBeVisible();

  const { name, text } = await downloadFile(app, 'Share CSV file');

  expect(name).toBe('all-accounts-2027-01-21.csv');
  expect(text.split('\r\n')).toEqual([
    '\uFEFFDate,Account,Kind,Check Number,Payee,Category,Memo,Amount,Status',
    '2027-01-21,Checking,expense,,Cafe,,,-25.50,uncleared',
    '2027-01-21,Checking,income,,Payroll,,,1200.00,uncleared',
    '2027-01-21,Checking,expense,,Bus,,,-4.00,uncleared',
    '',
  ]);
});

test('acceptance 11: a restore brings back a deleted account and its transactions', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '25.50', payee: 'Cafe' });
  await app.pressControls('Settings', /^Backup & Restore/, 'Sign in', 'Back up now', 'Not now', 'Back');
  await app.pressControls('Accounts', /^Checking, Balance/, 'More options', 'Edit account', 'Delete account');
  await app.enterText('Type “Checking” to confirm', 'Checking');
  await app.pressControls(/^Delete/);

  await app.pressControls('Restore a backup', 'Restore', /Made by you/, 'Restore this backup', 'View accounts');

  await app.pressControls(/^Checking, Balance \$74\.50/);
  await expect(app.getControl(/^Cafe, expense/)).toBeVisible();
});

test('acceptance 12: Back up now is disabled while offline', async ({ app, context }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls('Settings', /^Backup & Restore/, 'Sign in');
  await expect(app.getControl('Back up now')).toBeEnabled();

  await context.setOffline(true);

  await expect(app.getControl('Back up now')).toBeDisabled();
  await expect(app.getControl('Restore')).toBeDisabled();
  await expect(app.getText('No connection')).toBeVisible();
});

test('a saved backup file restores on an empty ledger', async ({ app }) => {
  await app.loadApp({ data: 'sample' });
  const expectedText = await app.getControl(/^Everyday Checking, Balance/).textContent();
  await app.pressControls('Settings', /^Backup & Restore/);
  const backupFile = await downloadFile(app, /^Save a backup file/);
  await app.loadApp({ data: 'empty' });
  await app.pressControls('Restore a backup');

  await pickFile(app, /^Restore from a file/, backupFile);
  await app.pressControls('Restore this backup', 'View accounts');

  await expect(app.getControl(/^Everyday Checking, Balance/)).toHaveText(expectedText);
});
