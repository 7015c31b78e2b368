import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import type { DatabaseErrorKind } from '../../database/DatabaseError';
import type { RestartSession } from '../../state/useSessionState';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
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
    message: 'The file that holds them is damaged. It has been left exactly as it is.',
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
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={DatabaseIcon} tone="warning" {...TEXT_BY_KIND[errorKind]}>
          <Button label="Try again" onPress={() => restartSession()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
