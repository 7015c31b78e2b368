import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { DatedTotal } from '../../domain/cumulativeSeries';
import { buildReportCondition, type ReportFilter } from './reportFilter';
import { buildInnerMonthCondition, selectOuterMonths, sumForKind } from './totalFragments';

/** Returns the total of each date that has a row in filter, in date order. */
export async function getDailyTotals(database: Database, filter: ReportFilter): Promise<DatedTotal[]> {
  const { rows } = await sql<DatedTotal>`
    SELECT date, ${sumForKind(filter.kind)} AS totalMinor FROM reportRows WHERE ${buildReportCondition(filter)}
    GROUP BY date ORDER BY date
  `.execute(database);
  return rows;
}

/** Like getDailyTotals, except that each month between the first and the last has one total, dated its first day. */
export async function getMonthlyTotals(database: Database, filter: ReportFilter): Promise<DatedTotal[]> {
  const { rows } = await sql<DatedTotal>`
    SELECT date, ${sumForKind(filter.kind)} AS totalMinor
    FROM (
      ${selectOuterMonths(filter, 'date')}
      UNION ALL
      SELECT month || '-01', sum(totalMinor) FROM categoryTotals WHERE ${buildInnerMonthCondition(filter)} GROUP BY month
    )
    GROUP BY date ORDER BY date
  `.execute(database);
  return rows;
}
