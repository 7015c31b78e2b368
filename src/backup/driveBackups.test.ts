import { createBackupContext } from '../../test/backupFixtures';
import { insertAccount, insertExpense } from '../../test/ledgerFixtures';
import { addDays } from '../domain/dates';
import { deleteAccount } from '../ledger/accounts/accountCommands';
import { getBackupState, recordBackup, setAutomaticBackupFailure, setAutomaticBackupMode } from './backupState';
import { createBackupFile } from './createBackupFile';
import { backUpToDrive, deleteDriveBackup, runAutomaticBackup, signInToDrive, signOutOfDrive } from './driveBackups';

/** Returns a signed-in ledger with one account, for which an automatic backup is due. */
async function createDueLedger() {
  const context = await createBackupContext({ today: '2026-03-15' });
  const store = context.backupStore;
  const { id: accountId } = await insertAccount(context);
  await store.signIn();
  await setAutomaticBackupMode(context, 'on');
  return {
    context,
    store,
    accountId,
    runDueBackup: () => runAutomaticBackup(context, store, context.connectivity),
    listNames: async () => (await store.list()).map(({ name }) => name),
    getState: () => getBackupState(context.database),
  };
}

test('backUpToDrive names the file after the UTC minute', async () => {
  const { context, store, listNames } = await createDueLedger();
  context.clock.timestamp = '2026-03-14T09:30:12.000Z';

  await backUpToDrive(context, store);

  expect(await listNames()).toEqual(['backup-2026-03-14T09-30.json']);
});

test('backUpToDrive records the backup', async () => {
  const { context, store, getState } = await createDueLedger();

  await backUpToDrive(context, store);

  expect(await getState()).toMatchObject({ lastBackupAt: '2026-03-15T12:00:00.000Z', firstPendingChangeAt: null });
});

test('a change made during the upload stays pending', async () => {
  const { context, store, accountId, getState } = await createDueLedger();
  context.clock.setToday('2026-04-01');
  jest.spyOn(store, 'upload').mockImplementation(async () => void (await insertExpense(context, { accountId })));

  await backUpToDrive(context, store);

  expect(await getState()).toMatchObject({
    revision: 2,
    backedUpRevision: 1,
    firstPendingChangeAt: '2026-04-01T12:00:00.000Z',
  });
});

test('backUpToDrive uploads nothing if the UTF-8 size exceeds the limit', async () => {
  const { context, store, listNames } = await createDueLedger();
  await context.database
    .updateTable('accounts')
    .set({ csvMappingJson: `"${'貯'.repeat(50_000_000)}"` })
    .execute();

  await expect(backUpToDrive(context, store)).rejects.toMatchObject({ kind: 'ledger_too_large' });
  expect(await listNames()).toEqual([]);
});

test.each([
  ['older', 1, { lastBackupAt: '2026-03-16T12:00:00.000Z', firstPendingChangeAt: null }],
  ['newest', 0, { lastBackupAt: '2026-03-15T12:00:00.000Z', firstPendingChangeAt: '2026-03-16T12:00:00.000Z' }],
])(
  'deleteDriveBackup updates lastBackupAt and firstPendingChangeAt after deleting the %s backup',
  async (_, index, expectedState) => {
    const { context, store, getState } = await createDueLedger();
    await backUpToDrive(context, store);
    context.clock.setToday('2026-03-16');
    await backUpToDrive(context, store);

    await deleteDriveBackup(context, store, (await store.list())[index].id);

    expect(await getState()).toMatchObject(expectedState);
  },
);

test('runAutomaticBackup makes at most one backup per local day', async () => {
  const { context, accountId, runDueBackup, listNames } = await createDueLedger();
  context.clock.timeZone = 'America/Los_Angeles';

  for (const timestamp of ['2026-03-15T20:00:00.000Z', '2026-03-16T06:59:00.000Z', '2026-03-16T07:00:00.000Z']) {
    context.clock.timestamp = timestamp;
    await insertExpense(context, { accountId });
    await runDueBackup();
  }

  expect(await listNames()).toEqual(['auto-backup-2026-03-16T07-00.json', 'auto-backup-2026-03-15T20-00.json']);
});

test('runAutomaticBackup skips an unchanged ledger', async () => {
  const { context, runDueBackup, listNames } = await createDueLedger();
  await runDueBackup();
  context.clock.setToday('2026-03-20');

  await runDueBackup();

  expect(await listNames()).toEqual(['auto-backup-2026-03-15T12-00.json']);
});

test('runAutomaticBackup skips an empty ledger', async () => {
  const { context, accountId, runDueBackup, listNames } = await createDueLedger();
  await deleteAccount(context, accountId);

  await runDueBackup();

  expect(await listNames()).toEqual([]);
});

test.each(['not_offered', 'off'] as const)('runAutomaticBackup does nothing in mode %s', async (mode) => {
  const { context, runDueBackup, listNames } = await createDueLedger();
  await setAutomaticBackupMode(context, mode);

  await runDueBackup();

  expect(await listNames()).toEqual([]);
});

test('runAutomaticBackup does nothing while offline', async () => {
  const { context, runDueBackup, listNames } = await createDueLedger();
  context.connectivity.setOffline(true);

  await runDueBackup();

  expect(await listNames()).toEqual([]);
});

test('a backup file does not replace the automatic backup', async () => {
  const { context, runDueBackup, listNames } = await createDueLedger();
  await recordBackup(context, { ...(await createBackupFile(context)), destination: 'file' });

  await runDueBackup();

  expect(await listNames()).toEqual(['auto-backup-2026-03-15T12-00.json']);
});

test('runAutomaticBackup keeps 14 automatic backups and every manual one', async () => {
  const { context, store, accountId, runDueBackup, listNames } = await createDueLedger();
  await backUpToDrive(context, store);

  for (let dayIndex = 0; dayIndex < 16; dayIndex++) {
    context.clock.setToday(addDays('2026-04-01', dayIndex));
    await insertExpense(context, { accountId });
    await runDueBackup();
  }

  expect((await listNames()).slice(13)).toEqual(['auto-backup-2026-04-03T12-00.json', 'backup-2026-03-15T12-00.json']);
});

test('a pruning failure does not fail the automatic backup', async () => {
  const { store, runDueBackup, getState } = await createDueLedger();
  jest.spyOn(store, 'list').mockRejectedValue(new Error('simulated failure'));

  await runDueBackup();

  expect(await getState()).toMatchObject({ firstPendingChangeAt: null, automaticBackupFailureKind: null });
});

test('runAutomaticBackup records a failure', async () => {
  const { store, runDueBackup, getState } = await createDueLedger();
  store.failure = 'drive_full';

  await runDueBackup();

  expect(await getState()).toMatchObject({ automaticBackupFailureKind: 'drive_full', lastBackupAt: null });
});

test('a successful backup clears the recorded failure', async () => {
  const { context, runDueBackup, getState } = await createDueLedger();
  await setAutomaticBackupFailure(context, 'drive_full');

  await runDueBackup();

  expect((await getState()).automaticBackupFailureKind).toBeNull();
});

test.each([
  [null, null],
  ['cancelled', 'unauthorized'],
] as const)('signInToDrive with failure %p leaves the recorded failure %p', async (failure, expectedKind) => {
  const { context, store, runDueBackup, getState } = await createDueLedger();
  await store.signOut();
  await runDueBackup();
  store.failure = failure;

  await signInToDrive(context, store);

  expect((await getState()).automaticBackupFailureKind).toBe(expectedKind);
});

test('signOutOfDrive stops automatic backups', async () => {
  const { context, store, runDueBackup, getState } = await createDueLedger();

  await signOutOfDrive(context, store);
  await runDueBackup();

  expect(await getState()).toMatchObject({ automaticBackupMode: 'not_offered', automaticBackupFailureKind: null });
});
