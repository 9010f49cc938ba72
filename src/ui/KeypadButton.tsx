import { useState, type ReactElement, type ReactNode } from 'react';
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
  const colors = useColors();
  const { isInputLocked } = useCommandControls();
  const [isPressed, setIsPressed] = useState(false);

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
      onActiveStateChange={setIsPressed}
      onPress={handlePress}
    >
      <View
        style={{
          ...FACE_STYLE,
          borderColor: isPrimary ? colors.primary : colors.outline,
          backgroundColor: isPrimary ? colors.primary : colors.surfaceRaised,
          opacity: isPressed ? 0.6 : 1,
        }}
      >
        {children}
      </View>
    </BaseButton>
  );
}
