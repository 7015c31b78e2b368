import { screen } from '@testing-library/react-native';
import { createCheckingApp, createTestApp } from '../createTestApp';
import { insertAccount, insertExpense } from '../ledgerFixtures';
import { addAccount, addTransaction, findControl, pressControls } from '../userActions';

test('acceptance 1: an expense updates the balance and the running balance', async () => {
  const { renderApp } = await createTestApp();
  await renderApp();
  await addAccount('Checking', '100.00');
  await pressControls(/^Checking, Balance/);

  await addTransaction({ amount: '25.50', payee: 'Cafe' });

  expect(await screen.findByLabelText('Balance $74.50')).toHaveTextContent('$74.50');
  expect(await findControl(/^Cafe, expense/)).toHaveTextContent(/−\$25\.50\$74\.50$/);
});

test('acceptance 2: a transfer links both accounts', async () => {
  const { context, renderApp } = await createTestApp();
  await insertAccount(context, { name: 'Checking', openingBalanceMinor: 74_50 });
  await insertAccount(context, { name: 'Savings', type: 'savings' });
  await renderApp();

  await addTransaction({ amount: '20', toAccount: 'Savings' });
  expect(await findControl(/^Checking, Balance \$54\.50/)).toBeOnTheScreen();
  await pressControls(/^Savings, Balance \$20\.00/, /^Checking, transfer in/, 'More options', 'Delete');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  await pressControls('Back', /^Checking, Balance \$74\.50/);
  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

test('acceptance 3: clearing a row changes the cleared balance alone', async () => {
  const { context, accountId, renderApp } = await createCheckingApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 10_00 });
  await insertExpense(context, { accountId, payeeName: 'Bus', amountMinor: 5_00 });
  await renderApp();

  await pressControls(/^Checking, Balance/, 'Cleared: Cafe');

  expect(await screen.findByText('Cleared $90.00 · 1 not cleared')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance $85.00')).toBeOnTheScreen();
});

test('acceptance 6: a payee fills its last amount only with the setting on', async () => {
  const { context, accountId, renderApp } = await createCheckingApp();
  await insertExpense(context, { accountId, payeeName: 'Gym', amountMinor: 42_00 });
  await renderApp();

  await pressControls('Add transaction', 'Gym');
  expect(await findControl('Amount, empty')).toBeOnTheScreen();

  await pressControls('Close', 'Discard', 'Settings', 'Fill in amount from last time', 'Add transaction', 'Gym');
  expect(await findControl('Amount, $42.00')).toBeOnTheScreen();
});

test('a transfer from the only account says that it needs another account', async () => {
  const { renderApp } = await createCheckingApp();
  await renderApp();

  await pressControls('Add transaction', 'Transfer', 'To account');

  expect(await screen.findByText('No other account yet')).toBeOnTheScreen();
});
