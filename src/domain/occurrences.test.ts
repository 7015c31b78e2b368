import { listOccurrences, listOccurrencesInRange } from './occurrences';
import { createSchedule, type Frequency, type Schedule } from './schedule';

function createCursor(frequency: Frequency, startDate: string, fields: Partial<Schedule> = {}) {
  return { ...createSchedule(frequency, startDate), nextDate: startDate, ...fields };
}

function listFirstDates(cursor: ReturnType<typeof createCursor>, occurrenceCount = 3) {
  return listOccurrences(cursor, occurrenceCount).map(({ date }) => date);
}

test.each<[Frequency, string[]]>([
  ['daily', ['2026-12-30', '2026-12-31', '2027-01-01']],
  ['weekly', ['2026-12-30', '2027-01-06', '2027-01-13']],
  ['biweekly', ['2026-12-30', '2027-01-13', '2027-01-27']],
  ['monthly', ['2026-12-30', '2027-01-30', '2027-02-28']],
  ['quarterly', ['2026-12-30', '2027-03-30', '2027-06-30']],
  ['semiannual', ['2026-12-30', '2027-06-30', '2027-12-30']],
  ['yearly', ['2026-12-30', '2027-12-30', '2028-12-30']],
])('listOccurrences repeats frequency %s from startDate', (frequency, expectedDates) => {
  expect(listFirstDates(createCursor(frequency, '2026-12-30'))).toEqual(expectedDates);
});

test('listOccurrences returns to anchorDay 31 after a shorter month', () => {
  const cursor = createCursor('monthly', '2026-01-31');

  expect(listFirstDates(cursor, 4)).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test('listOccurrences returns to February 29 in the next leap year', () => {
  const cursor = createCursor('yearly', '2024-02-29');

  expect(listFirstDates(cursor, 5)).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
});

test('listOccurrences alternates the two days of a semimonthly schedule', () => {
  const cursor = createCursor('semimonthly', '2026-01-20', { anchorDay: 31, secondAnchorDay: 15 });

  expect(listFirstDates(cursor, 4)).toEqual(['2026-01-31', '2026-02-15', '2026-02-28', '2026-03-15']);
});

test('listOccurrences follows monthlyPattern last_day', () => {
  const cursor = createCursor('monthly', '2026-02-10', { monthlyPattern: 'last_day' });

  expect(listFirstDates(cursor)).toEqual(['2026-02-28', '2026-03-31', '2026-04-30']);
});

test('listOccurrences follows the third Wednesday for monthlyPattern nth_weekday', () => {
  const cursor = createCursor('monthly', '2026-03-18', { monthlyPattern: 'nth_weekday' });

  expect(listFirstDates(cursor)).toEqual(['2026-03-18', '2026-04-15', '2026-05-20']);
});

test('listOccurrences follows the last Friday for monthlyPattern last_weekday', () => {
  const cursor = createCursor('monthly', '2026-03-27', { monthlyPattern: 'last_weekday' });

  expect(listFirstDates(cursor)).toEqual(['2026-03-27', '2026-04-24', '2026-05-29']);
});

test('listOccurrences shifts a Saturday and a Sunday to the previous Friday without drift', () => {
  const cursor = createCursor('monthly', '2026-08-01', { weekendShift: 'previous_friday' });

  expect(listFirstDates(cursor, 4)).toEqual(['2026-07-31', '2026-09-01', '2026-10-01', '2026-10-30']);
});

test('listOccurrences shifts a Saturday and a Sunday to the next Monday without drift', () => {
  const cursor = createCursor('monthly', '2026-08-01', { weekendShift: 'next_monday' });

  expect(listFirstDates(cursor, 4)).toEqual(['2026-08-03', '2026-09-01', '2026-10-01', '2026-11-02']);
});

test('listOccurrences includes an occurrence on endDate that shifts past it', () => {
  const cursor = createCursor('monthly', '2026-07-01', { endDate: '2026-08-01', weekendShift: 'next_monday' });

  expect(listFirstDates(cursor)).toEqual(['2026-07-01', '2026-08-03']);
});

test('listOccurrencesInRange selects by the shifted date', () => {
  const cursor = createCursor('monthly', '2026-01-01', { weekendShift: 'previous_friday' });

  expect(listOccurrencesInRange(cursor, { from: '2026-07-02', to: '2026-07-31' })).toEqual([
    { scheduledDate: '2026-08-01', date: '2026-07-31' },
  ]);
  expect(listOccurrencesInRange(cursor, { from: '2026-08-01', to: '2026-08-31' })).toEqual([]);
});
