import { buildCumulativeSeries } from './cumulativeSeries';

test('buildCumulativeSeries carries the total across days without rows', () => {
  const dailyTotals = [
    { date: '2026-03-02', totalMinor: 10_00 },
    { date: '2026-03-04', totalMinor: -3_00 },
  ];

  const series = buildCumulativeSeries(dailyTotals, { from: '2026-03-01', to: '2026-03-05' });

  expect(series.map((point) => point.totalMinor)).toEqual([0, 10_00, 10_00, 7_00, 7_00]);
});

test('buildCumulativeSeries samples two years at 366 points without losing an amount', () => {
  const dailyTotals = [
    { date: '2025-01-02', totalMinor: 10_00 },
    { date: '2026-12-31', totalMinor: 5_00 },
  ];

  const series = buildCumulativeSeries(dailyTotals, { from: '2025-01-01', to: '2026-12-31' });

  expect(series).toHaveLength(366);
  expect(series.at(-1)).toEqual({ date: '2026-12-31', totalMinor: 15_00 });
});

test.each([
  { from: '2024-01-15', to: '2026-03-15', expectedDates: ['2024-01-15', '2024-01-31', '2026-02-28', '2026-03-15'] },
  { from: '2024-01-31', to: '2026-03-31', expectedDates: ['2024-01-31', '2024-02-29', '2026-02-28', '2026-03-31'] },
])('buildCumulativeSeries samples $from to $to at its ends and at month ends', ({ from, to, expectedDates }) => {
  const dates = buildCumulativeSeries([], { from, to }).map((point) => point.date);

  expect([...dates.slice(0, 2), ...dates.slice(-2)]).toEqual(expectedDates);
});

test('buildCumulativeSeries samples ten years at every second month end', () => {
  const series = buildCumulativeSeries([], { from: '2017-01-01', to: '2026-12-31' });

  expect(series.slice(0, 3).map((point) => point.date)).toEqual(['2017-01-01', '2017-02-28', '2017-04-30']);
});
