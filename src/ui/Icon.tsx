import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ThemeColor } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
