import type { Intervention } from './note';
import type { TempUnit } from './temperature';
import type { NumericMetric, VitalSet } from './vitalSet';

export interface PendingVitalSet {
  kind: 'vitalSet';
  /** The set being edited. Its numeric metrics change only when `typedText` is parsed. */
  record: VitalSet;
  /** The unvalidated keypad text of each metric that was touched. */
  typedText: Partial<Record<NumericMetric, string>>;
  /** The unit of `typedText.tempC`, which a later change of settings must not reinterpret. */
  tempUnit: TempUnit;
}

export interface PendingIntervention {
  kind: 'intervention';
  record: Intervention;
}

/**
 * The state of an editor that has not been saved to the note. `record.id` is the id of the row that
 * it creates or edits, which makes saving idempotent.
 */
export type PendingEntry = PendingVitalSet | PendingIntervention;

export function getEntryTime(entry: PendingEntry): number {
  return entry.kind === 'vitalSet' ? entry.record.takenAt : entry.record.at;
}

export function setEntryTime(entry: PendingEntry, instant: number): PendingEntry {
  return entry.kind === 'vitalSet'
    ? { ...entry, record: { ...entry.record, takenAt: instant } }
    : { ...entry, record: { ...entry.record, at: instant } };
}

/** What the provider entered that the record does not hold. */
export interface UnsavedWork {
  pendingEntries: PendingEntry[];
  hasFailedSave: boolean;
}
