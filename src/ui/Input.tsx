import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

export type InputProps = ComponentProps<typeof TextInput> & { 'aria-label': string };

/** A themed TextInput without a frame. It fills the free width of a row. */
export function Input({ style, 'aria-label': label, ...props }: InputProps): ReactNode {
  const { colors, scheme, textVariants } = useTheme();
  // A lineHeight would move the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = textVariants.body;
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS draws the caret in this color and lightens it for the highlight. Android uses it as it is.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentFill}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
