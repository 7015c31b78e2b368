import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Box } from '../Box';

/** Leaves room for the message under a field. */
const FIELD_MARGIN = 48;

/** A sheet shrinks after a field has opened the keyboard, so this scrolls the focused field back into view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current === null || !KeyboardController.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(y + height + FIELD_MARGIN - layout.height, 0) });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Box flexGrow={1} gap="l" paddingHorizontal="l" paddingVertical="xs">
          {children}
        </Box>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
