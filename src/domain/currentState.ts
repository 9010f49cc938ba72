import type { Evacuation } from './fields';
import type { Note } from './note';
import { findLatestEntry, listEntries } from './timedEntry';

/** `since` is null for a value that no timed entry set. */
export interface CurrentValue<Value> {
  value: Value;
  since: number | null;
}

export function getCurrentLocation(note: Note): CurrentValue<string> {
  const move = findLatestEntry(note, 'move');
  return { value: move?.locationText ?? note.details.locationText, since: move?.at ?? null };
}

export function getCurrentProvider(note: Note): CurrentValue<string> {
  const change = findLatestEntry(note, 'providerChange');
  return { value: change?.providerName ?? note.details.providerName, since: change?.at ?? null };
}

export function getCurrentUrgency(note: Note): CurrentValue<Evacuation['urgency']> {
  const value = note.evacuation.urgency;
  const change = findLatestEntry(note, 'urgencyChange');
  return { value, since: change?.to === value ? change.at : null };
}

export function getCurrentMode(note: Note): CurrentValue<Evacuation['mode']> {
  const value = note.evacuation.mode;
  const change = findLatestEntry(note, 'modeChange');
  return { value, since: change?.to === value ? change.at : null };
}

/**
 * Where the elapsed time of an Ongoing entry ends. A patient who declined is still in care, and a
 * handover or release after a death does not extend it. Null if the time of the end is not recorded.
 */
export function getOngoingEndTime(note: Note, now: number): number | null {
  const { outcome, outcomeAt } = note.evacuation;
  if (outcome === null || outcome === 'Declined') return now;
  if (outcome === 'Died') return outcomeAt;
  const death = listEntries(note, 'earlierOutcome').find((entry) => entry.outcome === 'Died');
  return death?.at ?? outcomeAt;
}
