import * as fc from 'fast-check';
import { createHouseholdData } from '../../dev/sample-data/createHouseholdData';
import { insertDataSet } from '../../dev/sample-data/insertDataSet';
import { createBackupContext, dumpDatabase, restoreText, VERSION_1_TEXT } from '../../test/backupFixtures';
import { getCategoryId, insertAccount, insertExpense } from '../../test/ledgerFixtures';
import { addDays } from '../domain/dates';
import { createSchedule } from '../domain/schedule';
import type { TransactionInput } from '../domain/transaction';
import { deleteAccount } from '../ledger/accounts/accountCommands';
import { getAccounts } from '../ledger/accounts/accountQueries';
import { saveRule } from '../ledger/rules/ruleCommands';
import { deleteTransaction } from '../ledger/transactions/transactionCommands';
import type { BackupContext } from './BackupContext';
import { createBackupFile } from './createBackupFile';

const ACCOUNT_IDS = ['checking', 'savings', 'card'];

const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.json({ maxDepth: 1 }));
const entryArbitrary = fc.record({
  shape: fc.constantFrom('expense', 'refund', 'income', 'transfer', 'split'),
  accountIds: fc.shuffledSubarray(ACCOUNT_IDS, { minLength: 2 }),
  nextAction: fc.constantFrom('none', 'none', 'delete', 'addRule'),
  fields: fc.record({
    payeeName: textArbitrary.map((text) => `Payee ${text}`),
    amountMinor: fc.integer({ min: 1, max: 999_999_999_99 }),
    date: fc.integer({ min: 0, max: 30 }).map((dayCount) => addDays('2026-02-20', dayCount)),
    checkNumber: fc.option(fc.stringMatching(/^\d{1,10}$/)),
    memo: fc.option(textArbitrary),
    isVoid: fc.boolean(),
    status: fc.constantFrom(undefined, undefined, 'cleared', 'reconciled'),
  }),
});
type Entry = typeof entryArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function insertEntry(context: BackupContext, { shape, accountIds, nextAction, fields }: Entry) {
  const [accountId, peerAccountId] = accountIds;
  const categoryId = await getCategoryId(context, 'Groceries');
  const splits = [
    { categoryId, amountMinor: fields.amountMinor + 1, memo: fields.memo },
    { categoryId: null, amountMinor: -1, memo: null },
  ];
  const fieldsByShape: Record<Entry['shape'], Partial<TransactionInput>> = {
    expense: { categoryId },
    refund: { categoryId, direction: 'inflow' },
    income: { kind: 'income', direction: 'inflow' },
    transfer: { kind: 'transfer', peerAccountId },
    split: { splits },
  };
  const input = await insertExpense(context, { accountId, ...fields, ...fieldsByShape[shape] });
  if (nextAction === 'delete') await deleteTransaction(context, input.id);
  if (nextAction !== 'addRule') return;
  await saveRule(context, { ...input, ...createSchedule('weekly', input.date), isActive: true });
}

/** A deletion leaves empty rows in monthlyTotals and searchIndex, which a restore does not create. */
async function dumpLedger(context: BackupContext) {
  const { settings, backupState, monthlyTotals, searchIndex, ...tables } = await dumpDatabase(context);
  return {
    ...tables,
    searchIndex: searchIndex.filter((day) => day.texts !== null),
    balances: await getAccounts(context.database, context.clock.getToday()),
  };
}

/** Restores a backup of source over a database that holds another ledger. */
async function copyThroughBackup(source: BackupContext) {
  const target = await createBackupContext();
  await restoreText(target, VERSION_1_TEXT);
  await restoreText(target, (await createBackupFile(source)).json);
  return target;
}

test('a restore reproduces the content and order of a generated ledger', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { maxLength: 25, size: 'max' }),
    fc.subarray(ACCOUNT_IDS, { maxLength: 1 }),
    async (entries, deletedAccountIds) => {
      const source = await createBackupContext();
      for (const id of ACCOUNT_IDS) await insertAccount(source, { id, name: id });
      for (const entry of entries) await insertEntry(source, entry);
      for (const accountId of deletedAccountIds) await deleteAccount(source, accountId);

      expect(await dumpLedger(await copyThroughBackup(source))).toEqual(await dumpLedger(source));
    },
  );

  await fc.assert(property, { seed: 20260315, numRuns: 40 });
});

test('a restore reproduces a ledger that spans several batches', async () => {
  const source = await createBackupContext();
  await insertDataSet(source, createHouseholdData({ today: '2026-03-15', monthCount: 25, scale: 14 }));
  const expectedDump = await dumpLedger(source);

  const dump = await dumpLedger(await copyThroughBackup(source));

  expect(dump.transactions.length).toBeGreaterThan(10_000);
  expect(dump).toEqual(expectedDump);
});

test('a restore accepts an account name of 40 supplementary characters', async () => {
  const source = await createBackupContext();
  await insertAccount(source, { name: '🐖'.repeat(40) });

  expect((await dumpLedger(await copyThroughBackup(source))).balances).toMatchObject([{ name: '🐖'.repeat(40) }]);
});
