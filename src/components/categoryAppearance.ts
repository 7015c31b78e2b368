import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';
import type { Category } from '../domain/category';
import type { TransactionSummary } from '../ledger/transactions/transactionSummary';
import { useCategories } from '../state/CategoriesProvider';
import type { TagProps } from '../ui/Tag';
import { CATEGORY_ICONS } from './categoryIcons';

export const UNCATEGORIZED_APPEARANCE: TagProps = { label: 'Uncategorized', icon: CircleDashed, tone: 'slate' };

type ClassifiedRow = Pick<TransactionSummary, 'kind' | 'categoryId' | 'splitCount'> &
  Partial<Pick<TransactionSummary, 'status' | 'isAdjustment'>>;

/** Returns props for a Tag or an IconTile. */
export function getCategoryAppearance(category: Category | undefined): TagProps {
  if (category === undefined) return UNCATEGORIZED_APPEARANCE;
  return { label: category.name, icon: CATEGORY_ICONS[category.icon], tone: category.color };
}

export function getSplitAppearance(splitCount: number): TagProps {
  return { label: `Split in ${splitCount}`, icon: Split, tone: 'slate' };
}

/** Returns what a row shows in the position of its category. */
export function useRowAppearance(row: ClassifiedRow): TagProps {
  const { findCategory } = useCategories();
  if (row.status === 'void') return { label: 'Void', icon: Ban, tone: 'slate' };
  if (row.isAdjustment) return { label: 'Adjustment', icon: Scale, tone: 'slate' };
  if (row.kind === 'transfer') return { label: 'Transfer', icon: ArrowLeftRight, tone: 'transfer' };
  if (row.splitCount > 0) return getSplitAppearance(row.splitCount);
  return getCategoryAppearance(findCategory(row.categoryId));
}
