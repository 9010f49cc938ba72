import { createReportFormat } from './reportFormat';
import { listNoticeMessages } from './reportHeader';
import type { ReportInput } from './reportInput';
import { listTimelineEvents, type TimelineEvent } from './timelineEvents';
import { getMinuteIndex } from '../domain/time';
import { sortStably } from '../domain/timedEntry';
import { strings } from '../i18n/en';

export interface TimelineRow extends TimelineEvent {
  /** Null if no time was recorded. */
  time: string | null;
  /** The heading above the first row of a day, and null for its other rows. */
  dayHeading: string | null;
}

/** The screen and the shared text are both rendered from it. */
export interface Timeline {
  notices: string[];
  /** Oldest first, followed by the events that have no time. */
  rows: TimelineRow[];
}

function getSortMinute({ instant }: TimelineEvent): number {
  return getMinuteIndex(instant ?? Number.MAX_SAFE_INTEGER);
}

export function buildTimeline(input: ReportInput): Timeline {
  const format = createReportFormat(input);
  const events = sortStably(
    listTimelineEvents(input.note, format),
    (first, second) => getSortMinute(first) - getSortMinute(second),
  );

  function getDayHeading({ instant }: TimelineEvent, previous?: TimelineEvent): string | null {
    if (instant === null) return previous?.instant === null ? null : strings.timeline.noTime;
    const previousInstant = previous?.instant ?? null;
    const isSameDay = previousInstant !== null && format.isSameDay(previousInstant, instant);
    return isSameDay ? null : format.formatFullDate(instant);
  }

  return {
    notices: listNoticeMessages(input, format),
    rows: events.map((event, index) => ({
      ...event,
      time: event.instant === null ? null : format.formatTime(event.instant),
      dayHeading: getDayHeading(event, events[index - 1]),
    })),
  };
}
