import type { NoteSummary } from '../domain/note';
import { formatEvacuationStatus } from '../formatting/formatEvacuation';
import {
  formatPatientNumberTag,
  formatPatientTitle,
  formatUniquePatientTitle,
} from '../formatting/formatPatient';
import {
  createTimeFormat,
  formatElapsed,
  formatTimeAgo,
  formatUtcOffset,
} from '../formatting/formatTime';
import { strings } from '../i18n/en';

const { noteList } = strings;

interface RowContext {
  now: number;
  deviceUtcOffsetMinutes: number;
  hasFailedSave: boolean;
}

export interface NoteRowText {
  title: string;
  numberTag: string | null;
  /** `title` with `numberTag`. */
  uniqueTitle: string;
  complaint: string;
  /** The outcome and the urgency. Null for a Complete note. */
  evacuation: string | null;
  /** "6 min ago" or "No vitals yet". Null for a Complete note. */
  vitalsAge: string | null;
  /** "Today 13:08 · 1 h 44 min" */
  times: string;
  warnings: string[];
  accessibleName: string;
}

function formatTimes(note: NoteSummary, { now, deviceUtcOffsetMinutes }: RowContext): string {
  const { createdAt, completedAt, utcOffsetMinutes } = note;
  const startTime = createTimeFormat(utcOffsetMinutes, now).formatDayAndTime(createdAt);
  const offset =
    deviceUtcOffsetMinutes === utcOffsetMinutes ? '' : ` ${formatUtcOffset(utcOffsetMinutes)}`;
  return `${startTime}${offset} · ${formatElapsed(createdAt, completedAt ?? now)}`;
}

export function describeNoteRow(note: NoteSummary, context: RowContext): NoteRowText {
  const isDraft = note.status === 'Draft';
  const uniqueTitle = formatUniquePatientTitle(note, note.patientNumber);
  const complaint = note.chiefComplaint.trim() || noteList.noComplaint;
  const evacuation = isDraft ? formatEvacuationStatus(note) : null;
  const timeAgo = note.lastVitalsAt === null ? null : formatTimeAgo(note.lastVitalsAt, context.now);
  const spokenVitalsAge = timeAgo === null ? noteList.noVitals : noteList.lastVitals(timeAgo);
  const times = formatTimes(note, context);
  const warnings: string[] = [];
  if (context.hasFailedSave) warnings.push(noteList.hasUnsavedChange);
  if (note.hasUnreadableValue) warnings.push(noteList.hasUnreadableValue);

  return {
    title: formatPatientTitle(note, note.patientNumber),
    numberTag: formatPatientNumberTag(note.patientLabel, note.patientNumber),
    uniqueTitle,
    complaint,
    evacuation,
    vitalsAge: isDraft ? (timeAgo ?? noteList.noVitals) : null,
    times,
    warnings,
    accessibleName: [
      uniqueTitle,
      strings.statuses[note.status],
      complaint,
      evacuation,
      isDraft && spokenVitalsAge,
      times,
      ...warnings,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
