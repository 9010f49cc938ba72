import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';

import type { DatabaseState } from './databaseStore';
import type { Note } from '../domain/note';

export interface OpenNoteState {
  status: 'loading' | 'ready' | 'missing' | 'failed';
  note: Note | null;
  loadNote(): Promise<void>;
  /** Applies each committed write to the note, until the returned function is called. */
  subscribeToWrites(): () => void;
}

/** Equal parts keep their identity, so that only components that show a changed part re-render. */
function mergeChangedParts(note: Note, patch: Partial<Note>): Note {
  const changedParts = Object.entries(patch).filter(
    ([name, part]) => !isDeepEqual(note[name as keyof Note], part),
  );
  return changedParts.length === 0 ? note : { ...note, ...Object.fromEntries(changedParts) };
}

export function createOpenNoteStore(
  noteId: string,
  databaseStore: StoreApi<DatabaseState>,
): StoreApi<OpenNoteState> {
  return createStore<OpenNoteState>((set, get) => ({
    status: 'loading',
    note: null,

    async loadNote() {
      try {
        const note = await databaseStore.getState().getRepository().getNote(noteId);
        set({ note, status: note ? 'ready' : 'missing' });
      } catch {
        set({ status: 'failed' });
      }
    },

    subscribeToWrites: () =>
      databaseStore.subscribe(({ latestWrite }) => {
        const { note } = get();
        if (note && latestWrite?.noteId === noteId)
          set({ note: mergeChangedParts(note, latestWrite.patch) });
      }),
  }));
}
