import { addDays, addMonths, getIndexInWeek, isValidDate } from './dates';

test.each(['2027-02-30', '2027-13-01', '2027-1-9', '1/9/2027'])('isValidDate rejects %s', (text) => {
  expect(isValidDate(text)).toBe(false);
});

test('addDays counts February 29 in a leap year', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addMonths clamps day 31 to a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  [0, 5],
  [1, 4],
])('getIndexInWeek with firstWeekday %i puts a Friday at index %i', (firstWeekday, expectedIndex) => {
  expect(getIndexInWeek('2027-01-01', firstWeekday)).toBe(expectedIndex);
});
