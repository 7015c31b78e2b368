import { createCheckingLedger } from '../../../test/createTestContext';
import { getCategoryId, insertExpense } from '../../../test/ledgerFixtures';
import { insertRule } from '../../../test/ruleFixtures';
import type { Category } from '../../domain/category';
import { searchPayees } from '../payees/payeeQueries';
import { getRule } from '../rules/ruleQueries';
import { getTransaction } from '../transactions/transactionQueries';
import { deleteCategory, saveCategory } from './categoryCommands';
import { getCategories } from './getCategories';
import { getCategoryUsage } from './getCategoryUsage';

const SNACKS: Category = { id: 'snacks', name: 'Snacks', parentId: null, kind: 'expense', color: 'blue', icon: 'tag' };

async function createLedger() {
  const { context, accountId } = await createCheckingLedger();
  const findByName = async (name: string) =>
    (await getCategories(context.database)).find((category) => category.name === name);
  return {
    context,
    accountId,
    findByName,
    foodId: await getCategoryId(context, 'Food'),
    diningId: await getCategoryId(context, 'Dining'),
    leisureId: await getCategoryId(context, 'Leisure'),
  };
}

/** Returns two equal parts of 10.00. */
function buildSplits(firstCategoryId: string, secondCategoryId: string | null) {
  return [firstCategoryId, secondCategoryId].map((categoryId) => ({ categoryId, amountMinor: 5_00, memo: null }));
}

test('saveCategory gives a subcategory the color of its parent', async () => {
  const { context, findByName, foodId } = await createLedger();

  await saveCategory(context, { ...SNACKS, parentId: foodId });

  expect(await findByName('Snacks')).toMatchObject({ parentId: foodId, color: 'orange' });
});

test('saveCategory recolors the subcategories of a parent', async () => {
  const { context, findByName } = await createLedger();

  await saveCategory(context, { ...(await findByName('Food')), color: 'teal' });

  expect((await findByName('Dining')).color).toBe('teal');
});

test('saveCategory renames a built-in category and keeps its id', async () => {
  const { context, findByName, diningId } = await createLedger();

  await saveCategory(context, { ...(await findByName('Dining')), name: ' Eating  out ' });

  expect((await findByName('Eating out')).id).toBe(diningId);
});

test.each([
  ['a parent that is a subcategory', 'Coffee', 'Dining'],
  ['a parent of another kind', 'Coffee', 'Earnings'],
  ['a parent for a category that has subcategories', 'Food', 'Leisure'],
])('saveCategory rejects %s', async (_, name, parentName) => {
  const { context, findByName } = await createLedger();
  const input = { ...(await findByName(name)), parentId: await getCategoryId(context, parentName) };

  await expect(saveCategory(context, input)).rejects.toThrow('parentId must be an eligible parent');
});

test('deleteCategory deletes the subcategories of a parent', async () => {
  const { context, findByName, foodId } = await createLedger();

  await deleteCategory(context, { categoryId: foodId, replacementId: null });

  expect(await findByName('Food')).toBeUndefined();
  expect(await findByName('Dining')).toBeUndefined();
});

test('deleteCategory moves transactions and their split parts to replacementId', async () => {
  const { context, accountId, foodId, diningId, leisureId } = await createLedger();
  const plain = await insertExpense(context, { accountId, categoryId: diningId });
  const split = await insertExpense(context, { accountId, splits: buildSplits(foodId, null) });

  await deleteCategory(context, { categoryId: foodId, replacementId: leisureId });

  expect((await getTransaction(context.database, plain.id)).categoryId).toBe(leisureId);
  expect((await getTransaction(context.database, split.id)).splits).toEqual(buildSplits(leisureId, null));
});

test('deleteCategory moves rules and their split parts to replacementId', async () => {
  const { context, accountId, diningId, leisureId } = await createLedger();
  const plain = await insertRule(context, { accountId, categoryId: diningId });
  const split = await insertRule(context, { accountId, splits: buildSplits(diningId, null) });

  await deleteCategory(context, { categoryId: diningId, replacementId: leisureId });

  expect((await getRule(context.database, plain.id)).categoryId).toBe(leisureId);
  expect((await getRule(context.database, split.id)).splits).toEqual(buildSplits(leisureId, null));
});

test('deleteCategory moves the lastCategoryId of payees to replacementId', async () => {
  const { context, accountId, diningId, leisureId } = await createLedger();
  await insertExpense(context, { accountId, categoryId: diningId });

  await deleteCategory(context, { categoryId: diningId, replacementId: leisureId });

  expect(await searchPayees(context.database, '')).toMatchObject([{ lastCategoryId: leisureId }]);
});

test('deleteCategory rejects a replacementId that it would delete', async () => {
  const { context, foodId, diningId } = await createLedger();

  await expect(deleteCategory(context, { categoryId: foodId, replacementId: diningId })).rejects.toThrow(
    'replacementId must be outside the subtree',
  );
});

test('getCategoryUsage counts a split record once across the subtree', async () => {
  const { context, accountId, foodId, diningId, leisureId } = await createLedger();
  await insertExpense(context, { accountId, categoryId: diningId });
  await insertExpense(context, { accountId, categoryId: leisureId });
  await insertExpense(context, { accountId, splits: buildSplits(foodId, diningId) });
  await insertRule(context, { accountId, splits: buildSplits(foodId, diningId) });

  expect(await getCategoryUsage(context.database, foodId)).toEqual({
    subcategoryCount: 3,
    transactionCount: 2,
    ruleCount: 1,
  });
});
