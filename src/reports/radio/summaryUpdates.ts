import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import {
  createEvacuationStatement,
  formatUrgency,
  isModeReported,
  listLocationStatements,
} from './summaryStatements';
import { isAddition, listEdits, type Changes, type UnreportedChanges } from './unreportedChanges';
import { getCurrentMode, getCurrentUrgency } from '../../domain/currentState';
import { findLatestEntry, listEntries, type EntryOfKind } from '../../domain/timedEntry';

/** Appends when a value was chosen, and the value that the receiver had or that it replaced. */
function formatTimedChange(
  text: string,
  since: number | null,
  previousText: string | null,
  { wording, formatInstant }: RadioContext,
): string {
  const timedText = since === null ? text : wording.since(text, formatInstant(since));
  return previousText === null ? timedText : wording.was(timedText, previousText);
}

function formatUrgencyUpdate(changes: UnreportedChanges, context: RadioContext): string | null {
  const { value, since } = getCurrentUrgency(context.note);
  if (value === null) return null;
  const text = formatUrgency(value, context);
  const fieldChange = changes.fields.get('urgency');
  if (!fieldChange && changes.urgencyChanges.size === 0) return text;
  const reported = fieldChange?.before?.name === 'urgency' ? fieldChange.before.value : null;
  const previous = fieldChange ? reported : findLatestEntry(context.note, 'urgencyChange')?.from;
  const previousText = previous ? formatUrgency(previous, context).toLowerCase() : null;
  return formatTimedChange(text, since, previousText, context);
}

function formatModeUpdate(changes: UnreportedChanges, context: RadioContext): string | null {
  const { note, wording } = context;
  const { value, since } = getCurrentMode(note);
  const text = wording.modes[value];
  const fieldChange = changes.fields.get('mode');
  if (!fieldChange && changes.modeChanges.size === 0) return isModeReported(note) ? text : null;
  const reported = fieldChange?.before?.name === 'mode' ? fieldChange.before.value : null;
  const previous = fieldChange ? reported : findLatestEntry(note, 'modeChange')?.from;
  const previousText = previous && previous !== 'Undecided' ? wording.modes[previous] : null;
  return formatTimedChange(text, since, previousText, context);
}

/** Every update has the urgency and the mode. One that changed has its time and its previous value. */
export function createEvacuationUpdate(
  changes: UnreportedChanges,
  context: RadioContext,
): Statement {
  const urgencyText = formatUrgencyUpdate(changes, context);
  return createEvacuationStatement(urgencyText, formatModeUpdate(changes, context), context);
}

/** The current location, if a change can have affected it. */
export function listLocationUpdates(
  { fields, moves }: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const isAffected =
    moves.size > 0 || (fields.has('locationText') && !findLatestEntry(context.note, 'move'));
  return isAffected ? listLocationStatements(context.wording.fields.locationText, context) : [];
}

type TextEntry = EntryOfKind<'move' | 'providerChange'>;

function getEntryText(entry: TextEntry): string {
  return entry.kind === 'move' ? entry.locationText : entry.providerName;
}

/** The corrections and additions among the entries of `kind`. The summary reads the latest move. */
function listTextEntryUpdates(
  kind: TextEntry['kind'],
  changes: Changes<TextEntry>,
  context: RadioContext,
): Statement[] {
  const { note, wording, formatInstant } = context;
  const latestId = findLatestEntry(note, kind)?.id;
  const name = kind === 'move' ? wording.moved : wording.newProvider;
  const formatSubject = ({ at }: TextEntry): string => wording.subjectAt(name, formatInstant(at));

  const corrections = listEdits(changes).map(({ before, after }) => {
    const text = flattenText(getEntryText(before));
    const isRetimed = after !== null && after.at !== before.at;
    const correction = {
      subject: formatSubject(after ?? before),
      text: after && getEntryText(after),
      replacedText: isRetimed ? wording.textAt(text, formatInstant(before.at)) : text,
      isSuperseded: after !== null && after.id !== latestId,
    };
    return createCorrection(correction, context);
  });
  const additions = listEntries(note, kind)
    .filter(({ id }) => isAddition(changes, id) && !(kind === 'move' && id === latestId))
    .map((entry) => {
      const subject = formatSubject(entry);
      const label = entry.id === latestId ? subject : wording.earlier(subject);
      return { label, subject, text: getEntryText(entry) };
    });
  return [...corrections, ...additions];
}

export function listMoveAndProviderUpdates(
  { moves, providerChanges }: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  return [
    ...listTextEntryUpdates('move', moves, context),
    ...listTextEntryUpdates('providerChange', providerChanges, context),
  ];
}
