import { expect } from '@playwright/test';
import { test } from '../AppPage';
import { enterWrongPins, setPageVisibility, setPin, updatePinRecord } from '../lockActions';

test('acceptance 9: five wrong PINs disable input for 30 s', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-21T17:00:00Z');
  await app.loadApp();
  await setPin(app, '1234');
  await app.loadApp();

  await enterWrongPins(app, 5);
  await expect(app.getText('Try again in 30 seconds')).toBeVisible();

  await page.clock.setFixedTime('2027-01-21T17:00:29Z');
  await expect(app.getText('Try again in 1 second')).toBeVisible();
  await expect(app.getControl('1')).toBeDisabled();

  await page.clock.setFixedTime('2027-01-21T17:00:30Z');
  await app.pressControls(...'1234');
  await expect(app.getControl('Add your first account')).toBeVisible();
});

test('a form is hidden after 60 s in the background and intact after the unlock', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-21T17:00:00Z');
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await setPin(app, '1234');
  await app.pressControls('Back', 'Add transaction');
  await app.enterPayee('Cafe');

  await setPageVisibility(app, 'hidden');
  await page.clock.setFixedTime('2027-01-21T17:01:00Z');
  await setPageVisibility(app, 'visible');
  await expect(app.getText('Enter your PIN')).toBeVisible();
  await expect(app.getText('Cafe')).toHaveCount(0);

  await app.pressControls(...'1234');
  await expect(app.getControl('Payee, Cafe')).toBeVisible();
});

test('keyboard focus starts at the keypad while locked', async ({ app, page }) => {
  await app.loadApp({ data: 'sample' });
  await setPin(app, '1234');
  await app.loadApp({ data: 'sample' });

  await page.keyboard.press('Tab');

  await expect(app.getControl('1')).toBeFocused();
});

test('erased data and its PIN stay deleted after a reload', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await setPin(app, '1234');
  await updatePinRecord(app, { failureCount: 10 });
  await app.loadApp();

  await app.pressControls('Erase all data');
  await app.enterText('Type “erase” to confirm', 'erase');
  await app.pressControls('Erase everything');
  await app.getControl('Add your first account').waitFor();
  await app.loadApp();

  await expect(app.getControl('Add your first account')).toBeVisible();
});
