import { VOLUME_RANGE_ML } from '../domain/limits';
import { KEYED_SIGN_NAMES } from '../domain/metrics';
import type { NumberIssueCode, NumberRange } from '../domain/number';
import type { PendingEntry, PendingVitalSet } from '../domain/pendingEntry';
import { QUANTITY_RANGES } from '../domain/quantity';
import type { TempUnit } from '../domain/temperature';
import type { ValidationError } from '../domain/validationError';
import { getEntryRange } from '../domain/vitalSetEntry';
import { strings } from '../i18n/en';

const { validation, metrics } = strings;

export function describeNumberIssue(
  name: string,
  code: NumberIssueCode,
  range: NumberRange,
): string {
  switch (code) {
    case 'outOfRange':
      return validation.outOfRange(name, String(range.min), String(range.max));
    case 'tooManyDecimals':
      return range.decimalPlaces === 0 ? validation.wholeNumber(name) : validation.oneDecimal(name);
    case 'notANumber':
      return validation.notANumber(name);
  }
}

function describeTemperatureRange(tempUnit: TempUnit): string {
  const { min, max, decimalPlaces } = getEntryRange('tempC', tempUnit);
  const maxText = `${max.toFixed(decimalPlaces)} ${metrics.tempUnits[tempUnit]}`;
  return validation.outOfRange(metrics.names.tempC, min.toFixed(decimalPlaces), maxText);
}

function describeCellIssue(field: string, code: NumberIssueCode, entry: PendingVitalSet): string {
  const { tempUnit, glucoseUnit } = entry;
  if (field === 'tempC' && code === 'outOfRange') return describeTemperatureRange(tempUnit);
  if (field === 'glucose' && glucoseUnit)
    return describeNumberIssue(
      validation.glucoseName(glucoseUnit),
      code,
      QUANTITY_RANGES[glucoseUnit],
    );
  const sign = KEYED_SIGN_NAMES.find((name) => name === field);
  if (!sign) return strings.common.saveFailed;
  return describeNumberIssue(metrics.names[sign], code, getEntryRange(sign, tempUnit));
}

/** The message for an entry that failed validation. */
export function describeEntryIssue(
  { field, code }: Pick<ValidationError, 'field' | 'code'>,
  entry: PendingEntry,
): string {
  switch (code) {
    case 'inFuture':
      return strings.time.inFuture;
    case 'beforeStart':
      return field === 'stoppedAt' ? validation.stopBeforeStart : validation.responseBeforeStart;
    case 'beforeFinding':
      return validation.beforeFinding;
    case 'notBelowSystolic':
      return validation.notBelowSystolic;
    case 'unitMissing':
      return validation.glucoseUnitMissing;
    case 'empty':
      if (entry.kind === 'history') return validation.emptyText;
      return entry.kind === 'vitalSet' ? validation.emptyVitalSet : validation.emptyDescription;
    case 'keepableTemperature':
      return describeEntryIssue({ field, code: 'outOfRange' }, entry);
    case 'outOfRange':
    case 'tooManyDecimals':
    case 'notANumber':
      return entry.kind === 'vitalSet'
        ? describeCellIssue(field, code, entry)
        : describeNumberIssue(validation.volumeName, code, VOLUME_RANGE_ML);
    default:
      return strings.common.saveFailed;
  }
}
