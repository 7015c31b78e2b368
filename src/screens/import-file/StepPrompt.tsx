import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function StepPrompt({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(title);
  return (
    <Box gap="xs" paddingHorizontal="xs" paddingTop="s">
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary">
        {message}
      </Text>
    </Box>
  );
}
