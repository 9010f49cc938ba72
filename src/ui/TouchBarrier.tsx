import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface TouchBarrierProps {
  testID?: string;
  /** Centered. */
  children?: ReactNode;
}

/**
 * Fills its parent and absorbs touches. On Android, gesture-handler's own hit test passes through a
 * transparent view unless that view has a gesture.
 */
export function TouchBarrier({ testID, children }: TouchBarrierProps): ReactElement {
  const [tapGesture] = useState(() => Gesture.Tap());
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        testID={testID}
        collapsable={false}
        className="absolute inset-0 items-center justify-center"
      >
        {children}
      </View>
    </GestureDetector>
  );
}
