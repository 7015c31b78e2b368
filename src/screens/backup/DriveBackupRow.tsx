import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { isAutomaticBackup } from '../../backup/driveBackups';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useBackupMutation } from './useBackupMutation';

const AUTOMATIC_APPEARANCE = { label: 'Daily backup', icon: RefreshCw, tone: 'green' } as const;
const MANUAL_APPEARANCE = { label: 'Made by you', icon: CloudUpload, tone: 'blue' } as const;

interface DriveBackupRowProps {
  store: BackupStore;
  backup: StoredBackup;
  isDisabled: boolean;
  onPress: () => void;
  onDeleted: () => void;
}

/** Offers deletion, because Drive's own apps do not show the files in an app folder. */
export function DriveBackupRow({ store, backup, isDisabled, onPress, onDeleted }: DriveBackupRowProps): ReactNode {
  const { formatTimestamp } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const deletion = useBackupMutation(() => store.deleteBackup(backup.id), { onSuccess: onDeleted });
  const { label, icon, tone } = isAutomaticBackup(backup) ? AUTOMATIC_APPEARANCE : MANUAL_APPEARANCE;
  const title = formatTimestamp(backup.createdTime);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this backup?',
      message: `“${title}” will be removed from your Drive for good. The records on this phone stay.`,
      confirmLabel: 'Delete backup',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Box flexDirection="row" alignItems="center" paddingEnd="m">
      <Box flex={1}>
        <ListRow
          title={title}
          subtitle={label}
          leading={<IconTile icon={icon} tone={tone} />}
          isDisabled={isDisabled || deletion.isPending}
          onPress={onPress}
        />
      </Box>
      <IconButton
        icon={Trash}
        label={`Delete backup: ${title}`}
        isDisabled={isDisabled || deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Box>
  );
}
