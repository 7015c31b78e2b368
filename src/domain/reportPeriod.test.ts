import { getChartRange, getPeriodRange, getPreviousRange } from './reportPeriod';

test.each([
  ['this_month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['last_month', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['last_month', '2027-01-21', '2026-12-01', '2026-12-31'],
  ['this_year', '2026-03-15', '2026-01-01', '2026-12-31'],
] as const)('getPeriodRange of %s on %s is %s to %s', (kind, today, from, to) => {
  expect(getPeriodRange({ kind }, today)).toEqual({ from, to });
});

test('getChartRange ends a period in progress at today', () => {
  expect(getChartRange({ kind: 'this_month' }, '2026-03-15', '2026-03-02').to).toBe('2026-03-15');
});

test('getChartRange extends a period in progress to a future lastRowDate', () => {
  expect(getChartRange({ kind: 'this_month' }, '2026-03-15', '2026-03-20').to).toBe('2026-03-20');
});

test('getChartRange keeps a custom range that ends in the future', () => {
  const range = { from: '2026-03-01', to: '2026-06-30' };

  expect(getChartRange({ kind: 'custom', range }, '2026-03-15').to).toBe('2026-06-30');
});

test.each([
  ['this_month', '2027-01-01', '2027-01-21', '2026-12-01', '2026-12-21'],
  ['this_month', '2026-03-01', '2026-03-30', '2026-02-01', '2026-02-28'],
  ['last_month', '2026-02-01', '2026-02-28', '2026-01-01', '2026-01-31'],
  ['this_year', '2028-01-01', '2028-02-29', '2027-01-01', '2027-02-28'],
  ['custom', '2026-03-08', '2026-03-14', '2026-03-01', '2026-03-07'],
] as const)('getPreviousRange of %s %s to %s is %s to %s', (kind, from, to, expectedFrom, expectedTo) => {
  expect(getPreviousRange(kind, { from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});
