import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { SnackbarAnchor } from './overlays/SnackbarAnchor';

/** Holds a screen's main buttons above the home bar, and above the keyboard while it is open. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={{ paddingBottom: bottom }}>
      <SnackbarAnchor>
        <Box gap="s" paddingHorizontal="l" paddingVertical="s" backgroundColor="background">
          {children}
        </Box>
      </SnackbarAnchor>
    </KeyboardStickyView>
  );
}
