import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { useTheme } from '../ui/theme/useTheme';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ProgressStateProps {
  title: string;
  message: string;
  fraction: number;
  onCancel?: () => void;
}

/** The native spinner keeps moving while parsing occupies the JavaScript thread. */
export function ProgressState({ title, message, fraction, onCancel }: ProgressStateProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      title={title}
      message={message}
    >
      <Box gap="l">
        <ProgressBar fraction={fraction} accessibilityLabel={title} />
        {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
      </Box>
    </EmptyState>
  );
}
