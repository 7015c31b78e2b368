import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { LedgerContext } from '../ledger/LedgerContext';
import { useDialogs } from '../ui/overlays/DialogProvider';
import { describeWriteFailure } from './describeWriteFailure';
import { useLedger } from './SessionContext';

/** The queries that are always active and that no write to a transaction affects. */
export const SESSION_QUERY_NAMES = ['settings', 'categories'];

interface LedgerMutationOptions<Input, Result> {
  /** Runs even if the caller has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the alert that reports a failed write. */
  onError?: (error: Error) => void;
  /** The first key segments of the queries that are not read again: unaffected ones, and patched ones. */
  skippedQueryNames?: readonly string[];
}

/** Runs a ledger command, refreshes the queries on success, and tells the user of a failure. */
export function useLedgerMutation<Input, Result>(
  command: (context: LedgerContext, input: Input) => Promise<Result>,
  { onSuccess, onError, skippedQueryNames = [] }: LedgerMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const ledger = useLedger();
  const queryClient = useQueryClient();
  const { showAlert } = useDialogs();
  return useMutation({
    mutationFn: (input: Input) => command(ledger, input),
    onSuccess(result, input) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !skippedQueryNames.includes(String(queryKey[0])),
      });
      onSuccess?.(result, input);
    },
    onError: onError ?? ((error) => showAlert(describeWriteFailure(error))),
  });
}
