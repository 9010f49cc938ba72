import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { FACT_CHANGE_SCHEMA, type FactChange } from './fact';
import { INSTANT_SCHEMA } from './time';

/** A change to a Complete note. Its id is shared by the autosaves of one edit session of a field. */
export const AMENDMENT_SCHEMA = v.object({
  id: v.string(),
  at: INSTANT_SCHEMA,
  ...FACT_CHANGE_SCHEMA.entries,
});

export type Amendment = v.InferOutput<typeof AMENDMENT_SCHEMA>;

/** Merges `change` into the amendment of the same edit session, and drops one that changes nothing. */
export function appendAmendment(
  amendments: Amendment[],
  change: FactChange,
  { at, editSessionId }: { at: number; editSessionId: string },
): Amendment[] {
  const id = `${editSessionId}/${change.key}`;
  const earlier = amendments.find((amendment) => amendment.id === id);
  if (!earlier) return [...amendments, { ...change, id, at }];
  if (isDeepEqual(earlier.before, change.after))
    return amendments.filter((amendment) => amendment !== earlier);
  return amendments.map((amendment) =>
    amendment === earlier ? { ...earlier, at, after: change.after } : amendment,
  );
}
