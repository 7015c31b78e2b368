import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountFilterChip } from '../../components/AccountFilterChip';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccountFilter } from '../../components/useAccountFilter';
import { getMonthRange, type IsoDate } from '../../domain/dates';
import { getCalendarDay, getCalendarMarkers } from '../../ledger/reports/calendarQueries';
import { useToday } from '../../state/TodayProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabHeader } from '../../ui/TabHeader';
import { CalendarContent } from './CalendarContent';

/** date is the selected day, and absent for today. It is a param so that the tab bar can add a transaction on it. */
type CalendarScreenProps = StaticScreenProps<{ date?: IsoDate } | undefined>;

export function CalendarScreen({ route }: CalendarScreenProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const [accountId, setAccountId] = useAccountFilter();
  const query = useLedgerQuery(
    ['calendar', date, accountId],
    async (database) => ({
      // Keeps the previous rows paired with their own filter while the next ones load.
      accountId,
      markersByDate: await getCalendarMarkers(database, getMonthRange(date), accountId),
      day: await getCalendarDay(database, date, accountId),
    }),
    { shouldKeepPreviousData: true },
  );
  function selectDate(nextDate: IsoDate): void {
    navigation.dispatch(CommonActions.replaceParams(nextDate === today ? {} : { date: nextDate }));
  }

  return (
    <Screen>
      <TabHeader title="Calendar" action={<AccountFilterChip value={accountId} onChange={setAccountId} />} />
      {query.data === undefined || query.isError ? (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      ) : (
        <CalendarContent {...query.data} selectedDate={date} onSelectDate={selectDate} />
      )}
    </Screen>
  );
}
