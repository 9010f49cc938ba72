import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { getEntryText, HISTORY_ENTRY_SCHEMA, type HistoryEntry } from './historyEntry';
import { INTERVENTION_SCHEMA } from './intervention';
import { KEYED_SIGN_NAMES } from './metrics';
import { GLUCOSE_UNITS } from './quantity';
import { TEMP_UNITS } from './temperature';
import { hasContent } from './text';
import { INSTANT_SCHEMA } from './time';
import { findEntry, type EntryLists, type TimedEntry } from './timedEntry';
import { createBlankVitalSet, VITAL_SET_SCHEMA } from './vitalSet';

/** The signs that have a keypad cell. */
export const CELL_NAMES = [...KEYED_SIGN_NAMES, 'glucose' as const];

export type CellName = (typeof CELL_NAMES)[number];

const PENDING_VITAL_SET_SCHEMA = v.object({
  kind: v.literal('vitalSet'),
  openedAt: INSTANT_SCHEMA,
  /** Its keyed signs change only when `typedText` is parsed. */
  record: VITAL_SET_SCHEMA,
  /** The unvalidated keypad text of each cell that was touched. */
  typedText: v.record(v.picklist(CELL_NAMES), v.string()),
  /** The unit of `typedText.tempC`, which a later change of settings must not reinterpret. */
  tempUnit: v.picklist(TEMP_UNITS),
  /** The unit of `typedText.glucose`. Null until the provider chooses one. */
  glucoseUnit: v.nullable(v.picklist(GLUCOSE_UNITS)),
});

/**
 * The state of an editor that has not been saved to the note. `record.id` is the id of the entry
 * that it creates or edits, which makes saving idempotent. `openedAt` is when its sheet first opened.
 */
export const PENDING_ENTRY_SCHEMA = v.variant('kind', [
  PENDING_VITAL_SET_SCHEMA,
  v.object({
    kind: v.literal('intervention'),
    openedAt: INSTANT_SCHEMA,
    record: INTERVENTION_SCHEMA,
  }),
  v.object({ kind: v.literal('history'), openedAt: INSTANT_SCHEMA, record: HISTORY_ENTRY_SCHEMA }),
]);

export type PendingEntry = v.InferOutput<typeof PENDING_ENTRY_SCHEMA>;
export type PendingVitalSet = Extract<PendingEntry, { kind: 'vitalSet' }>;
export type PendingIntervention = Extract<PendingEntry, { kind: 'intervention' }>;

export interface PendingHistoryEntry<Entry extends HistoryEntry = HistoryEntry> {
  kind: 'history';
  openedAt: number;
  record: Entry;
}

function hasRecordContent(record: TimedEntry): boolean {
  switch (record.kind) {
    case 'vitalSet':
      return !isDeepEqual(record, createBlankVitalSet(record.id, record.takenAt));
    case 'intervention':
      return hasContent(record.description + record.response) || record.volumeMl !== null;
    default:
      return hasContent(getEntryText(record)?.value ?? '');
  }
}

/** Whether closing the editor would lose anything. The time of a blank new entry does not count. */
export function hasUnsavedContent(lists: EntryLists, entry: PendingEntry): boolean {
  if (entry.kind === 'vitalSet' && Object.keys(entry.typedText).length > 0) return true;
  const storedRecord = findEntry(lists, entry.record.id);
  if (!storedRecord) return hasRecordContent(entry.record);
  return !isDeepEqual({ ...entry.record, sortAt: storedRecord.sortAt }, storedRecord);
}
