import type { BackupContext } from '../../backup/BackupContext';
import { useServices } from '../../state/ServicesContext';
import { useLedger } from '../../state/SessionContext';

export function useBackupContext(): BackupContext {
  const { appVersion, fileStorage } = useServices();
  return { ...useLedger(), appVersion, fileStorage };
}
