import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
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
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
