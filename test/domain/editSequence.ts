import { randomUUID } from 'node:crypto';

import { applyEdit } from '../../src/domain/applyEdit';
import { DEFAULT_NOW } from '../fakes/fakeClock';

export const getInstant = (minute) => DEFAULT_NOW + minute * 60_000;

/** Applies each step, which is the minute of the edit, the edit, and optionally a visit id. */
export function applySteps(note, ...steps) {
  return steps.reduce(
    (editedNote, [minute, edit, visitId = randomUUID()]) =>
      applyEdit(editedNote, edit, { editedAt: getInstant(minute), visitId }),
    note,
  );
}

export const buildFieldEdit = (patch) => ({ type: 'setFields', patch });
export const buildSaveEdit = (entry) => ({ type: 'saveEntry', entry });
