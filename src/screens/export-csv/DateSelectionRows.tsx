import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { DateRangeRows } from '../../components/DateRangeRows';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/PickerRow';
import { Separator } from '../../ui/Separator';
import { useDisclosure } from '../../ui/useDisclosure';
import { EXPORT_PERIODS, type DateSelection, type ExportPeriod } from './exportPeriod';

const PERIOD_LABELS: Record<ExportPeriod, string> = {
  all: 'All dates',
  this_month: 'This month',
  last_month: 'Last month',
  this_year: 'This year',
  last_year: 'Last year',
  custom: 'Custom dates',
};

interface DateSelectionRowsProps {
  value: DateSelection;
  onChange: (selection: DateSelection) => void;
}

export function DateSelectionRows({ value: { period, customRange }, onChange }: DateSelectionRowsProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow icon={CalendarRange} label="Dates" value={PERIOD_LABELS[period]} onPress={sheet.open} />
      {period === 'custom' && (
        <>
          <Separator inset="icon" />
          <DateRangeRows value={customRange} onChange={(range) => onChange({ period, customRange: range })} />
        </>
      )}
      {sheet.isOpen && (
        <OptionSheet
          title="Dates"
          options={EXPORT_PERIODS.map((value) => ({ value, title: PERIOD_LABELS[value] }))}
          value={period}
          onChange={(selectedPeriod) => onChange({ period: selectedPeriod, customRange })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
