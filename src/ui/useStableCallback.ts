import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler whose identity never changes, and which calls the latest `callback`. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters: Parameters) => latestCallback.current(...parameters), []);
}
