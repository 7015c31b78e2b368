import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import type { BackupStore } from '../../backup/BackupStore';
import { useServices } from '../../state/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { useDriveBackups } from './backupQueries';
import { DriveBackupList } from './DriveBackupList';
import { FailureState } from './FailureState';

export function DriveBackupsScreen(): ReactNode {
  const { backupStore } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Restore from Drive" />
      {backupStore && <DriveBackups store={backupStore} />}
    </Screen>
  );
}

function DriveBackups({ store }: { store: BackupStore }): ReactNode {
  const navigation = useNavigation();
  const { data: backups, error, isFetching, refetch } = useDriveBackups(store);
  const reloadBackups = (): void => void refetch();

  if (error !== null && !isFetching) {
    return (
      <ScrollContent>
        <FailureState error={error} onRetry={reloadBackups} onExit={() => navigation.goBack()} />
      </ScrollContent>
    );
  }
  if (backups === undefined) return <LoadingState />;
  if (backups.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Cloud}
          title="No backups in this Drive"
          message="If you expected one, check that you signed in with the Google account that you backed up to."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return <DriveBackupList store={store} backups={backups} onReload={reloadBackups} />;
}
