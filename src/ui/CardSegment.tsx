import type { ReactNode } from 'react';
import { Box } from './Box';
import { Separator, type SeparatorInset } from './Separator';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  inset?: SeparatorInset;
  children: ReactNode;
}

/** One item of a virtualized list, drawn so that consecutive items look like a RowGroup. */
export function CardSegment({ isFirst, isLast, inset = 'text', children }: CardSegmentProps): ReactNode {
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';
  return (
    <Box
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      backgroundColor="surface"
      overflow="hidden"
    >
      {children}
      {/* FlashList ignores a 1 pt change in height, so the separator of the last item is hidden, not removed. */}
      <Box opacity={isLast ? 0 : 1}>
        <Separator inset={inset} />
      </Box>
    </Box>
  );
}
