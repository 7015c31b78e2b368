import { createBackupContext, dumpDatabase, restoreText, VERSION_1_TEXT } from '../../../test/backupFixtures';
import { findInvariantViolations } from '../../../test/findInvariantViolations';
import { getRegisterRows, insertAccount, insertExpense, insertIncome } from '../../../test/ledgerFixtures';
import { getAccountNamesById, getAccounts } from '../../ledger/accounts/accountQueries';
import { postDueOccurrences } from '../../ledger/rules/posting';
import { getSettings, updateSettings } from '../../ledger/settings';
import { deleteTransaction } from '../../ledger/transactions/transactionCommands';
import { getTransaction } from '../../ledger/transactions/transactionQueries';
import type { BackupContext } from '../BackupContext';
import { getBackupState } from '../backupState';
import { createBackupFile } from '../createBackupFile';
import { parseBackup } from '../format/parseBackup';
import { listSnapshots } from './snapshots';

async function createRestoredContext() {
  const context = await createBackupContext();
  await restoreText(context, VERSION_1_TEXT);
  return context;
}

async function restoreLatestSnapshot(context: BackupContext) {
  const [{ name }] = await listSnapshots(context.fileStorage);
  await restoreText(context, await context.fileStorage.readSnapshot(name), 'snapshot');
}

describe('the schemaVersion 1 fixture', () => {
  test('restores every balance', async () => {
    const { database } = await createRestoredContext();

    expect(await getAccounts(database, '2026-03-15')).toMatchObject([
      { name: 'Checking', balanceMinor: 2699_50, clearedBalanceMinor: 2799_50, isArchived: false },
      { name: 'Card', balanceMinor: -290_00, clearedBalanceMinor: -490_00, isArchived: false },
      { name: 'Épargne 貯金', balanceMinor: 20_00, clearedBalanceMinor: 25_00, isArchived: true },
    ]);
  });

  test('restores a split row', async () => {
    const { database } = await createRestoredContext();

    expect(await getTransaction(database, 'split')).toMatchObject({
      payeeName: 'Café Noël',
      memo: 'Said "thanks"\nSecond line',
      splits: [
        { categoryId: 'groceries', amountMinor: 70_00, memo: 'Crème' },
        { categoryId: 'food', amountMinor: 30_00, memo: null },
      ],
    });
  });

  test('is backed up again with the same content', async () => {
    const context = await createRestoredContext();
    context.clock.timestamp = '2026-03-14T09:30:12.000Z';

    expect(parseBackup((await createBackupFile(context)).json)).toEqual(parseBackup(VERSION_1_TEXT));
  });
});

test('restoreBackup keeps the order of rows that share a timestamp', async () => {
  const context = await createBackupContext();
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00 });
  await insertExpense(context, { accountId, amountMinor: 10_00 });
  await insertIncome(context, { accountId, amountMinor: 50_00 });
  await insertExpense(context, { accountId, amountMinor: 5_00 });

  await restoreText(context, (await createBackupFile(context)).json);

  const rows = await getRegisterRows(context, accountId);
  expect(rows.map((row) => row.runningBalanceMinor)).toEqual([135_00, 140_00, 90_00]);
});

test('a row saved after a restore follows the restored rows of its day', async () => {
  const context = await createRestoredContext();

  await insertExpense(context, { id: 'new', accountId: 'checking', date: '2026-03-01', amountMinor: 99_50 });

  expect((await getRegisterRows(context, 'checking'))[0]).toMatchObject({ id: 'new', runningBalanceMinor: 2600_00 });
});

test('a deleted occurrence is not posted again after a restore', async () => {
  const context = await createRestoredContext();
  context.clock.setToday('2026-03-31');
  expect(await postDueOccurrences(context)).toHaveLength(1);
  await deleteTransaction(context, (await getRegisterRows(context, 'checking'))[0].id);

  await restoreText(context, (await createBackupFile(context)).json);

  expect(await postDueOccurrences(context)).toEqual([]);
});

test('restoreBackup takes the currency from the backup', async () => {
  const context = await createBackupContext({ currencyCode: 'JPY' });

  await restoreText(context, VERSION_1_TEXT);

  expect(await getSettings(context.database)).toMatchObject({ currency: { code: 'EUR', exponent: 2 } });
});

test('restoreBackup keeps the theme and reminder', async () => {
  const context = await createBackupContext();
  const deviceSettings = { themeId: 'plum', isReminderEnabled: true, reminderTime: '07:15' } as const;
  await updateSettings(context, deviceSettings);

  await restoreText(context, VERSION_1_TEXT);

  expect(await getSettings(context.database)).toMatchObject(deviceSettings);
});

test('restoreBackup clears latestImport', async () => {
  const context = await createBackupContext();
  const latestImport = { fileName: 'statement.csv', importedAt: context.clock.getTimestamp(), undoJson: '{}' };
  await context.database.insertInto('latestImport').values(latestImport).execute();

  await restoreText(context, VERSION_1_TEXT);

  expect((await dumpDatabase(context)).latestImport).toEqual([]);
});

test('restoreBackup leaves no reference to a replaced account', async () => {
  const context = await createBackupContext();
  await insertExpense(context, { accountId: (await insertAccount(context)).id });

  await restoreText(context, VERSION_1_TEXT);

  expect(await findInvariantViolations(context.database)).toEqual([]);
});

test('foreign keys are enforced after a restore', async () => {
  const context = await createRestoredContext();

  await expect(insertExpense(context, { accountId: 'checking', categoryId: 'missing' })).rejects.toThrow('FOREIGN KEY');
});

test('a second restore on one connection turns foreign keys back on', async () => {
  const context = await createRestoredContext();

  await restoreText(context, VERSION_1_TEXT);

  await expect(insertExpense(context, { accountId: 'checking', categoryId: 'missing' })).rejects.toThrow('FOREIGN KEY');
});

test.each([
  ['drive', { revision: 1, backedUpRevision: 1, firstPendingChangeAt: null }],
  ['file', { revision: 1, backedUpRevision: 0, firstPendingChangeAt: null }],
  ['snapshot', { revision: 1, backedUpRevision: 0, firstPendingChangeAt: '2026-03-14T09:30:12.000Z' }],
] as const)('a restore from a %s sets the backup state to %j', async (sourceKind, expectedState) => {
  const context = await createBackupContext();

  await restoreText(context, VERSION_1_TEXT, sourceKind);

  expect(await getBackupState(context.database)).toMatchObject(expectedState);
});

test('restoring the snapshot undoes a restore', async () => {
  const context = await createBackupContext();
  await insertAccount(context, { name: 'Original' });
  await restoreText(context, VERSION_1_TEXT);

  await restoreLatestSnapshot(context);

  expect([...(await getAccountNamesById(context.database)).values()]).toEqual(['Original']);
});

test('restoreBackup saves no snapshot of a ledger without accounts', async () => {
  const { fileStorage } = await createRestoredContext();

  expect(await listSnapshots(fileStorage)).toEqual([]);
});

test('restoreBackup keeps the three latest snapshots although the clock moves backwards', async () => {
  const context = await createRestoredContext();

  for (const date of ['2026-03-04', '2026-03-03', '2026-03-02', '2026-03-01']) {
    context.clock.setToday(date);
    await restoreText(context, VERSION_1_TEXT);
  }

  const snapshots = await listSnapshots(context.fileStorage);
  expect(snapshots.map(({ createdAt }) => createdAt.slice(0, 10))).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
});
