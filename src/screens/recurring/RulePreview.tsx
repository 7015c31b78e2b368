import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { toSchedule } from '../../components/schedule-fields/scheduleFormValues';
import { SchedulePreview } from '../../components/schedule-fields/SchedulePreview';
import { useScheduleForm } from '../../components/schedule-fields/useScheduleForm';
import { getNextDateAfterSave } from '../../domain/nextDate';
import type { RecurringRule } from '../../domain/recurringRule';
import { useToday } from '../../state/TodayProvider';
import { useRules } from '../../state/useRules';
import type { RuleFormValues } from './ruleFormSchema';

/** Renders nothing for a rule that will be paused. */
export function RulePreview({ initialRule, isNew }: { initialRule: RecurringRule; isNew: boolean }): ReactNode {
  const today = useToday();
  const { control } = useFormContext<RuleFormValues>();
  const isActive = useWatch({ control, name: 'isActive' });
  const schedule = toSchedule(useScheduleForm().values);
  // Posting can advance the rule while the form is open.
  const latestRule = useRules().data?.find(({ id }) => id === initialRule.id) ?? initialRule;
  if (!isActive) return null;
  const nextDate = getNextDateAfterSave(schedule, isNew ? null : latestRule, today);
  return <SchedulePreview cursor={{ ...schedule, nextDate }} />;
}
