import type { Amendment } from './amendment';
import type { Differential } from './differential';
import { BLANK_FINDING, createExam, type Exam, type ExamRegion } from './exam';
import { createFieldGroups, type FieldGroups, type FieldName, type Fields } from './fields';
import type { PendingEntry } from './pendingEntry';
import type { MessageBatch, ReportCheckpoint } from './reportCheckpoint';
import type { EntryLists } from './timedEntry';

export const NOTE_STATUSES = ['Draft', 'Complete'] as const;

export type NoteStatus = (typeof NOTE_STATUSES)[number];

/** A stored value that failed its schema. The note has the default instead, and the row is intact. */
export type UnreadableValue =
  | { type: 'field'; id: FieldName }
  | { type: 'finding'; id: ExamRegion }
  | { type: 'entry' | 'pendingEntry' | 'other'; id: string };

export interface NoteIdentity {
  id: string;
  patientNumber: number;
  /** Shared by the notes of one incident. Null for a single patient. */
  incidentId: string | null;
  createdAt: number;
  utcOffsetMinutes: number;
}

export interface NoteSummary
  extends
    NoteIdentity,
    Pick<
      Fields,
      | 'patientLabel'
      | 'age'
      | 'locationText'
      | 'chiefComplaint'
      | 'mechanism'
      | 'urgency'
      | 'outcome'
    > {
  status: NoteStatus;
  completedAt: number | null;
  /** The time of the latest vital set. */
  lastVitalsAt: number | null;
  /** 1 for a single patient. */
  incidentPatientCount: number;
  hasUnreadableValue: boolean;
}

/** Every instant is in epoch milliseconds and is displayed at `utcOffsetMinutes`. */
export interface Note extends NoteIdentity, FieldGroups, EntryLists {
  status: NoteStatus;
  updatedAt: number;
  completedAt: number | null;
  /** False while `details.incidentAt` still holds its default. */
  isIncidentTimeEntered: boolean;
  /** The time of the last edit after completion in format 1, which has no amendments. */
  unitemizedEditAt: number | null;
  exam: Exam;
  differentials: Differential[];
  amendments: Amendment[];
  pendingEntries: PendingEntry[];
  reportCheckpoints: ReportCheckpoint[];
  messageBatch: MessageBatch | null;
  /** The other notes of the incident, by patient number. */
  otherPatients: NoteSummary[];
  unreadableValues: UnreadableValue[];
}

export function createBlankNote(identity: NoteIdentity, fields: Partial<Fields> = {}): Note {
  return {
    ...identity,
    ...createFieldGroups({ incidentAt: identity.createdAt, ...fields }),
    status: 'Draft',
    updatedAt: identity.createdAt,
    completedAt: null,
    isIncidentTimeEntered: false,
    unitemizedEditAt: null,
    exam: createExam(() => BLANK_FINDING),
    differentials: [],
    vitalSets: [],
    interventions: [],
    historyEntries: [],
    amendments: [],
    pendingEntries: [],
    reportCheckpoints: [],
    messageBatch: null,
    otherPatients: [],
    unreadableValues: [],
  };
}

export function isEditedAfterCompletion(note: Note): boolean {
  return note.amendments.length > 0 || note.unitemizedEditAt !== null;
}
