import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../ui/Box';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';

/** Covers the app while it is not active. On a return it is also the first frame, before the timeout is checked. */
export function AppSwitcherCover(): ReactNode {
  return (
    <Box
      alignItems="center"
      justifyContent="center"
      gap="l"
      backgroundColor="background"
      style={StyleSheet.absoluteFill}
    >
      <IconTile icon={Lock} tone="accent" size="large" />
      <Text variant="subtitle">Check Register</Text>
    </Box>
  );
}
