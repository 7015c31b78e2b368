import { buildOfx, importContent } from '../../../test/importFixtures';
import { insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { createLedgerWithDraft } from '../../../test/reconciliationFixtures';
import { getClearedTotalMinor, getDifferenceMinor } from '../../domain/reconciliation/worksheet';
import { getWorksheet } from './worksheetQueries';

test('the cleared total is the opening balance plus the reconciled and checked rows', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  await insertIncome(context, { accountId, amountMinor: 50_00, status: 'reconciled' });
  await insertExpense(context, { accountId, amountMinor: 10_00, status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 5_00 });

  expect(getClearedTotalMinor(await getWorksheet(database, statement))).toBe(140_00);
});

test('getWorksheet leaves a cleared row dated after the statement out of the difference', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(90_00);
  await insertExpense(context, { accountId, amountMinor: 10_00, date: '2026-03-15', status: 'cleared' });
  await insertExpense(context, { accountId, amountMinor: 30_00, date: '2026-03-16', status: 'cleared' });

  expect(getDifferenceMinor(await getWorksheet(database, statement))).toBe(0);
});

test('getWorksheet omits void and reconciled rows', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  await insertExpense(context, { accountId, isVoid: true });
  await insertExpense(context, { accountId, status: 'reconciled' });

  expect((await getWorksheet(database, statement)).rows).toEqual([]);
});

test('getWorksheet orders rows by date and then sequence, whatever their status', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  await insertExpense(context, { accountId, payeeName: 'Second', date: '2026-03-02' });
  await insertExpense(context, { accountId, payeeName: 'Third', date: '2026-03-02', status: 'cleared' });
  await insertExpense(context, { accountId, payeeName: 'First', date: '2026-03-01' });

  const { rows } = await getWorksheet(database, statement);

  expect(rows.map((row) => row.payeeName)).toEqual(['First', 'Second', 'Third']);
});

test('getWorksheet sets isImported for a row that an import matched', async () => {
  const { context, database, accountId, statement } = await createLedgerWithDraft(0);
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 5_00 });
  await insertExpense(context, { accountId, payeeName: 'Books', amountMinor: 9_00 });

  await importContent(context, accountId, buildOfx(['2026-03-15,CAFE,-5.00']));

  expect((await getWorksheet(database, statement)).rows).toMatchObject([{ isImported: true }, { isImported: false }]);
});
