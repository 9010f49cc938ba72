import { useStores } from '../../stores/StoresContext';
import { useNoteId } from '../NoteContext';
import { useNoteCommands } from '../useNoteCommands';
import { createPendingEntryKey } from '../useUnsavedWork';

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
