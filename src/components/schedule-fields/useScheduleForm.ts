import { useFormContext, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { useHideKeypad } from '../transaction-fields/TemplateFormLayout';
import type { ScheduleFormValues } from './scheduleFormValues';

interface ScheduleForm {
  values: ScheduleFormValues;
  errors: FieldErrors<ScheduleFormValues>;
  /** Sets and validates changes, and hides the keypad, which would cover the preview of the dates. */
  changeValues: (changes: Partial<ScheduleFormValues>) => void;
}

const VALIDATED_FIELDS = ['endDate', 'semimonthlyDays'] as const;

/** Returns the schedule fields of the enclosing form, whose values must extend ScheduleFormValues. */
export function useScheduleForm(): ScheduleForm {
  const { control, setValues, trigger } = useFormContext<ScheduleFormValues>();
  const { errors } = useFormState({ control, name: VALIDATED_FIELDS });
  const [frequency, date, endDate, monthlyPattern, weekendShift, semimonthlyDays] = useWatch({
    control,
    name: ['frequency', 'date', 'endDate', 'monthlyPattern', 'weekendShift', 'semimonthlyDays'],
  });
  const hideKeypad = useHideKeypad();
  return {
    values: { frequency, date, endDate, monthlyPattern, weekendShift, semimonthlyDays },
    errors,
    changeValues(changes) {
      hideKeypad();
      setValues(changes, { shouldDirty: true });
      void trigger(VALIDATED_FIELDS);
    },
  };
}
