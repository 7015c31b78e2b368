import { fireEvent, screen } from '@testing-library/react-native';
import { createCheckingApp, createTestApp } from '../../../test/createTestApp';
import { buildOfx, createStatementFile, getRegisterTexts, joinLines } from '../../../test/importFixtures';
import { getCategoryId, getRegisterRows, insertExpense } from '../../../test/ledgerFixtures';
import { findControl, flushUpdates, pressControls } from '../../../test/userActions';

const STATEMENT = buildOfx(['2026-03-05,POS CORNER MKT,-10.00', '2026-03-06,SERVICE FEE,-5.00'], {
  closingBalance: '2026-03-10,85.00',
});
const INITIAL_ROWS = ['2026-03-04 Corner Market -1000 uncleared'];

async function openImport(content: string) {
  const { services, context, renderApp, accountId } = await createCheckingApp();
  await insertExpense(context, { accountId, date: '2026-03-04' });
  services.filePicker.setNextFile('march', content);
  await renderApp();
  await pressControls(/^Checking, Balance/, 'More options', 'Import a file');
  return { services, context, accountId, getRows: () => getRegisterTexts(context, accountId) };
}

test('the review writes nothing until it is confirmed', async () => {
  const { getRows } = await openImport(STATEMENT);

  await pressControls('Choose a file');
  await findControl('Clear 1 and add 1');
  expect(await getRows()).toEqual(INITIAL_ROWS);
  await pressControls('Clear 1 and add 1');

  expect(await getRows()).toEqual(['2026-03-04 Corner Market -1000 cleared', '2026-03-06 Service Fee -500 cleared']);
});

test('a deselected row and a chosen category reach the register', async () => {
  const { context, accountId } = await openImport(STATEMENT);

  await pressControls('Choose a file', 'Include Corner Market', /^Service Fee, /, 'Bank fees', 'Add 1 transaction');

  expect(await getRegisterRows(context, accountId)).toMatchObject([
    { categoryId: await getCategoryId(context, 'Bank fees') },
    { status: 'uncleared' },
  ]);
});

test('an uncategorized deposit can be filed as a refund', async () => {
  const { context, accountId } = await openImport(buildOfx(['2026-03-06,FARM STAND,8.00']));

  await pressControls('Choose a file', /^Farm Stand, /, 'Refund', 'Groceries', 'Add 1 transaction');

  const [newestRow] = await getRegisterRows(context, accountId);
  expect(newestRow).toMatchObject({
    kind: 'expense',
    direction: 'inflow',
    categoryId: await getCategoryId(context, 'Groceries'),
  });
});

test('Reconcile opens with the closing balance of the file', async () => {
  await openImport(STATEMENT);

  await pressControls('Choose a file');
  expect(await screen.findByText('Agrees with your bank')).toBeOnTheScreen();
  await pressControls('Clear 1 and add 1', 'Reconcile with this statement');

  expect(await screen.findByDisplayValue('85.00')).toBeOnTheScreen();
});

test('Undo restores the register', async () => {
  const { getRows } = await openImport(STATEMENT);

  await pressControls('Choose a file', 'Clear 1 and add 1', 'Undo this import', 'Undo import');

  expect(await getRows()).toEqual(INITIAL_ROWS);
});

test('an undo that deletes the account of the open register returns to the Accounts tab', async () => {
  const { services, renderApp } = await createTestApp();
  services.filePicker.setNextFile('march', STATEMENT);
  await renderApp();
  await pressControls('Settings', 'Import a file', 'Choose a file', /^New account/, 'Add 2 transactions', 'Done');
  await pressControls('Accounts', /^Checking.*, Balance/, 'More options', 'Import a file');

  await pressControls('Undo this import', 'Undo import');

  expect(await findControl('Add your first account')).toBeOnTheScreen();
});

test('the answers to the date and sign questions are applied', async () => {
  const { getRows } = await openImport(joinLines('Date,Payee,Amount', '01/02/2026,Florist,42.00'));

  await pressControls('Choose a file', 'Feb 1, 2026, Day first', /^Money out/, 'Add 1 transaction');

  expect(await getRows()).toContain('2026-02-01 Florist -4200 cleared');
});

test('a corrected column is applied', async () => {
  const { getRows } = await openImport(joinLines('Date,Description,Shop,Amount', '2026-02-01,Card 1,Florist,-42.00'));

  await pressControls('Choose a file');
  await screen.findByText('Review import');
  await pressControls(
    'More options',
    'Change columns',
    'Payee, Description',
    /^Shop/,
    'Use these columns',
    'Add 1 transaction',
  );

  expect(await getRows()).toContain('2026-02-01 Florist -4200 cleared');
});

test('the review loads the rows beyond its first page of 200 on scrolling', async () => {
  await openImport(buildOfx(Array.from({ length: 201 }, (_, index) => `2026-03-06,Shop ${index + 1},-1.00`)));
  await pressControls('Choose a file');
  await screen.findByText('Shop 1');
  const list = screen.container.queryAll((element) => element.type === 'RCTScrollView').at(-1);

  // FlashList's Jest setup measures each row as 100 points high.
  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 19_500 } } });

  expect(await screen.findByText('Shop 201')).toBeOnTheScreen();
});

test('Change account keeps the destinations that were chosen', async () => {
  await openImport(
    joinLines('Date,Account,Payee,Amount', '2026-03-05,Checking,Cafe,-5.00', '2026-03-06,Boat,Marina,-9.00'),
  );
  await pressControls('Choose a file', /^New account/, 'Don’t import', 'Continue');

  await pressControls('More options', 'Change account');

  expect(await findControl('Don’t import')).toBeOnTheScreen();
});

test('Cancel returns to the start while the file read is still pending', async () => {
  const { services } = await openImport(STATEMENT);
  services.filePicker.nextFile = { ...createStatementFile(STATEMENT), readBytes: () => new Promise(() => undefined) };

  await pressControls('Choose a file', 'Cancel');

  expect(await findControl('Choose a file')).toBeOnTheScreen();
});

test('a file read that finishes after Cancel opens no review', async () => {
  const { services } = await openImport(STATEMENT);
  const file = createStatementFile(STATEMENT);
  const pendingBytes = Promise.withResolvers<Uint8Array>();
  services.filePicker.nextFile = { ...file, readBytes: () => pendingBytes.promise };

  await pressControls('Choose a file', 'Cancel');
  pendingBytes.resolve(await file.readBytes());
  await flushUpdates();

  expect(await findControl('Choose a file')).toBeOnTheScreen();
});

test('a failed commit is reported and keeps the review', async () => {
  const { services } = await openImport(STATEMENT);
  await pressControls('Choose a file', 'Include Corner Market');
  services.databaseFailures.push('database:full');

  await pressControls('Add 1 transaction');
  expect(await screen.findByText('Your phone is out of space')).toBeOnTheScreen();
  await pressControls('OK');

  expect(await findControl('Add 1 transaction')).toBeEnabled();
});
