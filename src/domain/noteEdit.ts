import type { Differential } from './differential';
import type { ExamFinding, ExamRegion, ExamState } from './exam';
import type { Fields } from './fields';
import type { PendingEntry } from './pendingEntry';
import type { MessageBatch, ReportCheckpoint } from './reportCheckpoint';
import type { TimedEntry } from './timedEntry';

/** The edits that are autosaved. Each holds a whole value, so repeating one changes nothing. */
export type AutosavedEdit =
  | { type: 'setFields'; patch: Partial<Fields> }
  | { type: 'setFinding'; region: ExamRegion; patch: Partial<ExamFinding> }
  /** Appends or updates by id. */
  | { type: 'saveDifferential'; differential: Differential }
  | { type: 'savePendingEntry'; pendingEntry: PendingEntry }
  | { type: 'deletePendingEntry'; entryId: string }
  | { type: 'setMessageBatch'; batch: MessageBatch | null };

export type NoteEdit =
  | AutosavedEdit
  /** Changes those of `regions` that are in the state `from`. */
  | {
      type: 'changeExamStates';
      regions: ExamRegion[];
      from: ExamState;
      to: ExamState;
      unableReason?: string;
    }
  /** Inserts or updates by id, and deletes the pending entry with that id. */
  | { type: 'saveEntry'; entry: TimedEntry; openedAt?: number }
  | { type: 'deleteEntry'; entryId: string }
  | { type: 'moveDifferential'; differentialId: string; toIndex: number }
  | { type: 'deleteDifferential'; differentialId: string }
  | { type: 'completeNote' }
  /** Also ends the message batch. */
  | { type: 'addCheckpoint'; checkpoint: ReportCheckpoint }
  | { type: 'deleteCheckpoint'; checkpointId: string };

export interface EditContext {
  /** When the provider made the edit, which precedes its write if that was delayed. */
  editedAt: number;
  /** Equal for the autosaves of one edit session of a field, and otherwise unique. */
  editSessionId: string;
}
