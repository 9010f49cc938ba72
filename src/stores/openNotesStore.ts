import { createStore, type StoreApi } from 'zustand';

import { applyEdit, shareUnchangedParts } from '../domain/applyEdit';
import type { Note } from '../domain/note';
import type { AutosavedEdit, EditContext } from '../domain/noteEdit';
import type { StorageErrorReason } from '../domain/repository';

/** An edit that the provider made and that the database does not hold yet. */
export type StagedEdit = AutosavedEdit & { context: EditContext };

export interface OpenNote {
  storedNote: Note;
  /** Oldest first. Each is held from the keystroke until its write commits. */
  stagedEdits: StagedEdit[];
  /** Why the last write of `stagedEdits` failed. */
  saveFailure: StorageErrorReason | null;
  /** `storedNote` with `stagedEdits` applied. Screens and reports show this one. */
  note: Note;
}

export interface OpenNotesState {
  /** The notes that are preloaded, that a screen shows or that have staged edits, by id. */
  openNotes: Record<string, OpenNote>;
  updateOpenNote(noteId: string, patch: Partial<Omit<OpenNote, 'note'>>): void;
  removeOpenNote(noteId: string): void;
}

export function applyStagedEdits(storedNote: Note, stagedEdits: StagedEdit[]): Note {
  return stagedEdits.reduce((note, edit) => applyEdit(note, edit, edit.context), storedNote);
}

export function createOpenNotesStore(): StoreApi<OpenNotesState> {
  return createStore<OpenNotesState>((set, get) => ({
    openNotes: {},

    updateOpenNote(noteId, patch) {
      const current = get().openNotes[noteId];
      const { storedNote, stagedEdits = [], saveFailure = null } = { ...current, ...patch };
      if (!storedNote) return;
      const editedNote = applyStagedEdits(storedNote, stagedEdits);
      // Equal parts keep their identity, so only the components that show a changed part re-render.
      const note = current ? shareUnchangedParts(current.note, editedNote) : editedNote;
      const openNote = { storedNote, stagedEdits, saveFailure, note };
      set({ openNotes: { ...get().openNotes, [noteId]: openNote } });
    },

    removeOpenNote(noteId) {
      const { [noteId]: removedNote, ...openNotes } = get().openNotes;
      set({ openNotes });
    },
  }));
}
