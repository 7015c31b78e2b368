import { foldCase, foldForSearch, normalizeName } from './text';

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const CATEGORY_COLORS = ['orange', 'amber', 'green', 'teal', 'blue', 'violet', 'pink', 'slate'] as const;
export type CategoryColor = (typeof CATEGORY_COLORS)[number];

// prettier-ignore
export const CATEGORY_ICON_NAMES = [
  'tag', 'utensils', 'shopping-basket', 'coffee', 'house', 'key-round', 'hammer', 'sofa', 'sprout', 'zap', 'flame',
  'droplet', 'wifi', 'smartphone', 'car', 'fuel', 'wrench', 'bus', 'square-parking', 'heart-pulse', 'stethoscope',
  'pill', 'dumbbell', 'shield', 'shopping-bag', 'shirt', 'laptop', 'scissors', 'users', 'baby', 'graduation-cap',
  'paw-print', 'ticket', 'tv', 'palette', 'plane', 'gift', 'hand-heart', 'landmark', 'receipt', 'percent', 'briefcase',
  'award', 'trending-up', 'piggy-bank', 'banknote', 'book-open', 'music',
] as const;
export type CategoryIconName = (typeof CATEGORY_ICON_NAMES)[number];

export const MAX_CATEGORY_NAME_LENGTH = 40;

export interface Category {
  id: string;
  name: string;
  /** Null for a parent. A subcategory has no children, and has the kind and color of its parent. */
  parentId: string | null;
  kind: CategoryKind;
  color: CategoryColor;
  icon: CategoryIconName;
}

export interface CategoryNode extends Category {
  children: Category[];
}

/** Returns the parents of kind with their children, in the order of categories. */
export function buildCategoryTree(categories: readonly Category[], kind: CategoryKind): CategoryNode[] {
  const childrenByParentId = Map.groupBy(categories, (category) => category.parentId);
  return (childrenByParentId.get(null) ?? [])
    .filter((parent) => parent.kind === kind)
    .map((parent) => ({ ...parent, children: childrenByParentId.get(parent.id) ?? [] }));
}

/** Keeps a parent that matches searchText with all its children, and any other parent with its matching children. */
export function filterCategoryTree(parents: readonly CategoryNode[], searchText: string): CategoryNode[] {
  const term = foldForSearch(normalizeName(searchText));
  const isMatch = (category: Category): boolean => foldForSearch(category.name).includes(term);
  return parents.flatMap((parent) => {
    if (isMatch(parent)) return parent;
    const children = parent.children.filter(isMatch);
    return children.length > 0 ? { ...parent, children } : [];
  });
}

/** Returns categoryId followed by the ids of its subcategories. */
export function getSubtreeIds(categories: readonly Category[], categoryId: string): string[] {
  return [categoryId, ...categories.filter(({ parentId }) => parentId === categoryId).map(({ id }) => id)];
}

/** Returns the categories that category can be filed under. There are none if it has subcategories of its own. */
export function getEligibleParents(
  categories: readonly Category[],
  category: Pick<Category, 'id' | 'kind'>,
): Category[] {
  if (categories.some(({ parentId }) => parentId === category.id)) return [];
  return categories.filter(
    ({ id, kind, parentId }) => parentId === null && kind === category.kind && id !== category.id,
  );
}

/** True if another category of the same kind and parent has the name of category, in any letter case. */
export function hasDuplicateName(categories: readonly Category[], category: Category): boolean {
  return categories
    .filter(({ id, kind, parentId }) => id !== category.id && kind === category.kind && parentId === category.parentId)
    .some((sibling) => foldCase(sibling.name) === foldCase(category.name));
}
