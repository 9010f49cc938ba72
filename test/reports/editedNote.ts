import { randomUUID } from 'node:crypto';

import { applyEdit } from '../../src/domain/applyEdit';
import type { Note } from '../../src/domain/note';
import type { NoteEdit } from '../../src/domain/noteEdit';
import { parseLocalTime } from '../builders/time';

/** Applies each of `edits` as its own edit session at `time` ("HH:mm"). */
export function editNoteAt(note: Note, time: string, ...edits: NoteEdit[]): Note {
  return edits.reduce(
    (edited, edit) =>
      applyEdit(edited, edit, { editedAt: parseLocalTime(time), editSessionId: randomUUID() }),
    note,
  );
}

/** A history entry of `kind` at `time` ("HH:mm"). */
export function buildEntryAt(time: string, kind: string, values: object = {}) {
  const at = parseLocalTime(time);
  return { kind, id: randomUUID(), at, sortAt: at, ...values };
}
