import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../ui/theme/createTheme';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 50;
/** The grid would be transparent at this offset. */
const FADE_DISTANCE = 300;

/** Moves a view with a horizontal drag. A drag to the left calls onSwipe with 1, and one to the right with -1. */
export function useMonthSwipe(onSwipe: (monthCount: number) => void): {
  swipeGesture: PanGesture;
  swipeStyle: AnimatedStyle<ViewStyle>;
} {
  const offsetX = useSharedValue(0);
  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > COMMIT_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new month enters from the opposite side.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offsetX.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offsetX.get() }],
  }));
  return { swipeGesture, swipeStyle };
}
