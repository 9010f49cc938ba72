import { screen } from '@testing-library/react-native';

import { createBlankVitalSet, type VitalSet } from '../../../src/domain/vitalSet';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, pressControl } from '../../support/actions';
import { renderNote, type NoteApp, type RenderNoteOptions } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

export async function openNewSet(options: RenderNoteOptions = {}): Promise<NoteApp> {
  const app = await renderNote({ page: 'vitals', ...options });
  await pressControl('Add set');
  return app;
}

/** `options.seedDatabase` must store exactly one set. */
export async function openStoredSet(options: RenderNoteOptions): Promise<NoteApp> {
  const app = await renderNote({ page: 'vitals', ...options });
  await pressControl('Sets (1)', 'tab');
  await pressControl('Edit set');
  return app;
}

/** `textsByCell` maps the start of a cell's label to the keys to press in it. */
export async function enterValues(textsByCell: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByCell)) {
    await pressControl(new RegExp(`^${label}`));
    await enterDigits(text);
  }
}

/** A set with any id, at the time that the sheet opened, which is blank except for `values`. */
export function buildExpectedSet(values: Partial<VitalSet>): VitalSet {
  return { ...createBlankVitalSet(expect.any(String), values.takenAt ?? DEFAULT_NOW), ...values };
}

/** Presses `firstName`, and 120 ms later `secondName` unless an overlay absorbs that touch. */
export async function doubleTapButtons(firstName: string, secondName: string): Promise<void> {
  await advanceTimers(1000);
  await pressControl(firstName);
  await advanceTimers(120);
  const guards = screen.queryAllByTestId('double-tap-guard', { includeHiddenElements: true });
  if (guards.length === 0) await pressControl(secondName);
}
