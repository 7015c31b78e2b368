import type { UseMutationResult } from '@tanstack/react-query';
import { commitImport, type ImportInput } from '../../../import/commit/commitImport';
import { describeWriteFailure } from '../../../state/describeWriteFailure';
import { useServices } from '../../../state/ServicesContext';
import { useLedgerMutation } from '../../../state/useLedgerMutation';
import { useDialogs } from '../../../ui/overlays/DialogProvider';
import { CancellationError, useCancellableWork, type CancellableWork } from '../useCancellableWork';

export function useCommitImport(): { commit: UseMutationResult<void, Error, ImportInput>; work: CancellableWork } {
  const { haptics } = useServices();
  const { showAlert } = useDialogs();
  const work = useCancellableWork();
  const commit = useLedgerMutation(
    (context, input: ImportInput) =>
      work.runWork((reportProgress) => commitImport(context, { ...input, reportProgress })),
    {
      onSuccess: () => haptics.playSuccess(),
      onError(error) {
        if (!(error instanceof CancellationError)) showAlert(describeWriteFailure(error));
      },
    },
  );
  return { commit, work };
}
