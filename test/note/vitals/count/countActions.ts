import { pressControl } from '../../../support/actions';
import type { NoteApp } from '../../../support/renderApp';
import { advanceTimers } from '../../../support/time';
import { openNewSet } from '../vitalSetEditorActions';

const TIMER_TICK_MS = 100;
export const TAP_PAUSE_MS = 1800;

export async function startCount(durationSeconds: number, cellLabel = 'HR'): Promise<NoteApp> {
  const app = await openNewSet();
  await pressControl(cellLabel);
  await pressControl('Count');
  await pressControl(`${durationSeconds} seconds`);
  return app;
}

export async function tapDial(tapCount: number): Promise<void> {
  for (let index = 0; index < tapCount; index++) await pressControl(/^Tap to count/);
}

/** Moves the clock with a single timer tick, as when the JavaScript thread was suspended. */
export function skipSeconds({ services: { clock } }: NoteApp, seconds: number): Promise<void> {
  clock.setNow(clock.getNow() + seconds * 1000);
  return advanceTimers(TIMER_TICK_MS);
}

/** Runs a count to its keypad. */
export async function finishCount(durationSeconds: number, tapCount = 0, cellLabel = 'HR') {
  const app = await startCount(durationSeconds, cellLabel);
  await tapDial(tapCount);
  await skipSeconds(app, durationSeconds);
  await advanceTimers(TAP_PAUSE_MS);
  return app;
}
