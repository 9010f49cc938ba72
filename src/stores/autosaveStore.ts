import { createStore, type StoreApi } from 'zustand';

import type { DatabaseState, NoteWrite } from './databaseStore';

/** A value that the provider entered and that the database does not hold yet. */
export interface UnsavedChange {
  /** Identifies the input. A later change with the same key replaces this one. */
  key: string;
  noteId: string;
  value: unknown;
  write: NoteWrite;
  hasFailed: boolean;
}

type ChangeFilter = (change: UnsavedChange) => boolean;

/**
 * Holds each change from the keystroke until its write commits. Inputs display the change in
 * preference to the stored value, so neither a slow write nor a failed one can replace typed text.
 */
export interface AutosaveState {
  changes: Record<string, UnsavedChange>;
  stageChange(change: Omit<UnsavedChange, 'hasFailed'>, debounceDelayMs: number): void;
  /** Writes the matching changes now, failed ones included. Never rejects. */
  flushChanges(filter?: ChangeFilter): Promise<void>;
  discardChanges(filter?: ChangeFilter): void;
}

export function createAutosaveStore(
  databaseStore: StoreApi<DatabaseState>,
): StoreApi<AutosaveState> {
  const debounceTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let queueTail = Promise.resolve();

  function cancelTimer(key: string): void {
    clearTimeout(debounceTimers.get(key));
    debounceTimers.delete(key);
  }

  return createStore<AutosaveState>((set, get) => {
    function listKeys(filter: ChangeFilter = () => true): string[] {
      return Object.values(get().changes)
        .filter(filter)
        .map(({ key }) => key);
    }

    function putChange(change: UnsavedChange): void {
      set({ changes: { ...get().changes, [change.key]: change } });
    }

    function removeChange(key: string): void {
      const { [key]: removedChange, ...changes } = get().changes;
      set({ changes });
    }

    /** Reads the change when its turn comes, so that keystrokes behind a slow write coalesce. */
    async function writeLatestChange(key: string): Promise<void> {
      const change = get().changes[key];
      if (!change) return;
      try {
        await databaseStore.getState().writeNote(change.noteId, change.write);
        if (get().changes[key] === change) removeChange(key);
      } catch {
        const latestChange = get().changes[key];
        if (latestChange) putChange({ ...latestChange, hasFailed: true });
      }
    }

    function enqueueWrite(key: string): void {
      cancelTimer(key);
      queueTail = queueTail.then(() => writeLatestChange(key));
    }

    return {
      changes: {},

      stageChange(change, debounceDelayMs) {
        const { key } = change;
        putChange({ ...change, hasFailed: get().changes[key]?.hasFailed ?? false });
        if (debounceDelayMs === 0) return enqueueWrite(key);
        cancelTimer(key);
        debounceTimers.set(
          key,
          setTimeout(() => enqueueWrite(key), debounceDelayMs),
        );
      },

      flushChanges(filter) {
        listKeys(filter).forEach(enqueueWrite);
        return queueTail;
      },

      discardChanges(filter) {
        for (const key of listKeys(filter)) {
          cancelTimer(key);
          removeChange(key);
        }
      },
    };
  });
}
