import { METRIC_RANGES, type NumberRange } from './limits';
import { findNumberIssue, parseKeypadNumber } from './number';
import type { PendingVitalSet } from './pendingEntry';
import {
  convertFromCelsius,
  convertToCelsius,
  DISPLAYED_TEMP_DECIMALS,
  formatTemperature,
  type TempUnit,
} from './temperature';
import { ValidationError } from './validation';
import { NUMERIC_METRICS, type NumericMetric, type VitalSet } from './vitalSet';

export function getEntryRange(metric: NumericMetric, tempUnit: TempUnit): NumberRange {
  const range = METRIC_RANGES[metric];
  if (metric !== 'tempC') return range;
  return {
    min: convertFromCelsius(range.min, tempUnit),
    max: convertFromCelsius(range.max, tempUnit),
    decimalPlaces: DISPLAYED_TEMP_DECIMALS,
  };
}

/** The text of a keypad cell: what was typed, or else the stored value. */
export function getCellText(entry: PendingVitalSet, metric: NumericMetric): string {
  return entry.typedText[metric] ?? formatStoredValue(entry, metric);
}

/** Text equal to the stored value is not recorded as typed, so `tempC` keeps its precision. */
export function setCellText(
  entry: PendingVitalSet,
  metric: NumericMetric,
  text: string,
): PendingVitalSet {
  const typedText = { ...entry.typedText, [metric]: text };
  if (text === formatStoredValue(entry, metric)) delete typedText[metric];
  return { ...entry, typedText };
}

/** Applies the typed text to the record. Throws ValidationError for the first invalid cell. */
export function parseVitalSetEntry({ record, typedText, tempUnit }: PendingVitalSet): VitalSet {
  const vitalSet = { ...record };
  for (const metric of NUMERIC_METRICS) {
    const text = typedText[metric];
    if (text === undefined) continue;
    const value = parseKeypadNumber(text);
    const issueCode =
      value === null ? null : findNumberIssue(value, getEntryRange(metric, tempUnit));
    if (issueCode) throw new ValidationError(metric, issueCode);
    vitalSet[metric] =
      metric === 'tempC' && value !== null ? convertToCelsius(value, tempUnit) : value;
  }
  return vitalSet;
}

function formatStoredValue({ record, tempUnit }: PendingVitalSet, metric: NumericMetric): string {
  const value = record[metric];
  if (value === null) return '';
  return metric === 'tempC' ? formatTemperature(value, tempUnit) : String(value);
}
