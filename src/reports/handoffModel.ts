import type { Exam } from '../domain/exam';
import type { Note } from '../domain/note';
import type { UnsavedWork } from '../domain/pendingEntry';
import { hasContent } from '../domain/text';
import { createTimeFormat } from '../formatting/formatTime';
import type { VitalsNotation } from '../formatting/formatVitals';
import { strings } from '../i18n/en';

export interface HandoffInput {
  note: Note;
  unsavedWork: UnsavedWork;
  notation: VitalsNotation;
  now: number;
}

export interface HandoffField {
  label: string;
  value: string;
  /** A second statement under the value, with its own label. */
  detail?: string | null;
  /** The value is a statement that nothing was recorded. */
  isGap?: boolean;
}

export interface VitalsRow {
  /** Null unless the note spans days. */
  date: string | null;
  time: string;
  /** In the order of the table's headings. Null is a blank. */
  cells: (string | null)[];
  observations: HandoffField[];
}

/** The screen and the shared text are both rendered from a list of these. */
export type HandoffBlock =
  | { kind: 'notice'; message: string }
  | { kind: 'heading'; letter: string | null; title: string }
  | { kind: 'gap' }
  | { kind: 'fields'; fields: HandoffField[] }
  | { kind: 'vitals'; headings: string[]; rows: VitalsRow[] }
  | { kind: 'bodyFigure'; exam: Exam };

/** A blank value yields no field. */
export function createOptionalField(label: string, value: string | null): HandoffField[] {
  return value !== null && hasContent(value) ? [{ label, value }] : [];
}

/** A blank value yields "Not recorded", which a receiver cannot mistake for "None". */
export function createRequiredField(label: string, value: string | null): HandoffField[] {
  return value !== null && hasContent(value)
    ? [{ label, value }]
    : [{ label, value: strings.common.notRecorded, isGap: true }];
}

/** A default incident time is labeled as the start of a note. */
export function getIncidentTimeLabel(note: Note): string {
  const { handoff } = strings;
  if (note.isIncidentTimeEntered) return handoff.incident;
  return note.details.incidentAt === note.createdAt
    ? handoff.noteStarted
    : handoff.firstNoteStarted;
}

export interface EntryTimeFormat {
  formatDate(instant: number): string | null;
  formatTime(instant: number): string;
  /** The time, after the date if there is one. */
  formatInstant(instant: number): string;
}

/** Every time carries its date, unless all of the note's times are on the day of `reference`. */
export function createEntryTimeFormat(note: Note, reference: number): EntryTimeFormat {
  const { formatTime, formatShortDate, isSameDay } = createTimeFormat(
    note.utcOffsetMinutes,
    reference,
  );
  const instants = [
    note.details.incidentAt,
    note.subjective.onsetAt,
    note.evacuation.handoverAt,
    ...note.vitalSets.map(({ takenAt }) => takenAt),
    ...note.interventions.map(({ at }) => at),
  ];
  const hasDates = instants.some((instant) => instant !== null && !isSameDay(instant, reference));
  return {
    formatTime,
    formatDate: (instant) => (hasDates ? formatShortDate(instant) : null),
    formatInstant: (instant) =>
      hasDates ? `${formatShortDate(instant)} ${formatTime(instant)}` : formatTime(instant),
  };
}
