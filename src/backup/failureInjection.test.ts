import {
  createBackupContext,
  dumpDatabase,
  restoreText,
  UPLOAD_FAILURES,
  VERSION_1_TEXT,
} from '../../test/backupFixtures';
import { createNodeConnection } from '../../test/createNodeConnection';
import { insertAccount, insertExpense } from '../../test/ledgerFixtures';
import type { SqlConnection } from '../database/SqlConnection';
import { backUpToDrive } from './driveBackups';

/** Returns a ledger with a snapshot and a signed-in drive, on a connection whose statements can be made to fail. */
async function createFailingLedger() {
  const connection = createNodeConnection();
  let statementsUntilFailure = Infinity;

  function countStatement() {
    if (statementsUntilFailure-- === 0) throw new Error('injected failure');
  }

  const failingConnection: SqlConnection = {
    ...connection,
    async executeQuery(sql, parameters) {
      // Setting a pragma performs no I/O, so it cannot fail.
      if (!sql.startsWith('PRAGMA')) countStatement();
      return connection.executeQuery(sql, parameters);
    },
    async executeScript(sql) {
      countStatement();
      return connection.executeScript(sql);
    },
  };
  const context = await createBackupContext({ connection: failingConnection });
  await insertExpense(context, { accountId: (await insertAccount(context)).id });
  await context.fileStorage.writeSnapshot('snapshot-1-0.json', [VERSION_1_TEXT]);
  await context.backupStore.signIn();

  const getLocalState = async () => ({
    tables: await dumpDatabase(context),
    foreignKeys: await connection.executeQuery('PRAGMA foreign_keys', []),
    snapshots: [...context.fileStorage.snapshots],
  });

  /** Fails the first statement of operation, then the second, and so on. Returns the local state after each failure. */
  async function failEachStatement(operation: () => Promise<void>) {
    const states = [];
    for (;;) {
      statementsUntilFailure = states.length;
      const [result] = await Promise.allSettled([operation()]);
      if (statementsUntilFailure >= 0) return states;
      expect(result.status).toBe('rejected');
      states.push(await getLocalState());
    }
  }

  return { context, connection, getLocalState, failEachStatement, expectedState: await getLocalState() };
}

test('a failure at any statement of a restore leaves local data unchanged', async () => {
  const { context, failEachStatement, expectedState } = await createFailingLedger();

  const states = await failEachStatement(() => restoreText(context, VERSION_1_TEXT));

  expect(states.length).toBeGreaterThan(50);
  for (const state of states) expect(state).toEqual(expectedState);
});

test('a failure at any statement of a backup leaves local data unchanged', async () => {
  const { context, failEachStatement, expectedState } = await createFailingLedger();

  const states = await failEachStatement(() => backUpToDrive(context, context.backupStore));

  expect(states.length).toBeGreaterThan(10);
  for (const state of states) expect(state).toEqual(expectedState);
});

test.each(UPLOAD_FAILURES)('an upload that fails with kind %s leaves local data unchanged', async (kind) => {
  const { context, getLocalState, expectedState } = await createFailingLedger();
  context.backupStore.failure = kind;

  await expect(backUpToDrive(context, context.backupStore)).rejects.toMatchObject({ kind });

  expect(await getLocalState()).toEqual(expectedState);
});

test('a failed snapshot leaves local data unchanged', async () => {
  const { context, getLocalState, expectedState } = await createFailingLedger();
  context.fileStorage.isFull = true;

  await expect(restoreText(context, VERSION_1_TEXT)).rejects.toMatchObject({ kind: 'snapshot_failed' });

  expect(await getLocalState()).toEqual(expectedState);
});

test('a database that fills during a restore leaves local data unchanged', async () => {
  const { context, connection, getLocalState, expectedState } = await createFailingLedger();
  await connection.executeScript('PRAGMA max_page_count = 1');
  const largeText = VERSION_1_TEXT.replace('Second line', 'x'.repeat(200_000));

  await expect(restoreText(context, largeText)).rejects.toMatchObject({ kind: 'disk_full' });

  expect(await getLocalState()).toEqual(expectedState);
});
