import { addDays, type DateRange, type IsoDate } from './dates';
import {
  applyWeekendShift,
  getScheduledDateAfter,
  getScheduledDateOnOrAfter,
  isAfterEndDate,
  MAX_WEEKEND_SHIFT_DAY_COUNT,
  type Schedule,
} from './schedule';

/** A schedule whose occurrences before nextDate have been posted or skipped. */
export interface ScheduleCursor extends Schedule {
  nextDate: IsoDate;
}

export interface Occurrence {
  scheduledDate: IsoDate;
  /** scheduledDate after the weekend shift: the day on which it posts, and the date of its transaction. */
  date: IsoDate;
}

/** Returns the first maxCount unposted occurrences, or fewer if endDate or throughDate comes first. */
export function listOccurrences(cursor: ScheduleCursor, maxCount: number, throughDate?: IsoDate): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let scheduledDate = getScheduledDateOnOrAfter(cursor, cursor.nextDate);
  while (occurrences.length < maxCount && !isAfterEndDate(cursor, scheduledDate)) {
    const date = applyWeekendShift(scheduledDate, cursor.weekendShift);
    if (throughDate !== undefined && date > throughDate) break;
    occurrences.push({ scheduledDate, date });
    scheduledDate = getScheduledDateAfter(cursor, scheduledDate);
  }
  return occurrences;
}

/** Returns the unposted occurrences whose date is in range. The cost does not depend on how far away range is. */
export function listOccurrencesInRange(cursor: ScheduleCursor, range: DateRange): Occurrence[] {
  return listOccurrences({ ...cursor, nextDate: getNextDateFrom(cursor, range.from) }, Infinity, range.to);
}

/** Returns the nextDate that leaves out every occurrence dated before date. */
export function getNextDateFrom(cursor: ScheduleCursor, date: IsoDate): IsoDate {
  const earliestDate = addDays(date, -MAX_WEEKEND_SHIFT_DAY_COUNT);
  let nextDate = getScheduledDateOnOrAfter(cursor, cursor.nextDate > earliestDate ? cursor.nextDate : earliestDate);
  while (applyWeekendShift(nextDate, cursor.weekendShift) < date) nextDate = getScheduledDateAfter(cursor, nextDate);
  return nextDate;
}
