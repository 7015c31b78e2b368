import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, type Tone } from './theme/createTheme';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

/** Below this text width the action wraps to its own line. */
const MIN_TEXT_WIDTH = 160;

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A tinted card for a hint, warning, error or confirmation inside a screen. */
export function Notice({ icon, tone, title, message, action, onDismiss }: NoticeProps): ReactNode {
  const { spacing, scheme, isLargeText } = useTheme();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="m"
      paddingStart="l"
      borderRadius="card"
      backgroundColor={`${tone}Fill`}
    >
      <Icon icon={icon} color={tone} size={22} />
      <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <Box flexGrow={1} flexShrink={1} flexBasis={isLargeText ? '100%' : MIN_TEXT_WIDTH}>
          <Text variant={isLargeText ? 'detailStrong' : 'label'} color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" color={tone}>
              {message}
            </Text>
          )}
        </Box>
        {action && (
          <Touchable
            role="button"
            onPress={() => action.onPress()}
            flexShrink={1}
            minHeight={MIN_TOUCH_SIZE}
            justifyContent="center"
            paddingHorizontal="l"
            borderRadius="pill"
            borderWidth={1}
            borderColor={scheme === 'dark' ? 'outline' : 'surface'}
            backgroundColor="surface"
          >
            <Text variant="label">{action.label}</Text>
          </Touchable>
        )}
      </Box>
      {onDismiss && (
        <Touchable
          role="button"
          aria-label="Dismiss"
          style={{ marginHorizontal: -spacing.m }}
          onPress={() => onDismiss()}
          width={MIN_TOUCH_SIZE}
          height={MIN_TOUCH_SIZE}
          alignItems="center"
          justifyContent="center"
        >
          <Icon icon={X} color={tone} />
        </Touchable>
      )}
    </Box>
  );
}
