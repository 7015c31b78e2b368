import { sql } from 'kysely';
import { createCheckingLedger } from '../../../test/createTestContext';
import { getBalanceMinor, getCategoryId, getRegisterRows, insertAccount } from '../../../test/ledgerFixtures';
import { getRegisterDates, insertRule } from '../../../test/ruleFixtures';
import { deleteTransaction, saveTransaction } from '../transactions/transactionCommands';
import { getTransaction } from '../transactions/transactionQueries';
import { postDueOccurrences } from './posting';
import { getRule } from './ruleQueries';

async function createLedgerWithPostedRow() {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId });
  await postDueOccurrences(context);
  const [row] = await getRegisterRows(context, accountId);
  return { context, accountId, transaction: await getTransaction(context.database, row.id) };
}

test('postDueOccurrences posts one uncleared row for each missed date', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId, startDate: '2026-01-20' });

  await postDueOccurrences(context);

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { date: '2026-02-20', status: 'uncleared' },
    { date: '2026-01-20', status: 'uncleared' },
  ]);
});

test('concurrent calls of postDueOccurrences post one row', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId });

  await Promise.all([postDueOccurrences(context), postDueOccurrences(context)]);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
});

test('postDueOccurrences does not advance nextDate if the insert fails', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId });
  await sql`CREATE TRIGGER failInsert BEFORE INSERT ON transactions BEGIN SELECT RAISE(ABORT, 'insert failed'); END`.execute(
    context.database,
  );

  await expect(postDueOccurrences(context)).rejects.toThrow('insert failed');

  expect((await getRule(context.database, rule.id)).nextDate).toBe('2026-03-15');
});

test('postDueOccurrences does not post a deleted row again', async () => {
  const { context, accountId, transaction } = await createLedgerWithPostedRow();
  await deleteTransaction(context, transaction.id);

  await postDueOccurrences(context);

  expect(await getRegisterDates(context, accountId)).toEqual([]);
});

test('postDueOccurrences does not post a re-dated row again', async () => {
  const { context, accountId, transaction } = await createLedgerWithPostedRow();
  await saveTransaction(context, { ...transaction, date: '2026-03-10' });

  await postDueOccurrences(context);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-10']);
});

test('postDueOccurrences posts the occurrences past the cap of 366 on the next run', async () => {
  const { context, accountId } = await createCheckingLedger('2026-02-04');
  await insertRule(context, { accountId, frequency: 'daily', startDate: '2025-01-01' });

  expect(await postDueOccurrences(context)).toHaveLength(366);
  expect(await postDueOccurrences(context)).toHaveLength(34);
});

test('postDueOccurrences posts through endDate and then deactivates the rule', async () => {
  const { context, accountId } = await createCheckingLedger('2026-06-01');
  const rule = await insertRule(context, { accountId, startDate: '2026-01-10', endDate: '2026-02-10' });

  await postDueOccurrences(context);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-01-10', '2026-02-10']);
  expect((await getRule(context.database, rule.id)).isActive).toBe(false);
});

test('postDueOccurrences keeps 14 days across the end of daylight saving time in New York', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertRule(context, { accountId, frequency: 'biweekly', startDate: '2026-10-23' });
  context.clock.timeZone = 'America/New_York';

  context.clock.timestamp = '2026-11-06T04:59:00.000Z';
  expect(await postDueOccurrences(context)).toMatchObject([{ date: '2026-10-23' }]);

  context.clock.timestamp = '2026-11-06T05:00:00.000Z';
  expect(await postDueOccurrences(context)).toMatchObject([{ date: '2026-11-06' }]);
});

test('postDueOccurrences posts a Sunday occurrence on the previous Friday', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-13');
  await insertRule(context, { accountId, startDate: '2026-03-15', weekendShift: 'previous_friday' });

  await postDueOccurrences(context);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-13']);
});

test('postDueOccurrences posts both sides of a transfer', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await insertRule(context, { accountId, kind: 'transfer', peerAccountId: savings.id, payeeName: '' });

  await postDueOccurrences(context);

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { payeeName: 'Savings', signedAmountMinor: -10_00 },
  ]);
  expect(await getRegisterRows(context, savings.id)).toMatchObject([
    { payeeName: 'Checking', signedAmountMinor: 10_00 },
  ]);
});

test('postDueOccurrences copies the split parts of a rule', async () => {
  const { context, accountId } = await createCheckingLedger();
  const splits = [
    { categoryId: await getCategoryId(context, 'Rent'), amountMinor: 7_00, memo: null },
    { categoryId: await getCategoryId(context, 'Parking'), amountMinor: 3_00, memo: 'Space 4' },
  ];
  await insertRule(context, { accountId, splits });

  await postDueOccurrences(context);

  const [row] = await getRegisterRows(context, accountId);
  expect((await getTransaction(context.database, row.id)).splits).toEqual(splits);
});

test('postDueOccurrences posts a refund as an inflow', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertRule(context, { accountId, kind: 'expense', direction: 'inflow', amountMinor: 10_00 });

  await postDueOccurrences(context);

  expect(await getBalanceMinor(context, accountId)).toBe(110_00);
});

test('postDueOccurrences posts income before an expense of the same date', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertRule(context, { accountId, payeeName: 'Apartment' });
  await insertRule(context, { accountId, payeeName: 'Wages', kind: 'income', direction: 'inflow' });

  await postDueOccurrences(context);

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ payeeName: 'Apartment' }, { payeeName: 'Wages' }]);
});
