import { getDateInTimeZone } from './getDateInTimeZone';

test.each([
  ['2026-04-29T07:30:00+08:00', 'Asia/Hong_Kong', '2026-04-29'],
  ['2026-01-31T17:30:00-08:00', 'America/Los_Angeles', '2026-01-31'],
])('getDateInTimeZone keeps the local day of %s in %s', (timestamp, timeZone, expectedDate) => {
  expect(getDateInTimeZone(timestamp, timeZone)).toBe(expectedDate);
});
