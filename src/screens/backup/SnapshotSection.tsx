import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import type { BackupSource } from '../../backup/restore/readBackup';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { useSnapshots } from './backupQueries';

export function SnapshotSection({ onSelectSource }: { onSelectSource: (source: BackupSource) => void }): ReactNode {
  const { fileStorage } = useServices();
  const { formatTimestamp } = useFormatter();
  const { data: snapshots = [] } = useSnapshots();
  if (snapshots.length === 0) return null;
  return (
    <Section title="Undo a restore">
      <RowGroup inset="tile">
        {snapshots.map(({ name, createdAt }) => (
          <ListRow
            key={name}
            title={formatTimestamp(createdAt)}
            subtitle="Your records before that restore"
            leading={<IconTile icon={RotateCcwClock} tone="violet" />}
            hasChevron
            onPress={() => onSelectSource({ kind: 'snapshot', fileStorage, name })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
