import { createNodeConnection } from '../../../test/createNodeConnection';
import { createTestContext } from '../../../test/createTestContext';
import { findInvariantViolations } from '../../../test/findInvariantViolations';
import { getCategoryId, insertAccount, insertExpense, insertTransfer } from '../../../test/ledgerFixtures';
import { migrateFromVersion } from '../../../test/migrateFromVersion';
import type { LedgerContext } from '../../ledger/LedgerContext';

/** Inserts the account `checking` with one expense of March: 70.00 of groceries and 30.00 uncategorized. */
async function insertSplitExpense(context: LedgerContext) {
  await insertAccount(context, { id: 'checking' });
  const splits = [
    { categoryId: await getCategoryId(context, 'Groceries'), amountMinor: 70_00, memo: null },
    { categoryId: null, amountMinor: 30_00, memo: null },
  ];
  await insertExpense(context, { accountId: 'checking', date: '2026-03-01', amountMinor: 100_00, splits });
}

test('migrating version 1 totals split parts and refunds, but no transfer or void row', async () => {
  const context = await createTestContext();
  const categoryId = await getCategoryId(context, 'Groceries');
  const fields = { accountId: 'checking', date: '2026-03-02', amountMinor: 10_00 };
  await insertSplitExpense(context);
  await insertAccount(context, { id: 'savings' });
  await insertExpense(context, { ...fields, categoryId, direction: 'inflow' });
  await insertExpense(context, { ...fields, categoryId, isVoid: true });
  await insertTransfer(context, { fromAccountId: 'checking', toAccountId: 'savings' });

  const { database } = await migrateFromVersion(context, 1);

  const totals = database.selectFrom('categoryTotals').where('accountKey', '=', '').orderBy('totalMinor');
  expect(await totals.select(['month', 'categoryKey', 'totalMinor']).execute()).toEqual([
    { month: '2026-03', categoryKey: categoryId, totalMinor: -60_00 },
    { month: '2026-03', categoryKey: '', totalMinor: -30_00 },
  ]);
});

test.each([
  "UPDATE transactions SET date = '2026-04-01'",
  "UPDATE transactions SET direction = 'inflow'",
  "UPDATE transactions SET status = 'void'",
  'UPDATE transactions SET isAdjustment = 1',
  'DELETE FROM transactions',
  'UPDATE splits SET categoryId = NULL',
  'DELETE FROM splits',
])('the triggers keep categoryTotals correct after %s', async (statement) => {
  const connection = createNodeConnection();
  const context = await createTestContext({ connection });
  await insertSplitExpense(context);

  await connection.executeScript(statement);

  expect(await findInvariantViolations(context.database)).toEqual([]);
});
