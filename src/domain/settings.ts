import * as v from 'valibot';

import { TEXT_LIMITS } from './limits';
import { TEMP_UNITS } from './temperature';

export const THEMES = ['Dark', 'Light'] as const;

export const SETTINGS_SCHEMA = v.object({
  theme: v.picklist(THEMES),
  tempUnit: v.picklist(TEMP_UNITS),
  defaultProvider: v.pipe(v.string(), v.maxLength(TEXT_LIMITS.providerName)),
  disclaimerAcceptedAt: v.nullable(v.number()),
});

export type Settings = v.InferOutput<typeof SETTINGS_SCHEMA>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'Dark',
  tempUnit: 'C',
  defaultProvider: '',
  disclaimerAcceptedAt: null,
};
