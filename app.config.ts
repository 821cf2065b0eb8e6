import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.latewood';
const BACKGROUND_COLOR = '#F6F2EB';
const ACTION_COLOR = '#5E2C14';

/** Added by the template, or by the push and badge libraries that expo-notifications links. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** A library that could be altered in transit could change a date. */
function assertHttpsLibraryUrl(libraryUrl: string | undefined): void {
  if (!libraryUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_LIBRARY_URL must start with https:// in a release build, got "${libraryUrl ?? ''}"`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  // Expo sets NODE_ENV to "production" whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') {
    assertHttpsLibraryUrl(process.env.EXPO_PUBLIC_LIBRARY_URL);
  }

  return {
    name: 'Latewood',
    slug: 'latewood',
    scheme: 'latewood',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    backgroundColor: BACKGROUND_COLOR,
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      // Android's automatic backup would copy the records to the user's Google account.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACTION_COLOR,
      },
    },
    plugins: [
      'expo-router',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: ACTION_COLOR,
          enableRemoteNotifications: false,
        },
      ],
    ],
  };
}
