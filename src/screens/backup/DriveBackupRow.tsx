import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { BackupStore, StoredBackup } from '../../backup/BackupStore';
import { deleteDriveBackup, isAutomaticBackup } from '../../backup/driveBackups';
import { useFormatter } from '../../state/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useBackupMutation } from './useBackupMutation';

const AUTOMATIC_APPEARANCE = { label: 'Daily backup', icon: RefreshCw, tone: 'green' } as const;
const MANUAL_APPEARANCE = { label: 'Made by you', icon: CloudUpload, tone: 'blue' } as const;

interface DriveBackupRowProps {
  store: BackupStore;
  backup: StoredBackup;
  /** A press deletes the backup instead of calling onSelect. */
  isDeletionMode: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  onDeleted: () => void;
}

export function DriveBackupRow({
  store,
  backup,
  isDeletionMode,
  isDisabled,
  onSelect,
  onDeleted,
}: DriveBackupRowProps): ReactNode {
  const { formatTimestamp } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const deletion = useBackupMutation((context) => deleteDriveBackup(context, store, backup.id), {
    onSuccess: onDeleted,
  });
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

  const rowProps = {
    title,
    subtitle: label,
    leading: <IconTile icon={icon} tone={tone} />,
    isDisabled: isDisabled || deletion.isPending,
  };
  if (!isDeletionMode) return <ListRow {...rowProps} hasChevron onPress={onSelect} />;
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={`Delete backup: ${title}, ${label}`}
      accessory={<Icon icon={Trash} color="expense" />}
      onPress={() => void confirmDeletion()}
    />
  );
}
