import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children after the first paint, for content that starts off screen. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
