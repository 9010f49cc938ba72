import { useEffect, useState, type ReactElement } from 'react';

import { TouchBarrier } from './TouchBarrier';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs touches briefly after it mounts. Remounted on each change of screen, it keeps the second
 * tap of a double tap from pressing the control that took the first one's position.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <TouchBarrier testID="double-tap-guard" /> : null;
}
