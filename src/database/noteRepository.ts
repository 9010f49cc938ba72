import { eq } from 'drizzle-orm';

import {
  deleteEntry,
  moveDifferential,
  upsertDifferential,
  upsertIntervention,
  upsertPendingEntry,
  upsertVitalSet,
} from './entryWrites';
import {
  selectNote,
  selectNoteCount,
  selectNoteSummaries,
  selectPendingEntries,
} from './noteQueries';
import {
  deleteAllNotes,
  insertNote,
  updateExamFinding,
  updateExamStates,
  updateFieldGroup,
  updateNoteMetadata,
} from './noteWrites';
import { differentials, interventions, notes, pendingEntries, vitalSets } from './schema';
import type { Database, DatabaseSession } from './session';
import { listMissingRequirements } from '../domain/completion';
import type { Note } from '../domain/note';
import { StorageError, type NoteRepository } from '../domain/repository';
import type { Clock } from '../domain/time';
import {
  validateExamFinding,
  validateFields,
  validateText,
  ValidationError,
} from '../domain/validation';

/** Returns whether it changed the record. */
type Edit = (database: Database, now: number) => Promise<boolean>;

async function requireNote(database: Database, noteId: string): Promise<Note> {
  const note = await selectNote(database, noteId);
  if (!note) throw new StorageError('unknown', `No note exists with id ${noteId}`);
  return note;
}

/** `updatedAt` increases on every change, also when the clock was set back. */
async function storeRevision(database: Database, note: Note, now: number): Promise<Note> {
  const revision = { ...note, updatedAt: Math.max(now, note.updatedAt + 1) };
  await updateNoteMetadata(database, revision);
  return revision;
}

export function createNoteRepository(
  session: DatabaseSession,
  clock: Clock,
  createId: () => string,
): NoteRepository {
  function editNote(noteId: string, applyEdit: Edit): Promise<Note> {
    return session.write(async (database) => {
      const now = clock.getNow();
      const hasChanged = await applyEdit(database, now);
      const note = await requireNote(database, noteId);
      if (!hasChanged) return note;
      const isEditedAfterCompletion = note.status === 'Complete';
      return storeRevision(database, { ...note, isEditedAfterCompletion }, now);
    });
  }

  /** Applies an edit to one list entry and deletes its pending entry in the same transaction. */
  function editEntry(noteId: string, entryId: string, applyEdit: Edit): Promise<Note> {
    return editNote(noteId, async (database, now) => {
      await deleteEntry(database, pendingEntries, noteId, entryId);
      return applyEdit(database, now);
    });
  }

  return {
    listNotes: (query) => session.read((database) => selectNoteSummaries(database, query)),
    countNotes: () => session.read(selectNoteCount),
    getNote: (noteId) => session.read((database) => selectNote(database, noteId)),

    createNote: ({ providerName, sameIncidentAs }) =>
      session.write(async (database) => {
        validateText('providerName', providerName);
        const id = createId();
        const now = clock.getNow();
        const source = sameIncidentAs ? await requireNote(database, sameIncidentAs) : undefined;
        await insertNote(database, {
          id,
          providerName,
          createdAt: now,
          updatedAt: now,
          utcOffsetMinutes: source?.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(),
          incidentAt: source?.details.incidentAt ?? now,
          isIncidentTimeEntered: source?.isIncidentTimeEntered,
          locationText: source?.details.locationText,
        });
        const note = await requireNote(database, id);
        await updateNoteMetadata(database, note);
        return note;
      }),

    completeNote: (noteId) =>
      session.write(async (database) => {
        const note = await requireNote(database, noteId);
        if (note.status === 'Complete') return note;
        if (listMissingRequirements(note).length > 0)
          throw new ValidationError('status', 'missingRequirements');
        const now = clock.getNow();
        return storeRevision(database, { ...note, status: 'Complete', completedAt: now }, now);
      }),

    deleteNote: (noteId) =>
      session.erase((database) => database.delete(notes).where(eq(notes.id, noteId))),
    deleteAllNotes: () => session.erase(deleteAllNotes),

    updateFields: (noteId, group, patch) =>
      editNote(noteId, (database, now) => {
        validateFields(patch, now);
        return updateFieldGroup(database, noteId, group, patch);
      }),
    updateExamFinding: (noteId, region, patch) =>
      editNote(noteId, (database) => {
        validateExamFinding(patch);
        return updateExamFinding(database, noteId, region, patch);
      }),
    changeExamStates: (noteId, change) =>
      editNote(noteId, (database) => updateExamStates(database, noteId, change)),

    saveVitalSet: (noteId, vitalSet) =>
      editEntry(noteId, vitalSet.id, (database, now) =>
        upsertVitalSet(database, noteId, vitalSet, now),
      ),
    deleteVitalSet: (noteId, id) =>
      editEntry(noteId, id, (database) => deleteEntry(database, vitalSets, noteId, id)),

    saveIntervention: (noteId, intervention) =>
      editEntry(noteId, intervention.id, (database, now) =>
        upsertIntervention(database, noteId, intervention, now),
      ),
    deleteIntervention: (noteId, id) =>
      editEntry(noteId, id, (database) => deleteEntry(database, interventions, noteId, id)),

    saveDifferential: (noteId, differential) =>
      editNote(noteId, (database) => upsertDifferential(database, noteId, differential)),
    moveDifferential: (noteId, id, toIndex) =>
      editNote(noteId, (database) => moveDifferential(database, noteId, id, toIndex)),
    deleteDifferential: (noteId, id) =>
      editNote(noteId, (database) => deleteEntry(database, differentials, noteId, id)),

    savePendingEntry: (noteId, entry) =>
      session.write(async (database) => {
        await upsertPendingEntry(database, noteId, entry);
        return { pendingEntries: await selectPendingEntries(database, noteId) };
      }),
    deletePendingEntry: (noteId, entryId) =>
      session.write(async (database) => {
        await deleteEntry(database, pendingEntries, noteId, entryId);
        return { pendingEntries: await selectPendingEntries(database, noteId) };
      }),
  };
}
