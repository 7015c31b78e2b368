import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { CategoryTotal } from '../../domain/categoryBars';
import type { ReportFilter } from './reportFilter';
import { buildInnerMonthCondition, selectOuterMonths, sumForKind } from './totalFragments';

/** Returns the total of each category that has a row or split part in filter. A parent's excludes its subcategories. */
export async function getCategoryTotals(database: Database, filter: ReportFilter): Promise<CategoryTotal[]> {
  const { rows } = await sql<CategoryTotal>`
    SELECT nullif(categoryKey, '') AS categoryId, ${sumForKind(filter.kind)} AS totalMinor
    FROM (
      ${selectOuterMonths(filter, 'categoryKey')}
      UNION ALL
      SELECT categoryKey, totalMinor FROM categoryTotals WHERE ${buildInnerMonthCondition(filter)}
    )
    GROUP BY categoryKey
  `.execute(database);
  return rows;
}
