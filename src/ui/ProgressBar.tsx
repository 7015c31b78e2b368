import type { ReactNode } from 'react';
import { Box } from './Box';
import type { ThemeColor } from './theme/createTheme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ThemeColor;
  /** Omit where adjacent text gives the value; screen readers then skip the bar. */
  accessibilityLabel?: string;
}

export function ProgressBar({ fraction, color = 'accent', accessibilityLabel }: ProgressBarProps): ReactNode {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <Box
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      borderRadius="pill"
      backgroundColor="fill"
    >
      <Box
        minWidth={percent > 0 ? 6 : 0}
        height={6}
        borderRadius="pill"
        backgroundColor={color}
        style={{ width: `${percent}%` }}
      />
    </Box>
  );
}
