import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { listOutcomeStatements } from './summaryStatements';
import { isAddition, listEdits, type UnreportedChanges } from './unreportedChanges';
import type { Note } from '../../domain/note';
import { isInSameMinute } from '../../domain/time';
import { findLatestEntry, listEntries, type EntryOfKind } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';

// As with the current outcome, the radio omits who received the patient or witnessed it.

type EarlierOutcome = EntryOfKind<'earlierOutcome'>;

const { outcomes } = strings.evacuation;

function formatSubject({ at }: EarlierOutcome, { wording, formatInstant }: RadioContext): string {
  return wording.subjectAt(strings.entryKinds.earlierOutcome, formatInstant(at));
}

function formatTimedOutcome(entry: EarlierOutcome, context: RadioContext): string {
  return context.wording.textAt(outcomes[entry.outcome], context.formatInstant(entry.at));
}

function createStatement(entry: EarlierOutcome, context: RadioContext): Statement {
  return { label: formatSubject(entry, context), text: outcomes[entry.outcome] };
}

export function listEarlierOutcomeStatements(context: RadioContext): Statement[] {
  return listEntries(context.note, 'earlierOutcome').map((entry) =>
    createStatement(entry, context),
  );
}

function listAddedEntries({ earlierOutcomes }: UnreportedChanges, note: Note): EarlierOutcome[] {
  return listEntries(note, 'earlierOutcome').filter(({ id }) => isAddition(earlierOutcomes, id));
}

/**
 * If the reported outcome is now an earlier outcome, its fields were not corrected. The result omits
 * their changes, and has an edit of that entry if its time differs from the reported one.
 */
export function omitSupersededOutcome(changes: UnreportedChanges, note: Note): UnreportedChanges {
  const outcomeChange = changes.fields.get('outcome');
  const reportedOutcome = outcomeChange ? outcomeChange.before?.value : note.evacuation.outcome;
  const entry = listAddedEntries(changes, note).find(({ outcome }) => outcome === reportedOutcome);
  if (!entry) return changes;

  const fields = new Map(
    [...changes.fields].filter(([name]) => name !== 'outcome' && name !== 'outcomeAt'),
  );
  const earlierOutcomes = new Map(changes.earlierOutcomes);
  const reportedTime = changes.fields.get('outcomeAt')?.before;
  if (reportedTime?.name === 'outcomeAt' && !isInSameMinute(reportedTime.value, entry.at))
    earlierOutcomes.set(entry.id, { before: { ...entry, at: reportedTime.value }, after: entry });
  return { ...changes, fields, earlierOutcomes };
}

/** The unreported entry that the current outcome follows. */
function findPreviousOutcome(changes: UnreportedChanges, note: Note): EarlierOutcome | undefined {
  if (note.evacuation.outcome === null) return undefined;
  const latestEntry = findLatestEntry(note, 'earlierOutcome');
  return listAddedEntries(changes, note).find((entry) => entry === latestEntry);
}

/** "Handed over at 16:00 (was released at 14:00)" */
export function listCurrentOutcomeUpdates(
  changes: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const statements = listOutcomeStatements(context);
  const previous = findPreviousOutcome(changes, context.note);
  if (!previous) return statements;
  const timedText = formatTimedOutcome(previous, context);
  const previousText = timedText.charAt(0).toLowerCase() + timedText.slice(1);
  return statements.map((statement) => ({
    ...statement,
    text: context.wording.was(statement.text, previousText),
  }));
}

/** The corrections, and the additions other than the one that the current outcome states. */
export function listEarlierOutcomeUpdates(
  changes: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const previous = findPreviousOutcome(changes, context.note);
  const corrections = listEdits(changes.earlierOutcomes).map(({ before, after }) => {
    const correction = {
      subject: formatSubject(after ?? before, context),
      text: after && outcomes[after.outcome],
      replacedText: formatTimedOutcome(before, context),
    };
    return createCorrection(correction, context);
  });
  const additions = listAddedEntries(changes, context.note)
    .filter((entry) => entry !== previous)
    .map((entry) => createStatement(entry, context));
  return [...corrections, ...additions];
}
