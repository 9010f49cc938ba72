import type { ReactElement } from 'react';
import { Pressable, type AccessibilityActionEvent, type PressableProps } from 'react-native';

import { useCommandControls } from './CommandRunner';
import type { HapticEffect } from '../services/services';
import { useServices } from '../services/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onLongPress'> {
  onPress(): void;
  onLongPress?(): void;
  haptic?: HapticEffect;
}

/**
 * The base of every control: a target of at least 56 pt that dims while it is pressed. It checks
 * the input lock itself, because a screen reader activates controls under the busy overlay.
 */
export function Touchable({
  onPress,
  onLongPress,
  onAccessibilityAction,
  haptic,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  const services = useServices();
  const { isInputLocked } = useCommandControls();

  function handlePress(): void {
    if (isInputLocked()) return;
    if (haptic) services.playHaptic(haptic);
    onPress();
  }

  function handleLongPress(): void {
    if (!isInputLocked()) onLongPress?.();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (!isInputLocked()) onAccessibilityAction?.(event);
  }

  return (
    <Pressable
      role="button"
      className={`touch-target active:opacity-60 ${className}`}
      onPress={handlePress}
      // With a long-press handler, Pressable does not report a slow tap as a press.
      onLongPress={onLongPress && handleLongPress}
      onAccessibilityAction={handleAccessibilityAction}
      {...props}
    />
  );
}
