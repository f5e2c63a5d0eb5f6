import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './src/components/ErrorBoundary/ErrorBoundary';
import './src/localization/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformServicesContext, type PlatformServices } from './src/platform';
import { createAppRuntime } from './src/services/createAppRuntime';
import { AppRuntimeContext } from './src/store/AppRuntimeContext';

interface AppProps {
  /** Must stay the same object for as long as the app is mounted. */
  services: PlatformServices;
}

export function App({ services }: AppProps) {
  const { SafeAreaProvider } = services;
  const [runtime] = useState(() => createAppRuntime(services));

  useEffect(() => runtime.startApp(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformServicesContext value={services}>
          <AppRuntimeContext value={runtime}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </AppRuntimeContext>
        </PlatformServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
