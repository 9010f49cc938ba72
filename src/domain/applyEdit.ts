import isDeepEqual from 'fast-deep-equal';

import { appendAmendment } from './amendment';
import { moveDifferential } from './differential';
import { deleteEntry, deletePendingEntry, saveEntry } from './entryEdits';
import { compareFacts, createFactKey } from './fact';
import { setFields, setFinding } from './fieldEdits';
import type { Note } from './note';
import type { EditContext, NoteEdit } from './noteEdit';
import { getNoteFacts } from './noteFacts';

/** These parts are stored with a note, and a change to them is not an edit of its record. */
const PARTS_OUTSIDE_RECORD: (keyof Note)[] = [
  'pendingEntries',
  'reportCheckpoints',
  'messageBatch',
  'unreadableValues',
];

function upsertItem<Item>(items: Item[], item: Item, getId: (item: Item) => string): Item[] {
  const stored = items.find((other) => getId(other) === getId(item));
  return stored ? items.map((other) => (other === stored ? item : other)) : [...items, item];
}

function applyChange(note: Note, edit: NoteEdit, context: EditContext): Note {
  const { differentials, pendingEntries, reportCheckpoints } = note;
  const now = context.editedAt;
  switch (edit.type) {
    case 'setFields':
      return setFields(note, edit.patch, context);
    case 'setFinding':
      return setFinding(note, edit.region, edit.patch, now);
    case 'changeExamStates': {
      const patch = { state: edit.to, unableReason: edit.unableReason ?? '' };
      return edit.regions
        .filter((region) => note.exam[region].state === edit.from)
        .reduce((edited, region) => setFinding(edited, region, patch, now), note);
    }
    case 'saveEntry':
      return saveEntry(note, edit.entry, now, edit.openedAt);
    case 'deleteEntry':
      return deleteEntry(note, edit.entryId);
    case 'saveDifferential':
      return {
        ...note,
        differentials: upsertItem(differentials, edit.differential, ({ id }) => id),
      };
    case 'moveDifferential':
      return {
        ...note,
        differentials: moveDifferential(differentials, edit.differentialId, edit.toIndex),
      };
    case 'deleteDifferential':
      return {
        ...note,
        differentials: differentials.filter(({ id }) => id !== edit.differentialId),
      };
    case 'savePendingEntry':
      return {
        ...deletePendingEntry(note, edit.pendingEntry.record.id),
        pendingEntries: upsertItem(pendingEntries, edit.pendingEntry, ({ record }) => record.id),
      };
    case 'deletePendingEntry':
      return deletePendingEntry(note, edit.entryId);
    case 'completeNote':
      return note.status === 'Complete' ? note : { ...note, status: 'Complete', completedAt: now };
    case 'setMessageBatch':
      return { ...note, messageBatch: edit.batch };
    case 'addCheckpoint':
      return {
        ...note,
        reportCheckpoints: [...reportCheckpoints, edit.checkpoint],
        messageBatch: null,
      };
    case 'deleteCheckpoint':
      return {
        ...note,
        reportCheckpoints: reportCheckpoints.filter(({ id }) => id !== edit.checkpointId),
      };
  }
}

function listChangedParts(before: Note, after: Note): (keyof Note)[] {
  const partNames = Object.keys(after) as (keyof Note)[];
  return partNames.filter((name) => !isDeepEqual(before[name], after[name]));
}

/** Returns a note equal to `after` that shares with `before` every part that did not change. */
export function shareUnchangedParts(before: Note, after: Note): Note {
  const changedParts = listChangedParts(before, after).map((name) => [name, after[name]]);
  return changedParts.length === 0 ? before : { ...before, ...Object.fromEntries(changedParts) };
}

/** Appends the amendments of a Complete note, and unmarks each unreadable value that was replaced. */
function recordFactChanges(
  before: Note,
  after: Note,
  edit: NoteEdit,
  { editedAt, editSessionId }: EditContext,
): Note {
  const isAmended = before.status === 'Complete';
  if (!isAmended && after.unreadableValues.length === 0) return after;
  const changes = compareFacts(getNoteFacts(before), getNoteFacts(after));
  // The timed entries that setFields generates repeat the change of their field.
  const amendedChanges = changes.filter(
    (change) => edit.type !== 'setFields' || (change.after ?? change.before)?.type === 'field',
  );
  return {
    ...after,
    amendments: (isAmended ? amendedChanges : []).reduce(
      (amendments, change) => appendAmendment(amendments, change, { at: editedAt, editSessionId }),
      after.amendments,
    ),
    unreadableValues: after.unreadableValues.filter(({ type, id }) =>
      changes.every(({ key }) => key !== createFactKey(type, id)),
    ),
  };
}

/**
 * The note after a validated edit, or `note` itself if nothing changed. The repository stores the
 * result, and screens show it for an edit that is not stored yet.
 */
export function applyEdit(note: Note, edit: NoteEdit, context: EditContext): Note {
  const edited = shareUnchangedParts(note, applyChange(note, edit, context));
  if (listChangedParts(note, edited).every((name) => PARTS_OUTSIDE_RECORD.includes(name)))
    return edited;
  // updatedAt increases on every change, also when the clock was set back.
  const updatedAt = Math.max(context.editedAt, note.updatedAt + 1);
  return { ...recordFactChanges(note, edited, edit, context), updatedAt };
}
