import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenStack } from './ScreenStack';
import { useSetting } from '../stores/StoresContext';
import { useColors } from '../ui/theme';

/** No route is reachable, by link either, until the disclaimer is accepted. */
export function RootLayout(): ReactElement {
  const isAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const { background } = useColors();
  return (
    // The navigator paints this background between screens during a transition.
    <ThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
      <ScreenStack>
        <Stack.Protected guard={isAccepted}>
          <Stack.Screen name="index" />
          <Stack.Screen name="note" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
      </ScreenStack>
    </ThemeProvider>
  );
}
