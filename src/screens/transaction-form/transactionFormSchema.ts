import { z } from 'zod';
import { parseTemplateForm } from '../../components/transaction-fields/parseTemplateForm';
import { toTemplateFormValues, type TemplateFormValues } from '../../components/transaction-fields/templateFormValues';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { CHECK_NUMBER_PATTERN, type TransactionInput } from '../../domain/transaction';

export interface TransactionFormValues extends TemplateFormValues {
  /** Fixed when the form opens, so that a second tap on Save updates the same row. */
  id: string;
  date: IsoDate;
  checkNumber: string;
  isVoid: boolean;
}

export function toTransactionFormValues(input: TransactionInput, currency: Currency): TransactionFormValues {
  const { id, date, isVoid } = input;
  return { ...toTemplateFormValues(input, currency), id, date, isVoid, checkNumber: input.checkNumber ?? '' };
}

export function createTransactionFormSchema(
  formatter: MoneyFormatter,
): z.ZodType<TransactionInput, TransactionFormValues> {
  return z.custom<TransactionFormValues>().transform((values, context) => {
    const { id, date, isVoid } = values;
    const checkNumber = values.checkNumber.trim() || null;
    if (checkNumber !== null && !CHECK_NUMBER_PATTERN.test(checkNumber)) {
      context.addIssue({ code: 'custom', path: ['checkNumber'], message: 'A check number is 1 to 10 digits.' });
    }
    return { ...parseTemplateForm(values, context, { formatter, isVoid }), id, date, isVoid, checkNumber };
  });
}
