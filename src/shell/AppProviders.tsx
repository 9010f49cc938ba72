import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupLoader } from './StartupLoader';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { createStores, StoresContext } from '../stores/StoresContext';

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {/* Preloading focuses a hidden input, which can flash the iOS keyboard at launch. */}
            <KeyboardProvider preload={false}>
              <StartupLoader>{children}</StartupLoader>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
