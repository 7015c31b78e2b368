import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineGraph, type GraphPoint } from 'react-native-graph';
import type { DatedTotal } from '../../domain/cumulativeSeries';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { buildLinePlot } from './buildLinePlot';

const GRAPH_HEIGHT = 124;
const VERTICAL_PADDING = 10;
const END_DOT_RADIUS = 5;
const LINE_THICKNESS = 2.5;
/** A finger that moves sooner scrolls the screen instead. */
const SCRUB_DELAY_MS = 150;
/** 24% and 0% opacity as hexadecimal alpha channels. */
const GRADIENT_ALPHAS = ['3D', '00'];

interface CumulativeLineProps {
  series: readonly DatedTotal[];
  /** Receives the point under the finger, and null when the finger lifts. */
  onScrub: (point: DatedTotal | null) => void;
}

/** Returns the first, middle and last points as a sentence for a screen reader. */
function describeSeries(series: readonly DatedTotal[], { formatDate, formatMoney }: Formatter): string {
  const describedIndexes = [0, Math.floor(series.length / 2), series.length - 1];
  const phrases = series
    .filter((_, index) => describedIndexes.includes(index))
    .map(({ date, totalMinor }) => `${formatMoney(totalMinor)} by ${formatDate(date)}`);
  return `Running total: ${phrases.join(', ')}`;
}

export const CumulativeLine = memo(function CumulativeLine({ series, onScrub }: CumulativeLineProps): ReactNode {
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { colors, spacing } = useTheme();
  const { points, valueRange } = useMemo(() => buildLinePlot(series), [series]);
  // LineGraph restarts its animation for a new range object, and reports the gesture again for a new callback.
  const range = useMemo(() => ({ y: valueRange }), [valueRange]);
  const startScrub = useCallback(() => haptics.playSelection(), [haptics]);
  const endScrub = useCallback(() => onScrub(null), [onScrub]);

  function selectPoint(point: GraphPoint): void {
    onScrub(series.findLast(({ date }) => new Date(date) <= point.date) ?? null);
  }

  function getOffsetY(value: number): number {
    const fractionFromTop = (valueRange.max - value) / (valueRange.max - valueRange.min);
    return VERTICAL_PADDING + fractionFromTop * (GRAPH_HEIGHT - 2 * VERTICAL_PADDING);
  }

  return (
    <Box accessible role="img" aria-label={describeSeries(series, formatter)} height={GRAPH_HEIGHT}>
      {valueRange.min < 0 && <ZeroLine offsetY={getOffsetY(0)} />}
      <LineGraph
        animated
        points={points}
        range={range}
        color={colors.accent}
        gradientFillColors={GRADIENT_ALPHAS.map((alpha) => colors.accent + alpha)}
        lineThickness={LINE_THICKNESS}
        horizontalPadding={spacing.l}
        verticalPadding={VERTICAL_PADDING}
        enablePanGesture
        panGestureDelay={SCRUB_DELAY_MS}
        onGestureStart={startScrub}
        onPointSelected={selectPoint}
        onGestureEnd={endScrub}
        style={StyleSheet.absoluteFill}
      />
      {/* LineGraph's own end indicator has a fixed size and a white ring in every theme. */}
      <Box
        position="absolute"
        right={spacing.l - END_DOT_RADIUS}
        borderRadius="pill"
        backgroundColor="accent"
        style={[styles.endDot, { top: getOffsetY(series.at(-1)?.totalMinor ?? 0) - END_DOT_RADIUS }]}
      />
    </Box>
  );
});

function ZeroLine({ offsetY }: { offsetY: number }): ReactNode {
  const { formatMoney } = useFormatter();
  const { lineHeight } = useTheme().textVariants.detail;
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="l"
      style={{ top: offsetY - lineHeight / 2 }}
    >
      <Box flex={1} height={1} backgroundColor="separator" />
      <Text variant="detail" color="textSecondary">
        {formatMoney(0)}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  endDot: { width: 2 * END_DOT_RADIUS, height: 2 * END_DOT_RADIUS, pointerEvents: 'none' },
});
