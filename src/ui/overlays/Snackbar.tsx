import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../Box';
import { ContentColumn } from '../ContentColumn';
import { Text } from '../Text';
import { ANIMATION_DURATION_MS } from '../theme/createTheme';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { useKeyboardHeight } from '../useKeyboardHeight';

const MARGIN = 16;
const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarProps {
  content: SnackbarContent;
  /** The height of the footer or bottom bar of the focused screen, or 0. */
  anchorHeight: number;
  onHide: () => void;
}

export function Snackbar({ content, anchorHeight, onHide }: SnackbarProps): ReactNode {
  const { message, action } = content;
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onHide, content.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [content, onHide]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.container, { bottom: bottom + anchorHeight + MARGIN }]}
    >
      <ContentColumn
        flexDirection="row"
        alignItems="center"
        minHeight={50}
        borderRadius="control"
        backgroundColor="text"
      >
        <Box flex={1} paddingHorizontal="l" paddingVertical="m">
          <Text variant="label" color="background" numberOfLines={3}>
            {message}
          </Text>
        </Box>
        {action && (
          <Touchable
            role="button"
            onPress={() => {
              onHide();
              action.onPress();
            }}
            alignSelf="stretch"
            justifyContent="center"
            paddingHorizontal="l"
          >
            <Text variant="headline" color="accentFill">
              {action.label}
            </Text>
          </Touchable>
        )}
      </ContentColumn>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: MARGIN, right: MARGIN, pointerEvents: 'box-none' },
});
