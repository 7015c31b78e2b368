import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { CategoryTotal } from '../../domain/categoryBars';
import { selectReportRows, sumForKind, type ReportFilter } from './reportFilter';

/** A split part with the sign of its row, or the whole row if it has no parts. */
const SIGNED_PART_AMOUNT = sql`coalesce(splits.amountMinor * sign(signedAmountMinor), signedAmountMinor)`;

/** Returns the total of each category that has a row or split part in filter. A parent's excludes its subcategories. */
export function getCategoryTotals(database: Database, filter: ReportFilter): Promise<CategoryTotal[]> {
  const rows = selectReportRows(database, filter);
  // IN, unlike IS NOT NULL, reads one range of transactionsByCategory per category, so GROUP BY needs no sort.
  const categorizedTotals = rows
    .where('categoryId', 'in', database.selectFrom('categories').select('id'))
    .select(['categoryId', sumForKind(filter.kind).as('totalMinor')])
    .groupBy('categoryId');
  // Only a row without a category can be split.
  const splitAndUncategorizedTotals = rows
    .leftJoin('splits', 'splits.transactionId', 'transactions.id')
    .where('transactions.categoryId', 'is', null)
    .select(['splits.categoryId', sumForKind(filter.kind, SIGNED_PART_AMOUNT).as('totalMinor')])
    .groupBy('splits.categoryId');

  return database
    .selectFrom(categorizedTotals.unionAll(splitAndUncategorizedTotals).as('totals'))
    .select(['categoryId', sql<number>`sum(totalMinor)`.as('totalMinor')])
    .groupBy('categoryId')
    .execute();
}
