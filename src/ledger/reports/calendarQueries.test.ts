import { createCheckingLedger } from '../../../test/createTestContext';
import { insertAccount, insertExpense, insertIncome, insertTransfer } from '../../../test/ledgerFixtures';
import { insertRule } from '../../../test/ruleFixtures';
import { deleteAccount } from '../accounts/accountCommands';
import { getCalendarDay, getCalendarMarkers } from './calendarQueries';

const TODAY = '2026-03-15';
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function createLedger() {
  const { context, accountId } = await createCheckingLedger(TODAY);
  const { id: savingsId } = await insertAccount(context, { name: 'Savings', type: 'savings' });
  return { context, accountId, savingsId };
}

test('getCalendarMarkers returns one marker per kind of a day', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savingsId });
  await insertIncome(context, { accountId });
  await insertExpense(context, { accountId });
  await insertExpense(context, { accountId });

  expect(await getCalendarMarkers(context.database, MARCH, null)).toEqual({
    '2026-03-15': [
      { kind: 'expense', isScheduled: false },
      { kind: 'income', isScheduled: false },
      { kind: 'transfer', isScheduled: false },
    ],
  });
});

test('getCalendarMarkers omits the rows and rules of other accounts', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertExpense(context, { accountId });
  await insertRule(context, { accountId, startDate: '2026-03-20' });

  expect(await getCalendarMarkers(context.database, MARCH, savingsId)).toEqual({});
});

test('getCalendarMarkers marks a scheduled transfer in its peer account', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertRule(context, { accountId, kind: 'transfer', peerAccountId: savingsId, startDate: '2026-03-20' });

  expect(await getCalendarMarkers(context.database, MARCH, savingsId)).toEqual({
    '2026-03-20': [{ kind: 'transfer', isScheduled: true }],
  });
});

test('getCalendarMarkers prefers a posted row to an occurrence of the same kind', async () => {
  const { context, accountId } = await createLedger();
  await insertRule(context, { accountId, startDate: '2026-03-20' });
  await insertExpense(context, { accountId, date: '2026-03-20' });

  expect(await getCalendarMarkers(context.database, MARCH, null)).toEqual({
    '2026-03-20': [{ kind: 'expense', isScheduled: false }],
  });
});

test('a void row is listed but has no marker and no effect on netMinor', async () => {
  const { context, accountId } = await createLedger();
  await insertExpense(context, { accountId, isVoid: true });

  expect(await getCalendarMarkers(context.database, MARCH, null)).toEqual({});
  expect(await getCalendarDay(context.database, TODAY, null)).toMatchObject({
    rows: [{ status: 'void' }],
    netMinor: 0,
  });
});

test('getCalendarDay lists a transfer once for all accounts', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savingsId });

  expect(await getCalendarDay(context.database, TODAY, null)).toMatchObject({
    rows: [{ accountId, peerAccountId: savingsId }],
    netMinor: 0,
  });
});

test('getCalendarDay lists the inflow side of a transfer for its own account', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savingsId, amountMinor: 20_00 });

  expect(await getCalendarDay(context.database, TODAY, savingsId)).toMatchObject({
    rows: [{ direction: 'inflow' }],
    netMinor: 20_00,
  });
});

test('getCalendarDay lists the inflow side of an unlinked transfer for all accounts', async () => {
  const { context, accountId, savingsId } = await createLedger();
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savingsId });
  await deleteAccount(context, accountId);

  expect((await getCalendarDay(context.database, TODAY, null)).rows).toMatchObject([{ accountId: savingsId }]);
});
