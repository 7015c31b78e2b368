import { useId, useState, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { useTheme } from '../../ui/theme/useTheme';
import { buildStepChart } from './buildStepChart';
import { describeEndingBalance, describeLowestBalance } from './describeProjection';

const HEIGHT = 120;
/** Keeps the marker inside the drawing. */
const MARGIN = 7;
/** The height of the gradient that remains under the lowest balance. */
const BOTTOM_MARGIN = 32;
const LINE_WIDTH = 2.5;
const LINE_PROPS = { fill: 'none', strokeWidth: LINE_WIDTH, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The projected balance, with a marker on its lowest point. It is red where it is below zero. */
export function BalanceStepChart({ projection }: { projection: Projection }): ReactNode {
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const summary = [
    `Balance ${formatter.formatMoney(projection.account.todayBalanceMinor)} today`,
    describeLowestBalance(projection, formatter),
    describeEndingBalance(projection, formatter),
  ].join('. ');
  return (
    <Box
      accessible
      role="img"
      aria-label={summary}
      height={HEIGHT}
      style={{ marginHorizontal: -MARGIN }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <ChartDrawing projection={projection} width={width} />}
    </Box>
  );
}

function ChartDrawing({ projection, width }: { projection: Projection; width: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const clipId = useId();
  const area = { left: MARGIN, right: width - MARGIN, top: MARGIN, bottom: HEIGHT - BOTTOM_MARGIN };
  const { linePath, lowestX, lowestY, zeroY } = buildStepChart(projection, area);
  const markerColor = projection.lowestPoint.balanceMinor < 0 ? colors.expense : colors.accent;
  const lineColor = zeroY === null ? markerColor : colors.accent;
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={lineColor} stopOpacity={0.22} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0} />
        </LinearGradient>
        {zeroY !== null && (
          <ClipPath id={clipId}>
            <Path d={`M0 ${zeroY + LINE_WIDTH / 2} H${width} V${HEIGHT} H0 Z`} />
          </ClipPath>
        )}
      </Defs>
      <Path d={`${linePath} V${HEIGHT} H${area.left} Z`} fill={`url(#${gradientId})`} />
      {zeroY !== null && (
        <Line x1={area.left} y1={zeroY} x2={area.right} y2={zeroY} stroke={colors.outline} strokeDasharray="3 4" />
      )}
      <Path d={linePath} stroke={lineColor} {...LINE_PROPS} />
      {zeroY !== null && <Path d={linePath} stroke={colors.expense} clipPath={`url(#${clipId})`} {...LINE_PROPS} />}
      <Circle cx={lowestX} cy={lowestY} r={6} fill={markerColor} stroke={colors.surface} strokeWidth={2} />
    </Svg>
  );
}
