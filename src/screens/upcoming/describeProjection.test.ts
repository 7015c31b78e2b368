import { getCurrency } from '../../domain/currency';
import { createDateFormatter } from '../../domain/dateFormatter';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import { buildProjection } from '../../ledger/rules/buildProjection';
import { describeEndingBalance, describeLowestBalance, describeOverdraft, getPeriodTitle } from './describeProjection';

const THURSDAY = '2027-01-21';
const { formatDate } = createDateFormatter('en-US', THURSDAY, () => 'UTC');
const formatter = { ...createMoneyFormatter('en-US', getCurrency('USD')), formatDate };

/** Returns the projection through February 20 of the account Joint, with one expense of 30.00 on January 25. */
function projectExpense({ type = 'checking', todayBalanceMinor }) {
  const entries = [{ date: '2027-01-25', effectMinor: -30_00 }];
  return buildProjection({ name: 'Joint', type, todayBalanceMinor }, { from: THURSDAY, to: '2027-02-20' }, entries);
}

test.each([
  ['checking', 100_00, 'Lowest balance $70.00 on Jan 25'],
  ['credit_card', -100_00, 'Most owed $130.00 on Jan 25'],
])('describeLowestBalance of a %s account at %i is %s', (type, todayBalanceMinor, expectedText) => {
  expect(describeLowestBalance(projectExpense({ type, todayBalanceMinor }), formatter)).toBe(expectedText);
});

test.each([
  [30_00, null],
  [29_99, { text: 'May be overdrawn on Jan 25', textWithAccountName: 'Joint may be overdrawn on Jan 25' }],
  [-1, { text: 'Overdrawn now', textWithAccountName: 'Joint is overdrawn' }],
])('describeOverdraft with todayBalanceMinor %i is %j', (todayBalanceMinor, expectedWarning) => {
  expect(describeOverdraft(projectExpense({ todayBalanceMinor }), formatter)).toEqual(expectedWarning);
});

test('describeEndingBalance gives the balance at the end of the range', () => {
  const projection = projectExpense({ todayBalanceMinor: 100_00 });

  expect(describeEndingBalance(projection, formatter)).toBe('Balance $70.00 by Feb 20');
});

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
