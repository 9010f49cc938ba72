import { useRef, useState } from 'react';

/** A busy indicator shown sooner than this would only flash. */
const BUSY_DELAY_MS = 250;

export interface Action<Parameters extends unknown[]> {
  /** Ignored while an earlier run is in progress, so a double tap acts once. */
  run(...parameters: Parameters): void;
  /** The current run has lasted long enough to be noticed. */
  isBusy: boolean;
  hasFailed: boolean;
  /** Runs again with the parameters of the failed run. */
  retry(): void;
}

/** Tracks the failure of an asynchronous command, such as a delete. */
export function useAction<Parameters extends unknown[] = []>(
  perform: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failedParameters, setFailedParameters] = useState<Parameters | null>(null);

  async function runOnce(parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    // Removing the error first makes a repeated failure visible, and announced again.
    setFailedParameters(null);
    const busyTimer = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    await perform(...parameters).catch(() => setFailedParameters(parameters));
    clearTimeout(busyTimer);
    setIsBusy(false);
    isRunning.current = false;
  }

  return {
    run: (...parameters) => void runOnce(parameters),
    isBusy,
    hasFailed: failedParameters !== null,
    retry: () => void (failedParameters && runOnce(failedParameters)),
  };
}
