import { act, screen } from '@testing-library/react-native';
import { getRules } from '../../src/ledger/rules/ruleQueries';
import { createCheckingApp, createTestApp } from '../createTestApp';
import { insertAccount, insertExpense } from '../ledgerFixtures';
import { getRegisterDates, insertRule } from '../ruleFixtures';
import { enterAmount, enterPayee, findControl, flushUpdates, pressControls } from '../userActions';

/** Launches with Rent of 10.00 due monthly from March 20. */
async function renderAppWithRule(fields = {}) {
  const app = await createCheckingApp();
  await insertRule(app.context, { accountId: app.accountId, startDate: '2026-03-20', ...fields });
  await app.renderApp();
  return app;
}

test('acceptance 5: a monthly rule from three months ago posts four uncleared rows', async () => {
  const { renderApp } = await createCheckingApp();
  await renderApp();
  await pressControls(/^Checking, Balance/, 'Recurring', 'Add recurring transaction');
  await enterAmount('10');
  await enterPayee('Gym');
  await pressControls(/^Start date/, 'Previous month', 'Previous month', 'Previous month', 'Monday, December 15');
  expect(screen.getByText('Adds 4 transactions now')).toBeOnTheScreen();
  await pressControls('Save');

  await renderApp();

  await pressControls(/^Checking, Balance \$60\.00/);
  expect(await screen.findAllByRole('button', { name: /^Gym, expense .*not cleared/ })).toHaveLength(4);
  await pressControls('Recurring');
  expect(await findControl('Gym, −$10.00, Monthly, next Apr 15')).toBeOnTheScreen();
});

test('a launch posts missed occurrences and lists them', async () => {
  await renderAppWithRule({ startDate: '2026-01-10' });

  expect(await screen.findByText('Added 3 recurring transactions')).toBeOnTheScreen();
  await pressControls('View');
  expect(screen.getByText('Jan 10 – Mar 10 · Checking')).toBeOnTheScreen();
});

test('a return to the foreground posts a due occurrence', async () => {
  const { services } = await renderAppWithRule();

  services.clock.setToday('2026-03-20');
  await act(() => services.appLifecycle.emitState('active'));
  await flushUpdates();

  expect(await screen.findByText('Added Rent, −$10.00')).toBeOnTheScreen();
  expect(await findControl(/^Checking, Balance \$90\.00/)).toBeOnTheScreen();
});

test('midnight posts a due occurrence while the app is open', async () => {
  const { services } = await renderAppWithRule({ startDate: '2026-03-16' });

  services.clock.setToday('2026-03-16');

  expect(await screen.findByText('Added Rent, −$10.00')).toBeOnTheScreen();
  await flushUpdates();
});

test('Make recurring leaves one row after a relaunch', async () => {
  const { context, accountId, renderApp } = await createCheckingApp();
  await renderApp();
  await pressControls('Add transaction');
  await enterAmount('10');
  await enterPayee('Gym');

  await pressControls('Make recurring', 'Save');
  await renderApp();

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
  expect(await getRules(context.database)).toMatchObject([{ payeeName: 'Gym', nextDate: '2026-04-15' }]);
});

test('a stored transaction that was made recurring links to its rule', async () => {
  const { context, accountId, renderApp } = await createCheckingApp();
  await insertExpense(context, { accountId, payeeName: 'Gym' });
  await renderApp();

  await pressControls(/^Checking, Balance/, /^Gym, expense/, 'Make recurring', 'Save');

  await pressControls(/^Gym, expense/, 'Recurring, Monthly');
  expect(await findControl('Start date, Today')).toBeOnTheScreen();
});

test('the form previews the next three dates', async () => {
  await renderAppWithRule();

  await pressControls(/^Checking, Balance/, 'Recurring', /^Rent/, /^Day,/, 'Third Friday');

  expect(screen.getByText('Fri, Mar 20')).toBeOnTheScreen();
  expect(screen.getByText('Fri, Apr 17')).toBeOnTheScreen();
  expect(screen.getByText('Fri, May 15')).toBeOnTheScreen();
});

test('Undo reverses a skip', async () => {
  await renderAppWithRule();
  await pressControls(/^Checking, Balance/, 'Recurring', 'Options for Rent', /^Skip Mar 20/);
  expect(await findControl(/^Rent, .*next Apr 20$/)).toBeOnTheScreen();

  await pressControls('Undo');

  expect(await findControl(/^Rent, .*next Mar 20$/)).toBeOnTheScreen();
});

test('Resume reverses Pause', async () => {
  await renderAppWithRule();
  await pressControls(/^Checking, Balance/, 'Recurring', 'Options for Rent', /^Pause/);
  expect(await findControl(/^Rent, .*paused$/)).toBeOnTheScreen();

  await pressControls('Options for Rent', /^Resume/);

  expect(await findControl(/^Rent, .*next Mar 20$/)).toBeOnTheScreen();
});

test('deleting a rule from its form returns to the empty list', async () => {
  await renderAppWithRule();

  await pressControls(/^Checking, Balance/, 'Recurring', /^Rent/, 'More options', 'Delete', 'Delete');

  expect(await screen.findByText('Nothing recurring yet')).toBeOnTheScreen();
});

test('Post now in Upcoming adds a row dated today', async () => {
  await renderAppWithRule();

  await pressControls(/^Checking, Balance/, /^1 upcoming/, /^Rent/, /^Post now/, 'Back');

  expect(await findControl(/^Rent, expense \$10\.00, Today/)).toBeOnTheScreen();
});

test('Upcoming shows the projected balance of each occurrence in the chosen period', async () => {
  await renderAppWithRule();

  await pressControls(/^Checking, Balance/, '1 upcoming. Lowest balance $90.00 on Mar 20', '60 days');

  expect(await findControl('Rent, −$10.00, Mon, Apr 20, Monthly, balance $80.00')).toBeOnTheScreen();
});

test('the Register opens Upcoming for an occurrence that is more than 30 days away', async () => {
  await renderAppWithRule({ startDate: '2026-06-01' });

  await pressControls(/^Checking, Balance/, /^Nothing due for 30 days/);

  expect(await findControl(/^Rent, −\$10\.00, Mon, Jun 1/)).toBeOnTheScreen();
});

test('a projected overdraft shows on the Accounts tab and in the Register', async () => {
  await renderAppWithRule({ amountMinor: 150_00 });

  expect(await screen.findByText('Checking may be overdrawn on Mar 20')).toBeOnTheScreen();
  await pressControls(/^Checking, Balance \$100\.00/);
  expect(await screen.findByText(/May be overdrawn on Mar 20/)).toBeOnTheScreen();
});

test('an account that is already below zero is reported as overdrawn, without a future date', async () => {
  await renderAppWithRule({ amountMinor: 150_00, startDate: '2026-03-01' });

  expect(await screen.findByText('Checking is overdrawn')).toBeOnTheScreen();
});

test('the Register of a card reports its lowest projected balance as the most owed', async () => {
  const { context, renderApp } = await createTestApp({ today: '2026-03-15' });
  const card = await insertAccount(context, { name: 'Card', type: 'credit_card', openingBalanceMinor: -50_00 });
  await insertRule(context, { accountId: card.id, startDate: '2026-03-20', amountMinor: 10_00 });
  await renderApp();

  await pressControls(/^Card, Balance/);

  expect(await screen.findByText('Most owed $60.00 on Mar 20')).toBeOnTheScreen();
});

test('the dialog that deletes an account says that its rules are deleted', async () => {
  await renderAppWithRule();

  await pressControls(/^Checking, Balance/, 'More options', 'Edit account', 'Delete account');

  expect(screen.getByText(/^This also deletes its 1 recurring transaction/)).toBeOnTheScreen();
});

test('archiving an account offers to pause its rules', async () => {
  const { context } = await renderAppWithRule();

  await pressControls(/^Checking, Balance/, 'More options', /^Archive account/, 'Archive and pause');

  expect(await getRules(context.database)).toMatchObject([{ isActive: false }]);
});
