import { createDateFormatter } from './dateFormatter';

const createFormatter = (languageTag = 'en-US', timeZone = 'UTC') =>
  createDateFormatter(languageTag, '2026-03-15', () => timeZone);

test.each(['Asia/Hong_Kong', 'America/Los_Angeles'])('formatDate keeps the day in %s', (timeZone) => {
  expect(createFormatter('en-US', timeZone).formatDate('2026-01-31')).toBe('Jan 31');
});

test('formatDate includes a year that is not the current one', () => {
  expect(createFormatter().formatDate('2025-01-31')).toBe('Jan 31, 2025');
});

test('formatRelativeDate names the days next to today', () => {
  const dates = ['2026-03-13', '2026-03-14', '2026-03-15', '2026-03-16'];

  expect(dates.map(createFormatter().formatRelativeDate)).toEqual(['Mar 13', 'Yesterday', 'Today', 'Tomorrow']);
});

test.each([
  ['en-US', '2026-03-01', 'Mar 1 – 15'],
  ['en-US', '2025-12-01', 'Dec 1, 2025 – Mar 15, 2026'],
  ['en-GB', '2026-03-01', '1 Mar – 15 Mar'],
])('formatDateRange in %s formats a range from %s as %s', (languageTag, from, expectedText) => {
  expect(createFormatter(languageTag).formatDateRange({ from, to: '2026-03-15' })).toBe(expectedText);
});
