import {
  addDays,
  buildDate,
  countDaysBetween,
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getWeekday,
  getYear,
  type IsoDate,
} from './dates';

export const FREQUENCIES = [
  'daily',
  'weekly',
  'biweekly',
  'semimonthly',
  'monthly',
  'quarterly',
  'semiannual',
  'yearly',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MONTHLY_PATTERNS = ['day_of_month', 'last_day', 'nth_weekday', 'last_weekday'] as const;
export type MonthlyPattern = (typeof MONTHLY_PATTERNS)[number];

export const WEEKEND_SHIFTS = ['none', 'previous_friday', 'next_monday'] as const;
export type WeekendShift = (typeof WEEKEND_SHIFTS)[number];

export interface Schedule {
  frequency: Frequency;
  startDate: IsoDate;
  /** Inclusive, and compared with a date before its weekend shift. */
  endDate: IsoDate | null;
  /** Day of the month, 1 to 31, clamped in shorter months. */
  anchorDay: number;
  /** The other day of a semimonthly schedule; otherwise null. */
  secondAnchorDay: number | null;
  /** The weekday patterns take their weekday and ordinal from startDate. */
  monthlyPattern: MonthlyPattern;
  weekendShift: WeekendShift;
}

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

const INTERVALS: Record<Frequency, { unit: 'day' | 'month'; count: number }> = {
  daily: { unit: 'day', count: 1 },
  weekly: { unit: 'day', count: 7 },
  biweekly: { unit: 'day', count: 14 },
  semimonthly: { unit: 'month', count: 1 },
  monthly: { unit: 'month', count: 1 },
  quarterly: { unit: 'month', count: 3 },
  semiannual: { unit: 'month', count: 6 },
  yearly: { unit: 'month', count: 12 },
};

/** Day offsets by weekday: 6 is Saturday and 0 is Sunday. */
const WEEKEND_OFFSETS: Record<WeekendShift, Record<number, number>> = {
  none: {},
  previous_friday: { 6: -1, 0: -2 },
  next_monday: { 6: 2, 0: 1 },
};

export const MAX_WEEKEND_SHIFT_DAY_COUNT = 2;

/** Returns a schedule that repeats from startDate without an end or a weekend shift. */
export function createSchedule(frequency: Frequency, startDate: IsoDate): Schedule {
  return {
    frequency,
    startDate,
    endDate: null,
    anchorDay: getDayOfMonth(startDate),
    secondAnchorDay: null,
    monthlyPattern: 'day_of_month',
    weekendShift: 'none',
  };
}

export function hasMonthlyPattern(frequency: Frequency): boolean {
  return INTERVALS[frequency].unit === 'month' && frequency !== 'semimonthly';
}

export function applyWeekendShift(date: IsoDate, weekendShift: WeekendShift): IsoDate {
  const offset = WEEKEND_OFFSETS[weekendShift][getWeekday(date)];
  return offset === undefined ? date : addDays(date, offset);
}

/** Returns 3 for the third Wednesday of a month. */
export function getWeekdayOrdinal(date: IsoDate): number {
  return Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
}

/** Counts the months since January of year 0. */
function getMonthIndex(date: IsoDate): number {
  return getYear(date) * MONTHS_PER_YEAR + getMonth(date) - 1;
}

function buildDateInMonth(monthIndex: number, day: number): IsoDate {
  return buildDate(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1, day);
}

/** Returns the day of the month of the weekday with ordinal, or of the last such weekday if the month has fewer. */
function getDayOfWeekday(monthStart: IsoDate, weekday: number, ordinal: number): number {
  const firstDay = 1 + ((weekday - getWeekday(monthStart) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const laterWeekCount = Math.floor((countDaysInMonth(monthStart) - firstDay) / DAYS_PER_WEEK);
  return firstDay + Math.min(ordinal - 1, laterWeekCount) * DAYS_PER_WEEK;
}

/** Returns the days on which schedule falls in the month that begins on monthStart, ascending. */
function getScheduledDays(schedule: Schedule, monthStart: IsoDate): number[] {
  const { anchorDay, secondAnchorDay, startDate } = schedule;
  const lastDay = countDaysInMonth(monthStart);
  if (schedule.frequency === 'semimonthly' && secondAnchorDay !== null) {
    return [anchorDay, secondAnchorDay].map((day) => Math.min(day, lastDay)).sort((left, right) => left - right);
  }
  switch (schedule.monthlyPattern) {
    case 'day_of_month':
      return [Math.min(anchorDay, lastDay)];
    case 'last_day':
      return [lastDay];
    case 'nth_weekday':
      return [getDayOfWeekday(monthStart, getWeekday(startDate), getWeekdayOrdinal(startDate))];
    case 'last_weekday':
      return [getDayOfWeekday(monthStart, getWeekday(startDate), Infinity)];
  }
}

function findDateByMonths(schedule: Schedule, from: IsoDate, monthCount: number): IsoDate {
  const firstMonthIndex = getMonthIndex(schedule.startDate);
  const periodCount = Math.ceil((getMonthIndex(from) - firstMonthIndex) / monthCount);
  for (let monthIndex = firstMonthIndex + periodCount * monthCount; ; monthIndex += monthCount) {
    const days = getScheduledDays(schedule, buildDateInMonth(monthIndex, 1));
    const date = days.map((day) => buildDateInMonth(monthIndex, day)).find((candidate) => candidate >= from);
    if (date !== undefined) return date;
  }
}

/**
 * Returns the first date of schedule that is on or after date, ignoring endDate and weekendShift.
 * It derives from startDate and the anchors, so a clamped or shifted date never affects a later one.
 */
export function getScheduledDateOnOrAfter(schedule: Schedule, date: IsoDate): IsoDate {
  const { startDate } = schedule;
  const from = date > startDate ? date : startDate;
  const { unit, count } = INTERVALS[schedule.frequency];
  if (unit === 'month') return findDateByMonths(schedule, from, count);
  return addDays(startDate, Math.ceil(countDaysBetween(startDate, from) / count) * count);
}

export function getScheduledDateAfter(schedule: Schedule, date: IsoDate): IsoDate {
  return getScheduledDateOnOrAfter(schedule, addDays(date, 1));
}

export function isAfterEndDate({ endDate }: Schedule, scheduledDate: IsoDate): boolean {
  return endDate !== null && scheduledDate > endDate;
}
