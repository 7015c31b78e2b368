import * as fc from 'fast-check';
import { createTestContext } from '../../../test/createTestContext';
import { insertAccount, insertExpense } from '../../../test/ledgerFixtures';
import type { Database } from '../../database/tables';
import type { Category } from '../../domain/category';
import { buildDrillDownBars, buildParentBars, getScopeCategoryIds, sumTotals } from '../../domain/categoryBars';
import { addDays } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import type { TransactionInput } from '../../domain/transaction';
import { saveCategory } from '../categories/categoryCommands';
import { getCategoryRowPage, type CategoryRowPage } from './getCategoryRowPage';
import { getChartReport, type ChartRequest } from './getChartReport';
import type { ReportFilter } from './reportFilter';

type Entry = Omit<TransactionInput, 'id' | 'payeeName' | 'checkNumber' | 'memo'> & { isAdjustment: boolean };

const PROPERTY_OPTIONS = { seed: 20260315, numRuns: 30 };
const TODAY = '2026-03-15';
const PRESET_RANGES = {
  this_month: { from: '2026-03-01', to: '2026-03-31' },
  last_month: { from: '2026-02-01', to: '2026-02-28' },
  this_year: { from: '2026-01-01', to: '2026-12-31' },
};
const PARENT_IDS_BY_ID = { a: null, a1: 'a', a2: 'a', b: null, b1: 'b', c: null };
const CATEGORIES: Category[] = Object.entries(PARENT_IDS_BY_ID).map(([id, parentId]) => ({
  id,
  parentId,
  name: id,
  kind: 'expense',
  color: 'blue',
  icon: 'tag',
}));

const accountIdArbitrary = fc.constantFrom('checking', 'savings');
const categoryIdArbitrary = fc.constantFrom(null, ...Object.keys(PARENT_IDS_BY_ID));
const rarelyTrueArbitrary = fc.constantFrom(false, false, false, false, false, true);
const dateArbitrary = fc
  .oneof(fc.integer({ min: -45, max: 20 }), fc.integer({ min: -3650, max: 400 }))
  .map((offsetDays) => addDays(TODAY, offsetDays));

const entryArbitrary: fc.Arbitrary<Entry> = fc
  .record({
    accountId: accountIdArbitrary,
    kind: fc.constantFrom('expense', 'expense', 'income', 'income', 'transfer'),
    isInflow: rarelyTrueArbitrary,
    date: dateArbitrary,
    isVoid: rarelyTrueArbitrary,
    isAdjustment: rarelyTrueArbitrary,
    parts: fc.array(
      fc.record({
        categoryId: categoryIdArbitrary,
        amountMinor: fc.integer({ min: -50_00, max: 200_00 }).filter((amountMinor) => amountMinor !== 0),
        memo: fc.constant(null),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  })
  .map(({ isInflow, parts, ...fields }) => {
    const isTransfer = fields.kind === 'transfer';
    const otherAccountId = fields.accountId === 'checking' ? 'savings' : 'checking';
    return {
      ...fields,
      direction: isInflow || fields.kind === 'income' ? ('inflow' as const) : ('outflow' as const),
      peerAccountId: isTransfer ? otherAccountId : null,
      amountMinor: sumAmounts(parts.map((part) => part.amountMinor)),
      categoryId: !isTransfer && parts.length === 1 ? parts[0].categoryId : null,
      splits: !isTransfer && parts.length > 1 ? parts : [],
    };
  })
  .filter((entry) => entry.amountMinor > 0);

const ledgerArbitrary = fc.array(entryArbitrary, { maxLength: 40, size: 'max' });
const requestArbitrary: fc.Arbitrary<ChartRequest> = fc.record({
  today: fc.constant(TODAY),
  kind: fc.constantFrom('expense', 'income'),
  accountId: fc.oneof(fc.constant(null), accountIdArbitrary),
  period: fc.oneof(
    fc.record({ kind: fc.constantFrom('this_month', 'last_month', 'this_year') }),
    fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
      const [from, to] = dates.toSorted();
      return { kind: 'custom' as const, range: { from, to } };
    }),
  ),
});

/** Sums entries with no SQL and no report code. */
function computeExpectedMinor(
  entries: Entry[],
  request: ChartRequest,
  isCounted: (categoryId: string | null) => boolean = () => true,
) {
  const { from, to } = request.period.kind === 'custom' ? request.period.range : PRESET_RANGES[request.period.kind];
  let totalMinor = 0;
  for (const entry of entries) {
    if (entry.kind !== request.kind || entry.isVoid || entry.isAdjustment) continue;
    if (entry.date < from || entry.date > to) continue;
    if (request.accountId !== null && entry.accountId !== request.accountId) continue;
    const isRefund = entry.kind === 'expense' && entry.direction === 'inflow';
    for (const part of entry.splits.length > 0 ? entry.splits : [entry]) {
      if (isCounted(part.categoryId)) totalMinor += isRefund ? -part.amountMinor : part.amountMinor;
    }
  }
  return totalMinor;
}

async function createLedger(entries: Entry[]) {
  const context = await createTestContext({ today: TODAY });
  for (const id of ['checking', 'savings']) await insertAccount(context, { id, name: id });
  for (const category of CATEGORIES) await saveCategory(context, category);
  for (const { isAdjustment, ...fields } of entries) {
    const { id } = await insertExpense(context, fields);
    if (!isAdjustment) continue;
    await context.database.updateTable('transactions').set({ isAdjustment: 1 }).where('id', '=', id).execute();
  }
  return context.database;
}

/** Reads every page of the transaction list, two rows at a time. */
async function sumListedRows(database: Database, filter: ReportFilter, categoryIds: (string | null)[]) {
  let totalMinor = 0;
  let page: CategoryRowPage | undefined;
  do {
    page = await getCategoryRowPage(database, { filter, categoryIds, cursor: page?.nextCursor, pageSize: 2 });
    for (const row of page.rows) totalMinor += filter.kind === 'expense' ? -row.signedShareMinor : row.signedShareMinor;
  } while (page.nextCursor !== null);
  return totalMinor;
}

test('the total, the sum of the bars and the end of the line equal the expected total', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, requestArbitrary, async (entries, request) => {
    const report = await getChartReport(await createLedger(entries), request);

    const expectedMinor = computeExpectedMinor(entries, request);
    expect(report.totalMinor).toBe(expectedMinor);
    expect(sumTotals(buildParentBars(report.categoryTotals, CATEGORIES))).toBe(expectedMinor);
    expect(report.cumulativeSeries.at(-1).totalMinor).toBe(expectedMinor);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('each bar, its drill-down and its transactions equal the expected total of its categories', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, requestArbitrary, async (entries, request) => {
    const database = await createLedger(entries);
    const { filter, categoryTotals } = await getChartReport(database, request);

    for (const { categoryId, totalMinor } of buildParentBars(categoryTotals, CATEGORIES)) {
      const expectedMinor = computeExpectedMinor(entries, request, (id) => (PARENT_IDS_BY_ID[id] ?? id) === categoryId);
      const categoryIds = getScopeCategoryIds(CATEGORIES, { categoryId, includesSubcategories: true });
      const childBars = buildDrillDownBars(categoryTotals, categoryIds);
      expect(totalMinor).toBe(expectedMinor);
      expect(sumTotals(childBars)).toBe(expectedMinor);
      expect(await sumListedRows(database, filter, categoryIds)).toBe(expectedMinor);

      for (const childBar of childBars) {
        const expectedChildMinor = computeExpectedMinor(entries, request, (id) => id === childBar.categoryId);
        expect(childBar.totalMinor).toBe(expectedChildMinor);
        expect(await sumListedRows(database, filter, [childBar.categoryId])).toBe(expectedChildMinor);
      }
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
