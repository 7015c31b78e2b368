import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme/createTheme';

const EXIT_BUTTONS = { back: { icon: ChevronLeft, label: 'Back' }, close: { icon: X, label: 'Close' } };

interface ScreenHeaderProps {
  title: ReactNode;
  /** Forms use close. */
  exitKind?: keyof typeof EXIT_BUTTONS;
  /** Defaults to going back. */
  onExit?: () => void;
  /** An IconButton. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, exitKind = 'back', onExit, action }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Box flexDirection="row" alignItems="center" gap="xs" paddingHorizontal="m" paddingVertical="xs">
      <IconButton {...EXIT_BUTTONS[exitKind]} onPress={onExit ?? (() => navigation.goBack())} />
      <Box flex={1}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="headline" textAlign="center" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Box>
      <Box minWidth={MIN_TOUCH_SIZE}>{action}</Box>
    </Box>
  );
}
