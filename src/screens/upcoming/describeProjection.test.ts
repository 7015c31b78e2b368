import { createDateFormatter } from '../../domain/dateFormatter';
import { getPeriodTitle } from './describeProjection';

const THURSDAY = '2027-01-21';
const { formatDate } = createDateFormatter('en-US', THURSDAY, () => 'UTC');

test.each([
  ['2027-01-21', 0, 'Due now'],
  ['2027-01-23', 0, 'This week'],
  ['2027-01-24', 0, 'Next week'],
  ['2027-01-24', 1, 'This week'],
  ['2027-01-31', 0, 'Later this month'],
  ['2027-02-01', 0, 'February 2027'],
])('getPeriodTitle of %s with firstWeekday %i is %s', (date, firstWeekday, expectedTitle) => {
  expect(getPeriodTitle(date, { today: THURSDAY, firstWeekday, formatDate })).toBe(expectedTitle);
});
