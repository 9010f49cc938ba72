import type { StoreApi } from 'zustand';

import type { DatabaseState } from './databaseStore';
import type { OpenNotesState, StagedEdit } from './openNotesStore';
import type { AutosavedEdit, NoteEdit } from '../domain/noteEdit';
import { getFailureReason } from '../domain/repository';
import { getMinuteIndex } from '../domain/time';
import { validateEdit } from '../domain/validation';
import { ValidationError } from '../domain/validationError';
import type { Services } from '../services/services';

/** A write starts this long after the first unsaved keystroke, so that it commits within 500 ms. */
export const TEXT_SAVE_DELAY_MS = 400;

export interface NoteWriter {
  /** Shows `edit` at once, and writes it now. Throws a ValidationError without staging it. */
  stageEdit(noteId: string, edit: AutosavedEdit): void;
  /** As `stageEdit`, after TEXT_SAVE_DELAY_MS. Edits with one `editSessionId` make one amendment. */
  stageTextEdit(noteId: string, edit: AutosavedEdit, editSessionId: string): void;
  /** Writes the staged edits of every note, failed ones included. Never rejects. */
  flushEdits(): Promise<void>;
  /** Writes the note's staged edits and then `edits` in one transaction. A failure is not retried. */
  editNote(noteId: string, ...edits: NoteEdit[]): Promise<void>;
}

interface NoteWriterOptions extends Pick<Services, 'clock' | 'createId'> {
  databaseStore: StoreApi<DatabaseState>;
  openNotesStore: StoreApi<OpenNotesState>;
  onWritten(noteId: string): void;
}

/** Identifies the input that made `edit`. A later edit with the same key replaces a staged one. */
function getEditKey(edit: StagedEdit): string {
  switch (edit.type) {
    case 'setFields': {
      const isTimed = 'urgency' in edit.patch || 'mode' in edit.patch;
      return `${Object.keys(edit.patch)} ${isTimed && getMinuteIndex(edit.context.editedAt)}`;
    }
    case 'setFinding':
      return `finding ${edit.region} ${Object.keys(edit.patch)}`;
    case 'saveDifferential':
      return `differential ${edit.differential.id}`;
    case 'savePendingEntry':
      return `pendingEntry ${edit.pendingEntry.record.id}`;
    case 'deletePendingEntry':
      return `pendingEntry ${edit.entryId}`;
    case 'setMessageBatch':
      return edit.type;
  }
}

export function createNoteWriter(options: NoteWriterOptions): NoteWriter {
  const { databaseStore, openNotesStore, clock, createId, onWritten } = options;
  const { updateOpenNote } = openNotesStore.getState();
  let queueTail = Promise.resolve();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const listStagedEdits = (noteId: string): StagedEdit[] =>
    openNotesStore.getState().openNotes[noteId]?.stagedEdits ?? [];

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  /** Reads the staged edits when it starts, so that keystrokes during a slow write coalesce. */
  async function writeEdits(noteId: string, commandEdits: NoteEdit[]): Promise<void> {
    const writtenEdits = listStagedEdits(noteId);
    try {
      const repository = databaseStore.getState().getRepository();
      const storedNote = await repository.editNote(noteId, ...writtenEdits, ...commandEdits);
      const stagedEdits = listStagedEdits(noteId).filter((edit) => !writtenEdits.includes(edit));
      updateOpenNote(noteId, { storedNote, stagedEdits, saveFailure: null });
    } catch (error) {
      const isCommandInvalid = commandEdits.length > 0 && error instanceof ValidationError;
      if (writtenEdits.length > 0 && !isCommandInvalid)
        updateOpenNote(noteId, { saveFailure: getFailureReason(error) });
      throw error;
    }
    onWritten(noteId);
  }

  function flushEdits(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    return enqueueTask(async () => {
      for (const noteId of Object.keys(openNotesStore.getState().openNotes)) {
        // writeEdits has recorded the failure, which the pinned notice shows.
        if (listStagedEdits(noteId).length > 0) await writeEdits(noteId, []).catch(() => undefined);
      }
    });
  }

  function addStagedEdit(noteId: string, edit: AutosavedEdit, editSessionId: string): void {
    const openNote = openNotesStore.getState().openNotes[noteId];
    if (!openNote) throw new Error(`Cannot stage ${edit.type}: note ${noteId} is not open`);
    const stagedEdit = { ...edit, context: { editedAt: clock.getNow(), editSessionId } };
    validateEdit(openNote.note, edit, stagedEdit.context.editedAt);
    const key = getEditKey(stagedEdit);
    const otherEdits = openNote.stagedEdits.filter((other) => getEditKey(other) !== key);
    updateOpenNote(noteId, { stagedEdits: [...otherEdits, stagedEdit] });
  }

  return {
    flushEdits,

    stageEdit(noteId, edit) {
      addStagedEdit(noteId, edit, createId());
      void flushEdits();
    },

    stageTextEdit(noteId, edit, editSessionId) {
      addStagedEdit(noteId, edit, editSessionId);
      flushTimer ??= setTimeout(flushEdits, TEXT_SAVE_DELAY_MS);
    },

    async editNote(noteId, ...edits) {
      await enqueueTask(() => writeEdits(noteId, edits));
      // Storage works, so the failed edits of other notes are retried.
      void flushEdits();
    },
  };
}
