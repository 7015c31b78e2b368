import { useEffect, type ReactNode } from 'react';
import { useLockActor, useLockStatus } from '../../state/LockProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDisclosure } from '../../ui/useDisclosure';
import { CurrentPinEntry } from '../lock/CurrentPinEntry';
import { NewPinForm } from './NewPinForm';
import { PasscodeOffState } from './PasscodeOffState';
import { PasscodeOptions } from './PasscodeOptions';

/** Asks for the current PIN on each visit, then offers the lock's settings. */
export function PasscodeScreen(): ReactNode {
  const lockActor = useLockActor();
  const { isEnabled, isAuthorized } = useLockStatus();
  const newPinForm = useDisclosure();
  useEffect(() => () => lockActor.send({ type: 'authorization.end' }), [lockActor]);

  if (isAuthorized && newPinForm.isOpen) return <NewPinForm onClose={newPinForm.close} />;
  return (
    <Screen>
      <ScreenHeader title="Passcode" />
      {!isEnabled && <PasscodeOffState onTurnOn={newPinForm.open} />}
      {isEnabled && !isAuthorized && <CurrentPinEntry title="Enter your current PIN" />}
      {isEnabled && isAuthorized && <PasscodeOptions onChangePin={newPinForm.open} />}
    </Screen>
  );
}
