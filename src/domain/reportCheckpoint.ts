import * as v from 'valibot';

import { FACT_CHANGE_SCHEMA, type FactsByKey } from './fact';
import { INSTANT_SCHEMA } from './time';

const REPORTED_CHANGES_SCHEMA = v.array(v.pick(FACT_CHANGE_SCHEMA, ['key', 'after']));

/** A report that was given. It holds only the facts that differ from the earlier checkpoints. */
export const REPORT_CHECKPOINT_SCHEMA = v.object({
  id: v.string(),
  at: INSTANT_SCHEMA,
  changes: REPORTED_CHANGES_SCHEMA,
});

/** Short messages whose text and time are immutable, because one of them was opened for sharing. */
export const MESSAGE_BATCH_SCHEMA = v.object({
  id: v.string(),
  at: INSTANT_SCHEMA,
  messages: v.array(v.object({ text: v.string(), wasOpened: v.boolean() })),
  /** What the batch's checkpoint holds once it is marked reported. */
  changes: REPORTED_CHANGES_SCHEMA,
});

export type ReportCheckpoint = v.InferOutput<typeof REPORT_CHECKPOINT_SCHEMA>;
export type MessageBatch = v.InferOutput<typeof MESSAGE_BATCH_SCHEMA>;
export type ShortMessage = MessageBatch['messages'][number];

/** The state of the note as the receiver knows it after `checkpoints`. */
export function getReportedFacts(checkpoints: ReportCheckpoint[]): FactsByKey {
  const facts: FactsByKey = new Map();
  for (const { key, after } of checkpoints.flatMap(({ changes }) => changes)) {
    if (after) facts.set(key, after);
    else facts.delete(key);
  }
  return facts;
}
