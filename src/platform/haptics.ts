import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

/** A device without a haptic engine rejects, which the user does not need to hear about. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  playSelection: () => ignoreRejection(selectionAsync()),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};
