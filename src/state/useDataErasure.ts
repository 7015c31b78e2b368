import { useState } from 'react';
import type { Services } from './Services';
import { useServices } from './ServicesContext';
import type { RestartSession } from './useSessionState';

export interface DataErasure {
  /** Deletes everything that the app keeps on this phone and returns it to its first launch. */
  eraseAllData: () => void;
  /** Whether the latest erasure stopped before it had deleted everything. */
  hasFailed: boolean;
}

/**
 * The PIN is deleted last, so that it protects whatever an interruption leaves. The database is deleted just before
 * it, because a launch without a database deletes the PIN too.
 */
async function deleteStoredData(services: Services): Promise<void> {
  await services.fileStorage.deleteAllFiles();
  await services.backupStore?.signOut();
  await services.reminders.cancelReminder();
  await services.databaseFile.delete();
  await services.secureStorage.deleteItem('pinRecord');
}

export function useDataErasure(restartSession: RestartSession): DataErasure {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function eraseAllData(): void {
    setHasFailed(false);
    restartSession(() => deleteStoredData(services).catch(() => setHasFailed(true)));
  }

  return { eraseAllData, hasFailed };
}
