import { createContext, type ReactNode } from 'react';
import type { Category } from '../domain/category';
import { getCategories } from '../ledger/categories/getCategories';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useLedgerQuery } from './useLedgerQuery';

interface CategoryIndex {
  categories: Category[];
  findCategory: (categoryId: string | null) => Category | undefined;
}

const CategoriesContext = createContext<CategoryIndex | null>(null);

/** Keeps the categories in memory, so that a list row can show its category without a query. */
export function CategoriesProvider({
  initialCategories,
  children,
}: {
  initialCategories: Category[];
  children: ReactNode;
}): ReactNode {
  const { data: categories = initialCategories } = useLedgerQuery(['categories'], getCategories, {
    initialData: initialCategories,
  });
  const categoriesById = new Map<string | null, Category>(categories.map((category) => [category.id, category]));
  const index: CategoryIndex = { categories, findCategory: (categoryId) => categoriesById.get(categoryId) };
  return <CategoriesContext value={index}>{children}</CategoriesContext>;
}

export function useCategories(): CategoryIndex {
  return useRequiredContext(CategoriesContext, 'CategoriesContext');
}
