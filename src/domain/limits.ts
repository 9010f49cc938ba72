import type { AgeUnit, WeightUnit } from './note';
import type { NumericMetric } from './vitalSet';

/** Maximum lengths in UTF-16 code units, which is what the native `maxLength` counts. */
export const TEXT_LIMITS = {
  patientLabel: 40,
  emergencyContact: 120,
  locationText: 120,
  providerName: 60,
  chiefComplaint: 200,
  mechanism: 500,
  symptoms: 500,
  allergies: 500,
  medications: 500,
  history: 500,
  lastIntake: 500,
  events: 500,
  notes: 2000,
  skin: 60,
  note: 200,
  findingText: 500,
  differentialText: 200,
  anticipated: 1000,
  description: 300,
  response: 300,
  monitoring: 1000,
  reasons: 1000,
  conditions: 1000,
  destination: 200,
  handoverTo: 120,
} as const;

export type TextFieldName = keyof typeof TEXT_LIMITS;

/** An inclusive range with the maximum number of decimal places. */
export interface NumberRange {
  min: number;
  max: number;
  decimalPlaces: number;
}

/** Ranges of the stored values. `getEntryRange` derives the range of a typed value. */
export const METRIC_RANGES: Record<NumericMetric, NumberRange> = {
  hr: { min: 0, max: 300, decimalPlaces: 0 },
  rr: { min: 0, max: 80, decimalPlaces: 0 },
  spo2: { min: 0, max: 100, decimalPlaces: 0 },
  sbp: { min: 0, max: 300, decimalPlaces: 0 },
  dbp: { min: 0, max: 200, decimalPlaces: 0 },
  tempC: { min: 25, max: 45, decimalPlaces: 2 },
};

export const QUANTITY_RANGES: Record<AgeUnit | WeightUnit, NumberRange> = {
  years: { min: 0, max: 120, decimalPlaces: 0 },
  months: { min: 0, max: 36, decimalPlaces: 0 },
  kg: { min: 0.5, max: 500, decimalPlaces: 1 },
  lb: { min: 1, max: 1100, decimalPlaces: 1 },
};
