import { createNoteWriter, type NoteWriter } from './noteWriter';
import { applyStagedEdits } from './openNotesStore';
import type { StateStores } from './stateStores';
import type { Note } from '../domain/note';
import type { NoteRepository } from '../domain/repository';
import type { Services } from '../services/services';

/** Longer than a tap, and too short for another patient of the note's incident to be edited. */
export const PRELOAD_RETENTION_MS = 1000;

export interface NoteCommands extends NoteWriter {
  /** Keeps the note in memory, once it is loaded, until the returned function is called. */
  retainNote(noteId: string): () => void;
  /** Reads the note into memory. Resolves with whether it exists. */
  loadNote(noteId: string): Promise<boolean>;
  /** Starts to load a note that is likely to be opened, and retains it for PRELOAD_RETENTION_MS. */
  preloadNote(noteId: string): void;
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
  const getOpenNote = (noteId: string): Note | undefined =>
    openNotesStore.getState().openNotes[noteId]?.note;
  const retainCounts = new Map<string, number>();
  const pendingLoads = new Map<string, Promise<boolean>>();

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

  function retainNote(noteId: string): () => void {
    retainCounts.set(noteId, (retainCounts.get(noteId) ?? 0) + 1);
    return () => {
      const retainCount = (retainCounts.get(noteId) ?? 0) - 1;
      if (retainCount > 0) return void retainCounts.set(noteId, retainCount);
      retainCounts.delete(noteId);
      // A screen that replaces this one retains the note later in the same React commit.
      void Promise.resolve().then(() => removeIfUnused(noteId));
    };
  }

  async function readNoteIntoMemory(noteId: string): Promise<boolean> {
    const storedNote = await getRepository().getNote(noteId);
    if (storedNote) updateOpenNote(noteId, { storedNote });
    // The screen that requested the note can have closed during the read.
    removeIfUnused(noteId);
    return storedNote !== null;
  }

  function loadNote(noteId: string): Promise<boolean> {
    const load =
      pendingLoads.get(noteId) ??
      readNoteIntoMemory(noteId).finally(() => pendingLoads.delete(noteId));
    pendingLoads.set(noteId, load);
    return load;
  }

  return {
    ...writer,
    retainNote,
    loadNote,
    getOpenNote,
    listNoteIds: (createdSince) => getRepository().listNoteIds(createdSince),
    countNotes: () => getRepository().countNotes(),

    preloadNote(noteId) {
      if (getOpenNote(noteId)) return;
      setTimeout(retainNote(noteId), PRELOAD_RETENTION_MS);
      // If the note is then opened, its screen repeats a failed read and shows the failure.
      loadNote(noteId).catch(() => undefined);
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
