import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  changeDecisions,
  getDecision,
  type ImportPreview,
  type PreviewRow,
  type RowDecisions,
} from '../../../import/preview/importPreview';
import type { ImportSummary } from '../../../import/preview/summarizeImport';
import { useCategories } from '../../../state/CategoriesProvider';
import { Box } from '../../../ui/Box';
import { CardSegment } from '../../../ui/CardSegment';
import { Section } from '../../../ui/Section';
import { useContentPadding } from '../../../ui/useContentPadding';
import { VirtualList } from '../../../ui/VirtualList';
import { buildReviewItems, REVIEW_PAGE_SIZE, type ReviewItem } from './buildReviewItems';
import { ReviewNotices } from './ReviewNotices';
import { ReviewRow } from './ReviewRow';
import { RowSheet } from './RowSheet';
import type { RowProps } from './RowProps';
import { SkippedLineRow } from './SkippedLineRow';
import { SummaryCard } from './SummaryCard';

interface ReviewListProps {
  fileName: string;
  preview: ImportPreview;
  summary: ImportSummary;
  decisions: RowDecisions;
  onChange: (decisions: RowDecisions) => void;
}

export function ReviewList({ fileName, preview, summary, decisions, onChange }: ReviewListProps): ReactNode {
  const padding = useContentPadding();
  const { findCategory } = useCategories();
  // React Compiler leaves these two values uncached, and a file can have 100,000 rows.
  const items = useMemo(() => buildReviewItems(preview), [preview]);
  const [itemLimit, setItemLimit] = useState(REVIEW_PAGE_SIZE);
  const loadedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);
  const [openRow, setOpenRow] = useState<PreviewRow | null>(null);

  function getRowProps(row: PreviewRow): RowProps {
    const { action, categoryId } = getDecision(row, decisions);
    return {
      row,
      action,
      category: findCategory(categoryId) ?? preview.categoriesById.get(categoryId),
      onChange: (changes) => onChange(changeDecisions(decisions, [row], changes)),
    };
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <Box paddingTop="l">
            <Section title={item.title} value={item.accountName} />
          </Box>
        );
      case 'row':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast} inset="smallTile">
            <ReviewRow {...getRowProps(item.row)} onOpen={() => setOpenRow(item.row)} />
          </CardSegment>
        );
      case 'skippedLine':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SkippedLineRow line={item.line} />
          </CardSegment>
        );
      case 'notices':
        return (
          <ReviewNotices
            summary={summary}
            areAccountsNamed={preview.accounts.length > 1}
            onSkipRows={(rows) => onChange(changeDecisions(decisions, rows, { action: 'skip' }))}
          />
        );
    }
  }

  return (
    <>
      <VirtualList
        data={loadedItems}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        ListHeaderComponent={<SummaryCard fileName={fileName} preview={preview} summary={summary} />}
        onEndReached={() => setItemLimit(loadedItems.length + REVIEW_PAGE_SIZE)}
        contentContainerStyle={padding}
      />
      {openRow && <RowSheet {...getRowProps(openRow)} onClose={() => setOpenRow(null)} />}
    </>
  );
}
