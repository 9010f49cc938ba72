import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';

import { useServices } from '../services/ServicesContext';

interface KeypadButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
  children: ReactNode;
}

const BUTTON_STYLE = { flex: 1, borderRadius: 16 };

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
  const { playHaptic } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const colorClass = isPrimary ? 'border-primary bg-primary' : 'border-outline bg-surfaceRaised';
  return (
    <BaseButton
      exclusive={false}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      style={BUTTON_STYLE}
      onActiveStateChange={setIsPressed}
      onPress={() => {
        playHaptic('key');
        onPress();
      }}
    >
      <View
        className={`flex-1 items-center justify-center rounded-control border ${colorClass} ${isPressed ? 'opacity-60' : ''}`}
      >
        {children}
      </View>
    </BaseButton>
  );
}
