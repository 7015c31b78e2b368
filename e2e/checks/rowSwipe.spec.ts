import { expect } from '@playwright/test';
import { test } from '../AppPage';

test('a swipe moves the touched row after the list header has changed height', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.pressControls(/^Checking, Balance/);
  await app.addTransaction({ amount: '1', payee: 'Market' });
  await app.addTransaction({ amount: '2', payee: 'Cafe' });
  await app.pressControls('Recurring', 'Add recurring transaction', '5');
  await app.enterPayee('Gym');
  await app.pressControls(/^Start date/, 'Next month', 'Sunday, February 28', 'Save', 'Back');
  await app.getText('Nothing due for 30 days').waitFor();

  await app.dragElement(app.getControl(/^Cafe, expense/), -120, 0);
  await app.pressControls('Delete');

  await expect(app.getBalance('$99.00')).toBeVisible();
});

test('opening the search closes a swiped row', async ({ app }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls(/^Everyday Checking, Balance/);
  await app.dragElement(app.getControl(/^Corner Market, expense/).first(), -120, 0);
  await app.getControl('Delete').waitFor();

  await app.pressControls('Search');

  await expect(app.getControl('Delete')).toBeHidden();
});

test('a swipe in a scrolled register reveals Delete for the row under the finger', async ({ app, page }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls(/^Everyday Checking, Balance/);
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 900);
  const row = app.getControl(/^Beacon Mutual, expense \$112\.50, Jan 7/);

  await app.dragElement(row, -120, 0);
  await app.pressControls('Delete');

  await expect(app.getText('Transaction deleted')).toBeVisible();
  await expect(row).toBeHidden();
});

test('a tap closes a swiped row without opening its form', async ({ app }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls(/^Everyday Checking, Balance/);
  await app.dragElement(app.getControl(/^Corner Market, expense/).first(), -120, 0);

  await app.pressControls('Keep transaction');

  await expect(app.getControl('Delete')).toBeHidden();
  await expect(app.getControl('Reconcile')).toBeVisible();
});
