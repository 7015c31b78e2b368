import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { recordBackup } from '../../backup/backupState';
import { createBackupFile } from '../../backup/createBackupFile';
import type { BackupSource } from '../../backup/restore/readBackup';
import { useServices } from '../../state/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { useBackupMutation } from './useBackupMutation';

interface BackupFileSectionProps {
  canSave: boolean;
  onSelectSource: (source: BackupSource) => void;
}

export function BackupFileSection({ canSave, onSelectSource }: BackupFileSectionProps): ReactNode {
  const { filePicker, fileSharing } = useServices();
  const { requestConfirmation } = useDialogs();

  const saving = useBackupMutation(async (context) => {
    const { name, json, revision, createdAt } = await createBackupFile(context);
    await fileSharing.shareFile({ name, format: 'json', text: json });
    // A cancelled share sheet resolves like a completed one, so only the user knows whether the file exists.
    const isSaved = await requestConfirmation({
      title: 'Did you save the file?',
      message: 'Keep it somewhere private, away from this phone. Anyone who has the file can read your records.',
      confirmLabel: 'Yes, I saved it',
      cancelLabel: 'Not yet',
    });
    if (isSaved) await recordBackup(context, { revision, createdAt, destination: 'file' });
  });

  const picking = useBackupMutation(async () => {
    const file = await filePicker.pickFile();
    if (file !== null) onSelectSource({ kind: 'file', file });
  });

  return (
    <Section title="Backup file">
      <RowGroup inset="tile">
        {canSave && (
          <ListRow
            title="Save a backup file"
            subtitle={saving.isPending ? 'Preparing the file…' : 'No sign-in needed'}
            leading={<IconTile icon={Share} tone="teal" />}
            hasChevron
            isDisabled={saving.isPending}
            onPress={saving.mutate}
          />
        )}
        <ListRow
          title="Restore from a file"
          subtitle="See what it holds first"
          leading={<IconTile icon={FolderOpen} tone="amber" />}
          hasChevron
          isDisabled={picking.isPending}
          onPress={picking.mutate}
        />
      </RowGroup>
    </Section>
  );
}
