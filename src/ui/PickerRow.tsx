import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface PickerRowProps {
  icon: LucideIcon;
  label: string;
  /** Empty if nothing is chosen. */
  value: string;
  /** Drawn instead of value, which screen readers still hear. */
  children?: ReactNode;
  errorMessage?: string;
  onPress: () => void;
}

/** A form row that opens a sheet to choose its value. */
export function PickerRow({ icon, label, value, children, errorMessage, onPress }: PickerRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      minHeight={50}
      justifyContent="center"
      gap="xs"
      paddingHorizontal="l"
      paddingVertical="m"
    >
      <Box flexDirection="row" alignItems="center" gap="m">
        <Icon icon={icon} color={errorMessage ? 'expense' : 'textSecondary'} />
        <Box flex={1} flexDirection={isLargeText ? 'column' : 'row'} justifyContent="space-between" columnGap="m">
          <Box>
            <Text color="textSecondary">{label}</Text>
          </Box>
          <Box flexDirection="row" alignItems="center" flexShrink={1}>
            {children ?? <Text numberOfLines={isLargeText ? undefined : 1}>{value}</Text>}
          </Box>
        </Box>
        <Icon icon={ChevronRight} color="outline" size={18} />
      </Box>
      {errorMessage !== undefined && (
        <Box paddingStart="xxl">
          <FieldMessage message={errorMessage} />
        </Box>
      )}
    </Touchable>
  );
}
