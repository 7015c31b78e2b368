import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { replaceCorruptDatabase } from '../../backup/restore/replaceCorruptDatabase';
import type { DatabaseErrorKind } from '../../database/DatabaseError';
import { useServices } from '../../state/ServicesContext';
import type { RestartSession } from '../../state/useSessionState';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

const TEXT_BY_KIND: Record<DatabaseErrorKind, { title: string; message: string }> = {
  newer_version: {
    title: 'Update the app to continue',
    message:
      'Your records were saved by a newer version of Check Register. They are untouched, and will open after you update.',
  },
  disk_full: {
    title: 'Your phone is out of space',
    message: 'Your records are untouched. Free up some storage, then try again.',
  },
  corrupt: {
    title: 'Your records can’t be read',
    message: 'The file that holds them is damaged. It has been left exactly as it is. A backup can bring them back.',
  },
  unknown: {
    title: 'Couldn’t open your records',
    message: 'They are untouched. Try again, and restart your phone if this keeps happening.',
  },
};

interface DatabaseErrorScreenProps {
  errorKind: DatabaseErrorKind;
  restartSession: RestartSession;
}

export function DatabaseErrorScreen({ errorKind, restartSession }: DatabaseErrorScreenProps): ReactNode {
  const isCorrupt = errorKind === 'corrupt';
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={DatabaseIcon} tone="warning" {...TEXT_BY_KIND[errorKind]}>
          {isCorrupt && <RestoreButton restartSession={restartSession} />}
          <Button label="Try again" variant={isCorrupt ? 'plain' : 'primary'} onPress={() => restartSession()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function RestoreButton({ restartSession }: { restartSession: RestartSession }): ReactNode {
  const services = useServices();
  const { requestConfirmation } = useDialogs();

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Set the damaged file aside?',
      message:
        'The file stays on this phone, and the app opens empty. Then tap “Restore a backup” and choose Google Drive or a backup file.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) restartSession(() => replaceCorruptDatabase(services));
  }

  return <Button label="Restore a backup" onPress={() => void confirmReplacement()} />;
}
