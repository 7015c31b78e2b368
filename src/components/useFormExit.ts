import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../ui/overlays/DialogProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type ExitForm = (action?: NavigationAction) => void;

/**
 * Asks before the user leaves a form while isDirty. Returns a function that leaves without asking, for use after a
 * save or delete; it navigates only once.
 */
export function useFormExit(isDirty: boolean): ExitForm {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isFinished = useRef(false);

  async function confirmExit(action: NavigationAction): Promise<void> {
    const canExit = isFinished.current || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canExit) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void confirmExit(data.action));

  return (action = CommonActions.goBack()) => {
    if (isFinished.current) return;
    isFinished.current = true;
    navigation.dispatch(action);
  };
}
