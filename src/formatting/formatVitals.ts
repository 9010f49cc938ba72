import {
  formatBloodPressure,
  formatLabeledSign,
  formatSignValue,
  getSignGroup,
  SIGN_NAMES,
} from './formatSigns';
import { joinSentences } from './formatText';
import type { VitalsNotation } from './vitalsNotation';
import { NUMERIC_METRICS } from '../domain/metrics';
import type { SignName, VitalSet } from '../domain/vitalSet';
import { strings } from '../i18n/en';

/** The signs that are read as one list of numbers. */
const NUMBER_SIGN_NAMES: SignName[] = [...NUMERIC_METRICS, 'outOfRangeTempC'];

/** One phrase per filled sign or group among `names`, in reading order: "BP 118/78", "Pulse weak". */
export function listSignPhrases(
  vitalSet: VitalSet,
  notation: VitalsNotation,
  names: SignName[] = SIGN_NAMES,
): string[] {
  const phrases = new Map<string, string>();
  for (const name of SIGN_NAMES.filter((signName) => names.includes(signName))) {
    const valueText = formatSignValue(name, vitalSet, notation);
    if (valueText === null) continue;
    if (name === 'dbp' && phrases.has('sbp')) {
      phrases.set('sbp', `${strings.metrics.bloodPressure} ${formatBloodPressure(vitalSet)}`);
      continue;
    }
    const key = getSignGroup(name) ?? name;
    const phrase = phrases.get(key);
    // A semicolon separates the provider's own text from the chosen options.
    const separator = name === 'skin' ? '; ' : ', ';
    phrases.set(
      key,
      phrase ? phrase + separator + valueText : formatLabeledSign(name, valueText, notation),
    );
  }
  return [...phrases.values()];
}

/** "Alert. HR 104, BP 118/78. A+Ox4. Breathing labored, shallow." Empty if `names` are all blank. */
export function describeVitalSet(
  vitalSet: VitalSet,
  notation: VitalsNotation,
  names: SignName[] = SIGN_NAMES,
): string {
  const listPhrases = (isIncluded: (name: SignName) => boolean): string[] =>
    listSignPhrases(vitalSet, notation, names.filter(isIncluded));
  return joinSentences([
    ...listPhrases((name) => name === 'avpu'),
    listPhrases((name) => NUMBER_SIGN_NAMES.includes(name)).join(', '),
    ...listPhrases((name) => name !== 'avpu' && !NUMBER_SIGN_NAMES.includes(name)),
  ]);
}
