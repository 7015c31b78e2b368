import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`, with no time and no zone. String order equals date order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** Returns midnight UTC of date, as a Date whose getters and setters use UTC. */
function toUtcDate(date: IsoDate): Date {
  return new UTCDateMini(Date.parse(date));
}

function toIsoDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}

/** Joins the parts without validating them. month is 1 to 12. */
export function buildDate(year: number, month: number, day: number): IsoDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isValidDate(text: string): boolean {
  const epochMs = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(epochMs) && new Date(epochMs).getUTCDate() === getDayOfMonth(text);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** Clamps the day to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonthsToDate(toUtcDate(date), monthCount));
}

/** Returns a negative number if to precedes from. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: IsoDate): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function countDaysInMonth(date: IsoDate): number {
  // Date.UTC counts months from 0, and day 0 is the last day of the previous month.
  return new Date(Date.UTC(getYear(date), getMonth(date), 0)).getUTCDate();
}

export function getMonthRange(date: IsoDate): DateRange {
  return { from: `${getMonthKey(date)}-01`, to: `${getMonthKey(date)}-${countDaysInMonth(date)}` };
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns the number of days that precede date in a week that starts on firstWeekday. */
export function getIndexInWeek(date: IsoDate, firstWeekday: number): number {
  return (getWeekday(date) - firstWeekday + 7) % 7;
}
