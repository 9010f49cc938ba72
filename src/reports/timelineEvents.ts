import { listAmendments } from './amendments';
import { createUnableField } from './examFields';
import { getIncidentTimeLabel } from './fieldFormats';
import type { HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import { EXAM_REGIONS, listUnableGroups } from '../domain/exam';
import type { Intervention } from '../domain/intervention';
import type { Note } from '../domain/note';
import { getRegionHistory, isRegionEntry } from '../domain/regionHistory';
import { hasContent } from '../domain/text';
import {
  getEntryTime,
  listAllEntries,
  type EntryKind,
  type TimedEntry,
} from '../domain/timedEntry';
import { describeEntry } from '../formatting/describeEntry';
import { formatFindingText } from '../formatting/formatExam';
import { formatElapsed } from '../formatting/formatTime';
import { strings } from '../i18n/en';

const { exam, fields, timeline } = strings;

export type TimelineEventKind =
  | EntryKind
  | 'incident'
  | 'onset'
  | 'finding'
  | 'unableToExamine'
  | 'response'
  | 'stop'
  | 'report'
  | 'outcome'
  | 'completion'
  | 'amendment';

/** `value` is empty if the label is the whole statement. */
export interface TimelineEvent extends HandoffField {
  kind: TimelineEventKind;
  /** Null if no time was recorded. */
  instant: number | null;
}

function createEntryEvent(entry: TimedEntry, format: ReportFormat): TimelineEvent {
  const { label, text, details } = describeEntry(entry, format);
  return { kind: entry.kind, instant: getEntryTime(entry), label, value: text, details };
}

/** A timed response and a stop are events of their own. */
function listInterventionEvents(intervention: Intervention, format: ReportFormat): TimelineEvent[] {
  const { at, description, isOngoing, response, responseAt, stoppedAt } = intervention;
  const startTime = format.formatInstant(at);
  const start: Intervention = {
    ...intervention,
    isOngoing: isOngoing && stoppedAt === null,
    stoppedAt: null,
    response: responseAt === null ? response : '',
  };
  const events = [createEntryEvent(start, format)];
  if (responseAt !== null && hasContent(response)) {
    const details = [`${timeline.responseTo(startTime)}: ${description}`];
    const label = fields.response;
    events.push({ kind: 'response', instant: responseAt, label, value: response, details });
  }
  if (stoppedAt !== null) {
    const details = [timeline.startedAt(startTime, formatElapsed(at, stoppedAt))];
    const label = timeline.stopped;
    events.push({ kind: 'stop', instant: stoppedAt, label, value: description, details });
  }
  return events;
}

function listEntryEvents(entry: TimedEntry, format: ReportFormat): TimelineEvent[] {
  if (entry.kind === 'intervention') return listInterventionEvents(entry, format);
  // listExamEvents lists a region's entries, without the ones that were entered in error.
  return isRegionEntry(entry) ? [] : [createEntryEvent(entry, format)];
}

function listExamEvents(note: Note, format: ReportFormat): TimelineEvent[] {
  return EXAM_REGIONS.flatMap((region): TimelineEvent[] => {
    const history = getRegionHistory(note, region);
    if (!history) return [];
    const label = exam.findingsField(exam.regions[region]);
    return [
      { kind: 'finding', instant: history.notedAt, label, value: formatFindingText(history.text) },
      ...history.entries.map((entry) => createEntryEvent(entry, format)),
    ];
  });
}

function listUnableEvents(note: Note): TimelineEvent[] {
  return listUnableGroups(note.exam).map((group) => ({
    kind: 'unableToExamine',
    instant: group.unableAt,
    ...createUnableField(exam.states.UnableToExamine, group),
  }));
}

function listStartEvents(note: Note): TimelineEvent[] {
  const { chiefComplaint, mechanism, onsetAt } = note.subjective;
  const incident: TimelineEvent = {
    kind: 'incident',
    instant: note.details.incidentAt,
    label: getIncidentTimeLabel(note),
    // A default incident time is not the time of the mechanism.
    value: note.isIncidentTimeEntered && hasContent(mechanism) ? mechanism : '',
  };
  if (onsetAt === null) return [incident];
  const value = hasContent(chiefComplaint) ? chiefComplaint : '';
  return [incident, { kind: 'onset', instant: onsetAt, label: fields.onsetAt, value }];
}

function listOutcomeEvents({ evacuation }: Note): TimelineEvent[] {
  const { outcome, outcomeAt, outcomeParty } = evacuation;
  const details = hasContent(outcomeParty) ? [`${fields.outcomeParty}: ${outcomeParty}`] : [];
  if (outcome === null && outcomeAt === null && details.length === 0) return [];
  const value = outcome ? strings.evacuation.outcomes[outcome] : strings.common.notRecorded;
  return [{ kind: 'outcome', instant: outcomeAt, label: fields.outcome, value, details }];
}

function listRecordEvents(note: Note, format: ReportFormat): TimelineEvent[] {
  const { completedAt } = note;
  const completions: TimelineEvent[] =
    completedAt === null
      ? []
      : [{ kind: 'completion', instant: completedAt, label: timeline.completed, value: '' }];
  return [
    ...completions,
    ...listAmendments(note, format).map(({ at, summary, details }): TimelineEvent => {
      const label = strings.amendments.amended;
      return { kind: 'amendment', instant: at, label, value: summary, details };
    }),
  ];
}

/** Not sorted by time, but in the order that events within one minute take. */
export function listTimelineEvents(note: Note, format: ReportFormat): TimelineEvent[] {
  return [
    ...listStartEvents(note),
    ...listExamEvents(note, format),
    ...listUnableEvents(note),
    ...listAllEntries(note).flatMap((entry) => listEntryEvents(entry, format)),
    ...note.reportCheckpoints.map(({ at }): TimelineEvent => ({
      kind: 'report',
      instant: at,
      label: timeline.reportGiven,
      value: '',
    })),
    ...listOutcomeEvents(note),
    ...listRecordEvents(note, format),
  ];
}
