import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';

/** A second press of the same choice within this interval is part of a double tap. */
export const CHOICE_REPEAT_INTERVAL_MS = 600;

/** Returns a press handler that calls `onPress`, with a haptic, once per double tap on a `value`. */
export function useChoicePress<Value>(onPress: (value: Value) => void): (value: Value) => void {
  const services = useServices();
  const lastPress = useRef<{ value: Value; pressedAt: number } | null>(null);

  return (value) => {
    const pressedAt = performance.now();
    const previous = lastPress.current;
    const isDoubleTap =
      previous !== null &&
      previous.value === value &&
      pressedAt - previous.pressedAt < CHOICE_REPEAT_INTERVAL_MS;
    if (isDoubleTap) return;
    lastPress.current = { value, pressedAt };
    services.playHaptic('key');
    onPress(value);
  };
}
