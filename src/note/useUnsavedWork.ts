import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createChangeKey } from './fields/useAutosave';
import { useNote, useNoteGetter, useNoteId } from './NoteContext';
import type { Note } from '../domain/note';
import type { PendingEntry, UnsavedWork } from '../domain/pendingEntry';
import type { AutosaveState, UnsavedChange } from '../stores/autosaveStore';
import { useStores } from '../stores/StoresContext';

export function createPendingEntryKey(noteId: string, entryId: string): string {
  return createChangeKey(noteId, `pendingEntry.${entryId}`);
}

/** Changes of pending entries, and all failed changes. Typing in a field leaves this list equal. */
function selectRelevantChanges({ changes }: AutosaveState, noteId: string): UnsavedChange[] {
  return Object.values(changes).filter(
    (change) => change.noteId === noteId && (change.hasFailed || isPendingEntryChange(change)),
  );
}

function isPendingEntryChange({ key, noteId }: UnsavedChange): boolean {
  return key.startsWith(createPendingEntryKey(noteId, ''));
}

/** The value of a pending entry's change is the entry, or null if it is being removed. */
function collectUnsavedWork(
  noteId: string,
  storedEntries: Note['pendingEntries'],
  changes: UnsavedChange[],
): UnsavedWork {
  const entriesByKey = new Map<string, PendingEntry | null>(
    storedEntries.map((entry) => [createPendingEntryKey(noteId, entry.record.id), entry]),
  );
  for (const { key, value } of changes.filter(isPendingEntryChange))
    entriesByKey.set(key, value as PendingEntry | null);
  return {
    pendingEntries: [...entriesByKey.values()].filter((entry) => entry !== null),
    hasFailedSave: changes.some((change) => change.hasFailed),
  };
}

export function useUnsavedWork(): UnsavedWork {
  const noteId = useNoteId();
  const storedEntries = useNote((note) => note.pendingEntries);
  const changes = useStore(
    useStores().autosaveStore,
    useShallow((state) => selectRelevantChanges(state, noteId)),
  );
  return collectUnsavedWork(noteId, storedEntries, changes);
}

/** Returns a function that reads the same without subscribing, for event handlers. */
export function useUnsavedWorkGetter(): () => UnsavedWork {
  const { autosaveStore } = useStores();
  const getNote = useNoteGetter();
  return () => {
    const { id, pendingEntries } = getNote();
    return collectUnsavedWork(
      id,
      pendingEntries,
      selectRelevantChanges(autosaveStore.getState(), id),
    );
  };
}
