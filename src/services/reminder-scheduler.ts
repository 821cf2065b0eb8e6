import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

/** `time` is "HH:MM" in the device's time zone. */
export type Reminder = { time: string; message: string };

export type ReminderScheduler = {
  /** Resolves to whether notifications are allowed, without asking the user. */
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether notifications are allowed, asking the user if the system permits. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Replaces the daily reminder; null cancels it. */
  setDailyReminder: (reminder: Reminder | null) => Promise<void>;
};

const CHANNEL_ID = 'session-reminder';

export function createDeviceReminderScheduler(channelName: string): ReminderScheduler {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      return (await requestPermissionsAsync()).granted;
    },
    openSystemSettings: () => Linking.openSettings(),
    async setDailyReminder(reminder) {
      await cancelAllScheduledNotificationsAsync();
      if (!reminder) return;
      await scheduleNotificationAsync({
        content: { body: reminder.message },
        trigger: {
          type: SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour: Number(reminder.time.slice(0, 2)),
          minute: Number(reminder.time.slice(3)),
        },
      });
    },
  };
}
