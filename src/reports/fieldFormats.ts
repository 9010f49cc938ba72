import { createOptionalField, createRequiredField, type HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import { getFields, type FieldName, type Fields } from '../domain/fields';
import type { Note } from '../domain/note';
import { formatQuantity } from '../formatting/formatPatient';
import { strings } from '../i18n/en';

const { evacuation, handoff } = strings;

/** The parts of the full note that hold single-valued fields. */
export type FieldSection =
  'patient' | 'incident' | 'subjective' | 'assessment' | 'plan' | 'evacuation' | 'record';

export type FieldValues = { [Name in FieldName]: NonNullable<Fields[Name]> };

interface FieldFormat<Value> {
  /** Null for a field that the report prints in a form of its own. */
  section: FieldSection | null;
  formatValue(value: Value, format: ReportFormat): string;
  /** Replaces the label of the form. */
  getLabel?(note: Note): string;
  /** A blank prints "Not recorded". */
  isRequired?: boolean;
}

function formatTimeValue(instant: number, { formatInstant }: ReportFormat): string {
  return formatInstant(instant);
}

/** A default incident time is labeled as the start of a note. */
export function getIncidentTimeLabel(note: Note): string {
  if (note.isIncidentTimeEntered) return handoff.incident;
  return note.details.incidentAt === note.createdAt
    ? handoff.noteStarted
    : handoff.firstNoteStarted;
}

function getLocationLabel({ historyEntries }: Note): string {
  const wasMoved = historyEntries.some(({ kind }) => kind === 'move');
  return wasMoved ? handoff.incidentLocation : strings.fields.locationText;
}

function getProviderLabel({ historyEntries }: Note): string {
  const hasChanged = historyEntries.some(({ kind }) => kind === 'providerChange');
  return hasChanged ? handoff.firstProvider : strings.fields.providerName;
}

/** In print order. */
const FIELD_FORMATS: { [Name in FieldName]: FieldFormat<FieldValues[Name]> } = {
  patientLabel: { section: null, formatValue: String },
  age: { section: 'patient', formatValue: formatQuantity },
  sex: { section: 'patient', formatValue: (sex) => strings.patient.sexes[sex] },
  weight: { section: 'patient', formatValue: formatQuantity },
  incidentAt: {
    section: 'patient',
    formatValue: (instant, format) => format.formatFullDateAndTime(instant),
    getLabel: getIncidentTimeLabel,
  },
  locationText: { section: 'incident', formatValue: String, getLabel: getLocationLabel },
  emergencyContact: { section: 'incident', formatValue: String },
  chiefComplaint: { section: 'subjective', formatValue: String, isRequired: true },
  mechanism: { section: 'subjective', formatValue: String, isRequired: true },
  positionFound: { section: 'subjective', formatValue: String },
  onsetAt: { section: 'subjective', formatValue: formatTimeValue },
  painScore: {
    section: 'subjective',
    formatValue: strings.observations.painOutOfTen,
    getLabel: () => strings.metrics.names.painScore,
  },
  symptoms: { section: 'subjective', formatValue: String },
  allergies: { section: 'subjective', formatValue: String, isRequired: true },
  medications: { section: 'subjective', formatValue: String, isRequired: true },
  history: { section: 'subjective', formatValue: String },
  lastIntake: { section: 'subjective', formatValue: String },
  events: { section: 'subjective', formatValue: String },
  notes: { section: 'subjective', formatValue: String },
  anticipated: { section: 'assessment', formatValue: String },
  monitoring: { section: 'plan', formatValue: String },
  outcome: { section: 'evacuation', formatValue: (outcome) => evacuation.outcomes[outcome] },
  outcomeAt: { section: 'evacuation', formatValue: formatTimeValue },
  outcomeParty: { section: 'evacuation', formatValue: String },
  urgency: {
    section: 'evacuation',
    formatValue: (urgency) => evacuation.urgencies[urgency],
    isRequired: true,
  },
  mode: { section: 'evacuation', formatValue: (mode) => evacuation.modes[mode] },
  reasons: { section: 'evacuation', formatValue: String, getLabel: () => handoff.reasons },
  conditions: { section: 'evacuation', formatValue: String },
  destination: { section: 'evacuation', formatValue: String },
  providerName: {
    section: 'record',
    formatValue: String,
    getLabel: getProviderLabel,
    isRequired: true,
  },
};

const PRINT_ORDER = Object.keys(FIELD_FORMATS) as FieldName[];

export function getFieldLabel(name: FieldName, note: Note): string {
  return FIELD_FORMATS[name].getLabel?.(note) ?? strings.fields[name];
}

export function formatFieldValue<Name extends FieldName>(
  name: Name,
  value: FieldValues[Name],
  format: ReportFormat,
): string {
  return FIELD_FORMATS[name].formatValue(value, format);
}

export function listSectionFields(
  section: FieldSection,
  note: Note,
  format: ReportFormat,
): HandoffField[] {
  const fields = getFields(note);
  return PRINT_ORDER.filter((name) => FIELD_FORMATS[name].section === section).flatMap((name) => {
    const value = fields[name];
    const createField = FIELD_FORMATS[name].isRequired ? createRequiredField : createOptionalField;
    return createField(
      getFieldLabel(name, note),
      value === null ? null : formatFieldValue(name, value, format),
    );
  });
}
