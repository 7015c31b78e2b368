import { createCheckingLedger } from '../../../test/createTestContext';
import {
  buildCsv,
  buildOfx,
  buildQif,
  getRegisterTexts,
  importContent,
  previewImport,
} from '../../../test/importFixtures';
import {
  getCategoryId,
  getRegisterRows,
  insertAccount,
  insertExpense,
  insertTransfer,
} from '../../../test/ledgerFixtures';

async function createImportLedger() {
  const { context, accountId } = await createCheckingLedger();
  return {
    context,
    accountId,
    addExpense: (date: string, payeeName: string, amountMinor: number, fields = {}) =>
      insertExpense(context, { accountId, date, payeeName, amountMinor, ...fields }),
    previewFile: (content: string) => previewImport(context, accountId, content),
    importFile: (content: string) => importContent(context, accountId, content),
    getRows: () => getRegisterTexts(context, accountId),
  };
}

describe('matching a row that the user entered', () => {
  test('a match clears the row and keeps its payee and date', async () => {
    const { addExpense, importFile, getRows } = await createImportLedger();
    await addExpense('2026-03-02', 'Corner Market', 64_18);

    await importFile(buildCsv('2026-03-04,POS CORNER MKT #12 SALEM OR,-64.18'));

    expect(await getRows()).toEqual(['2026-03-02 Corner Market -6418 cleared']);
  });

  test.each([
    ['PINE FUEL', '2026-03-06 Pine Fuel -2000 cleared'],
    ['PINE PHARMACY', '2026-03-06 Pine Pharmacy -2000 cleared'],
  ])('%s with the amount of Oak Pharmacy is only a suggestion', async (name, expectedNewRow) => {
    const { addExpense, previewFile, getRows } = await createImportLedger();
    await addExpense('2026-03-02', 'Oak Pharmacy', 20_00);

    const { groups, commit } = await previewFile(buildCsv(`2026-03-06,${name},-20.00`));
    await commit();

    expect(groups).toEqual(['suggested']);
    expect(await getRows()).toEqual(['2026-03-02 Oak Pharmacy -2000 uncleared', expectedNewRow]);
  });

  test('the candidate of a deselected row is not given to another row', async () => {
    const { addExpense, previewFile, getRows } = await createImportLedger();
    await addExpense('2026-03-02', 'Cafe', 5_00);

    const { commit } = await previewFile(buildCsv('2026-03-02,CAFE,-5.00', '2026-03-04,BOOKS,-5.00'));
    await commit({ 0: { action: 'skip' } });

    expect(await getRows()).toEqual(['2026-03-02 Cafe -500 uncleared', '2026-03-04 Books -500 cleared']);
  });

  test.each([
    ['2026-03-08', '2026-03-10'],
    ['2026-03-10', '2026-03-08'],
  ])('of equal rows on %s and %s, the one on the register date matches', async (firstDate, secondDate) => {
    const { addExpense, importFile, getRows } = await createImportLedger();
    await addExpense('2026-03-10', 'Gym', 15_00);

    await importFile(buildCsv(`${firstDate},GYM,-15.00`, `${secondDate},GYM,-15.00`));

    expect(await getRows()).toEqual(['2026-03-08 Gym -1500 cleared', '2026-03-10 Gym -1500 cleared']);
  });

  test('a daily fare that the bank posts a day late matches on every day', async () => {
    const { addExpense, previewFile } = await createImportLedger();
    const days = Array.from({ length: 20 }, (_, index) => 10 + index);
    for (const day of days) await addExpense(`2026-03-${day}`, 'Bus', 2_50);

    const { groups } = await previewFile(buildCsv(...days.map((day) => `2026-03-${day + 1},BUS,-2.50`)));

    expect(new Set(groups)).toEqual(new Set(['matched']));
  });

  test('a check matches by its number, months later', async () => {
    const { addExpense, importFile, getRows } = await createImportLedger();
    await addExpense('2026-01-05', 'Dentist', 75_00, { checkNumber: '1042' });
    await addExpense('2026-01-06', 'Plumber', 75_00, { checkNumber: '1043' });

    await importFile(buildCsv('2026-03-20,CHECK 1042,-75.00'));

    expect(await getRows()).toEqual(['2026-01-05 Dentist -7500 cleared', '2026-01-06 Plumber -7500 uncleared']);
  });

  test('a check never pairs with another check number', async () => {
    const { addExpense, previewFile } = await createImportLedger();
    await addExpense('2026-03-19', 'Dentist', 75_00, { checkNumber: '1043' });

    expect((await previewFile(buildCsv('2026-03-20,CHECK 1042,-75.00'))).groups).toEqual(['new']);
  });

  test('a check with another amount is a suggestion', async () => {
    const { addExpense, previewFile } = await createImportLedger();
    await addExpense('2026-03-01', 'Dentist', 57_00, { checkNumber: '1042' });

    expect((await previewFile(buildCsv('2026-03-20,CHECK 1042,-75.00'))).groups).toEqual(['suggested']);
  });

  test('a confirmed suggestion takes the amount of the bank and keeps the payee and category', async () => {
    const { context, accountId, addExpense, previewFile } = await createImportLedger();
    const categoryId = await getCategoryId(context, 'Electricity');
    await addExpense('2026-03-15', 'Power', 80_00, { categoryId });

    const { groups, commit } = await previewFile(buildCsv('2026-03-16,CITY POWER,-80.01'));
    await commit({ 0: { action: 'match' } });

    expect(groups).toEqual(['suggested']);
    expect(await getRegisterRows(context, accountId)).toMatchObject([
      { payeeName: 'Power', categoryId, signedAmountMinor: -80_01, status: 'cleared' },
    ]);
  });

  test('a split row is not suggested for another amount', async () => {
    const { addExpense, previewFile } = await createImportLedger();
    const splits = [50_00, 30_00].map((amountMinor) => ({ categoryId: null, amountMinor, memo: null }));
    await addExpense('2026-03-15', 'Power', 80_00, { splits });

    expect((await previewFile(buildCsv('2026-03-16,CITY POWER,-80.01'))).groups).toEqual(['new']);
  });

  test('a bank transfer clears one side of a register transfer', async () => {
    const { context, accountId, importFile, getRows } = await createImportLedger();
    const { id: toAccountId } = await insertAccount(context, { name: 'Vacation' });
    await insertTransfer(context, { fromAccountId: accountId, toAccountId, amountMinor: 200_00 });

    await importFile(buildCsv('2026-03-16,ONLINE TRANSFER TO XXXX1234,-200.00'));

    expect(await getRows()).toEqual(['2026-03-15 Vacation -20000 cleared']);
    expect(await getRegisterTexts(context, toAccountId)).toEqual(['2026-03-15 Checking 20000 uncleared']);
  });

  test('a row that the user has reconciled is already present', async () => {
    const { addExpense, importFile, getRows } = await createImportLedger();
    await addExpense('2026-03-02', 'Cafe', 5_00, { status: 'reconciled' });

    await importFile(buildCsv('2026-03-03,CAFE,-5.00'));

    expect(await getRows()).toEqual(['2026-03-02 Cafe -500 reconciled']);
  });

  test('a void row matches no bank row', async () => {
    const { addExpense, previewFile } = await createImportLedger();
    await addExpense('2026-03-02', 'Cafe', 5_00, { isVoid: true });

    expect((await previewFile(buildCsv('2026-03-02,CAFE,-5.00'))).groups).toEqual(['new']);
  });
});

describe('matching a row from an earlier import', () => {
  test('later rows with other ids are new', async () => {
    const { importFile, getRows } = await createImportLedger();
    await importFile(buildOfx(['2026-03-30,Bus,-2.50,A']));

    await importFile(buildOfx(['2026-04-01,Bus,-2.50,B', '2026-04-01,Bus,-2.50,C']));

    expect(await getRows()).toEqual([
      '2026-03-30 Bus -250 cleared',
      '2026-04-01 Bus -250 cleared',
      '2026-04-01 Bus -250 cleared',
    ]);
  });

  test('identical rows are counted', async () => {
    const { importFile, getRows } = await createImportLedger();
    const rowCounts = [];

    for (const lineCount of [2, 2, 3]) {
      await importFile(buildCsv(...Array(lineCount).fill('2026-03-05,TRAM,-3.00')));
      rowCounts.push((await getRows()).length);
    }

    expect(rowCounts).toEqual([2, 2, 3]);
  });

  test('two rows that share an id are each added once', async () => {
    const { importFile, getRows } = await createImportLedger();
    const file = buildOfx(['2026-03-05,HOTEL,-200.00,77', '2026-03-05,FOREIGN FEE,-6.00,77']);

    await importFile(file);
    await importFile(file);

    expect(await getRows()).toEqual(['2026-03-05 Hotel -20000 cleared', '2026-03-05 Foreign Fee -600 cleared']);
  });

  test.each(['2026-03-01', '2025-06-01'])('a row that was moved to %s and reconciled is unchanged', async (date) => {
    const { context, importFile, getRows } = await createImportLedger();
    const file = buildCsv('2026-03-03,GARAGE,-60.00');
    await importFile(file);
    await context.database.updateTable('transactions').set({ date, status: 'reconciled' }).execute();

    await importFile(file);

    expect(await getRows()).toEqual([`${date} Garage -6000 reconciled`]);
  });

  test.each([
    ['a new id', buildOfx(['2026-03-05,HOTEL,-200.00,B'])],
    ['a new description', buildOfx(['2026-03-05,SEASIDE INN,-200.00,A'])],
    ['the transaction date of a CSV file', buildCsv('2026-03-03,HOTEL 0042 NICE,-200.00')],
  ])('the same row with %s is already present', async (_, file) => {
    const { importFile, previewFile } = await createImportLedger();
    await importFile(buildOfx(['2026-03-05,HOTEL,-200.00,A']));

    expect((await previewFile(file)).groups).toEqual(['present']);
  });

  test('a row whose amount the user has changed is unchanged', async () => {
    const { context, importFile, getRows } = await createImportLedger();
    const file = buildCsv('2026-03-03,GARAGE,-60.00');
    await importFile(file);
    await context.database.updateTable('transactions').set({ amountMinor: 45_00, status: 'uncleared' }).execute();

    await importFile(file);

    expect(await getRows()).toEqual(['2026-03-03 Garage -4500 uncleared']);
  });

  test('a bank row clears an uncleared row from another app', async () => {
    const { importFile, getRows } = await createImportLedger();
    await importFile(buildQif('D3/13/2026|T-9.00|PBakery|CX', 'D3/14/2026|T-5.00|PCafe'));

    await importFile(buildCsv('2026-03-16,CAFE,-5.00'));

    expect(await getRows()).toEqual(['2026-03-13 Bakery -900 reconciled', '2026-03-14 Cafe -500 cleared']);
  });
});
