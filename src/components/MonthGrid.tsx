import type { ReactNode } from 'react';
import { addDays, getDayOfMonth, getMonthWeeks, getWeekday, type IsoDate } from '../domain/dates';
import { useFormatter } from '../state/FormatterProvider';
import { useServices } from '../state/ServicesContext';
import { useToday } from '../state/TodayProvider';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, type ThemeColor } from '../ui/theme/createTheme';
import { useTheme } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

interface MonthGridProps {
  /** Any date in the month to show. */
  month: IsoDate;
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate) => void;
  /** Draws markers under the number of a day. */
  renderMarkers?: (date: IsoDate) => ReactNode;
  /** Returns the phrases that a screen reader hears for the markers. */
  describeMarkers?: (date: IsoDate) => string[];
}

/** The days of one month, in weeks that start on the locale's first weekday. */
export function MonthGrid({ month, ...dayProps }: MonthGridProps): ReactNode {
  const { firstWeekday } = useServices().locale;
  const { formatDate } = useFormatter();
  const weekStart = addDays(month, firstWeekday - getWeekday(month));
  return (
    <Box>
      <Box aria-hidden flexDirection="row" paddingVertical="xs">
        {Array.from({ length: 7 }, (_, dayIndex) => (
          <Box key={dayIndex} flex={1} alignItems="center">
            <Text variant="detail" color="textSecondary">
              {formatDate(addDays(weekStart, dayIndex), 'weekdayInitial')}
            </Text>
          </Box>
        ))}
      </Box>
      {getMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
        <Box key={weekIndex} flexDirection="row">
          {week.map((date, dayIndex) => (
            <Box key={dayIndex} flex={1}>
              {/* The key keeps a press that began in one month from ending on a day of another. */}
              {date !== null && <DayCell key={date} date={date} {...dayProps} />}
            </Box>
          ))}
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

function DayCell({
  date,
  selectedDate,
  onSelectDate,
  renderMarkers,
  describeMarkers,
}: Omit<MonthGridProps, 'month'> & { date: IsoDate }): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const { background, foreground } = getDayColors(date === selectedDate, date === useToday());
  // The smaller circle keeps markers nearer to their own number than to the one below.
  const circleSize = renderMarkers && !isLargeText ? 30 : 34;
  return (
    <Touchable
      role="radio"
      aria-label={[formatDate(date, 'long'), ...(describeMarkers?.(date) ?? [])].join(', ')}
      aria-checked={date === selectedDate}
      onPress={() => onSelectDate(date)}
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
      {renderMarkers?.(date)}
    </Touchable>
  );
}
