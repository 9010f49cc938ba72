import * as v from 'valibot';

import { EXAM_REGIONS } from './exam';
import { EVACUATION_MODES, OUTCOMES, URGENCIES } from './fields';
import { INSTANT_SCHEMA } from './time';

const SHARED_SCHEMAS = { id: v.string(), at: INSTANT_SCHEMA, sortAt: INSTANT_SCHEMA };
const REGION = v.picklist(EXAM_REGIONS);
const URGENCY = v.nullable(v.picklist(URGENCIES));
const MODE = v.picklist(EVACUATION_MODES);

/** The timed entries that have no table of their own. A new kind needs no migration. */
export const HISTORY_ENTRY_SCHEMA = v.variant('kind', [
  v.object({ kind: v.literal('recheck'), ...SHARED_SCHEMAS, region: REGION, text: v.string() }),
  v.object({ kind: v.literal('resolution'), ...SHARED_SCHEMAS, region: REGION }),
  v.object({ kind: v.literal('move'), ...SHARED_SCHEMAS, locationText: v.string() }),
  v.object({ kind: v.literal('providerChange'), ...SHARED_SCHEMAS, providerName: v.string() }),
  v.object({ kind: v.literal('urgencyChange'), ...SHARED_SCHEMAS, from: URGENCY, to: URGENCY }),
  v.object({ kind: v.literal('modeChange'), ...SHARED_SCHEMAS, from: MODE, to: MODE }),
  v.object({
    kind: v.literal('earlierOutcome'),
    ...SHARED_SCHEMAS,
    outcome: v.picklist(OUTCOMES),
    outcomeParty: v.string(),
  }),
]);

export type HistoryEntry = v.InferOutput<typeof HISTORY_ENTRY_SCHEMA>;

export interface EntryText {
  /** Selects the text's length limit and its label. */
  field: 'findingText' | 'locationText' | 'providerName';
  value: string;
  createEntry(text: string): HistoryEntry;
}

/** The one text that `entry` requires. Null for a kind of which only the time can be edited. */
export function getEntryText(entry: HistoryEntry): EntryText | null {
  switch (entry.kind) {
    case 'recheck':
      return {
        field: 'findingText',
        value: entry.text,
        createEntry: (text) => ({ ...entry, text }),
      };
    case 'move':
      return {
        field: 'locationText',
        value: entry.locationText,
        createEntry: (locationText) => ({ ...entry, locationText }),
      };
    case 'providerChange':
      return {
        field: 'providerName',
        value: entry.providerName,
        createEntry: (providerName) => ({ ...entry, providerName }),
      };
    case 'resolution':
    case 'urgencyChange':
    case 'modeChange':
    case 'earlierOutcome':
      return null;
  }
}
