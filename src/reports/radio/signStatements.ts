import type { RadioContext } from './radioContext';
import { buildSignHistory, FIRST_SET_SIGN_NAMES, hasSign, type SignHistory } from './signHistory';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import type { SignName, VitalSet } from '../../domain/vitalSet';
import {
  formatBloodPressure,
  formatSignValue,
  getSignGroup,
  SIGN_NAMES,
} from '../../formatting/formatSigns';
import { listSignPhrases } from '../../formatting/formatVitals';

const MIN_SET_COUNT_FOR_FIRST_SET = 3;
export const EARLIER_NOTE_LIMIT = 3;

export const PRESSURE_NAMES: SignName[] = ['sbp', 'dbp'];

/** The values of these signs are phrases, so a previous value needs parentheses. */
const PHRASE_SIGN_NAMES: SignName[] = ['avpu', 'skin'];

/** Splits `names` into the runs that are read as one phrase: both pressures, or a sign group. */
function splitIntoPhraseGroups(names: SignName[]): SignName[][] {
  const groups = new Map<string, SignName[]>();
  for (const name of names) {
    const key = PRESSURE_NAMES.includes(name) ? 'pressure' : (getSignGroup(name) ?? name);
    groups.set(key, [...(groups.get(key) ?? []), name]);
  }
  return [...groups.values()];
}

/** One statement per phrase of the signs `names` in `vitalSet`. */
export function listPhraseStatements(
  label: string,
  vitalSet: VitalSet,
  names: SignName[],
  { notation }: RadioContext,
): Statement[] {
  return listSignPhrases(vitalSet, notation, names).map((text) => ({ label, text }));
}

/** The statements of one phrase group of the latest set: "HR 122 from 112". */
function listLatestStatements(
  vitalSet: VitalSet,
  names: SignName[],
  { previousSets }: SignHistory,
  context: RadioContext,
): Statement[] {
  const { wording, notation, formatInstant } = context;
  const label = wording.signsAt(formatInstant(vitalSet.takenAt));

  function listChanged(changedNames: SignName[], previousText: string): Statement[] {
    const formatChange = changedNames.some((name) => PHRASE_SIGN_NAMES.includes(name))
      ? wording.changedFromPhrase
      : wording.changedFrom;
    return listSignPhrases(vitalSet, notation, changedNames).map((text) => ({
      label,
      text: formatChange(flattenText(text), flattenText(previousText)),
      briefText: text,
    }));
  }

  const changes = names.flatMap((name) => {
    const previousSet = previousSets.get(name);
    const previousText = previousSet && formatSignValue(name, previousSet, notation);
    const isChanged = previousText && previousText !== formatSignValue(name, vitalSet, notation);
    return isChanged ? { name, previousText } : [];
  });

  // Two pressures read as a pair only if they come from one set, which holds for previous ones too.
  const pressureSet = previousSets.get('sbp');
  const isPressurePair =
    PRESSURE_NAMES.every((name) => names.includes(name)) && pressureSet === previousSets.get('dbp');
  const previousPressure = isPressurePair && pressureSet && formatBloodPressure(pressureSet);
  if (previousPressure && changes.length > 0) return listChanged(names, previousPressure);

  const unchangedNames = names.filter((name) => changes.every((change) => change.name !== name));
  return [
    ...listPhraseStatements(label, vitalSet, unchangedNames, context),
    ...changes.flatMap(({ name, previousText }) => listChanged([name], previousText)),
  ];
}

/** The current value of each sign of `names`, oldest set first, each with the time of its set. */
export function listCurrentSignStatements(
  names: SignName[],
  history: SignHistory,
  context: RadioContext,
): Statement[] {
  const { vitalSets, latestSets } = history;
  const sourceSets = new Set(latestSets.values());
  return vitalSets
    .filter((vitalSet) => sourceSets.has(vitalSet))
    .flatMap((vitalSet) => {
      const currentNames = names.filter((name) => latestSets.get(name) === vitalSet);
      if (vitalSet === vitalSets.at(-1)) {
        return splitIntoPhraseGroups(currentNames).flatMap((group) =>
          listLatestStatements(vitalSet, group, history, context),
        );
      }
      const label = context.wording.signsAt(context.formatInstant(vitalSet.takenAt));
      return listPhraseStatements(label, vitalSet, currentNames, context);
    });
}

/** The latest notes of the sets before the latest one, and the number of the others. */
export function listEarlierNoteStatements(
  { vitalSets }: SignHistory,
  { wording, formatInstant }: RadioContext,
): Statement[] {
  const notedSets = vitalSets.slice(0, -1).filter((vitalSet) => hasSign(vitalSet, 'note'));
  const statements = notedSets.slice(-EARLIER_NOTE_LIMIT).map(({ takenAt, note }) => ({
    label: wording.subjectAt(wording.earlierNote, formatInstant(takenAt)),
    text: note,
  }));
  const omittedCount = notedSets.length - statements.length;
  if (omittedCount === 0) return statements;
  const text = wording.moreNotes(omittedCount);
  return [...statements, { heading: wording.vitals, label: '', subject: wording.vitals, text }];
}

function listFirstSetStatements({ vitalSets }: SignHistory, context: RadioContext): Statement[] {
  const { wording, formatInstant } = context;
  const [firstSet] = vitalSets;
  if (!firstSet || vitalSets.length < MIN_SET_COUNT_FOR_FIRST_SET) return [];
  const label = wording.subjectAt(wording.firstSet, formatInstant(firstSet.takenAt));
  return listPhraseStatements(label, firstSet, FIRST_SET_SIGN_NAMES, context);
}

/** The signs of a whole report. They end with the latest set. */
export function listSignStatements(context: RadioContext): Statement[] {
  const history = buildSignHistory(context.note.vitalSets);
  return [
    ...listFirstSetStatements(history, context),
    ...listEarlierNoteStatements(history, context),
    ...listCurrentSignStatements(SIGN_NAMES, history, context),
  ];
}
