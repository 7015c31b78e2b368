import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { IsoDate } from '../domain/dates';
import { useFormatter } from '../state/FormatterProvider';
import { useToday } from '../state/TodayProvider';
import { PickerRow } from '../ui/PickerRow';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme/useTheme';
import { useDisclosure } from '../ui/useDisclosure';
import { DateSheet } from './DateSheet';

interface DateRowProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  errorMessage?: string;
}

/** On a narrow screen the date wraps, where PickerRow would truncate it. */
export function DateRow({ label, value, onChange, errorMessage }: DateRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const dateText = value === useToday() ? 'Today' : formatDate(value);
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow icon={Calendar} label={label} value={dateText} errorMessage={errorMessage} onPress={sheet.open}>
        <Text textAlign={isLargeText ? 'left' : 'right'}>{dateText}</Text>
      </PickerRow>
      {sheet.isOpen && <DateSheet title={label} value={value} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
