import type { Intervention } from '../../domain/intervention';
import {
  groupByDescription,
  sumFluidsByDay,
  type FluidTotals,
} from '../../domain/interventionSummary';
import { getDayIndex } from '../../domain/time';
import { sortByRecency } from '../../domain/timedEntry';

/** The ordinal of an entry among those with its category and description. `position` starts at 1. */
export interface Occurrence {
  position: number;
  count: number;
}

export interface LogRow extends Occurrence {
  intervention: Intervention;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Null on a day without fluid entries. */
  dayTotals: FluidTotals | null;
}

/** The rows of the log, newest first, from `interventions` in their stored order. */
export function createLogRows(interventions: Intervention[], utcOffsetMinutes: number): LogRow[] {
  const getDay = ({ at }: { at: number }): number => getDayIndex(at, utcOffsetMinutes);
  const occurrences = new Map<string, Occurrence>();
  for (const group of groupByDescription(sortByRecency(interventions)))
    group.forEach(({ id }, index) =>
      occurrences.set(id, { position: index + 1, count: group.length }),
    );
  const totalsByDay = new Map(
    sumFluidsByDay(interventions, utcOffsetMinutes).map((totals) => [getDay(totals), totals]),
  );
  const newestFirst = [...interventions].reverse();
  const days = newestFirst.map(getDay);
  return newestFirst.map((intervention, index) => ({
    intervention,
    ...(occurrences.get(intervention.id) ?? { position: 1, count: 1 }),
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
    dayTotals: totalsByDay.get(getDay(intervention)) ?? null,
  }));
}
