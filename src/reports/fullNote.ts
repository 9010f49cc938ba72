import {
  createEntryTimeFormat,
  createOptionalField,
  createRequiredField,
  getIncidentTimeLabel,
  type EntryTimeFormat,
  type HandoffBlock,
  type HandoffField,
  type HandoffInput,
} from './handoffModel';
import { createInterventionField, listFindingFields } from './noteFields';
import { listFilledDifferentials } from '../domain/completion';
import { type Exam, type ExamState } from '../domain/exam';
import { SAMPLE_HISTORY_FIELDS, type Note } from '../domain/note';
import { hasContent } from '../domain/text';
import { formatRegionsInState } from '../formatting/formatExam';
import { formatPatientLabel, formatQuantity } from '../formatting/formatPatient';
import { createTimeFormat, formatUtcOffset } from '../formatting/formatTime';
import { describeUnsavedWork } from '../formatting/formatUnsavedWork';
import {
  describeObservations,
  listTableCells,
  listTableHeadings,
  type VitalsNotation,
} from '../formatting/formatVitals';
import { strings } from '../i18n/en';

const { fields, handoff, sections } = strings;

function createFieldsBlock(...fieldLists: HandoffField[][]): HandoffBlock[] {
  const blockFields = fieldLists.flat();
  return blockFields.length > 0 ? [{ kind: 'fields', fields: blockFields }] : [];
}

function createHeading(name: keyof typeof handoff.sectionLetters): HandoffBlock {
  return {
    kind: 'heading',
    letter: handoff.sectionLetters[name],
    title: name === 'objective' ? handoff.objective : sections[name],
  };
}

function createDateTimeField(note: Note, label: string, instant: number | null): HandoffField[] {
  if (instant === null) return [];
  const { formatFullDate, formatTime } = createTimeFormat(note.utcOffsetMinutes, instant);
  return [{ label, value: `${formatFullDate(instant)}, ${formatTime(instant)}` }];
}

function buildPatient(note: Note): HandoffBlock[] {
  const { patientLabel, age, sex, weight, emergencyContact, incidentAt, locationText } =
    note.details;
  return createFieldsBlock(
    [{ label: handoff.patient, value: formatPatientLabel(patientLabel, note.patientNumber) }],
    createOptionalField(fields.age, age && formatQuantity(age)),
    createOptionalField(fields.sex, sex && strings.patient.sexes[sex]),
    createOptionalField(fields.weight, weight && formatQuantity(weight)),
    createDateTimeField(note, getIncidentTimeLabel(note), incidentAt),
    [{ label: handoff.utcOffset, value: formatUtcOffset(note.utcOffsetMinutes) }],
    createOptionalField(fields.locationText, locationText),
    createOptionalField(fields.emergencyContact, emergencyContact),
  );
}

function buildSubjective({ subjective }: Note, times: EntryTimeFormat): HandoffBlock[] {
  const { chiefComplaint, mechanism, onsetAt, painScore, notes } = subjective;
  return createFieldsBlock(
    createRequiredField(fields.chiefComplaint, chiefComplaint),
    createRequiredField(fields.mechanism, mechanism),
    createOptionalField(fields.onsetAt, onsetAt === null ? null : times.formatInstant(onsetAt)),
    createOptionalField(
      strings.observations.pain,
      painScore === null ? null : strings.observations.painOutOfTen(painScore),
    ),
    ...SAMPLE_HISTORY_FIELDS.map((name) => {
      const createField =
        name === 'allergies' || name === 'medications' ? createRequiredField : createOptionalField;
      return createField(fields[name], subjective[name]);
    }),
    createOptionalField(fields.notes, notes),
  );
}

function buildVitals(
  { vitalSets }: Note,
  times: EntryTimeFormat,
  notation: VitalsNotation,
): HandoffBlock[] {
  if (vitalSets.length === 0) return createFieldsBlock(createRequiredField(sections.vitals, null));
  const rows = vitalSets.map((vitalSet) => ({
    date: times.formatDate(vitalSet.takenAt),
    time: times.formatTime(vitalSet.takenAt),
    cells: listTableCells(vitalSet, notation),
    observations: createOptionalField(
      handoff.setAt(times.formatInstant(vitalSet.takenAt)),
      describeObservations(vitalSet),
    ),
  }));
  return [{ kind: 'vitals', headings: listTableHeadings(notation), rows }];
}

function buildExam(exam: Exam): HandoffBlock[] {
  const listRegions = (state: ExamState): HandoffField[] =>
    createOptionalField(strings.exam.states[state], formatRegionsInState(exam, state));
  return [
    { kind: 'bodyFigure', exam },
    ...createFieldsBlock(
      listFindingFields(exam),
      listRegions('NoFindings'),
      listRegions('NotExamined'),
    ),
  ];
}

function buildAssessment(note: Note): HandoffBlock[] {
  return createFieldsBlock(
    listFilledDifferentials(note).map(({ text }, index) => ({
      label: handoff.problem(index + 1),
      value: text,
    })),
    createOptionalField(fields.anticipated, note.assessment.anticipated),
  );
}

/** One block per intervention, so that a long log is virtualized. */
function buildPlan({ interventions, plan }: Note, times: EntryTimeFormat): HandoffBlock[] {
  return [
    ...interventions.flatMap((intervention) =>
      createFieldsBlock([
        createInterventionField(
          handoff.interventionAt(times.formatInstant(intervention.at)),
          intervention,
        ),
      ]),
    ),
    ...createFieldsBlock(createOptionalField(fields.monitoring, plan.monitoring)),
  ];
}

function buildEvacuation({ evacuation }: Note, times: EntryTimeFormat): HandoffBlock[] {
  const { urgency, mode, handoverAt } = evacuation;
  return createFieldsBlock(
    createRequiredField(fields.urgency, urgency && strings.evacuation.urgencies[urgency]),
    [{ label: fields.mode, value: strings.evacuation.modes[mode] }],
    createOptionalField(handoff.reasons, evacuation.reasons),
    createOptionalField(fields.conditions, evacuation.conditions),
    createOptionalField(fields.destination, evacuation.destination),
    createOptionalField(fields.handoverTo, evacuation.handoverTo),
    createOptionalField(
      fields.handoverAt,
      handoverAt === null ? null : times.formatInstant(handoverAt),
    ),
  );
}

function buildRecord(note: Note): HandoffBlock[] {
  return createFieldsBlock(
    createOptionalField(fields.providerName, note.details.providerName),
    // Short messages identify the patient by this number.
    createOptionalField(
      handoff.patientNumber,
      hasContent(note.details.patientLabel) ? String(note.patientNumber) : null,
    ),
    [{ label: handoff.status, value: strings.statuses[note.status] }],
    createDateTimeField(note, handoff.completed, note.completedAt),
  );
}

function buildNotices({ note, unsavedWork, now }: HandoffInput): HandoffBlock[] {
  const { formatFullDate, formatTime } = createTimeFormat(note.utcOffsetMinutes, now);
  const messages = describeUnsavedWork(unsavedWork);
  if (note.status === 'Draft') messages.unshift(handoff.draftNotice);
  if (note.isEditedAfterCompletion) {
    messages.unshift(
      strings.overview.editedAt(`${formatFullDate(note.updatedAt)}, ${formatTime(note.updatedAt)}`),
    );
  }
  return messages.map((message) => ({ kind: 'notice', message }));
}

/** A section with no content keeps its heading, so that every note has the same structure. */
function buildSection(
  name: keyof typeof handoff.sectionLetters,
  blocks: HandoffBlock[],
): HandoffBlock[] {
  const heading = createHeading(name);
  return blocks.length > 0 ? [heading, ...blocks] : [heading, { kind: 'gap' }];
}

/** Every entered value of the note, in SOAP order. */
export function buildFullNote(input: HandoffInput): HandoffBlock[] {
  const { note, notation } = input;
  const times = createEntryTimeFormat(note, note.details.incidentAt);
  return [
    ...buildNotices(input),
    ...buildPatient(note),
    ...buildSection('subjective', buildSubjective(note, times)),
    ...buildSection('objective', [...buildVitals(note, times, notation), ...buildExam(note.exam)]),
    ...buildSection('assessment', buildAssessment(note)),
    ...buildSection('plan', buildPlan(note, times)),
    ...buildSection('evacuation', buildEvacuation(note, times)),
    { kind: 'heading', letter: null, title: handoff.record },
    ...buildRecord(note),
  ];
}
