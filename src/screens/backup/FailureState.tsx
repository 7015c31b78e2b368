import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeBackupFailure } from './describeBackupFailure';

interface FailureStateProps {
  error: Error;
  onRetry: () => void;
  /** Offered instead of onRetry for a failure that a retry cannot resolve. */
  onExit: () => void;
}

export function FailureState({ error, onRetry, onExit }: FailureStateProps): ReactNode {
  const { title, message, canRetry } = describeBackupFailure(error);
  useAnnouncement(title);
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
      {canRetry ? <Button label="Try again" onPress={onRetry} /> : <Button label="OK" onPress={onExit} />}
    </EmptyState>
  );
}
