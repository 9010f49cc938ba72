import type { ReportInput } from './reportInput';
import { EXAM_REGIONS } from '../domain/exam';
import type { Note } from '../domain/note';
import { getRegionHistory } from '../domain/regionHistory';
import { getDayIndex } from '../domain/time';
import { getEntryTime, listAllEntries } from '../domain/timedEntry';
import type { EntryFormat } from '../formatting/describeEntry';
import { createTimeFormat, type TimeFormat } from '../formatting/formatTime';

/** How the full note and the timeline print values. Dates are relative to the incident's day. */
export interface ReportFormat extends EntryFormat, TimeFormat {
  /** The date that `formatInstant` prints before the time, or null if it prints none. */
  formatDateIfNeeded(instant: number): string | null;
}

function listCareTimes(note: Note): number[] {
  return [
    note.subjective.onsetAt,
    note.evacuation.outcomeAt,
    ...listAllEntries(note).map(getEntryTime),
    ...note.interventions.flatMap(({ stoppedAt, responseAt }) => [stoppedAt, responseAt]),
    ...EXAM_REGIONS.map((region) => getRegionHistory(note, region)?.notedAt ?? null),
    ...EXAM_REGIONS.map((region) => note.exam[region].unableAt),
  ].filter((instant) => instant !== null);
}

/** If care spans days, every time has its date. Otherwise only a time on another day has one. */
export function createReportFormat({ note, notation }: ReportInput): ReportFormat {
  const { incidentAt } = note.details;
  const timeFormat = createTimeFormat(note.utcOffsetMinutes, incidentAt);
  const isOtherDay = (instant: number): boolean => !timeFormat.isSameDay(instant, incidentAt);
  const spansDays = listCareTimes(note).some(isOtherDay);
  // Formatting a date is the slowest step of a long note, so it is done once per day.
  const datesByDayIndex = new Map<number, string>();

  function formatDateIfNeeded(instant: number): string | null {
    if (!spansDays && !isOtherDay(instant)) return null;
    const dayIndex = getDayIndex(instant, note.utcOffsetMinutes);
    const date = datesByDayIndex.get(dayIndex) ?? timeFormat.formatShortDate(instant);
    datesByDayIndex.set(dayIndex, date);
    return date;
  }

  function formatInstant(instant: number): string {
    const date = formatDateIfNeeded(instant);
    const time = timeFormat.formatTime(instant);
    return date ? `${date} ${time}` : time;
  }

  return { ...timeFormat, notation, formatDateIfNeeded, formatInstant };
}
