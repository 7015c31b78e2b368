import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { CategoryTotal } from '../../domain/categoryBars';
import type { ReportFilter } from './reportFilter';
import { buildInnerMonthCondition, selectOuterMonths, sumForKind } from './totalFragments';

/** Listing the keys lets SQLite seek the months of each in categoryTotalsByCategory instead of sorting them. */
const ALL_CATEGORY_KEYS = sql`(SELECT id FROM categories UNION ALL SELECT '')`;

/** Returns the total of each category that has a row or split part in filter. A parent's excludes its subcategories. */
export async function getCategoryTotals(database: Database, filter: ReportFilter): Promise<CategoryTotal[]> {
  const { rows } = await sql<CategoryTotal>`
    SELECT nullif(categoryKey, '') AS categoryId, ${sumForKind(filter.kind)} AS totalMinor
    FROM (
      ${selectOuterMonths(filter, 'categoryKey')}
      UNION ALL
      SELECT categoryKey, sum(totalMinor) FROM categoryTotals
      WHERE ${buildInnerMonthCondition(filter)} AND categoryKey IN ${ALL_CATEGORY_KEYS} GROUP BY categoryKey
    )
    GROUP BY categoryKey
  `.execute(database);
  return rows;
}
