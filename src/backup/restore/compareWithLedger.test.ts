import { createBackupContext, VERSION_1_TEXT } from '../../../test/backupFixtures';
import { insertAccount } from '../../../test/ledgerFixtures';
import { parseBackup } from '../format/parseBackup';
import { compareWithLedger } from './compareWithLedger';

test('compareWithLedger summarizes the backup and the ledger', async () => {
  const context = await createBackupContext();
  await insertAccount(context);

  expect(await compareWithLedger(context.database, parseBackup(VERSION_1_TEXT))).toEqual({
    backupCreatedAt: '2026-03-14T09:30:12.000Z',
    backup: { accountCount: 3, transactionCount: 8, ruleCount: 2, latestDate: '2026-03-04' },
    ledger: { accountCount: 1, transactionCount: 0, ruleCount: 0, latestDate: null },
  });
});
