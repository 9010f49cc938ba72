import type { Exam, ExamRegion } from './exam';
import type { HistoryEntry } from './historyEntry';
import { sortByRecency, type EntryOfKind, type TimedEntry } from './timedEntry';

export type RegionEntry = EntryOfKind<'recheck' | 'resolution'>;

export interface RegionHistory {
  /** The first finding. */
  text: string;
  notedAt: number | null;
  /** The last one is the latest. */
  entries: RegionEntry[];
}

export function isRegionEntry(entry: TimedEntry): entry is RegionEntry {
  return entry.kind === 'recheck' || entry.kind === 'resolution';
}

export function listRegionEntries(
  historyEntries: HistoryEntry[],
  region: ExamRegion,
): RegionEntry[] {
  return sortByRecency(
    historyEntries.filter(isRegionEntry).filter((entry) => entry.region === region),
  );
}

/**
 * The findings that reports state for `region`, or null if there are none. Outside the Findings
 * state, whatever follows the last resolution was entered in error and is omitted.
 */
export function getRegionHistory(
  { exam, historyEntries }: { exam: Exam; historyEntries: HistoryEntry[] },
  region: ExamRegion,
): RegionHistory | null {
  const { state, text, notedAt } = exam[region];
  const entries = listRegionEntries(historyEntries, region);
  if (state === 'Findings') return { text, notedAt, entries };
  const resolvedCount = entries.map(({ kind }) => kind).lastIndexOf('resolution') + 1;
  return resolvedCount === 0 ? null : { text, notedAt, entries: entries.slice(0, resolvedCount) };
}
