import { isFluid, type Intervention } from './intervention';
import { collapseWhitespace } from './text';
import { getDayIndex } from './time';

/** A direction is null if none of its entries has a volume. */
export interface FluidTotals {
  inMl: number | null;
  outMl: number | null;
  /** The number of fluid entries that have no volume, and so are in neither total. */
  unmeasuredCount: number;
}

function groupInterventions<Key>(
  interventions: Intervention[],
  getKey: (intervention: Intervention) => Key,
): Intervention[][] {
  const groups = new Map<Key, Intervention[]>();
  for (const intervention of interventions) {
    const key = getKey(intervention);
    const group = groups.get(key) ?? [];
    group.push(intervention);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Groups entries of one category whose descriptions differ at most in case and spacing. */
export function groupByDescription(interventions: Intervention[]): Intervention[][] {
  return groupInterventions(
    interventions,
    ({ category, description }) => `${category} ${collapseWhitespace(description).toLowerCase()}`,
  );
}

export function sumFluids(interventions: Intervention[]): FluidTotals {
  const totals: FluidTotals = { inMl: null, outMl: null, unmeasuredCount: 0 };
  for (const { category, volumeMl } of interventions.filter(isFluid)) {
    const direction = category === 'FluidIn' ? 'inMl' : 'outMl';
    if (volumeMl === null) totals.unmeasuredCount++;
    else totals[direction] = (totals[direction] ?? 0) + volumeMl;
  }
  return totals;
}

/** One item per day that has a fluid entry. `at` is the time of that day's first entry. */
export function sumFluidsByDay(
  interventions: Intervention[],
  utcOffsetMinutes: number,
): (FluidTotals & { at: number })[] {
  return groupInterventions(interventions.filter(isFluid), ({ at }) =>
    getDayIndex(at, utcOffsetMinutes),
  ).map((fluids) => ({ ...sumFluids(fluids), at: Math.min(...fluids.map(({ at }) => at)) }));
}
