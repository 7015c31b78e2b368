import type { Clock } from '../src/domain/Clock';
import { getDateInTimeZone } from '../src/domain/getDateInTimeZone';

/** timestamp changes only when a test sets it. */
export class FakeClock implements Clock {
  timestamp = '2026-03-15T12:00:00.000Z';
  timeZone = 'UTC';

  getTimestamp() {
    return this.timestamp;
  }

  getTimeZone() {
    return this.timeZone;
  }

  getToday() {
    return getDateInTimeZone(this.timestamp, this.timeZone);
  }

  /** Sets timestamp to 12:00 UTC on date. */
  setToday(date: string) {
    this.timestamp = `${date}T12:00:00.000Z`;
  }

  advanceTime(durationMs: number) {
    this.timestamp = new Date(Date.parse(this.timestamp) + durationMs).toISOString();
  }
}
