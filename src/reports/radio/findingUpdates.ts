import { createCorrection } from './correction';
import {
  createFirstFindingStatement,
  createRegionEntryStatement,
  formatRegionEntryText,
  formatRegionLabel,
  formatRegionState,
  getRegionName,
  listLatestRegionStatements,
  listRegionStateStatements,
} from './findingStatements';
import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import { isAddition, listEdits, type Change, type UnreportedChanges } from './unreportedChanges';
import { BLANK_FINDING, EXAM_REGIONS, type ExamFinding, type ExamRegion } from '../../domain/exam';
import { getRegionHistory, type RegionEntry, type RegionHistory } from '../../domain/regionHistory';
import { hasContent } from '../../domain/text';
import { formatFindingText } from '../../formatting/formatExam';

/** The fact of a region that has no history holds only its state. */
function hasFirstFinding(finding: ExamFinding | null): boolean {
  if (!finding) return false;
  return finding.state === 'Findings' || finding.notedAt !== null || hasContent(finding.text);
}

/** Examining a region, or finding something in it, is a new event. Any other change is a correction. */
function isFindingCorrected({ before, after }: Change<ExamFinding>): boolean {
  if (!before) return false;
  if (hasFirstFinding(before))
    return (
      !hasFirstFinding(after) || before.text !== after?.text || before.notedAt !== after.notedAt
    );
  if (hasFirstFinding(after) || after?.state === 'NoFindings') return false;
  // The radio omits `unableAt`, so a change of that time alone corrects nothing.
  return formatRegionState(before) !== formatRegionState(after ?? BLANK_FINDING);
}

/** `text`, followed by the time `at` if the label of the correction has another one. */
function appendTime(
  text: string,
  at: number | null,
  labelAt: number | null,
  context: RadioContext,
): string {
  if (at === null || at === labelAt) return text;
  return context.wording.textAt(flattenText(text), context.formatInstant(at));
}

function listFindingCorrections(
  region: ExamRegion,
  change: Change<ExamFinding> | undefined,
  history: RegionHistory | null,
  context: RadioContext,
): Statement[] {
  if (!change?.before || !isFindingCorrected(change)) return [];
  const { before } = change;
  const after = change.after ?? BLANK_FINDING;
  const describeFinding = (finding: ExamFinding): string =>
    hasFirstFinding(finding) ? formatFindingText(finding.text) : formatRegionState(finding);
  const correction = {
    subject: formatRegionLabel(getRegionName(region, context), after.notedAt, context),
    text: describeFinding(after),
    replacedText: appendTime(describeFinding(before), before.notedAt, after.notedAt, context),
    isSuperseded: history !== null && history.entries.length > 0,
  };
  return [createCorrection(correction, context)];
}

function createEntryCorrection(
  { before, after }: { before: RegionEntry; after: RegionEntry | null },
  history: RegionHistory | null,
  context: RadioContext,
): Statement {
  const { at, region } = after ?? before;
  const correction = {
    subject: formatRegionLabel(getRegionName(region, context), at, context),
    text: after && formatRegionEntryText(after),
    replacedText: appendTime(formatRegionEntryText(before), before.at, at, context),
    isSuperseded: after !== null && after.id !== history?.entries.at(-1)?.id,
  };
  return createCorrection(correction, context);
}

/** The corrections and the new entries of `region`, ending with its current finding. */
function listRegionUpdates(
  region: ExamRegion,
  { findings, regionEntries }: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const findingChange = findings.get(region);
  const history = getRegionHistory(context.note, region);
  const entryEdits = listEdits(regionEntries).filter(({ before }) => before.region === region);
  const findingCorrections = listFindingCorrections(region, findingChange, history, context);
  const corrections = [
    ...findingCorrections,
    ...entryEdits.map((edit) => createEntryCorrection(edit, history, context)),
  ];
  if (!history) return corrections;

  const addedEntries = history.entries.filter(({ id }) => isAddition(regionEntries, id));
  if (!findingChange && entryEdits.length === 0 && addedEntries.length === 0) return [];
  const isFirstFindingNew = findingChange && !hasFirstFinding(findingChange.before);
  const isFirstFindingRestated = history.entries.length === 0 && findingCorrections.length === 0;
  return [
    ...corrections,
    ...(isFirstFindingNew || isFirstFindingRestated
      ? [createFirstFindingStatement(region, history, context)]
      : []),
    ...addedEntries
      .filter((entry) => entry !== history.entries.at(-1))
      .map((entry) => createRegionEntryStatement(entry, context))
      .map(({ label, text }) => ({ label: context.wording.earlier(label), subject: label, text })),
    ...listLatestRegionStatements(region, history, context),
  ];
}

export function listFindingUpdates(changes: UnreportedChanges, context: RadioContext): Statement[] {
  const hasNewRegionState = [...changes.findings.values()].some(
    (change) => !hasFirstFinding(change.after) && !isFindingCorrected(change),
  );
  return [
    ...EXAM_REGIONS.flatMap((region) => listRegionUpdates(region, changes, context)),
    ...(hasNewRegionState ? listRegionStateStatements(context) : []),
  ];
}
