import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { BackupContext } from '../../backup/BackupContext';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useRefreshBackupQueries } from './backupQueries';
import { describeBackupFailure } from './describeBackupFailure';
import { useBackupContext } from './useBackupContext';

/** Mutations that share a scope run one at a time. */
export const DRIVE_UPLOAD_SCOPE = { id: 'driveUpload' };

/** Runs an operation that leaves the ledger unchanged. A failure is reported even after the user leaves the screen. */
export function useBackupMutation(
  operation: (context: BackupContext) => Promise<void>,
  options: Pick<UseMutationOptions, 'mutationKey' | 'scope' | 'onSuccess' | 'onError'> = {},
): UseMutationResult<unknown, Error, void> {
  const context = useBackupContext();
  const refreshBackupQueries = useRefreshBackupQueries();
  const { showAlert } = useDialogs();
  return useMutation({
    mutationFn: () => operation(context),
    onError: (error) => showAlert(describeBackupFailure(error)),
    onSettled: refreshBackupQueries,
    ...options,
  });
}
