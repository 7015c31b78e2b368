import { createCheckingLedger } from '../../../test/createTestContext';
import { insertExpense } from '../../../test/ledgerFixtures';
import { getCategoryRowPage } from './getCategoryRowPage';

describe('a category with one row in each of 20 years', () => {
  const dates = Array.from({ length: 20 }, (_, index) => `${2025 - index}-06-15`);
  const filter = { kind: 'expense', accountId: null, range: { from: '2000-01-01', to: '2026-12-31' } } as const;
  let database;

  const getPage = (cursor = null) => getCategoryRowPage(database, { filter, categoryIds: [null], cursor });

  beforeAll(async () => {
    const { context, accountId } = await createCheckingLedger();
    for (const date of dates) await insertExpense(context, { accountId, date });
    database = context.database;
  });

  test('the first page ends after 12 months that have a row', async () => {
    expect((await getPage()).rows.map((row) => row.date)).toEqual(dates.slice(0, 12));
  });

  test('the second page has the remaining rows and is the last', async () => {
    const page = await getPage((await getPage()).nextCursor);

    expect(page).toMatchObject({ rows: dates.slice(12).map((date) => ({ date })), nextCursor: null });
  });
});
