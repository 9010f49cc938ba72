import * as v from 'valibot';

import { TEXT_LIMITS, type TextFieldName } from './limits';
import { findNumberIssue, type NumberRange } from './number';
import { QUANTITY_RANGES, type Quantity } from './quantity';
import { hasContent } from './text';
import { isInLaterMinute } from './time';
import { ValidationError } from './validationError';

// Each of these throws a ValidationError, and accepts null and undefined.

export function validateShape(schema: v.GenericSchema, value: unknown): void {
  const [issue] = v.safeParse(schema, value).issues ?? [];
  if (!issue) return;
  const code = issue.expected === 'number' ? 'notANumber' : 'unknownOption';
  throw new ValidationError(String(issue.path?.[0].key), code);
}

export function validateText(field: TextFieldName, text = ''): void {
  if (text.length > TEXT_LIMITS[field]) throw new ValidationError(field, 'tooLong');
  // expo-sqlite on iOS truncates a string at its first NUL character.
  if (text.includes('\0')) throw new ValidationError(field, 'containsNul');
}

export function validateRequiredText(field: TextFieldName, text = ''): void {
  if (!hasContent(text)) throw new ValidationError(field, 'empty');
  validateText(field, text);
}

export function validateTime(field: string, instant: number | null | undefined, now: number): void {
  if (instant === null || instant === undefined) return;
  if (!Number.isInteger(instant)) throw new ValidationError(field, 'notANumber');
  if (isInLaterMinute(instant, now)) throw new ValidationError(field, 'inFuture');
}

export function validateNumber(field: string, value: number | null, range: NumberRange): void {
  const issueCode = value === null ? null : findNumberIssue(value, range);
  if (issueCode) throw new ValidationError(field, issueCode);
}

export function validateQuantity(field: string, quantity: Quantity | null | undefined): void {
  if (quantity) validateNumber(field, quantity.value, QUANTITY_RANGES[quantity.unit]);
}
