import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { listFilledDifferentials } from '../../domain/completion';
import { getFields, type FieldName } from '../../domain/fields';
import { hasContent } from '../../domain/text';
import type { RadioWording } from '../../i18n/en/radioWording';
import { formatFieldValue, type FieldValues } from '../fieldFormats';

/** The fields of the part 'summary' and of 'identity' are combined into phrases by their own builders. */
export type FieldPart = 'summary' | 'request' | 'identity' | 'incident' | 'history';

export type RadioFieldName = keyof RadioWording['fields'];

/** In reading order. */
const FIELD_PARTS: Record<RadioFieldName, FieldPart> = {
  providerName: 'summary',
  locationText: 'summary',
  outcome: 'summary',
  outcomeAt: 'summary',
  urgency: 'summary',
  mode: 'summary',
  destination: 'request',
  conditions: 'request',
  age: 'identity',
  sex: 'identity',
  weight: 'incident',
  chiefComplaint: 'incident',
  mechanism: 'incident',
  incidentAt: 'incident',
  onsetAt: 'incident',
  allergies: 'history',
  medications: 'history',
  history: 'history',
  symptoms: 'history',
  painScore: 'history',
  events: 'history',
  anticipated: 'history',
  reasons: 'history',
};

/** Why each other field is not on the radio. A new field must be listed here or above. */
const OMITTED_FIELDS: Record<Exclude<FieldName, RadioFieldName>, 'private' | 'fullNoteOnly'> = {
  patientLabel: 'private',
  emergencyContact: 'private',
  outcomeParty: 'private',
  positionFound: 'fullNoteOnly',
  lastIntake: 'fullNoteOnly',
  notes: 'fullNoteOnly',
  monitoring: 'fullNoteOnly',
};

const RADIO_FIELD_NAMES = Object.keys(FIELD_PARTS) as RadioFieldName[];

export function isRadioField(name: FieldName): name is RadioFieldName {
  return !(name in OMITTED_FIELDS);
}

/** As in the full note, but the incident time has a date only if it is on another day. */
export function formatRadioValue<Name extends RadioFieldName>(
  name: Name,
  value: FieldValues[Name],
  context: RadioContext,
): string {
  if (name === 'incidentAt') return context.formatInstant(Number(value));
  return formatFieldValue(name, value, context);
}

/** The field's value in `context.note`. Null if it is blank. */
export function formatField(name: RadioFieldName, context: RadioContext): string | null {
  const value = getFields(context.note)[name];
  const text = value === null ? '' : formatRadioValue(name, value, context);
  return hasContent(text) ? text : null;
}

function getFieldLabel(name: RadioFieldName, { note, wording }: RadioContext): string {
  // Until it is entered, incidentAt is the start of this note or of the incident's first note.
  if (name === 'incidentAt' && !note.isIncidentTimeEntered)
    return note.details.incidentAt === note.createdAt
      ? wording.noteStarted
      : wording.firstNoteStarted;
  return name === 'conditions' ? wording.conditionsLabel : wording.fields[name];
}

/** One statement per filled field of `names`. */
export function listFieldStatements(names: RadioFieldName[], context: RadioContext): Statement[] {
  const { note, wording } = context;
  return names.flatMap((name) => {
    const text = formatField(name, context);
    if (text === null) return [];
    const isHighPriority = name === 'chiefComplaint' && listFilledDifferentials(note).length === 0;
    return {
      heading: FIELD_PARTS[name] === 'history' ? wording.historyHeading : wording.patientHeading,
      label: getFieldLabel(name, context),
      subject: wording.fields[name],
      text,
      isHighPriority,
      isMovable: !isHighPriority,
    };
  });
}

export function listFieldNames(part: FieldPart): RadioFieldName[] {
  return RADIO_FIELD_NAMES.filter((name) => FIELD_PARTS[name] === part);
}
