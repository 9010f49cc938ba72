import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Note } from '../../domain/note';
import type { NoteRepository } from '../../domain/repository';
import { useStores } from '../../stores/StoresContext';
import { useNoteId } from '../NoteContext';

export const TEXT_DEBOUNCE_DELAY_MS = 500;

export interface AutosavedValue<Value> {
  /** The unsaved value if one exists, and otherwise the stored value. */
  value: Value;
  setValue(value: Value, debounceDelayMs?: number): void;
  hasFailed: boolean;
  /** Writes the unsaved value now. */
  flush(): void;
}

export function createChangeKey(noteId: string, inputName: string): string {
  return `${noteId}/${inputName}`;
}

/** Binds one input of the open note to the autosave store. `inputName` is unique in the note. */
export function useAutosave<Value>(
  inputName: string,
  storedValue: Value,
  write: (repository: NoteRepository, noteId: string, value: Value) => Promise<Note>,
): AutosavedValue<Value> {
  const { autosaveStore } = useStores();
  const noteId = useNoteId();
  const key = createChangeKey(noteId, inputName);
  const change = useStore(autosaveStore, (state) => state.changes[key]);

  const flush = useCallback(() => {
    void autosaveStore.getState().flushChanges((candidate) => candidate.key === key);
  }, [autosaveStore, key]);

  // An input that unmounts receives no blur event.
  useEffect(() => flush, [flush]);

  return {
    value: change ? (change.value as Value) : storedValue,
    hasFailed: change?.hasFailed ?? false,
    flush,
    setValue(value, debounceDelayMs = 0) {
      autosaveStore
        .getState()
        .stageChange(
          { key, noteId, value, write: (repository) => write(repository, noteId, value) },
          debounceDelayMs,
        );
    },
  };
}
