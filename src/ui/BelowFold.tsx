import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children after the first paint, for the end of a long screen. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
