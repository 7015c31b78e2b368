import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { DriveBackupRow } from './DriveBackupRow';
import { OfflineNotice } from './OfflineNotice';
import { RestoreSheet } from './RestoreSheet';
import { useIsOffline } from './useIsOffline';

interface DriveBackupListProps {
  store: BackupStore;
  backups: readonly StoredBackup[];
  isDeletionMode: boolean;
  onReload: () => void;
}

export function DriveBackupList({ store, backups, isDeletionMode, onReload }: DriveBackupListProps): ReactNode {
  const { formatCount } = useFormatter();
  const contentPadding = useContentPadding();
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  /** The download may have found that the backup is gone or that the sign-in has ended. */
  function closeSheet(): void {
    setSelectedId(null);
    if (!isOffline) onReload();
  }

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
    <>
      <FlashList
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
              onSelect={() => setSelectedId(item.id)}
              onDeleted={onReload}
            />
          </CardSegment>
        )}
      />
      {selectedId !== null && <RestoreSheet source={{ kind: 'drive', store, id: selectedId }} onClose={closeSheet} />}
    </>
  );
}
