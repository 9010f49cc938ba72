import isDeepEqual from 'fast-deep-equal';

import {
  createCareStatement,
  findLatestResponseEntry,
  formatCareSubject,
  formatCareText,
  formatCareTime,
  isRunning,
  listFluidTotalStatements,
} from './careStatements';
import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import { listEdits, type Changes } from './unreportedChanges';
import { isFluid, type Intervention } from '../../domain/intervention';
import { groupByDescription } from '../../domain/interventionSummary';
import { hasContent } from '../../domain/text';
import { sortByRecency } from '../../domain/timedEntry';
import { formatResponse, getCategoryLabel } from '../../formatting/formatIntervention';
import { strings } from '../../i18n/en';

function isNewStop(before: Intervention, after: Intervention): boolean {
  return isRunning(before) && after.stoppedAt !== null;
}

/** A response that was noted later than the reported one is a new event, and not its correction. */
function isNewResponse(before: Intervention, after: Intervention): boolean {
  if (!hasContent(after.response) || after.response === before.response) return false;
  return !hasContent(before.response) || (after.responseAt ?? 0) > (before.responseAt ?? 0);
}

/** `after` without its new stop and response, so that any difference from `before` is a correction. */
function omitNewEvents(before: Intervention, after: Intervention): Intervention {
  const { response, responseAt } = isNewResponse(before, after) ? before : after;
  const stoppedAt = isNewStop(before, after) ? null : after.stoppedAt;
  return { ...after, response, responseAt, stoppedAt, sortAt: before.sortAt };
}

function isCorrected(before: Intervention, after: Intervention | null): boolean {
  return !after || !isDeepEqual(before, omitNewEvents(before, after));
}

function createCareCorrection(
  before: Intervention,
  after: Intervention | null,
  context: RadioContext,
): Statement {
  const { wording, formatInstant } = context;
  const corrected = after && omitNewEvents(before, after);
  // A part is read, on both sides, only if it differs or the entry is removed.
  const formatDifference = (
    entry: Intervention,
    formatPart: (entry: Intervention) => string | null,
  ): string | null =>
    corrected && formatPart(corrected) === formatPart(before) ? null : formatPart(entry);
  const describeEntry = (entry: Intervention): string => {
    const times = formatDifference(entry, (side) => formatCareTime(side, context));
    const response = formatDifference(entry, (side) => formatResponse(side, formatInstant));
    return [
      corrected && formatDifference(entry, getCategoryLabel),
      times
        ? wording.textAt(formatCareText(entry), formatCareTime(entry, context))
        : formatCareText(entry),
      response && flattenText(response),
    ]
      .filter(Boolean)
      .join(', ');
  };
  const correction = {
    subject: formatCareSubject(after ?? before, context),
    text: after && describeEntry(after),
    replacedText: describeEntry(before),
  };
  return createCorrection(correction, context);
}

/** The entry follows the response, so that the statement cannot be read as a repeat of the entry. */
function createResponseStatement(entry: Intervention, context: RadioContext): Statement {
  const { wording, formatInstant } = context;
  const subject = strings.fields.response;
  const { response, responseAt, at } = entry;
  return {
    label: responseAt === null ? subject : wording.subjectAt(subject, formatInstant(responseAt)),
    text: wording.responseTo(flattenText(response), formatCareText(entry), formatInstant(at)),
  };
}

function createStopStatement(
  entry: Intervention,
  stoppedAt: number,
  context: RadioContext,
): Statement {
  const { wording, formatInstant } = context;
  return {
    label: wording.subjectAt(wording.stopped, formatInstant(stoppedAt)),
    text: wording.started(formatCareText(entry), formatInstant(entry.at)),
  };
}

interface GroupPosition {
  position: number;
  total: number;
}

function createAdditionStatement(
  entry: Intervention,
  { position, total }: GroupPosition,
  context: RadioContext,
): Statement {
  const { wording } = context;
  const description = formatCareText(entry);
  const repeatText =
    position === total
      ? wording.latestRepeat(description, position)
      : wording.earlierRepeat(description, position, total);
  const text = total === 1 || isFluid(entry) ? description : repeatText;
  const times = formatCareTime(entry, context);
  return createCareStatement(entry, { times, text, responseEntry: entry }, context);
}

function listNewEventStatements(
  before: Intervention | null,
  entry: Intervention,
  groupPosition: GroupPosition,
  context: RadioContext,
): Statement[] {
  // The ongoing part reads a new running entry, other than its response.
  if (!before && isRunning(entry))
    return hasContent(entry.response) ? [createResponseStatement(entry, context)] : [];
  if (!before) return [createAdditionStatement(entry, groupPosition, context)];
  return [
    ...(entry.stoppedAt !== null && isNewStop(before, entry)
      ? [createStopStatement(entry, entry.stoppedAt, context)]
      : []),
    ...(isNewResponse(before, entry) ? [createResponseStatement(entry, context)] : []),
  ];
}

/** A correction can make a response that was never read the latest one of its description. */
function listRestoredResponseEntries(
  correctedEntries: Intervention[],
  interventions: Intervention[],
): Intervention[] {
  const affectedIds = new Set(correctedEntries.map(({ id }) => id));
  const currentEntries = new Set(interventions);
  return groupByDescription([...interventions, ...correctedEntries])
    .filter((group) => group.some(({ id }) => affectedIds.has(id)))
    .flatMap(
      (group) => findLatestResponseEntry(group.filter((entry) => currentEntries.has(entry))) ?? [],
    );
}

export function listCareUpdates(
  changes: Changes<Intervention>,
  context: RadioContext,
): Statement[] {
  const interventions = sortByRecency(context.note.interventions);
  const positions = new Map(
    groupByDescription(interventions).flatMap((group) =>
      group.map(({ id }, index) => [id, { position: index + 1, total: group.length }] as const),
    ),
  );
  const newEventStatements = interventions.flatMap((entry) => {
    const change = changes.get(entry.id);
    const position = positions.get(entry.id);
    return change && position
      ? listNewEventStatements(change.before, entry, position, context)
      : [];
  });
  const edits = listEdits(changes).filter(({ before, after }) => isCorrected(before, after));
  const correctedEntries = edits
    .map(({ before }) => before)
    .filter(({ response }) => hasContent(response));
  const hasFluidChange = [...changes.values()].some(
    ({ before, after }) => (before && isFluid(before)) || (after && isFluid(after)),
  );
  return [
    ...edits.map(({ before, after }) => createCareCorrection(before, after, context)),
    ...newEventStatements,
    ...listRestoredResponseEntries(correctedEntries, interventions).map((entry) =>
      createResponseStatement(entry, context),
    ),
    ...(hasFluidChange ? listFluidTotalStatements(context) : []),
  ];
}
