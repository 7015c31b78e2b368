import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCheckingApp, createTestApp } from '../../../test/createTestApp';
import { insertExpense } from '../../../test/ledgerFixtures';
import { insertPin, simulateBackground } from '../../../test/lockFixtures';
import { addTransaction, enterText, findControl, flushUpdates, pressControls } from '../../../test/userActions';
import { updateSettings } from '../../ledger/settings';
import { PALETTES } from '../../ui/theme/palettes';
import { DeviceTimePicker } from '../reminder/DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** The options of Android's native time dialog while it is open. */
let androidDialog = null;

beforeEach(() => {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation((options) => (androidDialog = options));
  jest.mocked(DateTimePickerAndroid.dismiss).mockImplementation(async () => (androidDialog = null));
});

function isTimePickerOpen() {
  return Platform.OS === 'android' ? androidDialog !== null : screen.queryByText('Reminder time') !== null;
}

/** Sends the event that the platform's native picker sends for time. */
async function pickTime(time: string) {
  const date = new Date(`2000-01-01T${time}:00Z`);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    await act(() => androidDialog.onValueChange(event, date));
    await flushUpdates();
  } else {
    const [picker] = screen.container.queryAll((element) => element.type === 'DateTimePicker');
    await fireEvent(picker, 'valueChange', event, date);
    await pressControls('Done');
  }
}

describe('daily reminder', () => {
  test('enabling the reminder schedules a notification without figures', async () => {
    const { services, renderApp } = await createTestApp();
    await renderApp();

    await pressControls('Settings', 'Daily reminder');

    expect(services.reminders.scheduledReminder).toEqual({
      time: '20:00',
      title: 'Anything to write down?',
      body: 'Add today’s transactions to your register.',
    });
  });

  test('picking a time reschedules the notification', async () => {
    const { services, renderApp } = await createTestApp();
    services.TimePicker = DeviceTimePicker;
    await renderApp();
    await pressControls('Settings', 'Daily reminder', /^Reminder time, 8:00\sPM/);

    await pickTime('07:30');

    expect(await findControl(/^Reminder time, 7:30\sAM/)).toBeOnTheScreen();
    expect(services.reminders.scheduledReminder?.time).toBe('07:30');
  });

  test('the time picker does not stay above the lock screen', async () => {
    const { services, renderApp } = await createTestApp();
    services.TimePicker = DeviceTimePicker;
    await insertPin(services.secureStorage, '1234');
    await renderApp();
    await pressControls(...'1234', 'Settings', 'Daily reminder', /^Reminder time/);
    expect(isTimePickerOpen()).toBe(true);

    await act(() => simulateBackground(services, 60_000));
    expect(isTimePickerOpen()).toBe(false);
  });

  test('disabling the reminder cancels the notification', async () => {
    const { services, context, renderApp } = await createTestApp();
    await updateSettings(context, { isReminderEnabled: true });
    await renderApp();
    expect(services.reminders.scheduledReminder).not.toBeNull();

    await pressControls('Settings', 'Daily reminder');
    expect(services.reminders.scheduledReminder).toBeNull();
  });

  test('a denied permission leaves the switch off and links to the system settings', async () => {
    const { services, renderApp } = await createTestApp();
    services.reminders.isPermissionGranted = false;
    await renderApp();

    await pressControls('Settings', 'Daily reminder', 'Phone settings');

    expect(await findControl('Daily reminder')).not.toBeChecked();
    expect(services.reminders).toMatchObject({ scheduledReminder: null, systemSettingsOpenCount: 1 });
  });

  test('a permission granted in the system settings completes a denied request', async () => {
    const { services, renderApp } = await createTestApp();
    services.reminders.isPermissionGranted = false;
    await renderApp();
    await pressControls('Settings', 'Daily reminder', 'Phone settings');

    services.reminders.isPermissionGranted = true;
    await act(() => services.appLifecycle.emitState('active'));
    await flushUpdates();

    expect(await findControl('Daily reminder')).toBeChecked();
  });

  test('a permission revoked in the background is reported on return', async () => {
    const { services, renderApp } = await createTestApp();
    await renderApp();
    await pressControls('Settings', 'Daily reminder');

    services.reminders.isPermissionGranted = false;
    await act(() => services.appLifecycle.emitState('active'));
    await flushUpdates();

    expect(screen.getByText('Notifications are off for this app')).toBeOnTheScreen();
  });

  test('the warning about a revoked permission can be dismissed', async () => {
    const { services, context, renderApp } = await createTestApp();
    await updateSettings(context, { isReminderEnabled: true });
    services.reminders.isPermissionGranted = false;
    await renderApp();

    await pressControls('Settings', 'Dismiss');

    expect(screen.queryByText('Notifications are off for this app')).toBeNull();
  });
});

describe('currency', () => {
  test('a currency with the same exponent relabels the amounts', async () => {
    const { renderApp } = await createCheckingApp();
    await renderApp();
    await pressControls('Settings', /^Currency/);

    await enterText('Search currencies', 'euro');
    await pressControls(/^Euro/, 'Switch currency', 'Accounts');

    expect(await findControl(/^Checking, Balance €100\.00/)).toBeOnTheScreen();
  });

  test('a currency with another exponent is refused while an account exists', async () => {
    const { renderApp } = await createCheckingApp();
    await renderApp();
    await pressControls('Settings', /^Currency/);

    await enterText('Search currencies', 'yen');
    await pressControls(/^Japanese Yen/);

    expect(screen.getByText('Can’t switch to Japanese Yen')).toBeOnTheScreen();
  });
});

test('only a new transaction from the form counts toward the rating prompt', async () => {
  const { services, context, renderApp, accountId } = await createCheckingApp();
  await context.database.updateTable('settings').set({ formSaveVersion: '1.0.0', formSaveCount: 9 }).execute();
  await insertExpense(context, { accountId, payeeName: 'Cafe' });
  await renderApp();

  await pressControls(/^Checking, Balance/, /^Cafe, expense/, 'Save');
  expect(services.reviewPrompter.requestCount).toBe(0);

  await addTransaction({ amount: '5', payee: 'Bus' });
  expect(services.reviewPrompter.requestCount).toBe(1);
});

test('the native appearance follows the chosen theme', async () => {
  const { services, renderApp } = await createTestApp();
  await renderApp();
  expect(services.nativeAppearance.setColorScheme).toHaveBeenLastCalledWith('auto');

  await pressControls('Settings', 'Midnight');
  expect(services.nativeAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(services.nativeAppearance.setBackgroundColor).toHaveBeenLastCalledWith(PALETTES.midnight.background);
});
