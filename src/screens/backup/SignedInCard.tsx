import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import type { BackupState } from '../../backup/backupState';
import type { BackupStore } from '../../backup/BackupStore';
import { signOutOfDrive } from '../../backup/driveBackups';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { ProgressBar } from '../../ui/ProgressBar';
import { Separator } from '../../ui/Separator';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { useBackupMutation } from './useBackupMutation';
import { useManualBackup } from './useManualBackup';

interface SignedInCardProps {
  store: BackupStore;
  state: BackupState;
  accountLabel: string;
  isOffline: boolean;
}

export function SignedInCard({ store, state, accountLabel, isOffline }: SignedInCardProps): ReactNode {
  const navigation = useNavigation();
  const { isRunning, progressFraction, startBackup } = useManualBackup(store, state);
  return (
    <Card paddingTop="xs">
      <ListRow title="Signed in" subtitle={accountLabel} leading={<IconTile icon={CloudCheck} tone="blue" />} />
      <Separator inset="tile" />
      <AutomaticBackupRow isOn={state.automaticBackupMode === 'on'} />
      <Box gap="s" paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
        <Button
          label={isRunning ? 'Backing up…' : 'Back up now'}
          isDisabled={isOffline || !state.hasAccounts}
          isBusy={isRunning}
          onPress={startBackup}
        />
        {isRunning && <ProgressBar fraction={progressFraction} accessibilityLabel="Backup progress" />}
        <Button
          label="Restore"
          variant={state.hasAccounts ? 'secondary' : 'primary'}
          isDisabled={isOffline || isRunning}
          onPress={() => navigation.navigate('DriveBackups')}
        />
        <SignOutButton store={store} isDisabled={isRunning} />
      </Box>
    </Card>
  );
}

function SignOutButton({ store, isDisabled }: { store: BackupStore; isDisabled: boolean }): ReactNode {
  const { requestConfirmation } = useDialogs();
  const signOut = useBackupMutation((context) => signOutOfDrive(context, store));

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out of Google Drive?',
      message: 'This phone stops backing up to Drive. The backups that are already there stay.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOut.mutate();
  }

  return <Button label="Sign out" variant="plain" isDisabled={isDisabled} onPress={() => void confirmSignOut()} />;
}
