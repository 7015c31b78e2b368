import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/createTheme';
import { useIsHeightCompact } from './useIsHeightCompact';

export interface StatusHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** The main fact of a screen, centered above its controls. A short window leaves out the icon. */
export function StatusHeader({ icon, tone, title, message }: StatusHeaderProps): ReactNode {
  const isHeightCompact = useIsHeightCompact();
  return (
    <Box alignItems="center" gap="m" paddingVertical="s">
      {!isHeightCompact && <IconTile icon={icon} tone={tone} size="large" />}
      <Box alignSelf="stretch" gap="xs">
        <Text role="heading" variant="subtitle" textAlign="center">
          {title}
        </Text>
        <Text variant="note" color="textSecondary" textAlign="center">
          {message}
        </Text>
      </Box>
    </Box>
  );
}
