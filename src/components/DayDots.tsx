import type { ReactNode } from 'react';
import type { DayMarker } from '../ledger/reports/calendarQueries';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import type { ThemeColor } from '../ui/theme/createTheme';
import { useTheme } from '../ui/theme/useTheme';

const DOT_SIZE = 7;

interface DotProps {
  color: ThemeColor;
  isHollow: boolean;
}

const LEGEND_ITEMS: (DotProps & { label: string })[] = [
  { label: 'Expense', color: 'expense', isHollow: false },
  { label: 'Income', color: 'income', isHollow: false },
  { label: 'Transfer', color: 'transfer', isHollow: false },
  { label: 'Scheduled', color: 'textSecondary', isHollow: true },
];

export function describeMarker({ kind, isScheduled }: DayMarker): string {
  return isScheduled ? `scheduled ${kind}` : kind;
}

export function DayDots({ markers }: { markers: readonly DayMarker[] }): ReactNode {
  return (
    <Box flexDirection="row" gap="xxs" height={DOT_SIZE} marginTop="xxs" marginBottom="s">
      {markers.map(({ kind, isScheduled }) => (
        <Dot key={kind} color={kind} isHollow={isScheduled} />
      ))}
    </Box>
  );
}

/** Screen readers skip it, because each day says its kinds. */
export function DotLegend(): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Box
      aria-hidden
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-evenly"
      paddingHorizontal="xs"
      paddingVertical="s"
    >
      {LEGEND_ITEMS.map(({ label, ...dotProps }) => (
        <Box
          key={label}
          width={isLargeText ? '50%' : 'auto'}
          flexDirection="row"
          alignItems="center"
          gap={isLargeText ? 's' : 'xs'}
        >
          <Dot {...dotProps} />
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

function Dot({ color, isHollow }: DotProps): ReactNode {
  return (
    <Box
      testID="Dot"
      width={DOT_SIZE}
      height={DOT_SIZE}
      borderRadius="pill"
      borderWidth={1.25}
      borderColor={color}
      backgroundColor={isHollow ? 'transparent' : color}
    />
  );
}
