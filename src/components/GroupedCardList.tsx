import type { ReactElement, ReactNode } from 'react';
import { Box } from '../ui/Box';
import { CardSegment } from '../ui/CardSegment';
import { Section } from '../ui/Section';
import type { SeparatorInset } from '../ui/Separator';
import { useContentPadding } from '../ui/useContentPadding';
import { VirtualList } from '../ui/VirtualList';
import { buildGroupedItems, type GroupedItem } from './buildGroupedItems';

interface GroupedCardListProps<Row> {
  rows: readonly Row[];
  getGroupTitle: (row: Row) => string;
  /** Returns the text at the end of the heading of groupRows, such as a total. */
  getGroupValue?: (groupRows: Row[]) => string;
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  inset: SeparatorInset;
  /** Scrolls with the list, above its first group. */
  header: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list that draws each group of rows as a card under a heading. */
export function GroupedCardList<Row>({
  rows,
  getGroupTitle,
  getGroupValue,
  getKey,
  renderRow,
  inset,
  header,
  emptyState,
  onEndReached,
}: GroupedCardListProps<Row>): ReactNode {
  const padding = useContentPadding();

  function renderItem({ item }: { item: GroupedItem<Row> }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Box paddingTop="l">
          <Section title={item.title} value={getGroupValue?.(item.rows)} />
        </Box>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast} inset={inset}>
        {renderRow(item.row)}
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={buildGroupedItems(rows, getGroupTitle, getKey)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      contentContainerStyle={padding}
    />
  );
}
