import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useStepBack } from '../../components/useStepBack';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lock/pinRecord';
import { useLockStatus } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PinEntry } from '../lock/PinEntry';
import { useLockChange } from './useLockChange';

const CHOICE_STEP = { title: 'Choose a PIN', hint: 'Use 4 to 6 digits.', buttonLabel: 'Continue' };
const CONFIRMATION_STEP = {
  title: 'Enter it again',
  hint: 'It can’t be recovered if you forget it.',
  buttonLabel: 'Save PIN',
};

/** Takes a new PIN twice and saves it. */
export function NewPinForm({ onClose }: { onClose: () => void }): ReactNode {
  const { haptics } = useServices();
  const { isEnabled, isBusy } = useLockStatus();
  const { showSnackbar } = useSnackbar();
  const saveChange = useLockChange();
  const [pin, setPin] = useState('');
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const step = chosenPin === null ? CHOICE_STEP : CONFIRMATION_STEP;
  useStepBack(onClose);

  function changePin(nextPin: string): void {
    setPin(nextPin);
    setErrorMessage(undefined);
  }

  async function submitStep(): Promise<void> {
    if (chosenPin === null) {
      setChosenPin(pin);
      setPin('');
    } else if (pin !== chosenPin) {
      haptics.playError();
      setChosenPin(null);
      setPin('');
      setErrorMessage('Those PINs didn’t match. Start again.');
    } else if (await saveChange({ kind: 'set_pin', pin })) {
      haptics.playSuccess();
      showSnackbar({ message: isEnabled ? 'PIN changed' : 'Passcode is on' });
      onClose();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isEnabled ? 'Change PIN' : 'Passcode'} exitKind="close" onExit={onClose} />
      <PinEntry
        icon={KeyRound}
        title={step.title}
        hint={step.hint}
        errorMessage={errorMessage}
        pin={pin}
        minLength={chosenPin?.length ?? MIN_PIN_LENGTH}
        maxLength={chosenPin?.length ?? MAX_PIN_LENGTH}
        onChange={changePin}
      />
      <Footer>
        <Button
          label={step.buttonLabel}
          isDisabled={pin.length < (chosenPin?.length ?? MIN_PIN_LENGTH)}
          isBusy={isBusy}
          onPress={() => void submitStep()}
        />
      </Footer>
    </Screen>
  );
}
