import type { NumberRange } from './number';

/** Maximum lengths in UTF-16 code units, which is what the native `maxLength` counts. */
export const TEXT_LIMITS = {
  patientLabel: 40,
  emergencyContact: 120,
  locationText: 120,
  providerName: 60,
  chiefComplaint: 200,
  mechanism: 500,
  positionFound: 200,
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
  unableReason: 120,
  differentialText: 200,
  anticipated: 1000,
  description: 300,
  response: 300,
  monitoring: 1000,
  reasons: 1000,
  conditions: 1000,
  destination: 200,
  outcomeParty: 120,
} as const;

export type TextFieldName = keyof typeof TEXT_LIMITS;

export const MAX_DIFFERENTIAL_COUNT = 100;

export const VOLUME_RANGE_ML: NumberRange = { min: 0, max: 10_000, decimalPlaces: 0 };
