import { randomUUID } from 'node:crypto';

import type { HistoryEntry } from '../../src/domain/historyEntry';
import { createBlankIntervention, type Intervention } from '../../src/domain/intervention';
import type { PendingIntervention, PendingVitalSet } from '../../src/domain/pendingEntry';
import { createBlankVitalSet, type VitalSet } from '../../src/domain/vitalSet';
import { DEFAULT_NOW } from '../fakes/fakeClock';

/** Every value is blank unless overridden, so the default set cannot be saved. */
export function buildVitalSet(overrides: Partial<VitalSet> = {}): VitalSet {
  return { ...createBlankVitalSet(randomUUID(), overrides.takenAt ?? DEFAULT_NOW), ...overrides };
}

export function buildIntervention(overrides: Partial<Intervention> = {}): Intervention {
  return {
    ...createBlankIntervention(randomUUID(), overrides.at ?? DEFAULT_NOW),
    description: 'Splinted left ankle',
    ...overrides,
  };
}

/** `values` has the `kind` and that kind's own fields. */
export function buildHistoryEntry(values: Partial<HistoryEntry>): HistoryEntry {
  const at = values.at ?? DEFAULT_NOW;
  return { id: randomUUID(), at, sortAt: at, ...values } as HistoryEntry;
}

export function buildPendingVitalSet(overrides: Partial<PendingVitalSet> = {}): PendingVitalSet {
  const record = overrides.record ?? buildVitalSet();
  return {
    kind: 'vitalSet',
    openedAt: record.takenAt,
    record,
    typedText: {},
    tempUnit: 'C',
    glucoseUnit: null,
    ...overrides,
  };
}

export function buildPendingIntervention(
  overrides: Partial<Intervention> = {},
): PendingIntervention {
  const record = buildIntervention(overrides);
  return { kind: 'intervention', openedAt: record.at, record };
}
