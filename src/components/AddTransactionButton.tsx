import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE } from '../ui/theme/createTheme';
import { useTheme } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

export function AddTransactionButton({
  hasLabel = false,
  onPress,
}: {
  hasLabel?: boolean;
  onPress: () => void;
}): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label="Add transaction"
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      gap="xs"
      height={MIN_TOUCH_SIZE}
      marginHorizontal="s"
      paddingHorizontal="l"
      borderRadius="pill"
      backgroundColor="accent"
    >
      <Icon icon={Plus} color="onAccent" size={24} />
      {hasLabel && !isLargeText && (
        <Text variant="headline" color="onAccent">
          Add
        </Text>
      )}
    </Touchable>
  );
}
