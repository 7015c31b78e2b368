import { getDayOfMonth, getWeekday, type IsoDate } from '../../domain/dates';
import { getWeekdayOrdinal, type MonthlyPattern, type WeekendShift } from '../../domain/schedule';
import { LAST_ANCHOR_DAY } from './scheduleFormValues';

export const WEEKEND_SHIFT_LABELS: Record<WeekendShift, string> = {
  none: 'Keep the date',
  previous_friday: 'Friday before',
  next_monday: 'Monday after',
};

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEKDAY_ORDINAL_NAMES = ['First', 'Second', 'Third', 'Fourth'];
const SUFFIXES_BY_DAY: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };

function formatOrdinalDay(day: number): string {
  return `The ${day}${SUFFIXES_BY_DAY[day] ?? 'th'}`;
}

export function getAnchorDayLabel(day: number): string {
  return day === LAST_ANCHOR_DAY ? 'Last day' : formatOrdinalDay(day);
}

/** Returns `The 21st`, `Last day`, `Third Thursday` or `Last Thursday`. */
export function getPatternLabel(pattern: MonthlyPattern, startDate: IsoDate): string {
  const weekdayName = WEEKDAY_NAMES[getWeekday(startDate)];
  switch (pattern) {
    case 'day_of_month':
      return formatOrdinalDay(getDayOfMonth(startDate));
    case 'last_day':
      return 'Last day';
    case 'nth_weekday':
      return [WEEKDAY_ORDINAL_NAMES[getWeekdayOrdinal(startDate) - 1], weekdayName].join(' ');
    case 'last_weekday':
      return ['Last', weekdayName].join(' ');
  }
}
