import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { BackupSource } from '../../backup/restore/readBackup';
import { ProgressState } from '../../components/ProgressState';
import { useFormatter } from '../../state/FormatterProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/overlays/Sheet';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FailureState } from './FailureState';
import { RestorePreview } from './RestorePreview';
import { useRestore, type RestoreState } from './useRestore';

type StepState<Step> = Extract<RestoreState, { step: Step }>;

/** Takes the user from reading source to the finished restore. It cannot be closed while it writes. */
export function RestoreSheet({ source, onClose }: { source: BackupSource; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const state = useRestore(source);

  function closeSheet(): void {
    // A reset also discards the account filters of the other tabs, which refer to the replaced ledger.
    if (state.step === 'restored') navigation.reset({ routes: [{ name: 'Tabs' }] });
    else if (state.step !== 'restoring') onClose();
  }

  return (
    <Sheet
      title="Restore a backup"
      onClose={closeSheet}
      footer={state.step === 'previewing' ? <RestoreButton {...state} /> : undefined}
    >
      <RestoreStep state={state} onClose={closeSheet} />
    </Sheet>
  );
}

function RestoreStep({ state, onClose }: { state: RestoreState; onClose: () => void }): ReactNode {
  switch (state.step) {
    case 'reading':
      return (
        <ProgressState
          title="Checking the backup…"
          message="Nothing changes until you confirm."
          fraction={state.progressFraction}
        />
      );
    case 'previewing':
      return <RestorePreview comparison={state.comparison} />;
    case 'restoring':
      return <ProgressState title="Restoring…" message="Keep the app open." fraction={state.progressFraction} />;
    case 'failed':
      return <FailureState error={state.error} onRetry={state.retryStep} onExit={onClose} />;
    case 'restored':
      return <RestoredState {...state} onClose={onClose} />;
  }
}

function RestoreButton({ comparison, startRestore }: StepState<'previewing'>): ReactNode {
  if (comparison.ledger.accountCount === 0) return <Button label="Restore this backup" onPress={startRestore} />;
  return <Button label="Replace all data" variant="destructive" onPress={startRestore} />;
}

function RestoredState({
  comparison,
  postedCount,
  onClose,
}: StepState<'restored'> & { onClose: () => void }): ReactNode {
  const { formatCount } = useFormatter();
  const { backup, ledger } = comparison;
  const title = 'Backup restored';
  const sentences = [
    `${formatCount(backup.accountCount, 'account')} and ${formatCount(backup.transactionCount, 'transaction')} are back.`,
    postedCount > 0 && `The app added ${formatCount(postedCount, 'recurring transaction')} that came due since.`,
    ledger.accountCount > 0 && 'You can undo this in Backup & Restore.',
  ];
  useAnnouncement(title);
  return (
    <EmptyState icon={Check} title={title} message={sentences.filter(Boolean).join(' ')}>
      <Button label="View accounts" onPress={onClose} />
    </EmptyState>
  );
}
