import type { RadioContext, Statement } from './statement';
import { listFilledDifferentials } from '../../domain/completion';
import { getFields, type FieldName, type Fields } from '../../domain/fields';
import { hasContent } from '../../domain/text';
import { formatQuantity } from '../../formatting/formatPatient';
import { strings } from '../../i18n/en';
import type { RadioWording } from '../../i18n/en/radioWording';

const { evacuation, observations } = strings;

/** The fields of the part 'lead' and of 'identity' are combined into phrases by their own builders. */
export type FieldPart = 'lead' | 'request' | 'identity' | 'incident' | 'history';

export type RadioFieldName = keyof RadioWording['fields'];

type FieldValues = { [Name in FieldName]: NonNullable<Fields[Name]> };

interface RadioField<Value> {
  part: FieldPart;
  formatValue(value: Value, context: RadioContext): string;
}

function formatTime(instant: number, { formatInstant }: RadioContext): string {
  return formatInstant(instant);
}

/** In reading order. */
const RADIO_FIELDS: { [Name in RadioFieldName]: RadioField<FieldValues[Name]> } = {
  providerName: { part: 'lead', formatValue: String },
  locationText: { part: 'lead', formatValue: String },
  outcome: { part: 'lead', formatValue: (outcome) => evacuation.outcomes[outcome] },
  outcomeAt: { part: 'lead', formatValue: formatTime },
  urgency: { part: 'lead', formatValue: (urgency) => evacuation.urgencies[urgency] },
  mode: { part: 'lead', formatValue: (mode) => evacuation.modes[mode] },
  destination: { part: 'request', formatValue: String },
  conditions: { part: 'request', formatValue: String },
  age: { part: 'identity', formatValue: formatQuantity },
  sex: { part: 'identity', formatValue: (sex, { wording }) => wording.sexes[sex] },
  weight: { part: 'incident', formatValue: formatQuantity },
  chiefComplaint: { part: 'incident', formatValue: String },
  mechanism: { part: 'incident', formatValue: String },
  incidentAt: { part: 'incident', formatValue: formatTime },
  onsetAt: { part: 'incident', formatValue: formatTime },
  allergies: { part: 'history', formatValue: String },
  medications: { part: 'history', formatValue: String },
  history: { part: 'history', formatValue: String },
  symptoms: { part: 'history', formatValue: String },
  painScore: { part: 'history', formatValue: observations.painOutOfTen },
  events: { part: 'history', formatValue: String },
  anticipated: { part: 'history', formatValue: String },
  reasons: { part: 'history', formatValue: String },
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

const RADIO_FIELD_NAMES = Object.keys(RADIO_FIELDS) as RadioFieldName[];

export function isRadioField(name: FieldName): name is RadioFieldName {
  return !(name in OMITTED_FIELDS);
}

function getFieldPart(name: RadioFieldName): FieldPart {
  return RADIO_FIELDS[name].part;
}

export function formatFieldValue<Name extends RadioFieldName>(
  name: Name,
  value: FieldValues[Name],
  context: RadioContext,
): string {
  return RADIO_FIELDS[name].formatValue(value, context);
}

/** The field's value in `context.note`. Null if it is blank. */
export function formatField(name: RadioFieldName, context: RadioContext): string | null {
  const value = getFields(context.note)[name];
  const text = value === null ? '' : formatFieldValue(name, value, context);
  return hasContent(text) ? text : null;
}

/** One statement per filled field of `names`. */
export function listFieldStatements(names: RadioFieldName[], context: RadioContext): Statement[] {
  const { note, wording } = context;
  return names.flatMap((name) => {
    const text = formatField(name, context);
    if (text === null) return [];
    // Until it is entered, incidentAt is the time at which recording started.
    const isDefaultTime = name === 'incidentAt' && !note.isIncidentTimeEntered;
    const isKey = name === 'chiefComplaint' && listFilledDifferentials(note).length === 0;
    return {
      heading: getFieldPart(name) === 'history' ? wording.historyHeading : wording.patientHeading,
      label: isDefaultTime ? wording.noteStarted : wording.fields[name],
      text,
      isKey,
      isMovable: !isKey,
    };
  });
}

export function listFieldNames(part: FieldPart): RadioFieldName[] {
  return RADIO_FIELD_NAMES.filter((name) => getFieldPart(name) === part);
}
