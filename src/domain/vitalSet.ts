import * as v from 'valibot';

import { KEYED_SIGN_NAMES } from './metrics';
import { createQuantitySchema, GLUCOSE_UNITS } from './quantity';
import { INSTANT_SCHEMA } from './time';

export const AVPU_LEVELS = ['A', 'V', 'P', 'U'] as const;

/** The allowed values of each observation, in display order. */
export const OBSERVATION_OPTIONS = {
  orientation: [0, 1, 2, 3, 4],
  pupils: ['Perrl', 'EqualSlow', 'Unequal', 'Nonreactive', 'Dilated', 'Pinpoint'],
  pulseStrength: ['Strong', 'Weak', 'Bounding', 'NotPalpable'],
  pulseRhythm: ['Regular', 'Irregular'],
  radialPulse: ['Present', 'Absent'],
  breathingEffort: ['Easy', 'Labored'],
  breathingDepth: ['Shallow', 'Deep'],
  breathingRhythm: ['Regular', 'Irregular'],
  skinColor: ['Pink', 'Pale', 'Flushed', 'Blue', 'Mottled', 'Yellow'],
  skinTemperature: ['Hot', 'Warm', 'Cool', 'Cold'],
  skinMoisture: ['Dry', 'Moist', 'Wet'],
} as const;

export type AvpuLevel = (typeof AVPU_LEVELS)[number];
export type ObservationName = keyof typeof OBSERVATION_OPTIONS;
export type ObservationValue<Name extends ObservationName> =
  (typeof OBSERVATION_OPTIONS)[Name][number];

export const OBSERVATION_NAMES = Object.keys(OBSERVATION_OPTIONS) as ObservationName[];

const OBSERVATION_SCHEMAS = Object.fromEntries<v.GenericSchema>(
  OBSERVATION_NAMES.map((name) => [name, v.nullable(v.picklist(OBSERVATION_OPTIONS[name]))]),
) as { [Name in ObservationName]: v.GenericSchema<ObservationValue<Name> | null> };

/** Each sign is null while it is blank. Zero is a value. */
const NULLABLE_SIGN_SCHEMAS = {
  ...v.entriesFromList(KEYED_SIGN_NAMES, v.nullable(v.number())),
  /** Set only while `tempC` is null. It is the temperature at that time, and is never charted. */
  outOfRangeTempC: v.nullable(v.number()),
  glucose: v.nullable(createQuantitySchema(GLUCOSE_UNITS)),
  avpu: v.nullable(v.picklist(AVPU_LEVELS)),
  ...OBSERVATION_SCHEMAS,
};

type NullableSignName = keyof typeof NULLABLE_SIGN_SCHEMAS;

export const NULLABLE_SIGN_NAMES = Object.keys(NULLABLE_SIGN_SCHEMAS) as NullableSignName[];

export const VITAL_SET_SCHEMA = v.object({
  kind: v.literal('vitalSet'),
  id: v.string(),
  takenAt: INSTANT_SCHEMA,
  sortAt: INSTANT_SCHEMA,
  ...NULLABLE_SIGN_SCHEMAS,
  skin: v.string(),
  note: v.string(),
});

export type VitalSet = v.InferOutput<typeof VITAL_SET_SCHEMA>;

/** Every field of a set that the provider fills in. */
export type SignName = Exclude<keyof VitalSet, 'kind' | 'id' | 'takenAt' | 'sortAt'>;

const BLANK_SIGNS = Object.fromEntries(NULLABLE_SIGN_NAMES.map((name) => [name, null])) as Record<
  NullableSignName,
  null
>;

export function createBlankVitalSet(id: string, takenAt: number): VitalSet {
  return { kind: 'vitalSet', id, takenAt, sortAt: takenAt, ...BLANK_SIGNS, skin: '', note: '' };
}

/** Maps U, P, V, A to 1, 2, 3, 4. */
export function getAvpuRank(level: AvpuLevel): number {
  return AVPU_LEVELS.length - AVPU_LEVELS.indexOf(level);
}

export function getAvpuLevel(rank: number): AvpuLevel | undefined {
  return AVPU_LEVELS[AVPU_LEVELS.length - rank];
}
