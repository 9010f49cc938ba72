import isDeepEqual from 'fast-deep-equal';

import type { Intervention, Note } from '../../domain/note';
import type { PendingEntry } from '../../domain/pendingEntry';
import { hasContent } from '../../domain/text';
import { createBlankVitalSet, type VitalSet } from '../../domain/vitalSet';

/** The row that `entry` edits, or undefined if it creates one. */
export function findStoredRecord(
  note: Note,
  entry: PendingEntry,
): VitalSet | Intervention | undefined {
  const records = entry.kind === 'vitalSet' ? note.vitalSets : note.interventions;
  return records.find(({ id }) => id === entry.record.id);
}

/** Whether closing the editor would lose anything. The time of a blank new entry does not count. */
export function hasUnsavedContent(note: Note, entry: PendingEntry): boolean {
  const storedRecord = findStoredRecord(note, entry);
  if (entry.kind === 'vitalSet') {
    const baseline = storedRecord ?? createBlankVitalSet(entry.record.id, entry.record.takenAt);
    return Object.keys(entry.typedText).length > 0 || !isDeepEqual(entry.record, baseline);
  }
  if (storedRecord) return !isDeepEqual(entry.record, storedRecord);
  return hasContent(entry.record.description + entry.record.response);
}
