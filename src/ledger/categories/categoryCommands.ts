import { getEligibleParents, getSubtreeIds, type Category } from '../../domain/category';
import { normalizeName } from '../../domain/text';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { getCategories } from './getCategories';

const TABLES_WITH_CATEGORY_ID = ['transactions', 'splits', 'recurringRules', 'ruleSplits'] as const;

/** Inserts the category, or updates all but its kind if input.id exists. Subcategories take their parent's color. */
export async function saveCategory(context: LedgerContext, input: Category): Promise<void> {
  const { id, kind, parentId, icon } = input;
  await runCommand(context, async (database) => {
    const eligibleParents = getEligibleParents(await getCategories(database), input);
    const parent = eligibleParents.find((candidate) => candidate.id === parentId);
    if (parentId !== null && parent === undefined) {
      throw new Error(`parentId must be an eligible parent of category ${id}, received ${parentId}`);
    }

    const fields = { name: normalizeName(input.name), parentId, icon, color: parent?.color ?? input.color };
    await database
      .insertInto('categories')
      .values({ ...fields, id, kind, isBuiltIn: 0 })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
      .execute();
    await database.updateTable('categories').set({ color: fields.color }).where('parentId', '=', id).execute();
  });
}

interface CategoryDeletion {
  categoryId: string;
  /** Null leaves the records uncategorized. */
  replacementId: string | null;
}

/** Deletes the category and its subcategories. Their transactions, splits, rules and payees move to replacementId. */
export async function deleteCategory(
  context: LedgerContext,
  { categoryId, replacementId }: CategoryDeletion,
): Promise<void> {
  await runCommand(context, async (database) => {
    const deletedIds = getSubtreeIds(await getCategories(database), categoryId);
    if (replacementId !== null && deletedIds.includes(replacementId)) {
      throw new Error(
        `replacementId must be outside the subtree of categoryId ${categoryId}, received ${replacementId}`,
      );
    }

    for (const table of TABLES_WITH_CATEGORY_ID) {
      await database
        .updateTable(table)
        .set({ categoryId: replacementId })
        .where('categoryId', 'in', deletedIds)
        .execute();
    }
    await database
      .updateTable('payees')
      .set({ lastCategoryId: replacementId })
      .where('lastCategoryId', 'in', deletedIds)
      .execute();
    await database.deleteFrom('categories').where('id', 'in', deletedIds).execute();
  });
}
