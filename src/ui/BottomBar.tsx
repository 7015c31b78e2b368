import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { ContentColumn } from './ContentColumn';
import { Icon } from './Icon';
import { SnackbarAnchor } from './overlays/SnackbarAnchor';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOTTOM_BAR_HEIGHT = 56;

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Box backgroundColor="surface" borderTopWidth={1} borderColor="separator" style={{ paddingBottom: bottom }}>
      <SnackbarAnchor>
        <ContentColumn flexDirection="row" alignItems="center" paddingHorizontal="s">
          {children}
        </ContentColumn>
      </SnackbarAnchor>
    </Box>
  );
}

interface BottomBarItemProps {
  icon: LucideIcon;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function BottomBarItem({ icon, label, isSelected, onPress }: BottomBarItemProps): ReactNode {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      flex={1}
      minHeight={BOTTOM_BAR_HEIGHT}
      alignItems="center"
      justifyContent="center"
      gap="xs"
    >
      <Icon icon={icon} color={color} size={23} strokeWidth={isSelected ? 2.25 : 1.75} />
      <Text variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
