import { useEffect, type ReactNode } from 'react';
import { runAutomaticBackup } from '../../backup/driveBackups';
import { useServices } from '../../state/ServicesContext';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { DRIVE_UPLOAD_SCOPE, useBackupMutation } from './useBackupMutation';

/** The user did not start these tasks, and each runs again by itself. */
const ignoreFailure = (): void => undefined;

/** Makes the daily drive backup while the app is in the foreground, and deletes old temporary files at launch. */
export function AutomaticBackupTask(): ReactNode {
  const { backupStore, connectivity, fileStorage } = useServices();
  const backup = useBackupMutation(
    async (context) => {
      if (backupStore !== null) await runAutomaticBackup(context, backupStore, connectivity);
    },
    { scope: DRIVE_UPLOAD_SCOPE, onError: ignoreFailure },
  );
  useForegroundEffect(() => backup.mutate());
  useEffect(() => {
    fileStorage.deleteTemporaryFiles().catch(ignoreFailure);
  }, [fileStorage]);
  return null;
}
