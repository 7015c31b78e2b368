import type { Scenario } from './Scenario';

export const CATEGORY_SCENARIOS: Record<string, Scenario> = {
  async categories(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Settings', 'Categories');
    await captureState('tree');
    await app.pressControls('Income');
    await captureState('income');
    await app.pressControls('Expenses', /^Food,/);
    await captureState('edit');
    await app.pressControls('Delete');
    await captureState('replacement');
    await app.pressControls('Gifts');
    await captureState('delete-dialog');
    await app.pressControls('Cancel', 'Close', 'Add subcategory to Food');
    await app.enterText('Name', 'dining');
    await app.pressControls('Save');
    await captureState('duplicate-name');
    await app.pressControls(/^Subcategory of/);
    await captureState('parent-sheet');
    await app.loadApp();
    await app.pressControls('Settings', 'Categories', 'Income');
    for (const categoryName of [/^Earnings,/, /^Investments,/, /^Other income,/, /^Retirement,/]) {
      await app.pressControls(categoryName, 'Delete', 'Delete category');
    }
    await app.getText('No income categories').waitFor();
    await captureState('empty');
  },

  async 'category-picker'(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Add transaction', /^Category/);
    await app.enterText('Search categories', 'Quilting');
    await captureState('no-match');
    await app.pressControls('New category', 'pink', 'scissors');
    await captureState('new');
    await app.pressControls('Save');
    await app.getControl('Category, Quilting').waitFor();
    await captureState('selected');
  },

  async payees(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Settings', 'Payees');
    await captureState('list');
    await app.pressControls(/^Blue Door Cafe,/);
    await captureState('edit');
    await app.enterText('Name', 'luna trattoria');
    await app.pressControls('Save');
    await captureState('merge-dialog');
    await app.pressControls('Merge', /^Beacon Mutual,/, 'Remove from suggestions');
    await captureState('remove-dialog');
    await app.pressControls('Stop suggesting');
    await app.enterText('Search payees', 'beacon');
    await captureState('no-match');
    await app.loadApp();
    await app.pressControls('Settings', 'Payees');
    await captureState('empty');
  },
};
