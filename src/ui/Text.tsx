import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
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
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.shrinkable,
        theme.textVariants[variant],
        { color: theme.colors[color], textAlign },
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
