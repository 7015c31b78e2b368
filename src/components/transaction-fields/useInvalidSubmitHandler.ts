import type { FieldError } from 'react-hook-form';
import { useServices } from '../../state/ServicesContext';
import { useHideKeypad } from './TemplateFormLayout';

/** Returns the callback for a press of Save while a field is invalid. */
export function useInvalidSubmitHandler(): (errors: { amountExpression?: FieldError }) => void {
  const { haptics } = useServices();
  const hideKeypad = useHideKeypad();
  return (errors) => {
    haptics.playError();
    // On a short screen the keypad can cover the message of another field.
    if (!errors.amountExpression) hideKeypad();
  };
}
