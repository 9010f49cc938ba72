import type { MessageBatch, ReportCheckpoint } from '../../../domain/reportCheckpoint';
import { createCheckpoint, getBatchCheckpoint } from '../../../reports/radio/messageBatch';
import { useServices } from '../../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../../stores/NoteContext';
import { useCommand } from '../../../ui/CommandRunner';
import { useSheets } from '../../../ui/SheetHost';

/** What Undo needs in order to reverse "Mark reported". */
export interface ReportMark {
  checkpoint: ReportCheckpoint;
  /** The batch that the checkpoint ended. */
  batch: MessageBatch | null;
}

export interface MarkListenerProps {
  onMarked(mark: ReportMark): void;
}

interface ReportMarking {
  /** Covers the note as it is on screen. */
  markScript(): void;
  /** Covers the note as it was when `batch` was created. */
  markBatch(batch: MessageBatch): void;
}

/** Both commands end the message batch and close the caller's sheet. */
export function useReportMarking(onMarked: MarkListenerProps['onMarked']): ReportMarking {
  const { clock, createId } = useServices();
  const { editNote } = useNoteCommands();
  const { closeSheet } = useSheets();
  const note = useNote((openNote) => openNote);
  // The checkpoint is a parameter, so that Retry covers the content of the first press.
  const addCheckpoint = useCommand(async (checkpoint: ReportCheckpoint) => {
    await editNote({ type: 'addCheckpoint', checkpoint });
    onMarked({ checkpoint, batch: note.messageBatch });
    closeSheet();
  });
  return {
    markScript: () => addCheckpoint(createCheckpoint(note, createId(), clock.getNow())),
    markBatch: (batch) => addCheckpoint(getBatchCheckpoint(batch)),
  };
}
