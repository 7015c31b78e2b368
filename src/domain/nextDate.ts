import { countDaysBetween, getMonthKey, getMonthRange, type IsoDate } from './dates';
import { getNextDateFrom, type ScheduleCursor } from './occurrences';
import {
  applyWeekendShift,
  getScheduledDateAfter,
  getScheduledDateOnOrAfter,
  hasMonthlyPattern,
  type Schedule,
} from './schedule';

/** The fields that determine the scheduled dates. */
const TIMING_FIELDS = ['frequency', 'startDate', 'anchorDay', 'secondAnchorDay', 'monthlyPattern'] as const;

/** True if cursor has posted or skipped an occurrence that was scheduled for date or shifted to it. */
function isDateConsumed(cursor: ScheduleCursor, date: IsoDate): boolean {
  if (date < cursor.nextDate && getScheduledDateOnOrAfter(cursor, date) === date) return true;
  const scheduledDate = getNextDateFrom({ ...cursor, nextDate: cursor.startDate }, date);
  return scheduledDate < cursor.nextDate && applyWeekendShift(scheduledDate, cursor.weekendShift) === date;
}

/** True if schedule has the months of stored, and can differ only in the day within each. */
function hasSameMonths(schedule: Schedule, stored: Schedule): boolean {
  return (
    hasMonthlyPattern(schedule.frequency) &&
    schedule.frequency === stored.frequency &&
    getMonthKey(schedule.startDate) === getMonthKey(stored.startDate)
  );
}

function getNextDateAfterTimingChange(schedule: Schedule, stored: ScheduleCursor, today: IsoDate): IsoDate {
  // A running rule that moves to a later day must not post a second time in the current month.
  const isDayMoved = hasSameMonths(schedule, stored) && schedule.startDate <= today;
  const earliestDate = isDayMoved ? getMonthRange(stored.nextDate).from : schedule.startDate;
  let nextDate = getNextDateFrom({ ...schedule, nextDate: earliestDate }, today);
  while (
    isDateConsumed(stored, nextDate) ||
    isDateConsumed(stored, applyWeekendShift(nextDate, schedule.weekendShift))
  ) {
    nextDate = getScheduledDateAfter(schedule, nextDate);
  }
  return nextDate;
}

/**
 * Returns the nextDate of a rule that is saved with schedule. stored is null for a new rule, which catches up from
 * its startDate. A rule that is resumed or whose timing changes continues from today, and repeats no consumed date.
 */
export function getNextDateAfterSave(
  schedule: Schedule,
  stored: (ScheduleCursor & { isActive: boolean }) | null,
  today: IsoDate,
): IsoDate {
  if (stored === null) return getScheduledDateOnOrAfter(schedule, schedule.startDate);
  const hasTimingChanged = TIMING_FIELDS.some((field) => schedule[field] !== stored[field]);
  if (hasTimingChanged) return getNextDateAfterTimingChange(schedule, stored, today);
  return stored.isActive ? stored.nextDate : getNextDateFrom({ ...schedule, nextDate: stored.nextDate }, today);
}

/**
 * Returns the nextDate of a rule whose first occurrence is a transaction dated startDate. A transaction that is off
 * the schedule counts as the nearest scheduled date, so pay entered two days early does not post again.
 */
export function getNextDateAfterTransaction(schedule: Schedule): IsoDate {
  const firstDate = getScheduledDateOnOrAfter(schedule, schedule.startDate);
  const secondDate = getScheduledDateAfter(schedule, firstDate);
  const intervalDayCount = countDaysBetween(firstDate, secondDate);
  return countDaysBetween(schedule.startDate, firstDate) < intervalDayCount / 2 ? secondDate : firstDate;
}
