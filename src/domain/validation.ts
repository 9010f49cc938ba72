import { EXAM_STATES, type ExamFinding } from './exam';
import {
  METRIC_RANGES,
  QUANTITY_RANGES,
  TEXT_LIMITS,
  type NumberRange,
  type TextFieldName,
} from './limits';
import {
  AGE_UNITS,
  EVACUATION_MODES,
  SEXES,
  URGENCIES,
  WEIGHT_UNITS,
  type AgeUnit,
  type Details,
  type Evacuation,
  type Intervention,
  type Quantity,
  type Subjective,
  type WeightUnit,
} from './note';
import { findNumberIssue, type NumberIssueCode } from './number';
import { hasContent } from './text';
import { isInLaterMinute } from './time';
import {
  AVPU_LEVELS,
  METRICS,
  NUMERIC_METRICS,
  OBSERVATION_NAMES,
  OBSERVATION_OPTIONS,
  PAIN_SCORES,
  type VitalSet,
} from './vitalSet';

export type IssueCode =
  | NumberIssueCode
  | 'notBelowSystolic'
  | 'inFuture'
  | 'empty'
  | 'tooLong'
  | 'containsNul'
  | 'unknownOption'
  | 'missingRequirements';

/** The message omits the value, which is patient data. */
export class ValidationError extends Error {
  readonly field: string;
  readonly code: IssueCode;

  constructor(field: string, code: IssueCode) {
    super(`Field ${field} failed validation with code ${code}`);
    this.name = 'ValidationError';
    this.field = field;
    this.code = code;
  }
}

export function validateText(field: TextFieldName, text: string): void {
  if (text.length > TEXT_LIMITS[field]) throw new ValidationError(field, 'tooLong');
  // expo-sqlite on iOS truncates a string at its first NUL character.
  if (text.includes('\0')) throw new ValidationError(field, 'containsNul');
}

/** Validates the fields present in a patch to one field group. */
export function validateFields(
  patch: Partial<Details & Subjective & Evacuation>,
  now: number,
): void {
  for (const [field, value] of Object.entries(patch)) {
    if (field in TEXT_LIMITS) validateText(field as TextFieldName, String(value));
  }
  validateTime('incidentAt', patch.incidentAt, now);
  validateTime('onsetAt', patch.onsetAt, now);
  validateTime('handoverAt', patch.handoverAt, now);
  validateOption('sex', patch.sex, SEXES);
  validateOption('painScore', patch.painScore, PAIN_SCORES);
  validateOption('urgency', patch.urgency, URGENCIES);
  validateOption('mode', patch.mode, EVACUATION_MODES);
  validateQuantity('age', patch.age, AGE_UNITS);
  validateQuantity('weight', patch.weight, WEIGHT_UNITS);
}

/** An unchanged time is not checked, so that `stored` stays editable after the clock is set back. */
export function validateVitalSet(
  vitalSet: VitalSet,
  stored: VitalSet | undefined,
  now: number,
): void {
  for (const metric of NUMERIC_METRICS)
    validateNumber(metric, vitalSet[metric], METRIC_RANGES[metric]);
  if (vitalSet.sbp !== null && vitalSet.dbp !== null && vitalSet.dbp >= vitalSet.sbp) {
    throw new ValidationError('dbp', 'notBelowSystolic');
  }
  validateOption('avpu', vitalSet.avpu, AVPU_LEVELS);
  for (const name of OBSERVATION_NAMES)
    validateOption(name, vitalSet[name], OBSERVATION_OPTIONS[name]);
  validateText('skin', vitalSet.skin);
  validateText('note', vitalSet.note);
  const hasValue = [...METRICS, ...OBSERVATION_NAMES].some((name) => vitalSet[name] !== null);
  if (!hasValue && !hasContent(vitalSet.skin + vitalSet.note)) {
    throw new ValidationError('vitalSet', 'empty');
  }
  if (vitalSet.takenAt !== stored?.takenAt) validateTime('takenAt', vitalSet.takenAt, now);
}

export function validateIntervention(
  intervention: Intervention,
  stored: Intervention | undefined,
  now: number,
): void {
  if (!hasContent(intervention.description)) throw new ValidationError('description', 'empty');
  validateText('description', intervention.description);
  validateText('response', intervention.response);
  if (intervention.at !== stored?.at) validateTime('at', intervention.at, now);
}

export function validateExamFinding(patch: Partial<ExamFinding>): void {
  validateOption('state', patch.state, EXAM_STATES);
  validateText('findingText', patch.text ?? '');
}

function validateTime(field: string, instant: number | null | undefined, now: number): void {
  if (instant === null || instant === undefined) return;
  if (!Number.isInteger(instant)) throw new ValidationError(field, 'notANumber');
  if (isInLaterMinute(instant, now)) throw new ValidationError(field, 'inFuture');
}

function validateOption(field: string, value: unknown, options: readonly unknown[]): void {
  if (value === null || value === undefined) return;
  if (!options.includes(value)) throw new ValidationError(field, 'unknownOption');
}

function validateNumber(field: string, value: number | null, range: NumberRange): void {
  const issueCode = value === null ? null : findNumberIssue(value, range);
  if (issueCode) throw new ValidationError(field, issueCode);
}

function validateQuantity(
  field: string,
  quantity: Quantity<AgeUnit | WeightUnit> | null | undefined,
  units: readonly string[],
): void {
  if (!quantity) return;
  validateOption(field, quantity.unit, units);
  validateNumber(field, quantity.value, QUANTITY_RANGES[quantity.unit]);
}
