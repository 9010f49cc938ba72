import type { Note } from '../domain/note';
import type { VitalsNotation } from '../formatting/vitalsNotation';

/** What every report is built from. */
export interface ReportInput {
  /** It includes the values whose save failed. */
  note: Note;
  hasFailedSave: boolean;
  notation: VitalsNotation;
  now: number;
}
