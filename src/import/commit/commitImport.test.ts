import { createCheckingLedger, createTestContext } from '../../../test/createTestContext';
import {
  buildOfx,
  buildQif,
  getRegisterTexts,
  importContent,
  joinLines,
  previewImport,
} from '../../../test/importFixtures';
import {
  getAccount,
  getCategoryId,
  getRegisterRows,
  insertAccount,
  insertExpense,
  insertIncome,
} from '../../../test/ledgerFixtures';
import { getRecordsWithPeers } from '../../ledger/transactions/transactionRecords';
import { commitImport } from './commitImport';

async function createImportLedger() {
  const { context, accountId } = await createCheckingLedger();
  return { context, accountId, getNewestRow: async () => (await getRegisterRows(context, accountId))[0] };
}

describe('a new bank row', () => {
  test('takes the name and category of a known payee, and keeps the description as its memo', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    const categoryId = await getCategoryId(context, 'Fuel');
    await insertExpense(context, { accountId, payeeName: 'Hilltop Fuel', categoryId, date: '2026-01-01' });

    await importContent(context, accountId, buildOfx(['2026-03-05,POS HILLTOP FUEL 0042,-38.60']));

    expect(await getNewestRow()).toMatchObject({
      payeeName: 'Hilltop Fuel',
      categoryId,
      memo: 'POS HILLTOP FUEL 0042',
      status: 'cleared',
    });
  });

  test('recognizes a known payee that the bank abbreviates', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    await insertExpense(context, { accountId, payeeName: 'Corner Market', date: '2026-01-01' });

    await importContent(context, accountId, buildOfx(['2026-03-05,POS CORNER MKT,-38.60']));

    expect(await getNewestRow()).toMatchObject({ date: '2026-03-05', payeeName: 'Corner Market' });
  });

  test('takes the payee that the user paired with its description before', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    await insertExpense(context, { accountId, payeeName: 'Rent', amountMinor: 900_00, date: '2026-02-01' });
    const { commit } = await previewImport(context, accountId, buildOfx(['2026-02-02,MCA PROP 0226,-900.00']));
    await commit({ 0: { action: 'match' } });

    await importContent(context, accountId, buildOfx(['2026-03-02,MCA PROP 0326,-900.00']));

    expect(await getNewestRow()).toMatchObject({ date: '2026-03-02', payeeName: 'Rent' });
  });

  test('is a refund if it is money in from an expense payee', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    const categoryId = await getCategoryId(context, 'Clothing');
    await insertExpense(context, { accountId, payeeName: 'Outfitters', categoryId, date: '2026-01-01' });

    await importContent(context, accountId, buildOfx(['2026-03-05,OUTFITTERS,18.00']));

    expect(await getNewestRow()).toMatchObject({ kind: 'expense', direction: 'inflow', categoryId });
  });

  test('does not take an income payee if it is money out', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    await insertIncome(context, { accountId, payeeName: 'Interest', date: '2026-01-01' });

    await importContent(context, accountId, buildOfx(['2026-03-05,INTEREST CHARGE,-4.00']));

    expect(await getNewestRow()).toMatchObject({ payeeName: 'Interest Charge', categoryId: null });
  });

  test('creates no category of the bank', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();

    await importContent(
      context,
      accountId,
      joinLines('Date,Description,Category,Amount', '2026-03-05,Cafe,Food & Drink,-4.00'),
    );

    expect((await getNewestRow()).categoryId).toBeNull();
    await expect(getCategoryId(context, 'Food & Drink')).rejects.toThrow('no result');
  });

  test('takes the category that the user chooses in the review', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();
    const categoryId = await getCategoryId(context, 'Bank fees');
    const { commit } = await previewImport(context, accountId, buildOfx(['2026-03-05,SERVICE FEE,-5.00']));

    await commit({ 0: { categoryId } });

    expect((await getNewestRow()).categoryId).toBe(categoryId);
  });
});

describe('a QIF row', () => {
  test('brings its check number, status and a new category', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();

    await importContent(context, accountId, buildQif('D3/14/2026|T-40.00|N1042|CX|PMarina|LBoat:Mooring'));

    expect(await getNewestRow()).toMatchObject({
      checkNumber: '1042',
      status: 'reconciled',
      categoryId: await getCategoryId(context, 'Mooring'),
    });
  });

  test('brings its splits, with a part that opposes the row', async () => {
    const { context, accountId, getNewestRow } = await createImportLedger();

    await importContent(
      context,
      accountId,
      buildQif('D3/14/2026|T800.00|PAcme|SSalary|$1,000.00|SIncome tax|$-200.00'),
    );

    const [record] = await getRecordsWithPeers(context.database, [(await getNewestRow()).id]);
    expect(record.splits).toEqual([
      { categoryId: await getCategoryId(context, 'Salary'), amountMinor: 1000_00, memo: null },
      { categoryId: await getCategoryId(context, 'Income tax'), amountMinor: -200_00, memo: null },
    ]);
  });

  test.each([
    ['expense', 'D3/14/2026|T30.00|PTarget|SGroceries|$20.00|SHousehold|$10.00'],
    ['income', 'D3/14/2026|T800.00|PAcme|SIncome tax|$-200.00|SSalary|$1,000.00'],
  ])('that is split money in takes kind %s from its largest part', async (expectedKind, record) => {
    const { context, accountId, getNewestRow } = await createImportLedger();

    await importContent(context, accountId, buildQif(record));

    expect(await getNewestRow()).toMatchObject({ kind: expectedKind, direction: 'inflow' });
  });

  test('that is a transfer forms one linked pair with its other side from a second file', async () => {
    const { context, accountId } = await createImportLedger();
    const savings = await insertAccount(context, { name: 'Savings' });

    await importContent(context, accountId, buildQif('D3/14/2026|T-100.00|L[Savings]'));
    await importContent(context, savings.id, buildQif('D3/14/2026|T100.00|L[Checking]'));

    const rows = await context.database.selectFrom('transactions').selectAll().orderBy('sequence').execute();
    expect(rows).toMatchObject([
      { accountId, signedAmountMinor: -100_00, transferPeerId: rows[1].id },
      { accountId: savings.id, signedAmountMinor: 100_00, transferPeerId: rows[0].id },
    ]);
  });

  test('that is a transfer leaves an account outside the file unchanged', async () => {
    const { context, accountId } = await createImportLedger();
    const savings = await insertAccount(context, { name: 'Savings' });

    await importContent(context, accountId, buildQif('D3/14/2026|T-100.00|L[Savings]'));

    expect(await getRegisterTexts(context, savings.id)).toEqual([]);
  });
});

test('a new account gets the opening balance that leads to the closing balance', async () => {
  const context = await createTestContext();
  const file = buildOfx(['2026-03-05,Cafe,-5.00'], { closingBalance: '2026-03-31,95.00' });
  const { preview, commit } = await previewImport(context, [{ kind: 'new' }], file);

  await commit();

  expect(await getAccount(context, preview.accounts[0].account.id)).toMatchObject({
    name: 'Checking 3456',
    openingDate: '2026-03-05',
    openingBalanceMinor: 100_00,
    clearedBalanceMinor: 95_00,
  });
});

test('committing one preview twice adds its rows once', async () => {
  const { context, accountId } = await createImportLedger();
  const { commit } = await previewImport(context, accountId, buildOfx(['2026-03-05,Cafe,-5.00']));

  await Promise.all([commit(), commit()]);

  expect(await getRegisterTexts(context, accountId)).toEqual(['2026-03-05 Cafe -500 cleared']);
});

test('cancelling after the first inserted batch writes nothing', async () => {
  const { context, accountId } = await createImportLedger();
  const { preview } = await previewImport(context, accountId, buildOfx(Array(2500).fill('2026-03-05,Cafe,-5.00')));
  const reportProgress = async (fraction: number) => {
    if (fraction > 0.5) throw new Error('cancelled');
  };

  await expect(commitImport(context, { fileName: 'a', preview, decisions: new Map(), reportProgress })).rejects.toThrow(
    'cancelled',
  );

  expect(await getRegisterTexts(context, accountId)).toEqual([]);
});
