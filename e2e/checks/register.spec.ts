import { expect } from '@playwright/test';
import { test } from '../AppPage';

test('acceptance 1: an expense updates the balance and the running balance', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100.00');
  await app.pressControls(/^Checking, Balance/);

  await app.addTransaction({ amount: '25.50', payee: 'Cafe' });

  await expect(app.getBalance('$74.50')).toBeVisible();
  await expect(app.getControl(/^Cafe, expense/)).toContainText('$74.50');
});

test('acceptance 2: a transfer links both accounts', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '74.50');
  await app.addAccount('Savings', '0', 'Savings');

  await app.addTransaction({ amount: '20', toAccount: 'Savings' });
  await expect(app.getControl(/^Checking, Balance \$54\.50/)).toBeVisible();
  await app.pressControls(/^Savings, Balance \$20\.00/);
  await app.dragElement(app.getControl(/^Checking, transfer in/), -120, 0);
  await app.pressControls('Delete');

  await expect(app.getText('No transactions yet')).toBeVisible();
  await app.pressControls('Back', /^Checking, Balance \$74\.50/);
  await expect(app.getText('No transactions yet')).toBeVisible();
});

test('acceptance 3: clearing a row changes the cleared balance alone', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.pressControls(/^Checking, Balance/);
  await app.addTransaction({ amount: '10', payee: 'Cafe' });
  await app.addTransaction({ amount: '5', payee: 'Bus' });

  await app.pressControls('Cleared: Cafe');

  await expect(app.getControl('Cleared $90.00 · 1 not cleared')).toBeVisible();
  await expect(app.getBalance('$85.00')).toBeVisible();
});

test('acceptance 6: a payee fills its last amount only with the setting on', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '42', payee: 'Gym' });

  await app.pressControls('Add transaction', 'Gym');
  await expect(app.getControl('Payee, Gym')).toBeVisible();
  await expect(app.getControl('Amount, empty')).toBeVisible();

  await app.pressControls('Close', 'Discard', 'Settings', 'Fill in amount from last time', 'Add transaction', 'Gym');
  await expect(app.getControl('Amount, $42.00')).toBeVisible();
});

test('balances persist across a reload', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '12.75', payee: 'Cafe' });

  await app.loadApp();

  await expect(app.getControl(/^Checking, Balance \$87\.25/)).toBeVisible();
});

test('dragging an account changes the order', async ({ app, page }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls('Reorder accounts');

  await app.dragElement(page.getByTestId('Drag Vacation'), 0, -70);
  await app.pressControls('Back');

  await expect(app.getControl(/^(Vacation|Emergency Fund), Balance/)).toHaveText([/Vacation/, /Emergency Fund/]);
});

test('renaming a payee to the name of another merges their transactions', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '1', payee: 'Market' });
  await app.addTransaction({ amount: '2', payee: 'POS MKT' });

  await app.pressControls('Settings', 'Payees', /^POS MKT,/);
  await app.enterText('Name', 'market');
  await app.pressControls('Save', 'Merge', 'Back', 'Accounts', /^Checking, Balance/);

  await expect(app.getControl(/^Market, expense/)).toHaveCount(2);
});
