import { listAmendments } from './amendments';
import { listFluidFields, listOngoingFields, listSectionEntries } from './entryFields';
import { listExamFields } from './examFields';
import { listSectionFields, type FieldSection } from './fieldFormats';
import {
  createFieldsBlock,
  createListBlocks,
  createOptionalField,
  createRequiredField,
  type HandoffBlock,
} from './handoffModel';
import { createReportFormat, type ReportFormat } from './reportFormat';
import {
  createPatientField,
  createPatientNumberField,
  createUtcOffsetField,
  formatIncidentPosition,
  listNoticeMessages,
} from './reportHeader';
import type { ReportInput } from './reportInput';
import { buildVitalsTable } from './vitalsTable';
import { listFilledDifferentials } from '../domain/completion';
import type { Note } from '../domain/note';
import { strings } from '../i18n/en';

const { amendments, handoff, sections } = strings;

/** The section's fields, followed by the timed entries that changed them. */
function buildFieldsAndEntries(
  section: FieldSection,
  note: Note,
  format: ReportFormat,
): HandoffBlock[] {
  return [
    ...createFieldsBlock(listSectionFields(section, note, format)),
    ...createListBlocks(listSectionEntries(section, note, format)),
  ];
}

function buildPatient(note: Note, format: ReportFormat): HandoffBlock {
  return {
    kind: 'patient',
    name: createPatientField(note),
    fields: [
      ...createOptionalField(
        handoff.incidentPatient,
        formatIncidentPosition(note, handoff.positionOf),
      ),
      ...listSectionFields('patient', note, format),
      createUtcOffsetField(note),
    ],
  };
}

function buildObjective(note: Note, format: ReportFormat): HandoffBlock[] {
  return [
    ...(note.vitalSets.length > 0
      ? [buildVitalsTable(note.vitalSets, format)]
      : createFieldsBlock(createRequiredField(sections.vitals, null))),
    { kind: 'bodyFigure', exam: note.exam },
    ...createListBlocks(listExamFields(note, format)),
  ];
}

function buildAssessment(note: Note, format: ReportFormat): HandoffBlock[] {
  const problemFields = listFilledDifferentials(note).map(({ text }, index) => ({
    label: handoff.problem(index + 1),
    value: text,
  }));
  return [...createListBlocks(problemFields), ...buildFieldsAndEntries('assessment', note, format)];
}

function buildPlan(note: Note, format: ReportFormat): HandoffBlock[] {
  return createListBlocks([
    ...listSectionEntries('plan', note, format),
    ...listFluidFields(note, format),
    ...listSectionFields('plan', note, format),
  ]);
}

function buildRecord(note: Note, format: ReportFormat): HandoffBlock[] {
  const { completedAt, reportCheckpoints } = note;
  const reportTimes = reportCheckpoints.map(({ at }) => format.formatInstant(at));
  return [
    { kind: 'heading', letter: null, title: handoff.record },
    ...buildFieldsAndEntries('record', note, format),
    ...createFieldsBlock([
      ...createPatientNumberField(note),
      ...createOptionalField(handoff.reportsGiven, reportTimes.join(', ')),
      { label: handoff.status, value: strings.statuses[note.status] },
      ...createOptionalField(
        handoff.completed,
        completedAt === null ? null : format.formatFullDateAndTime(completedAt),
      ),
    ]),
  ];
}

function buildAmendments(note: Note, format: ReportFormat): HandoffBlock[] {
  const fields = listAmendments(note, format).map(({ at, summary, details }) => ({
    label: `${amendments.amended} ${format.formatFullDateAndTime(at)}`,
    value: summary,
    details,
  }));
  if (fields.length === 0) return [];
  return [{ kind: 'heading', letter: null, title: amendments.title }, ...createListBlocks(fields)];
}

/** A section with no content keeps its heading, so that every note has the same structure. */
function buildSection(
  name: keyof typeof handoff.sectionLetters,
  blocks: HandoffBlock[],
): HandoffBlock[] {
  const heading: HandoffBlock = {
    kind: 'heading',
    letter: handoff.sectionLetters[name],
    title: name === 'objective' ? handoff.objective : sections[name],
  };
  return blocks.length > 0 ? [heading, ...blocks] : [heading, { kind: 'emptySection' }];
}

/** Every entered value of the note, in SOAP order. */
export function buildFullNote(input: ReportInput): HandoffBlock[] {
  const { note } = input;
  const format = createReportFormat(input);
  return [
    ...listNoticeMessages(input, format).map((message) => ({ kind: 'notice', message }) as const),
    buildPatient(note, format),
    ...listOngoingFields(input, format).map((field) => ({ kind: 'ongoing', field }) as const),
    ...buildFieldsAndEntries('incident', note, format),
    ...buildSection('subjective', buildFieldsAndEntries('subjective', note, format)),
    ...buildSection('objective', buildObjective(note, format)),
    ...buildSection('assessment', buildAssessment(note, format)),
    ...buildSection('plan', buildPlan(note, format)),
    ...buildSection('evacuation', buildFieldsAndEntries('evacuation', note, format)),
    ...buildRecord(note, format),
    ...buildAmendments(note, format),
  ];
}
