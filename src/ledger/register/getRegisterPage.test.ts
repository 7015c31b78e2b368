import { createCheckingLedger } from '../../../test/createTestContext';
import { getRegisterRows, insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { parseSearchTerm } from '../../domain/parseSearchTerm';
import { deleteTransaction, restoreTransactions, saveTransaction } from '../transactions/transactionCommands';
import { getRegisterPage } from './getRegisterPage';

const SPLIT_PARTS = [
  { categoryId: null, amountMinor: 7_00, memo: 'Soap' },
  { categoryId: null, amountMinor: 3_00, memo: null },
];

let context;
let accountId;

beforeEach(async () => {
  ({ context, accountId } = await createCheckingLedger());
});

const getBalances = (rows) => rows.map((row) => row.runningBalanceMinor);

async function searchRegister(text) {
  const searchTerm = parseSearchTerm(text, { exponent: 2, decimalSeparator: '.' });
  return (await getRegisterPage(context.database, { accountId, searchTerm })).rows;
}

describe('rows with one date and timestamp', () => {
  let firstExpense;

  beforeEach(async () => {
    firstExpense = await insertExpense(context, { accountId, amountMinor: 10_00 });
    await insertIncome(context, { accountId, amountMinor: 50_00 });
    await insertExpense(context, { accountId, amountMinor: 5_00 });
  });

  test('are ordered by sequence', async () => {
    expect(getBalances(await getRegisterRows(context, accountId))).toEqual([135_00, 140_00, 90_00]);
  });

  test('keep their order after an edit', async () => {
    await saveTransaction(context, { ...firstExpense, memo: 'edited' });

    expect(getBalances(await getRegisterRows(context, accountId))).toEqual([135_00, 140_00, 90_00]);
  });

  test('keep their order after a delete is undone', async () => {
    await restoreTransactions(context, await deleteTransaction(context, firstExpense.id));

    expect(getBalances(await getRegisterRows(context, accountId))).toEqual([135_00, 140_00, 90_00]);
  });

  test('continue across a page boundary', async () => {
    const { nextCursor } = await getRegisterPage(context.database, { accountId, pageSize: 2 });

    const lastPage = await getRegisterPage(context.database, { accountId, pageSize: 2, cursor: nextCursor });

    expect(lastPage).toMatchObject({ rows: [{ runningBalanceMinor: 90_00 }], nextCursor: null });
  });
});

test('a back-dated row changes the running balance of later months', async () => {
  await insertExpense(context, { accountId, amountMinor: 10_00, date: '2026-03-01' });
  await insertExpense(context, { accountId, amountMinor: 1_00, date: '2016-06-30' });

  expect(getBalances(await getRegisterRows(context, accountId))).toEqual([89_00, 99_00]);
});

test('running balances continue across pages that end within a day and at a month end', async () => {
  await insertExpense(context, { accountId, amountMinor: 4_00, date: '2026-03-01' });
  await insertExpense(context, { accountId, amountMinor: 8_00, date: '2026-03-01' });
  await insertExpense(context, { accountId, amountMinor: 1_00, date: '2026-01-30' });
  await insertExpense(context, { accountId, amountMinor: 2_00, date: '2026-01-31' });

  const rows = [];
  let cursor = null;
  do {
    const page = await getRegisterPage(context.database, { accountId, cursor, pageSize: 1 });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(getBalances(rows)).toEqual([85_00, 93_00, 97_00, 99_00]);
});

describe('a filter keeps the running balances', () => {
  beforeEach(async () => {
    await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 10_00 });
    await insertExpense(context, { accountId, payeeName: 'Gas', amountMinor: 20_00, status: 'cleared' });
    await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 5_00 });
  });

  test('for searchTerm', async () => {
    expect(getBalances(await searchRegister('cafe'))).toEqual([65_00, 90_00]);
  });

  test('for isUnclearedOnly', async () => {
    const { rows } = await getRegisterPage(context.database, { accountId, isUnclearedOnly: true });

    expect(getBalances(rows)).toEqual([65_00, 90_00]);
  });
});

test.each([
  ['cafe', { payeeName: 'CAFÉ' }],
  ['аптека', { payeeName: 'АПТЕКА' }],
  ['joe’s', { payeeName: "Joe's" }],
  ['%', { memo: '10% off' }],
  ['_', { memo: 'a_b' }],
  ["' OR 1=1 --", { memo: "' or 1=1 --" }],
  ['1042', { checkNumber: '1042' }],
  ['$1,264.18', { amountMinor: 1264_18 }],
  ['64', { amountMinor: 64_18 }],
  ['soap', { splits: SPLIT_PARTS }],
  ['7.00', { splits: SPLIT_PARTS }],
])('searching for %j finds only the matching row', async (text, fields) => {
  await insertExpense(context, { accountId, payeeName: 'Other', amountMinor: 10_00 });
  const { id } = await insertExpense(context, { accountId, amountMinor: 10_00, ...fields });

  expect(await searchRegister(text)).toMatchObject([{ id }]);
});

test('a term does not match across the end of the payee and the start of the memo', async () => {
  await insertExpense(context, { accountId, payeeName: 'Pass', memo: 'port' });

  expect(await searchRegister('passport')).toEqual([]);
});
