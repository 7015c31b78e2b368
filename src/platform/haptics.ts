import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

/** feedback rejects if the device does not support it, as with Confirm and Reject before Android 11. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

const iosHaptics: Haptics = {
  playSelection: () => ignoreRejection(selectionAsync()),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};

/** On Android, selectionAsync and notificationAsync drive the vibrator directly instead of using touch feedback. */
const androidHaptics: Haptics = {
  playSelection: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Context_Click)),
  playSuccess: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Confirm)),
  playError: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Reject)),
};

export const deviceHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
