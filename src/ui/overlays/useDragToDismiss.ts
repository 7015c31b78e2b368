import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../theme/createTheme';

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Moves a view with a downward drag. It returns on release, and a long or fast drag calls onDismiss. */
export function useDragToDismiss(onDismiss: () => void): {
  dragGesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
} {
  const offsetY = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, dragStyle };
}
