import { countDaysBetween, getMonthKey, getYear, type DateRange, type IsoDate } from './dates';
import { getDateInTimeZone } from './getDateInTimeZone';

const OPTIONS_BY_STYLE = {
  /** Jan 15 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 15, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Jan 15 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, January 15 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  /** 15 */
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_NAMES_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

type DateStyle = keyof typeof OPTIONS_BY_STYLE;

export interface DateFormatter {
  /** The default style is `Jan 15`, with the year unless it is the current one. */
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** `Today`, `Yesterday` or `Tomorrow`; otherwise as formatDate. */
  formatRelativeDate: (date: IsoDate) => string;
  /** `Jan 1 – 21` or `Dec 1, 2026 – Jan 21, 2027`. */
  formatDateRange: (range: DateRange) => string;
  /** `Yesterday, 8:00 PM` in the device's time zone. */
  formatTimestamp: (timestamp: string) => string;
  /** `8:00 PM` for `20:00`. */
  formatTimeOfDay: (time: string) => string;
}

export function createDateFormatter(languageTag: string, today: IsoDate, getTimeZone: () => string): DateFormatter {
  // Constructing a DateTimeFormat is slow on Android.
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formatsByOptions.get(key) ??
      new Intl.DateTimeFormat(languageTag, { timeZone: 'UTC', calendar: 'gregory', ...options });
    formatsByOptions.set(key, format);
    return format.format(new Date(isoText));
  }

  function getDefaultStyle(...dates: IsoDate[]): DateStyle {
    return dates.every((date) => getYear(date) === getYear(today)) ? 'monthDay' : 'monthDayYear';
  }

  function formatDate(date: IsoDate, style = getDefaultStyle(date)): string {
    return formatInstant(date, OPTIONS_BY_STYLE[style]);
  }

  function formatRelativeDate(date: IsoDate): string {
    return RELATIVE_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date);
  }

  function formatDateRange({ from, to }: DateRange): string {
    const style = getDefaultStyle(from, to);
    if (from === to) return formatDate(from, style);
    const fromText = formatDate(from, getYear(from) === getYear(to) ? 'monthDay' : style);
    const endsWithDay = style === 'monthDay' && fromText.endsWith(` ${formatDate(from, 'day')}`);
    return `${fromText} – ${formatDate(to, endsWithDay && getMonthKey(from) === getMonthKey(to) ? 'day' : style)}`;
  }

  function formatTimestamp(timestamp: string): string {
    const timeZone = getTimeZone();
    const time = formatInstant(timestamp, { hour: 'numeric', minute: '2-digit', timeZone });
    return `${formatRelativeDate(getDateInTimeZone(timestamp, timeZone))}, ${time}`;
  }

  function formatTimeOfDay(time: string): string {
    return formatInstant(`${today}T${time}:00Z`, { hour: 'numeric', minute: '2-digit' });
  }

  return { formatDate, formatRelativeDate, formatDateRange, formatTimestamp, formatTimeOfDay };
}
