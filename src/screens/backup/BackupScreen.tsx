import { useState, type ReactNode } from 'react';
import type { BackupSource } from '../../backup/restore/readBackup';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { BackupFileSection } from './BackupFileSection';
import { useBackupState } from './backupQueries';
import { BackupStatus } from './BackupStatus';
import { DriveSection } from './DriveSection';
import { RestoreSheet } from './RestoreSheet';
import { SnapshotSection } from './SnapshotSection';

const TITLE = 'Backup & Restore';

export function BackupScreen(): ReactNode {
  const query = useBackupState();
  const [source, setSource] = useState<BackupSource | null>(null);
  if (query.data === undefined) return <ScreenFallback title={TITLE} query={query} />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <BackupStatus state={query.data} />
        <DriveSection state={query.data} />
        <BackupFileSection canSave={query.data.hasAccounts} onSelectSource={setSource} />
        <SnapshotSection onSelectSource={setSource} />
      </ScrollContent>
      {source && <RestoreSheet source={source} onClose={() => setSource(null)} />}
    </Screen>
  );
}
