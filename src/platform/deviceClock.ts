import { getCalendars } from 'expo-localization';
import type { Clock } from '../domain/Clock';
import { getDateInTimeZone } from '../domain/getDateInTimeZone';

const getTimestamp = (): string => new Date().toISOString();
const getTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export const deviceClock: Clock = {
  getTimestamp,
  getTimeZone,
  getToday: () => getDateInTimeZone(getTimestamp(), getTimeZone()),
};
