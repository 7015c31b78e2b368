import { expect } from '@playwright/test';
import { test } from '../AppPage';

test('returning from Transfer to Expense restores the entered payee and its category', async ({ app }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls('Add transaction', 'Corner Market');

  await app.pressControls('Transfer', 'Expense');

  await expect(app.getControl('Payee, Corner Market')).toBeVisible();
  await expect(app.getControl('Category, Groceries')).toBeVisible();
});
