import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import type { ThemeColor } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

export interface RowContentProps {
  title: string;
  titleColor?: ThemeColor;
  /** Lines after which the title is truncated. Large text is never truncated. */
  titleLineCount?: number;
  isStruckThrough?: boolean;
  subtitle?: ReactNode;
  /** As titleLineCount, for a subtitle that is a string. */
  subtitleLineCount?: number;
  /** An icon, tile or mark before the text. */
  leading?: ReactNode;
  /** Amounts. They keep their width, so the title shortens first. With large text they move below the title. */
  trailing?: ReactNode;
  /** A chevron, switch or check that always stays at the end. */
  accessory?: ReactNode;
}

/** The layout that every list row shares. */
export function RowContent({
  title,
  titleColor,
  titleLineCount = 2,
  isStruckThrough,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  accessory,
}: RowContentProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      {leading}
      <Box flex={1} gap="xxs">
        <Text
          color={titleColor}
          isStruckThrough={isStruckThrough}
          numberOfLines={isLargeText ? undefined : titleLineCount}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="textSecondary" numberOfLines={isLargeText ? undefined : subtitleLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isLargeText && <Trailing>{trailing}</Trailing>}
      </Box>
      {!isLargeText && <Trailing>{trailing}</Trailing>}
      {accessory}
    </Box>
  );
}

function Trailing({ children }: { children: ReactNode }): ReactNode {
  if (!children) return null;
  return (
    <Box alignItems="flex-end" gap="xxs">
      {children}
    </Box>
  );
}
