import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { LedgerContext } from '../ledger/LedgerContext';
import { useDialogs } from '../ui/overlays/DialogProvider';
import { describeWriteFailure } from './describeWriteFailure';
import { useLedger } from './SessionContext';

interface LedgerMutationOptions<Input, Result> {
  /** Runs even if the caller has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the alert that reports a failed write. */
  onError?: (error: Error) => void;
  /** The first key segment of the queries that onSuccess updates itself. They are not read again. */
  patchedQueryName?: string;
}

/** Runs a ledger command, refreshes the queries on success, and tells the user of a failure. */
export function useLedgerMutation<Input, Result>(
  command: (context: LedgerContext, input: Input) => Promise<Result>,
  { onSuccess, onError, patchedQueryName }: LedgerMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const ledger = useLedger();
  const queryClient = useQueryClient();
  const { showAlert } = useDialogs();
  return useMutation({
    mutationFn: (input: Input) => command(ledger, input),
    onSuccess(result, input) {
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== patchedQueryName });
      onSuccess?.(result, input);
    },
    onError: onError ?? ((error) => showAlert(describeWriteFailure(error))),
  });
}
