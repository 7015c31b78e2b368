import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { AccountFilterChip } from '../../components/AccountFilterChip';
import { QueryFallback } from '../../components/QueryFallback';
import { getMonthKey, getMonthRange, type IsoDate } from '../../domain/dates';
import { getCalendarDay, getCalendarMarkers } from '../../ledger/reports/calendarQueries';
import { useToday } from '../../state/TodayProvider';
import { useAccount } from '../../state/useAccounts';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabHeader } from '../../ui/TabHeader';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { DayList, type DayListRef } from './DayList';
import { MonthCard } from './MonthCard';

/** The height of the month's title and weekday rows. Scrolling past them keeps every week in view. */
const GRID_OFFSET = 80;

/** date is the selected day, and absent for today. It is a param so that the tab bar can add a transaction on it. */
type CalendarScreenProps = StaticScreenProps<{ date?: IsoDate } | undefined>;

export function CalendarScreen({ route }: CalendarScreenProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isHeightCompact = useIsHeightCompact();
  const listRef = useRef<DayListRef>(null);
  const date = route.params?.date ?? today;
  const [selectedAccountId, setSelectedAccountId] = useState<string | null>(null);
  // The filter returns to all accounts if the selected one is deleted.
  const accountId = useAccount(selectedAccountId)?.id ?? null;
  const query = useLedgerQuery(
    ['calendar', date, accountId],
    async (database) => ({
      markersByDate: await getCalendarMarkers(database, getMonthRange(date), accountId),
      day: await getCalendarDay(database, date, accountId),
    }),
    { shouldKeepPreviousData: true },
  );

  function selectDate(nextDate: IsoDate): void {
    navigation.dispatch(CommonActions.replaceParams(nextDate === today ? {} : { date: nextDate }));
    // On a compact screen the day's rows start out of view. A change of month leaves the arrows in position.
    if (isHeightCompact && getMonthKey(nextDate) === getMonthKey(date)) {
      listRef.current?.scrollToOffset({ offset: GRID_OFFSET, animated: true });
    }
  }

  return (
    <Screen>
      <TabHeader title="Calendar" action={<AccountFilterChip value={accountId} onChange={setSelectedAccountId} />} />
      {query.data === undefined || query.isError ? (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      ) : (
        <DayList ref={listRef} day={query.data.day} accountId={accountId}>
          <MonthCard selectedDate={date} markersByDate={query.data.markersByDate} onSelectDate={selectDate} />
        </DayList>
      )}
    </Screen>
  );
}
