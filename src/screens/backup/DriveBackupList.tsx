import type { ReactNode } from 'react';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { DriveBackupRow } from './DriveBackupRow';
import { OfflineNotice } from './OfflineNotice';

export interface DriveBackupListProps {
  store: BackupStore;
  backups: readonly StoredBackup[];
  isDeletionMode: boolean;
  isOffline: boolean;
  onSelect: (backupId: string) => void;
  onDeleted: () => void;
}

export function DriveBackupList({
  store,
  backups,
  isDeletionMode,
  isOffline,
  onSelect,
  onDeleted,
}: DriveBackupListProps): ReactNode {
  const { formatCount } = useFormatter();
  const contentPadding = useContentPadding();
  const header = (
    <Box gap="l">
      {isOffline && <OfflineNotice />}
      <Section
        title={isDeletionMode ? 'Choose one to delete' : 'Choose one to restore'}
        value={formatCount(backups.length, 'backup')}
      />
    </Box>
  );
  return (
    <VirtualList
      data={backups}
      keyExtractor={(backup) => backup.id}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === backups.length - 1} inset="tile">
          <DriveBackupRow
            store={store}
            backup={item}
            isDisabled={isOffline}
            isDeletionMode={isDeletionMode}
            onSelect={() => onSelect(item.id)}
            onDeleted={onDeleted}
          />
        </CardSegment>
      )}
    />
  );
}
