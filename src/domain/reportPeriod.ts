import {
  addDays,
  addMonths,
  buildDate,
  countDaysBetween,
  getMonthRange,
  getYear,
  type DateRange,
  type IsoDate,
} from './dates';

export const PERIOD_PRESETS = ['this_month', 'last_month', 'this_year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type ReportPeriod = { kind: PeriodPreset } | { kind: 'custom'; range: DateRange };

export function getPeriodRange(period: ReportPeriod, today: IsoDate): DateRange {
  switch (period.kind) {
    case 'this_month':
      return getMonthRange(today);
    case 'last_month':
      return getMonthRange(addMonths(today, -1));
    case 'this_year':
      return { from: buildDate(getYear(today), 1, 1), to: buildDate(getYear(today), 12, 31) };
    case 'custom':
      return period.range;
  }
}

/** Ends a preset period that is in progress at today, or at lastRowDate if the period has a future-dated row. */
export function getChartRange(period: ReportPeriod, today: IsoDate, lastRowDate: IsoDate = today): DateRange {
  const range = getPeriodRange(period, today);
  if (period.kind === 'custom' || range.to < today) return range;
  return { from: range.from, to: lastRowDate > today ? lastRowDate : today };
}

/** A range that ends on the last day of a month still does so after the shift. */
function shiftByMonths({ from, to }: DateRange, monthCount: number): DateRange {
  const shiftedTo = addMonths(to, monthCount);
  const isMonthEnd = to === getMonthRange(to).to;
  return { from: addMonths(from, monthCount), to: isMonthEnd ? getMonthRange(shiftedTo).to : shiftedTo };
}

/** Returns the same span of the previous month or year. For a custom period, as many days directly before range. */
export function getPreviousRange(periodKind: ReportPeriod['kind'], range: DateRange): DateRange {
  if (periodKind !== 'custom') return shiftByMonths(range, periodKind === 'this_year' ? -12 : -1);
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return { from: addDays(range.from, -dayCount), to: addDays(range.from, -1) };
}
