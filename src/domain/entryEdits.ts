import type { ExamRegion } from './exam';
import type { Note } from './note';
import { getRegionHistory, isRegionEntry, listRegionEntries } from './regionHistory';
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

/**
 * Moves each `sortAt` that is later than `now` to just before `openedAt`, in the same order. If the
 * note has an entry from after `openedAt`, as for a resumed sheet, they move to just before `now`.
 */
function lowerFutureSortTimes(note: Note, now: number, openedAt: number): Note {
  const futureEntries = sortStably(
    listAllEntries(note).filter(({ sortAt }) => isInLaterMinute(sortAt, now)),
    (first, second) => first.sortAt - second.sortAt,
  );
  if (futureEntries.length === 0) return note;
  const hasLaterEntry = listAllEntries(note).some(
    ({ sortAt }) => sortAt > openedAt && !isInLaterMinute(sortAt, now),
  );
  const cutoff = hasLaterEntry ? now : Math.min(now, openedAt);
  const sortTimes = new Map(
    futureEntries.map(({ id }, index) => [id, cutoff - futureEntries.length + index]),
  );
  return updateLists(note, (entries) =>
    entries.map((entry) => ({ ...entry, sortAt: sortTimes.get(entry.id) ?? entry.sortAt })),
  );
}

/** Removes the entries after a region's last resolution that were entered in error. */
function removeWithdrawnEntries(note: Note, region: ExamRegion): Note {
  const history = getRegionHistory(note, region);
  if (!history) return note;
  const withdrawnEntries: TimedEntry[] = listRegionEntries(note.historyEntries, region).slice(
    history.entries.length,
  );
  return {
    ...note,
    historyEntries: note.historyEntries.filter((entry) => !withdrawnEntries.includes(entry)),
  };
}

/**
 * Applies a change of `entry`. If that gives its region another latest entry, the region is resolved
 * when that one is a resolution, and has findings otherwise.
 */
function changeEntry(note: Note, entry: TimedEntry, applyChange: (note: Note) => Note): Note {
  if (!isRegionEntry(entry)) return applyChange(note);
  const { region } = entry;
  const before = removeWithdrawnEntries(note, region);
  const after = applyChange(before);
  const [previousEntry, latestEntry] = [before, after].map(({ historyEntries }) =>
    listRegionEntries(historyEntries, region).at(-1),
  );
  if (previousEntry?.id === latestEntry?.id) return after;
  const state = latestEntry?.kind === 'resolution' ? 'NoFindings' : 'Findings';
  const finding = { ...after.exam[region], state, unableReason: '', unableAt: null } as const;
  return { ...after, exam: { ...after.exam, [region]: finding } };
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
  const base = findEntry(note, entry.id) ? note : lowerFutureSortTimes(note, now, openedAt);
  return changeEntry(deletePendingEntry(base, entry.id), entry, (edited) => ({
    ...edited,
    ...putEntryInList(edited, entry),
  }));
}

export function deleteEntry(note: Note, entryId: string): Note {
  const entry = findEntry(note, entryId);
  const base = deletePendingEntry(note, entryId);
  if (!entry) return base;
  return changeEntry(base, entry, (edited) =>
    updateLists(edited, (entries) => entries.filter(({ id }) => id !== entryId)),
  );
}
