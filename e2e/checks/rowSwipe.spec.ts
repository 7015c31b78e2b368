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
