import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme/createTheme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** For a radio or checkbox, isHighlighted is also the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isHighlighted?: boolean;
  /** Shows a chevron, for a chip that opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  icon,
  isHighlighted = false,
  hasMenu = false,
}: ChipProps): ReactNode {
  const color = isHighlighted ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isHighlighted}
      onPress={() => onPress()}
      minHeight={MIN_TOUCH_SIZE}
      minWidth={MIN_TOUCH_SIZE}
      flexShrink={1}
      paddingVertical="xs"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingHorizontal="m"
        paddingVertical="s"
        borderRadius="pill"
        backgroundColor={isHighlighted ? 'accentFill' : 'fill'}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={16} />}
      </Box>
    </Touchable>
  );
}
