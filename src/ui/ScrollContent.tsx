import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from './theme/useTheme';
import { useContentPadding } from './useContentPadding';

/** Keeps a focused field and its message above the Footer, which moves with the keyboard. */
const KEYBOARD_OFFSET = 120;

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const { spacing } = useTheme();
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing.l }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
