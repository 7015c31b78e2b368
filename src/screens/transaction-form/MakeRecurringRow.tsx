import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useHideKeypad } from '../../components/transaction-fields/TemplateFormLayout';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/SwitchRow';
import type { TransactionFormValues } from './transactionFormSchema';

export function MakeRecurringRow(): ReactNode {
  const { control } = useFormContext<TransactionFormValues>();
  const { field } = useController({ control, name: 'isRecurring' });
  const isVoid = useWatch({ control, name: 'isVoid' });
  const hideKeypad = useHideKeypad();

  function setIsRecurring(isRecurring: boolean): void {
    // The schedule fields appear where the keypad or the keyboard is.
    Keyboard.dismiss();
    hideKeypad();
    field.onChange(isRecurring);
  }

  return (
    <SwitchRow
      title="Make recurring"
      titleColor="textSecondary"
      leading={<Icon icon={Repeat} color="textSecondary" />}
      isOn={field.value && !isVoid}
      isDisabled={isVoid}
      onChange={setIsRecurring}
    />
  );
}
