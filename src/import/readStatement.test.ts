import * as fc from 'fast-check';
import { createTestContext } from '../../test/createTestContext';
import {
  buildOfx,
  buildQif,
  importContent,
  joinLines,
  readContent,
  readRowTexts,
  readValidStatement,
} from '../../test/importFixtures';
import { getCurrency } from '../domain/currency';
import { sumAmounts } from '../domain/money';
import { undoImport } from './commit/latestImport';
import { readStatement } from './readStatement';

const HEADER = 'Date,Payee,Amount,Memo\n';
const LINE = '2026-03-04,Cafe,-5.00,\n';

test.each([
  ['an empty file', '', 'empty'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'not_text'],
  ['a workbook', 'PK\u0003\u0004[Content_Types].xml and more', 'not_text'],
  ['a header alone', HEADER, 'no_rows'],
  ['a table without dates', 'Name,Amount\nCafe,5.00\n', 'missing_column'],
  ['a CSV file that ends inside a quote', `${HEADER}${LINE}2026-03-05,"Caf`, 'unclosed_quote'],
  ['a CSV file that ends inside an amount', `${HEADER}${LINE}2026-03-05,Cafe,-1`, 'truncated'],
  ['a CSV file in euros', 'Date,Payee,Amount (EUR)\n2026-03-04,Cafe,-5.00\n', 'other_currency'],
  ['a CSV investment file', 'Date,Symbol,Quantity,Amount\n2026-03-04,ACME,2,-50.00\n', 'investment'],
  ['100,001 rows', HEADER + LINE.repeat(100_001), 'too_many_rows'],
  ['an OFX file without its end', buildOfx(['2026-03-04,Cafe,-5.00']).slice(0, -20), 'truncated'],
  ['an OFX file in euros', buildOfx(['2026-03-04,Cafe,-5.00'], { currencyCode: 'EUR' }), 'other_currency'],
  ['an OFX error response', '<OFX><STATUS><SEVERITY>ERROR<MESSAGE>Try later</STATUS></OFX>', 'no_statement'],
  ['an OFX investment file', '<OFX><INVSTMTRS></INVSTMTRS></OFX>', 'investment'],
  ['a QIF investment file', '!Type:Invst\nD3/14/2026\nNBuy\nT100.00\n^\n', 'investment'],
  ['a QIF file that ends inside an amount', '!Type:Bank\nD3/14/2026\nT-12', 'truncated'],
])('readStatement refuses %s', async (_, content, expectedKind) => {
  expect(await readContent(content)).toMatchObject({ outcome: 'refuse', refusal: { kind: expectedKind } });
});

test('readStatement refuses a file over 20 MB without reading it', async () => {
  const file = {
    name: 'large.csv',
    byteCount: 21_000_000,
    readBytes: () => Promise.reject(new Error('unexpected read')),
  };

  expect(await readStatement(file, { currency: getCurrency('USD') })).toMatchObject({ refusal: { kind: 'too_large' } });
});

test.each([1, 3000])(
  'readStatement decodes UTF-8 whose one accented letter follows %d ASCII rows',
  async (rowCount) => {
    const rows = await readRowTexts(`${HEADER}${LINE.repeat(rowCount)}2026-03-05,Café,-1.00,\n`);

    expect(rows.at(-1)).toBe('2026-03-05 Café -100');
  },
);

test.each([
  ['UTF-8 with a byte order mark', (text: string) => Buffer.from(`\uFEFF${text}`)],
  ['UTF-16LE', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['UTF-16BE', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ['Windows-1252', (text: string) => Buffer.from(text.replace('’', '\x92'), 'latin1')],
])('readStatement decodes %s', async (_, encodeText) => {
  const rows = await readRowTexts(encodeText(`${HEADER}2026-03-05,Peña’s,-1.00,\n`));

  expect(rows).toEqual(['2026-03-05 Peña’s -100']);
});

test('readStatement cuts the payee and memo to the limits of a register row', async () => {
  const { accounts } = await readValidStatement(`${HEADER}2026-03-04,${'p'.repeat(300)},-5.00,${'m'.repeat(1500)}\n`);

  expect(accounts[0].rows).toMatchObject([{ payeeName: 'p'.repeat(200), memo: 'm'.repeat(1000) }]);
});

const FIXTURES_BY_FORMAT = {
  CSV: joinLines(
    'Date,Account,Payee,Category,Check,Debit,Credit,Balance',
    '03/14/2026,Joint,"Café, Inc",Food:Dining,101,4.50,,95.50',
    '03/15/2026,Joint,Acme,Pay,,,"2,140.00","2,235.50"',
  ),
  OFX: buildOfx(['2026-03-04,Café,-5.00,A', '2026-03-05,CHECK 101,-75.00,B'], { closingBalance: '2026-03-31,20.00' }),
  QIF: buildQif(
    "D3/14'26|T-1,010.00|N101|CX|PCafé|SFood|$-10.00|S[Savings]|$-1,000.00",
    'D3/15/2026|T50.00|L[Savings]',
  ),
};

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deletedCount: fc.nat(12),
  insertedBytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n<>/^!-.09:[$'))), {
    maxLength: 4,
  }),
});

test.each(Object.entries(FIXTURES_BY_FORMAT))(
  'a mutated %s file never throws, and commits the total that was read',
  async (_, fixture) => {
    const context = await createTestContext();
    let importCount = 0;
    const property = fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
      async (mutations) => {
        const bytes = [...Buffer.from(fixture)];
        for (const { position, deletedCount, insertedBytes } of mutations) {
          bytes.splice(position % bytes.length, deletedCount, ...insertedBytes);
        }
        const result = await readContent(Uint8Array.from(bytes));
        if (result.outcome !== 'import') return;
        importCount += 1;
        const { accounts } = result.statement;

        await importContent(
          context,
          accounts.map(() => ({ kind: 'new' })),
          Uint8Array.from(bytes),
        );

        const storedRows = await context.database.selectFrom('transactions').select('signedAmountMinor').execute();
        const expectedTotalMinor = sumAmounts(accounts.flatMap(({ rows }) => rows.map((row) => row.amountMinor)));
        expect(sumAmounts(storedRows.map((row) => row.signedAmountMinor))).toBe(expectedTotalMinor);
        await undoImport(context);
      },
    );

    await fc.assert(property, { seed: 20260315, numRuns: 100 });
    expect(importCount).toBeGreaterThan(0);
  },
);
