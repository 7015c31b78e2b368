import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the heading line, such as a total. */
  value?: string;
  /** Omitted where the section's rows are separate items of a virtualized list. */
  children?: ReactNode;
}

export function Section({ title, value, children }: SectionProps): ReactNode {
  return (
    <Box>
      <Box
        flexDirection="row"
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="m"
        paddingHorizontal="xs"
        paddingBottom="s"
      >
        <Text role="heading" variant="detailStrong" color="textSecondary">
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="detail" color="textSecondary" isTabular>
            {value}
          </Text>
        )}
      </Box>
      {children}
    </Box>
  );
}
