import type { NumberRange } from './number';

interface KeyedSignDefinition {
  /** The range of the stored value. `getEntryRange` derives the range of a typed one. */
  range: NumberRange;
  /** The step of the chart's value axis. A sign without one has no chart. */
  axisStep?: number;
}

/** The signs that are keyed as a plain number, in keypad order. */
export const KEYED_SIGNS = {
  hr: { range: { min: 0, max: 300, decimalPlaces: 0 }, axisStep: 10 },
  rr: { range: { min: 0, max: 80, decimalPlaces: 0 }, axisStep: 4 },
  spo2: { range: { min: 0, max: 100, decimalPlaces: 0 }, axisStep: 2 },
  sbp: { range: { min: 0, max: 300, decimalPlaces: 0 }, axisStep: 10 },
  dbp: { range: { min: 0, max: 200, decimalPlaces: 0 }, axisStep: 10 },
  tempC: { range: { min: 25, max: 45, decimalPlaces: 2 }, axisStep: 1 },
  gcs: { range: { min: 3, max: 15, decimalPlaces: 0 } },
  painScore: { range: { min: 0, max: 10, decimalPlaces: 0 } },
} satisfies Record<string, KeyedSignDefinition>;

export type KeyedSign = keyof typeof KEYED_SIGNS;

/** A keyed sign that has a chart. */
export type NumericMetric = {
  [Name in KeyedSign]: (typeof KEYED_SIGNS)[Name] extends { axisStep: number } ? Name : never;
}[KeyedSign];

/** A sign that has a chart and a trend arrow. */
export type Metric = NumericMetric | 'avpu';

export const KEYED_SIGN_NAMES = Object.keys(KEYED_SIGNS) as KeyedSign[];

export const NUMERIC_METRICS = KEYED_SIGN_NAMES.filter(
  (name): name is NumericMetric => 'axisStep' in KEYED_SIGNS[name],
);

export const METRICS: Metric[] = [...NUMERIC_METRICS, 'avpu'];
