import type { HandoffInput } from '../../src/reports/handoffModel';
import { getAsciiNotation } from '../../src/formatting/formatVitals';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { buildNote, type NoteOverrides } from './note';

/** The input of shared text: ASCII notation in °C, with no unsaved work. */
export function buildHandoffInput(
  noteOverrides: NoteOverrides = {},
  overrides: Partial<HandoffInput> = {},
): HandoffInput {
  return {
    note: buildNote(noteOverrides),
    unsavedWork: { pendingEntries: [], hasFailedSave: false },
    notation: getAsciiNotation('C'),
    now: DEFAULT_NOW,
    ...overrides,
  };
}
