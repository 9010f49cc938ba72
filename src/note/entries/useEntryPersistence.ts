import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { findStoredRecord, hasUnsavedContent } from './entryContent';
import type { Note } from '../../domain/note';
import type { PendingEntry } from '../../domain/pendingEntry';
import type { NoteRepository } from '../../domain/repository';
import { ValidationError } from '../../domain/validation';
import { parseVitalSetEntry } from '../../domain/vitalSetEntry';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';
import { useSheets } from '../../ui/SheetHost';
import { useAction } from '../../ui/useAction';
import { useNoteGetter, useNoteId } from '../NoteContext';
import { useNoteCommands } from '../useNoteCommands';
import { createPendingEntryKey } from '../useUnsavedWork';

export interface EntryPersistence {
  /** The entry edits a row that the note already has. */
  isStored: boolean;
  /** Saves the entry to the note and closes its sheet. */
  save(): void;
  hasFailed: boolean;
  retry(): void;
}

function saveEntry(repository: NoteRepository, noteId: string, entry: PendingEntry): Promise<Note> {
  return entry.kind === 'vitalSet'
    ? repository.saveVitalSet(noteId, parseVitalSetEntry(entry))
    : repository.saveIntervention(noteId, entry.record);
}

/** Stores each state of an editor as a pending entry, until `save` moves it into the note. */
export function useEntryPersistence(
  entry: PendingEntry,
  onRefused: (issue: ValidationError) => void,
): EntryPersistence {
  const { autosaveStore } = useStores();
  const { playHaptic } = useServices();
  const { closeSheet } = useSheets();
  const { writeNote, flushNote } = useNoteCommands();
  const getNote = useNoteGetter();
  const noteId = useNoteId();
  const key = createPendingEntryKey(noteId, entry.record.id);
  const [initialEntry] = useState(entry);
  const [isStored] = useState(() => findStoredRecord(getNote(), entry) !== undefined);
  const hasPendingWriteFailed = useStore(
    autosaveStore,
    (state) => state.changes[key]?.hasFailed ?? false,
  );

  useEffect(() => {
    if (entry === initialEntry) return;
    const value = hasUnsavedContent(getNote(), entry) ? entry : null;
    const write = (repository: NoteRepository) =>
      value
        ? repository.savePendingEntry(noteId, value)
        : repository.deletePendingEntry(noteId, entry.record.id);
    autosaveStore.getState().stageChange({ key, noteId, value, write }, 0);
  }, [entry, initialEntry, key, noteId, getNote, autosaveStore]);

  const saving = useAction(async () => {
    const stagedValue = autosaveStore.getState().changes[key]?.value;
    try {
      await writeNote((repository) => saveEntry(repository, noteId, entry));
    } catch (error) {
      playHaptic('alert');
      if (error instanceof ValidationError) return onRefused(error);
      throw error;
    }
    // A key pressed during the write staged a newer value, which stays pending as an edit.
    autosaveStore
      .getState()
      .discardChanges((change) => change.key === key && change.value === stagedValue);
    playHaptic('confirm');
    closeSheet();
  });

  return {
    isStored,
    save: saving.run,
    hasFailed: saving.hasFailed || hasPendingWriteFailed,
    retry: saving.hasFailed ? saving.run : flushNote,
  };
}
