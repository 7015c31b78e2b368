import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { useDeleteTransaction } from '../../components/useDeleteTransaction';
import type { IsoDate } from '../../domain/dates';
import type { RegisterFilter } from '../../ledger/register/getRegisterPage';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { buildRegisterItems, type RegisterItem } from './buildRegisterItems';
import { OpeningBalanceRow } from './OpeningBalanceRow';
import { RegisterListRow } from './RegisterListRow';
import { useRegisterPages, useToggleStatus } from './useRegisterPages';
import { useSavedRowHighlight } from './useSavedRowHighlight';

interface RegisterListProps {
  accountId: string;
  filter?: RegisterFilter;
  emptyState: ReactElement;
  /** Scrolls with the list, above its first row. */
  children?: ReactNode;
}

export function RegisterList({ accountId, filter, emptyState, children }: RegisterListProps): ReactNode {
  const today = useToday();
  const { paddingBottom } = useContentPadding();
  const query = useRegisterPages(accountId, filter);
  const items = useMemo(
    () => buildRegisterItems(query.data?.pages.flatMap((page) => page.rows) ?? [], today),
    [query.data, today],
  );
  const listRef = useRef<FlashListRef<RegisterItem>>(null);
  const highlightedId = useSavedRowHighlight(listRef, items, query.isEnabled && !query.isRefetching);
  const toggleStatus = useToggleStatus();
  const deleteTransaction = useDeleteTransaction();

  const renderItem = useCallback<ListRenderItem<RegisterItem>>(
    ({ item }) =>
      item.type === 'heading' ? (
        <MonthHeading month={item.month} />
      ) : (
        <RegisterListRow
          row={item.row}
          isHighlighted={item.row.id === highlightedId}
          onToggleStatus={toggleStatus}
          onDelete={deleteTransaction}
        />
      ),
    [highlightedId, toggleStatus, deleteTransaction],
  );

  if (query.data === undefined || query.isError) return <QueryFallback query={query} />;
  const hasOpeningBalanceRow = filter === undefined && items.length > 0 && !query.hasNextPage;
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<>{children}</>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={hasOpeningBalanceRow ? <OpeningBalanceRow accountId={accountId} /> : null}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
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
