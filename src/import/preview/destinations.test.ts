import { createTestContext } from '../../../test/createTestContext';
import { joinLines, previewImport } from '../../../test/importFixtures';

test.each([
  ['oldest first', ['2026-03-04,Cafe,-5.00,95.00', '2026-03-04,Tram,-3.00,92.00']],
  ['newest first', ['2026-03-04,Tram,-3.00,92.00', '2026-03-04,Cafe,-5.00,95.00']],
  ['newest first with an amount owed', ['2026-03-04,Tram,-3.00,108.00', '2026-03-04,Cafe,-5.00,105.00']],
])('the balance column orders the rows of a one-day file that is %s', async (_, lines) => {
  const content = joinLines('Date,Payee,Amount,Balance', ...lines);

  const { rows } = await previewImport(await createTestContext(), [{ kind: 'new' }], content, {
    positiveDirection: 'inflow',
  });

  expect(rows.map((row) => row.payeeName)).toEqual(['Cafe', 'Tram']);
});
