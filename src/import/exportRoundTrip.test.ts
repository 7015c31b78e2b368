import { createTestContext } from '../../test/createTestContext';
import { importContent, previewImport } from '../../test/importFixtures';
import {
  getBalanceMinor,
  getCategoryId,
  insertAccount,
  insertExpense,
  insertIncome,
  insertTransfer,
} from '../../test/ledgerFixtures';
import { createCsvExport } from '../export/createCsvExport';
import type { LedgerContext } from '../ledger/LedgerContext';
import type { AccountChoice } from './preview/destinations';

const CHOICES: AccountChoice[] = ['checking', 'card'].map((accountId) => ({ kind: 'existing', accountId }));

const exportLedger = (context: LedgerContext) => createCsvExport(context.database, { accountId: null, range: null });

async function createEmptyLedger() {
  const context = await createTestContext();
  await insertAccount(context, { id: 'checking', name: 'Checking', openingBalanceMinor: 500_00 });
  await insertAccount(context, { id: 'card', name: 'Card', type: 'credit_card', openingBalanceMinor: -80_00 });
  return context;
}

async function createFilledLedger() {
  const context = await createEmptyLedger();
  const accountId = 'checking';
  const categoryId = await getCategoryId(context, 'Groceries');
  const splits = [70_00, 30_00].map((amountMinor) => ({ categoryId, amountMinor, memo: null }));
  await insertExpense(context, {
    accountId,
    payeeName: 'Smith, "Bob"',
    amountMinor: 10_00,
    memo: 'two\nlines',
    checkNumber: '0101',
    status: 'reconciled',
  });
  await insertExpense(context, { accountId, payeeName: '=1+1', amountMinor: 5_00, categoryId, status: 'cleared' });
  await insertExpense(context, { accountId, payeeName: 'WAREHOUSE', amountMinor: 100_00, splits });
  await insertExpense(context, { accountId, payeeName: 'Plumber', checkNumber: '102', isVoid: true });
  await insertIncome(context, { accountId, payeeName: 'Opening balance', amountMinor: 900_00 });
  await insertTransfer(context, { fromAccountId: accountId, toAccountId: 'card', amountMinor: 50_00 });
  await insertTransfer(context, {
    fromAccountId: accountId,
    toAccountId: 'card',
    amountMinor: 20_00,
    payeeName: 'Extra payment',
  });
  await insertExpense(context, { accountId: 'card', direction: 'inflow', amountMinor: 4_00, categoryId });
  return context;
}

async function importIntoEmptyLedger() {
  const csv = await exportLedger(await createFilledLedger());
  const context = await createEmptyLedger();
  await importContent(context, CHOICES, csv);
  return { csv, context };
}

test('importing the CSV export into empty accounts reproduces every balance', async () => {
  const { context } = await importIntoEmptyLedger();

  expect(await getBalanceMinor(context, 'checking')).toBe(1215_00);
  expect(await getBalanceMinor(context, 'card')).toBe(-6_00);
});

test('an imported export exports as the same lines', async () => {
  const { csv, context } = await importIntoEmptyLedger();

  expect((await exportLedger(context)).split('\r\n').sort()).toEqual(csv.split('\r\n').sort());
});

test('importing the CSV export links both sides of each transfer', async () => {
  const { context } = await importIntoEmptyLedger();

  const linkedRows = context.database.selectFrom('transactions').select('id').where('transferPeerId', 'is not', null);
  expect(await linkedRows.execute()).toHaveLength(4);
});

test('every line of the CSV export is already present in the ledger that it came from', async () => {
  const context = await createFilledLedger();

  const { groups } = await previewImport(context, CHOICES, await exportLedger(context));

  expect(new Set(groups)).toEqual(new Set(['present']));
});
