import { Stack, usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from '../ui/SheetHost';
import { useColors } from '../ui/theme';

/** A stack navigator whose screens can open sheets. Screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <SheetHost routePath={usePathname()}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'simple_push',
          animationDuration: 200,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {children}
      </Stack>
    </SheetHost>
  );
}
