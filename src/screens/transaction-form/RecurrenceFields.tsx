import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScheduleFields } from '../../components/schedule-fields/ScheduleFields';
import { toSchedule } from '../../components/schedule-fields/scheduleFormValues';
import { SchedulePreview } from '../../components/schedule-fields/SchedulePreview';
import { useScheduleForm } from '../../components/schedule-fields/useScheduleForm';
import { getNextDateAfterTransaction } from '../../domain/nextDate';
import { Box } from '../../ui/Box';
import type { TransactionFormValues } from './transactionFormSchema';

function useWillCreateRule(): boolean {
  const { control } = useFormContext<TransactionFormValues>();
  const [isRecurring, isVoid] = useWatch({ control, name: ['isRecurring', 'isVoid'] });
  return isRecurring && !isVoid;
}

/** The fields that "Make recurring" opens. */
export function RecurrenceFields(): ReactNode {
  const willCreateRule = useWillCreateRule();
  if (!willCreateRule) return null;
  return (
    <Box paddingTop="s">
      <ScheduleFields hasStartDate={false} />
    </Box>
  );
}

export function RecurrencePreview({ isNew }: { isNew: boolean }): ReactNode {
  const willCreateRule = useWillCreateRule();
  const { values } = useScheduleForm();
  if (!willCreateRule) return null;
  const schedule = toSchedule(values);
  const cursor = { ...schedule, nextDate: getNextDateAfterTransaction(schedule) };
  return <SchedulePreview cursor={cursor} hasNewTransaction={isNew} />;
}
