import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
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
import { useCommandControls } from './CommandRunner';
import { Header, type HeaderProps } from './Header';
import { PageLayout } from './PageLayout';
import { useSheets } from './SheetHost';
import { useColors } from './theme';
import { TopLayerContext } from './TopLayerContext';
import { TouchBarrier } from './TouchBarrier';
import { useAnnouncement } from './useAnnouncement';
import { useStableCallback } from './useStableCallback';
import { strings } from '../i18n/en';
import { useServices } from '../services/ServicesContext';

// withTiming jumps to its end value when the system's reduce-motion setting is on.
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
const ENTER_DISTANCE = 240;
const DISMISS_DISTANCE = 100;
const MIN_TOP_MARGIN = 8;

export interface SheetProps extends Omit<HeaderProps, 'leading' | 'isLarge'> {
  footer?: ReactNode;
  /** Required for a sheet with a text input, which the keyboard would otherwise cover. */
  isFullHeight?: boolean;
  /** The footer has a Close button, so the header omits its own. */
  isClosedFromFooter?: boolean;
  /** Called instead of closing, for Close, the scrim, a drag, Android's Back and escape. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Subscribes only on the top layer, so that the sheets under it do not receive the press. */
function BackButtonListener({ onPress }: { onPress(): void }): null {
  const services = useServices();
  const isTopLayer = useContext(TopLayerContext);
  useEffect(
    () => (isTopLayer ? services.interceptBackButton(onPress) : undefined),
    [services, isTopLayer, onPress],
  );
  return null;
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
  tabs,
  onDismiss,
}: SheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const { isInputLocked } = useCommandControls();
  const colors = useColors();
  const paddingTop = Math.max(useSafeAreaInsets().top, MIN_TOP_MARGIN);
  const offsetY = useSharedValue(ENTER_DISTANCE);
  useAnnouncement(title);

  const dismissSheet = useStableCallback(() => {
    if (!isInputLocked()) (onDismiss ?? closeSheet)();
  });

  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offsetY.get() / ENTER_DISTANCE),
  }));
  const dragDown = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(24)
    .onUpdate(({ translationY }) => offsetY.set(isInputLocked() ? 0 : Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      // The panel returns in every case, because `onDismiss` can leave the sheet open.
      offsetY.set(withTiming(0, TIMING));
      if (isCompleted && translationY > DISMISS_DISTANCE) dismissSheet();
    });

  const header = (
    <GestureDetector gesture={dragDown}>
      <View collapsable={false}>
        <View className="mb-0.5 mt-2 h-1 w-10 self-center rounded-full bg-outline" />
        <Header
          title={title}
          label={label}
          caption={caption}
          trailing={trailing}
          tabs={tabs}
          leading={
            !isClosedFromFooter && (
              <IconButton label={strings.common.close} icon={X} onPress={dismissSheet} />
            )
          }
        />
      </View>
    </GestureDetector>
  );

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      collapsable={false}
      aria-label={title}
      className="flex-1 justify-end"
      style={{ paddingTop }}
      onAccessibilityEscape={dismissSheet}
    >
      <BackButtonListener onPress={dismissSheet} />
      <TouchBarrier />
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          focusable={false}
          className="flex-1"
          onPress={dismissSheet}
        />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, panelStyle]}>
        <View className="shrink grow rounded-t-sheet bg-surface">
          <PageLayout isOnSheet header={header} footer={footer}>
            {children}
          </PageLayout>
        </View>
      </Animated.View>
    </View>
  );
}
