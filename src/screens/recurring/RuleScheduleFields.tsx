import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { CatchUpNotice } from '../../components/schedule-fields/CatchUpNotice';
import { NextDatesPreview } from '../../components/schedule-fields/NextDatesPreview';
import { ScheduleFields } from '../../components/schedule-fields/ScheduleFields';
import { toSchedule } from '../../components/schedule-fields/scheduleFormValues';
import { useScheduleForm } from '../../components/schedule-fields/useScheduleForm';
import { getNextDateAfterSave } from '../../domain/nextDate';
import type { ScheduleCursor } from '../../domain/occurrences';
import type { RecurringRule } from '../../domain/recurringRule';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import type { RuleFormValues } from './ruleFormSchema';

interface StoredRuleProps {
  /** Null for a rule that has not been saved. */
  storedRule: RecurringRule | null;
}

/** Returns the cursor that saving will store, or null if the rule will be paused. */
function useCursorAfterSave(storedRule: RecurringRule | null): ScheduleCursor | null {
  const today = useToday();
  const { control } = useFormContext<RuleFormValues>();
  const isActive = useWatch({ control, name: 'isActive' });
  const schedule = toSchedule(useScheduleForm().values);
  return isActive ? { ...schedule, nextDate: getNextDateAfterSave(schedule, storedRule, today) } : null;
}

function getFootnote(isActive: boolean, isNew: boolean): string {
  if (!isActive) return 'Nothing is added while this is paused. When you resume, it continues from that day.';
  return isNew
    ? 'Each one is added to your register on its date, as not cleared.'
    : 'Changes apply from today. Transactions already in your register stay as they are.';
}

export function RuleScheduleFields({ storedRule }: StoredRuleProps): ReactNode {
  const { control } = useFormContext<RuleFormValues>();
  const { field: activeField } = useController({ control, name: 'isActive' });
  const cursor = useCursorAfterSave(storedRule);
  return (
    <Box gap="m" paddingTop="s">
      <ScheduleFields hasStartDate />
      {cursor && <NextDatesPreview cursor={cursor} />}
      <Card>
        <SwitchRow
          title="Active"
          titleColor="textSecondary"
          leading={<Icon icon={CirclePlay} color="textSecondary" />}
          isOn={activeField.value}
          onChange={activeField.onChange}
        />
      </Card>
      <Box paddingHorizontal="xs">
        <Text variant="detail" color="textSecondary">
          {getFootnote(activeField.value, storedRule === null)}
        </Text>
      </Box>
    </Box>
  );
}

export function RuleCatchUpNotice({ storedRule }: StoredRuleProps): ReactNode {
  const cursor = useCursorAfterSave(storedRule);
  return cursor && <CatchUpNotice cursor={cursor} />;
}
