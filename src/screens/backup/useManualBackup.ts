import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { setAutomaticBackupMode, type BackupState } from '../../backup/backupState';
import type { BackupStore } from '../../backup/BackupStore';
import { backUpToDrive, MAX_AUTOMATIC_BACKUP_COUNT } from '../../backup/driveBackups';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { DRIVE_UPLOAD_SCOPE, useBackupMutation } from './useBackupMutation';

const MUTATION_KEY = ['manualBackup'];

interface ManualBackup {
  /** Also true for a backup that was started before the screen was last opened. */
  isRunning: boolean;
  progressFraction: number;
  startBackup: () => void;
}

/** Backs up to the drive, and offers automatic backups after the first success. */
export function useManualBackup(store: BackupStore, { automaticBackupMode }: BackupState): ManualBackup {
  const { haptics } = useServices();
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { mutate: changeMode } = useLedgerMutation(setAutomaticBackupMode);
  const [progressFraction, setProgressFraction] = useState(0);
  const isRunning = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

  async function offerAutomaticBackups(): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: 'Back up every day?',
      message: `Your backup is in Drive. The app can make one a day by itself, when you open it and something has changed. It keeps the latest ${MAX_AUTOMATIC_BACKUP_COUNT}, and every backup that you make yourself.`,
      confirmLabel: 'Back up daily',
      cancelLabel: 'Not now',
    });
    changeMode(isAccepted ? 'on' : 'off');
  }

  const { mutate } = useBackupMutation(
    (context) => backUpToDrive(context, store, { onProgress: setProgressFraction }),
    {
      mutationKey: MUTATION_KEY,
      scope: DRIVE_UPLOAD_SCOPE,
      onSuccess() {
        haptics.playSuccess();
        if (automaticBackupMode === 'not_offered') void offerAutomaticBackups();
        else showSnackbar({ message: 'Backed up to Google Drive' });
      },
    },
  );

  function startBackup(): void {
    setProgressFraction(0);
    mutate();
  }

  return { isRunning, progressFraction, startBackup };
}
