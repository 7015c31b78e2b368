import { z } from 'zod';
import {
  parseScheduleForm,
  toScheduleFormValues,
  type ScheduleFormValues,
} from '../../components/schedule-fields/scheduleFormValues';
import { parseTemplateForm } from '../../components/transaction-fields/parseTemplateForm';
import { toTemplateFormValues, type TemplateFormValues } from '../../components/transaction-fields/templateFormValues';
import type { Currency } from '../../domain/currency';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { createSchedule, type Schedule } from '../../domain/schedule';
import { CHECK_NUMBER_PATTERN, type TransactionInput } from '../../domain/transaction';

export interface TransactionFormValues extends TemplateFormValues, ScheduleFormValues {
  /** Fixed when the form opens, so that a second tap on Save updates the same row. */
  id: string;
  checkNumber: string;
  isVoid: boolean;
  /** Has no effect while isVoid. */
  isRecurring: boolean;
}

export interface TransactionFormResult extends TransactionInput {
  /** Null unless the transaction is to become the first occurrence of a rule. */
  schedule: Schedule | null;
}

export function toTransactionFormValues(input: TransactionInput, currency: Currency): TransactionFormValues {
  return {
    ...toTemplateFormValues(input, currency),
    ...toScheduleFormValues(createSchedule('monthly', input.date)),
    id: input.id,
    checkNumber: input.checkNumber ?? '',
    isVoid: input.isVoid,
    isRecurring: false,
  };
}

export function createTransactionFormSchema(
  formatter: MoneyFormatter,
): z.ZodType<TransactionFormResult, TransactionFormValues> {
  return z.custom<TransactionFormValues>().transform((values, context) => {
    const { id, date, isVoid } = values;
    const checkNumber = values.checkNumber.trim() || null;
    if (checkNumber !== null && !CHECK_NUMBER_PATTERN.test(checkNumber)) {
      context.addIssue({ code: 'custom', path: ['checkNumber'], message: 'A check number is 1 to 10 digits.' });
    }
    const schedule = values.isRecurring && !isVoid ? parseScheduleForm(values, context) : null;
    // A recurring transfer needs both accounts.
    const isPeerOptional = values.isPeerOptional && schedule === null;
    const template = parseTemplateForm({ ...values, isPeerOptional }, context, { formatter, isVoid });
    return { ...template, id, date, isVoid, checkNumber, schedule };
  });
}
