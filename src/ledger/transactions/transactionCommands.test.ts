import { createCheckingLedger } from '../../../test/createTestContext';
import {
  getBalanceMinor,
  getCategoryId,
  getRegisterRows,
  insertAccount,
  insertExpense,
} from '../../../test/ledgerFixtures';
import { getPayeeSuggestions } from '../payees/payeeSuggestions';
import { deleteTransaction, restoreTransactions, saveTransaction, setTransactionStatus } from './transactionCommands';
import { getAccountNamesUnreconciledBySave, getTransaction } from './transactionQueries';
import { getRecordsWithPeers } from './transactionRecords';

let context;
let accountId;

beforeEach(async () => {
  ({ context, accountId } = await createCheckingLedger());
});

async function createSplitParts() {
  return [
    { categoryId: await getCategoryId(context, 'Groceries'), amountMinor: 70_00, memo: null },
    { categoryId: await getCategoryId(context, 'Household'), amountMinor: 30_00, memo: 'Soap' },
  ];
}

test('saveTransaction stores one row for two concurrent calls with one id', async () => {
  await Promise.all([
    insertExpense(context, { accountId, id: 'same' }),
    insertExpense(context, { accountId, id: 'same' }),
  ]);

  expect(await getRegisterRows(context, accountId)).toHaveLength(1);
});

test('saveTransaction stores checkNumber as typed', async () => {
  await insertExpense(context, { accountId, checkNumber: '0101' });

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ checkNumber: '0101' }]);
});

test('saveTransaction updates one payee for names that differ in case', async () => {
  const categoryId = await getCategoryId(context, 'Coffee');
  await insertExpense(context, { accountId, payeeName: 'CAFÉ' });

  await insertExpense(context, { accountId, payeeName: 'café', amountMinor: 4_00, categoryId });

  expect(await getPayeeSuggestions(context.database, 'cafe')).toMatchObject([
    { name: 'CAFÉ', lastAmountMinor: 4_00, lastCategoryId: categoryId },
  ]);
});

test('saveTransaction records no payee for a void row', async () => {
  await insertExpense(context, { accountId, payeeName: 'Cafe', isVoid: true });

  expect(await getPayeeSuggestions(context.database, 'cafe')).toEqual([]);
});

test('saveTransaction clears the importKey of a row that moves to another account', async () => {
  const savings = await insertAccount(context, { name: 'Savings' });
  const expense = await insertExpense(context, { accountId });
  await context.database.updateTable('transactions').set({ importKey: 'checking-line' }).execute();

  await saveTransaction(context, { ...expense, accountId: savings.id });

  expect(await getRecordsWithPeers(context.database, [expense.id])).toMatchObject([{ importKey: null }]);
});

test('saveTransaction stores no categoryId on a split row', async () => {
  const categoryId = await getCategoryId(context, 'Coffee');

  await insertExpense(context, { accountId, categoryId, amountMinor: 100_00, splits: await createSplitParts() });

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ categoryId: null }]);
});

test('a split is one register row', async () => {
  await insertExpense(context, { accountId, amountMinor: 100_00, splits: await createSplitParts() });

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ splitCount: 2, runningBalanceMinor: 0 }]);
});

test('saveTransaction rejects parts that do not sum to amountMinor', async () => {
  const saving = insertExpense(context, { accountId, amountMinor: 99_00, splits: await createSplitParts() });

  await expect(saving).rejects.toThrow('splits must sum to amountMinor 9900, received 10000');
});

test.each([
  [{ amountMinor: 0 }, 'amountMinor > 0'],
  [{ amountMinor: -1 }, 'CHECK constraint failed: amountMinor'],
  [{ amountMinor: 1.5 }, 'cannot store REAL value in INTEGER column'],
  [{ payeeName: ' ' }, "payeeName <> ''"],
  [{ date: '2026-02-30' }, 'CHECK constraint failed: date'],
  [{ checkNumber: '12a' }, 'CHECK constraint failed: length(checkNumber)'],
])('saveTransaction rejects %j and keeps the stored row', async (fields, expectedMessage) => {
  const expense = await insertExpense(context, { accountId, amountMinor: 10_00 });

  await expect(saveTransaction(context, { ...expense, ...fields })).rejects.toThrow(expectedMessage);

  expect(await getBalanceMinor(context, accountId)).toBe(90_00);
});

test('unvoiding a row restores its amount', async () => {
  const expense = await insertExpense(context, { accountId, amountMinor: 10_00, isVoid: true });

  await saveTransaction(context, { ...(await getTransaction(context.database, expense.id)), isVoid: false });

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { status: 'uncleared', runningBalanceMinor: 90_00 },
  ]);
});

describe('an adjustment', () => {
  let adjustment;

  beforeEach(async () => {
    adjustment = await insertExpense(context, { accountId });
    await context.database.updateTable('transactions').set({ isAdjustment: 1 }).execute();
  });

  test('keeps isAdjustment when its memo changes', async () => {
    await saveTransaction(context, { ...adjustment, memo: 'Ask the bank' });

    expect(await getTransaction(context.database, adjustment.id)).toMatchObject({ isAdjustment: true });
  });

  test('becomes an ordinary row when it gets a category', async () => {
    await saveTransaction(context, { ...adjustment, categoryId: await getCategoryId(context, 'Bank fees') });

    expect(await getTransaction(context.database, adjustment.id)).toMatchObject({ isAdjustment: false });
  });
});

test('setTransactionStatus leaves a void row void', async () => {
  const { id } = await insertExpense(context, { accountId, isVoid: true });

  await setTransactionStatus(context, { transactionId: id, status: 'cleared' });

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ status: 'void' }]);
});

test('restoreTransactions restores the id, sequence, status and splits', async () => {
  const { id } = await insertExpense(context, {
    accountId,
    amountMinor: 100_00,
    splits: await createSplitParts(),
    status: 'cleared',
  });
  const expectedRecords = await getRecordsWithPeers(context.database, [id]);
  const deletedRecords = await deleteTransaction(context, id);
  await insertExpense(context, { accountId });

  await restoreTransactions(context, deletedRecords);

  expect(await getRecordsWithPeers(context.database, [id])).toEqual(expectedRecords);
});

describe.each([
  [{ amountMinor: 11_00 }, 'cleared', ['Checking']],
  [{ date: '2026-01-01' }, 'cleared', ['Checking']],
  [{ kind: 'income', direction: 'inflow' }, 'cleared', ['Checking']],
  [{ direction: 'inflow' }, 'cleared', ['Checking']],
  [{ accountId: 'savings' }, 'cleared', ['Checking']],
  [{ isVoid: true }, 'void', ['Checking']],
  [{ memo: 'note', payeeName: 'Renamed', checkNumber: '5' }, 'reconciled', []],
])('editing a reconciled row with %j', (changes, expectedStatus, expectedAccountNames) => {
  let input;

  beforeEach(async () => {
    await insertAccount(context, { id: 'savings', name: 'Savings' });
    input = { ...(await insertExpense(context, { accountId, status: 'reconciled' })), ...changes };
  });

  test(`gives status ${expectedStatus}`, async () => {
    await saveTransaction(context, input);

    expect((await getTransaction(context.database, input.id)).status).toBe(expectedStatus);
  });

  test(`needs confirmation for [${expectedAccountNames}]`, async () => {
    expect(await getAccountNamesUnreconciledBySave(context, input)).toEqual(expectedAccountNames);
  });
});
