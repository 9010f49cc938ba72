import { act } from '@testing-library/react-native';

/** Runs the timers that are due within `durationMs`, and the writes and renders that follow. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending promises and renders. No time passes, so a debounce timer does not fire. */
export function flushPendingWork(): Promise<void> {
  return advanceTimers(0);
}

/** Calls `callback` as an event from outside React, and completes the work that it starts. */
export async function runAndFlush(callback: () => unknown): Promise<void> {
  await act(async () => void callback());
  await flushPendingWork();
}
