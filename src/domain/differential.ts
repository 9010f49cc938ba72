import * as v from 'valibot';

export const DIFFERENTIAL_SCHEMA = v.object({ id: v.string(), text: v.string() });

export type Differential = v.InferOutput<typeof DIFFERENTIAL_SCHEMA>;

/** Returns `differentials` itself if `id` or `toIndex` is not in the list. */
export function moveDifferential(
  differentials: Differential[],
  id: string,
  toIndex: number,
): Differential[] {
  const moved = differentials.find((differential) => differential.id === id);
  if (!moved || !differentials[toIndex]) return differentials;
  const others = differentials.filter((differential) => differential !== moved);
  return [...others.slice(0, toIndex), moved, ...others.slice(toIndex)];
}
