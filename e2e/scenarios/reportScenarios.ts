import type { AppPage } from '../AppPage';
import type { Scenario } from './Scenario';

/** Each argument lists the controls to press in the date sheet. */
async function chooseCustomPeriod(app: AppPage, fromControls: (string | RegExp)[], toControls: (string | RegExp)[]) {
  await app.pressControls(/^Period,/, /^From,/, ...fromControls, /^To,/, ...toControls, 'Show these dates');
}

export const REPORT_SCENARIOS: Record<string, Scenario> = {
  async calendar(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Calendar', /^Friday, January 15/);
    await captureState('day');
    await app.pressControls(/^Tuesday, January 19/);
    await captureState('transfer');
    await app.pressControls('Next month');
    await captureState('scheduled');
    await app.pressControls(/^Account,/, /^Vacation/);
    await app.getText('No transactions on this day').waitFor();
    await captureState('empty-day');
  },

  async charts(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Charts');
    await captureState('month');
    await app.pressControls(/^Food,/);
    await captureState('category');
    await app.pressControls(/^Groceries,/);
    await captureState('subcategory');
    await app.pressControls('Back', 'Back', /^Period,/);
    await captureState('period-sheet');
    await app.pressControls('Last month', 'Income');
    await captureState('income');
    await app.pressControls(/^Account,/, /^Rewards Card/);
    await captureState('empty');
    await app.pressControls('Expenses');
    await chooseCustomPeriod(app, ['Next month', /January 16$/], ['Next month', /January 16$/]);
    await captureState('one-day-refund');
    await chooseCustomPeriod(app, [...Array(10).fill('Previous year'), /January 1$/], ['Today']);
    await captureState('ten-years');
  },

  async 'reports-extreme'(app, captureState) {
    await app.loadApp({ data: 'extreme', locale: 'de-DE', currency: 'EUR' });
    await app.pressControls('Calendar', /20\. Januar/);
    await captureState('calendar');
    await app.pressControls('Charts');
    await captureState('charts');
    await app.pressControls(/^Insurance,/);
    await captureState('category');
  },

  async 'reports-failure'(app, captureState) {
    await app.loadApp({ data: 'sample', fail: 'database:read' });
    await app.pressControls('Calendar');
    await captureState('calendar');
    await app.pressControls('Charts');
    await captureState('charts');
  },
};
