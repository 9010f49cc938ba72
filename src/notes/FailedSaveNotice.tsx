import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../stores/StoresContext';
import { FailureNotice } from '../ui/Notice';
import { useNoteId } from './NoteContext';
import { useNoteCommands } from './useNoteCommands';

export function useHasFailedSave(noteId: string): boolean {
  return useStore(useStores().autosaveStore, ({ changes }) =>
    Object.values(changes).some((change) => change.noteId === noteId && change.hasFailed),
  );
}

/** Reports a failed save anywhere in the open note, and retries all of them. */
export function FailedSaveNotice(): ReactElement {
  return (
    <FailureNotice hasFailed={useHasFailedSave(useNoteId())} retry={useNoteCommands().flushNote} />
  );
}
