import type { ReactNode } from 'react';
import { addDays, getYear } from '../../domain/dates';
import { getNextDateFrom, listOccurrences, type ScheduleCursor } from '../../domain/occurrences';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';

const PREVIEW_DATE_COUNT = 3;

/** The first dates after today on which cursor posts. */
export function NextDatesPreview({ cursor }: { cursor: ScheduleCursor }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const isCompact = useIsHeightCompact();
  const nextDate = getNextDateFrom(cursor, addDays(today, 1));
  const dates = listOccurrences({ ...cursor, nextDate }, PREVIEW_DATE_COUNT).map(({ date }) => date);
  const hasWeekdays = !isCompact && dates.every((date) => getYear(date) === getYear(today));
  const dateLabels = dates.map((date) => formatDate(date, hasWeekdays ? 'weekdayMonthDay' : undefined));
  const labels = dateLabels.length > 0 ? dateLabels : ['None before the end date'];
  return (
    <Box accessible role="group" aria-label={`Next dates: ${labels.join('; ')}`} flexDirection="row" gap="xs">
      <Box justifyContent="center" paddingHorizontal="xs">
        <Text variant="note" color="textSecondary">
          Next
        </Text>
      </Box>
      {labels.map((label, index) => (
        <Box
          key={index}
          flex={1}
          justifyContent="center"
          paddingHorizontal="xxs"
          paddingVertical="xs"
          borderRadius="small"
          backgroundColor="accentFill"
        >
          <Text variant="note" color="accent" textAlign="center">
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
