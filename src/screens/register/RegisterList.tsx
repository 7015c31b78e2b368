import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDeleteTransaction } from '../../components/useDeleteTransaction';
import type { IsoDate } from '../../domain/dates';
import type { RegisterRow } from '../../ledger/register/runningBalances';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { buildRegisterItems, isHeading, type RegisterItem } from './buildRegisterItems';
import { RegisterListRow } from './RegisterListRow';
import { SwipedRow } from './SwipedRow';
import { useToggleStatus } from './useRegisterPages';
import { useRowSwipe } from './useRowSwipe';
import { useSavedRowHighlight } from './useSavedRowHighlight';

interface RegisterListProps {
  rows: readonly RegisterRow[];
  /** False while rows may lack the latest write. */
  areRowsCurrent: boolean;
  /** The list scrolls to its top and closes a swiped row when this value changes. */
  resetKey: unknown;
  header: ReactElement | null;
  footer: ReactElement | null;
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

export function RegisterList({
  rows,
  areRowsCurrent,
  resetKey,
  header,
  footer,
  emptyState,
  onEndReached,
}: RegisterListProps): ReactNode {
  const { paddingBottom } = useContentPadding();
  const items = buildRegisterItems(rows, useToday());
  const listRef = useRef<FlashListRef<RegisterItem>>(null);
  const highlightedId = useSavedRowHighlight(listRef, items, areRowsCurrent);
  const toggleStatus = useToggleStatus();
  const deleteTransaction = useDeleteTransaction();
  const { gesture, swipedRowId, offsetX, setTargetRowId, closeRow } = useRowSwipe(resetKey);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  /** Runs before the capture handler of a touched row, which then replaces the target. */
  function resetSwipeTarget(): boolean {
    setTargetRowId(swipedRowId);
    return false;
  }

  function renderItem({ item }: { item: RegisterItem }): ReactElement {
    if (isHeading(item)) return <MonthHeading month={item.month} />;
    const row = (
      <RegisterListRow
        row={item}
        isHighlighted={item.id === highlightedId}
        onTouchStart={setTargetRowId}
        onToggleStatus={toggleStatus}
        onDelete={deleteTransaction}
      />
    );
    if (item.id !== swipedRowId) return row;
    return (
      <SwipedRow offsetX={offsetX} onClose={closeRow} onDelete={() => deleteTransaction(item.id)}>
        {row}
      </SwipedRow>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Box flex={1} collapsable={false} onStartShouldSetResponderCapture={resetSwipeTarget}>
        <VirtualList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => (isHeading(item) ? 'heading' : 'row')}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListEmptyComponent={emptyState}
          onEndReached={onEndReached}
          onScrollBeginDrag={closeRow}
          contentContainerStyle={{ paddingBottom }}
        />
      </Box>
    </GestureDetector>
  );
}

function MonthHeading({ month }: { month: IsoDate | null }): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Box paddingTop="m" paddingHorizontal="l">
      <Section title={month === null ? 'Upcoming' : formatDate(month, 'monthYear')} />
    </Box>
  );
}
