import { screen } from '@testing-library/react-native';
import { createCheckingApp, createTestApp } from '../../../test/createTestApp';
import { getCategoryId, getRegisterRows, insertExpense } from '../../../test/ledgerFixtures';
import { enterAmount, enterText, findControl, pressControls } from '../../../test/userActions';

test('deleting a category in use moves its transactions to the chosen replacement', async () => {
  const { context, renderApp, accountId } = await createCheckingApp();
  await insertExpense(context, { accountId, categoryId: await getCategoryId(context, 'Coffee') });
  await renderApp();

  await pressControls('Settings', 'Categories', 'Coffee, in Food', 'Delete', 'Dining', 'Delete category');

  const diningId = await getCategoryId(context, 'Dining');
  expect(await getRegisterRows(context, accountId)).toMatchObject([{ categoryId: diningId }]);
});

test('a deleted built-in category does not return after a relaunch', async () => {
  const { renderApp } = await createTestApp();
  await renderApp();
  await pressControls('Settings', 'Categories', 'Coffee, in Food', 'Delete', 'Delete category');

  await renderApp();
  await pressControls('Settings', 'Categories');

  expect(await findControl('Food, 2 subcategories')).toBeOnTheScreen();
  expect(screen.queryByText('Coffee')).toBeNull();
});

test('the category form reports a blank name', async () => {
  const { renderApp } = await createTestApp();
  await renderApp();
  await pressControls('Settings', 'Categories', 'Add subcategory to Food');

  await enterText('Name', ' ');
  await pressControls('Save');

  expect(screen.getByText('Enter a name for this category.')).toBeOnTheScreen();
});

test('closing a changed category form asks first', async () => {
  const { renderApp } = await createTestApp();
  await renderApp();
  await pressControls('Settings', 'Categories', 'New category');
  await enterText('Name', 'Quilting');

  await pressControls('Close', 'Keep editing');

  expect(screen.getByDisplayValue('Quilting')).toBeOnTheScreen();
});

test('a category added from the picker is selected, and the transaction form keeps its amount', async () => {
  const { renderApp } = await createCheckingApp();
  await renderApp();
  await pressControls('Add transaction');
  await enterAmount('8');

  await pressControls('Category');
  await enterText('Search categories', 'Quilting');
  await pressControls('New category', 'Save');

  expect(await findControl('Category, Quilting')).toBeOnTheScreen();
  expect(await findControl('Amount, $8.00')).toBeOnTheScreen();
});
