import { useNoteId } from './NoteContext';
import type { Note } from '../domain/note';
import type { NoteRepository } from '../domain/repository';
import { useStores } from '../stores/StoresContext';

export interface NoteCommands {
  /** Writes every unsaved change of the open note. Never rejects. */
  flushNote(): Promise<void>;
  /** Flushes first, so that `write` is ordered after everything entered before it. */
  writeNote(
    write: (repository: NoteRepository, noteId: string) => Promise<Partial<Note>>,
  ): Promise<void>;
}

export function useNoteCommands(): NoteCommands {
  const { autosaveStore, databaseStore } = useStores();
  const noteId = useNoteId();
  const flushNote = () =>
    autosaveStore.getState().flushChanges((change) => change.noteId === noteId);
  return {
    flushNote,
    async writeNote(write) {
      await flushNote();
      await databaseStore.getState().writeNote(noteId, (repository) => write(repository, noteId));
    },
  };
}
