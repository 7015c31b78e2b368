import type { ReactNode } from 'react';
import { addDays, getDayOfMonth, getIndexInWeek, getMonthRange, listDates, type IsoDate } from '../domain/dates';
import type { DayMarker } from '../ledger/reports/calendarQueries';
import { useFormatter } from '../state/FormatterProvider';
import { useServices } from '../state/ServicesContext';
import { useToday } from '../state/TodayProvider';
import { Box } from '../ui/Box';
import { memoByValue } from '../ui/memoByValue';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, type ThemeColor } from '../ui/theme/createTheme';
import { useTheme } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';
import { DayDots, describeMarker } from './DayDots';

/** One seventh, rounded down so that seven days always fit on a line. */
const DAY_WIDTH_PERCENT = 14.28;

interface MonthGridProps {
  /** Any date in the month to show. */
  month: IsoDate;
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate) => void;
  /** Omitted in a date picker, which leaves no room for dots. */
  markersByDate?: Record<IsoDate, DayMarker[]>;
}

/** The days of one month, in weeks that start on the locale's first weekday. */
export function MonthGrid({ month, selectedDate, onSelectDate, markersByDate }: MonthGridProps): ReactNode {
  const { firstWeekday } = useServices().locale;
  const range = getMonthRange(month);
  const leadingDayCount = getIndexInWeek(range.from, firstWeekday);
  return (
    <Box>
      <WeekdayInitials firstWeekday={firstWeekday} />
      <Box flexDirection="row" flexWrap="wrap">
        <Box width={`${leadingDayCount * DAY_WIDTH_PERCENT}%`} />
        {listDates(range).map((date) => (
          // With this key, a change of month moves the cells instead of mounting new ones.
          <DayCell
            key={getDayOfMonth(date)}
            date={date}
            isSelected={date === selectedDate}
            markers={markersByDate && (markersByDate[date] ?? [])}
            onSelectDate={onSelectDate}
          />
        ))}
      </Box>
    </Box>
  );
}

function WeekdayInitials({ firstWeekday }: { firstWeekday: number }): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const today = useToday();
  const weekStart = addDays(today, -getIndexInWeek(today, firstWeekday));
  return (
    <Box aria-hidden flexDirection="row" paddingVertical="xs">
      {listDates({ from: weekStart, to: addDays(weekStart, 6) }).map((date) => (
        <Box key={date} flex={1} alignItems="center">
          <Text variant={isLargeText ? 'day' : 'detail'} color="textSecondary">
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

function getDayColors(isSelected: boolean, isToday: boolean): { background: ThemeColor; foreground: ThemeColor } {
  if (isSelected) return { background: 'accent', foreground: 'onAccent' };
  if (isToday) return { background: 'accentFill', foreground: 'accent' };
  return { background: 'transparent', foreground: 'text' };
}

interface DayCellProps {
  date: IsoDate;
  isSelected: boolean;
  markers: DayMarker[] | undefined;
  onSelectDate: (date: IsoDate) => void;
}

const DayCell = memoByValue(DayButton);

function DayButton({ date, isSelected, markers, onSelectDate }: DayCellProps): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const { background, foreground } = getDayColors(isSelected, date === useToday());
  // The smaller circle keeps markers nearer to their own number than to the one below.
  const circleSize = markers && !isLargeText ? 30 : 34;
  return (
    <Touchable
      role="radio"
      aria-label={[formatDate(date, 'long'), ...(markers ?? []).map(describeMarker)].join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelectDate(date)}
      width={`${DAY_WIDTH_PERCENT}%`}
      minHeight={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Box
        width={circleSize}
        height={circleSize}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={background}
        collapsable={false}
      >
        <Text variant="day" color={foreground} isTabular>
          {getDayOfMonth(date)}
        </Text>
      </Box>
      {markers && <DayDots markers={markers} />}
    </Touchable>
  );
}
