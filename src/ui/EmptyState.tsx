import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/createTheme';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  /** Drawn where there is no icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** Fills and centers in the free space. Put it in ScrollContent so that large text can scroll. */
export function EmptyState({
  icon,
  tone = 'accent',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l" paddingHorizontal="l" paddingVertical="xl">
      {icon ? <IconTile icon={icon} tone={tone} size="large" /> : illustration}
      <Box width="100%" maxWidth={330} gap="s">
        <Text role="heading" variant="subtitle" textAlign="center">
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary" textAlign="center">
          {message}
        </Text>
      </Box>
      <Box width="100%" maxWidth={320} gap="xs" paddingTop="s">
        {children}
      </Box>
    </Box>
  );
}
