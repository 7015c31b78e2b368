import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { createStyleCache } from './theme/createStyleCache';
import type { ThemeColor } from './theme/createTheme';
import type { TextVariant } from './theme/textVariants';
import { useTheme } from './theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  textAlign?: 'left' | 'center' | 'right';
  isTabular?: boolean;
  isStruckThrough?: boolean;
}

const getCachedStyle = createStyleCache<TextStyle>();

/** The theme's variants already include the system text size, so native scaling would apply it twice. */
export function Text({
  variant = 'body',
  color = 'text',
  textAlign,
  isTabular,
  isStruckThrough,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const variantStyle = getCachedStyle(theme, `${variant} ${color} ${textAlign}`, () => {
    const text = { ...theme.textVariants[variant], flexShrink: 1, color: theme.colors[color], textAlign };
    return StyleSheet.create({ text }).text;
  });
  return (
    <NativeText
      allowFontScaling={false}
      style={[variantStyle, isTabular && styles.tabular, isStruckThrough && styles.struckThrough, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
