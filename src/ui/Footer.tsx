import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { strings } from '../i18n/en';

const MIN_BOTTOM_PADDING = 12;

interface FooterProps {
  /** On a sheet, the footer takes the sheet's color and has no top line. */
  isOnSheet?: boolean;
  children?: ReactNode;
}

/** The pinned actions. It stays above an open keyboard, with a button that hides it. */
export function Footer({ isOnSheet, children }: FooterProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  if (!children && !isKeyboardVisible) return <View style={{ height: paddingBottom }} />;

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - MIN_BOTTOM_PADDING }}>
      <View
        className={`flex-row items-end gap-2 px-4 ${isOnSheet ? 'bg-surface pt-2' : 'border-t border-divider bg-background pt-3'}`}
        style={{ paddingBottom }}
      >
        <View className="flex-1 gap-2">{children}</View>
        {isKeyboardVisible && (
          <IconButton
            label={strings.common.hideKeyboard}
            icon={KeyboardOff}
            onPress={Keyboard.dismiss}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}
