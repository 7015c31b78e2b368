import type { Database } from '../../database/tables';
import type { CategoryKind } from '../../domain/category';
import { sumTotals, type CategoryTotal } from '../../domain/categoryBars';
import { buildCumulativeSeries, type DatedTotal } from '../../domain/cumulativeSeries';
import type { DateRange, IsoDate } from '../../domain/dates';
import { getChartRange, getPeriodRange, getPreviousRange, type ReportPeriod } from '../../domain/reportPeriod';
import { getCategoryTotals } from './getCategoryTotals';
import { selectReportRows, sumForKind, type ReportFilter } from './reportFilter';

export interface ChartRequest {
  kind: CategoryKind;
  accountId: string | null;
  period: ReportPeriod;
  today: IsoDate;
}

export interface ChartReport {
  /** Selects exactly the rows that the report sums. Its range is the one to display. */
  filter: ReportFilter;
  totalMinor: number;
  /** Empty if the period has no rows. */
  categoryTotals: CategoryTotal[];
  cumulativeSeries: DatedTotal[];
  previousRange: DateRange;
  /** totalMinor less the total of previousRange, or null if previousRange has no rows. */
  changeMinor: number | null;
}

function getDailyTotals(database: Database, filter: ReportFilter): Promise<DatedTotal[]> {
  return selectReportRows(database, filter)
    .select(['date', sumForKind(filter.kind).as('totalMinor')])
    .groupBy('date')
    .orderBy('date')
    .execute();
}

/** Returns null if filter selects no rows. */
async function getTotalMinor(database: Database, filter: ReportFilter): Promise<number | null> {
  const query = selectReportRows(database, filter).select(sumForKind(filter.kind).as('totalMinor'));
  return (await query.executeTakeFirstOrThrow()).totalMinor;
}

export async function getChartReport(database: Database, request: ChartRequest): Promise<ChartReport> {
  const { kind, accountId, period, today } = request;
  const dailyTotals = await getDailyTotals(database, { kind, accountId, range: getPeriodRange(period, today) });
  const filter = { kind, accountId, range: getChartRange(period, today, dailyTotals.at(-1)?.date) };
  const totalMinor = sumTotals(dailyTotals);
  const previousRange = getPreviousRange(period.kind, filter.range);
  const previousTotalMinor = await getTotalMinor(database, { ...filter, range: previousRange });

  return {
    filter,
    totalMinor,
    categoryTotals: await getCategoryTotals(database, filter),
    cumulativeSeries: buildCumulativeSeries(dailyTotals, filter.range),
    previousRange,
    changeMinor: previousTotalMinor === null ? null : totalMinor - previousTotalMinor,
  };
}
