import * as v from 'valibot';

import { TEXT_LIMITS } from './limits';
import { TEMP_UNITS } from './temperature';

export const THEMES = ['Dark', 'Light'] as const;

/** A key that is absent or invalid takes its default, and leaves the others as stored. */
export const SETTINGS_SCHEMA = v.object({
  theme: v.fallback(v.picklist(THEMES), 'Dark'),
  tempUnit: v.fallback(v.picklist(TEMP_UNITS), 'C'),
  defaultProvider: v.fallback(v.pipe(v.string(), v.maxLength(TEXT_LIMITS.providerName)), ''),
  disclaimerAcceptedAt: v.fallback(v.nullable(v.number()), null),
});

export type Settings = v.InferOutput<typeof SETTINGS_SCHEMA>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(SETTINGS_SCHEMA);
