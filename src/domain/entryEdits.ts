import type { Note } from './note';
import { isRegionEntry, listRegionEntries } from './regionHistory';
import { hasContent } from './text';
import { isInLaterMinute } from './time';
import {
  findEntry,
  getEntryTime,
  listAllEntries,
  sortByTime,
  sortStably,
  type EntryLists,
  type TimedEntry,
} from './timedEntry';

type ListUpdate = <Entry extends TimedEntry>(entries: Entry[]) => Entry[];

function updateLists(note: Note, update: ListUpdate): Note {
  return {
    ...note,
    vitalSets: update(note.vitalSets),
    interventions: update(note.interventions),
    historyEntries: update(note.historyEntries),
  };
}

/** An entry that is new, or whose time changed, becomes the last one of its minute. */
function putEntry<Entry extends TimedEntry>(entries: Entry[], entry: Entry): Entry[] {
  const stored = entries.find(({ id }) => id === entry.id);
  if (stored && getEntryTime(stored) === getEntryTime(entry)) {
    const updated = { ...entry, sortAt: stored.sortAt };
    return entries.map((other) => (other === stored ? updated : other));
  }
  const others = entries.filter((other) => other !== stored);
  return sortByTime([...others, { ...entry, sortAt: getEntryTime(entry) }]);
}

function putEntryInList(lists: EntryLists, entry: TimedEntry): Partial<EntryLists> {
  switch (entry.kind) {
    case 'vitalSet':
      return { vitalSets: putEntry(lists.vitalSets, entry) };
    case 'intervention': {
      const responseAt = hasContent(entry.response) ? entry.responseAt : null;
      return { interventions: putEntry(lists.interventions, { ...entry, responseAt }) };
    }
    default:
      return { historyEntries: putEntry(lists.historyEntries, entry) };
  }
}

/** Moves each `sortAt` that is later than `now` to just before `cutoff`, in the same order. */
function lowerFutureSortTimes(note: Note, now: number, cutoff: number): Note {
  const futureEntries = sortStably(
    listAllEntries(note).filter(({ sortAt }) => isInLaterMinute(sortAt, now)),
    (first, second) => first.sortAt - second.sortAt,
  );
  if (futureEntries.length === 0) return note;
  const sortTimes = new Map(
    futureEntries.map(({ id }, index) => [id, cutoff - futureEntries.length + index]),
  );
  return updateLists(note, (entries) =>
    entries.map((entry) => ({ ...entry, sortAt: sortTimes.get(entry.id) ?? entry.sortAt })),
  );
}

function getLatestRegionEntryId(note: Note, entry: TimedEntry): string | undefined {
  if (!isRegionEntry(entry)) return undefined;
  return listRegionEntries(note.historyEntries, entry.region).at(-1)?.id;
}

/** After a change to `entry`, its region is resolved if the latest entry is a resolution. */
function updateRegionState(note: Note, entry: TimedEntry): Note {
  if (!isRegionEntry(entry)) return note;
  const latestEntry = listRegionEntries(note.historyEntries, entry.region).at(-1);
  const state = latestEntry?.kind === 'resolution' ? 'NoFindings' : 'Findings';
  const finding = { ...note.exam[entry.region], state, unableReason: '' } as const;
  return { ...note, exam: { ...note.exam, [entry.region]: finding } };
}

export function deletePendingEntry(note: Note, entryId: string): Note {
  return {
    ...note,
    pendingEntries: note.pendingEntries.filter(({ record }) => record.id !== entryId),
    unreadableValues: note.unreadableValues.filter(
      ({ type, id }) => type !== 'pendingEntry' || id !== entryId,
    ),
  };
}

/** `openedAt` is when the entry's sheet opened, which is the default time of a new entry. */
export function saveEntry(note: Note, entry: TimedEntry, now: number, openedAt = now): Note {
  const isNew = !findEntry(note, entry.id);
  const base = isNew ? lowerFutureSortTimes(note, now, Math.min(now, openedAt)) : note;
  const saved = { ...deletePendingEntry(base, entry.id), ...putEntryInList(base, entry) };
  const isReordered = getLatestRegionEntryId(note, entry) !== getLatestRegionEntryId(saved, entry);
  return isNew || isReordered ? updateRegionState(saved, entry) : saved;
}

export function deleteEntry(note: Note, entryId: string): Note {
  const entry = findEntry(note, entryId);
  const remaining = updateLists(deletePendingEntry(note, entryId), (entries) =>
    entries.filter(({ id }) => id !== entryId),
  );
  return entry ? updateRegionState(remaining, entry) : remaining;
}
