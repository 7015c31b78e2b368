import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { Payee } from '../../domain/payee';
import { useSettings } from '../../state/SettingsProvider';
import { getPayeeChanges, type TemplateFormValues } from './templateFormValues';

interface TemplateForm extends Pick<UseFormReturn<TemplateFormValues>, 'control' | 'getValues'> {
  /** Sets changes, and validates again each field that is showing an error. */
  changeValues: (changes: Partial<TemplateFormValues>) => void;
  /** As changeValues, which re-renders every field. This re-renders only those that show the amount. */
  typeAmount: (amountExpression: string) => void;
  pickPayee: (payee: Payee) => void;
}

const VALIDATED_FIELDS = ['amountExpression', 'payeeName', 'peerAccountId', 'categoryId'] as const;

/** Returns the enclosing form, whose values must extend TemplateFormValues. */
export function useTemplateForm(): TemplateForm {
  const { control, getValues, setValue, setValues, getFieldState, trigger } = useFormContext<TemplateFormValues>();
  const settings = useSettings();

  function revalidateFields(): void {
    const invalidFields = VALIDATED_FIELDS.filter((field) => getFieldState(field).invalid);
    if (invalidFields.length > 0) void trigger(invalidFields);
  }

  function changeValues(changes: Partial<TemplateFormValues>): void {
    setValues(changes, { shouldDirty: true });
    revalidateFields();
  }

  function typeAmount(amountExpression: string): void {
    setValue('amountSource', 'typed');
    setValue('amountExpression', amountExpression, { shouldDirty: true });
    revalidateFields();
  }

  return {
    control,
    getValues,
    changeValues,
    typeAmount,
    pickPayee: (payee) => changeValues(getPayeeChanges(getValues(), payee, settings)),
  };
}
