import type { PreviewApp } from '../support/previewApp';

export interface AppState {
  name: string;
  /** Text that proves that the state was reached. */
  expectedText: string | RegExp;
  /** Leads from the previous state of the tour to this one. */
  reach(app: PreviewApp): Promise<unknown>;
}

/** States that are visited in order, starting from a fresh install. */
export interface Tour {
  name: string;
  states: AppState[];
  expectedConsoleError?: RegExp;
}

export function defineState(
  name: string,
  expectedText: AppState['expectedText'],
  reach: AppState['reach'],
): AppState {
  return { name, expectedText, reach };
}
