import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';

import { errorStrings } from '@/core/i18n/errors';
import { NewerDatabaseError } from '@/db/migrate';
import type { AppState } from '@/stores/app-context';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';
import { type AppDependencies, startApp } from './start-app';

type Startup = { appState: AppState } | { error: unknown };

/** Keeps the splash screen up until fonts, database and stores are ready. */
export function StartupGate({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactElement | null {
  const [startup, setStartup] = useState<Startup | null>(null);

  const start = useCallback(() => {
    startApp(dependencies).then(
      (appState) => setStartup({ appState }),
      (error: unknown) => setStartup({ error }),
    );
  }, [dependencies]);

  useEffect(start, [start]);
  useEffect(() => {
    if (startup) hideSplashScreen();
  }, [startup]);

  if (!startup) return null;
  if ('appState' in startup) {
    return <AppProviders appState={startup.appState}>{children}</AppProviders>;
  }
  return startup.error instanceof NewerDatabaseError ? (
    <FailureScreen {...errorStrings.newerDatabase} />
  ) : (
    <FailureScreen {...errorStrings.startFailed} onRetry={start} />
  );
}
