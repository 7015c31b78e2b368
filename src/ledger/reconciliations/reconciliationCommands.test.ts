import {
  getBalanceMinor,
  getRegisterRows,
  insertAccount,
  insertExpense,
  insertTransfer,
} from '../../../test/ledgerFixtures';
import { createLedgerWithDraft } from '../../../test/reconciliationFixtures';
import { finishReconciliation, undoReconciliation } from './reconciliationCommands';
import { findDraft } from './reconciliationDrafts';
import { getReconciliations } from './reconciliationQueries';
import { saveChecks } from './worksheetCommands';
import { getWorksheet } from './worksheetQueries';

test('finishReconciliation reconciles the checked rows alone', async () => {
  const { context, accountId, statement } = await createLedgerWithDraft(90_00);
  await insertExpense(context, { accountId, amountMinor: 5_00 });
  await insertExpense(context, { accountId, amountMinor: 10_00, status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 30_00, status: 'cleared', date: '2026-03-16' });

  await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { amountMinor: 30_00, status: 'cleared' },
    { amountMinor: 10_00, status: 'reconciled' },
    { amountMinor: 5_00, status: 'uncleared' },
  ]);
});

test('finishReconciliation leaves the other side of a transfer uncleared', async () => {
  const { context, accountId, statement } = await createLedgerWithDraft(80_00);
  const { id: toAccountId } = await insertAccount(context, { name: 'Savings' });
  await insertTransfer(context, { fromAccountId: accountId, toAccountId, amountMinor: 20_00, status: 'cleared' });

  await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  expect(await getRegisterRows(context, toAccountId)).toMatchObject([{ status: 'uncleared' }]);
});

test('finishReconciliation deletes the draft', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(100_00);

  await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  expect(await findDraft(database, accountId)).toBeNull();
});

test('finishReconciliation throws if the difference is not adjustmentMinor', async () => {
  const { context, statement } = await createLedgerWithDraft(99_99);

  await expect(finishReconciliation(context, { statement, adjustmentMinor: 0 })).rejects.toThrow(
    'differenceMinor must equal adjustmentMinor 0, received -1',
  );
});

test.each([
  { statementBalanceMinor: 98_50, adjustmentMinor: -1_50, kind: 'expense' },
  { statementBalanceMinor: 101_50, adjustmentMinor: 1_50, kind: 'income' },
])('finishReconciliation records adjustmentMinor $adjustmentMinor as $kind', async (example) => {
  const { context, accountId, statement } = await createLedgerWithDraft(example.statementBalanceMinor);

  await finishReconciliation(context, { statement, adjustmentMinor: example.adjustmentMinor });

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { kind: example.kind, isAdjustment: 1, status: 'reconciled', runningBalanceMinor: example.statementBalanceMinor },
  ]);
});

test('undoReconciliation restores the worksheet, with its checked later rows', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(60_00);
  await insertExpense(context, { accountId, amountMinor: 10_00, status: 'cleared' });
  const later = await insertExpense(context, { accountId, amountMinor: 30_00, date: '2026-03-16' });
  await saveChecks(context, { statement, checks: [{ id: later.id, isChecked: true }] });
  const { id } = await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  await undoReconciliation(context, id);

  expect((await getWorksheet(database, statement)).rows).toMatchObject([
    { amountMinor: 10_00, isChecked: true },
    { amountMinor: 30_00, isChecked: true },
  ]);
  expect(await getRegisterRows(context, statement.accountId)).toMatchObject([
    { status: 'cleared' },
    { status: 'cleared' },
  ]);
});

test('undoReconciliation replaces the reconciliation with a draft of its statement', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(100_00);
  const { id } = await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  await undoReconciliation(context, id);

  expect(await getReconciliations(database, accountId)).toEqual([]);
  expect(await findDraft(database, accountId)).toEqual(statement);
});

test('undoReconciliation deletes the adjustment of reconciliationId alone', async () => {
  const { context, accountId, statement } = await createLedgerWithDraft(99_00);
  await finishReconciliation(context, { statement, adjustmentMinor: -1_00 });
  const nextStatement = { ...statement, statementBalanceMinor: 97_00 };
  const { id } = await finishReconciliation(context, { statement: nextStatement, adjustmentMinor: -2_00 });

  await undoReconciliation(context, id);

  expect(await getBalanceMinor(context, accountId)).toBe(99_00);
});

test('undoReconciliation throws for a reconciliation that is not the latest', async () => {
  const { context, statement } = await createLedgerWithDraft(100_00);
  const first = await finishReconciliation(context, { statement, adjustmentMinor: 0 });
  await finishReconciliation(context, { statement, adjustmentMinor: 0 });

  await expect(undoReconciliation(context, first.id)).rejects.toThrow('reconciliationId must be the latest');
});
