import type { Category } from '../../domain/category';
import { createCategoryFormSchema } from './categoryFormSchema';

const DINING: Category = {
  id: 'dining',
  name: 'Dining',
  parentId: 'food',
  kind: 'expense',
  color: 'teal',
  icon: 'tag',
};

test.each([
  [' ', 'Enter a name for this category.'],
  ['DINING', 'You already have a category with this name here.'],
  ['Food:Snacks', 'Enter the name without a colon.'],
])('the schema rejects the name %j for a sibling of Dining', (name, expectedMessage) => {
  const result = createCategoryFormSchema([DINING]).safeParse({ ...DINING, id: 'new', name });

  expect(result.error?.issues).toMatchObject([{ path: ['name'], message: expectedMessage }]);
});
