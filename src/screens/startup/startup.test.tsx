import { screen } from '@testing-library/react-native';
import { createCheckingApp, createTestApp } from '../../../test/createTestApp';
import { findControl, pressControls } from '../../../test/userActions';

afterEach(() => {
  jest.restoreAllMocks();
});

test('the currency stays after the device region changes', async () => {
  const { services, renderApp } = await createCheckingApp();
  Object.assign(services.locale, { languageTag: 'ja-JP', currencyCode: 'JPY' });

  await renderApp();

  expect(await findControl(/^Checking, Balance \$100\.00/)).toBeOnTheScreen();
});

test('a database from a newer version shows an error screen', async () => {
  const { services, renderApp } = await createTestApp();
  services.databaseFailures.push('database:newer');

  await renderApp();

  expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
});

test('a database that failed to open can be retried', async () => {
  const { services, renderApp } = await createTestApp();
  services.databaseFailures.push('database:open');
  await renderApp();
  services.databaseFailures.pop();

  await pressControls('Try again');

  expect(await findControl('Add your first account')).toBeOnTheScreen();
});

test('a render error can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services, renderApp } = await createTestApp({ locale: { languageTag: 'not a language tag' } });
  await renderApp();
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  services.locale.languageTag = 'en-US';

  await pressControls('Try again');

  expect(await findControl('Add your first account')).toBeOnTheScreen();
});
