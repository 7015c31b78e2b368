import type { ReactNode } from 'react';
import { addDays, getYear } from '../../domain/dates';
import { getNextDateFrom, listOccurrences, type ScheduleCursor } from '../../domain/occurrences';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PREVIEW_DATE_COUNT = 3;

/** The first dates after today on which cursor posts. */
export function NextDatesPreview({ cursor }: { cursor: ScheduleCursor }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const nextDate = getNextDateFrom(cursor, addDays(today, 1));
  const dates = listOccurrences({ ...cursor, nextDate }, PREVIEW_DATE_COUNT).map(({ date }) => date);
  const dateStyle = dates.every((date) => getYear(date) === getYear(today)) ? 'weekdayMonthDay' : 'monthDayYear';
  const labels = dates.length > 0 ? dates.map((date) => formatDate(date, dateStyle)) : ['None before the end date'];
  return (
    <Section title="Next dates">
      <Box flexDirection="row" flexWrap="wrap" gap="xs">
        {labels.map((label, index) => (
          <Box
            key={index}
            flexGrow={1}
            paddingHorizontal="xs"
            paddingVertical="m"
            borderRadius="control"
            backgroundColor="accentFill"
          >
            <Text variant="label" color="accent" textAlign="center">
              {label}
            </Text>
          </Box>
        ))}
      </Box>
    </Section>
  );
}
