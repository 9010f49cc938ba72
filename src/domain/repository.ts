import type { Note, NoteStatus, NoteSummary } from './note';
import type { EditContext, NoteEdit } from './noteEdit';

export interface NoteQuery {
  searchText: string;
  status: NoteStatus | null;
  limit: number;
  /** The last row of the previous page. */
  after?: Pick<NoteSummary, 'createdAt' | 'patientNumber'>;
}

/** An edit without a context is made now, as its own edit session. */
export type EditRequest = NoteEdit & { context?: EditContext };

/**
 * Calls run one at a time, in call order. Each write is one transaction that resolves with the data
 * as committed, or rolls back and rejects with a ValidationError or a StorageError.
 */
export interface NoteRepository {
  /** Newest first. */
  listNotes(query: NoteQuery): Promise<NoteSummary[]>;
  /** Oldest first. */
  listNoteIds(createdSince: number): Promise<string[]>;
  countNotes(): Promise<number>;
  getNote(noteId: string): Promise<Note | null>;

  /** With `sameIncidentAs`, joins that note's incident and copies its time, offset and location. */
  createNote(options: { providerName: string; sameIncidentAs?: string }): Promise<Note>;
  /** Stores a note from another file, unless this file has a note with its id. */
  importNote(note: Note): Promise<void>;
  /** Makes the numbers of later notes higher than `patientNumber`, which another file has used. */
  reservePatientNumber(patientNumber: number): Promise<void>;
  /** Applies all of `edits` in order, or none. An unchanged value is not written. */
  editNote(noteId: string, ...edits: EditRequest[]): Promise<Note>;
  /** Overwrites the note's rows, and records that the file needs `rebuildFile`. */
  deleteNote(noteId: string): Promise<void>;
  /** Removes every remnant of deleted notes from the file. Does nothing if there are none. */
  rebuildFile(): Promise<void>;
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
  /** Closes the repository and deletes every database file, readable or not. */
  deleteAllFiles(): Promise<void>;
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
