import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { NoticeLineLimitContext } from './Notice';
import { PinnedNoticeContext } from './PinnedNoticeContext';
import { TopLayerContext } from './TopLayerContext';
import { useLayout } from './useLayout';
import { strings } from '../i18n/en';

const MIN_BOTTOM_PADDING = 12;
/** Above the keyboard of a short phone, a taller notice would cover the focused input. */
const SHORT_NOTICE_LINE_COUNT = 2;

interface FooterProps {
  /** On a sheet, the footer takes the sheet's color and has no top line. */
  isOnSheet?: boolean;
  /** Reports the height that the footer covers above an open keyboard. */
  onHeightChange?(height: number): void;
  children?: ReactNode;
}

function PinnedNotice({ isKeyboardVisible }: { isKeyboardVisible: boolean }): ReactElement | null {
  const notice = useContext(PinnedNoticeContext);
  const isTopLayer = useContext(TopLayerContext);
  const { isShort } = useLayout();
  if (!isTopLayer) return null;
  const lineLimit = isShort && isKeyboardVisible ? SHORT_NOTICE_LINE_COUNT : undefined;
  return <NoticeLineLimitContext value={lineLimit}>{notice}</NoticeLineLimitContext>;
}

/** The pinned notice and actions. It stays above an open keyboard, with a button that hides it. */
export function Footer({ isOnSheet, onHeightChange, children }: FooterProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  const heightBehindKeyboard = paddingBottom - MIN_BOTTOM_PADDING;
  const hasActions = Boolean(children) || isKeyboardVisible;
  const screenClass = hasActions ? 'border-t border-divider bg-background pt-1' : 'bg-background';

  return (
    <KeyboardStickyView offset={{ opened: heightBehindKeyboard }}>
      <View
        className={`gap-2 px-4 ${isOnSheet ? 'bg-surface' : screenClass}`}
        style={{ paddingBottom }}
        onLayout={({ nativeEvent }) =>
          onHeightChange?.(nativeEvent.layout.height - heightBehindKeyboard)
        }
      >
        {/* The gap after this empty view is top padding that exists only when something follows. */}
        <View />
        <PinnedNotice isKeyboardVisible={isKeyboardVisible} />
        {hasActions && (
          <View className="flex-row items-end gap-2">
            <View className="flex-1 gap-2">{children}</View>
            {isKeyboardVisible && (
              <IconButton
                label={strings.common.hideKeyboard}
                icon={KeyboardOff}
                onPress={Keyboard.dismiss}
              />
            )}
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
}
