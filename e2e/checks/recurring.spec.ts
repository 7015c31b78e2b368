import { expect } from '@playwright/test';
import { test } from '../AppPage';

test('acceptance 5: a monthly rule from three months ago posts four uncleared rows', async ({ app }) => {
  await app.loadApp({ today: '2027-01-21' });
  await app.addAccount('Checking', '100');
  await app.pressControls(/^Checking, Balance/, 'Recurring', 'Add recurring transaction');
  await app.enterAmount('10');
  await app.enterPayee('Gym');
  await app.pressControls(/^Start date/, 'Previous month', 'Previous month', 'Previous month', 'Wednesday, October 21');
  await expect(app.getText('Adds 4 transactions now')).toBeVisible();
  await app.pressControls('Save');
  await expect(app.getText('Added 4 transactions · Next on Feb 21')).toBeVisible();

  await app.loadApp({ today: '2027-01-21' });

  await app.pressControls(/^Checking, Balance \$60\.00/);
  await expect(app.getControl(/^Gym, expense .*not cleared/)).toHaveCount(4);
  await app.pressControls('Recurring');
  await expect(app.getControl('Gym, −$10.00, Monthly, next Feb 21')).toBeVisible();
});

test('a transaction that was made recurring posts once more after a month', async ({ app }) => {
  await app.loadApp({ today: '2027-01-21' });
  await app.addAccount('Checking', '100');
  await app.pressControls('Add transaction');
  await app.enterAmount('10');
  await app.enterPayee('Gym');
  await app.pressControls('Make recurring', 'Save');
  await expect(app.getControl(/^Checking, Balance \$90\.00/)).toBeVisible();

  await app.loadApp({ today: '2027-02-21' });

  await expect(app.getText('Added Gym, −$10.00')).toBeVisible();
  await expect(app.getControl(/^Checking, Balance \$80\.00/)).toBeVisible();
});
