import {
  createEntryTimeFormat,
  createOptionalField,
  createRequiredField,
  getIncidentTimeLabel,
  type EntryTimeFormat,
  type HandoffField,
  type HandoffInput,
} from './handoffModel';
import { listMissingMetrics, selectLatestSigns } from './latestSigns';
import { createInterventionField, listFindingFields } from './noteFields';
import {
  countExaminedRegions,
  listRegionsInState,
  type Exam,
  type ExamState,
} from '../domain/exam';
import type { Note } from '../domain/note';
import { hasContent } from '../domain/text';
import type { VitalSet } from '../domain/vitalSet';
import { formatRegionsInState } from '../formatting/formatExam';
import { formatQuantity } from '../formatting/formatPatient';
import { formatLabeledText, joinSentences } from '../formatting/formatText';
import { formatUtcOffset } from '../formatting/formatTime';
import { describeUnsavedWork } from '../formatting/formatUnsavedWork';
import { describePain, describeVitalSet, type VitalsNotation } from '../formatting/formatVitals';
import { strings } from '../i18n/en';

const { fields, radio, handoff } = strings;
const { notRecorded } = strings.common;

function describePatient({ details: { age, sex, weight } }: Note): string | null {
  if (!age && !sex && !weight) return null;
  const parts = [
    age ? formatQuantity(age) : `${fields.age} ${notRecorded.toLowerCase()}`,
    (sex ? strings.patient.sexes[sex] : `${fields.sex} ${notRecorded}`).toLowerCase(),
    weight && formatQuantity(weight),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeTime(note: Note, times: EntryTimeFormat): string {
  const { onsetAt } = note.subjective;
  return joinSentences([
    `${getIncidentTimeLabel(note)} ${times.formatInstant(note.details.incidentAt)} (${formatUtcOffset(note.utcOffsetMinutes)})`,
    onsetAt === null ? null : `${fields.onsetAt} ${times.formatInstant(onsetAt)}`,
  ]);
}

function describeComplaint({ subjective: { chiefComplaint, painScore } }: Note): string {
  if (painScore === null) return chiefComplaint;
  return joinSentences([
    hasContent(chiefComplaint) ? chiefComplaint : notRecorded,
    describePain(painScore),
  ]);
}

function nameRegions(exam: Exam, state: ExamState): string {
  return `${strings.exam.states[state]}: ${formatRegionsInState(exam, state).toLowerCase()}`;
}

/** Where both groups exist, the smaller is named, so that the state of every region follows. */
function describeRemainingRegions(exam: Exam): string[] {
  const noFindingsCount = listRegionsInState(exam, 'NoFindings').length;
  const unexaminedCount = listRegionsInState(exam, 'NotExamined').length;
  if (noFindingsCount === 0)
    return unexaminedCount === 0 ? [] : [radio.notExamined(unexaminedCount)];
  if (unexaminedCount === 0) return [radio.noFindings(noFindingsCount)];
  return unexaminedCount <= noFindingsCount
    ? [radio.noFindings(noFindingsCount), nameRegions(exam, 'NotExamined')]
    : [nameRegions(exam, 'NoFindings'), radio.notExamined(unexaminedCount)];
}

function describeFindings(exam: Exam): string | null {
  if (countExaminedRegions(exam) === 0) return null;
  return joinSentences([
    ...listFindingFields(exam).map(({ label, value }) => `${label}: ${value}`),
    ...describeRemainingRegions(exam),
  ]);
}

function listMissingSignNames(vitalSets: VitalSet[], notation: VitalsNotation): string[] {
  const { shortNames, bloodPressure } = strings.metrics;
  const missingMetrics = listMissingMetrics(vitalSets);
  const isPressureMissing = missingMetrics.includes('sbp') && missingMetrics.includes('dbp');
  const names = {
    ...shortNames,
    spo2: notation.spo2Name,
    ...(isPressureMissing ? { sbp: bloodPressure, dbp: bloodPressure } : {}),
  };
  return [...new Set(missingMetrics.map((metric) => names[metric]))];
}

function listSignFields(
  { vitalSets }: Note,
  times: EntryTimeFormat,
  notation: VitalsNotation,
): HandoffField[] {
  if (vitalSets.length === 0) return createRequiredField(radio.signs, null);
  const missingNames = listMissingSignNames(vitalSets, notation);
  return [
    ...selectLatestSigns(vitalSets).map((vitalSet) => ({
      label: radio.signsAt(times.formatInstant(vitalSet.takenAt)),
      value: describeVitalSet(vitalSet, notation),
    })),
    ...(missingNames.length > 0 ? createRequiredField(missingNames.join(', '), null) : []),
  ];
}

function listTreatmentFields({ interventions }: Note, times: EntryTimeFormat): HandoffField[] {
  if (interventions.length === 0) return createRequiredField(radio.treatment, null);
  return interventions.map((intervention) =>
    createInterventionField(radio.treatmentAt(times.formatInstant(intervention.at)), intervention),
  );
}

/** Undecided is the initial mode, so it alone is not a decision. */
function describeEvacuation({
  evacuation: { urgency, mode, destination, reasons },
}: Note): string | null {
  if (urgency === null && mode === 'Undecided' && !hasContent(destination + reasons)) return null;
  const { urgencies, modes } = strings.evacuation;
  return joinSentences([
    // "None" and a gap need their subject. The other urgencies read alone.
    urgency && urgency !== 'None'
      ? urgencies[urgency]
      : `${fields.urgency} ${(urgency ? urgencies[urgency] : notRecorded).toLowerCase()}`,
    `${fields.mode} ${modes[mode].toLowerCase()}`,
    formatLabeledText(fields.destination, destination),
    formatLabeledText(radio.reasons, reasons),
  ]);
}

/** Location, then ATMIST, allergies and evacuation. The label is omitted: a radio is not private. */
export function buildRadioScript({
  note,
  unsavedWork,
  notation,
  now,
}: HandoffInput): HandoffField[] {
  const times = createEntryTimeFormat(note, now);
  const remarks = [
    note.status === 'Draft' ? strings.statuses.Draft : null,
    ...describeUnsavedWork(unsavedWork),
  ];
  return [
    ...createRequiredField(fields.locationText, note.details.locationText),
    ...createRequiredField(radio.ageAndSex, describePatient(note)),
    { label: radio.time, value: describeTime(note, times) },
    ...createRequiredField(fields.mechanism, note.subjective.mechanism),
    ...createRequiredField(radio.complaint, describeComplaint(note)),
    ...createRequiredField(radio.findings, describeFindings(note.exam)),
    ...listSignFields(note, times, notation),
    ...listTreatmentFields(note, times),
    ...createRequiredField(fields.allergies, note.subjective.allergies),
    ...createRequiredField(strings.sections.evacuation, describeEvacuation(note)),
    ...createOptionalField(handoff.noteStatus, joinSentences(remarks)),
  ];
}

export function formatRadioText(script: HandoffField[]): string {
  return joinSentences(
    script.flatMap(({ label, value, detail }) => [`${label}: ${value}`, detail ?? null]),
  );
}
