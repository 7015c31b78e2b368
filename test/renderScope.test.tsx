import { createCheckingApp } from './createTestApp';
import { insertExpense } from './ledgerFixtures';
import { findControl, pressControls } from './userActions';

/** Launches with two expenses, and returns a spy on the SQL statements that the app runs. */
async function launchApp() {
  const { context, services, renderApp, accountId } = await createCheckingApp();
  for (const payeeName of ['Cafe', 'Bus']) await insertExpense(context, { accountId, payeeName });
  const connection = await services.databaseFile.open();
  services.databaseFile.open = async () => connection;
  const executeQuery = jest.spyOn(connection, 'executeQuery');
  await renderApp();
  return executeQuery;
}

/** Returns the names whose control rendered again during runAction. A render gives an element a new props object. */
async function findRerenderedControls(names, runAction) {
  const controls = [];
  for (const name of names) controls.push(await findControl(name));
  const previousProps = controls.map((control) => control.props);
  await runAction();
  return names.filter((_, index) => controls[index].props !== previousProps[index]);
}

test('clearing a row does not re-render another row', async () => {
  await launchApp();
  await pressControls(/^Checking, Balance/);

  const names = await findRerenderedControls(['Cleared: Cafe', 'Cleared: Bus'], () => pressControls('Cleared: Cafe'));

  expect(names).toEqual(['Cleared: Cafe']);
});

test('a keypad digit re-renders the amount and no other field', async () => {
  await launchApp();
  await pressControls('Add transaction', '1');

  const names = await findRerenderedControls(['Amount, $1.00', 'Payee', 'Category', 'Date, Today', '5', 'Save'], () =>
    pressControls('2'),
  );

  expect(names).toEqual(['Amount, $1.00']);
});

test('hidden tabs run no queries after a write', async () => {
  const executeQuery = await launchApp();
  await pressControls('Calendar', 'Charts', 'Settings');
  executeQuery.mockClear();

  await pressControls('Fill in amount from last time');

  expect(executeQuery).toHaveBeenCalled();
  expect(executeQuery).not.toHaveBeenCalledWith(expect.stringContaining('transactions'), expect.anything());
});
