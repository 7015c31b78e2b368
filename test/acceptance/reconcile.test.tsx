import { fireEvent, screen } from '@testing-library/react-native';
import { getReconciliations } from '../../src/ledger/reconciliations/reconciliationQueries';
import { createCheckingApp, createTestApp } from '../createTestApp';
import { getRegisterRows, insertAccount, insertExpense, insertIncome, insertTransfer } from '../ledgerFixtures';
import { addTransaction, enterAmount, enterText, findControl, pressControls } from '../userActions';

/** As createCheckingApp. openWorksheet launches the app and submits balance as the statement's ending balance. */
async function createReconcileApp() {
  const app = await createCheckingApp();

  async function openWorksheet(balance: string) {
    await app.renderApp();
    await pressControls(/^Checking, Balance/, 'Reconcile');
    await enterText('Statement ending balance', balance);
    await pressControls('Continue');
  }

  return { ...app, openWorksheet };
}

test('acceptance 4: Finish marks the checked rows R and saves a reconciliation', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 10_00 });
  await insertExpense(context, { accountId, payeeName: 'Bus', amountMinor: 5_00 });
  await openWorksheet('90');
  expect(await findControl('Finish')).toBeDisabled();

  await pressControls(/^Cafe, −/);
  expect(await findControl('Finish')).toBeEnabled();
  await pressControls('Finish', 'Done');

  expect(await findControl('Cleared: Cafe')).toHaveTextContent('R');
  expect(await findControl('Cleared: Bus')).not.toBeChecked();
  expect(await getReconciliations(context.database, accountId)).toMatchObject([{ statementBalanceMinor: 90_00 }]);
});

test('a card with opening amount owed 50 and a cleared payment of 50 balances at amount owed 0', async () => {
  const { context, renderApp } = await createTestApp();
  const card = await insertAccount(context, { name: 'Card', type: 'credit_card', openingBalanceMinor: -50_00 });
  await insertIncome(context, { accountId: card.id, amountMinor: 50_00, status: 'cleared' });
  await renderApp();
  await pressControls(/^Card, Balance/, 'Reconcile');

  await enterText('Amount owed', '0');
  await pressControls('Continue');

  expect(await findControl('Finish')).toBeEnabled();
});

test('Later keeps a check as cleared and saves no reconciliation', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 10_00 });
  await openWorksheet('90');

  await pressControls(/^Cafe, −/, 'Later');

  expect(await findControl('Cleared: Cafe')).toHaveTextContent('C');
  expect(await getReconciliations(context.database, accountId)).toEqual([]);
});

test('a relaunch restores the statement balance in step 1', async () => {
  const { renderApp, openWorksheet } = await createReconcileApp();
  await openWorksheet('90');

  await renderApp();
  await pressControls(/^Checking, Balance/, 'Reconcile');

  expect(await screen.findByDisplayValue('90.00')).toBeOnTheScreen();
});

test('a fee that is added during the flow is checked', async () => {
  const { openWorksheet } = await createReconcileApp();
  await openWorksheet('97');

  await addTransaction({ amount: '3', payee: 'Service fee' });

  expect(await screen.findByRole('checkbox', { name: /^Service fee, −/, checked: true })).toBeOnTheScreen();
});

test('editing a row during the flow updates the difference', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 10_00, status: 'cleared' });
  await openWorksheet('93');

  await pressControls('Edit Cafe');
  await enterAmount('7');
  await pressControls('Save');

  expect(await screen.findByLabelText('Difference $0.00')).toBeOnTheScreen();
});

test('Undo after Check all unchecks only the rows that it checked', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, amountMinor: 10_00, status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 5_00 });
  await openWorksheet('85');
  await pressControls('Check all payments');
  expect(await screen.findByText('Payments · 2 of 2')).toBeOnTheScreen();

  await pressControls('Undo');

  expect(await screen.findByLabelText('Cleared $90.00')).toBeOnTheScreen();
});

test('accepting a transposition hint corrects the amount', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 54_00, status: 'cleared' });
  await openWorksheet('55');

  await pressControls('Yes');

  expect(await findControl(/^Cafe, −\$45\.00/)).toBeChecked();
});

test('accepting a correction hint for a split row opens it in the form', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  const splits = [50_00, 4_00].map((amountMinor) => ({ categoryId: null, amountMinor, memo: null }));
  await insertExpense(context, { accountId, amountMinor: 54_00, splits, status: 'cleared' });
  await openWorksheet('55');

  await pressControls('Yes');

  expect(await findControl('Amount, $54.00')).toBeOnTheScreen();
});

test('a correction hint for a transfer with a reconciled peer changes nothing if it is cancelled', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  const { id: fromAccountId } = await insertAccount(context, { name: 'Savings', openingBalanceMinor: 100_00 });
  await insertTransfer(context, { fromAccountId, toAccountId: accountId, amountMinor: 54_00, status: 'reconciled' });
  await openWorksheet('145');

  await pressControls('Yes', 'Cancel');

  expect(await getRegisterRows(context, fromAccountId)).toMatchObject([{ amountMinor: 54_00, status: 'reconciled' }]);
});

test('a confirmed adjustment finishes the reconciliation', async () => {
  const { openWorksheet } = await createReconcileApp();
  await openWorksheet('98.50');

  await pressControls('Help', /^Finish with an adjustment/, 'Add adjustment and finish', 'Done');

  expect(await findControl(/^Balance adjustment, expense \$1\.50, Today, Adjustment, reconciled/)).toBeOnTheScreen();
});

test('a check that fails to save is reported and leaves the row unchecked', async () => {
  const { context, services, accountId, openWorksheet } = await createReconcileApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await openWorksheet('90');
  services.databaseFailures.push('database:full');

  await pressControls(/^Cafe, −/);

  expect(await screen.findByText('Your phone is out of space')).toBeOnTheScreen();
  await pressControls('OK');
  expect(await findControl(/^Cafe, −/)).not.toBeChecked();
});

test('undoing the last statement from step 1 loads its balance into the form', async () => {
  const { openWorksheet } = await createReconcileApp();
  await openWorksheet('100');
  await pressControls('Finish', 'Done', 'Reconcile');

  await pressControls(/^Mar 15, 2026/, 'Undo reconciliation', 'Undo it');

  expect(await screen.findByDisplayValue('100.00')).toBeOnTheScreen();
});

test('a past statement loads the rows beyond its initial limit of 200 on scrolling', async () => {
  const { context, accountId, openWorksheet } = await createReconcileApp();
  for (let rowNumber = 1; rowNumber <= 201; rowNumber++) {
    await insertExpense(context, { accountId, payeeName: `Payee ${rowNumber}`, amountMinor: 1, status: 'cleared' });
  }
  await openWorksheet('97.99');
  await pressControls('Finish', 'Past statements', /^Mar 15, 2026/);
  await screen.findByText('Payee 1');
  const list = screen.container.queryAll((element) => element.type === 'RCTScrollView').at(-1);

  // FlashList's Jest setup measures each row as 100 points high.
  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 19_500 } } });

  expect(await screen.findByText('Payee 201')).toBeOnTheScreen();
});
