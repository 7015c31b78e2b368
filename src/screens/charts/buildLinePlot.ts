import { millisecondsInDay } from 'date-fns/constants';
import type { DatedTotal } from '../../domain/cumulativeSeries';

interface LinePlot {
  points: { date: Date; value: number }[];
  /** Includes zero, and max exceeds min. */
  valueRange: { min: number; max: number };
}

/** Converts series for react-native-graph, which draws nothing if either axis has a length of zero. */
export function buildLinePlot(series: readonly DatedTotal[]): LinePlot {
  const points = series.map(({ date, totalMinor }) => ({ date: new Date(date), value: totalMinor }));
  const [firstPoint, secondPoint] = points;
  if (firstPoint !== undefined && secondPoint === undefined) {
    const endOfDay = new Date(firstPoint.date.getTime() + millisecondsInDay - 1);
    points.push({ date: endOfDay, value: firstPoint.value });
  }

  const values = points.map((point) => point.value);
  const min = Math.min(0, ...values);
  return { points, valueRange: { min, max: Math.max(0, min + 1, ...values) } };
}
