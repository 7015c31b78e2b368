import { buildStepChart } from './buildStepChart';

const RANGE = { from: '2026-03-01', to: '2026-03-31' };
const AREA = { left: 0, right: 300, top: 0, bottom: 100 };
const TODAY_POINT = { date: '2026-03-01', balanceMinor: 60_00 };

test('buildStepChart reaches a lowestPoint between two points of one date', () => {
  const lowestPoint = { date: '2026-03-11', balanceMinor: 10_00 };
  const points = [TODAY_POINT, lowestPoint, { date: '2026-03-11', balanceMinor: 110_00 }];

  expect(buildStepChart({ range: RANGE, points, lowestPoint }, AREA)).toEqual({
    linePath: 'M0 50 H100 V100 H100 V0 H300',
    lowestX: 100,
    lowestY: 100,
    zeroY: null,
  });
});

test('buildStepChart sets zeroY for a balance that crosses zero', () => {
  const lowestPoint = { date: '2026-03-11', balanceMinor: -40_00 };

  expect(buildStepChart({ range: RANGE, points: [TODAY_POINT, lowestPoint], lowestPoint }, AREA).zeroY).toBe(60);
});

test('buildStepChart draws a constant balance as a horizontal line', () => {
  expect(buildStepChart({ range: RANGE, points: [TODAY_POINT], lowestPoint: TODAY_POINT }, AREA).linePath).toBe(
    'M0 0 H300',
  );
});
