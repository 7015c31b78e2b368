import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { MIN_TOUCH_SIZE } from './theme/createTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={MIN_TOUCH_SIZE}
      height={MIN_TOUCH_SIZE}
      padding="xs"
      opacity={isDisabled ? 0.4 : 1}
    >
      <Box flex={1} alignItems="center" justifyContent="center" borderRadius="pill" backgroundColor="fill">
        <Icon icon={icon} />
      </Box>
    </Touchable>
  );
}
