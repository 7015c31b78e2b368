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
      {!isLast && <Separator inset={inset} />}
    </Box>
  );
}
