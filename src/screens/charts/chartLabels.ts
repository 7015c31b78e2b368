import { getCategoryAppearance } from '../../components/categoryAppearance';
import type { Category, CategoryKind } from '../../domain/category';
import type { ReportPeriod } from '../../domain/reportPeriod';

export const PERIOD_LABELS: Record<ReportPeriod['kind'], string> = {
  this_month: 'This month',
  last_month: 'Last month',
  this_year: 'This year',
  custom: 'Custom',
};

export const TOTAL_LABELS: Record<CategoryKind, string> = { expense: 'Spent', income: 'Received' };

/** Tells the rows filed directly on a parent apart from the parent as a whole. */
export function getScopeLabel(category: Category | undefined, includesSubcategories: boolean): string {
  const { label } = getCategoryAppearance(category);
  return category?.parentId === null && !includesSubcategories ? `${label} (general)` : label;
}
