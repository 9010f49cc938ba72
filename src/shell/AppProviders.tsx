import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupLoader } from './StartupLoader';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { StoresContext, type Stores } from '../stores/StoresContext';

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

export function AppProviders({
  services,
  stores,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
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
