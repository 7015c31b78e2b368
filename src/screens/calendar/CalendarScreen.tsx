import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountFilterChip } from '../../components/AccountFilterChip';
import { QueryFallback } from '../../components/QueryFallback';
import { addMonths, getMonthRange } from '../../domain/dates';
import { getCalendarDay, getCalendarMarkers } from '../../ledger/reports/calendarQueries';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabHeader } from '../../ui/TabHeader';
import { CalendarContent } from './CalendarContent';
import { useCalendarSelection, type CalendarParams } from './useCalendarSelection';

export function CalendarScreen({ route }: StaticScreenProps<Partial<CalendarParams> | undefined>): ReactNode {
  const { date, accountId, selectDate, selectAccount } = useCalendarSelection(route.params);
  // Includes both adjacent months, so that either one appears with its dots.
  const range = { from: getMonthRange(addMonths(date, -1)).from, to: getMonthRange(addMonths(date, 1)).to };
  const dayQuery = useLedgerQuery(
    ['calendarDay', date, accountId],
    // accountId keeps the previous rows paired with their own filter while the next ones load.
    async (database) => ({ accountId, day: await getCalendarDay(database, date, accountId) }),
    { shouldKeepPreviousData: true },
  );
  const markersQuery = useLedgerQuery(
    ['calendarMarkers', range, accountId],
    (database) => getCalendarMarkers(database, range, accountId),
    { shouldKeepPreviousData: true },
  );

  return (
    <Screen>
      <TabHeader title="Calendar" action={<AccountFilterChip value={accountId} onChange={selectAccount} />} />
      {dayQuery.isSuccess && markersQuery.isSuccess ? (
        <CalendarContent
          {...dayQuery.data}
          markersByDate={markersQuery.data}
          selectedDate={date}
          onSelectDate={selectDate}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={markersQuery.isError ? markersQuery : dayQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}
