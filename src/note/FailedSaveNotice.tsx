import type { ReactElement } from 'react';

import { useNoteId } from './NoteContext';
import { useHasFailedSave } from './useHasFailedSave';
import { useNoteCommands } from './useNoteCommands';
import { FailureNotice } from '../ui/Notice';

/** Reports a failed save anywhere in the open note, and retries all of them. */
export function FailedSaveNotice(): ReactElement {
  return (
    <FailureNotice hasFailed={useHasFailedSave(useNoteId())} retry={useNoteCommands().flushNote} />
  );
}
