import { countDaysBetween, type IsoDate } from '../../domain/dates';
import type { Projection } from '../../ledger/rules/buildProjection';

/** The edges of the area that the line spans, in SVG coordinates. */
interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface StepChart {
  /** SVG path data that passes through every point, several on one date included. */
  linePath: string;
  lowestX: number;
  lowestY: number;
  /** Null unless the balance is below zero for only a part of the range. */
  zeroY: number | null;
}

/** Maps the highest balance to area.top and the lowest to area.bottom. A constant balance is drawn at area.top. */
export function buildStepChart(
  { range, points, lowestPoint }: Pick<Projection, 'range' | 'points' | 'lowestPoint'>,
  { left, right, top, bottom }: PlotArea,
): StepChart {
  const lowestMinor = lowestPoint.balanceMinor;
  const highestMinor = points.reduce((maxMinor, point) => Math.max(maxMinor, point.balanceMinor), lowestMinor);
  const spanMinor = Math.max(highestMinor - lowestMinor, 1);
  const dayCount = countDaysBetween(range.from, range.to);
  const getX = (date: IsoDate): number => left + ((right - left) * countDaysBetween(range.from, date)) / dayCount;
  const getY = (balanceMinor: number): number => top + ((bottom - top) * (highestMinor - balanceMinor)) / spanMinor;
  const segments = points.map(({ date, balanceMinor }, index) =>
    index === 0 ? `M${left} ${getY(balanceMinor)}` : `H${getX(date)} V${getY(balanceMinor)}`,
  );
  return {
    linePath: [...segments, `H${right}`].join(' '),
    lowestX: getX(lowestPoint.date),
    lowestY: getY(lowestMinor),
    zeroY: lowestMinor < 0 && highestMinor >= 0 ? getY(0) : null,
  };
}
