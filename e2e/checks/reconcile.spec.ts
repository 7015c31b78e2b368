import { expect } from '@playwright/test';
import { test } from '../AppPage';

test.beforeEach(async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.pressControls(/^Checking, Balance/);
  await app.addTransaction({ amount: '10', payee: 'Cafe' });
  await app.addTransaction({ amount: '5', payee: 'Bus' });
  await app.pressControls('Reconcile');
  await app.enterText('Statement ending balance', '90');
  await app.pressControls('Continue');
});

test('acceptance 4: Finish marks the checked rows R and saves a reconciliation', async ({ app }) => {
  await expect(app.getControl('Finish')).toBeDisabled();

  await app.pressControls(/^Cafe, −/);
  await expect(app.getControl('Finish')).toBeEnabled();
  await app.pressControls('Finish', 'Done');

  await expect(app.getControl('Cleared: Cafe')).toHaveText('R');
  await expect(app.getControl('Cleared: Bus')).not.toBeChecked();
  await app.pressControls('More options', 'Past statements');
  await expect(app.getControl(/^Jan 21, 2027/)).toContainText('$90.00');
});

test('the statement and its checks persist across a reload', async ({ app }) => {
  await app.pressControls(/^Cafe, −/);
  await expect(app.getControl(/^Cafe, −/)).toBeChecked();

  await app.loadApp();
  await app.pressControls(/^Checking, Balance/, 'Reconcile', 'Continue');

  await expect(app.getControl('Finish')).toBeEnabled();
});
