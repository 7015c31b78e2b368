import type { ReactNode } from 'react';
import { Box, type BoxProps } from './Box';

export function Card(props: BoxProps): ReactNode {
  return <Box borderRadius="card" backgroundColor="surface" overflow="hidden" {...props} />;
}
