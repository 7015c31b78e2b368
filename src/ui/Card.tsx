import type { ComponentProps, ReactNode } from 'react';
import { Box } from './Box';

export function Card(props: ComponentProps<typeof Box>): ReactNode {
  return <Box borderRadius="card" backgroundColor="surface" overflow="hidden" {...props} />;
}
