import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { IsoDate } from '../domain/dates';
import { useFormatter } from '../state/FormatterProvider';
import { PickerRow } from '../ui/PickerRow';
import { useDisclosure } from '../ui/useDisclosure';
import { DateSheet } from './DateSheet';

interface DateRowProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  errorMessage?: string;
}

export function DateRow({ label, value, onChange, errorMessage }: DateRowProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow
        icon={Calendar}
        label={label}
        value={formatRelativeDate(value)}
        errorMessage={errorMessage}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateSheet title={label} value={value} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
