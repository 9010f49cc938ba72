import type { Intervention } from '../../domain/intervention';
import { groupByDescription } from '../../domain/interventionSummary';
import { collapseWhitespace } from '../../domain/text';
import { sortByRecency, sortStably } from '../../domain/timedEntry';

export interface EarlierEntry {
  latest: Intervention;
  count: number;
}

function normalizeDescription(description: string): string {
  return collapseWhitespace(description).toLowerCase();
}

/**
 * One item for each description that contains `typedText`. An exact match is first, then
 * medications, then the rest, each by recency.
 */
export function listEarlierEntries(
  interventions: Intervention[],
  typedText: string,
): EarlierEntry[] {
  const query = normalizeDescription(typedText);
  function getRank({ latest }: EarlierEntry): number {
    if (normalizeDescription(latest.description) === query) return 0;
    return latest.category === 'Medication' ? 1 : 2;
  }
  const matches = groupByDescription([...sortByRecency(interventions)].reverse())
    .flatMap((group) => (group[0] ? { latest: group[0], count: group.length } : []))
    .filter(({ latest }) => normalizeDescription(latest.description).includes(query));
  return sortStably(matches, (first, second) => getRank(first) - getRank(second));
}
