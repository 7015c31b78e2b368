import { createCheckingLedger } from '../../../test/createTestContext';
import { insertAccount, insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { insertRule } from '../../../test/ruleFixtures';
import type { LedgerContext } from '../LedgerContext';
import { getProjections } from './getProjections';

async function getProjection(context: LedgerContext, accountId: string) {
  const projections = await getProjections(context.database, context.clock.getToday(), 30);
  return projections.find(({ account }) => account.id === accountId);
}

test('getProjections applies future rows and occurrences to the balance of today in date order', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertExpense(context, { accountId, date: '2026-03-15', amountMinor: 1_00 });
  await insertExpense(context, { accountId, date: '2026-03-25', amountMinor: 5_00 });
  await insertRule(context, { accountId, startDate: '2026-03-20', amountMinor: 10_00 });

  expect((await getProjection(context, accountId)).entries).toMatchObject([
    { type: 'occurrence', date: '2026-03-20', balanceMinor: 89_00 },
    { type: 'transaction', date: '2026-03-25', balanceMinor: 84_00 },
  ]);
});

test('getProjections includes day 30 and excludes day 31', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId, frequency: 'daily', startDate: '2026-04-14' });

  expect((await getProjection(context, accountId)).entries).toMatchObject([{ date: '2026-04-14' }]);
});

test('getProjections includes an incoming transfer', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const { id: peerAccountId } = await insertAccount(context, { name: 'Savings' });
  await insertRule(context, {
    accountId,
    kind: 'transfer',
    peerAccountId,
    startDate: '2026-03-20',
    amountMinor: 10_00,
  });

  expect((await getProjection(context, peerAccountId)).entries).toMatchObject([{ balanceMinor: 10_00 }]);
});

test('getProjections excludes void rows and paused rules', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertExpense(context, { accountId, date: '2026-03-20', isVoid: true });
  await insertRule(context, { accountId, startDate: '2026-03-20', isActive: false });

  expect((await getProjection(context, accountId)).entries).toEqual([]);
});

test('getProjections finds a lowestPoint between two entries of one date', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertExpense(context, { accountId, date: '2026-03-20', amountMinor: 80_00 });
  await insertIncome(context, { accountId, date: '2026-03-20', amountMinor: 500_00 });

  expect((await getProjection(context, accountId)).lowestPoint).toEqual({ date: '2026-03-20', balanceMinor: 20_00 });
});

test('getProjections puts lowestPoint on today for a rising balance', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertIncome(context, { accountId, date: '2026-03-20' });

  expect((await getProjection(context, accountId)).lowestPoint).toEqual({ date: '2026-03-15', balanceMinor: 100_00 });
});

test('getProjections sets overdraftDate to the first date below zero', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId, frequency: 'weekly', startDate: '2026-03-16', amountMinor: 50_00 });

  expect((await getProjection(context, accountId)).overdraftDate).toBe('2026-03-30');
});

test('getProjections sets no overdraftDate for a liability', async () => {
  const { context } = await createCheckingLedger('2026-03-15');
  const card = await insertAccount(context, { name: 'Card', type: 'credit_card' });
  await insertRule(context, { accountId: card.id, startDate: '2026-03-20' });

  expect((await getProjection(context, card.id)).overdraftDate).toBeNull();
});

test('getProjections lists an overdue occurrence first', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  await insertRule(context, { accountId, startDate: '2026-03-01' });

  expect((await getProjection(context, accountId)).entries).toMatchObject([
    { date: '2026-03-01', balanceMinor: 90_00 },
    { date: '2026-04-01', balanceMinor: 80_00 },
  ]);
});
