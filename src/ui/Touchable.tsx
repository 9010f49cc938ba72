import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { HapticEffect } from '../services/services';
import { useServices } from '../services/ServicesContext';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
  haptic?: HapticEffect;
}

/** The base of every control: a target of at least 56 pt that dims while it is pressed. */
export function Touchable({
  onPress,
  haptic,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  const services = useServices();
  return (
    <Pressable
      role="button"
      className={`min-h-target min-w-target active:opacity-60 ${className}`}
      onPress={() => {
        if (haptic) services.playHaptic(haptic);
        onPress();
      }}
      {...props}
    />
  );
}
