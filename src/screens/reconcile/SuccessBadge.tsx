import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { ANIMATION_DURATION_MS, type ThemeColor } from '../../ui/theme/createTheme';

const BADGE_SIZE = 168;
const RAY_RADIUS = 75;
const RAY_COLORS: ThemeColor[] = ['accent', 'orange', 'blue', 'pink', 'green', 'violet', 'amber', 'teal'];
const RAY_STEP_DEGREES = 360 / RAY_COLORS.length;

/** A check mark that appears, followed by a burst of rays. */
export function SuccessBadge(): ReactNode {
  return (
    <Box aria-hidden width={BADGE_SIZE} height={BADGE_SIZE} marginBottom="s">
      <Animated.View
        entering={ZoomIn.delay(ANIMATION_DURATION_MS / 2).duration(ANIMATION_DURATION_MS)}
        style={styles.layer}
      >
        {RAY_COLORS.map((color, index) => (
          <Ray key={color} color={color} length={14} angleDegrees={index * RAY_STEP_DEGREES} />
        ))}
        {RAY_COLORS.map((color, index) => (
          <Ray key={color} color={color} length={5} angleDegrees={(index + 3.5) * RAY_STEP_DEGREES} />
        ))}
      </Animated.View>
      <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)} style={styles.layer}>
        <Box padding="m" borderRadius="pill" backgroundColor="accentFill">
          <Box padding="xl" borderRadius="pill" backgroundColor="accent">
            <Icon icon={Check} color="onAccent" size={44} strokeWidth={3} />
          </Box>
        </Box>
      </Animated.View>
    </Box>
  );
}

function Ray({ color, length, angleDegrees }: { color: ThemeColor; length: number; angleDegrees: number }): ReactNode {
  return (
    <Box
      position="absolute"
      width={5}
      height={length}
      borderRadius="pill"
      backgroundColor={color}
      style={{ transform: [{ rotate: `${angleDegrees}deg` }, { translateY: -RAY_RADIUS }] }}
    />
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
