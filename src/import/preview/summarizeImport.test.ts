import { createCheckingLedger, createTestContext } from '../../../test/createTestContext';
import { buildOfx, previewImport } from '../../../test/importFixtures';
import { insertAccount, insertExpense } from '../../../test/ledgerFixtures';
import { changeDecisions } from './importPreview';
import { summarizeImport } from './summarizeImport';

async function createPreview() {
  const context = await createTestContext();
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00, openingDate: '2026-03-02' });
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 5_00, date: '2026-03-04' });
  await insertExpense(context, { accountId, payeeName: 'Outstanding', amountMinor: 7_00, date: '2026-03-04' });
  await insertExpense(context, {
    accountId,
    payeeName: 'Later',
    amountMinor: 30_00,
    date: '2026-03-11',
    status: 'cleared',
  });
  const file = buildOfx(['2026-03-01,FEE,-2.00', '2026-03-05,CAFE,-5.00'], { closingBalance: '2026-03-10,93.00' });
  return previewImport(context, accountId, file);
}

test('the balance check counts matched and new rows, but no uncleared or later row', async () => {
  const { preview } = await createPreview();

  expect(summarizeImport(preview, new Map()).balanceChecks).toMatchObject([
    { clearedBalanceMinor: 93_00, differenceMinor: 0 },
  ]);
});

test('skipping a row makes the balance differ by its amount', async () => {
  const { preview, rows } = await createPreview();

  const summary = summarizeImport(preview, changeDecisions(new Map(), [rows[0]], { action: 'skip' }));

  expect(summary).toMatchObject({ addedCount: 0, clearedCount: 1, balanceChecks: [{ differenceMinor: 2_00 }] });
});

test('a new row before the opening date is reported', async () => {
  const { preview } = await createPreview();

  expect(summarizeImport(preview, new Map()).rowsBeforeOpening).toMatchObject([{ payeeName: 'Fee' }]);
});

test('an accepted suggestion with another amount counts as a correction', async () => {
  const { context, accountId } = await createCheckingLedger();
  await insertExpense(context, { accountId, payeeName: 'Cafe', amountMinor: 20_00, date: '2026-03-04' });
  const { preview, rows } = await previewImport(context, accountId, buildOfx(['2026-03-05,CAFE,-23.00']));

  const summary = summarizeImport(preview, changeDecisions(new Map(), rows, { action: 'match' }));

  expect(summary).toMatchObject({ addedCount: 0, correctedCount: 1 });
});
