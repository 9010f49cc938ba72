import { getIncidentTimeLabel, type HandoffInput } from './handoffModel';
import { createInterventionField } from './noteFields';
import { hasContent } from '../domain/text';
import { getMinuteIndex } from '../domain/time';
import { describeVitalSet } from '../formatting/formatVitals';
import { strings } from '../i18n/en';

export interface TimelineEvent {
  /** Null for a handover whose time was not recorded. It is listed last. */
  instant: number | null;
  label: string;
  value?: string;
  detail?: string | null;
}

/** Events in time order. Those in the same minute keep the order in which care usually runs. */
export function buildTimeline({
  note,
  notation,
}: Pick<HandoffInput, 'note' | 'notation'>): TimelineEvent[] {
  const { timeline } = strings;
  const { details, subjective, evacuation } = note;
  const handover = {
    instant: evacuation.handoverAt,
    label: strings.evacuation.handover,
    value: evacuation.handoverTo,
  };
  const events: TimelineEvent[] = [
    {
      instant: details.incidentAt,
      label: getIncidentTimeLabel(note),
      value: note.isIncidentTimeEntered ? subjective.mechanism : '',
    },
    {
      instant: subjective.onsetAt,
      label: strings.fields.onsetAt,
      value: subjective.chiefComplaint,
    },
    ...note.vitalSets.map((vitalSet) => ({
      instant: vitalSet.takenAt,
      label: timeline.vitals,
      value: describeVitalSet(vitalSet, notation),
    })),
    ...note.interventions.map((intervention) => ({
      instant: intervention.at,
      ...createInterventionField(timeline.intervention, intervention),
    })),
    handover,
    { instant: note.completedAt, label: timeline.completed },
  ];
  const getMinute = ({ instant }: TimelineEvent): number => getMinuteIndex(instant ?? 0);
  const timedEvents = events
    .map((event, index) => ({ event, index }))
    .filter(({ event }) => event.instant !== null)
    // The index breaks ties, because the sort of Hermes is not guaranteed to be stable.
    .sort(
      (first, second) =>
        getMinute(first.event) - getMinute(second.event) || first.index - second.index,
    )
    .map(({ event }) => event);
  return handover.instant === null && hasContent(handover.value)
    ? [...timedEvents, handover]
    : timedEvents;
}
