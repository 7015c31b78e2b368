import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Box } from './Box';
import { useTheme } from './theme/useTheme';

/** Most reads finish sooner than this, and then no spinner is seen. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xl">
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      </Animated.View>
    </Box>
  );
}
