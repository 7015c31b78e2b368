import { expect, type Locator } from '@playwright/test';
import { test, type AppPage } from '../AppPage';
import { waitUntilSettled } from '../waitUntilSettled';

async function getEdges(locator: Locator) {
  await waitUntilSettled(locator.page());
  const { y, height } = await locator.boundingBox();
  return { top: y, bottom: y + height };
}

/** Returns the box that pads message, which is as high as the snackbar. */
function getSnackbar(app: AppPage, message: RegExp) {
  return app.getText(message).locator('..');
}

/** The statement lists both rows, which are unchecked, so the worksheet opens with the longest kind of hint. */
async function openWorksheet(app: AppPage) {
  await app.loadApp();
  await app.addAccount('Checking', '2000');
  await app.pressControls(/^Checking, Balance/);
  await app.addTransaction({ amount: '1800', payee: 'Maple Court Apartments' });
  await app.addTransaction({ amount: '50', payee: 'Corner Market' });
  await app.pressControls('Reconcile');
  await app.enterText('Statement ending balance', '150');
  await app.pressControls('Continue');
}

test('a Reconcile row keeps its position when the hint changes', async ({ app }) => {
  await openWorksheet(app);
  const row = app.getControl(/^Corner Market, −/);
  const initialEdges = await getEdges(row);

  await app.pressControls('Yes');
  await app.getText('You match the statement').waitFor();

  expect(await getEdges(row)).toEqual(initialEdges);
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a four-figure amount does not make a Reconcile row higher', async ({ app }) => {
    await openWorksheet(app);

    const fourFigureRow = await app.getControl(/^Maple Court Apartments, −/).boundingBox();
    const twoFigureRow = await app.getControl(/^Corner Market, −/).boundingBox();

    expect(fourFigureRow.height).toBe(twoFigureRow.height);
  });

  test('a snackbar is above the difference line of Reconcile', async ({ app }) => {
    await openWorksheet(app);

    await app.pressControls('Check all payments');

    const snackbar = await getEdges(getSnackbar(app, /items checked$/));
    expect(snackbar.bottom).toBeLessThan((await getEdges(app.getText('Difference $0.00'))).top);
  });

  test('a snackbar is below the button of an empty state', async ({ app }) => {
    await app.loadApp({ data: 'sample' });

    await app.pressControls(/^Car Loan, Balance/, /^1 upcoming/, /^Everyday Checking/, /^Pause/);

    const snackbar = await getEdges(getSnackbar(app, /paused$/));
    expect(snackbar.top).toBeGreaterThan((await getEdges(app.getControl('Add a bill or deposit'))).bottom);
  });
});
