import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/createTheme';
import { useTheme } from '../theme/useTheme';
import { useBackButton } from '../useBackButton';
import { useRequiredContext } from '../useRequiredContext';
import { OverlayStackContext } from './OverlayStackContext';

interface OverlayProps {
  label: string;
  /** Called for a tap on the backdrop, Android's Back and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer over a dimmed backdrop. Screen readers reach only the topmost one. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const { colors } = useTheme();
  const { topOverlayId, pushOverlay } = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  useLayoutEffect(() => pushOverlay(overlayId), [overlayId, pushOverlay]);
  useBackButton(onDismiss);
  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-hidden={topOverlayId !== overlayId}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="none"
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Animated.View>
  );
}
