import type { Clock } from '../src/domain/Clock';
import { getDateInTimeZone } from '../src/domain/getDateInTimeZone';

/** Stands still until a test moves it. */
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

  /** Moves to noon UTC of date. */
  setToday(date: string) {
    this.timestamp = `${date}T12:00:00.000Z`;
  }

  advanceTime(durationMs: number) {
    this.timestamp = new Date(Date.parse(this.timestamp) + durationMs).toISOString();
  }
}
