import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { Box } from '../../ui/Box';
import { useTheme } from '../../ui/theme/useTheme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_DURATION_MS = 55;

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** Each new message shakes the dots. */
  errorMessage: string | undefined;
}

export function PinDots({ dotCount, filledCount, errorMessage }: PinDotsProps): ReactNode {
  const dotSize = useTheme().textVariants.label.fontSize;
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  useEffect(() => {
    if (errorMessage === undefined) return;
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_DURATION_MS }));
    offsetX.set(withSequence(...steps));
  }, [errorMessage, offsetX]);

  return (
    <Animated.View accessible role="img" aria-label={`${filledCount} of ${dotCount} digits entered`} style={shakeStyle}>
      <Box flexDirection="row" gap="l" paddingVertical="xs">
        {Array.from({ length: dotCount }, (_, index) => (
          <Box
            key={index}
            width={dotSize}
            height={dotSize}
            borderRadius="pill"
            borderWidth={1.5}
            borderColor={index < filledCount ? 'accent' : 'outline'}
            backgroundColor={index < filledCount ? 'accent' : 'transparent'}
          />
        ))}
      </Box>
    </Animated.View>
  );
}
