import { getCalendars } from 'expo-localization';
import type { Clock } from '../domain/Clock';
import { getDateInTimeZone } from '../domain/getDateInTimeZone';

const getTimestamp = (): string => new Date().toISOString();

const registeredTimeZones = new Set<string>();

/**
 * Hermes on iOS can throw a RangeError for a device time zone that is an alias, such as `US/Pacific`, until a
 * DateTimeFormat without a timeZone option has read it as the default (facebook/hermes#846, #1607).
 */
function getTimeZone(): string {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  if (!registeredTimeZones.has(timeZone)) {
    new Intl.DateTimeFormat().resolvedOptions();
    registeredTimeZones.add(timeZone);
  }
  return timeZone;
}

export const deviceClock: Clock = {
  getTimestamp,
  getTimeZone,
  getToday: () => getDateInTimeZone(getTimestamp(), getTimeZone()),
};
