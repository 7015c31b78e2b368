import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { BackupState } from '../../backup/backupState';
import type { BackupStore } from '../../backup/BackupStore';
import { signInToDrive } from '../../backup/driveBackups';
import { useServices } from '../../state/ServicesContext';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Separator } from '../../ui/Separator';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { useDriveAccountLabel } from './backupQueries';
import { FAILURE_DESCRIPTIONS } from './describeBackupFailure';
import { OfflineNotice } from './OfflineNotice';
import { SignedInCard } from './SignedInCard';
import { useBackupMutation } from './useBackupMutation';
import { useIsOffline } from './useIsOffline';

export function DriveSection({ state }: { state: BackupState }): ReactNode {
  const { backupStore } = useServices();
  return (
    <Section title="Google Drive">
      {backupStore === null ? <UnconfiguredCard /> : <DriveControls store={backupStore} state={state} />}
    </Section>
  );
}

function UnconfiguredCard(): ReactNode {
  return (
    <Card>
      <ListRow
        title="Drive is not set up"
        subtitle="This version of the app can’t use Google Drive. Use a backup file instead."
        leading={<IconTile icon={CloudOff} tone="slate" />}
      />
    </Card>
  );
}

interface DriveControlsProps {
  store: BackupStore;
  state: BackupState;
}

function DriveControls({ store, state }: DriveControlsProps): ReactNode {
  const isOffline = useIsOffline();
  const { data: accountLabel = null, isPending } = useDriveAccountLabel(store);
  if (isPending) return null;
  const failure = state.automaticBackupFailureKind && FAILURE_DESCRIPTIONS[state.automaticBackupFailureKind];
  return (
    <Box gap="s">
      {isOffline && <OfflineNotice />}
      {failure && (
        <Notice
          icon={CloudAlert}
          tone="warning"
          title="Daily backup failed"
          message={`${failure.title}. ${failure.message}`}
        />
      )}
      {accountLabel === null ? (
        <SignedOutCard store={store} state={state} isOffline={isOffline} />
      ) : (
        <SignedInCard store={store} state={state} isOffline={isOffline} accountLabel={accountLabel} />
      )}
    </Box>
  );
}

/** After a sign-in has expired, the daily backup can still be turned off here. */
function SignedOutCard({ store, state, isOffline }: DriveControlsProps & { isOffline: boolean }): ReactNode {
  const signIn = useBackupMutation((context) => signInToDrive(context, store));
  return (
    <Card paddingTop="xs">
      <ListRow
        title="Not signed in"
        subtitle="Backups go to a private folder in your own Drive. The app’s developer never sees them."
        leading={<IconTile icon={Cloud} tone="blue" />}
      />
      {state.automaticBackupMode === 'on' && (
        <>
          <Separator inset="tile" />
          <AutomaticBackupRow isOn />
        </>
      )}
      <Box padding="l" paddingTop="xs">
        <Button label="Sign in" isDisabled={isOffline} isBusy={signIn.isPending} onPress={signIn.mutate} />
      </Box>
    </Card>
  );
}
