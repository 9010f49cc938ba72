import { createStore, type StoreApi } from 'zustand';

import type { Note } from '../domain/note';
import {
  getFailureReason,
  type DatabaseFiles,
  type NoteRepository,
  type NoteStorage,
  type StorageErrorReason,
} from '../domain/repository';

export type NoteWrite = (repository: NoteRepository) => Promise<Partial<Note>>;

export interface DatabaseState {
  repository: NoteRepository | null;
  failureReason: StorageErrorReason | null;
  files: DatabaseFiles | null;
  /** The result of the latest `writeNote`. Screens subscribe to it to stay current. */
  latestWrite: { noteId: string; patch: Partial<Note> } | null;
  openDatabase(): Promise<void>;
  switchFile(fileNumber: number): Promise<void>;
  getRepository(): NoteRepository;
  writeNote(noteId: string, write: NoteWrite): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
  deleteAllNotes(): Promise<void>;
}

export function createDatabaseStore(noteStorage: NoteStorage): StoreApi<DatabaseState> {
  return createStore<DatabaseState>((set, get) => ({
    repository: null,
    failureReason: null,
    files: null,
    latestWrite: null,

    async openDatabase() {
      const outcome = await noteStorage.openRepository().then(
        (repository) => ({ repository, failureReason: null }),
        (error: unknown) => ({ repository: null, failureReason: getFailureReason(error) }),
      );
      // openRepository reads the list of files again, so getFiles must follow it.
      set({ ...outcome, files: await noteStorage.getFiles() });
    },

    async switchFile(fileNumber) {
      await noteStorage.selectFile(fileNumber);
      await get().openDatabase();
    },

    getRepository() {
      const { repository } = get();
      if (!repository) throw new Error('getRepository was called while the database is not open');
      return repository;
    },

    async writeNote(noteId, write) {
      const patch = await write(get().getRepository());
      set({ latestWrite: { noteId, patch } });
    },

    async deleteNote(noteId) {
      await get().getRepository().deleteNote(noteId);
      set({ latestWrite: { noteId, patch: {} } });
    },

    async deleteAllNotes() {
      await get().getRepository().deleteAllNotes();
      await noteStorage.deleteInactiveFiles();
      set({ latestWrite: null, files: await noteStorage.getFiles() });
    },
  }));
}
