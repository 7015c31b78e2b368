import { readFileSync } from 'node:fs';
import type { AppPage } from '../AppPage';
import { pickFile, stallFileReads } from '../fileActions';
import type { Scenario } from './Scenario';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup-version-1.json', 'utf8');

async function openBackupScreen(app: AppPage, options: Record<string, string> = {}) {
  await app.loadApp({ data: 'sample', ...options });
  await app.pressControls('Settings', /^Backup & Restore/);
}

function pickBackupFile(app: AppPage, text: string) {
  return pickFile(app, /^Restore from a file/, { name: 'backup.json', text });
}

export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  async 'backup-drive'(app, captureState) {
    await openBackupScreen(app);
    await captureState('signed-out');
    await app.pressControls('Sign in', 'Restore');
    await captureState('list-empty');
    await app.pressControls('Go back', 'Back up now');
    await app.getControl('Back up daily').waitFor();
    await captureState('daily-offer');
    await app.pressControls('Back up daily');
    await app.page.getByRole('switch', { name: /^Daily backup/, checked: true }).waitFor();
    await captureState('signed-in');
    await app.pressControls('Sign out');
    await captureState('sign-out-dialog');
    await app.pressControls('Cancel');
    await app.page.context().setOffline(true);
    await captureState('offline');
    await app.page.context().setOffline(false);
  },

  async 'backup-restore'(app, captureState) {
    await openBackupScreen(app);
    await app.pressControls('Sign in', 'Back up now', 'Not now', 'Back');
    await app.addTransaction({ amount: '12', payee: 'Cafe' });
    await app.pressControls(/^Backup & Restore/, 'Restore', 'Delete backups');
    await captureState('list-deleting');
    await app.pressControls(/^Delete backup:/);
    await captureState('delete-dialog');
    await app.pressControls('Cancel', 'Done');
    await captureState('list');
    await app.page.context().setOffline(true);
    await captureState('list-offline');
    await app.page.context().setOffline(false);
    await app.pressControls(/Made by you/);
    await app.getControl('Replace all data').waitFor();
    await captureState('preview');
    await app.pressControls('Replace all data');
    await app.getControl('View accounts').waitFor();
    await captureState('success');
    await app.pressControls('View accounts', 'Settings', /^Backup & Restore/);
    await app.getControl(/before that restore/).scrollIntoViewIfNeeded();
    await captureState('snapshot');
  },

  async 'backup-file'(app, captureState) {
    await app.loadApp({ fail: 'drive:unconfigured' });
    await app.pressControls('Restore a backup');
    await captureState('first-launch');
    await pickBackupFile(app, FIXTURE_TEXT.slice(0, 500));
    await app.getText('This backup is damaged').waitFor();
    await captureState('damaged');
    await app.pressControls('OK');
    await pickBackupFile(app, '{"schemaVersion":2}');
    await app.getText('Update the app to restore this backup').waitFor();
    await captureState('newer-version');
    await app.pressControls('OK');
    await pickBackupFile(app, FIXTURE_TEXT);
    await app.getControl('Restore this backup').waitFor();
    await captureState('preview');
    await app.pressControls('Restore this backup', 'View accounts', 'Settings', /^Backup & Restore/, /^Save a backup/);
    await app.getControl('Yes, I saved it').waitFor();
    await captureState('saved-dialog');
    await app.pressControls('Not yet');
    await stallFileReads(app);
    await pickBackupFile(app, FIXTURE_TEXT);
    await app.getText('Checking the backup…').waitFor();
    await captureState('progress');
  },

  async 'backup-failures'(app, captureState) {
    await openBackupScreen(app, { fail: 'drive:stalled' });
    await app.pressControls('Sign in', 'Back up now');
    await captureState('working');
    await openBackupScreen(app, { fail: 'drive:unreachable' });
    await app.pressControls('Sign in', /^Daily backup/, 'Back up now');
    await app.getText('Drive not reachable').waitFor();
    await captureState('backup-dialog');
    await app.pressControls('OK', 'Restore');
    await app.getControl('Try again').waitFor();
    await captureState('list');
    await app.loadApp({ data: 'sample', today: '2027-02-25' });
    await app.getText('Time for a backup').scrollIntoViewIfNeeded();
    await captureState('overdue-notice');
    await app.pressControls('Settings');
    await app.getText('Daily backup failed').scrollIntoViewIfNeeded();
    await captureState('settings-row');
    await app.pressControls(/^Backup & Restore/);
    await captureState('daily-backup');
  },

  async 'corrupt-database'(app, captureState) {
    await app.loadApp({ fail: 'database:corrupt' });
    await app.pressControls('Restore a backup');
    await captureState('dialog');
    await app.pressControls('Continue');
    await app.getControl('Add your first account').waitFor();
  },

  async 'export-csv'(app, captureState) {
    await app.loadApp({ data: 'sample', fail: 'fileSharing:share' });
    await app.pressControls('Settings', 'Export CSV');
    await captureState('all');
    await app.pressControls(/^Account,/, /^Everyday Checking/, /^Dates,/);
    await captureState('dates-sheet');
    await app.pressControls('Custom dates');
    await captureState('custom');
    await app.pressControls('Share CSV file');
    await captureState('failure');
    await app.pressControls('OK', /^From,/, 'Today', /^To,/, 'Yesterday');
    await captureState('empty');
    await app.loadApp({ data: 'sample', fail: 'database:read' });
    await app.pressControls('Settings', 'Export CSV');
    await app.getControl('Try again').waitFor();
    await captureState('read-failure');
  },
};
