import { hasContent } from '../../domain/text';
import { sortByRecency } from '../../domain/timedEntry';
import { isOrientationSuperseded } from '../../domain/trend';
import type { SignName, VitalSet } from '../../domain/vitalSet';
import { SIGN_NAMES } from '../../formatting/formatSigns';
import { mergeTemperatures } from '../mergeTemperatures';

/**
 * How a report reads each sign. 'firstSet' and 'latest' are read at their latest value, and
 * 'firstSet' in the first set too. A 'note' belongs to its set, and no later note replaces it.
 */
const SIGN_ROLES: Record<SignName, 'firstSet' | 'latest' | 'note'> = {
  avpu: 'firstSet',
  hr: 'firstSet',
  rr: 'firstSet',
  sbp: 'firstSet',
  dbp: 'firstSet',
  spo2: 'firstSet',
  tempC: 'firstSet',
  outOfRangeTempC: 'firstSet',
  gcs: 'firstSet',
  glucose: 'firstSet',
  painScore: 'firstSet',
  orientation: 'latest',
  pupils: 'latest',
  pulseStrength: 'latest',
  pulseRhythm: 'latest',
  radialPulse: 'latest',
  breathingEffort: 'latest',
  breathingDepth: 'latest',
  breathingRhythm: 'latest',
  skinColor: 'latest',
  skinTemperature: 'latest',
  skinMoisture: 'latest',
  skin: 'latest',
  note: 'note',
};

export const FIRST_SET_SIGN_NAMES = SIGN_NAMES.filter((name) => SIGN_ROLES[name] === 'firstSet');

export interface SignHistory {
  /** The last one is the latest. */
  vitalSets: VitalSet[];
  /** The set that holds each sign's current value. Only the latest set's note is current. */
  latestSets: Map<SignName, VitalSet>;
  /** The set that holds the value before that one. */
  previousSets: Map<SignName, VitalSet>;
}

export function hasSign(vitalSet: VitalSet, name: SignName): boolean {
  const value = vitalSet[name];
  return typeof value === 'string' ? hasContent(value) : value !== null;
}

export function buildSignHistory(storedSets: VitalSet[]): SignHistory {
  const vitalSets = sortByRecency(storedSets).map(mergeTemperatures);
  const history: SignHistory = { vitalSets, latestSets: new Map(), previousSets: new Map() };
  for (const name of SIGN_NAMES) {
    const candidates = SIGN_ROLES[name] === 'note' ? vitalSets.slice(-1) : vitalSets;
    const filledSets = candidates.filter((vitalSet) => hasSign(vitalSet, name));
    const [latestSet, previousSet] = [filledSets.at(-1), filledSets.at(-2)];
    if (latestSet) history.latestSets.set(name, latestSet);
    if (previousSet) history.previousSets.set(name, previousSet);
  }
  if (isOrientationSuperseded(storedSets)) history.latestSets.delete('orientation');
  return history;
}
