import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import type { ThemeColor } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

const MIN_TEXT_WIDTH = 104;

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
  /** Amounts. They keep their width, and move below the title if too little is left for it. */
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
      <Box
        flex={1}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="flex-end"
        columnGap="m"
        rowGap="xxs"
      >
        <Box flexGrow={1} flexShrink={1} flexBasis={isLargeText ? 'auto' : MIN_TEXT_WIDTH} gap="xxs">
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
        </Box>
        <Trailing>{trailing}</Trailing>
      </Box>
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
