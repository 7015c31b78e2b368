import { addDays, countDaysBetween, type DateRange, type IsoDate } from './dates';

/** One point per day of a leap year, which is more than a phone's chart has room to draw. */
const MAX_POINT_COUNT = 366;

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

/** Returns the sum of dailyTotals, which must be in date order, through each sampled date of range. */
export function buildCumulativeSeries(dailyTotals: readonly DatedTotal[], range: DateRange): DatedTotal[] {
  const days = dailyTotals.values();
  let nextDay = days.next().value;
  let totalMinor = 0;
  return sampleDates(range).map((date) => {
    while (nextDay !== undefined && nextDay.date <= date) {
      totalMinor += nextDay.totalMinor;
      nextDay = days.next().value;
    }
    return { date, totalMinor };
  });
}
