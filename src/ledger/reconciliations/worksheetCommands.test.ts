import { getRegisterRows, insertExpense } from '../../../test/ledgerFixtures';
import { createLedgerWithDraft } from '../../../test/reconciliationFixtures';
import { getClearedTotalMinor } from '../../domain/reconciliation/worksheet';
import { saveDraft } from './reconciliationDrafts';
import { saveChecks, saveCorrection } from './worksheetCommands';
import { getWorksheet } from './worksheetQueries';

test('saveChecks stores a checked row as cleared and an unchecked row as uncleared', async () => {
  const { context, accountId, statement } = await createLedgerWithDraft(0);
  const cafe = await insertExpense(context, { accountId, payeeName: 'Cafe' });
  const bus = await insertExpense(context, { accountId, payeeName: 'Bus', status: 'cleared' });
  const checks = [
    { id: cafe.id, isChecked: true },
    { id: bus.id, isChecked: false },
  ];

  await saveChecks(context, { statement, checks });

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { payeeName: 'Bus', status: 'uncleared' },
    { payeeName: 'Cafe', status: 'cleared' },
  ]);
});

test('saveChecks skips a reconciled row', async () => {
  const { context, accountId, statement } = await createLedgerWithDraft(0);
  const { id } = await insertExpense(context, { accountId, status: 'reconciled' });

  await saveChecks(context, { statement, checks: [{ id, isChecked: false }] });

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ status: 'reconciled' }]);
});

test('a checked later row counts in the cleared total, also after the draft is saved again', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  const { id } = await insertExpense(context, { accountId, amountMinor: 30_00, date: '2026-03-16' });

  await saveChecks(context, { statement, checks: [{ id, isChecked: true }] });
  await saveDraft(context, statement);

  expect(getClearedTotalMinor(await getWorksheet(database, statement))).toBe(70_00);
});

test.each([
  { status: undefined, expectedStatus: 'uncleared' },
  { status: 'cleared' as const, expectedStatus: 'cleared' },
])('unchecking a later row restores its status $expectedStatus', async ({ status, expectedStatus }) => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  const { id } = await insertExpense(context, { accountId, date: '2026-03-16', status });
  await saveChecks(context, { statement, checks: [{ id, isChecked: true }] });

  await saveChecks(context, { statement, checks: [{ id, isChecked: false }] });

  expect((await getWorksheet(database, statement)).rows).toMatchObject([{ isChecked: false }]);
  expect(await getRegisterRows(context, accountId)).toMatchObject([{ status: expectedStatus }]);
});

test('saveCorrection saves the input and checks its row', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  const expense = await insertExpense(context, { accountId, amountMinor: 54_00 });

  await saveCorrection(context, { statement, input: { ...expense, amountMinor: 45_00 } });

  expect((await getWorksheet(database, statement)).rows).toMatchObject([{ amountMinor: 45_00, isChecked: true }]);
});
