import { useNoteId } from '../notes/NoteContext';
import { useNoteCommands } from '../notes/useNoteCommands';
import { createPendingEntryKey } from '../notes/useUnsavedWork';
import { useStores } from '../stores/StoresContext';

type RemovalMethod = 'deleteVitalSet' | 'deleteIntervention' | 'deletePendingEntry';

/** Returns a function that deletes an entry, with any editor state of it that is not stored yet. */
export function useEntryRemoval(method: RemovalMethod): (entryId: string) => Promise<void> {
  const { autosaveStore } = useStores();
  const { writeNote } = useNoteCommands();
  const noteId = useNoteId();
  return async (entryId) => {
    await writeNote((repository) => repository[method](noteId, entryId));
    autosaveStore
      .getState()
      .discardChanges(({ key }) => key === createPendingEntryKey(noteId, entryId));
  };
}
