import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import { getOngoingEndTime } from '../../domain/currentState';
import {
  isFluid,
  listRunningInterventions,
  type Intervention,
  type InterventionCategory,
} from '../../domain/intervention';
import { groupByDescription, sumFluids } from '../../domain/interventionSummary';
import { hasContent } from '../../domain/text';
import { sortByRecency } from '../../domain/timedEntry';
import {
  formatCapitalizedFluidTotals,
  formatInterventionText,
  formatResponse,
  getCategoryLabel,
} from '../../formatting/formatIntervention';
import { joinSentences } from '../../formatting/formatText';
import { formatElapsed } from '../../formatting/formatTime';

type CarePart = 'care' | 'event' | 'fluid';

const CARE_PARTS: Record<InterventionCategory, CarePart> = {
  Treatment: 'care',
  Medication: 'care',
  Event: 'event',
  FluidIn: 'fluid',
  FluidOut: 'fluid',
};

function getCarePart({ category }: Intervention): CarePart {
  return category === null ? 'care' : CARE_PARTS[category];
}

export function isRunning(intervention: Intervention): boolean {
  return listRunningInterventions([intervention]).length > 0;
}

export function formatCareText(intervention: Intervention): string {
  return flattenText(formatInterventionText(intervention));
}

/** "13:11", "13:11 to 14:00" or "13:11, ongoing" */
export function formatCareTime(intervention: Intervention, context: RadioContext): string {
  const { wording, formatInstant } = context;
  const start = formatInstant(intervention.at);
  if (intervention.stoppedAt !== null)
    return wording.timeSpan(start, formatInstant(intervention.stoppedAt));
  return isRunning(intervention) ? wording.stillOngoing(start) : start;
}

/** "Medication at 14:10" */
export function formatCareSubject(intervention: Intervention, context: RadioContext): string {
  const time = context.formatInstant(intervention.at);
  return context.wording.subjectAt(getCategoryLabel(intervention), time);
}

/** `text` under the category of `intervention` and `times`, followed by the response of `responseEntry`. */
export function createCareStatement(
  intervention: Intervention,
  { times, text, responseEntry }: { times: string; text: string; responseEntry?: Intervention },
  context: RadioContext,
): Statement {
  const { wording, formatInstant } = context;
  const formatLabel = getCarePart(intervention) === 'care' ? wording.careAt : wording.subjectAt;
  const response =
    responseEntry &&
    formatResponse(
      { ...responseEntry, response: flattenText(responseEntry.response) },
      formatInstant,
    );
  return {
    label: formatLabel(getCategoryLabel(intervention), times),
    subject: formatCareSubject(intervention, context),
    text: response ? `${joinSentences([text])} ${response}` : text,
    hasResponse: Boolean(response),
  };
}

/** The entry of `group` whose response was noted last. */
export function findLatestResponseEntry(group: Intervention[]): Intervention | undefined {
  const getResponseTime = ({ at, responseAt }: Intervention): number => responseAt ?? at;
  return group
    .filter(({ response }) => hasContent(response))
    .reduce<Intervention | undefined>(
      (latest, entry) =>
        latest && getResponseTime(latest) > getResponseTime(entry) ? latest : entry,
      undefined,
    );
}

/** "50 min", or "50 min as of 00:20" if an outcome ended the elapsed time before now. */
function formatOngoingDuration(
  { at }: Intervention,
  endTime: number,
  context: RadioContext,
): string {
  const duration = formatElapsed(at, endTime);
  if (endTime === context.now) return duration;
  return context.wording.durationUntil(duration, context.formatInstant(endTime));
}

export function listOngoingStatements(context: RadioContext): Statement[] {
  const { note, now, wording, formatInstant } = context;
  const endTime = getOngoingEndTime(note, now);
  return listRunningInterventions(note.interventions).map((intervention) => {
    const time = formatInstant(intervention.at);
    const start =
      endTime === null
        ? time
        : wording.withDuration(time, formatOngoingDuration(intervention, endTime, context));
    const description = formatCareText(intervention);
    const text = isFluid(intervention)
      ? `${getCategoryLabel(intervention)}, ${description}`
      : description;
    return {
      heading: wording.ongoingHeading,
      label: '',
      subject: wording.since(wording.ongoingHeading, time),
      text: wording.ongoing(text, start),
    };
  });
}

/** "In 1500 mL, out 250 mL", since the first fluid entry. Empty if no entry has a volume. */
export function listFluidTotalStatements(context: RadioContext): Statement[] {
  const { note, wording, formatInstant } = context;
  const firstFluid = note.interventions.find(isFluid);
  const totals = sumFluids(note.interventions);
  if (!firstFluid || (totals.inMl === null && totals.outMl === null)) return [];
  const label = wording.since(wording.fluidTotals, formatInstant(firstFluid.at));
  const text = formatCapitalizedFluidTotals(totals);
  return [{ label, subject: wording.fluidTotals, text }];
}

/**
 * Each entry has its own volume, and so its own statement. The totals cover the entries that are
 * not the latest of `group`, have no duration and are not `responseEntry`.
 */
function listFluidStatements(
  group: Intervention[],
  responseEntry: Intervention | undefined,
  context: RadioContext,
): Statement[] {
  const latestEntry = group.at(-1);
  const statedEntries = group.filter(
    (entry) => entry === latestEntry || entry === responseEntry || entry.isOngoing,
  );
  return statedEntries.map((entry) => {
    const description = formatCareText(entry);
    const hasOrdinal = entry === latestEntry && statedEntries.length < group.length;
    const content = {
      times: formatCareTime(entry, context),
      text: hasOrdinal ? context.wording.latestRepeat(description, group.length) : description,
      responseEntry: entry === responseEntry ? entry : undefined,
    };
    return createCareStatement(entry, content, context);
  });
}

/** "9 Jan 19:23, 07:23 today". After a dated time, a bare time would be heard as of that date. */
function formatGroupTimes(group: Intervention[], context: RadioContext): string {
  const isToday = (instant: number): boolean => context.isSameDay(instant, context.now);
  const hasDatedTime = group.some(({ at }) => !isToday(at));
  const formatInstant = (instant: number): string => {
    const time = context.formatInstant(instant);
    return hasDatedTime && isToday(instant) ? context.wording.timeToday(time) : time;
  };
  return group.map((entry) => formatCareTime(entry, { ...context, formatInstant })).join(', ');
}

function listGroupStatements(group: Intervention[], context: RadioContext): Statement[] {
  const latestEntry = group.at(-1);
  const responseEntry = findLatestResponseEntry(group);
  // The ongoing part has already read these entries, other than a response.
  if (!latestEntry || (!responseEntry && group.every(isRunning))) return [];
  if (isFluid(latestEntry)) return listFluidStatements(group, responseEntry, context);
  const times = formatGroupTimes(group, context);
  const text = formatCareText(latestEntry);
  return [createCareStatement(latestEntry, { times, text, responseEntry }, context)];
}

/** The treatments, medications, events and fluids of a whole report. */
export function listCareStatements(context: RadioContext): Statement[] {
  const interventions = sortByRecency(context.note.interventions);
  const listPart = (part: CarePart): Statement[] =>
    groupByDescription(interventions.filter((entry) => getCarePart(entry) === part)).flatMap(
      (group) => listGroupStatements(group, context),
    );
  return [
    ...listPart('care'),
    ...listPart('event'),
    ...listPart('fluid'),
    ...listFluidTotalStatements(context),
  ];
}
