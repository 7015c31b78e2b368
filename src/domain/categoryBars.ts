import { getSubtreeIds, type Category } from './category';
import { sumAmounts } from './money';

export interface CategoryTotal {
  /** Null for uncategorized rows and split parts. */
  categoryId: string | null;
  /** Negative where refunds or deductions exceed the rest. */
  totalMinor: number;
}

export interface CategoryBar extends CategoryTotal {
  /** The share of the sum of the positive totals, 0 to 1. It is 0 unless totalMinor is positive. */
  shareFraction: number;
  /** The length relative to the longest bar, 0 to 1. */
  lengthFraction: number;
}

/** The categories that one bar sums. */
export interface CategoryScope {
  categoryId: string | null;
  includesSubcategories: boolean;
}

export function getScopeCategoryIds(categories: readonly Category[], scope: CategoryScope): (string | null)[] {
  const { categoryId, includesSubcategories } = scope;
  return categoryId !== null && includesSubcategories ? getSubtreeIds(categories, categoryId) : [categoryId];
}

export function sumTotals(totals: readonly { totalMinor: number }[]): number {
  return sumAmounts(totals.map((total) => total.totalMinor));
}

/** Returns one bar per total, largest first. */
function buildBars(totals: readonly CategoryTotal[]): CategoryBar[] {
  const positiveSumMinor = sumTotals(totals.filter((total) => total.totalMinor > 0));
  const largestMinor = Math.max(...totals.map((total) => total.totalMinor));
  return totals
    .map(({ categoryId, totalMinor }) => ({
      categoryId,
      totalMinor,
      shareFraction: totalMinor > 0 ? totalMinor / positiveSumMinor : 0,
      lengthFraction: totalMinor > 0 ? totalMinor / largestMinor : 0,
    }))
    .sort((left, right) => right.totalMinor - left.totalMinor);
}

/** Returns one bar per parent category, with the totals of its subcategories added in. */
export function buildParentBars(totals: readonly CategoryTotal[], categories: readonly Category[]): CategoryBar[] {
  const parentIdsById = new Map<string | null, string | null>(categories.map(({ id, parentId }) => [id, parentId]));
  const totalsByParentId = Map.groupBy(totals, ({ categoryId }) => parentIdsById.get(categoryId) ?? categoryId);
  return buildBars([...totalsByParentId].map(([categoryId, group]) => ({ categoryId, totalMinor: sumTotals(group) })));
}

/** Returns one bar for each of categoryIds that has a total. */
export function buildDrillDownBars(
  totals: readonly CategoryTotal[],
  categoryIds: readonly (string | null)[],
): CategoryBar[] {
  return buildBars(totals.filter((total) => categoryIds.includes(total.categoryId)));
}
