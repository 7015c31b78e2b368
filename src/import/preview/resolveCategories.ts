import { CATEGORY_COLORS, MAX_CATEGORY_NAME_LENGTH, type Category, type CategoryKind } from '../../domain/category';
import { foldCase, normalizeName, truncateText } from '../../domain/text';
import type { StatementRow } from '../statement';

interface ResolvedCategories {
  /** The existing categories followed by the created ones. */
  categories: Category[];
  categoryIdsByPath: Map<string | null, string>;
}

/** A column with more distinct values than this does not hold categories. */
const MAX_PATH_COUNT = 1000;
const NO_CATEGORY_PATTERN = /^(uncategori[sz]ed|none|)$/i;

/** Returns the kind of each category path: the one that a row states, else the sign of the path's total. */
function getKindsByPath(rows: readonly StatementRow[]): Map<string, CategoryKind> {
  const totalsByPath = new Map<string, number>();
  for (const row of rows) {
    for (const { categoryPath, amountMinor } of [row, ...row.splits]) {
      if (categoryPath === null || row.kind === 'transfer') continue;
      const effectMinor = row.kind === 'expense' ? -Math.abs(amountMinor) : amountMinor;
      totalsByPath.set(categoryPath, (totalsByPath.get(categoryPath) ?? 0) + effectMinor);
    }
  }
  const totals = [...totalsByPath].slice(0, MAX_PATH_COUNT);
  return new Map(totals.map(([path, totalMinor]) => [path, totalMinor > 0 ? 'income' : 'expense']));
}

/** Returns the parent name and the child name, which is empty for a parent. Deeper levels join the child's name. */
function splitPath(path: string): [string, string] {
  const [parentName = '', ...childNames] = path
    .split(':')
    .map(normalizeName)
    .filter((name) => name !== '');
  return [
    truncateText(parentName, MAX_CATEGORY_NAME_LENGTH),
    truncateText(childNames.join(' – '), MAX_CATEGORY_NAME_LENGTH),
  ];
}

/** Finds the category of each path in rows. Creates the missing ones, unless generateId is null. */
export function resolveCategories(
  rows: readonly StatementRow[],
  existingCategories: readonly Category[],
  generateId: (() => string) | null,
): ResolvedCategories {
  const categories = [...existingCategories];
  const categoriesByName = Map.groupBy(categories, (category) => foldCase(category.name));

  /** parentId is undefined for any parent. Money in can be a refund, so an expense category also fits income. */
  function findCategory(name: string, kind: CategoryKind, parentId?: string | null): Category | undefined {
    const nameMatches = (categoriesByName.get(foldCase(name)) ?? []).filter(
      (category) => parentId === undefined || category.parentId === parentId,
    );
    return (
      nameMatches.find((category) => category.kind === kind) ??
      nameMatches.find((category) => category.kind === 'expense')
    );
  }

  function createCategory(name: string, kind: CategoryKind, parent?: Category): Category | undefined {
    if (generateId === null) return undefined;
    const color = parent?.color ?? CATEGORY_COLORS[categories.length % CATEGORY_COLORS.length] ?? 'slate';
    const category = { id: generateId(), name, kind, color, parentId: parent?.id ?? null, icon: parent?.icon ?? 'tag' };
    categories.push(category);
    categoriesByName.set(foldCase(name), [...(categoriesByName.get(foldCase(name)) ?? []), category]);
    return category;
  }

  function resolvePath(path: string, kind: CategoryKind): Category | undefined {
    const [parentName, childName] = splitPath(path);
    if (NO_CATEGORY_PATTERN.test(parentName)) return undefined;
    const namedParent = findCategory(parentName, kind, null);
    if (childName === '') return namedParent ?? findCategory(parentName, kind) ?? createCategory(parentName, kind);
    const parent = namedParent ?? createCategory(parentName, kind);
    return (
      parent && (findCategory(childName, parent.kind, parent.id) ?? createCategory(childName, parent.kind, parent))
    );
  }

  const categoryIdsByPath = new Map<string | null, string>();
  for (const [path, kind] of getKindsByPath(rows)) {
    const category = resolvePath(path, kind);
    if (category) categoryIdsByPath.set(path, category.id);
  }
  return { categories, categoryIdsByPath };
}
