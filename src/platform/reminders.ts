import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** Identifies both the notification and its Android channel. Scheduling an identifier again replaces it. */
const REMINDER_ID = 'daily-reminder';

export interface DailyReminder {
  /** `HH:mm`, 24-hour, in the device's time zone. */
  time: string;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces any scheduled reminder. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Calls listener for each tap, including one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

/** Keeps the user's settings for a channel that already exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_ID, { name: 'Daily reminder', importance: AndroidImportance.DEFAULT });
}

export const deviceReminders: Reminders = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async scheduleReminder({ time, title, body }) {
    // A phone-to-phone transfer restores the reminder setting, so requestPermission may never have run.
    await createAndroidChannel();
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: REMINDER_ID,
      },
    });
  },

  cancelReminder: () => cancelScheduledNotificationAsync(REMINDER_ID),

  subscribeToTaps(listener) {
    function handleTap(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) handleTap();
    const subscription = addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
