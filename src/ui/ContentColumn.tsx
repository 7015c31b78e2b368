import type { ReactNode } from 'react';
import { Box, type BoxProps } from './Box';
import { MAX_CONTENT_WIDTH } from './theme/createTheme';

/** Keeps content at a readable width on a tablet. */
export function ContentColumn(props: BoxProps): ReactNode {
  return <Box width="100%" maxWidth={MAX_CONTENT_WIDTH} alignSelf="center" {...props} />;
}
