import { addDays, countDaysBetween, getMonthRange, type DateRange, type IsoDate } from './dates';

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

/** Returns both ends of range, and each last day of a month between them. */
function sampleMonthEnds({ from, to }: DateRange): IsoDate[] {
  const getNextMonthEnd = (date: IsoDate): IsoDate => getMonthRange(addDays(date, 1)).to;
  const dates = [from];
  for (let date = getNextMonthEnd(from); date < to; date = getNextMonthEnd(date)) dates.push(date);
  return [...dates, to];
}

/** A range of more than two years has one point per month, so its series needs no daily totals. */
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
