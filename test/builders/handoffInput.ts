import type { ReportInput } from '../../src/reports/reportInput';
import { getAsciiNotation } from '../../src/formatting/vitalsNotation';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { buildNote, type NoteOverrides } from './note';

/** The input of shared text: ASCII notation in °C, with no failed save. */
export function buildHandoffInput(
  noteOverrides: NoteOverrides = {},
  overrides: Partial<ReportInput> = {},
): ReportInput {
  return {
    note: buildNote(noteOverrides),
    hasFailedSave: false,
    notation: getAsciiNotation('C'),
    now: DEFAULT_NOW,
    ...overrides,
  };
}
