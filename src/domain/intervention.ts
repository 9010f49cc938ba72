import * as v from 'valibot';

import { INSTANT_SCHEMA } from './time';

export const INTERVENTION_CATEGORIES = [
  'Treatment',
  'Medication',
  'Event',
  'FluidIn',
  'FluidOut',
] as const;

export type InterventionCategory = (typeof INTERVENTION_CATEGORIES)[number];

export const INTERVENTION_SCHEMA = v.object({
  kind: v.literal('intervention'),
  id: v.string(),
  at: INSTANT_SCHEMA,
  sortAt: INSTANT_SCHEMA,
  /** Null if it was stored in format 1, which has no categories. */
  category: v.nullable(v.picklist(INTERVENTION_CATEGORIES)),
  description: v.string(),
  volumeMl: v.nullable(v.number()),
  /** The entry has a duration. It remains true after `stoppedAt` is set. */
  isOngoing: v.boolean(),
  stoppedAt: v.nullable(INSTANT_SCHEMA),
  response: v.string(),
  /** Null without a response, and for a response that was stored in format 1. */
  responseAt: v.nullable(INSTANT_SCHEMA),
});

export type Intervention = v.InferOutput<typeof INTERVENTION_SCHEMA>;

export function createBlankIntervention(id: string, at: number): Intervention {
  return {
    kind: 'intervention',
    id,
    at,
    sortAt: at,
    category: 'Treatment',
    description: '',
    volumeMl: null,
    isOngoing: false,
    stoppedAt: null,
    response: '',
    responseAt: null,
  };
}

export function isFluid({ category }: Pick<Intervention, 'category'>): boolean {
  return category === 'FluidIn' || category === 'FluidOut';
}

/** The entries that are Ongoing and not stopped. */
export function listRunningInterventions(interventions: Intervention[]): Intervention[] {
  return interventions.filter(({ isOngoing, stoppedAt }) => isOngoing && stoppedAt === null);
}
