import { createTestContext } from '../../../test/createTestContext';
import { getAccount, insertAccount, insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { archiveAccount } from './accountCommands';
import { getDefaultAccountId } from './accountQueries';

let context;
let accountId;

beforeEach(async () => {
  context = await createTestContext({ today: '2026-03-15' });
  accountId = (await insertAccount(context, { openingBalanceMinor: 100_00, openingDate: '2026-03-01' })).id;
});

test('a future-dated row counts in balanceMinor but not in todayBalanceMinor', async () => {
  await insertIncome(context, { accountId, amountMinor: 500_00, date: '2026-03-22' });

  expect(await getAccount(context, accountId)).toMatchObject({ balanceMinor: 600_00, todayBalanceMinor: 100_00 });
});

test('a row dated today counts in todayBalanceMinor', async () => {
  await insertExpense(context, { accountId, amountMinor: 10_00, date: '2026-03-15' });

  expect(await getAccount(context, accountId)).toMatchObject({ todayBalanceMinor: 90_00 });
});

test('a row dated before openingDate counts', async () => {
  await insertExpense(context, { accountId, amountMinor: 10_00, date: '2026-02-01' });

  expect(await getAccount(context, accountId)).toMatchObject({ balanceMinor: 90_00 });
});

test('clearedBalanceMinor counts cleared and reconciled rows', async () => {
  await insertExpense(context, { accountId, amountMinor: 1_00 });
  await insertExpense(context, { accountId, amountMinor: 2_00, status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 4_00, status: 'reconciled' });

  expect(await getAccount(context, accountId)).toMatchObject({ clearedBalanceMinor: 94_00, unclearedCount: 1 });
});

test('a void row counts in no total', async () => {
  await insertExpense(context, { accountId, amountMinor: 10_00, isVoid: true });

  expect(await getAccount(context, accountId)).toMatchObject({
    balanceMinor: 100_00,
    clearedBalanceMinor: 100_00,
    unclearedCount: 0,
  });
});

test('getDefaultAccountId returns the account of the latest new transaction', async () => {
  const card = await insertAccount(context, { name: 'Card' });
  await insertExpense(context, { accountId: card.id });

  expect(await getDefaultAccountId(context.database)).toBe(card.id);
});

test('getDefaultAccountId skips an archived account', async () => {
  const card = await insertAccount(context, { name: 'Card' });
  await insertExpense(context, { accountId: card.id });
  await archiveAccount(context, { accountId: card.id, shouldPauseRules: false });

  expect(await getDefaultAccountId(context.database)).toBe(accountId);
});
