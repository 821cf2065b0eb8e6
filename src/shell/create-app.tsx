import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';

import { StartupGate } from './StartupGate';
import type { AppDependencies } from './start-app';

export function createApp(dependencies: AppDependencies): ComponentType {
  void preventAutoHideAsync();

  function Wrapper({ children }: PropsWithChildren) {
    return <StartupGate dependencies={dependencies}>{children}</StartupGate>;
  }

  return function App() {
    return <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} wrapper={Wrapper} />;
  };
}
