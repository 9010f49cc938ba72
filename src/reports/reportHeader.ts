import { createOptionalField, type HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import type { ReportInput } from './reportInput';
import type { Note } from '../domain/note';
import { hasContent } from '../domain/text';
import { formatPatientLabel } from '../formatting/formatPatient';
import { formatUtcOffset } from '../formatting/formatTime';
import { listNoteNotices } from '../formatting/noteNotices';
import { strings } from '../i18n/en';

// The statements that the full note and the timeline share.

const { handoff } = strings;

export function listNoticeMessages(input: ReportInput, format: ReportFormat): string[] {
  return [
    ...(input.note.status === 'Draft' ? [handoff.draftNotice] : []),
    ...listNoteNotices(input, format.formatFullDateAndTime).map(({ message }) => message),
  ];
}

export function createPatientField({ details, patientNumber }: Note): HandoffField {
  return { label: handoff.patient, value: formatPatientLabel(details.patientLabel, patientNumber) };
}

/** Radio reports identify the patient by this number. An unlabeled note already states it. */
export function createPatientNumberField({ details, patientNumber }: Note): HandoffField[] {
  const value = hasContent(details.patientLabel) ? String(patientNumber) : null;
  return createOptionalField(handoff.patientNumber, value);
}

export function createUtcOffsetField({ utcOffsetMinutes }: Note): HandoffField {
  return { label: handoff.utcOffset, value: formatUtcOffset(utcOffsetMinutes) };
}

/** "2 of 3", by patient number. Null for a single patient. */
export function formatIncidentPosition(
  { otherPatients, patientNumber }: Note,
  formatPosition: (position: number, total: number) => string,
): string | null {
  if (otherPatients.length === 0) return null;
  const earlierCount = otherPatients.filter((other) => other.patientNumber < patientNumber).length;
  return formatPosition(earlierCount + 1, otherPatients.length + 1);
}
