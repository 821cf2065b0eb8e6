import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/core/theme/theme';
import { useReminderSchedule } from '@/stores/useReminderSchedule';

/** The route group decides how a screen is presented. */
function getPresentation(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(modals)')) return { presentation: 'fullScreenModal' };
  if (routeName.startsWith('(sheets)')) {
    return {
      presentation: 'transparentModal',
      animation: 'none',
      contentStyle: { backgroundColor: 'transparent' },
    };
  }
  return {};
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const reducesMotion = useReducedMotion();
  useReminderSchedule();

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: reducesMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
          ...getPresentation(route.name),
        })}
      />
    </>
  );
}
