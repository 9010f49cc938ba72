import { createStore, type StoreApi } from 'zustand';

import type { DatabaseState } from './databaseStore';
import type { NoteSummary } from '../domain/note';
import {
  getFailureReason,
  type NoteQuery,
  type NoteRepository,
  type StorageErrorReason,
} from '../domain/repository';
import { hasContent } from '../domain/text';

export const PAGE_SIZE = 30;

export type NoteFilter = Pick<NoteQuery, 'searchText' | 'status'>;

export const NO_FILTER: NoteFilter = { searchText: '', status: null };

export interface NoteListResult {
  /** The filter that produced `notes`. */
  filter: NoteFilter;
  /** The loaded pages, newest first. */
  notes: NoteSummary[];
  /** The notes on later pages that share an incident with one of `notes`. Empty under a filter. */
  olderIncidentNotes: NoteSummary[];
  hasMore: boolean;
}

export interface NoteListState {
  filter: NoteFilter;
  /** Null until the first read completes. */
  result: NoteListResult | null;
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

export function isFiltering({ searchText, status }: NoteFilter): boolean {
  return hasContent(searchText) || status !== null;
}

/** Reads the patients that `notes` lacks of each of its incidents. Each incident is newest first. */
async function readOlderIncidentNotes(
  repository: NoteRepository,
  notes: NoteSummary[],
): Promise<NoteSummary[]> {
  const olderNotes: NoteSummary[] = [];
  for (const { id, incidentId, incidentPatientCount } of notes) {
    if (incidentId === null) continue;
    const loadedIds = [...notes, ...olderNotes]
      .filter((note) => note.incidentId === incidentId)
      .map((note) => note.id);
    if (loadedIds.length >= incidentPatientCount) continue;
    const otherPatients = (await repository.getNote(id))?.otherPatients ?? [];
    olderNotes.push(...otherPatients.filter((note) => !loadedIds.includes(note.id)).reverse());
  }
  return olderNotes;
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
        const repository = databaseStore.getState().getRepository();
        const page = await repository.listNotes({ ...filter, limit, after: precedingNotes.at(-1) });
        const notes = [...precedingNotes, ...page];
        const hasMore = page.length === limit;
        const olderIncidentNotes =
          hasMore && !isFiltering(filter) ? await readOlderIncidentNotes(repository, notes) : [];
        update = { result: { filter, notes, olderIncidentNotes, hasMore }, failureReason: null };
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
