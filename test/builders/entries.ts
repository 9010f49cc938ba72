import { randomUUID } from 'node:crypto';

import type { Intervention } from '../../src/domain/note';
import type { PendingVitalSet } from '../../src/domain/pendingEntry';
import { createBlankVitalSet, type VitalSet } from '../../src/domain/vitalSet';
import { DEFAULT_NOW } from '../fakes/fakeClock';

/** Every value is blank unless overridden, so the default set cannot be saved. */
export function buildVitalSet(overrides: Partial<VitalSet> = {}): VitalSet {
  return { ...createBlankVitalSet(randomUUID(), DEFAULT_NOW), ...overrides };
}

export function buildIntervention(overrides: Partial<Intervention> = {}): Intervention {
  return {
    id: randomUUID(),
    at: DEFAULT_NOW,
    description: 'Splinted left ankle',
    response: '',
    ...overrides,
  };
}

export function buildPendingVitalSet(overrides: Partial<PendingVitalSet> = {}): PendingVitalSet {
  return { kind: 'vitalSet', record: buildVitalSet(), typedText: {}, tempUnit: 'C', ...overrides };
}
