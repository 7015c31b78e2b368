import type { z } from 'zod';
import { getDayOfMonth, type IsoDate } from '../../domain/dates';
import {
  createSchedule,
  getScheduledDateOnOrAfter,
  getWeekdayOrdinal,
  hasMonthlyPattern,
  isAfterEndDate,
  type MonthlyPattern,
  type Schedule,
} from '../../domain/schedule';

export const LAST_ANCHOR_DAY = 31;
const MID_MONTH_DAY = 15;
const SHORTEST_MONTH_LENGTH = 28;
const MAX_WEEKDAY_ORDINAL = 4;

/** The form state of a Schedule. The transaction and recurring forms extend it. */
export interface ScheduleFormValues extends Pick<
  Schedule,
  'frequency' | 'endDate' | 'monthlyPattern' | 'weekendShift'
> {
  /** The start date. */
  date: IsoDate;
  /** Null until the user picks a day; the days then follow date. */
  semimonthlyDays: [number, number] | null;
}

export function toScheduleFormValues(schedule: Schedule): ScheduleFormValues {
  const { frequency, startDate, endDate, anchorDay, secondAnchorDay, monthlyPattern, weekendShift } = schedule;
  return {
    frequency,
    date: startDate,
    endDate,
    monthlyPattern,
    weekendShift,
    semimonthlyDays: secondAnchorDay === null ? null : [anchorDay, secondAnchorDay],
  };
}

/** Defaults to the day of date and the day half a month from it: 1 and 15, 5 and 20, or 15 and the last. */
export function getSemimonthlyDays({ date, semimonthlyDays }: ScheduleFormValues): [number, number] {
  if (semimonthlyDays !== null) return semimonthlyDays;
  const day = getDayOfMonth(date);
  if (day === 1) return [1, MID_MONTH_DAY];
  if (day === MID_MONTH_DAY || day === LAST_ANCHOR_DAY) return [MID_MONTH_DAY, LAST_ANCHOR_DAY];
  return day < MID_MONTH_DAY ? [day, day + MID_MONTH_DAY] : [day - MID_MONTH_DAY, day];
}

/** Most months have no fifth occurrence of a weekday, so nth_weekday is unavailable on such a date. */
export function isPatternAvailable(pattern: MonthlyPattern, date: IsoDate): boolean {
  return pattern !== 'nth_weekday' || getWeekdayOrdinal(date) <= MAX_WEEKDAY_ORDINAL;
}

export function getMonthlyPattern({ frequency, monthlyPattern, date }: ScheduleFormValues): MonthlyPattern {
  if (!hasMonthlyPattern(frequency)) return 'day_of_month';
  return isPatternAvailable(monthlyPattern, date) ? monthlyPattern : 'last_weekday';
}

/** Leaves out the values of the fields that frequency hides. */
export function toSchedule(values: ScheduleFormValues): Schedule {
  const { frequency, date, endDate } = values;
  const schedule: Schedule = {
    ...createSchedule(frequency, date),
    endDate,
    monthlyPattern: getMonthlyPattern(values),
    weekendShift: frequency === 'daily' ? 'none' : values.weekendShift,
  };
  if (frequency !== 'semimonthly') return schedule;
  const [anchorDay, secondAnchorDay] = getSemimonthlyDays(values);
  return { ...schedule, anchorDay, secondAnchorDay };
}

function haveCoincidingDays({ anchorDay, secondAnchorDay }: Schedule): boolean {
  if (secondAnchorDay === null) return false;
  return Math.min(anchorDay, SHORTEST_MONTH_LENGTH) === Math.min(secondAnchorDay, SHORTEST_MONTH_LENGTH);
}

/** The body of a zod transform: reports each invalid field to context, and returns the schedule. */
export function parseScheduleForm(values: ScheduleFormValues, context: z.RefinementCtx): Schedule {
  const schedule = toSchedule(values);
  if (isAfterEndDate(schedule, getScheduledDateOnOrAfter(schedule, schedule.startDate))) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'Choose an end date on or after the first date.' });
  }
  if (haveCoincidingDays(schedule)) {
    context.addIssue({ code: 'custom', path: ['semimonthlyDays'], message: 'Choose two days that are further apart.' });
  }
  return schedule;
}
