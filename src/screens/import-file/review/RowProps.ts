import type { Category } from '../../../domain/category';
import type { PreviewRow, RowDecision } from '../../../import/preview/importPreview';

/** A row of the review with the user's current decision. */
export interface RowProps {
  row: PreviewRow;
  action: RowDecision['action'];
  category: Category | undefined;
  onChange: (changes: Partial<RowDecision>) => void;
}
