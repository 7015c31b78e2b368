import { createTestContext } from '../../../test/createTestContext';
import { getBalanceMinor, getRegisterRows, insertAccount, insertTransfer } from '../../../test/ledgerFixtures';
import { getPayeeSuggestions } from '../payees/payeeSuggestions';
import { deleteTransaction, restoreTransactions, saveTransaction, setTransactionStatus } from './transactionCommands';
import { getAccountNamesUnreconciledBySave, getReconciledAccountNames, getTransaction } from './transactionQueries';

/** 20.00 from checking, where it is reconciled check 7, to savings. */
let context;
let outflow;
let inflow;

beforeEach(async () => {
  context = await createTestContext();
  for (const name of ['Checking', 'Savings', 'Cash']) await insertAccount(context, { id: name.toLowerCase(), name });
  outflow = await insertTransfer(context, {
    fromAccountId: 'checking',
    toAccountId: 'savings',
    amountMinor: 20_00,
    checkNumber: '7',
    status: 'reconciled',
  });
  const [inflowRow] = await getRegisterRows(context, 'savings');
  inflow = await getTransaction(context.database, inflowRow.id);
});

const getBalances = () => Promise.all(['checking', 'savings', 'cash'].map((id) => getBalanceMinor(context, id)));

test('each side is named after the other account', async () => {
  expect(await getRegisterRows(context, 'checking')).toMatchObject([{ payeeName: 'Savings' }]);
  expect(await getRegisterRows(context, 'savings')).toMatchObject([{ payeeName: 'Checking' }]);
});

test('the check number belongs to one side', () => {
  expect(inflow.checkNumber).toBeNull();
});

test('setTransactionStatus changes one side', async () => {
  await setTransactionStatus(context, { transactionId: inflow.id, status: 'cleared' });

  expect(await getRegisterRows(context, 'savings')).toMatchObject([{ status: 'cleared' }]);
  expect(await getRegisterRows(context, 'checking')).toMatchObject([{ status: 'reconciled' }]);
});

test('a transfer creates no payee', async () => {
  await saveTransaction(context, { ...outflow, payeeName: 'Rainy day' });

  expect(await getPayeeSuggestions(context.database, '')).toEqual([]);
});

test('saveTransaction rejects a transfer to its own account', async () => {
  await expect(saveTransaction(context, { ...outflow, peerAccountId: 'checking' })).rejects.toThrow('must differ');
});

test('saving a memo from the inflow side changes only the memo of the outflow side', async () => {
  await saveTransaction(context, { ...inflow, memo: 'March' });

  expect(await getRegisterRows(context, 'checking')).toMatchObject([
    { memo: 'March', signedAmountMinor: -20_00, checkNumber: '7', status: 'reconciled' },
  ]);
});

test('the sides share amount and date', async () => {
  await saveTransaction(context, { ...inflow, amountMinor: 25_00, date: '2026-01-02' });

  expect(await getRegisterRows(context, 'checking')).toMatchObject([{ signedAmountMinor: -25_00, date: '2026-01-02' }]);
});

test('changing the destination restores the previous destination', async () => {
  await saveTransaction(context, { ...outflow, peerAccountId: 'cash' });

  expect(await getBalances()).toEqual([-20_00, 0, 20_00]);
});

test('changing a transfer to an expense deletes its peer', async () => {
  await saveTransaction(context, { ...outflow, kind: 'expense', peerAccountId: null, payeeName: 'Cafe' });

  expect(await getBalances()).toEqual([-20_00, 0, 0]);
});

test('deleteTransaction deletes both sides', async () => {
  await deleteTransaction(context, inflow.id);

  expect(await getBalances()).toEqual([0, 0, 0]);
});

test('restoreTransactions links the sides again', async () => {
  await restoreTransactions(context, await deleteTransaction(context, inflow.id));

  expect(await getTransaction(context.database, inflow.id)).toEqual(inflow);
});

test('getReconciledAccountNames names the reconciled peer', async () => {
  expect(await getReconciledAccountNames(context.database, inflow.id)).toEqual(['Checking']);
});

test('getAccountNamesUnreconciledBySave names the reconciled peer', async () => {
  expect(await getAccountNamesUnreconciledBySave(context, { ...inflow, amountMinor: 1 })).toEqual(['Checking']);
});
