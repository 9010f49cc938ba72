import { millisecondsInDay, minutesInHour } from 'date-fns/constants';

import { getElapsedMinutes, getMinuteIndex, parseTimeDigits, setMinuteOfDay } from './time';

const MAX_FUTURE_MINUTES = minutesInHour;
const MAX_UNCONFIRMED_MOVE_MINUTES = 6 * minutesInHour;
const MAX_UNCONFIRMED_MINUTES_BEFORE_INCIDENT = minutesInHour;

/** The input of a time sheet. */
export interface TimeSelection {
  /** The time being edited. */
  baseInstant: number;
  /** The keyed time of day, unvalidated. Null selects `baseInstant` itself. */
  digits: string | null;
  /** The provider chose the day of `baseInstant`. */
  isDayChosen: boolean;
}

/** A distance from `referenceInstant` that a time of care may have only after a confirmation. */
export interface TimeGap {
  kind: 'movedEarlier' | 'movedLater' | 'beforeIncident';
  referenceInstant: number;
}

export function createTimeSelection(baseInstant: number): TimeSelection {
  return { baseInstant, digits: null, isDayChosen: false };
}

/** Shifts `instant` by one day if that is nearer to `reference`. A tie leaves it unchanged. */
function shiftToNearestDay(instant: number, reference: number): number {
  const distanceMinutes = getMinuteIndex(reference) - getMinuteIndex(instant);
  if (Math.abs(distanceMinutes) <= 12 * minutesInHour) return instant;
  return instant + Math.sign(distanceMinutes) * millisecondsInDay;
}

/** Returns null if `digits` is not a time of day. The result can be in the future. */
export function resolveTimeSelection(
  { baseInstant, digits, isDayChosen }: TimeSelection,
  now: number,
  utcOffsetMinutes: number,
): number | null {
  if (digits === null) return baseInstant;
  const minuteOfDay = parseTimeDigits(digits);
  if (minuteOfDay === null) return null;
  const sameDayInstant = setMinuteOfDay(baseInstant, minuteOfDay, utcOffsetMinutes);
  if (isDayChosen) return sameDayInstant;
  const nearestInstant = shiftToNearestDay(sameDayInstant, baseInstant);
  const isFarInFuture = getElapsedMinutes(now, nearestInstant) > MAX_FUTURE_MINUTES;
  return isFarInFuture ? sameDayInstant : nearestInstant;
}

interface TimeOfCareChange {
  previousInstant: number;
  instant: number;
  /** The provider keyed the time or chose its day, as opposed to using Now or a minute step. */
  isKeyed: boolean;
  incidentAt: number;
}

/** The gaps that the provider must confirm. Empty if the change needs no confirmation. */
export function listTimeGaps(change: TimeOfCareChange): TimeGap[] {
  const { previousInstant, instant, isKeyed, incidentAt } = change;
  const gaps: TimeGap[] = [];
  const movedMinutes = getMinuteIndex(instant) - getMinuteIndex(previousInstant);
  if (isKeyed && Math.abs(movedMinutes) > MAX_UNCONFIRMED_MOVE_MINUTES) {
    const kind = movedMinutes < 0 ? 'movedEarlier' : 'movedLater';
    gaps.push({ kind, referenceInstant: previousInstant });
  }
  if (getElapsedMinutes(instant, incidentAt) > MAX_UNCONFIRMED_MINUTES_BEFORE_INCIDENT)
    gaps.push({ kind: 'beforeIncident', referenceInstant: incidentAt });
  return gaps;
}
