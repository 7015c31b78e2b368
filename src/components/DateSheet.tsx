import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { addDays, addMonths, type IsoDate } from '../domain/dates';
import { useFormatter } from '../state/FormatterProvider';
import { useToday } from '../state/TodayProvider';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';
import { MonthGrid } from './MonthGrid';
import { MonthGridCard } from './MonthGridCard';

/** Fits six weeks, so that the arrows stay in position from month to month. */
const GRID_MIN_HEIGHT = 292;

interface DateSheetProps {
  title: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function DateSheet({ title, value, onChange, onClose, footer }: DateSheetProps): ReactNode {
  const today = useToday();
  const { formatDate, formatRelativeDate } = useFormatter();
  const [month, setMonth] = useState(value ?? today);

  function selectDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }

  function moveMonth(monthCount: number): void {
    setMonth((current) => addMonths(current, monthCount));
  }

  const shortcuts = (
    <Box flexDirection="row" gap="s">
      {[today, addDays(today, -1)].map((date) => (
        <Chip
          key={date}
          label={formatRelativeDate(date)}
          isHighlighted={date === value}
          onPress={() => selectDate(date)}
        />
      ))}
    </Box>
  );
  return (
    <Sheet title={title} onClose={onClose} header={shortcuts} footer={footer}>
      <MonthGridCard>
        <Box flexDirection="row" alignItems="center" padding="s" paddingBottom="xs">
          <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => moveMonth(-12)} />
          <IconButton icon={ChevronLeft} label="Previous month" onPress={() => moveMonth(-1)} />
          <Box flex={1}>
            <Text role="heading" variant="headline" textAlign="center">
              {formatDate(month, 'shortMonthYear')}
            </Text>
          </Box>
          <IconButton icon={ChevronRight} label="Next month" onPress={() => moveMonth(1)} />
          <IconButton icon={ChevronsRight} label="Next year" onPress={() => moveMonth(12)} />
        </Box>
        <Box minHeight={GRID_MIN_HEIGHT} marginHorizontal="xs" marginBottom="xs">
          <MonthGrid month={month} selectedDate={value} onSelectDate={selectDate} />
        </Box>
      </MonthGridCard>
    </Sheet>
  );
}
