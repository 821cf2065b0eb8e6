import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ToastProvider } from '@/components/feedback/ToastProvider';
import { ThemeContext, THEMES } from '@/core/theme/theme';
import { AppContext, type AppState } from '@/stores/app-context';

export function AppProviders({
  appState,
  children,
}: PropsWithChildren<{ appState: AppState }>): ReactElement {
  const theme = useStore(appState.settingsStore, (settings) => THEMES[settings.contrast]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <AppContext value={appState}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ToastProvider>{children}</ToastProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppContext>
  );
}
