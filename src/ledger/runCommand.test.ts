import { createTestContext } from '../../test/createTestContext';
import { getBalanceMinor, insertAccount, insertExpense } from '../../test/ledgerFixtures';
import { runCommand } from './runCommand';

const selectBackupStateRow = (context) => context.database.selectFrom('backupState').selectAll().executeTakeFirst();

test('runCommand records the time of the first pending change', async () => {
  const context = await createTestContext({ today: '2026-03-01' });
  await insertAccount(context);
  context.clock.setToday('2026-03-09');

  await insertAccount(context, { name: 'Savings' });

  expect(await selectBackupStateRow(context)).toMatchObject({
    revision: 2,
    firstPendingChangeAt: '2026-03-01T12:00:00.000Z',
  });
});

test('runCommand keeps the revision when write changes no row', async () => {
  const context = await createTestContext();

  await runCommand(context, (database) => database.deleteFrom('accounts').execute());

  expect(await selectBackupStateRow(context)).toMatchObject({ revision: 0, firstPendingChangeAt: null });
});

test('a failed command does not roll back a concurrent one', async () => {
  const context = await createTestContext();
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00 });

  await Promise.allSettled([
    runCommand(context, async (database) => {
      await database.updateTable('accounts').set({ openingBalanceMinor: 0 }).execute();
      throw new Error('simulated failure');
    }),
    insertExpense(context, { accountId, amountMinor: 10_00 }),
  ]);

  expect(await getBalanceMinor(context, accountId)).toBe(90_00);
});
