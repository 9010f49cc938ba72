import { millisecondsInMinute } from 'date-fns/constants';

import { deleteEntry, deletePendingEntry, saveEntry } from './entryEdits';
import type { ExamFinding, ExamRegion } from './exam';
import { createFactKey } from './fact';
import { createFieldGroups, getFields, type Fields } from './fields';
import type { Note } from './note';
import type { EditContext } from './noteEdit';
import { listRegionEntries } from './regionHistory';
import { getReportedFacts } from './reportCheckpoint';
import { hasContent } from './text';
import { isInLaterMinute } from './time';
import { findLatestEntry, type EntryOfKind } from './timedEntry';

/** Changes of urgency or mode that follow each other within this interval count as one. */
const MERGE_INTERVAL_MS = 2 * millisecondsInMinute;

type EvacuationChange = EntryOfKind<'urgencyChange' | 'modeChange'>;

/** A change that was reported stays separate, because the receiver acted on it. */
function canMergeChanges(note: Note, earlier: EvacuationChange, later: EvacuationChange): boolean {
  const intervalMs = later.at - earlier.at;
  if (intervalMs < 0 || intervalMs > MERGE_INTERVAL_MS || earlier.to !== later.from) return false;
  const batch = note.messageBatch ? [note.messageBatch] : [];
  const reportedFacts = getReportedFacts([...note.reportCheckpoints, ...batch]);
  return !reportedFacts.has(createFactKey('entry', earlier.id));
}

function mergeChanges<Change extends EvacuationChange>(earlier: Change, later: Change): Change {
  return { ...later, id: earlier.id, from: earlier.from };
}

function recordChange(note: Note, change: EvacuationChange): Note {
  if (change.from === change.to) return note;
  const earlier = findLatestEntry(note, change.kind);
  if (!earlier || !canMergeChanges(note, earlier, change))
    return saveEntry(note, change, change.at);
  if (earlier.from === change.to) return deleteEntry(note, earlier.id);
  return saveEntry(note, mergeChanges(earlier, change), change.at);
}

/** The type of a patch allows undefined, which must not clear a value. */
function omitUndefined<Values>(patch: Partial<Values>): Partial<Values> {
  return Object.fromEntries(
    Object.entries(patch).filter(([, value]) => value !== undefined),
  ) as Partial<Values>;
}

/** The outcome that `after` follows at a later time. Null for any other change, which is a correction. */
function createEarlierOutcome(
  before: Fields,
  after: Fields,
  id: string,
): EntryOfKind<'earlierOutcome'> | null {
  const { outcome, outcomeAt: at, outcomeParty } = before;
  if (outcome === null || after.outcome === null || after.outcome === outcome) return null;
  if (at === null || after.outcomeAt === null || !isInLaterMinute(after.outcomeAt, at)) return null;
  return { kind: 'earlierOutcome', id, at, sortAt: at, outcome, outcomeParty };
}

export function setFields(note: Note, patch: Partial<Fields>, context: EditContext): Note {
  const before = getFields(note);
  const after = { ...before, ...omitUndefined(patch) };
  const earlierOutcome = createEarlierOutcome(before, after, `${context.editSessionId}/outcome`);
  // The stored party belongs to the earlier outcome.
  const outcomeParty = earlierOutcome ? (patch.outcomeParty ?? '') : after.outcomeParty;
  const times = { at: context.editedAt, sortAt: context.editedAt };
  const changes: EvacuationChange[] = [
    {
      kind: 'urgencyChange',
      id: `${context.editSessionId}/urgency`,
      ...times,
      from: before.urgency,
      to: after.urgency,
    },
    {
      kind: 'modeChange',
      id: `${context.editSessionId}/mode`,
      ...times,
      from: before.mode,
      to: after.mode,
    },
  ];
  const edited = changes.reduce(recordChange, {
    ...note,
    ...createFieldGroups({ ...after, outcomeParty }),
    isIncidentTimeEntered: note.isIncidentTimeEntered || patch.incidentAt !== undefined,
  });
  return earlierOutcome ? saveEntry(edited, earlierOutcome, context.editedAt) : edited;
}

export function listPendingRecheckIds({ pendingEntries }: Note, region: ExamRegion): string[] {
  return pendingEntries
    .filter(({ record }) => record.kind === 'recheck' && record.region === region)
    .map(({ record }) => record.id);
}

/** A finding is timed when Findings is chosen, unless the region kept one from before. */
export function setFinding(
  note: Note,
  region: ExamRegion,
  patch: Partial<ExamFinding>,
  now: number,
): Note {
  const stored = note.exam[region];
  const isFirstFinding =
    patch.state === 'Findings' &&
    stored.state !== 'Findings' &&
    !hasContent(stored.text) &&
    listRegionEntries(note.historyEntries, region).length === 0;
  const isNewlyUnable = patch.state === 'UnableToExamine' && stored.state !== 'UnableToExamine';
  const patched = {
    ...stored,
    ...(isFirstFinding ? { notedAt: now } : {}),
    ...(isNewlyUnable ? { unableAt: now } : {}),
    ...omitUndefined(patch),
  };
  const finding =
    patched.state === 'UnableToExamine'
      ? patched
      : { ...patched, unableReason: '', unableAt: null };
  const edited = { ...note, exam: { ...note.exam, [region]: finding } };
  // Saving a pending recheck would restore the findings that were entered in error.
  const isEnteredInError = stored.state === 'Findings' && finding.state !== 'Findings';
  return isEnteredInError
    ? listPendingRecheckIds(note, region).reduce(deletePendingEntry, edited)
    : edited;
}
