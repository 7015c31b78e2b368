import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { ScrollContent } from '../../ui/ScrollContent';
import { NoRecoveryNotice } from './NoRecoveryNotice';

export function PasscodeOffState({ onTurnOn }: { onTurnOn: () => void }): ReactNode {
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon={Lock}
          title="Lock your register"
          message="The app asks for your PIN when it opens, and after you’ve been away for a minute."
        />
        <NoRecoveryNotice />
      </ScrollContent>
      <Footer>
        <Button label="Turn passcode on" onPress={onTurnOn} />
      </Footer>
    </>
  );
}
