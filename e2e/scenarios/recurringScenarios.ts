import type { Scenario } from './Scenario';

export const RECURRING_SCENARIOS: Record<string, Scenario> = {
  async 'recurring-list'(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls(/^Everyday Checking, Balance/, 'Recurring');
    await captureState('rules');
    await app.pressControls('Options for Lumen Internet');
    await captureState('menu');
    await app.pressControls(/^Skip Jan 25/);
    await app.getControl(/^Lumen Internet.*next Jan 25/).waitFor({ state: 'hidden' });
    await captureState('skipped');
    await app.pressControls('Undo', /^Account,/, /^Rewards Card/, 'Options for Everyday Checking', /^Pause/);
    await app.getText('Paused').waitFor();
    await captureState('paused');
    await app.pressControls('Options for Streamly', 'Delete');
    await captureState('delete-dialog');
    await app.pressControls('Cancel', /^Account,/, 'All accounts');
    await captureState('all-accounts');
    await app.pressControls(/^Account,/, /^Emergency Fund/);
    await captureState('empty');
  },

  async 'recurring-form'(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls(/^Everyday Checking, Balance/, 'Recurring', /^Lumen Internet/);
    await captureState('edit');
    await app.pressControls('More options');
    await captureState('menu');
    await app.pressControls('Delete', 'Cancel', 'Close', 'Add recurring transaction');
    await app.enterAmount('45');
    await app.enterPayee('Eastside Gym');
    await captureState('new');
    await app.pressControls(/^Start date/, 'Previous month', 'Tuesday, December 15', /^Day,/);
    await captureState('pattern-sheet');
    await app.pressControls('Third Tuesday', /^Repeat,/);
    await captureState('frequency-sheet');
    await app.pressControls('Twice a month', /^Second day/);
    await captureState('day-sheet');
    await app.pressControls('Last day of the month', /^Weekends/, 'Friday before');
    await captureState('catch-up');
    await app.pressControls(/^End date/, 'Previous month');
    await captureState('end-date-sheet');
    await app.pressControls('Tuesday, December 1');
    await captureState('invalid');
  },

  async 'make-recurring'(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Add transaction');
    await app.enterAmount('1600');
    await app.enterPayee('Lakeview Tuition');
    await captureState('off');
    await app.pressControls('Make recurring');
    await captureState('on');
    await app.pressControls(/^Repeat,/, 'Weekly', 'Save');
    await app.getControl(/^Warning/).waitFor();
    await captureState('overdraft-accounts');
    await app.pressControls(/^Everyday Checking, Balance/);
    await captureState('overdraft-register');
    await app.pressControls(/^Warning/);
    await captureState('overdraft-upcoming');
  },

  async upcoming(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls(/^Everyday Checking, Balance/);
    await captureState('summary');
    await app.pressControls(/^\d+ upcoming/);
    await captureState('30-days');
    await app.pressControls('90 days');
    await captureState('90-days');
    await app.pressControls('Back', 'Back', /^Car Loan, Balance/, /^1 upcoming/);
    await captureState('loan');
    await app.pressControls(/^Everyday Checking/, /^Pause/);
    await app.getText('Nothing in the next 30 days').waitFor();
    await captureState('empty');
  },

  async 'recurring-extreme'(app, captureState) {
    await app.loadApp({ data: 'extreme', locale: 'de-DE', currency: 'EUR' });
    await app.pressControls(/^Wellington-Montgomery/, 'Recurring', 'Add recurring transaction');
    await app.enterAmount('999999999');
    await app.enterPayee('Metropolitan Water and Sewerage Services');
    await app.pressControls(/^Repeat,/, 'Yearly');
    await captureState('form');
    await app.pressControls(/^Repeat,/, 'Every two weeks', 'Save');
    await app.getControl(/^Options for/).waitFor();
    await captureState('list');
    await app.pressControls('Back', /^Warning/);
    await captureState('upcoming');
  },

  async posting(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.loadApp({ data: 'sample', today: '2027-02-12', fail: 'database:full' });
    await app.getControl('Retry').waitFor();
    await captureState('failed');
    await app.loadApp({ data: 'sample', today: '2027-02-12' });
    await app.pressControls('View');
    await captureState('sheet');
    await app.loadApp({ data: 'sample', today: '2027-02-19' });
    await app.getControl('View').waitFor();
    await captureState('snackbar');
  },
};
