import { DarkTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenFrame } from './ScreenFrame';
import { SECTIONS } from '../domain/completion';
import { useSetting } from '../stores/StoresContext';
import { useCommandControls } from '../ui/CommandRunner';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { useColors } from '../ui/theme';

const NOTE_ROUTES = ['index', 'details', ...SECTIONS, 'handoff', 'scene'].map(
  (page) => `note/[id]/${page}`,
);
const PROTECTED_ROUTES = ['index', ...NOTE_ROUTES, 'settings', 'recovery', '+not-found'];

const renderScreenFrame: ComponentProps<typeof Stack>['screenLayout'] = (props) => (
  <ScreenFrame {...props} />
);

/** On each change of route, drops the failure of the last command and absorbs a second tap. */
function RouteChangeHandler(): ReactElement {
  const pathname = usePathname();
  const { setFailure } = useCommandControls();
  useEffect(() => setFailure(null), [pathname, setFailure]);
  return <DoubleTapGuard key={pathname} />;
}

/** The app's one navigator. No route is reachable, by link either, until the disclaimer is accepted. */
export function RootLayout(): ReactElement {
  const isAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const isMotionReduced = useReducedMotion();
  const { background } = useColors();
  return (
    // The navigator paints this background between screens during a transition.
    <ThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
      <Stack
        screenLayout={renderScreenFrame}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'simple_push',
          animationDuration: 200,
          // With this animation, iOS otherwise goes back on a swipe that starts anywhere.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: background },
        }}
      >
        <Stack.Protected guard={isAccepted}>
          {PROTECTED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
      </Stack>
      <RouteChangeHandler />
    </ThemeProvider>
  );
}
