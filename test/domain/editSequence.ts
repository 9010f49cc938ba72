import { randomUUID } from 'node:crypto';

import { applyEdit } from '../../src/domain/applyEdit';
import { DEFAULT_NOW } from '../fakes/fakeClock';

export const getInstant = (minute) => DEFAULT_NOW + minute * 60_000;

/** Applies each step, which is the minute of the edit, the edit, and optionally an edit session id. */
export function applySteps(note, ...steps) {
  return steps.reduce(
    (editedNote, [minute, edit, editSessionId = randomUUID()]) =>
      applyEdit(editedNote, edit, { editedAt: getInstant(minute), editSessionId }),
    note,
  );
}

export const buildFieldEdit = (patch) => ({ type: 'setFields', patch });
export const buildSaveEdit = (entry) => ({ type: 'saveEntry', entry });
