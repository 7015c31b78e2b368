import { expect } from '@playwright/test';
import { test } from '../AppPage';
import { pickFile } from '../fileActions';

const JANUARY_OFX = `<OFX><STMTRS><CURDEF>USD<BANKTRANLIST>
<STMTTRN><DTPOSTED>20270107<TRNAMT>-120.00<FITID>1<CHECKNUM>101<NAME>CHECK 101</STMTTRN>
<STMTTRN><DTPOSTED>20270108<TRNAMT>1500.00<FITID>2<NAME>ACME PAYROLL</STMTTRN>
<STMTTRN><DTPOSTED>20270129<TRNAMT>-5.00<FITID>3<NAME>MONTHLY SERVICE FEE</STMTTRN>
</BANKTRANLIST></STMTRS></OFX>
`;

test('a month of entries from an empty ledger reconciles and survives a restore', async ({ app, page }) => {
  test.slow();

  await test.step('create three accounts', async () => {
    await app.loadApp({ today: '2027-01-04' });
    await app.addAccount('Checking', '2000');
    await app.addAccount('Savings', '500', 'Savings');
    await app.addAccount('Visa', '300', 'Credit card');

    await expect(app.getControl(/^Visa, Balance −\$300\.00/)).toBeVisible();
    await expect(app.getText('$2,200.00')).toBeVisible();
  });

  await test.step('write checks 101 and 102', async () => {
    await app.pressControls(/^Checking, Balance/, 'Add your first transaction');
    await app.enterAmount('120');
    await app.enterPayee('Riverside Dental');
    await app.enterText('Check number', '101');
    await app.pressControls('Save', 'Add transaction');
    await app.enterAmount('250');
    await app.enterPayee('Plumber');
    await app.pressControls('Use 102', 'Save');

    await expect(app.getBalance('$1,630.00')).toBeVisible();
  });

  await test.step('void check 102', async () => {
    await app.pressControls(/^Plumber, expense/, 'More options', 'Void', 'Save');

    await expect(app.getControl(/^Plumber, .*check 102, void/)).toBeVisible();
    await expect(app.getBalance('$1,880.00')).toBeVisible();
  });

  await test.step('pay the card', async () => {
    await app.addTransaction({ amount: '300', toAccount: 'Visa' });

    await expect(app.getBalance('$1,580.00')).toBeVisible();
  });

  await test.step('split a receipt of 100 into 70 and 30', async () => {
    await app.pressControls('Add transaction');
    await app.enterAmount('100');
    await app.enterPayee('Corner Market');
    await app.pressControls('More options', 'Split among categories', /^Part 1 category/, 'Groceries');
    await app.enterText('Part 1 amount', '70');
    await app.pressControls(/^Part 2 category/, 'Shopping', 'Use the rest, $30.00', 'Done', 'Save');

    await expect(app.getControl(/^Corner Market, expense \$100\.00, .*Split in 2/)).toBeVisible();
    await expect(app.getBalance('$1,480.00')).toBeVisible();
  });

  await test.step('record a refund of 10', async () => {
    await app.pressControls('Add transaction');
    await app.enterAmount('10');
    await app.pressControls('Corner Market', /^Category/, 'Groceries', 'More options', 'Mark as refund', 'Save');

    await expect(app.getBalance('$1,490.00')).toBeVisible();
  });

  await test.step('mistype 61.48 as 64.18', async () => {
    await app.addTransaction({ amount: '64.18', payee: 'Hilltop Fuel' });

    await expect(app.getBalance('$1,425.82')).toBeVisible();
  });

  await test.step('schedule pay and rent', async () => {
    await app.pressControls('Recurring', 'Add a bill or deposit', 'Income');
    await app.enterAmount('1500');
    await app.enterPayee('Acme Payroll');
    await app.pressControls(/^Repeat,/, 'Every two weeks', /^Start date/, 'Friday, January 8', 'Save');
    await app.pressControls('Add recurring transaction');
    await app.enterAmount('900');
    await app.enterPayee('Rent');
    await app.pressControls(/^Start date/, 'Friday, January 15', 'Save', 'Back');

    await expect(app.getControl('3 upcoming. Balance $3,525.82 by Feb 3')).toBeVisible();
    await expect(app.getBalance('$1,425.82')).toBeVisible();
  });

  await test.step('launch on January 31, after two paydays and the rent', async () => {
    await app.loadApp({ today: '2027-01-31' });

    await expect(app.getText('Added 3 recurring transactions')).toBeVisible();
    await expect(app.getControl(/^Checking, Balance \$3,525\.82/)).toBeVisible();
  });

  await test.step('import two known rows and a fee of 5', async () => {
    await app.pressControls(/^Checking, Balance/, 'More options', 'Import a file');
    await pickFile(app, /^Choose a file/, { name: 'january.ofx', text: JANUARY_OFX });
    await app.pressControls('Clear 2 and add 1', 'Done');

    await expect(app.getBalance('$3,520.82')).toBeVisible();
    await expect(app.getControl('Cleared $3,375.00 · 6 not cleared')).toBeVisible();
  });

  await test.step('reconcile and correct the mistyped amount', async () => {
    await app.pressControls('Reconcile');
    await app.enterText('Statement ending balance', '3523.52');
    await app.pressControls('Continue', 'Check all payments', 'Check all deposits');
    await expect(page.getByRole('group', { name: 'Difference $2.70' })).toBeVisible();
    await expect(app.getText('Is Hilltop Fuel $61.48?')).toBeVisible();

    await app.pressControls('Yes', 'Finish', 'Done');

    await expect(app.getBalance('$3,523.52')).toBeVisible();
    await expect(app.getControl('Cleared $3,523.52')).toBeVisible();
  });

  await test.step('back up, then add a transfer that the backup lacks', async () => {
    await app.pressControls('Back', 'Settings', /^Backup & Restore/, 'Sign in', 'Back up now', 'Not now', 'Back');
    await app.pressControls('Accounts');
    await app.addTransaction({ amount: '1000', toAccount: 'Savings' });

    await expect(app.getControl(/^Savings, Balance \$1,500\.00/)).toBeVisible();
  });

  await test.step('restore the backup', async () => {
    await app.pressControls('Settings', /^Backup & Restore/, 'Restore', /Made by you/);
    await app.pressControls('Replace all data', 'View accounts');

    await expect(app.getControl(/^Savings, Balance \$500\.00/)).toBeVisible();
  });

  await test.step('reload and verify every balance', async () => {
    await app.loadApp({ today: '2027-01-31' });

    await expect(app.getControl('Checking, Balance $3,523.52, Cleared $3,523.52')).toBeVisible();
    await expect(app.getControl('Savings, Balance $500.00, Cleared $500.00')).toBeVisible();
    await expect(app.getControl('Visa, Balance $0.00, Cleared −$300.00')).toBeVisible();
  });

  await test.step('verify that Charts counts the split parts and the refund', async () => {
    await app.pressControls('Charts');

    await expect(app.getControl(/^Food,/)).toContainText('$60.00');
    await expect(app.getControl(/^Shopping,/)).toContainText('$30.00');
  });
});
