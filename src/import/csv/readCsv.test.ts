import { buildCsv, joinLines, readContent, readRowTexts, readValidStatement } from '../../../test/importFixtures';

const EXPECTED_ROWS = ['2026-03-02 Café Rémy -450', '2026-03-14 Acme 214000', '2026-03-20 Landlord -180000'];

/** The same three transactions, as different banks, spreadsheets and locales write them. */
const LINES_BY_LAYOUT = {
  'signed amounts': [
    'Date,Description,Amount',
    '03/02/2026,Café Rémy,-4.50',
    '03/14/2026,Acme,"2,140.00"',
    '03/20/2026,Landlord,-1800',
  ],
  'German headers and decimal commas': [
    'sep=;',
    'Buchungstag;Empfänger;Betrag',
    '02.03.26;Café Rémy;-4,50',
    '14.03.26;Acme;2.140,00',
    '20.03.26;Landlord;-1.800,00',
  ],
  'a title, an empty row and a total': [
    'Statement,2026-03-31,335.50',
    '',
    'DATE,PAYEE,AMOUNT',
    '2026-03-02,Café Rémy,(4.50)',
    ',,',
    '2026-03-14,Acme,2140',
    '2026-03-20,Landlord,(1800)',
    'Total,,335.50',
  ],
  'debit and credit columns': [
    'Date\tDetails\tPaid in\tPaid out',
    '2 Mar 2026\tCafé Rémy\t-\t$4.50',
    '14 Mar 2026\tAcme\t$2,140.00\t0.00',
    '20 Mar 2026\tLandlord\t\t$1,800.00',
  ],
  'negative debits': [
    'Date,Payee,Debit,Credit',
    '2026-03-02,Café Rémy,-4.50,',
    '2026-03-14,Acme,,2140',
    '2026-03-20,Landlord,-1800,',
  ],
  'a direction column': [
    'Date,Payee,Amount,Debit/Credit',
    '2026-03-02,Café Rémy,4.50,D',
    '2026-03-14,Acme,2140,C',
    '2026-03-20,Landlord,1800,D',
  ],
  'CR after each credit': [
    'Date,Payee,Amount',
    '2026-03-02,Café Rémy,4.50',
    '2026-03-14,Acme,2140.00 CR',
    '2026-03-20,Landlord,1800.00',
  ],
  'positive charges and a type column': [
    'Date,Merchant,Type,Amount',
    '2026-03-02,Café Rémy,Purchase,4.50',
    '2026-03-14,Acme,Refund,-2140',
    '2026-03-20,Landlord,Purchase,1800',
  ],
  'a posting date before the transaction date': [
    'Post Date,Transaction Date,Name,Amount',
    '3/3/26,3/2/26,Café Rémy,-4.5',
    '3/16/26,3/14/26,Acme,2140',
    '3/23/26,3/20/26,Landlord,-1800',
  ],
  'no header, and the balance first': [
    '995.50,-4.50,Café Rémy,20260302',
    '3135.50,2140.00,Acme,20260314',
    '1335.50,-1800.00,Landlord,20260320',
  ],
  'no header, and credits before debits': [
    '2026-03-02,Café Rémy,,4.50,995.50',
    '2026-03-14,Acme,2140.00,,3135.50',
    '2026-03-20,Landlord,,1800.00,1335.50',
  ],
  'headers in an unknown language': [
    'Päivä;Saaja;Määrä',
    '2.3.2026;Café Rémy;-4,50',
    '14.3.2026;Acme;2140,00',
    '20.3.2026;Landlord;-1800,00',
  ],
  'a space before each quoted cell': [
    'Date, Payee, Amount',
    '2026-03-02, "Café Rémy", -4.50',
    '2026-03-14, "Acme", "2,140.00"',
    '2026-03-20, "Landlord", "-1,800.00"',
  ],
  'a type column before its indicator': [
    'Date,Type,Payee,Amount,Dr/Cr',
    '2026-03-02,POS,Café Rémy,4.50,DR',
    '2026-03-14,POS,Acme,2140,CR',
    '2026-03-20,Check,Landlord,1800,DR',
  ],
  'a blank transaction date': [
    'Posting Date,Transaction Date,Payee,Amount',
    '3/3/26,3/2/26,Café Rémy,-4.5',
    '3/14/26,,Acme,2140',
    '3/20/26,,Landlord,-1800',
  ],
  'a payer column and an unnamed status': [
    'Date,Payer,Payee,Amount,',
    '2026-03-02,Me,Café Rémy,-4.5,Posted',
    '2026-03-14,Acme,Me,2140,Posted',
    '2026-03-20,Me,Landlord,-1800,Posted',
    '2026-03-21,Me,Tram,-3,Pending',
  ],
  'spreadsheet serial dates': ['Date,Payee,Amount', '46083,Café Rémy,-4.5', '46095,Acme,2140', '46101,Landlord,-1800'],
};

test.each(Object.entries(LINES_BY_LAYOUT))('a file with %s gives the same rows', async (_, lines) => {
  expect(await readRowTexts(joinLines(...lines))).toEqual(EXPECTED_ROWS);
});

test.each([
  ['UTF-8 with a byte order mark and CRLF', (text: string) => Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`)],
  ['UTF-16', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['Windows-1252 with CR', (text: string) => Buffer.from(text.replaceAll('\n', '\r'), 'latin1')],
])('a file in %s gives the same rows', async (_, encodeText) => {
  expect(await readRowTexts(encodeText(joinLines(...LINES_BY_LAYOUT['signed amounts'])))).toEqual(EXPECTED_ROWS);
});

describe('an ambiguous file', () => {
  test('asks for the date order, with both readings of a row', async () => {
    expect(await readContent(buildCsv('03/03/2026,Tram,-3.00', '03/04/2026,Cafe,-5.00'))).toMatchObject({
      question: {
        kind: 'dateOrder',
        sampleRows: [{ dateText: '03/04/2026', payeeName: 'Cafe' }],
        choices: [
          { dateOrder: 'MDY', date: '2026-03-04' },
          { dateOrder: 'DMY', date: '2026-04-03' },
        ],
      },
    });
  });

  test.each([
    ['may start with a two-digit year', ['26/03/04,Cafe,-5.00', '26/03/15,Cafe,-5.00']],
    ['contradict each other', ['13/03/2026,Cafe,-5.00', '03/14/2026,Cafe,-5.00']],
  ])('asks for the date order if its dates %s', async (_, lines) => {
    expect(await readContent(buildCsv(...lines))).toMatchObject({ question: { kind: 'dateOrder' } });
  });

  test('follows the answered date order', async () => {
    expect(await readRowTexts(buildCsv('03/04/2026,Cafe,-5.00'), { dateOrder: 'DMY' })).toEqual([
      '2026-04-03 Cafe -500',
    ]);
  });

  test.each([
    ['every amount is positive', ['2026-03-04,Cafe,5.00']],
    ['the only negative amount is a payment', ['2026-03-04,Cafe,5.00', '2026-03-05,ACH PMT,-5.00']],
    ['most amounts are positive', ['2026-03-04,Cafe,5.00', '2026-03-05,Shoes,50.00', '2026-03-09,Shoes,-50.00']],
  ])('asks for the sign if %s', async (_, lines) => {
    expect(await readContent(buildCsv(...lines))).toMatchObject({ question: { kind: 'sign' } });
  });

  test('asks for the sign if a growing balance may be an amount owed', async () => {
    const file = joinLines('Date,Payee,Amount,Balance', '2026-03-04,Cafe,5.00,105.00', '2026-03-05,Shoes,50.00,155.00');

    expect(await readContent(file)).toMatchObject({ question: { kind: 'sign' } });
  });

  test('follows the answered sign', async () => {
    expect(await readRowTexts(buildCsv('2026-03-04,Cafe,5.00'), { positiveDirection: 'outflow' })).toEqual([
      '2026-03-04 Cafe -500',
    ]);
  });

  test('asks for the decimal mark of 1.500', async () => {
    expect(await readContent(buildCsv('2026-03-04,Rent,-1.500'))).toMatchObject({
      question: { kind: 'decimalMark', choices: [{ amountMinor: -1_50 }, { amountMinor: -1500_00 }] },
    });
  });

  test('asks for the columns if two unnamed ones could be the amount', async () => {
    expect(await readContent(joinLines('2026-03-04,Cafe,-5.00,-4.20', '2026-03-05,Tram,-3.00,-2.50'))).toMatchObject({
      question: { kind: 'columns' },
    });
  });
});

test('a negative card payment shows that charges are positive', async () => {
  expect(await readRowTexts(buildCsv('2026-03-04,Cafe,5.00', '2026-03-05,PAYMENT - THANK YOU,-9.00'))).toEqual([
    '2026-03-04 Cafe -500',
    '2026-03-05 PAYMENT - THANK YOU 900',
  ]);
});

test('a negative amount among positive debits is a reversal', async () => {
  const file = joinLines(
    'Date,Payee,Debit,Credit',
    '2026-03-04,Cafe,5.00,',
    '2026-03-05,Shoes,50.00,',
    '2026-03-06,Shoes,-50.00,',
  );

  expect((await readRowTexts(file))[2]).toBe('2026-03-06 Shoes 5000');
});

test('unsigned amounts after the first follow the running balance', async () => {
  const file = joinLines(
    'Date,Payee,Amount,Balance',
    '2026-03-04,Cafe,5.00,95.00',
    '2026-03-05,Acme,50.00,145.00',
    '2026-03-06,Tram,3.00,142.00',
  );

  expect(await readRowTexts(file, { positiveDirection: 'outflow' })).toEqual([
    '2026-03-04 Cafe -500',
    '2026-03-05 Acme 5000',
    '2026-03-06 Tram -300',
  ]);
});

test.each([
  ['Return Item Fee', -35_00],
  ['Safe Deposit Box Fee', -35_00],
  ['Fee Refund', 35_00],
  ['Refund of Overdraft Fee', 35_00],
])('an unsigned amount of type %s is %i', async (type, expectedAmountMinor) => {
  const file = joinLines('Date,Payee,Type,Amount', '2026-03-04,Cafe,Debit,5.00', `2026-03-05,Bank,${type},35.00`);

  expect((await readRowTexts(file))[1]).toBe(`2026-03-05 Bank ${expectedAmountMinor}`);
});

test.each(['Declined', 'Void', 'Voided'])('a bank line with status %s is skipped as declined', async (status) => {
  const file = joinLines('Date,Payee,Amount,Status', '2026-03-04,Cafe,-5.00,Posted', `2026-03-05,Gym,-30.00,${status}`);

  expect((await readValidStatement(file)).skippedLines).toMatchObject([{ lineNumber: 3, reason: 'declined' }]);
});

test('a fee column is subtracted from its row', async () => {
  expect(await readRowTexts(joinLines('Date,Payee,Amount,Fee', '2026-03-04,Exchange,-100.00,0.50'))).toEqual([
    '2026-03-04 Exchange -10050',
  ]);
});

test.each([
  ['Pending,Cafe,-5.00', 'pending'],
  ['2026-03-01,Opening balance,100.00', 'summary'],
  [',Cafe,-5.00', 'missing_date'],
  ['2026-02-30,Cafe,-5.00', 'invalid_date'],
  ['2026-03-05,Cafe,', 'missing_amount'],
  ['2026-03-05,Cafe,#N/A', 'invalid_amount'],
  ['2026-03-05,Cafe,0.00', 'zero_amount'],
  ['2026-03-05,Cafe,-1000000000.00', 'amount_too_large'],
  ['2026-03-05,Cafe,-€5.00', 'other_currency'],
  ['2026-03-05,Rent,-1,800.00', 'misaligned_cells'],
])('the line %s is skipped as %s', async (line, expectedReason) => {
  const { skippedLines } = await readValidStatement(
    buildCsv('2026-03-04,"Two\nlines",-3.00', line, '2026-03-06,Tram,-3.00'),
  );

  expect(skippedLines).toMatchObject([{ lineNumber: 4, reason: expectedReason }]);
});

test.each([
  ['oldest first', ['2026-03-04,Cafe,-5.00,95.00', '2026-03-04,Tram,-3.00,92.00'], 92_00],
  ['newest first', ['2026-03-04,Tram,-3.00,92.00', '2026-03-04,Cafe,-5.00,95.00'], 92_00],
  ['an amount owed', ['2026-03-03,Payment received,-5.00,95.00', '2026-03-04,Tram,3.00,98.00'], -98_00],
])('the closing balance is read from a balance column that is %s', async (_, lines, expectedBalanceMinor) => {
  const { accounts } = await readValidStatement(joinLines('Date,Payee,Amount,Balance', ...lines));

  expect(accounts[0].closingBalance).toEqual({
    statementDate: '2026-03-04',
    statementBalanceMinor: expectedBalanceMinor,
  });
});

test.each(['AMOUNT ALL', 'TOP UP AMOUNT', 'AMOUNT (ALL CARDS)'])('the header %s names no currency', async (name) => {
  const rows = await readRowTexts(joinLines(`DATE,PAYEE,${name}`, '2026-03-04,Cafe,-5.00'));

  expect(rows).toEqual(['2026-03-04 Cafe -500']);
});

test.each([
  ['AMOUNT (ALL)', 'ALL'],
  ['AMOUNT EUR', 'EUR'],
])('the header %s names the currency %s', async (name, expectedCurrency) => {
  const result = await readContent(joinLines(`DATE,PAYEE,${name}`, '2026-03-04,Cafe,-5.00'));

  expect(result).toMatchObject({ refusal: { kind: 'other_currency', fileCurrency: expectedCurrency } });
});

test('dated summary lines give the opening and closing balances', async () => {
  const file = buildCsv(
    '2026-03-01,Opening balance,100.00',
    '2026-03-04,Cafe,-5.00',
    '2026-03-31,Closing balance,95.00',
  );

  expect((await readValidStatement(file)).accounts).toMatchObject([
    { openingBalanceMinor: 100_00, closingBalance: { statementDate: '2026-03-31', statementBalanceMinor: 95_00 } },
  ]);
});
