import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppLifecycle } from './useAppLifecycle';
import { strings } from '../i18n/en';
import { DatabaseFailure } from '../recovery/DatabaseFailure';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { createStores, StoresContext, useSetting, useStores } from '../stores/StoresContext';
import { CommandRunner } from '../ui/CommandRunner';
import { FONT_FILES } from '../ui/fonts';
import { ThemeRoot } from '../ui/theme';

/** Keeps the splash screen up until the fonts, the settings and the database are settled. */
function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { settingsStore, databaseStore } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const areSettingsLoaded = useStore(settingsStore, (state) => state.isLoaded);
  const isDatabaseOpen = useStore(databaseStore, (state) => state.repository !== null);
  const failureReason = useStore(databaseStore, (state) => state.failureReason);
  const theme = useSetting('theme');
  const isReady =
    (areFontsLoaded || fontError !== null) &&
    areSettingsLoaded &&
    (isDatabaseOpen || failureReason !== null);
  useAppLifecycle();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeRoot theme={theme}>
      <CommandRunner>
        {failureReason ? (
          <DatabaseFailure
            title={strings.recovery.openFailedTitle}
            reason={failureReason}
            onRetry={databaseStore.getState().openDatabase}
          />
        ) : (
          children
        )}
      </CommandRunner>
    </ThemeRoot>
  );
}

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
            <KeyboardProvider>
              <StartupGate>{children}</StartupGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
