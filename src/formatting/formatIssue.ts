import type { NumberRange } from '../domain/limits';
import type { NumberIssueCode } from '../domain/number';
import type { TempUnit } from '../domain/temperature';
import type { ValidationError } from '../domain/validation';
import { NUMERIC_METRICS } from '../domain/vitalSet';
import { getEntryRange } from '../domain/vitalSetEntry';
import { strings } from '../i18n/en';

const { validation } = strings;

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

/** The message for a vital set or an intervention that was refused. */
export function describeEntryIssue(
  { field, code }: Pick<ValidationError, 'field' | 'code'>,
  tempUnit: TempUnit,
): string {
  if (code === 'inFuture') return strings.time.inFuture;
  if (code === 'notBelowSystolic') return validation.notBelowSystolic;
  if (code === 'empty')
    return field === 'description' ? validation.emptyDescription : validation.emptyVitalSet;

  const metric = NUMERIC_METRICS.find((name) => name === field);
  const isNumberIssue =
    code === 'outOfRange' || code === 'tooManyDecimals' || code === 'notANumber';
  if (!metric || !isNumberIssue) return strings.common.saveFailed;

  const name = strings.metrics.names[metric];
  const range = getEntryRange(metric, tempUnit);
  if (metric !== 'tempC' || code !== 'outOfRange') return describeNumberIssue(name, code, range);
  const min = range.min.toFixed(range.decimalPlaces);
  const max = `${range.max.toFixed(range.decimalPlaces)} ${strings.metrics.tempUnits[tempUnit]}`;
  return `${validation.outOfRange(name, min, max)} ${validation.temperatureInNote}`;
}
