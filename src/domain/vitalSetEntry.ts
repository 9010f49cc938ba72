import { KEYED_SIGN_NAMES, KEYED_SIGNS, type KeyedSign } from './metrics';
import { findNumberIssue, parseKeypadNumber, type NumberRange } from './number';
import type { CellName, PendingVitalSet } from './pendingEntry';
import {
  convertFromCelsius,
  convertToCelsius,
  DISPLAYED_TEMP_DECIMALS,
  formatTemperature,
  OUT_OF_RANGE_TEMP_LIMITS,
  type TempUnit,
} from './temperature';
import { ValidationError } from './validationError';
import { validateNumber, validateQuantity } from './valueValidation';
import type { VitalSet } from './vitalSet';

export function createPendingVitalSet(
  record: VitalSet,
  openedAt: number,
  tempUnit: TempUnit,
): PendingVitalSet {
  const glucoseUnit = record.glucose?.unit ?? null;
  return { kind: 'vitalSet', openedAt, record, typedText: {}, tempUnit, glucoseUnit };
}

function convertRange({ min, max }: NumberRange, tempUnit: TempUnit): NumberRange {
  return {
    min: convertFromCelsius(min, tempUnit),
    max: convertFromCelsius(max, tempUnit),
    decimalPlaces: DISPLAYED_TEMP_DECIMALS,
  };
}

export function getEntryRange(name: KeyedSign, tempUnit: TempUnit): NumberRange {
  const { range } = KEYED_SIGNS[name];
  return name === 'tempC' ? convertRange(range, tempUnit) : range;
}

function formatStoredValue(entry: PendingVitalSet, name: CellName): string {
  const { record, tempUnit, glucoseUnit } = entry;
  if (name === 'glucose')
    return record.glucose?.unit === glucoseUnit ? String(record.glucose.value) : '';
  if (name !== 'tempC') return String(record[name] ?? '');
  const tempC = record.tempC ?? record.outOfRangeTempC;
  return tempC === null ? '' : formatTemperature(tempC, tempUnit);
}

/** The text of a keypad cell: what was typed, or else the stored value. */
export function getCellText(entry: PendingVitalSet, name: CellName): string {
  return entry.typedText[name] ?? formatStoredValue(entry, name);
}

/** Text equal to the stored value is not recorded as typed, so `tempC` keeps its precision. */
export function setCellText(entry: PendingVitalSet, name: CellName, text: string): PendingVitalSet {
  const typedText = { ...entry.typedText, [name]: text };
  if (text === formatStoredValue(entry, name)) delete typedText[name];
  return { ...entry, typedText };
}

/** Stores the typed temperature, which failed with `keepableTemperature`, as out of range. */
export function keepOutOfRangeTemperature(entry: PendingVitalSet): PendingVitalSet {
  const { tempC: typedTemperature, ...typedText } = entry.typedText;
  const outOfRangeTempC = convertToCelsius(Number(typedTemperature), entry.tempUnit);
  return { ...entry, typedText, record: { ...entry.record, tempC: null, outOfRangeTempC } };
}

function parseTemperature(value: number, tempUnit: TempUnit): number {
  const issueCode = findNumberIssue(value, getEntryRange('tempC', tempUnit));
  if (!issueCode) return convertToCelsius(value, tempUnit);
  const isKeepable = !findNumberIssue(value, convertRange(OUT_OF_RANGE_TEMP_LIMITS, tempUnit));
  throw new ValidationError('tempC', isKeepable ? 'keepableTemperature' : issueCode);
}

/** A stored value is dropped when another unit is chosen, because it is never converted. */
function parseGlucose(entry: PendingVitalSet): VitalSet['glucose'] {
  const value = parseKeypadNumber(getCellText(entry, 'glucose'));
  if (value === null) return null;
  if (entry.glucoseUnit === null) throw new ValidationError('glucose', 'unitMissing');
  const glucose = { value, unit: entry.glucoseUnit };
  validateQuantity('glucose', glucose);
  return glucose;
}

/** Applies the typed text to the record. Throws ValidationError for the first invalid cell. */
export function parseVitalSetEntry(entry: PendingVitalSet): VitalSet {
  const vitalSet = { ...entry.record };
  for (const name of KEYED_SIGN_NAMES) {
    const text = entry.typedText[name];
    if (text === undefined) continue;
    const value = parseKeypadNumber(text);
    if (name === 'tempC') {
      vitalSet.tempC = value === null ? null : parseTemperature(value, entry.tempUnit);
      vitalSet.outOfRangeTempC = null;
    } else {
      validateNumber(name, value, KEYED_SIGNS[name].range);
      vitalSet[name] = value;
    }
  }
  return { ...vitalSet, glucose: parseGlucose(entry) };
}
