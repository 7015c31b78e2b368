import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { CatchUpNotice } from '../../components/schedule-fields/CatchUpNotice';
import { NextDatesPreview } from '../../components/schedule-fields/NextDatesPreview';
import { ScheduleFields } from '../../components/schedule-fields/ScheduleFields';
import { toSchedule } from '../../components/schedule-fields/scheduleFormValues';
import { useScheduleForm } from '../../components/schedule-fields/useScheduleForm';
import { getNextDateAfterTransaction } from '../../domain/nextDate';
import type { ScheduleCursor } from '../../domain/occurrences';
import { Box } from '../../ui/Box';
import type { TransactionFormValues } from './transactionFormSchema';

/** Returns the cursor of the rule that saving will create, or null if it will create none. */
function useCursorAfterSave(): ScheduleCursor | null {
  const { control } = useFormContext<TransactionFormValues>();
  const [isRecurring, isVoid] = useWatch({ control, name: ['isRecurring', 'isVoid'] });
  const { values } = useScheduleForm();
  if (!isRecurring || isVoid) return null;
  const schedule = toSchedule(values);
  return { ...schedule, nextDate: getNextDateAfterTransaction(schedule) };
}

/** The fields that "Make recurring" opens. */
export function RecurrenceFields(): ReactNode {
  const cursor = useCursorAfterSave();
  if (cursor === null) return null;
  return (
    <Box gap="m" paddingTop="s">
      <ScheduleFields hasStartDate={false} />
      <NextDatesPreview cursor={cursor} />
    </Box>
  );
}

export function RecurrenceCatchUpNotice({ isNew }: { isNew: boolean }): ReactNode {
  const cursor = useCursorAfterSave();
  return cursor && <CatchUpNotice cursor={cursor} hasNewTransaction={isNew} />;
}
