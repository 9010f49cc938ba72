import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ViewStyle } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';

import { useCommandControls } from './CommandRunner';
import { useColors } from './theme';
import { useServices } from '../services/ServicesContext';

const BUTTON_STYLE: ViewStyle = { flex: 1, borderRadius: 16 };
const FACE_STYLE: ViewStyle = {
  ...BUTTON_STYLE,
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 1,
};

// The native button ignores clicks from Switch Access and Voice Access. React Native consumes a
// click that matches a declared action, so under TalkBack the button does not also receive it.
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface KeyFaceHandle {
  setIsPressed(isPressed: boolean): void;
}

interface KeyFaceProps {
  ref: Ref<KeyFaceHandle>;
  isPrimary?: boolean;
  children: ReactNode;
}

/** Holds the pressed state, because rendering BaseButton again reconfigures its native gesture. */
function KeyFace({ ref, isPrimary, children }: KeyFaceProps): ReactElement {
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  useImperativeHandle(ref, () => ({ setIsPressed }), []);
  return (
    <View
      cssInterop={false}
      style={{
        ...FACE_STYLE,
        borderColor: isPrimary ? colors.primary : colors.outline,
        backgroundColor: isPrimary ? colors.primary : colors.surfaceRaised,
        opacity: isPressed ? 0.6 : 1,
      }}
    >
      {children}
    </View>
  );
}

interface KeypadButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
  children: ReactNode;
}

/**
 * A key that registers while another key is still held. Pressable cannot: React Native has one
 * touch responder, so typing 104 with two thumbs could enter 14.
 */
export function KeypadButton({
  label,
  isPrimary,
  onPress,
  children,
}: KeypadButtonProps): ReactElement {
  const services = useServices();
  const { isInputLocked } = useCommandControls();
  const faceRef = useRef<KeyFaceHandle>(null);

  function handlePress(): void {
    if (isInputLocked()) return;
    services.playHaptic('key');
    onPress();
  }

  return (
    <BaseButton
      exclusive={false}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={BUTTON_STYLE}
      onAccessibilityAction={handlePress}
      onActiveStateChange={(isActive) => faceRef.current?.setIsPressed(isActive)}
      onPress={handlePress}
    >
      <KeyFace ref={faceRef} isPrimary={isPrimary}>
        {children}
      </KeyFace>
    </BaseButton>
  );
}
