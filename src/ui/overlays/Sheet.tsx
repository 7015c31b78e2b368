import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../Box';
import { ContentColumn } from '../ContentColumn';
import { IconButton } from '../IconButton';
import { ScreenFocusContext } from '../ScreenFocusContext';
import { Text } from '../Text';
import { ANIMATION_DURATION_MS } from '../theme/createTheme';
import { useTheme } from '../theme/useTheme';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { useDragToDismiss } from './useDragToDismiss';

const TOP_MARGIN = 12;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the height constant, for content that a search filters. */
  isFullHeight?: boolean;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders under OverlayProvider, where the
 * screen's navigation and form contexts are absent.
 */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <SheetPortal>
      <SheetFrame {...props} />
    </SheetPortal>
  );
}

/**
 * Props cross a portal one render late, which moves the caret of a controlled text input. A sheet with such an
 * input therefore keeps its text in a component between SheetPortal and SheetFrame.
 */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const isScreenFocused = use(ScreenFocusContext);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!isScreenFocused) return null;
  // Without its own provider, a nested sheet would read the lock's value and unmount when the app locks.
  return (
    <Portal>
      <ScreenFocusContext value>{children}</ScreenFocusContext>
    </Portal>
  );
}

export function SheetFrame({ title, onClose, isFullHeight, header, footer, children }: SheetProps): ReactNode {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TOP_MARGIN;
  const keyboardHeight = useKeyboardHeight();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Animated.View entering={SlideInDown.duration(ANIMATION_DURATION_MS)} style={styles.container}>
        <Animated.View style={dragStyle}>
          <ContentColumn
            height={isFullHeight ? maxHeight : undefined}
            maxHeight={maxHeight}
            gap="s"
            borderTopLeftRadius="card"
            borderTopRightRadius="card"
            borderTopWidth={1}
            borderColor="separator"
            backgroundColor="background"
            style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.s }}
          >
            <GestureDetector gesture={dragGesture}>
              <SheetTitle title={title} onClose={onClose} />
            </GestureDetector>
            {header !== undefined && <Box paddingHorizontal="l">{header}</Box>}
            <SheetScrollView>{children}</SheetScrollView>
            {footer !== undefined && (
              <Box gap="s" paddingHorizontal="l">
                {footer}
              </Box>
            )}
          </ContentColumn>
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

function SheetTitle({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <Box collapsable={false} paddingTop="s" paddingStart="l" paddingEnd="m">
      <Box alignSelf="center" width={36} height={4} borderRadius="pill" backgroundColor="outline" opacity={0.5} />
      <Box flexDirection="row" alignItems="center" justifyContent="space-between" gap="s" paddingStart="xs">
        <Text role="heading" variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
