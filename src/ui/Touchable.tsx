import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { useBoxStyle, type BoxStyleProps } from './useBoxStyle';

type TouchableProps = BoxStyleProps & Omit<PressableProps, 'style'> & { role: Role; style?: StyleProp<ViewStyle> };

/** A Pressable that takes Box props and dims while pressed. */
export function Touchable({ role, style, ...props }: TouchableProps): ReactNode {
  const { boxStyle, otherProps } = useBoxStyle(props);
  return (
    <Pressable {...otherProps} role={role} style={({ pressed }) => [boxStyle, style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
