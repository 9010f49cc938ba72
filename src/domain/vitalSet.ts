export const NUMERIC_METRICS = ['hr', 'rr', 'spo2', 'sbp', 'dbp', 'tempC'] as const;
export const METRICS = [...NUMERIC_METRICS, 'avpu'] as const;
export const AVPU_LEVELS = ['A', 'V', 'P', 'U'] as const;
export const PAIN_SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

/** The allowed values of each observation, in display order. */
export const OBSERVATION_OPTIONS = {
  orientation: [0, 1, 2, 3, 4],
  pulseStrength: ['Strong', 'Weak', 'Bounding', 'NotPalpable'],
  pulseRhythm: ['Regular', 'Irregular'],
  radialPulse: ['Present', 'Absent'],
  breathingEffort: ['Easy', 'Labored', 'Shallow'],
  breathingRhythm: ['Regular', 'Irregular'],
  pupils: ['Perrl', 'EqualSlow', 'Unequal', 'Nonreactive', 'Dilated', 'Pinpoint'],
  painScore: PAIN_SCORES,
  skinColor: ['Pink', 'Pale', 'Flushed', 'Blue', 'Mottled', 'Yellow'],
  skinTemperature: ['Hot', 'Warm', 'Cool', 'Cold'],
  skinMoisture: ['Dry', 'Moist', 'Wet'],
} as const;

export type NumericMetric = (typeof NUMERIC_METRICS)[number];
export type Metric = (typeof METRICS)[number];
export type AvpuLevel = (typeof AVPU_LEVELS)[number];
export type ObservationName = keyof typeof OBSERVATION_OPTIONS;
export type ObservationValue<Name extends ObservationName> =
  (typeof OBSERVATION_OPTIONS)[Name][number];
export type Observations = { [Name in ObservationName]: ObservationValue<Name> | null };

export const OBSERVATION_NAMES = Object.keys(OBSERVATION_OPTIONS) as ObservationName[];

export interface VitalSet extends Record<NumericMetric, number | null>, Observations {
  id: string;
  takenAt: number;
  avpu: AvpuLevel | null;
  skin: string;
  note: string;
}

export function createBlankVitalSet(id: string, takenAt: number): VitalSet {
  return {
    id,
    takenAt,
    hr: null,
    rr: null,
    spo2: null,
    sbp: null,
    dbp: null,
    tempC: null,
    avpu: null,
    orientation: null,
    pulseStrength: null,
    pulseRhythm: null,
    radialPulse: null,
    breathingEffort: null,
    breathingRhythm: null,
    pupils: null,
    painScore: null,
    skinColor: null,
    skinTemperature: null,
    skinMoisture: null,
    skin: '',
    note: '',
  };
}

/** Maps U, P, V, A to 1, 2, 3, 4. */
export function getAvpuRank(level: AvpuLevel): number {
  return AVPU_LEVELS.length - AVPU_LEVELS.indexOf(level);
}

export function getAvpuLevel(rank: number): AvpuLevel | undefined {
  return AVPU_LEVELS[AVPU_LEVELS.length - rank];
}
