import type { PreviewApp } from './previewApp';

export interface AppState {
  name: string;
  /** Text that is visible only once the navigation has succeeded. */
  expectedText: string | RegExp;
  /** Navigates from the scenario's previous state to this one. */
  navigateToState(app: PreviewApp): Promise<unknown>;
}

/** A sequence of states that starts from a fresh install. */
export interface Scenario {
  name: string;
  states: AppState[];
  expectedConsoleError?: RegExp;
  /** Matches free text that a line limit may shorten. It must match no name, number or unit. */
  truncatableText?: RegExp;
}

export function defineState(
  name: string,
  expectedText: AppState['expectedText'],
  navigateToState: AppState['navigateToState'],
): AppState {
  return { name, expectedText, navigateToState };
}
