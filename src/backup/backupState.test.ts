import { createBackupContext } from '../../test/backupFixtures';
import { insertAccount, insertExpense } from '../../test/ledgerFixtures';
import { deleteAccount } from '../ledger/accounts/accountCommands';
import { dismissBackupNotice, getBackupState, getOverdueDayCount, recordBackup } from './backupState';
import { createBackupFile } from './createBackupFile';

/** Returns a ledger whose first change is dated March 1. */
async function createChangedLedger() {
  const context = await createBackupContext({ today: '2026-03-01' });
  const { id: accountId } = await insertAccount(context);

  async function getOverdueDayCountOn(date: string) {
    context.clock.setToday(date);
    return getOverdueDayCount(await getBackupState(context.database), context.clock);
  }

  return { context, accountId, getOverdueDayCountOn };
}

test('getOverdueDayCount starts 30 days after the oldest pending change', async () => {
  const { context, accountId, getOverdueDayCountOn } = await createChangedLedger();
  context.clock.setToday('2026-03-20');
  await insertExpense(context, { accountId });

  expect(await getOverdueDayCountOn('2026-03-30')).toBeNull();
  expect(await getOverdueDayCountOn('2026-03-31')).toBe(30);
});

test('getOverdueDayCount is null for a ledger that has not changed since a backup file', async () => {
  const { context, getOverdueDayCountOn } = await createChangedLedger();

  await recordBackup(context, { ...(await createBackupFile(context)), destination: 'file' });

  expect(await getOverdueDayCountOn('2027-03-01')).toBeNull();
});

test('getOverdueDayCount is null for an empty ledger', async () => {
  const { context, accountId, getOverdueDayCountOn } = await createChangedLedger();

  await deleteAccount(context, accountId);

  expect(await getOverdueDayCountOn('2027-03-01')).toBeNull();
});

test('a dismissal lasts 30 days', async () => {
  const { context, getOverdueDayCountOn } = await createChangedLedger();
  context.clock.setToday('2026-04-01');

  await dismissBackupNotice(context);

  expect(await getOverdueDayCountOn('2026-04-30')).toBeNull();
  expect(await getOverdueDayCountOn('2026-05-01')).toBe(61);
});
