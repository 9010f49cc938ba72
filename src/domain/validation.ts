import * as v from 'valibot';

import { listMissingRequirements } from './completion';
import { EXAM_FINDING_SCHEMA } from './exam';
import { FIELDS_SCHEMA, type Fields } from './fields';
import { getEntryText, type HistoryEntry } from './historyEntry';
import type { Intervention } from './intervention';
import { MAX_DIFFERENTIAL_COUNT, TEXT_LIMITS, VOLUME_RANGE_ML, type TextFieldName } from './limits';
import { KEYED_SIGN_NAMES, KEYED_SIGNS } from './metrics';
import type { Note } from './note';
import type { NoteEdit } from './noteEdit';
import { isRegionEntry } from './regionHistory';
import { OUT_OF_RANGE_TEMP_LIMITS } from './temperature';
import { hasContent } from './text';
import { isInLaterMinute } from './time';
import { findEntry, getEntryTime, TIMED_ENTRY_SCHEMA, type TimedEntry } from './timedEntry';
import { ValidationError } from './validationError';
import {
  validateNumber,
  validateQuantity,
  validateRequiredText,
  validateShape,
  validateText,
  validateTime,
} from './valueValidation';
import { NULLABLE_SIGN_NAMES, type VitalSet } from './vitalSet';

const FINDING_PATCH_SCHEMA = v.partial(EXAM_FINDING_SCHEMA);

export function validateFields(patch: Partial<Fields>, now: number): void {
  validateShape(FIELDS_SCHEMA, patch);
  for (const [field, value] of Object.entries(patch)) {
    if (field in TEXT_LIMITS) validateText(field as TextFieldName, String(value));
  }
  validateTime('incidentAt', patch.incidentAt, now);
  validateTime('onsetAt', patch.onsetAt, now);
  validateTime('outcomeAt', patch.outcomeAt, now);
  validateQuantity('age', patch.age);
  validateQuantity('weight', patch.weight);
}

function validateVitalSet(vitalSet: VitalSet): void {
  for (const name of KEYED_SIGN_NAMES)
    validateNumber(name, vitalSet[name], KEYED_SIGNS[name].range);
  validateNumber('outOfRangeTempC', vitalSet.outOfRangeTempC, OUT_OF_RANGE_TEMP_LIMITS);
  validateQuantity('glucose', vitalSet.glucose);
  if (vitalSet.sbp !== null && vitalSet.dbp !== null && vitalSet.dbp >= vitalSet.sbp)
    throw new ValidationError('dbp', 'notBelowSystolic');
  validateText('skin', vitalSet.skin);
  validateText('note', vitalSet.note);
  const hasValue = NULLABLE_SIGN_NAMES.some((name) => vitalSet[name] !== null);
  if (!hasValue && !hasContent(vitalSet.skin + vitalSet.note))
    throw new ValidationError('vitalSet', 'empty');
}

function validateIntervention(
  entry: Intervention,
  stored: TimedEntry | undefined,
  now: number,
): void {
  validateRequiredText('description', entry.description);
  validateText('response', entry.response);
  validateNumber('volumeMl', entry.volumeMl, VOLUME_RANGE_ML);
  // A start that is in the future was recorded before the clock was set back.
  const isStartReliable = !isInLaterMinute(entry.at, now);
  for (const field of ['stoppedAt', 'responseAt'] as const) {
    const instant = entry[field];
    if (instant === null) continue;
    const isTimeUnchanged = stored?.kind === 'intervention' && instant === stored[field];
    if (isTimeUnchanged && entry.at === stored.at) continue;
    if (!isTimeUnchanged) validateTime(field, instant, now);
    if (isStartReliable && isInLaterMinute(entry.at, instant))
      throw new ValidationError(field, 'beforeStart');
  }
}

function validateHistoryEntry(entry: HistoryEntry): void {
  const text = getEntryText(entry);
  if (text) validateRequiredText(text.field, text.value);
}

/** An unchanged time is not checked, so that `stored` stays editable after the clock is set back. */
export function validateEntry(
  entry: TimedEntry,
  stored: TimedEntry | undefined,
  now: number,
): void {
  validateShape(TIMED_ENTRY_SCHEMA, entry);
  if (!stored || getEntryTime(entry) !== getEntryTime(stored))
    validateTime(entry.kind === 'vitalSet' ? 'takenAt' : 'at', getEntryTime(entry), now);
  switch (entry.kind) {
    case 'vitalSet':
      return validateVitalSet(entry);
    case 'intervention':
      return validateIntervention(entry, stored, now);
    default:
      return validateHistoryEntry(entry);
  }
}

/** Reports read a recheck or a resolution as later than the first finding. */
function validateRegionOrder({ exam }: Note, entry: TimedEntry, now: number): void {
  if (!isRegionEntry(entry)) return;
  const { notedAt } = exam[entry.region];
  if (notedAt !== null && !isInLaterMinute(notedAt, now) && isInLaterMinute(notedAt, entry.at))
    throw new ValidationError('at', 'beforeFinding');
}

/** Throws a ValidationError if `edit` may not be applied to `note` at the time `now`. */
export function validateEdit(note: Note, edit: NoteEdit, now: number): void {
  switch (edit.type) {
    case 'setFields':
      return validateFields(edit.patch, now);
    case 'setFinding':
      validateShape(FINDING_PATCH_SCHEMA, edit.patch);
      validateText('findingText', edit.patch.text);
      validateText('unableReason', edit.patch.unableReason);
      return validateTime('notedAt', edit.patch.notedAt, now);
    case 'changeExamStates':
      return validateText('unableReason', edit.unableReason);
    case 'saveEntry':
      validateEntry(edit.entry, findEntry(note, edit.entry.id), now);
      return validateRegionOrder(note, edit.entry, now);
    case 'saveDifferential': {
      const isNew = note.differentials.every(({ id }) => id !== edit.differential.id);
      if (isNew && note.differentials.length >= MAX_DIFFERENTIAL_COUNT)
        throw new ValidationError('differentials', 'tooMany');
      return validateText('differentialText', edit.differential.text);
    }
    case 'completeNote':
      if (note.status === 'Draft' && listMissingRequirements(note).length > 0)
        throw new ValidationError('status', 'missingRequirements');
  }
}
