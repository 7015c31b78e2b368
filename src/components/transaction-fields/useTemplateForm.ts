import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { Payee } from '../../domain/payee';
import { useSettings } from '../../state/SettingsProvider';
import { getPayeeChanges, type TemplateFormValues } from './templateFormValues';

interface TemplateForm extends Pick<UseFormReturn<TemplateFormValues>, 'control' | 'getValues'> {
  /** Sets changes, and validates again each field that is showing an error. */
  changeValues: (changes: Partial<TemplateFormValues>) => void;
  pickPayee: (payee: Payee) => void;
}

const VALIDATED_FIELDS = ['amountExpression', 'payeeName', 'peerAccountId', 'categoryId'] as const;

/** Returns the enclosing form, whose values must extend TemplateFormValues. */
export function useTemplateForm(): TemplateForm {
  const { control, getValues, setValues, getFieldState, trigger } = useFormContext<TemplateFormValues>();
  const settings = useSettings();

  function changeValues(changes: Partial<TemplateFormValues>): void {
    setValues(changes, { shouldDirty: true });
    const invalidFields = VALIDATED_FIELDS.filter((field) => getFieldState(field).invalid);
    if (invalidFields.length > 0) void trigger(invalidFields);
  }

  return {
    control,
    getValues,
    changeValues,
    pickPayee: (payee) => changeValues(getPayeeChanges(getValues(), payee, settings)),
  };
}
