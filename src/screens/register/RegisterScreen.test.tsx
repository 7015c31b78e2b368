import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCheckingApp } from '../../../test/createTestApp';
import {
  getBalanceMinor,
  getRegisterRows,
  insertAccount,
  insertExpense,
  insertIncome,
  insertTransfer,
} from '../../../test/ledgerFixtures';
import { enterText, findControl, flushUpdates, pressControls } from '../../../test/userActions';

let app;
let context;
let accountId;

beforeEach(async () => {
  app = await createCheckingApp();
  ({ context, accountId } = app);
});

async function openRegister(accountName = 'Checking') {
  await app.renderApp();
  await pressControls(new RegExp(`^${accountName}, Balance`));
}

async function deleteRow(name) {
  await fireEvent(await findControl(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

test('a future-dated row is listed as upcoming, with the balance through today', async () => {
  await insertIncome(context, { accountId, amountMinor: 500_00, date: '2026-03-22' });

  await openRegister();

  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  expect(screen.getByText('Today $100.00')).toBeOnTheScreen();
});

test('a status mark reverts if its write fails', async () => {
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await openRegister();
  app.services.databaseFailures.push('database:full');

  await pressControls('Cleared: Cafe', 'OK');

  expect(await findControl('Cleared: Cafe')).not.toBeChecked();
});

test('the date of a row becomes Yesterday after midnight', async () => {
  await insertExpense(context, { accountId });
  await openRegister();

  app.services.clock.setToday('2026-03-16');
  await act(() => app.services.appLifecycle.emitState('active'));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('Undo restores a deleted row', async () => {
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await openRegister();
  await deleteRow(/^Cafe, expense/);

  await pressControls('Undo');

  expect(await findControl(/^Cafe, expense/)).toBeOnTheScreen();
});

test('deleting the peer of a reconciled row names its account, and Cancel changes nothing', async () => {
  const savings = await insertAccount(context, { name: 'Savings' });
  await insertTransfer(context, {
    fromAccountId: accountId,
    toAccountId: savings.id,
    amountMinor: 20_00,
    status: 'reconciled',
  });
  await openRegister('Savings');

  await deleteRow(/^Checking, transfer in/);
  expect(screen.getByText(/^You reconciled this transaction in Checking\./)).toBeOnTheScreen();
  await pressControls('Cancel');

  expect(await getBalanceMinor(context, savings.id)).toBe(20_00);
});

test.each([
  ['Cancel', 'reconciled'],
  ['Mark as not reconciled', 'cleared'],
])('pressing a reconciled mark and then %s leaves the row %s', async (buttonLabel, expectedStatus) => {
  await insertExpense(context, { accountId, payeeName: 'Cafe', status: 'reconciled' });
  await openRegister();

  await pressControls('Cleared: Cafe', buttonLabel);

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ status: expectedStatus }]);
});

test('search lists the matching rows alone', async () => {
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await insertExpense(context, { accountId, payeeName: 'Gas' });
  await openRegister();
  await pressControls('Search');

  await enterText('Search', 'gas');

  expect(screen.getByText('Gas')).toBeOnTheScreen();
  expect(screen.queryByText('Cafe')).toBeNull();
});

test('closing a search that has no matches shows the rows again', async () => {
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await openRegister();
  await pressControls('Search');
  await enterText('Search', 'gas');
  expect(screen.queryByText('Cafe')).toBeNull();

  await pressControls('Close');

  expect(await findControl(/^Cafe, expense/)).toBeOnTheScreen();
});

test('deleting an account with transactions needs its typed name', async () => {
  await insertExpense(context, { accountId });
  await openRegister();
  await pressControls('More options', 'Edit account', 'Delete account');
  expect(await findControl('Delete')).toBeDisabled();

  await enterText('Type “Checking” to confirm', 'Checking');
  await pressControls('Delete');

  expect(await findControl('Add your first account')).toBeOnTheScreen();
});

test('changing the opening balance of a reconciled account asks first', async () => {
  await insertExpense(context, { accountId, status: 'reconciled' });
  await openRegister();
  await pressControls('More options', 'Edit account');
  await enterText('Opening balance', '5');

  await pressControls('Save');

  expect(screen.getByText('Change the opening balance?')).toBeOnTheScreen();
});

test('an archived account moves to a collapsed group', async () => {
  await openRegister();

  await pressControls('More options', /^Archive account/, 'Back');

  expect(screen.queryByLabelText(/^Checking, Balance/)).toBeNull();
  await pressControls('Show archived accounts');
  expect(await findControl(/^Checking, Balance/)).toBeOnTheScreen();
});

test('an archived account leaves the account picker', async () => {
  await insertAccount(context, { name: 'Wallet' });
  await openRegister();

  await pressControls('More options', /^Archive account/, 'Back', 'Add transaction', /^Account, Wallet/);

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Wallet/);
});
