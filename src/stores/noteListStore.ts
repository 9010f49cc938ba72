import { createStore, type StoreApi } from 'zustand';

import type { DatabaseState } from './databaseStore';
import type { NoteSummary } from '../domain/note';
import { getFailureReason, type NoteQuery, type StorageErrorReason } from '../domain/repository';

export const PAGE_SIZE = 30;

export type NoteFilter = Pick<NoteQuery, 'searchText' | 'status'>;

export const NO_FILTER: NoteFilter = { searchText: '', status: null };

export interface NoteListState {
  filter: NoteFilter;
  /** The rows with the filter that produced them. Null until the first read completes. */
  result: { notes: NoteSummary[]; filter: NoteFilter; hasMore: boolean } | null;
  failureReason: StorageErrorReason | null;
  /** The list returns to its top whenever this changes. */
  scrollResetCount: number;
  setFilter(patch: Partial<NoteFilter>): void;
  /** Reads the loaded pages again, so that the scroll position stays valid. */
  reloadNotes(): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Loads the list, and keeps it current until the returned function is called. */
  watchList(): () => void;
  /** Reloads the list if it is being watched. */
  refreshList(): void;
  /** Drops the filter, and increments `scrollResetCount`. */
  showNewestNotes(): void;
  /** Drops the filter, the cached rows and the failure. */
  resetList(): void;
}

export function createNoteListStore(
  databaseStore: StoreApi<DatabaseState>,
): StoreApi<NoteListState> {
  let latestRequestId = 0;
  let isLoading = false;
  let isWatched = false;

  return createStore<NoteListState>((set, get) => {
    /** Reads `limit` rows after `precedingNotes`. A response is dropped if a newer request exists. */
    async function loadNotes(precedingNotes: NoteSummary[], limit: number): Promise<void> {
      const requestId = ++latestRequestId;
      const { filter } = get();
      let update: Partial<NoteListState>;
      isLoading = true;
      try {
        const page = await databaseStore
          .getState()
          .getRepository()
          .listNotes({ ...filter, limit, after: precedingNotes.at(-1) });
        update = {
          result: { notes: [...precedingNotes, ...page], filter, hasMore: page.length === limit },
          failureReason: null,
        };
      } catch (error) {
        update = { failureReason: getFailureReason(error) };
      }
      if (requestId !== latestRequestId) return;
      isLoading = false;
      set(update);
    }

    return {
      filter: NO_FILTER,
      result: null,
      failureReason: null,
      scrollResetCount: 0,

      setFilter(patch) {
        set({ filter: { ...get().filter, ...patch } });
        void loadNotes([], PAGE_SIZE);
      },

      reloadNotes: () => loadNotes([], Math.max(PAGE_SIZE, get().result?.notes.length ?? 0)),

      watchList() {
        isWatched = true;
        void get().reloadNotes();
        return () => void (isWatched = false);
      },

      refreshList() {
        if (isWatched) void get().reloadNotes();
      },

      showNewestNotes: () =>
        set({ filter: NO_FILTER, scrollResetCount: get().scrollResetCount + 1 }),

      resetList() {
        set({ filter: NO_FILTER, result: null, failureReason: null });
        get().refreshList();
      },

      async loadNextPage() {
        const { result } = get();
        if (result?.hasMore && !isLoading) await loadNotes(result.notes, PAGE_SIZE);
      },
    };
  });
}
