import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { useServices } from '../../state/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { useDriveBackups } from './backupQueries';
import { DriveBackupList, type DriveBackupListProps } from './DriveBackupList';
import { FailureState } from './FailureState';
import { RestoreSheet } from './RestoreSheet';
import { useIsOffline } from './useIsOffline';

export function DriveBackupsScreen(): ReactNode {
  const { backupStore } = useServices();
  return backupStore && <DriveBackups store={backupStore} />;
}

/** Also offers deletion, because Drive's own apps do not show the files in an app folder. */
function DriveBackups({ store }: { store: BackupStore }): ReactNode {
  const query = useDriveBackups(store);
  const isOffline = useIsOffline();
  const [isDeletionMode, setIsDeletionMode] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasBackups = query.isSuccess && query.data.length > 0;

  /** The download may have found that the backup is gone or that the sign-in has ended. */
  function closeSheet(): void {
    setSelectedId(null);
    if (!isOffline) void query.refetch();
  }

  const modeButton = (
    <IconButton
      icon={isDeletionMode ? Check : Trash}
      label={isDeletionMode ? 'Done' : 'Delete backups'}
      onPress={() => setIsDeletionMode(!isDeletionMode)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title="Drive backups" action={hasBackups && modeButton} />
      <DriveBackupsContent
        store={store}
        query={query}
        isDeletionMode={isDeletionMode}
        isOffline={isOffline}
        onSelect={setSelectedId}
      />
      {selectedId !== null && <RestoreSheet source={{ kind: 'drive', store, id: selectedId }} onClose={closeSheet} />}
    </Screen>
  );
}

interface DriveBackupsContentProps extends Omit<DriveBackupListProps, 'backups' | 'onDeleted'> {
  query: UseQueryResult<StoredBackup[]>;
}

function DriveBackupsContent({ query, ...listProps }: DriveBackupsContentProps): ReactNode {
  const navigation = useNavigation();
  const { data: backups, error, isFetching, refetch } = query;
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
          message="If you expected one, check that you signed in to the right Google account."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return <DriveBackupList {...listProps} backups={backups} onDeleted={reloadBackups} />;
}
