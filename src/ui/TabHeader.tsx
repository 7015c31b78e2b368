import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A Chip. */
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      gap="m"
      minHeight={52}
      paddingHorizontal="l"
    >
      <Box paddingStart="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Box>
      {action}
    </Box>
  );
}
