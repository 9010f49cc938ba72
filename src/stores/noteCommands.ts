import { createNoteWriter, type NoteWriter } from './noteWriter';
import { applyStagedEdits } from './openNotesStore';
import type { StateStores } from './stateStores';
import type { Note } from '../domain/note';
import type { NoteRepository } from '../domain/repository';
import type { Services } from '../services/services';

export interface NoteCommands extends NoteWriter {
  /** Keeps the note in memory, once it is loaded, until the returned function is called. */
  retainNote(noteId: string): () => void;
  /** Reads the note into memory. Resolves with whether it exists. */
  loadNote(noteId: string): Promise<boolean>;
  /** The note as screens show it, or undefined if it is not in memory. */
  getOpenNote(noteId: string): Note | undefined;
  /** Reads the notes that exist, each with its staged edits, without keeping them in memory. */
  readNotes(noteIds: string[]): Promise<{ note: Note; hasFailedSave: boolean }[]>;
  listNoteIds(createdSince: number): Promise<string[]>;
  countNotes(): Promise<number>;
  /** Creates a Draft under the default provider, and resolves with its id. */
  createNote(sameIncidentAs?: string): Promise<string>;
  deleteNote(noteId: string): Promise<void>;
}

export function createNoteCommands(stores: StateStores, services: Services): NoteCommands {
  const { databaseStore, openNotesStore, noteListStore, settingsStore } = stores;
  const { updateOpenNote, removeOpenNote } = openNotesStore.getState();
  const { refreshList, showNewestNotes } = noteListStore.getState();
  const getRepository = (): NoteRepository => databaseStore.getState().getRepository();
  const retainCounts = new Map<string, number>();

  function removeIfUnused(noteId: string): void {
    const hasStagedEdits = openNotesStore.getState().openNotes[noteId]?.stagedEdits.length;
    if (!retainCounts.has(noteId) && !hasStagedEdits) removeOpenNote(noteId);
  }

  const writer = createNoteWriter({
    ...services,
    databaseStore,
    openNotesStore,
    onWritten(noteId) {
      removeIfUnused(noteId);
      refreshList();
    },
  });

  return {
    ...writer,
    getOpenNote: (noteId) => openNotesStore.getState().openNotes[noteId]?.note,
    listNoteIds: (createdSince) => getRepository().listNoteIds(createdSince),
    countNotes: () => getRepository().countNotes(),

    retainNote(noteId) {
      retainCounts.set(noteId, (retainCounts.get(noteId) ?? 0) + 1);
      return () => {
        const retainCount = (retainCounts.get(noteId) ?? 0) - 1;
        if (retainCount > 0) return void retainCounts.set(noteId, retainCount);
        retainCounts.delete(noteId);
        // A screen that replaces this one retains the note later in the same React commit.
        void Promise.resolve().then(() => removeIfUnused(noteId));
      };
    },

    async loadNote(noteId) {
      const storedNote = await getRepository().getNote(noteId);
      if (storedNote) updateOpenNote(noteId, { storedNote });
      // The screen that requested the note can have closed during the read.
      removeIfUnused(noteId);
      return storedNote !== null;
    },

    async readNotes(noteIds) {
      await writer.flushEdits();
      const results = [];
      for (const noteId of noteIds) {
        const storedNote = await getRepository().getNote(noteId);
        const { stagedEdits = [], saveFailure } = openNotesStore.getState().openNotes[noteId] ?? {};
        if (!storedNote) continue;
        const note = applyStagedEdits(storedNote, stagedEdits);
        results.push({ note, hasFailedSave: Boolean(saveFailure) });
      }
      return results;
    },

    async createNote(sameIncidentAs) {
      await writer.flushEdits();
      const providerName = settingsStore.getState().settings.defaultProvider;
      const storedNote = await getRepository().createNote({ providerName, sameIncidentAs });
      updateOpenNote(storedNote.id, { storedNote });
      showNewestNotes();
      return storedNote.id;
    },

    async deleteNote(noteId) {
      await writer.flushEdits();
      await getRepository().deleteNote(noteId);
      updateOpenNote(noteId, { stagedEdits: [], saveFailure: null });
      removeIfUnused(noteId);
      refreshList();
    },
  };
}
