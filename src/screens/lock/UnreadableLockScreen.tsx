import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useLockActor } from '../../state/LockProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

export function UnreadableLockScreen(): ReactNode {
  const lockActor = useLockActor();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Lock}
          tone="warning"
          title="Couldn’t check your passcode"
          message="The app stays locked, and your records are safe. Try again, and restart your phone if this keeps happening."
        >
          <Button label="Try again" onPress={() => lockActor.send({ type: 'record.retry' })} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
