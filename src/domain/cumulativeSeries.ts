import { addDays, countDaysBetween, getMonthRange, type DateRange, type IsoDate } from './dates';

/** One point per day of a leap year, which is more than a phone's chart has room to draw. */
const MAX_POINT_COUNT = 366;
/** The chart rounds positions to two pixels, which shows as ripples when month ends are any closer. */
const MAX_MONTH_END_COUNT = 60;

export interface DatedTotal {
  date: IsoDate;
  totalMinor: number;
}

/** Returns every date of range, or MAX_POINT_COUNT evenly spaced ones that include both ends. */
function sampleDates({ from, to }: DateRange): IsoDate[] {
  const spanDays = countDaysBetween(from, to);
  const pointCount = Math.min(spanDays + 1, MAX_POINT_COUNT);
  const stepDays = spanDays / Math.max(pointCount - 1, 1);
  return Array.from({ length: pointCount }, (_, index) => addDays(from, Math.round(index * stepDays)));
}

/** Returns both ends of range, and at most MAX_MONTH_END_COUNT evenly spaced month ends between them. */
function sampleMonthEnds({ from, to }: DateRange): IsoDate[] {
  const getNextMonthEnd = (date: IsoDate): IsoDate => getMonthRange(addDays(date, 1)).to;
  const monthEnds = [];
  for (let date = getNextMonthEnd(from); date < to; date = getNextMonthEnd(date)) monthEnds.push(date);
  const stepMonths = Math.ceil(monthEnds.length / MAX_MONTH_END_COUNT);
  return [from, ...monthEnds.filter((_, index) => (index + 1) % stepMonths === 0), to];
}

/** A range of more than two years is sampled at month ends, so its series needs no daily totals. */
export function isSampledMonthly({ from, to }: DateRange): boolean {
  return countDaysBetween(from, to) >= 2 * MAX_POINT_COUNT;
}

/** Returns the sum of datedTotals, which must be in date order, through each sampled date of range. */
export function buildCumulativeSeries(datedTotals: readonly DatedTotal[], range: DateRange): DatedTotal[] {
  const dates = isSampledMonthly(range) ? sampleMonthEnds(range) : sampleDates(range);
  const days = datedTotals.values();
  let nextDay = days.next().value;
  let totalMinor = 0;
  return dates.map((date) => {
    while (nextDay !== undefined && nextDay.date <= date) {
      totalMinor += nextDay.totalMinor;
      nextDay = days.next().value;
    }
    return { date, totalMinor };
  });
}
