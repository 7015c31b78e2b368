import type { ImportPreview, PreviewRow, RowGroup } from '../../../import/preview/importPreview';
import type { SkippedLine } from '../../../import/statement';

interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ReviewItem =
  | { type: 'heading'; title: string; accountName?: string }
  | ({ type: 'row'; row: PreviewRow } & SegmentPosition)
  | ({ type: 'skippedLine'; line: SkippedLine } & SegmentPosition)
  | { type: 'notices' };

const GROUP_TITLES: Record<RowGroup, string> = {
  suggested: 'Possible matches · select if the same',
  matched: 'Matched · will be marked cleared',
  new: 'New · will be added',
  present: 'Already here · no change',
};
/** Below more items than this, the notices would be off screen, so they come first. */
const MAX_ITEM_COUNT_ABOVE_NOTICES = 7;
/** FlashList lays out 250 items ahead, and a jump beyond them can leave it blank, so the list grows by fewer. */
export const REVIEW_PAGE_SIZE = 200;

function getPosition(index: number, count: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

function buildGroupItems({ accounts }: ImportPreview, group: RowGroup): ReviewItem[] {
  return accounts.flatMap(({ account, rows }): ReviewItem[] => {
    const groupRows = rows.filter((row) => row.group === group);
    if (groupRows.length === 0) return [];
    return [
      { type: 'heading', title: GROUP_TITLES[group], accountName: accounts.length > 1 ? account.name : undefined },
      ...groupRows.map((row, index) => ({ type: 'row' as const, row, ...getPosition(index, groupRows.length) })),
    ];
  });
}

function buildSkippedItems(lines: readonly SkippedLine[]): ReviewItem[] {
  if (lines.length === 0) return [];
  return [
    { type: 'heading', title: 'Skipped · won’t be imported' },
    ...lines.map((line, index) => ({ type: 'skippedLine' as const, line, ...getPosition(index, lines.length) })),
  ];
}

export function buildReviewItems(preview: ImportPreview): ReviewItem[] {
  const changeItems = (['suggested', 'matched', 'new'] as const).flatMap((group) => buildGroupItems(preview, group));
  const notices: ReviewItem[] = [{ type: 'notices' }];
  const skippedItems = buildSkippedItems(preview.skippedLines);
  const presentItems = buildGroupItems(preview, 'present');
  // Skipped lines would go unseen after more than a page of changes.
  if (changeItems.length > REVIEW_PAGE_SIZE) return notices.concat(skippedItems, changeItems, presentItems);
  if (changeItems.length > MAX_ITEM_COUNT_ABOVE_NOTICES) return notices.concat(changeItems, skippedItems, presentItems);
  return changeItems.concat(notices, skippedItems, presentItems);
}
