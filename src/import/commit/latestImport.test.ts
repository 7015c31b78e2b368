import { createCheckingLedger, createTestContext } from '../../../test/createTestContext';
import { buildOfx, buildQif, getRegisterTexts, importContent, previewImport } from '../../../test/importFixtures';
import {
  getCategoryId,
  getRegisterRows,
  insertAccount,
  insertExpense,
  insertTransfer,
} from '../../../test/ledgerFixtures';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { finishReconciliation } from '../../ledger/reconciliations/reconciliationCommands';
import { setTransactionStatus } from '../../ledger/transactions/transactionCommands';
import { getLatestImport, undoImport } from './latestImport';

const CAFE_FILE = buildOfx(['2026-03-05,Cafe,-5.00']);

function getLedgerTables({ database }: LedgerContext) {
  const tables = ['accounts', 'categories', 'payees', 'transactions', 'splits'] as const;
  return Promise.all(tables.map((table) => database.selectFrom(table).selectAll().execute()));
}

async function reconcileOnlyRow(context: LedgerContext, accountId: string) {
  const [row] = await getRegisterRows(context, accountId);
  await setTransactionStatus(context, { transactionId: row.id, status: 'cleared' });
  const statement = { accountId, statementDate: row.date, statementBalanceMinor: row.runningBalanceMinor };
  await finishReconciliation(context, { statement, adjustmentMinor: 0 });
}

test('undoImport reverts added rows, matches and a corrected amount', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId, payeeName: 'Power', amountMinor: 80_00 });
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 5_00 });
  const expectedTables = await getLedgerTables(context);
  const file = buildOfx(['2026-03-16,CITY POWER,-80.01', '2026-03-16,CAFE,-5.00', '2026-03-17,BOOKS,-9.00']);
  await (await previewImport(context, accountId, file)).commit({ 0: { action: 'match' } });

  await undoImport(context);

  expect(await getLedgerTables(context)).toEqual(expectedTables);
  expect(await getLatestImport(context.database)).toBeNull();
});

test('undoImport deletes the account, categories and payees that the import created', async () => {
  const context = await createTestContext();
  const expectedTables = await getLedgerTables(context);
  await importContent(context, [{ kind: 'new' }], buildQif('D3/14/2026|T-40.00|PMarina|LBoat:Mooring'));

  await undoImport(context);

  expect(await getLedgerTables(context)).toEqual(expectedTables);
});

test('undoImport keeps a later row and the created category that it uses', async () => {
  const { context, accountId } = await createCheckingLedger();
  await importContent(context, accountId, buildQif('D3/14/2026|T-40.00|PMarina|LBoat:Mooring'));
  const categoryId = await getCategoryId(context, 'Mooring');
  await insertExpense(context, { accountId, payeeName: 'Harbor', categoryId });

  await undoImport(context);

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ payeeName: 'Harbor', categoryId }]);
});

test('undoImport deletes both sides of an added row that the user made a transfer', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await importContent(context, accountId, CAFE_FILE);
  const [{ id }] = await getRegisterRows(context, accountId);
  await insertTransfer(context, { id, fromAccountId: accountId, toAccountId: savings.id });

  await undoImport(context);

  expect(await getRegisterTexts(context, savings.id)).toEqual([]);
});

test('undoImport keeps the side of a transfer that an earlier import added', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await importContent(context, accountId, buildQif('D3/14/2026|T-100.00|L[Savings]'));
  await importContent(context, savings.id, buildQif('D3/14/2026|T100.00|L[Checking]'));

  await undoImport(context);

  expect(await getRegisterTexts(context, accountId)).toEqual(['2026-03-14 Savings -10000 cleared']);
});

test('an import that changes nothing leaves the previous one undoable', async () => {
  const { context, accountId } = await createCheckingLedger();
  await importContent(context, accountId, CAFE_FILE);

  await importContent(context, accountId, CAFE_FILE);

  expect(await getLatestImport(context.database)).toMatchObject({ addedCount: 1, isReconciled: false });
});

test('an import cannot be undone once a reconciliation includes one of its rows', async () => {
  const { context, accountId } = await createCheckingLedger();
  await importContent(context, accountId, CAFE_FILE);
  await reconcileOnlyRow(context, accountId);

  await expect(undoImport(context)).rejects.toThrow('reconciliationId');

  expect(await getLatestImport(context.database)).toMatchObject({ isReconciled: true });
});

test('undoImport rejects the deletion of a reconciled transfer peer', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await importContent(context, accountId, CAFE_FILE);
  const [{ id }] = await getRegisterRows(context, accountId);
  await insertTransfer(context, { id, fromAccountId: accountId, toAccountId: savings.id });
  await reconcileOnlyRow(context, savings.id);

  await expect(undoImport(context)).rejects.toThrow('reconciliationId');
});

test('a reconciled transfer peer from an earlier import leaves the import undoable', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await importContent(context, accountId, buildQif('D3/14/2026|T-100.00|L[Savings]'));
  await importContent(context, savings.id, buildQif('D3/14/2026|T100.00|L[Checking]'));

  await reconcileOnlyRow(context, accountId);

  expect(await getLatestImport(context.database)).toMatchObject({ isReconciled: false });
});
