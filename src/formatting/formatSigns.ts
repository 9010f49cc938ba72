import type { VitalsNotation } from './vitalsNotation';
import { formatTemperature } from '../domain/temperature';
import { hasContent } from '../domain/text';
import type { ObservationName, ObservationValue, SignName, VitalSet } from '../domain/vitalSet';
import { strings } from '../i18n/en';

const { fields, metrics, observations } = strings;
const { shortNames } = metrics;

/** The signs of one group are read as one phrase: "Breathing labored, shallow". */
export type SignGroup = 'pulse' | 'breathing' | 'skin';

type SignValues = { [Name in SignName]: NonNullable<VitalSet[Name]> };

interface SignFormat<Value> {
  /** What precedes the value. Null for a value that needs no label, such as "A+Ox3". */
  getLabel(notation: VitalsNotation): string | null;
  formatValue(value: Value, notation: VitalsNotation): string;
  group?: SignGroup;
}

/** The option as a control shows it: "Unequal", "A+Ox3". */
export function getObservationLabel(value: ObservationValue<ObservationName>): string {
  return typeof value === 'string' ? observations.options[value] : observations.orientation(value);
}

function createObservationFormat(
  label: string,
  group?: SignGroup,
): SignFormat<ObservationValue<ObservationName>> {
  return {
    getLabel: () => label,
    // PERRL is an acronym, so it keeps its capitals inside a phrase.
    formatValue: (value) =>
      value === 'Perrl' ? getObservationLabel(value) : getObservationLabel(value).toLowerCase(),
    group,
  };
}

function formatTemperatureWithUnit(tempC: number, notation: VitalsNotation): string {
  return `${formatTemperature(tempC, notation.tempUnit)}${notation.unitSeparator}${notation.tempSymbol}`;
}

/** In reading order. */
const SIGN_FORMATS: { [Name in SignName]: SignFormat<SignValues[Name]> } = {
  avpu: { getLabel: () => null, formatValue: (level) => metrics.avpuLevels[level] },
  hr: { getLabel: () => shortNames.hr, formatValue: String },
  rr: { getLabel: () => shortNames.rr, formatValue: String },
  sbp: { getLabel: () => shortNames.sbp, formatValue: String },
  dbp: { getLabel: () => shortNames.dbp, formatValue: String },
  spo2: {
    getLabel: ({ spo2Name }) => spo2Name,
    formatValue: (value) => `${value}${metrics.units.spo2}`,
  },
  tempC: { getLabel: () => shortNames.tempC, formatValue: formatTemperatureWithUnit },
  outOfRangeTempC: {
    getLabel: () => shortNames.tempC,
    formatValue: (tempC, notation) =>
      `${formatTemperatureWithUnit(tempC, notation)} (${metrics.outOfRange})`,
  },
  orientation: { getLabel: () => null, formatValue: getObservationLabel },
  gcs: { getLabel: () => shortNames.gcs, formatValue: String },
  glucose: {
    getLabel: () => shortNames.glucose,
    formatValue: ({ value, unit }, { unitSeparator }) =>
      `${value}${unitSeparator}${strings.patient.units[unit]}`,
  },
  pulseStrength: createObservationFormat(observations.pulse, 'pulse'),
  pulseRhythm: createObservationFormat(observations.pulse, 'pulse'),
  radialPulse: createObservationFormat(observations.names.radialPulse),
  breathingEffort: createObservationFormat(observations.breathing, 'breathing'),
  breathingDepth: createObservationFormat(observations.breathing, 'breathing'),
  breathingRhythm: createObservationFormat(observations.breathing, 'breathing'),
  pupils: createObservationFormat(observations.names.pupils),
  painScore: { getLabel: () => shortNames.painScore, formatValue: observations.painOutOfTen },
  skinColor: createObservationFormat(fields.skin, 'skin'),
  skinTemperature: createObservationFormat(fields.skin, 'skin'),
  skinMoisture: createObservationFormat(fields.skin, 'skin'),
  skin: { getLabel: () => fields.skin, formatValue: String, group: 'skin' },
  note: { getLabel: () => `${fields.note}:`, formatValue: String },
};

/** Every sign, in reading order. */
export const SIGN_NAMES = Object.keys(SIGN_FORMATS) as SignName[];

export function getSignLabel(name: SignName, notation: VitalsNotation): string | null {
  return SIGN_FORMATS[name].getLabel(notation);
}

export function getSignGroup(name: SignName): SignGroup | undefined {
  return SIGN_FORMATS[name].group;
}

/** The value with its unit: "96%", "labored". Null if the sign is blank. */
export function formatSignValue<Name extends SignName>(
  name: Name,
  vitalSet: VitalSet,
  notation: VitalsNotation,
): string | null {
  const value = vitalSet[name];
  if (value === null || (typeof value === 'string' && !hasContent(value))) return null;
  return SIGN_FORMATS[name].formatValue(value as SignValues[Name], notation);
}

/** `valueText` after the sign's label: "HR 104", "Breathing labored", "A+Ox3". */
export function formatLabeledSign(
  name: SignName,
  valueText: string,
  notation: VitalsNotation,
): string {
  const label = getSignLabel(name, notation);
  return label === null ? valueText : `${label} ${valueText}`;
}

/** "118/78", "90 sys" or "60 dia". It takes one set, so a pair never mixes two readings. */
export function formatBloodPressure({ sbp, dbp }: Pick<VitalSet, 'sbp' | 'dbp'>): string | null {
  if (sbp !== null && dbp !== null) return `${sbp}/${dbp}`;
  if (sbp !== null) return metrics.systolicOnly(sbp);
  return dbp === null ? null : metrics.diastolicOnly(dbp);
}
