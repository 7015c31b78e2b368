import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { submitPin } from '../../lock/lockActor';
import { useLockActor, useLockStatus } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';
import { describePinFailure } from './describePinFailure';
import { PinEntry } from './PinEntry';
import type { ActionKey } from './PinKeypad';

/** Asks for the stored PIN, submits it with its last digit, and counts down a lockout. */
export function CurrentPinEntry({ title, actionKey }: { title: string; actionKey?: ActionKey }): ReactNode {
  const { haptics } = useServices();
  const lockActor = useLockActor();
  const status = useLockStatus();
  const [pin, setPin] = useState('');
  const { pinLength, lockoutSeconds } = status;
  const isLockedOut = lockoutSeconds > 0;
  const countdownText = `Try again in ${lockoutSeconds} ${lockoutSeconds === 1 ? 'second' : 'seconds'}`;

  async function changePin(nextPin: string): Promise<void> {
    setPin(nextPin);
    if (nextPin.length < pinLength) return;
    const isAccepted = await submitPin(lockActor, nextPin);
    setPin('');
    if (!isAccepted) haptics.playError();
  }

  return (
    <PinEntry
      icon={isLockedOut ? Timer : Lock}
      title={isLockedOut ? countdownText : title}
      errorMessage={describePinFailure(status)}
      pin={pin}
      minLength={pinLength}
      maxLength={pinLength}
      isDisabled={isLockedOut}
      actionKey={actionKey}
      onChange={(nextPin) => void changePin(nextPin)}
    />
  );
}
