import { useEffect, useEffectEvent } from 'react';

import { hasUnsavedContent, type PendingEntry } from '../../domain/pendingEntry';
import { findEntry, type TimedEntry } from '../../domain/timedEntry';
import { ValidationError } from '../../domain/validationError';
import { parseVitalSetEntry } from '../../domain/vitalSetEntry';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { useCommand } from '../../ui/CommandRunner';
import { useSheets } from '../../ui/SheetHost';

export interface EntryPersistence {
  /** The note already has the entry that is being edited. */
  isStored: boolean;
  /** Saves the entry to the note and closes its sheet. */
  saveEntry(): void;
}

function parseEntry(entry: PendingEntry): TimedEntry {
  return entry.kind === 'vitalSet' ? parseVitalSetEntry(entry) : entry.record;
}

/** Stores each state of an editor as a pending entry, until `saveEntry` moves it into the note. */
export function useEntryPersistence(
  entry: PendingEntry,
  onValidationError: (issue: ValidationError) => void,
): EntryPersistence {
  const { playHaptic } = useServices();
  const { closeSheet } = useSheets();
  const { getNote, stageEdit, editNote } = useNoteCommands();
  const entryId = entry.record.id;
  const isStored = useNote((note) => findEntry(note, entryId) !== undefined);

  const stagePendingEntry = useEffectEvent((pendingEntry: PendingEntry) => {
    const note = getNote();
    if (hasUnsavedContent(note, pendingEntry))
      stageEdit({ type: 'savePendingEntry', pendingEntry });
    else if (note.pendingEntries.some(({ record }) => record.id === entryId))
      stageEdit({ type: 'deletePendingEntry', entryId });
  });

  useEffect(() => stagePendingEntry(entry), [entry]);

  async function writeEntry(): Promise<void> {
    await editNote({ type: 'saveEntry', entry: parseEntry(entry), openedAt: entry.openedAt });
    playHaptic('confirm');
    closeSheet();
  }

  function handleFailure(error: unknown): void {
    playHaptic('alert');
    if (!(error instanceof ValidationError)) throw error;
    onValidationError(error);
  }

  return { isStored, saveEntry: useCommand(() => writeEntry().catch(handleFailure)) };
}
