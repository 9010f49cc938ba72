import * as v from 'valibot';

import { HISTORY_ENTRY_SCHEMA, type HistoryEntry } from './historyEntry';
import { INTERVENTION_SCHEMA, type Intervention } from './intervention';
import { getMinuteIndex } from './time';
import { VITAL_SET_SCHEMA, type VitalSet } from './vitalSet';

export const TIMED_ENTRY_SCHEMA = v.variant('kind', [
  VITAL_SET_SCHEMA,
  INTERVENTION_SCHEMA,
  HISTORY_ENTRY_SCHEMA,
]);

/** `sortAt` equals the entry's time, unless the phone's clock was set back after it was saved. */
export type TimedEntry = VitalSet | Intervention | HistoryEntry;
export type EntryKind = TimedEntry['kind'];
export type EntryOfKind<Kind extends EntryKind> = Extract<TimedEntry, { kind: Kind }>;

/** Each list is oldest first. Entries within one minute are in the order of entry. */
export interface EntryLists {
  vitalSets: VitalSet[];
  interventions: Intervention[];
  historyEntries: HistoryEntry[];
}

export function getEntryTime(entry: TimedEntry): number {
  return entry.kind === 'vitalSet' ? entry.takenAt : entry.at;
}

/** Also resets `sortAt`. */
export function setEntryTime<Entry extends TimedEntry>(entry: Entry, instant: number): Entry {
  return { ...entry, [entry.kind === 'vitalSet' ? 'takenAt' : 'at']: instant, sortAt: instant };
}

export function hasLoweredSortTime(entry: TimedEntry): boolean {
  return entry.sortAt !== getEntryTime(entry);
}

/** The index breaks ties, because the sort of Hermes is not guaranteed to be stable. */
export function sortStably<Item>(
  items: Item[],
  compare: (first: Item, second: Item) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, index }))
    .sort((first, second) => compare(first.item, second.item) || first.index - second.index)
    .map(({ item }) => item);
}

/** Times are displayed by the minute, so entries that show the same time keep their order. */
export function sortByTime<Entry extends TimedEntry>(entries: Entry[]): Entry[] {
  return sortStably(
    entries,
    (first, second) => getMinuteIndex(getEntryTime(first)) - getMinuteIndex(getEntryTime(second)),
  );
}

/** Reorders time-sorted `entries` so that the last one is the latest, also after a clock change. */
export function sortByRecency<Entry extends TimedEntry>(entries: Entry[]): Entry[] {
  if (!entries.some(hasLoweredSortTime)) return entries;
  // Within its minute, a lowered entry precedes the entry whose saving lowered it.
  const getRank = (entry: Entry): number =>
    hasLoweredSortTime(entry) ? entry.sortAt : Number.MAX_SAFE_INTEGER;
  return sortStably(
    entries,
    (first, second) =>
      getMinuteIndex(first.sortAt) - getMinuteIndex(second.sortAt) ||
      getRank(first) - getRank(second),
  );
}

/** The entries of every kind, in no particular order. */
export function listAllEntries({
  vitalSets,
  interventions,
  historyEntries,
}: EntryLists): TimedEntry[] {
  return [...vitalSets, ...interventions, ...historyEntries];
}

/** The entries of the given kinds, oldest first. */
export function listEntries<Kind extends EntryKind>(
  lists: EntryLists,
  ...kinds: Kind[]
): EntryOfKind<Kind>[] {
  return sortByTime(
    listAllEntries(lists).filter((entry): entry is EntryOfKind<Kind> =>
      kinds.some((kind) => kind === entry.kind),
    ),
  );
}

export function findLatestEntry<Kind extends EntryKind>(
  lists: EntryLists,
  kind: Kind,
): EntryOfKind<Kind> | undefined {
  return sortByRecency(listEntries(lists, kind)).at(-1);
}

export function findEntry(lists: EntryLists, entryId: string): TimedEntry | undefined {
  return listAllEntries(lists).find(({ id }) => id === entryId);
}

/** Validation rejects a typed stop time before the start, so only a clock change produces one. */
export function hasClockChanged(lists: EntryLists): boolean {
  return (
    listAllEntries(lists).some(hasLoweredSortTime) ||
    lists.interventions.some(
      ({ at, stoppedAt }) => stoppedAt !== null && getMinuteIndex(stoppedAt) < getMinuteIndex(at),
    )
  );
}
