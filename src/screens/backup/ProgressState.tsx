import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { useTheme } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface ProgressStateProps {
  title: string;
  message: string;
  fraction: number;
}

/** The native spinner keeps moving while parsing occupies the JavaScript thread. */
export function ProgressState({ title, message, fraction }: ProgressStateProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      title={title}
      message={message}
    >
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </EmptyState>
  );
}
