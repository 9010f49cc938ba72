import isDeepEqual from 'fast-deep-equal';

import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import { buildSignHistory, hasSign, type SignHistory } from './signHistory';
import {
  EARLIER_NOTE_LIMIT,
  listCurrentSignStatements,
  listEarlierNoteStatements,
  listPhraseStatements,
  PRESSURE_NAMES,
} from './signStatements';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import type { Changes } from './unreportedChanges';
import type { SignName, VitalSet } from '../../domain/vitalSet';
import { SIGN_NAMES } from '../../formatting/formatSigns';
import { listSignPhrases } from '../../formatting/formatVitals';
import { mergeTemperatures } from '../mergeTemperatures';

interface SetChange {
  before: VitalSet | null;
  after: VitalSet | null;
  /** The signs that have a value now and had none. */
  addedNames: SignName[];
  /** The signs whose reported value was edited or removed. */
  editedNames: SignName[];
  isRetimed: boolean;
}

function compareSets(before: VitalSet | null, after: VitalSet | null): SetChange {
  const wasFilled = (name: SignName): boolean => before !== null && hasSign(before, name);
  const isEdited = (name: SignName): boolean =>
    wasFilled(name) && !isDeepEqual(before?.[name], after?.[name]);
  return {
    before,
    after,
    addedNames: SIGN_NAMES.filter((name) => !wasFilled(name) && after && hasSign(after, name)),
    editedNames: SIGN_NAMES.filter((name) =>
      PRESSURE_NAMES.includes(name)
        ? wasFilled(name) && PRESSURE_NAMES.some(isEdited)
        : isEdited(name),
    ),
    isRetimed: before !== null && after !== null && before.takenAt !== after.takenAt,
  };
}

function listCorrections(
  { before, after, editedNames, isRetimed }: SetChange,
  history: SignHistory,
  context: RadioContext,
): Statement[] {
  const { wording, notation, formatInstant } = context;
  if (!before || (editedNames.length === 0 && !isRetimed)) return [];
  const describeSet = (vitalSet: VitalSet): string =>
    [
      ...(isRetimed ? [wording.takenAt(formatInstant(vitalSet.takenAt))] : []),
      ...listSignPhrases(vitalSet, notation, editedNames).map(flattenText),
    ].join(', ');
  const correction = {
    subject: wording.signsAt(formatInstant((after ?? before).takenAt)),
    text: (after && describeSet(after)) || null,
    replacedText: describeSet(before),
    isSuperseded: after !== null && after.id !== history.vitalSets.at(-1)?.id,
  };
  return [createCorrection(correction, context)];
}

/** The signs whose current value `change` can have replaced, or restored from an earlier set. */
function listAffectedNames({ after, addedNames, editedNames, isRetimed }: SetChange): SignName[] {
  const retimedNames = after && isRetimed ? SIGN_NAMES.filter((name) => hasSign(after, name)) : [];
  const correctedNames = [...editedNames, ...retimedNames];
  // A corrected AVPU level can make an earlier orientation current again.
  if (correctedNames.includes('avpu')) correctedNames.push('orientation');
  return [...addedNames, ...correctedNames];
}

/** Whether a correction can have moved a note that was only counted in among those that are read. */
function canRestoreNotes(setChanges: SetChange[], { vitalSets }: SignHistory): boolean {
  const displacedCount = setChanges.filter(
    ({ before, after, editedNames, isRetimed }) =>
      before && (!after || isRetimed || editedNames.includes('note')),
  ).length;
  const noteCount = vitalSets.filter((vitalSet) => hasSign(vitalSet, 'note')).length;
  return displacedCount > 0 && noteCount + displacedCount > EARLIER_NOTE_LIMIT;
}

/**
 * The corrections, then the new values that a later set supersedes, then the current value of every
 * sign that those mention. So a back-timed or corrected value is never the last one that is read.
 */
export function listSignUpdates(changes: Changes<VitalSet>, context: RadioContext): Statement[] {
  const { wording, formatInstant } = context;
  const history = buildSignHistory(context.note.vitalSets);
  const setChanges = [...changes.values()].map(({ before, after }) =>
    compareSets(before && mergeTemperatures(before), after && mergeTemperatures(after)),
  );
  const addedNamesById = new Map(setChanges.map((change) => [change.after?.id, change.addedNames]));
  const supersededStatements = history.vitalSets.flatMap((vitalSet) => {
    const names = addedNamesById
      .get(vitalSet.id)
      ?.filter((name) => history.latestSets.get(name) !== vitalSet);
    if (!names) return [];
    const label = wording.earlierSignsAt(formatInstant(vitalSet.takenAt));
    return listPhraseStatements(label, vitalSet, names, context);
  });
  const affectedNames = new Set(setChanges.flatMap(listAffectedNames));
  const areNotesRestated = canRestoreNotes(setChanges, history);
  if (areNotesRestated) affectedNames.add('note');
  return [
    ...setChanges.flatMap((change) => listCorrections(change, history, context)),
    ...(areNotesRestated ? listEarlierNoteStatements(history, context) : []),
    ...supersededStatements,
    ...listCurrentSignStatements(
      SIGN_NAMES.filter((name) => affectedNames.has(name)),
      history,
      context,
    ),
  ];
}
