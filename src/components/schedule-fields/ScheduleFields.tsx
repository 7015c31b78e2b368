import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { FREQUENCIES, hasMonthlyPattern, MONTHLY_PATTERNS, WEEKEND_SHIFTS } from '../../domain/schedule';
import { RowGroup } from '../../ui/RowGroup';
import { DateRow } from '../DateRow';
import { FREQUENCY_LABELS } from '../describeRule';
import { AnchorDayRow } from './AnchorDayRow';
import { ChoiceRow } from './ChoiceRow';
import { EndDateRow } from './EndDateRow';
import { getMonthlyPattern, getSemimonthlyDays, isPatternAvailable } from './scheduleFormValues';
import { getPatternLabel, WEEKEND_SHIFT_LABELS } from './scheduleLabels';
import { useScheduleForm } from './useScheduleForm';

interface ScheduleFieldsProps {
  /** False where the form has a date field of its own. */
  hasStartDate: boolean;
  /** Rows that follow the end date. */
  children?: ReactNode;
}

export function ScheduleFields({ hasStartDate, children }: ScheduleFieldsProps): ReactNode {
  const { values, errors, changeValues } = useScheduleForm();
  const [firstDay, secondDay] = getSemimonthlyDays(values);
  return (
    <RowGroup inset="icon">
      <ChoiceRow
        icon={CalendarSync}
        label="Repeat"
        sheetTitle="Frequency"
        choices={FREQUENCIES}
        getLabel={(frequency) => FREQUENCY_LABELS[frequency]}
        value={values.frequency}
        onChange={(frequency) => changeValues({ frequency })}
      />
      {hasStartDate && <DateRow label="Start date" value={values.date} onChange={(date) => changeValues({ date })} />}
      {hasMonthlyPattern(values.frequency) && (
        <ChoiceRow
          icon={CalendarDays}
          label="Day"
          sheetTitle="Day of the month"
          choices={MONTHLY_PATTERNS.filter((pattern) => isPatternAvailable(pattern, values.date))}
          getLabel={(pattern) => getPatternLabel(pattern, values.date)}
          value={getMonthlyPattern(values)}
          onChange={(monthlyPattern) => changeValues({ monthlyPattern })}
        />
      )}
      {values.frequency === 'semimonthly' && (
        <AnchorDayRow
          label="First day"
          value={firstDay}
          onChange={(day) => changeValues({ semimonthlyDays: [day, secondDay] })}
        />
      )}
      {values.frequency === 'semimonthly' && (
        <AnchorDayRow
          label="Second day"
          value={secondDay}
          errorMessage={errors.semimonthlyDays?.message}
          onChange={(day) => changeValues({ semimonthlyDays: [firstDay, day] })}
        />
      )}
      {values.frequency !== 'daily' && (
        <ChoiceRow
          icon={CalendarRange}
          label="Weekends"
          sheetTitle="When it falls on a weekend"
          choices={WEEKEND_SHIFTS}
          getLabel={(weekendShift) => WEEKEND_SHIFT_LABELS[weekendShift]}
          value={values.weekendShift}
          onChange={(weekendShift) => changeValues({ weekendShift })}
        />
      )}
      <EndDateRow />
      {children}
    </RowGroup>
  );
}
