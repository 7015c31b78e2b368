import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ThemeColor } from './theme/createTheme';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const COLORS_BY_VARIANT: Record<ButtonVariant | 'disabled', { background: ThemeColor; foreground: ThemeColor }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentFill', foreground: 'accent' },
  plain: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'expenseFill', foreground: 'expense' },
  disabled: { background: 'fill', foreground: 'textSecondary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = COLORS_BY_VARIANT[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={52}
      paddingHorizontal="l"
      paddingVertical="s"
      borderRadius="control"
      backgroundColor={background}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text variant="headline" color={foreground} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
