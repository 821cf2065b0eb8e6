import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useAppState } from '@/stores/app-context';

type NotificationPermission = {
  /** False until the first check has finished. */
  isDenied: boolean;
  /** Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
};

/** The device settings can change it at any time, so it is read on focus and on foregrounding. */
export function useNotificationPermission(): NotificationPermission {
  const { reminderScheduler } = useAppState().services;
  const [isDenied, setIsDenied] = useState(false);

  useFocusEffect(
    useCallback(() => {
      function checkPermission(): void {
        reminderScheduler.hasPermission().then(
          (isGranted) => setIsDenied(!isGranted),
          // A failed check keeps the last known state.
          () => {},
        );
      }

      checkPermission();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') checkPermission();
      });
      return () => subscription.remove();
    }, [reminderScheduler]),
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminderScheduler.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
