import type { IsoDate } from './dates';

// Constructing a DateTimeFormat is slow on Android.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Uses Intl because Hermes caches the offset of Date's local getters until the app restarts. */
export function getDateInTimeZone(timestamp: string, timeZone: string): IsoDate {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      calendar: 'gregory',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  return format.format(new Date(timestamp)).replace(/^(\d{2})\/(\d{2})\/(\d{4})$/, '$3-$1-$2');
}
