import * as Notifications from 'expo-notifications';
import { deviceReminders } from './reminders';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const REMINDER_TEXT = { title: 'Title', body: 'Body' };

beforeEach(() => jest.resetAllMocks());

test('scheduleReminder converts time to a daily trigger', async () => {
  await deviceReminders.scheduleReminder({ ...REMINDER_TEXT, time: '07:05' });

  const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ type: 'daily', hour: 7, minute: 5, channelId: 'daily-reminder' });
});

test('scheduleReminder creates the channel of its trigger', async () => {
  await deviceReminders.scheduleReminder({ ...REMINDER_TEXT, time: '07:05' });

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
    name: 'Daily reminder',
    importance: 5,
  });
});

test('scheduleReminder and cancelReminder use a single identifier', async () => {
  await deviceReminders.scheduleReminder({ ...REMINDER_TEXT, time: '07:05' });
  await deviceReminders.scheduleReminder({ ...REMINDER_TEXT, time: '20:00' });
  await deviceReminders.cancelReminder();

  const identifiers = notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
  expect(identifiers).toEqual(['daily-reminder', 'daily-reminder']);
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('requestPermission prompts when Android reports denied before the first request', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await deviceReminders.requestPermission()).toBe(true);
});

test('requestPermission does not prompt unless canAskAgain', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await deviceReminders.requestPermission()).toBe(false);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('subscribeToTaps reports the tap that launched the app to the first subscriber alone', () => {
  let lastResponse = { actionIdentifier: 'default' };
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  deviceReminders.subscribeToTaps(listener);
  deviceReminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
