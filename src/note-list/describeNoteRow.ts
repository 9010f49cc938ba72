import type { NoteSummary } from '../domain/note';
import { formatEvacuationStatus, formatRowUrgency } from '../formatting/formatEvacuation';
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
  /** Null for a Complete note. `vitalsAge` is "6 min ago" or "No vitals yet". */
  draftStatus: { outcome: string | null; urgency: string | null; vitalsAge: string } | null;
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
  const timeAgo = note.lastVitalsAt === null ? null : formatTimeAgo(note.lastVitalsAt, context.now);
  const spokenVitalsAge = timeAgo === null ? noteList.noVitals : noteList.lastVitals(timeAgo);
  const draftStatus = {
    outcome: note.outcome && strings.evacuation.outcomes[note.outcome],
    urgency: note.urgency && formatRowUrgency(note.urgency),
    vitalsAge: timeAgo ?? noteList.noVitals,
  };
  const times = formatTimes(note, context);
  const warnings: string[] = [];
  if (context.hasFailedSave) warnings.push(noteList.hasUnsavedChange);
  if (note.hasUnreadableValue) warnings.push(noteList.hasUnreadableValue);

  return {
    title: formatPatientTitle(note, note.patientNumber),
    numberTag: formatPatientNumberTag(note.patientLabel, note.patientNumber),
    uniqueTitle,
    complaint,
    draftStatus: isDraft ? draftStatus : null,
    times,
    warnings,
    accessibleName: [
      uniqueTitle,
      strings.statuses[note.status],
      complaint,
      ...(isDraft ? [formatEvacuationStatus(note), spokenVitalsAge] : []),
      times,
      ...warnings,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
