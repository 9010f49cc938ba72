import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { useSheets } from './SheetHost';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { strings } from '../i18n/en';

// withTiming jumps to its end value when the system's reduce-motion setting is on.
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
const ENTER_DISTANCE = 240;
const DISMISS_DISTANCE = 100;
const MIN_TOP_MARGIN = 8;

export interface SheetProps extends Pick<HeaderProps, 'title' | 'label' | 'caption' | 'trailing'> {
  footer?: ReactNode;
  /** Required for a sheet with a text input, which the keyboard would otherwise cover. */
  isFullHeight?: boolean;
  /** The footer has a Close button, so the header omits its own. */
  isClosedFromFooter?: boolean;
  children: ReactNode;
}

export function Sheet({
  footer,
  isFullHeight,
  isClosedFromFooter,
  children,
  title,
  label,
  caption,
  trailing,
}: SheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const colors = useColors();
  const paddingTop = Math.max(useSafeAreaInsets().top, MIN_TOP_MARGIN);
  const offsetY = useSharedValue(ENTER_DISTANCE);
  useAnnouncement(title);

  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offsetY.get() / ENTER_DISTANCE),
  }));
  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(24)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) closeSheet();
      else offsetY.set(withTiming(0, TIMING));
    });

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      collapsable={false}
      aria-label={title}
      className="flex-1 justify-end"
      style={{ paddingTop }}
      onAccessibilityEscape={closeSheet}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={closeSheet} />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, panelStyle]}>
        <View className="shrink grow rounded-t-sheet bg-surface">
          <GestureDetector gesture={dragDown}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />
              <Header
                title={title}
                label={label}
                caption={caption}
                trailing={trailing}
                leading={
                  !isClosedFromFooter && (
                    <IconButton label={strings.common.close} icon={X} onPress={closeSheet} />
                  )
                }
              />
            </View>
          </GestureDetector>
          <View className="shrink grow">{children}</View>
          <Footer isOnSheet>{footer}</Footer>
        </View>
      </Animated.View>
    </View>
  );
}
