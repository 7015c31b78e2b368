import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PALETTES } from '../../src/ui/theme/palettes';
import { createCheckingApp } from '../createTestApp';
import { getCategoryId, getRegisterRows, insertAccount, insertExpense, insertIncome } from '../ledgerFixtures';
import { addTransaction, enterAmount, enterPayee, findControl, pressControls } from '../userActions';

test('acceptance 7: a day with an expense and an income shows a red and a green dot, and lists both', async () => {
  const { context, renderApp, accountId } = await createCheckingApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', date: '2026-03-10' });
  await insertIncome(context, { accountId, payeeName: 'Payroll', date: '2026-03-10' });
  await renderApp();

  await pressControls('Calendar', /^Tuesday, March 10/);

  const dots = within(await findControl('Tuesday, March 10, expense, income')).getAllByTestId('Dot');
  expect(dots).toHaveLength(2);
  expect(dots[0]).toHaveStyle({ backgroundColor: PALETTES.paper.expense });
  expect(dots[1]).toHaveStyle({ backgroundColor: PALETTES.paper.income });
  expect(await findControl(/^Cafe, expense/)).toBeOnTheScreen();
  expect(await findControl(/^Payroll, income/)).toBeOnTheScreen();
});

test('acceptance 8: a parent bar sums its subcategories and drills into them', async () => {
  const { renderApp } = await createCheckingApp();
  await renderApp();
  await addTransaction({ amount: '30', payee: 'Market', category: 'Groceries' });
  await addTransaction({ amount: '10', payee: 'Cafe', category: 'Dining' });

  await pressControls('Charts');
  expect(await findControl(/^Food,/)).toHaveTextContent('Food100%$40.00');
  await pressControls(/^Food,/);

  expect(await findControl(/^Groceries,/)).toHaveTextContent('Groceries75%$30.00');
  expect(await findControl(/^Dining,/)).toHaveTextContent('Dining25%$10.00');
});

test.each(['Add transaction', /^Add on Mar 10/])('the control %s uses the selected day', async (controlName) => {
  const { context, renderApp, accountId } = await createCheckingApp();
  await renderApp();

  await pressControls('Calendar', 'Tuesday, March 10', controlName);
  await enterAmount('5');
  await enterPayee('Cafe');
  await pressControls('Save');

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ date: '2026-03-10' }]);
  expect(await findControl('Tuesday, March 10, expense')).toBeOnTheScreen();
});

test('Add transaction in the tab bar starts on the account that Calendar is filtered to', async () => {
  const { context, renderApp } = await createCheckingApp();
  const wallet = await insertAccount(context, { name: 'Wallet' });
  await renderApp();
  await pressControls('Calendar', 'Account, All accounts', /^Wallet/);

  await addTransaction({ amount: '5', payee: 'Cafe' });

  expect(await getRegisterRows(context, wallet.id)).toMatchObject([{ payeeName: 'Cafe' }]);
});

test('changing a category from a drill-down updates the bars', async () => {
  const { context, renderApp, accountId } = await createCheckingApp();
  await insertExpense(context, { accountId, payeeName: 'Cafe', categoryId: await getCategoryId(context, 'Dining') });
  await renderApp();

  await pressControls('Charts', /^Food,/, /^Cafe, expense/, /^Category/, 'Gifts', 'Save', 'Back');

  expect(await findControl('Giving, $10.00, 100%')).toBeOnTheScreen();
});

test('a custom period that ends before it starts cannot be applied', async () => {
  const { renderApp } = await createCheckingApp();
  await renderApp();

  await pressControls('Charts', 'Choose another period', /^From,/, 'Friday, March 20');

  expect(screen.getByText('Choose a date on or after the From date.')).toBeOnTheScreen();
  expect(await findControl('Show these dates')).toBeDisabled();
});

test('react-native-graph builds a Skia path that spans the padded canvas', async () => {
  const { context, renderApp, accountId } = await createCheckingApp();
  await insertExpense(context, { accountId, date: '2026-03-10' });
  await renderApp();
  await pressControls('Charts');
  const chart = await screen.findByLabelText('Running total: $0.00 by Mar 1, $0.00 by Mar 8, $10.00 by Mar 15');
  const [canvasFrame] = chart.queryAll((element) => 'onLayout' in element.props);
  const [line] = chart.queryAll((element) => element.type === 'skPath');

  await fireEvent(canvasFrame, 'layout', { nativeEvent: { layout: { width: 300, height: 120 } } });

  await waitFor(() => {
    const { x, y, width, height } = line.props.path.value.getBounds();
    expect({ x, y, width, height }).toEqual({ x: 16, y: 10, width: 268, height: 100 });
  });
});
