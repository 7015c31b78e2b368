import type { Scenario } from './Scenario';

export const REGISTER_SCENARIOS: Record<string, Scenario> = {
  async 'first-launch'(app, captureState) {
    await app.loadApp();
    await app.getControl('Add your first account').waitFor();
    await captureState('accounts');
    await app.pressControls('Add transaction');
    await captureState('no-account');
    await app.pressControls('Add an account', 'Save');
    await captureState('account-form-invalid');
    await app.pressControls('Close');
    await app.addAccount('Checking', '100');
    await app.pressControls(/^Checking, Balance/);
    await captureState('register-empty');
    await app.pressControls('Add transaction', 'Save');
    await captureState('transaction-form-invalid');
    await app.pressControls(/^Payee/);
    await captureState('payee-sheet-empty');
    await app.pressControls('Done', 'Transfer', 'To account');
    await captureState('account-sheet-empty');
  },

  async accounts(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await captureState('list');
    await app.getControl(/^Vacation/).click({ delay: 700 });
    await captureState('menu');
    await app.pressControls('Reorder accounts');
    await captureState('reorder');
    await app.pressControls('Back', /^Rewards Card/, 'More options', 'Edit account');
    await captureState('form');
    await app.pressControls('Delete account');
    await captureState('delete-dialog');
    await app.pressControls('Cancel', 'Close', 'More options', /^Archive account/);
    await captureState('archive-dialog');
    await app.pressControls('Archive and pause', 'Back', 'Show archived accounts');
    await app.getControl('Reorder accounts').scrollIntoViewIfNeeded();
    await captureState('archived');
  },

  async register(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls(/^Everyday Checking, Balance/);
    await captureState('list');
    await app.pressControls('More options');
    await captureState('menu');
    await app.pressControls('Close');
    await app.dragElement(app.getControl(/^Riverside Dental/).first(), -120, 0);
    await captureState('swiped');
    await app.pressControls('Delete');
    await app.getControl(/^Riverside Dental.*check 1042/).waitFor({ state: 'hidden' });
    await captureState('undo');
    await app.pressControls('Undo', 'Search');
    await app.enterText('Search', 'power');
    await captureState('search');
    await app.getControl('Cleared: City Power').nth(1).click();
    await captureState('reconciled-dialog');
    await app.pressControls('Cancel', 'Not cleared');
    await captureState('search-empty');
  },

  async 'transaction-form'(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Add transaction');
    await app.enterAmount('64.18');
    await app.pressControls('Corner Market');
    await captureState('expense');
    await app.pressControls(/^Payee/);
    await app.enterText('Payee name', 'c');
    await captureState('payee-sheet');
    await app.pressControls('Corner Market', /^Category/);
    await captureState('category-sheet');
    await app.pressControls('Close', /^Date/);
    await captureState('date-sheet');
    await app.pressControls('Close', /^Account,/);
    await captureState('account-sheet');
    await app.pressControls('Close', 'More options');
    await captureState('menu');
    await app.pressControls('Split among categories');
    await app.enterText('Part 1 amount', '40');
    await captureState('split');
    await app.pressControls(/^Use the rest/, 'Done', 'More options', 'Void');
    await app.enterText('Check number', '1042');
    await captureState('void-duplicate-check');
    await app.pressControls('More options', 'Unvoid', 'Transfer', /^Amount/);
    await app.enterAmount('÷3');
    await captureState('transfer');
    await app.pressControls('Close');
    await captureState('discard-dialog');
    await app.pressControls('Keep editing', 'Expense', 'More options', 'Mark as refund');
    await captureState('refund');
  },

  async 'database-failures'(app, captureState) {
    for (const mode of ['open', 'newer', 'corrupt', 'read']) {
      await app.loadApp({ data: 'sample', fail: `database:${mode}` });
      await captureState(mode);
    }
    await app.loadApp({ data: 'sample', fail: 'database:stall' });
    await captureState('loading', { isLoading: true });
  },
};
