import type { ReactNode } from 'react';
import { addDays, countDaysBetween, type DateRange } from '../domain/dates';
import { useFormatter } from '../state/FormatterProvider';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme/useTheme';

/** A longer span is labeled by month and year. */
const MAX_DAY_LABEL_SPAN_DAYS = 365;
/** In a shorter span, the middle date can be far from the center of the line. */
const MIN_MIDDLE_LABEL_SPAN_DAYS = 8;

/** startLabel replaces the date of range.from. */
export function DateAxis({ range, startLabel }: { range: DateRange; startLabel?: string }): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const spanDays = countDaysBetween(range.from, range.to);
  const style = spanDays > MAX_DAY_LABEL_SPAN_DAYS ? 'shortMonthYear' : 'monthDay';
  const dates = [range.from];
  if (spanDays >= MIN_MIDDLE_LABEL_SPAN_DAYS && !isLargeText) dates.push(addDays(range.from, Math.round(spanDays / 2)));
  if (spanDays > 0) dates.push(range.to);

  return (
    <Box aria-hidden flexDirection="row" justifyContent={spanDays > 0 ? 'space-between' : 'center'}>
      {dates.map((date) => (
        <Text key={date} variant="detail" color="textSecondary">
          {date === range.from && startLabel !== undefined ? startLabel : formatDate(date, style)}
        </Text>
      ))}
    </Box>
  );
}
