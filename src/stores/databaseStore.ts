import { createStore, type StoreApi } from 'zustand';

import {
  getFailureReason,
  type DatabaseFiles,
  type NoteRepository,
  type NoteStorage,
  type StorageErrorReason,
} from '../domain/repository';

export interface DatabaseState {
  repository: NoteRepository | null;
  /** Why the active file could not be opened. */
  failureReason: StorageErrorReason | null;
  files: DatabaseFiles | null;
  openDatabase(): Promise<void>;
  getRepository(): NoteRepository;
}

export function createDatabaseStore(noteStorage: NoteStorage): StoreApi<DatabaseState> {
  return createStore<DatabaseState>((set, get) => ({
    repository: null,
    failureReason: null,
    files: null,

    async openDatabase() {
      const outcome = await noteStorage.openRepository().then(
        (repository) => ({ repository, failureReason: null }),
        (error: unknown) => ({ repository: null, failureReason: getFailureReason(error) }),
      );
      // openRepository reads the list of files again, so getFiles must follow it.
      set({ ...outcome, files: await noteStorage.getFiles() });
    },

    getRepository() {
      const { repository } = get();
      if (!repository) throw new Error('getRepository was called while the database is not open');
      return repository;
    },
  }));
}

/** How many database files exist besides the active one. */
export function selectKeptFileCount({ files }: DatabaseState): number {
  return files ? files.fileNumbers.length - 1 : 0;
}
