import Papa from 'papaparse';
import { createCheckingLedger, createTestContext } from '../../test/createTestContext';
import { getCategoryId, insertAccount, insertExpense, insertIncome, insertTransfer } from '../../test/ledgerFixtures';
import { archiveAccount } from '../ledger/accounts/accountCommands';
import type { LedgerContext } from '../ledger/LedgerContext';
import { getRecordsWithPeers, insertTransactionRecords } from '../ledger/transactions/transactionRecords';
import { createCsvExport } from './createCsvExport';
import { countExportRows, type ExportFilter } from './exportRows';

const UNFILTERED: ExportFilter = { accountId: null, range: null };

async function exportColumns(context: LedgerContext, columns: string[], filter: Partial<ExportFilter> = {}) {
  const csv = await createCsvExport(context.database, { ...UNFILTERED, ...filter });
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return data.map((record) => columns.map((column) => record[column]));
}

test('createCsvExport writes a byte order mark, the header and each row with CRLF', async () => {
  const { context, accountId } = await createCheckingLedger();
  const categoryId = await getCategoryId(context, 'Groceries');
  await insertExpense(context, { accountId, categoryId, amountMinor: 25_50, checkNumber: '0101', memo: 'Milk' });
  await insertIncome(context, { accountId, amountMinor: 1200_00, status: 'cleared' });

  expect(await createCsvExport(context.database, UNFILTERED)).toBe(
    '\uFEFFDate,Account,Kind,Check Number,Payee,Category,Memo,Amount,Status\r\n' +
      '2026-03-15,Checking,expense,0101,Corner Market,Food:Groceries,Milk,-25.50,uncleared\r\n' +
      '2026-03-15,Checking,income,,Payroll,,,1200.00,cleared\r\n',
  );
});

test('createCsvExport writes both sides of a transfer', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savings.id, amountMinor: 20_00 });

  expect(await exportColumns(context, ['Account', 'Kind', 'Payee', 'Amount'])).toEqual([
    ['Checking', 'transfer', 'Savings', '-20.00'],
    ['Savings', 'transfer', 'Checking', '20.00'],
  ]);
});

test('createCsvExport writes a refund as a positive expense', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId, direction: 'inflow', amountMinor: 10_00 });

  expect(await exportColumns(context, ['Kind', 'Amount'])).toEqual([['expense', '10.00']]);
});

test('createCsvExport writes one line for each split part', async () => {
  const { context, accountId } = await createCheckingLedger();
  const splits = [
    { categoryId: await getCategoryId(context, 'Food'), amountMinor: 130_00, memo: 'Party' },
    { categoryId: null, amountMinor: -30_00, memo: null },
  ];
  await insertExpense(context, { accountId, amountMinor: 100_00, memo: 'Receipt 7', splits });

  expect(await exportColumns(context, ['Category', 'Memo', 'Amount'])).toEqual([
    ['Food', 'Receipt 7; Party', '-130.00'],
    ['', 'Receipt 7', '30.00'],
  ]);
});

test('createCsvExport writes a void row with amount zero', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId, amountMinor: 40_00, isVoid: true });

  expect(await exportColumns(context, ['Amount', 'Status'])).toEqual([['0.00', 'void']]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'createCsvExport escapes payee %s but not the amount',
  async (payeeName) => {
    const { context, accountId } = await createCheckingLedger();
    await insertExpense(context, { accountId, payeeName, amountMinor: 5_00 });

    expect(await exportColumns(context, ['Payee', 'Amount'])).toEqual([[`'${payeeName}`, '-5.00']]);
  },
);

test('createCsvExport quotes commas, quotation marks and line breaks', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId, payeeName: 'Smith, "Bob"', memo: 'First line\nSecond line' });

  expect(await exportColumns(context, ['Payee', 'Memo'])).toEqual([['Smith, "Bob"', 'First line\nSecond line']]);
});

test.each([
  ['JPY', '-1234'],
  ['KWD', '-1.234'],
])('createCsvExport writes %s with its own exponent', async (currencyCode, expectedAmount) => {
  const context = await createTestContext({ currencyCode });
  const { id: accountId } = await insertAccount(context);
  await insertExpense(context, { accountId, amountMinor: 1234 });

  expect(await exportColumns(context, ['Amount'])).toEqual([[expectedAmount]]);
});

test.each([
  ['2026-04-29', 'Asia/Hong_Kong', 'America/Los_Angeles', '2026-04-28T23:30:00.000Z'],
  ['2026-01-31', 'America/Los_Angeles', 'Asia/Hong_Kong', '2026-02-01T01:30:00.000Z'],
])(
  'createCsvExport keeps %s after timeZone changes from %s to %s',
  async (expectedDate, fromZone, toZone, timestamp) => {
    const { context, accountId } = await createCheckingLedger();
    context.clock.timestamp = timestamp;
    context.clock.timeZone = fromZone;
    await insertExpense(context, { accountId });

    context.clock.timeZone = toZone;

    expect(await exportColumns(context, ['Date'])).toEqual([[expectedDate]]);
  },
);

test('createCsvExport includes both ends of range, oldest first', async () => {
  const { context, accountId } = await createCheckingLedger();
  for (const date of ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28']) {
    await insertExpense(context, { accountId, date });
  }

  const range = { from: '2026-03-01', to: '2026-03-31' };
  expect(await exportColumns(context, ['Date'], { range })).toEqual([['2026-03-01'], ['2026-03-31']]);
});

test('createCsvExport includes only the rows of accountId', async () => {
  const { context, accountId } = await createCheckingLedger();
  const savings = await insertAccount(context, { name: 'Savings' });
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: savings.id });

  expect(await exportColumns(context, ['Account'], { accountId: savings.id })).toEqual([['Savings']]);
});

test('createCsvExport includes archived accounts', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId });
  await archiveAccount(context, { accountId, shouldPauseRules: false });

  expect(await exportColumns(context, ['Account'])).toEqual([['Checking']]);
});

test('createCsvExport writes each row once if one day spans two pages', async () => {
  const { context, accountId } = await createCheckingLedger();
  const [firstMemo, ...laterMemos] = Array.from({ length: 10_002 }, (_, index) => String(index));
  const { id } = await insertExpense(context, { accountId, memo: firstMemo });
  const [record] = await getRecordsWithPeers(context.database, [id]);
  await insertTransactionRecords(
    context.database,
    laterMemos.map((memo) => ({ ...record, id: memo, sequence: null, memo })),
  );

  expect((await exportColumns(context, ['Memo'])).flat()).toEqual([firstMemo, ...laterMemos]);
});

test('countExportRows counts each split part', async () => {
  const { context, accountId } = await createCheckingLedger();
  const part = { categoryId: null, amountMinor: 5_00, memo: null };
  await insertExpense(context, { accountId, amountMinor: 10_00, splits: [part, part] });
  await insertExpense(context, { accountId });

  expect(await countExportRows(context.database, UNFILTERED)).toBe(3);
});
