import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { strings } from '../i18n/en';

const ACTION_WIDTH = 112;
const TIMING = { duration: 160 };

/** Swiping left reveals a Delete button. The button exists only while the row is moved aside. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function settleRow(isOpen: boolean): void {
    offsetX.set(withTiming(isOpen ? -ACTION_WIDTH : 0, TIMING));
    setIsRevealed(isOpen);
  }

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onStart(() => setIsRevealed(true))
    .onChange(({ changeX }) =>
      offsetX.set(Math.max(-ACTION_WIDTH, Math.min(0, offsetX.get() + changeX))),
    )
    .onEnd(({ translationX }) => settleRow(translationX < -ACTION_WIDTH / 3));

  return (
    <View>
      {isRevealed && (
        <Touchable
          aria-label={strings.common.delete}
          className="absolute inset-y-0 right-0 w-[104px] items-center justify-center gap-1 rounded-card bg-danger"
          onPress={() => {
            settleRow(false);
            onDelete();
          }}
        >
          <Icon icon={Trash} color="onDanger" size={26} />
          <Text variant="label" color="onDanger" maxFontSizeMultiplier={1.5}>
            {strings.common.delete}
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
