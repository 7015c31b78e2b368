import type { AppPage } from '../AppPage';
import type { Scenario } from './Scenario';

async function submitStatement(app: AppPage, balance: string, label = 'Statement ending balance') {
  await app.enterText(label, balance);
  await app.pressControls('Continue');
  await app.getControl('Later').waitFor();
}

/** The list is virtualized, so its last items exist only after it has been scrolled. */
async function scrollToListEnd(app: AppPage) {
  await app.getControl('Can’t find the difference?').scrollIntoViewIfNeeded();
}

export const RECONCILE_SCENARIOS: Record<string, Scenario> = {
  async reconcile(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls(/^Everyday Checking, Balance/);
    const clearedText = await app.getControl(/^Cleared \$/).innerText();
    const clearedBalance = Number(/[\d.]+/.exec(clearedText.replaceAll(',', '')));
    await app.pressControls('Reconcile');
    await captureState('statement');
    await app.pressControls('Continue');
    await captureState('statement-invalid');
    await submitStatement(app, (clearedBalance - 120).toFixed(2));
    await captureState('worksheet');
    await app.pressControls('Yes');
    await app.getText('You match the statement').waitFor();
    await captureState('balanced');
    await app.pressControls('Finish');
    await app.getControl('Done').waitFor();
    await captureState('finished');
    await app.pressControls('Past statements');
    await captureState('history');
    await app.pressControls(/^Jan 21, 2027/);
    await captureState('past-statement');
    await app.pressControls('Undo reconciliation');
    await captureState('undo-dialog');
    await app.pressControls('Cancel', 'Back', 'Back', 'More options', 'Edit account');
    await app.enterText('Opening balance', '1');
    await app.pressControls('Save');
    await captureState('opening-balance-dialog');
  },

  async 'reconcile-hints'(app, captureState) {
    await app.loadApp();
    await app.addAccount('Checking', '500');
    await app.pressControls(/^Checking, Balance/, 'More options', 'Past statements');
    await captureState('history-empty');
    await app.pressControls('Reconcile a statement');
    await submitStatement(app, '441.07');
    await captureState('worksheet-empty');
    await app.addTransaction({ amount: '64.18', payee: 'Corner Market' });
    await app.addTransaction({ amount: '12.75', payee: 'Rebate' });
    await app.getText('Is Corner Market $46.18?').scrollIntoViewIfNeeded();
    await captureState('transposed');
    await app.pressControls('Back');
    await submitStatement(app, '448.57');
    await app.getText('Is Rebate a deposit?').scrollIntoViewIfNeeded();
    await captureState('reversed');
    await app.pressControls('Back');
    await submitStatement(app, '423.07');
    await app.pressControls('Uncheck all payments');
    await app.getText('Two items would explain it').scrollIntoViewIfNeeded();
    await captureState('pair');
    await app.pressControls('Dismiss', 'Help');
    await captureState('help');
    await app.pressControls(/^Finish with an adjustment/);
    await captureState('adjustment-dialog');
    await app.pressControls('Add adjustment and finish');
    await app.getControl('Done').waitFor();
    await captureState('adjusted');
    await app.pressControls('Done', 'Cleared: Balance adjustment', 'Mark as not reconciled', 'Reconcile');
    await app.pressControls(/^Statement date/, 'Yesterday');
    await captureState('statement-warnings');
  },

  async 'reconcile-currencies'(app, captureState) {
    await app.loadApp({ data: 'sample', locale: 'de-DE', currency: 'EUR' });
    await app.pressControls(/^Rewards Card, Balance/, 'Reconcile');
    await submitStatement(app, '612,41', 'Amount owed');
    await captureState('euro-card');
    await app.loadApp({ data: 'sample', locale: 'ja-JP', currency: 'JPY' });
    await app.pressControls(/^Vacation, Balance/, 'Reconcile');
    await submitStatement(app, '83500');
    await captureState('yen-savings');
  },

  async 'reconcile-extreme'(app, captureState) {
    await app.loadApp({ data: 'extreme' });
    await app.pressControls(/^Wellington.*, Balance/, 'Reconcile', 'This account is overdrawn');
    await submitStatement(app, '999999999.99');
    await captureState('worksheet');
    await scrollToListEnd(app);
    await app.pressControls(/^Show later items/);
    await scrollToListEnd(app);
    await captureState('later-items');
  },
};
