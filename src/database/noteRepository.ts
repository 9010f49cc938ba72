import { eq, sql } from 'drizzle-orm/sql';

import { selectNote } from './noteQueries';
import {
  insertNote,
  raisePatientNumberSequence,
  selectNextPatientNumber,
  writeNoteChanges,
} from './noteWrites';
import { notes, pendingRebuilds } from './schema';
import type { Database, DatabaseSession } from './session';
import {
  selectNoteCount,
  selectNoteIds,
  selectNoteSummaries,
  selectOtherPatients,
} from './summaryQueries';
import { applyEdit } from '../domain/applyEdit';
import { createBlankNote, type Note } from '../domain/note';
import { StorageError, type NoteRepository } from '../domain/repository';
import type { Clock } from '../domain/time';
import { validateEdit } from '../domain/validation';
import { validateText } from '../domain/valueValidation';

export function createNoteRepository(
  session: DatabaseSession,
  clock: Clock,
  createId: () => string,
): NoteRepository {
  // Every write goes through this repository, so an edit of the note used last needs no read.
  let cachedNote: Note | null = null;
  const cacheNote = (note: Note | null): Note | null => (cachedNote = note);

  async function requireNote(database: Database, noteId: string): Promise<Note> {
    const note = cachedNote?.id === noteId ? cachedNote : await selectNote(database, noteId);
    if (!note) throw new StorageError('unknown', `No note exists with id ${noteId}`);
    return note;
  }

  /** Starting an incident is not an edit of `source`. */
  async function joinIncident(database: Database, note: Note, source: Note): Promise<Note> {
    const incidentId = source.incidentId ?? createId();
    await writeNoteChanges(database, source, { ...source, incidentId });
    const { incidentAt, locationText } = source.details;
    return {
      ...note,
      incidentId,
      utcOffsetMinutes: source.utcOffsetMinutes,
      isIncidentTimeEntered: source.isIncidentTimeEntered,
      details: { ...note.details, incidentAt, locationText },
    };
  }

  return {
    listNotes: (query) => session.runTask((database) => selectNoteSummaries(database, query)),
    listNoteIds: (createdSince) =>
      session.runTask((database) => selectNoteIds(database, createdSince)),
    countNotes: () => session.runTask(selectNoteCount),
    getNote: (noteId) =>
      session.runTask((database) => selectNote(database, noteId).then(cacheNote)),

    createNote: ({ providerName, sameIncidentAs }) =>
      session.runWriteTask(async (database) => {
        validateText('providerName', providerName);
        const identity = {
          id: createId(),
          patientNumber: await selectNextPatientNumber(database),
          incidentId: null,
          createdAt: clock.getNow(),
          utcOffsetMinutes: clock.getUtcOffsetMinutes(),
        };
        const blankNote = createBlankNote(identity, { providerName });
        const note = sameIncidentAs
          ? await joinIncident(database, blankNote, await requireNote(database, sameIncidentAs))
          : blankNote;
        await insertNote(database, note);
        return {
          ...note,
          otherPatients: await selectOtherPatients(database, note.id, note.incidentId),
        };
      }, cacheNote),

    importNote: (note) =>
      session.runWriteTask(async (database) => {
        cacheNote(null);
        if (await selectNote(database, note.id)) return;
        // The note keeps its number, which reports have used, unless this file has passed it.
        const patientNumber = Math.max(note.patientNumber, await selectNextPatientNumber(database));
        await insertNote(database, { ...note, patientNumber });
      }),

    reservePatientNumber: (patientNumber) =>
      session.runWriteTask((database) => raisePatientNumberSequence(database, patientNumber)),

    editNote: (noteId, ...edits) =>
      session.runWriteTask(async (database) => {
        const storedNote = await requireNote(database, noteId);
        // If COMMIT fails, the next edit reads what the file holds.
        cacheNote(null);
        const editedNote = edits.reduce((note, edit) => {
          const context = edit.context ?? { editedAt: clock.getNow(), editSessionId: createId() };
          validateEdit(note, edit, context.editedAt);
          return applyEdit(note, edit, context);
        }, storedNote);
        await writeNoteChanges(database, storedNote, editedNote);
        return editedNote;
      }, cacheNote),

    deleteNote: (noteId) =>
      session.runWriteTask(async (database) => {
        cacheNote(null);
        await database.delete(notes).where(eq(notes.id, noteId));
        await database.insert(pendingRebuilds).values({ id: 1 }).onConflictDoNothing();
      }),

    // secure_delete misses the stale copies of a row that B-tree rebalancing leaves in the unused
    // space of live pages. VACUUM removes them, and takes time in proportion to the file's size.
    rebuildFile: () =>
      session.runTask(async (database) => {
        if ((await database.select().from(pendingRebuilds)).length === 0) return;
        await database.run(sql`VACUUM`);
        await database.delete(pendingRebuilds);
      }),
  };
}
