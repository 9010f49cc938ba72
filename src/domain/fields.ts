import * as v from 'valibot';

import { AGE_UNITS, createQuantitySchema, WEIGHT_UNITS } from './quantity';
import { INSTANT_SCHEMA } from './time';

export const SEXES = ['Female', 'Male', 'Other'] as const;
export const PAIN_SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export const URGENCIES = ['None', 'NonUrgent', 'Urgent', 'Emergent'] as const;
export const EVACUATION_MODES = [
  'WalkOut',
  'CarryOut',
  'Vehicle',
  'Air',
  'Boat',
  'Undecided',
] as const;
export const OUTCOMES = ['HandedOver', 'Released', 'Declined', 'Died'] as const;

export type Urgency = (typeof URGENCIES)[number];
export type EvacuationMode = (typeof EVACUATION_MODES)[number];
export type Outcome = (typeof OUTCOMES)[number];

// The second argument of each schema is the value in a new note, and replaces an unreadable one.
const TEXT = v.optional(v.string(), '');
const TIME = v.optional(v.nullable(INSTANT_SCHEMA), null);

function createOptionalSchema<Value>(
  schema: v.GenericSchema<Value>,
): v.OptionalSchema<v.GenericSchema<Value | null>, null> {
  return v.optional(v.nullable(schema), null);
}

/** The single-valued fields of a note. Each group is one database row, and names are unique. */
const GROUP_SCHEMAS = {
  details: v.object({
    patientLabel: TEXT,
    age: createOptionalSchema(createQuantitySchema(AGE_UNITS)),
    sex: createOptionalSchema(v.picklist(SEXES)),
    weight: createOptionalSchema(createQuantitySchema(WEIGHT_UNITS)),
    emergencyContact: TEXT,
    incidentAt: v.optional(INSTANT_SCHEMA, 0),
    /** Where the incident happened. `getCurrentLocation` includes later moves. */
    locationText: TEXT,
    /** The first provider. `getCurrentProvider` includes later changes. */
    providerName: TEXT,
  }),
  subjective: v.object({
    chiefComplaint: TEXT,
    mechanism: TEXT,
    positionFound: TEXT,
    onsetAt: TIME,
    symptoms: TEXT,
    allergies: TEXT,
    medications: TEXT,
    history: TEXT,
    lastIntake: TEXT,
    events: TEXT,
    painScore: createOptionalSchema(v.picklist(PAIN_SCORES)),
    notes: TEXT,
  }),
  assessment: v.object({ anticipated: TEXT }),
  plan: v.object({ monitoring: TEXT }),
  evacuation: v.object({
    urgency: createOptionalSchema(v.picklist(URGENCIES)),
    mode: v.optional(v.picklist(EVACUATION_MODES), 'Undecided'),
    reasons: TEXT,
    conditions: TEXT,
    destination: TEXT,
    outcome: createOptionalSchema(v.picklist(OUTCOMES)),
    outcomeAt: TIME,
    /** Who received the patient, or witnessed the outcome. */
    outcomeParty: TEXT,
  }),
};

export type FieldGroupName = keyof typeof GROUP_SCHEMAS;
export type FieldGroups = {
  [Group in FieldGroupName]: v.InferOutput<(typeof GROUP_SCHEMAS)[Group]>;
};
export type Details = FieldGroups['details'];
export type Subjective = FieldGroups['subjective'];
export type Evacuation = FieldGroups['evacuation'];

export const FIELDS_SCHEMA = v.object({
  ...GROUP_SCHEMAS.details.entries,
  ...GROUP_SCHEMAS.subjective.entries,
  ...GROUP_SCHEMAS.assessment.entries,
  ...GROUP_SCHEMAS.plan.entries,
  ...GROUP_SCHEMAS.evacuation.entries,
});

export type Fields = v.InferOutput<typeof FIELDS_SCHEMA>;
export type FieldName = keyof Fields;

export const FIELD_NAMES = Object.keys(FIELDS_SCHEMA.entries) as FieldName[];

export function getFields(groups: FieldGroups): Fields {
  const { details, subjective, assessment, plan, evacuation } = groups;
  return { ...details, ...subjective, ...assessment, ...plan, ...evacuation };
}

/** Distributes `fields` over their groups. An absent field takes its default. */
export function createFieldGroups(fields: Partial<Fields>): FieldGroups {
  return {
    details: v.parse(GROUP_SCHEMAS.details, fields),
    subjective: v.parse(GROUP_SCHEMAS.subjective, fields),
    assessment: v.parse(GROUP_SCHEMAS.assessment, fields),
    plan: v.parse(GROUP_SCHEMAS.plan, fields),
    evacuation: v.parse(GROUP_SCHEMAS.evacuation, fields),
  };
}
