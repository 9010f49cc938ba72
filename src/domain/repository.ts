import type { ExamFinding, ExamRegion, ExamState } from './exam';
import type {
  Differential,
  FieldGroupName,
  FieldGroups,
  Intervention,
  Note,
  NoteStatus,
  NoteSummary,
} from './note';
import type { PendingEntry } from './pendingEntry';
import type { VitalSet } from './vitalSet';

export interface NoteQuery {
  searchText: string;
  status: NoteStatus | null;
  limit: number;
  /** The last row of the previous page. */
  after?: Pick<NoteSummary, 'createdAt' | 'patientNumber'>;
}

export interface ExamStateChange {
  regions: ExamRegion[];
  /** Regions in any other state are left unchanged. */
  from: ExamState;
  to: ExamState;
}

/**
 * Calls run one at a time, in call order. Each write is one transaction that resolves with the data
 * as committed, or rolls back and rejects with a ValidationError or a StorageError.
 */
export interface NoteRepository {
  /** Newest first. */
  listNotes(query: NoteQuery): Promise<NoteSummary[]>;
  countNotes(): Promise<number>;
  getNote(noteId: string): Promise<Note | null>;

  /** With `sameIncidentAs`, copies that note's incident time, UTC offset and location. */
  createNote(options: { providerName: string; sameIncidentAs?: string }): Promise<Note>;
  completeNote(noteId: string): Promise<Note>;
  deleteNote(noteId: string): Promise<void>;
  deleteAllNotes(): Promise<void>;

  updateFields<Group extends FieldGroupName>(
    noteId: string,
    group: Group,
    patch: Partial<FieldGroups[Group]>,
  ): Promise<Note>;
  updateExamFinding(noteId: string, region: ExamRegion, patch: Partial<ExamFinding>): Promise<Note>;
  changeExamStates(noteId: string, change: ExamStateChange): Promise<Note>;

  /** Inserts or updates by id, and deletes the pending entry with that id. */
  saveVitalSet(noteId: string, vitalSet: VitalSet): Promise<Note>;
  deleteVitalSet(noteId: string, vitalSetId: string): Promise<Note>;

  /** Inserts or updates by id, and deletes the pending entry with that id. */
  saveIntervention(noteId: string, intervention: Intervention): Promise<Note>;
  deleteIntervention(noteId: string, interventionId: string): Promise<Note>;

  /** Appends or updates by id. */
  saveDifferential(noteId: string, differential: Differential): Promise<Note>;
  moveDifferential(noteId: string, differentialId: string, toIndex: number): Promise<Note>;
  deleteDifferential(noteId: string, differentialId: string): Promise<Note>;

  /** Pending entries are outside the record: writing one does not change `updatedAt`. */
  savePendingEntry(noteId: string, entry: PendingEntry): Promise<Pick<Note, 'pendingEntries'>>;
  deletePendingEntry(noteId: string, entryId: string): Promise<Pick<Note, 'pendingEntries'>>;
}

/** A second database file exists only after the provider continued from one that failed. */
export interface DatabaseFiles {
  fileNumbers: number[];
  activeFileNumber: number;
}

export interface NoteStorage {
  /** Opens and migrates the active file. Closes the repository of the previous call. */
  openRepository(): Promise<NoteRepository>;
  getFiles(): Promise<DatabaseFiles>;
  /** Selects the file that `openRepository` opens, and creates it there if it is new. */
  selectFile(fileNumber: number): Promise<void>;
  deleteInactiveFiles(): Promise<void>;
}

export type StorageErrorReason = 'corrupt' | 'newerVersion' | 'diskFull' | 'unknown';

/** Its message never contains patient data, and it has no `cause` that could. */
export class StorageError extends Error {
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, message: string) {
    super(message);
    this.name = 'StorageError';
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): StorageErrorReason {
  return error instanceof StorageError ? error.reason : 'unknown';
}
