import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/createTestApp';
import { getCategoryId, getRegisterRows, insertAccount, insertExpense } from '../../../test/ledgerFixtures';
import { enterAmount, enterText, findControl, flushUpdates, pressControls } from '../../../test/userActions';
import { getTransaction } from '../../ledger/transactions/transactionQueries';

/** Launches with an account that opened on 03-15 at 100.00 and has reconciled check 101, for 10.00, to Market. */
async function launchApp(options = {}) {
  const { context, services, renderApp } = await createTestApp({ today: '2026-03-15', ...options });
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00, openingDate: '2026-03-15' });
  const categoryId = await getCategoryId(context, 'Groceries');
  await insertExpense(context, {
    accountId,
    payeeName: 'Market',
    categoryId,
    checkNumber: '101',
    status: 'reconciled',
  });
  await renderApp();
  return { context, services, categoryId, getRows: () => getRegisterRows(context, accountId) };
}

async function startExpense(keys) {
  await pressControls('Add transaction', 'Market');
  await enterAmount(keys);
}

test('a repeat expense takes three presses and its digits', async () => {
  const { getRows, categoryId } = await launchApp();

  await startExpense('19.99');
  await pressControls('Save');

  expect((await getRows())[0]).toMatchObject({ payeeName: 'Market', categoryId, amountMinor: 1999, checkNumber: null });
});

test('an expression shows its result before saving', async () => {
  await launchApp();

  await startExpense('10÷3');

  expect(screen.getByText('= $3.33')).toBeOnTheScreen();
});

test('the decimal key follows the locale', async () => {
  await launchApp({ locale: { languageTag: 'de-DE', currencyCode: 'EUR' } });

  await startExpense('12.5');

  expect(await findControl('Decimal point')).toHaveTextContent(',');
  expect(await findControl(/^Amount, 12,50/)).toHaveTextContent('12,5 €');
});

test('saving a blank form reports each missing field', async () => {
  await launchApp();

  await pressControls('Add transaction', 'Save');

  expect(screen.getByText('Enter an amount greater than zero.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a payee.')).toBeOnTheScreen();
});

test('an amount above the maximum is rejected', async () => {
  await launchApp();
  await startExpense('99999×99999');

  await pressControls('Save');

  expect(screen.getByText('Enter an amount up to $999,999,999.99.')).toBeOnTheScreen();
});

test('a double press of Save stores one row', async () => {
  const { getRows } = await launchApp();
  await startExpense('5');
  const saveButton = await findControl('Save');

  // One act scope delivers both presses before React renders the button as busy.
  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });
  await flushUpdates();

  expect(await getRows()).toMatchObject([{ amountMinor: 5_00 }, { checkNumber: '101' }]);
});

test('a failed save keeps the values', async () => {
  const { services } = await launchApp();
  await startExpense('5');
  services.databaseFailures.push('database:full');

  await pressControls('Save');
  expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  await pressControls('OK');

  expect(await findControl('Amount, $5.00')).toBeOnTheScreen();
});

test('closing a changed form asks first', async () => {
  await launchApp();
  await startExpense('5');

  await pressControls('Close', 'Keep editing');

  expect(await findControl('Amount, $5.00')).toBeOnTheScreen();
});

test('the offered check number is used on a press', async () => {
  const { getRows } = await launchApp();
  await startExpense('5');

  await pressControls('Use 102', 'Save');

  expect((await getRows())[0].checkNumber).toBe('102');
});

test('a duplicate check number warns and can be saved', async () => {
  const { getRows } = await launchApp();
  await startExpense('5');

  await enterText('Check number', '0101');
  expect(screen.getByText(/^Number already used: Market/)).toBeOnTheScreen();
  await pressControls('Save');

  expect((await getRows())[0].checkNumber).toBe('0101');
});

test('a date before the opening date shows a warning', async () => {
  await launchApp();

  await pressControls('Add transaction', 'Date, Today', 'Yesterday');

  expect(screen.getByText(/The opening balance may already include it/)).toBeOnTheScreen();
});

test('cancelling a change to a reconciled amount saves nothing', async () => {
  const { getRows } = await launchApp();
  await pressControls(/^Checking, Balance/, /^Market, expense/);
  await enterAmount('7');

  await pressControls('Save', 'Cancel');

  expect(await getRows()).toMatchObject([{ amountMinor: 10_00, status: 'reconciled' }]);
});

test('a split offers its remainder', async () => {
  const { context, getRows } = await launchApp();
  await startExpense('100');
  await pressControls('More options', 'Split among categories', /^Part 2 category/, 'Household');
  await enterText('Part 1 amount', '70');

  await pressControls('Use the rest, $30.00', 'Done', 'Save');

  const { splits } = await getTransaction(context.database, (await getRows())[0].id);
  expect(splits).toMatchObject([
    { categoryId: await getCategoryId(context, 'Groceries'), amountMinor: 70_00 },
    { categoryId: await getCategoryId(context, 'Household'), amountMinor: 30_00 },
  ]);
});

test('a refund is saved as an expense with inflow direction', async () => {
  const { getRows } = await launchApp();
  await startExpense('4');

  await pressControls('More options', 'Mark as refund', 'Save');

  expect((await getRows())[0]).toMatchObject({ kind: 'expense', signedAmountMinor: 4_00 });
});

test('a spoiled check is saved as void with no amount or payee', async () => {
  const { getRows } = await launchApp();

  await pressControls('Add transaction', 'Use 102', 'More options', 'Void', 'Save');

  expect((await getRows())[0]).toMatchObject({ status: 'void', checkNumber: '102', amountMinor: 0, payeeName: '' });
});

test('a duplicate is uncleared and has no check number', async () => {
  const { getRows } = await launchApp();

  await pressControls(/^Checking, Balance/, /^Market, expense/, 'More options', 'Duplicate', 'Save');

  expect(await getRows()).toMatchObject([
    { amountMinor: 10_00, status: 'uncleared', checkNumber: null },
    { checkNumber: '101' },
  ]);
});
