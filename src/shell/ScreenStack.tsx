import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from '../ui/SheetHost';
import { useColors } from '../ui/theme';

interface ScreenStackProps {
  /** Reports whether any sheet is open. */
  onCoverChange?(isCovered: boolean): void;
  children?: ReactNode;
}

/** A stack navigator whose screens can open sheets. Screens draw their own headers. */
export function ScreenStack({ onCoverChange, children }: ScreenStackProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <SheetHost isActive onOpenChange={onCoverChange}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'simple_push',
          animationDuration: 200,
          // With this animation, iOS otherwise goes back on a swipe that starts anywhere.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {children}
      </Stack>
    </SheetHost>
  );
}
