import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getBackupState, type BackupState } from '../../backup/backupState';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { listSnapshots, type Snapshot } from '../../backup/restore/snapshots';
import { useServices } from '../../state/ServicesContext';
import { useLedgerQuery } from '../../state/useLedgerQuery';

export function useBackupState(): UseQueryResult<BackupState> {
  return useLedgerQuery(['backup', 'state'], getBackupState);
}

export function useDriveAccountLabel(store: BackupStore): UseQueryResult<string | null> {
  return useQuery({ queryKey: ['backup', 'accountLabel'], queryFn: () => store.getAccountLabel() });
}

/** Static, so that a ledger write does not cause a network request. */
export function useDriveBackups(store: BackupStore): UseQueryResult<StoredBackup[]> {
  const refreshBackupQueries = useRefreshBackupQueries();
  return useQuery({
    queryKey: ['driveBackups'],
    queryFn: () => store.list().finally(refreshBackupQueries),
    staleTime: 'static',
  });
}

export function useSnapshots(): UseQueryResult<Snapshot[]> {
  const { fileStorage } = useServices();
  return useQuery({ queryKey: ['snapshots'], queryFn: () => listSnapshots(fileStorage) });
}

/** Returns a function that rereads the backup state and the account label. Any drive request can end the sign-in. */
export function useRefreshBackupQueries(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: ['backup'] });
}
