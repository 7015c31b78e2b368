import type { IsoDate } from './dates';

export interface Clock {
  /** Returns the calendar date in the device's current time zone. */
  getToday(): IsoDate;
  /** Returns the current instant as an ISO 8601 UTC timestamp. */
  getTimestamp(): string;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
}
