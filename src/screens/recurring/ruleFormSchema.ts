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
import { getRuleStatus, type RecurringRule, type RuleInput } from '../../domain/recurringRule';

export interface RuleFormValues extends TemplateFormValues, ScheduleFormValues {
  /** Fixed when the form opens, so that a second tap on Save updates the same rule. */
  id: string;
  /** True for an ended rule, so that a later end date is enough to continue it. */
  isActive: boolean;
}

export function toRuleFormValues(rule: RecurringRule, currency: Currency): RuleFormValues {
  return {
    ...toTemplateFormValues(rule, currency),
    ...toScheduleFormValues(rule),
    id: rule.id,
    isActive: getRuleStatus(rule) !== 'paused',
  };
}

export function createRuleFormSchema(formatter: MoneyFormatter): z.ZodType<RuleInput, RuleFormValues> {
  return z.custom<RuleFormValues>().transform((values, context) => ({
    ...parseTemplateForm(values, context, { formatter }),
    ...parseScheduleForm(values, context),
    id: values.id,
    isActive: values.isActive,
  }));
}
