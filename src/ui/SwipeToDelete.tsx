import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useCommandControls } from './CommandRunner';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { strings } from '../i18n/en';

const ACTION_WIDTH = 112;
const TIMING = { duration: 160 };

/**
 * A left swipe on a row of a card reveals a Delete button, mounted only while the row is offset.
 * ReanimatedSwipeable keeps its actions mounted at opacity 0, where Android's screen reader finds a
 * Delete button behind every row, and its pan worklet cannot read the input lock.
 */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const { isInputLocked } = useCommandControls();
  const [isRevealed, setIsRevealed] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function setRowOpen(isOpen: boolean): void {
    offsetX.set(withTiming(isOpen ? -ACTION_WIDTH : 0, TIMING));
    setIsRevealed(isOpen);
  }

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onChange(({ changeX }) => {
      if (isInputLocked()) return;
      setIsRevealed(true);
      offsetX.set(Math.max(-ACTION_WIDTH, Math.min(0, offsetX.get() + changeX)));
    })
    .onEnd(({ translationX }) => setRowOpen(!isInputLocked() && translationX < -ACTION_WIDTH / 3));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="overflow-hidden">
        {isRevealed && (
          <View className="absolute inset-y-0 right-0 py-2 pl-2" style={{ width: ACTION_WIDTH }}>
            <Touchable
              aria-label={strings.common.delete}
              className="grow items-center justify-center gap-1 rounded-control bg-danger"
              onPress={() => {
                setRowOpen(false);
                onDelete();
              }}
            >
              <Icon icon={Trash} color="onDanger" size={26} />
              <Text variant="label" color="onDanger" maxFontSizeMultiplier={1.5}>
                {strings.common.delete}
              </Text>
            </Touchable>
          </View>
        )}
        <Animated.View style={rowStyle}>
          <View className="bg-surface">{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
