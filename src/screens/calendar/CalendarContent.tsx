import { useRef, type ReactNode } from 'react';
import { DotLegend } from '../../components/DayDots';
import type { IsoDate } from '../../domain/dates';
import type { CalendarDay, DayMarker } from '../../ledger/reports/calendarQueries';
import { useTheme } from '../../ui/theme/useTheme';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { DayList, type DayListRef } from './DayList';
import { MonthCard } from './MonthCard';

/** The height of the month's title and weekday rows. Scrolling past them keeps every week in view. */
const GRID_OFFSET = 80;
/** The height of the title row alone. GRID_OFFSET would cut through the taller weekday row. */
const LARGE_TEXT_GRID_OFFSET = 64;

interface CalendarContentProps {
  selectedDate: IsoDate;
  /** The previous selection's day until the rows of selectedDate have loaded. */
  day: CalendarDay;
  markersByDate: Record<IsoDate, DayMarker[]>;
  /** Null while all accounts are selected. */
  accountId: string | null;
  onSelectDate: (date: IsoDate) => void;
}

export function CalendarContent({
  selectedDate,
  day,
  markersByDate,
  accountId,
  onSelectDate,
}: CalendarContentProps): ReactNode {
  const isHeightCompact = useIsHeightCompact();
  const gridOffset = useTheme().isLargeText ? LARGE_TEXT_GRID_OFFSET : GRID_OFFSET;
  const listRef = useRef<DayListRef>(null);

  function showDay(date: IsoDate): void {
    onSelectDate(date);
    // On a compact screen the day's rows start out of view.
    if (isHeightCompact) listRef.current?.scrollToOffset({ offset: gridOffset, animated: true });
  }

  return (
    <DayList ref={listRef} day={day} accountId={accountId} footer={isHeightCompact && <DotLegend />}>
      <MonthCard
        selectedDate={selectedDate}
        markersByDate={markersByDate}
        hasLegend={!isHeightCompact}
        onSelectDate={onSelectDate}
        onPressDay={showDay}
      />
    </DayList>
  );
}
