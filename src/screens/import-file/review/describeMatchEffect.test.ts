import { createCheckingLedger } from '../../../../test/createTestContext';
import { buildOfx, previewImport } from '../../../../test/importFixtures';
import { insertExpense } from '../../../../test/ledgerFixtures';
import { describeMatchEffect } from './describeMatchEffect';

test.each([
  [false, '-10.00', 'Yours will be marked cleared'],
  [false, '-11.00', 'Yours gets the file’s amount'],
  [true, '-10.00', 'Yours stays as it is'],
])('describeMatchEffect for isCleared %s and file amount %s returns "%s"', async (isCleared, amount, expectedText) => {
  const { context, accountId } = await createCheckingLedger();
  const status = isCleared ? 'cleared' : undefined;
  await insertExpense(context, { accountId, date: '2026-03-04', payeeName: 'Cafe', amountMinor: 10_00, status });

  const { rows } = await previewImport(context, accountId, buildOfx([`2026-03-05,CAFE,${amount}`]));

  expect(rows.map(describeMatchEffect)).toEqual([expectedText]);
});
