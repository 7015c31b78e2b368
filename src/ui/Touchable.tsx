import { createBox } from '@shopify/restyle';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from './theme/createTheme';

interface FeedbackPressableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

function FeedbackPressable({ role, style, ...props }: FeedbackPressableProps): ReactNode {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

/** A Pressable that takes Box props and dims while pressed. */
export const Touchable = createBox<Theme, FeedbackPressableProps>(FeedbackPressable);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
