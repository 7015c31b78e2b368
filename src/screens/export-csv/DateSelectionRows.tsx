import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { DateRow } from '../../components/DateRow';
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
          <DateRow
            label="From"
            value={customRange.from}
            onChange={(from) => onChange({ period, customRange: { ...customRange, from } })}
          />
          <Separator inset="icon" />
          <DateRow
            label="To"
            value={customRange.to}
            onChange={(to) => onChange({ period, customRange: { ...customRange, to } })}
            errorMessage={customRange.to < customRange.from ? 'Choose a date on or after the From date.' : undefined}
          />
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
