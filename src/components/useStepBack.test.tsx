import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createTestApp } from '../../test/createTestApp';
import { createStatementFile, joinLines } from '../../test/importFixtures';
import { insertAccount } from '../../test/ledgerFixtures';
import { insertPin, simulateBackground } from '../../test/lockFixtures';
import { enterText, findControl, flushUpdates, pressControls } from '../../test/userActions';

/** Leads to the date question, then to the sign question, then to the review. */
const AMBIGUOUS_CSV = joinLines('Date,Payee,Amount', '01/02/2026,Florist,42.00');
const DATE_ANSWER = 'Feb 1, 2026, Day first';
const IMPORT_PATH = [/^Checking, Balance/, 'More options', 'Import a file', 'Choose a file'];

/** Emits the event with which the native stack reports a completed swipe on its top screen. */
async function swipeBack() {
  const topScreen = screen.container.queryAll((element) => element.type === 'RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}

async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

const performSystemBack = Platform.OS === 'ios' ? swipeBack : pressAndroidBack;

async function createAppWithFile() {
  const app = await createTestApp();
  await insertAccount(app.context);
  app.services.filePicker.setNextFile('march', AMBIGUOUS_CSV);
  return app;
}

describe('the iOS swipe and Android’s Back', () => {
  beforeEach(async () => {
    const { renderApp } = await createAppWithFile();
    await renderApp();
  });

  test('return from an import question to the previous one', async () => {
    await pressControls(...IMPORT_PATH, DATE_ANSWER);
    await findControl(/^Money out/);

    await performSystemBack();

    expect(await findControl(DATE_ANSWER)).toBeOnTheScreen();
  });

  test('return from the import review to the last question', async () => {
    await pressControls(...IMPORT_PATH, DATE_ANSWER, /^Money out/);
    await screen.findByText('Review import');

    await performSystemBack();

    expect(await findControl(/^Money out/)).toBeOnTheScreen();
  });

  test('ask before discarding the decisions of an import review', async () => {
    await pressControls(...IMPORT_PATH, DATE_ANSWER, /^Money out/, 'Include Florist');

    await performSystemBack();
    await pressControls('Keep editing');

    expect(await findControl('Include Florist')).not.toBeChecked();
  });

  test('return from the Reconcile worksheet to the statement', async () => {
    await pressControls(/^Checking, Balance/, 'Reconcile');
    await enterText('Statement ending balance', '90');
    await pressControls('Continue');
    await findControl('Later');

    await performSystemBack();

    expect(await screen.findByDisplayValue('90.00')).toBeOnTheScreen();
  });

  test('return from the new PIN form to the Passcode screen', async () => {
    await pressControls('Settings', /^Passcode/, 'Turn passcode on');

    await performSystemBack();

    expect(await findControl('Turn passcode on')).toBeOnTheScreen();
  });

  test('leave the screen after returning to its first step', async () => {
    await pressControls('Settings', /^Passcode/, 'Turn passcode on');

    await performSystemBack();
    await performSystemBack();

    expect(await findControl('Export CSV')).toBeOnTheScreen();
  });
});

test('Android’s Back does not reach a step that mounted while the app was locked', async () => {
  const { services, renderApp } = await createAppWithFile();
  await insertPin(services.secureStorage, '1234');
  const file = createStatementFile(AMBIGUOUS_CSV);
  const pendingBytes = Promise.withResolvers<Uint8Array>();
  services.filePicker.nextFile = { ...file, readBytes: () => pendingBytes.promise };
  await renderApp();
  await pressControls(...'1234', ...IMPORT_PATH);
  await act(() => simulateBackground(services, 60_000));
  pendingBytes.resolve(await file.readBytes());
  await screen.findByText('Day first', { includeHiddenElements: true });

  await pressAndroidBack();
  await pressControls(...'1234');

  expect(await findControl(DATE_ANSWER)).toBeOnTheScreen();
});
