import { insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { createLedgerWithDraft } from '../../../test/reconciliationFixtures';
import { deleteTransaction, saveTransaction } from '../transactions/transactionCommands';
import { finishReconciliation } from './reconciliationCommands';
import { findLatestReconciliation, getReconciledRows, getReconciliationSummary } from './reconciliationQueries';

/** March holds income 50.00 and expenses 10.00 and 5.00. April holds an expense of 30.00. */
async function createLedgerWithTwoReconciliations() {
  const { context, database, accountId, statement } = await createLedgerWithDraft(135_00);
  await insertIncome(context, { accountId, amountMinor: 50_00, date: '2026-03-01', status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 5_00, date: '2026-03-03', status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 10_00, date: '2026-03-02', status: 'cleared' });
  const march = await finishReconciliation(context, { statement, adjustmentMinor: 0 });
  const aprilExpense = await insertExpense(context, { accountId, amountMinor: 30_00, status: 'cleared' });
  const aprilStatement = { accountId, statementDate: '2026-04-15', statementBalanceMinor: 105_00 };
  const april = await finishReconciliation(context, { statement: aprilStatement, adjustmentMinor: 0 });
  return { context, database, accountId, march, april, aprilExpense };
}

test('getReconciliationSummary totals the rows of reconciliationId by direction', async () => {
  const { database, march } = await createLedgerWithTwoReconciliations();

  expect((await getReconciliationSummary(database, march.id)).totals).toEqual([
    { direction: 'outflow', rowCount: 2, totalMinor: -15_00 },
    { direction: 'inflow', rowCount: 1, totalMinor: 50_00 },
  ]);
});

test('getReconciliationSummary sets isLatest for the last reconciliation alone', async () => {
  const { database, march, april } = await createLedgerWithTwoReconciliations();

  expect((await getReconciliationSummary(database, march.id)).isLatest).toBe(false);
  expect((await getReconciliationSummary(database, april.id)).isLatest).toBe(true);
});

test('getReconciledRows returns outflows in date order and then inflows', async () => {
  const { database, march } = await createLedgerWithTwoReconciliations();

  const rows = await getReconciledRows(database, march.id, 10);

  expect(rows.map((row) => row.signedAmountMinor)).toEqual([-10_00, -5_00, 50_00]);
});

test('a row stays in its reconciliation when its memo changes', async () => {
  const { context, database, april, aprilExpense } = await createLedgerWithTwoReconciliations();

  await saveTransaction(context, { ...aprilExpense, memo: 'Receipt filed' });

  expect(await getReconciledRows(database, april.id, 10)).toMatchObject([{ memo: 'Receipt filed' }]);
});

test('findLatestReconciliation reports a deleted reconciled row as discrepancyMinor', async () => {
  const { context, database, accountId, aprilExpense } = await createLedgerWithTwoReconciliations();

  await deleteTransaction(context, aprilExpense.id);

  expect(await findLatestReconciliation(database, accountId)).toMatchObject({ discrepancyMinor: 30_00 });
});
