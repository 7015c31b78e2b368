import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Box } from '../ui/Box';
import { CardSegment } from '../ui/CardSegment';
import { Section } from '../ui/Section';
import type { SeparatorInset } from '../ui/Separator';
import { useContentPadding } from '../ui/useContentPadding';
import { buildGroupedItems, type GroupedItem } from './buildGroupedItems';

interface GroupedCardListProps<Row> {
  rows: readonly Row[];
  getGroupTitle: (row: Row) => string;
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  inset: SeparatorInset;
  /** Scrolls with the list, above its first group. */
  header: ReactElement;
}

/** A virtualized list that draws each group of rows as a card under a heading. */
export function GroupedCardList<Row>({
  rows,
  getGroupTitle,
  getKey,
  renderRow,
  inset,
  header,
}: GroupedCardListProps<Row>): ReactNode {
  const padding = useContentPadding();

  function renderItem({ item }: { item: GroupedItem<Row> }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Box paddingTop="l">
          <Section title={item.title} />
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
    <FlashList
      data={buildGroupedItems(rows, getGroupTitle, getKey)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}
