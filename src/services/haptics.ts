import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type Haptics = { signalSuccess: () => void };

export const deviceHaptics: Haptics = {
  // The change is saved by now, so a device without a vibrator must not report a failure.
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => {}),
};
