import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { DIFFERENTIAL_SCHEMA } from './differential';
import { EXAM_FINDING_SCHEMA, EXAM_REGIONS } from './exam';
import { FIELD_NAMES, FIELDS_SCHEMA, type FieldName, type Fields } from './fields';
import { TIMED_ENTRY_SCHEMA } from './timedEntry';

export type FieldFact = {
  [Name in FieldName]: { type: 'field'; name: Name; value: NonNullable<Fields[Name]> };
}[FieldName];

const UNTYPED_FIELD_FACT_SCHEMA = v.pipe(
  v.object({ type: v.literal('field'), name: v.picklist(FIELD_NAMES), value: v.unknown() }),
  v.check(({ name, value }) => v.is(FIELDS_SCHEMA.entries[name], value)),
);

/** One reportable part of a note, as stored values. Wording and the temperature unit are not in it. */
const FACT_SCHEMA = v.union([
  v.object({ type: v.literal('entry'), entry: TIMED_ENTRY_SCHEMA }),
  v.object({
    type: v.literal('finding'),
    region: v.picklist(EXAM_REGIONS),
    finding: EXAM_FINDING_SCHEMA,
  }),
  v.object({ type: v.literal('problems'), problems: v.array(DIFFERENTIAL_SCHEMA) }),
  v.custom<FieldFact>((input) => v.is(UNTYPED_FIELD_FACT_SCHEMA, input)),
]);

export type Fact = v.InferOutput<typeof FACT_SCHEMA>;

/** A blank field has no fact. */
export type FactsByKey = Map<string, Fact>;

/** `before` is null for an addition, and `after` is null for a removal. */
export const FACT_CHANGE_SCHEMA = v.object({
  key: v.string(),
  before: v.nullable(FACT_SCHEMA),
  after: v.nullable(FACT_SCHEMA),
});

export type FactChange = v.InferOutput<typeof FACT_CHANGE_SCHEMA>;

/** `id` is the field name, the region or the entry id. */
export function createFactKey(type: string, id: string): string {
  return `${type}:${id}`;
}

export function getFactKey(fact: Fact): string {
  switch (fact.type) {
    case 'field':
      return createFactKey(fact.type, fact.name);
    case 'finding':
      return createFactKey(fact.type, fact.region);
    case 'entry':
      return createFactKey(fact.type, fact.entry.id);
    case 'problems':
      return fact.type;
  }
}

/** Additions and edits in the order of `after`, then removals. Updates and amendments both use it. */
export function compareFacts(before: FactsByKey, after: FactsByKey): FactChange[] {
  return [...new Set([...after.keys(), ...before.keys()])]
    .map((key) => ({ key, before: before.get(key) ?? null, after: after.get(key) ?? null }))
    .filter((change) => !isDeepEqual(change.before, change.after));
}
