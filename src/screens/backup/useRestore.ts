import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Backup } from '../../backup/format/backupSchema';
import { compareWithLedger, type BackupComparison } from '../../backup/restore/compareWithLedger';
import { readBackup, type BackupSource } from '../../backup/restore/readBackup';
import { restoreBackup } from '../../backup/restore/restoreBackup';
import { postDueOccurrences } from '../../ledger/rules/posting';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { useBackupContext } from './useBackupContext';

export type RestoreState =
  | { step: 'reading' | 'restoring'; progressFraction: number }
  | { step: 'previewing'; comparison: BackupComparison; startRestore: () => void }
  | { step: 'failed'; error: Error; retryStep: () => void }
  | { step: 'restored'; comparison: BackupComparison; postedCount: number };

/** Reads source on mount. After a restore, posts the recurring transactions that came due since the backup. */
export function useRestore(source: BackupSource): RestoreState {
  const context = useBackupContext();
  const { haptics } = useServices();
  const { hideSnackbar } = useSnackbar();
  const [progressFraction, setProgressFraction] = useState(0);

  const reading = useQuery({
    queryKey: ['restorePreview', useId()],
    async queryFn() {
      const backup = await readBackup(source, setProgressFraction);
      return { backup, comparison: await compareWithLedger(context.database, backup) };
    },
    staleTime: 'static',
    structuralSharing: false,
  });

  const posting = useLedgerMutation(postDueOccurrences);
  const restoring = useLedgerMutation(
    (_, backup: Backup) => restoreBackup(context, { backup, sourceKind: source.kind, onProgress: setProgressFraction }),
    {
      onSuccess() {
        // A pending Undo belongs to the replaced ledger.
        hideSnackbar();
        haptics.playSuccess();
        posting.mutate(undefined);
      },
      onError: () => haptics.playError(),
    },
  );

  if (reading.isPending) return { step: 'reading', progressFraction };
  if (reading.isError) return { step: 'failed', error: reading.error, retryStep: () => void reading.refetch() };
  const { backup, comparison } = reading.data;

  function startRestore(): void {
    setProgressFraction(0);
    restoring.mutate(backup);
  }

  switch (restoring.status) {
    case 'idle':
      return { step: 'previewing', comparison, startRestore };
    case 'pending':
      return { step: 'restoring', progressFraction };
    case 'error':
      return { step: 'failed', error: restoring.error, retryStep: startRestore };
    case 'success':
      return { step: 'restored', comparison, postedCount: posting.data?.length ?? 0 };
  }
}
