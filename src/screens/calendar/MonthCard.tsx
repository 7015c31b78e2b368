import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DateSheet } from '../../components/DateSheet';
import { DotLegend } from '../../components/DayDots';
import { MonthGrid } from '../../components/MonthGrid';
import { MonthGridCard } from '../../components/MonthGridCard';
import { addMonths, getMonthKey, getMonthRange, type IsoDate } from '../../domain/dates';
import type { DayMarker } from '../../ledger/reports/calendarQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { Touchable } from '../../ui/Touchable';
import { useDisclosure } from '../../ui/useDisclosure';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { useMonthSwipe } from './useMonthSwipe';

interface MonthCardProps {
  selectedDate: IsoDate;
  markersByDate: Record<IsoDate, DayMarker[]>;
  hasLegend: boolean;
  onSelectDate: (date: IsoDate) => void;
  /** Called instead of onSelectDate for a press on a day of the grid. */
  onPressDay: (date: IsoDate) => void;
}

/** Shows the month of selectedDate. Moving to another month selects its first day, or today if it contains it. */
export function MonthCard({
  selectedDate,
  markersByDate,
  hasLegend,
  onSelectDate,
  onPressDay,
}: MonthCardProps): ReactNode {
  const today = useToday();

  function moveMonth(monthCount: number): void {
    const firstDate = getMonthRange(addMonths(selectedDate, monthCount)).from;
    onSelectDate(getMonthKey(firstDate) === getMonthKey(today) ? today : firstDate);
  }

  const { swipeGesture, swipeStyle } = useMonthSwipe(moveMonth);

  return (
    <MonthGridCard>
      <Box flexDirection="row" alignItems="center" paddingTop="s" paddingStart="l" paddingEnd="s">
        <MonthTitle selectedDate={selectedDate} onSelectDate={onSelectDate} />
        {selectedDate !== today && (
          <Box paddingHorizontal="xs">
            <Chip label="Today" isHighlighted onPress={() => onSelectDate(today)} />
          </Box>
        )}
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => moveMonth(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => moveMonth(1)} />
      </Box>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={swipeStyle}>
          <Box paddingHorizontal="xs" paddingBottom="s">
            <MonthGrid
              month={selectedDate}
              selectedDate={selectedDate}
              onSelectDate={onPressDay}
              markersByDate={markersByDate}
            />
          </Box>
        </Animated.View>
      </GestureDetector>
      {hasLegend && (
        <>
          <Separator />
          <DotLegend />
        </>
      )}
    </MonthGridCard>
  );
}

/** Opens a date picker, which can move by years. */
function MonthTitle({ selectedDate, onSelectDate }: Pick<MonthCardProps, 'selectedDate' | 'onSelectDate'>): ReactNode {
  // A short screen is also a narrow one.
  const isCompact = useIsHeightCompact();
  const title = useFormatter().formatDate(selectedDate, isCompact ? 'shortMonthYear' : 'monthYear');
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${title}, go to a date`}
        onPress={sheet.open}
        flex={1}
        minHeight={MIN_TOUCH_SIZE}
        justifyContent="center"
      >
        <Text variant="headline">{title}</Text>
      </Touchable>
      {sheet.isOpen && (
        <DateSheet title="Go to a date" value={selectedDate} onChange={onSelectDate} onClose={sheet.close} />
      )}
    </>
  );
}
