import { buildLinePlot } from './buildLinePlot';

test('buildLinePlot spans a one-day series from the start to the end of that day', () => {
  expect(buildLinePlot([{ date: '2026-03-01', totalMinor: 5_00 }]).points).toEqual([
    { date: new Date('2026-03-01T00:00:00.000Z'), value: 5_00 },
    { date: new Date('2026-03-01T23:59:59.999Z'), value: 5_00 },
  ]);
});

test.each([
  [5_00, { min: 0, max: 5_00 }],
  [0, { min: 0, max: 1 }],
  [-5_00, { min: -5_00, max: 0 }],
])('buildLinePlot gives a series that is flat at %d the valueRange %j', (totalMinor, expectedRange) => {
  const series = ['2026-03-01', '2026-03-02'].map((date) => ({ date, totalMinor }));

  expect(buildLinePlot(series).valueRange).toEqual(expectedRange);
});
