import type { Database } from '../../database/tables';
import type { CategoryKind } from '../../domain/category';
import { sumTotals, type CategoryTotal } from '../../domain/categoryBars';
import { buildCumulativeSeries, isSampledMonthly, type DatedTotal } from '../../domain/cumulativeSeries';
import type { DateRange, IsoDate } from '../../domain/dates';
import { getChartRange, getPeriodRange, getPreviousRange, type ReportPeriod } from '../../domain/reportPeriod';
import { getDailyTotals, getMonthlyTotals } from './datedTotals';
import { getCategoryTotals } from './getCategoryTotals';
import type { ReportFilter } from './reportFilter';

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

export async function getChartReport(database: Database, request: ChartRequest): Promise<ChartReport> {
  const { kind, accountId, period, today } = request;
  const periodRange = getPeriodRange(period, today);
  const getDatedTotals = isSampledMonthly(periodRange) ? getMonthlyTotals : getDailyTotals;
  const datedTotals = await getDatedTotals(database, { kind, accountId, range: periodRange });
  const filter = { kind, accountId, range: getChartRange(period, today, datedTotals.at(-1)?.date) };
  const totalMinor = sumTotals(datedTotals);
  const previousRange = getPreviousRange(period.kind, filter.range);
  const previousTotals = await getMonthlyTotals(database, { ...filter, range: previousRange });

  return {
    filter,
    totalMinor,
    categoryTotals: await getCategoryTotals(database, filter),
    cumulativeSeries: buildCumulativeSeries(datedTotals, filter.range),
    previousRange,
    changeMinor: previousTotals.length === 0 ? null : totalMinor - sumTotals(previousTotals),
  };
}
