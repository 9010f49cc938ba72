import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { isAfter } from 'date-fns/isAfter';
import * as v from 'valibot';

/** Epoch milliseconds from 1900 to 2999. Formatting throws for a number that is not a valid date. */
export const INSTANT_SCHEMA = v.pipe(
  v.number(),
  v.minValue(Date.UTC(1900, 0)),
  v.maxValue(Date.UTC(3000, 0)),
);

export const UTC_OFFSET_SCHEMA = v.pipe(
  v.number(),
  v.minValue(-minutesInDay),
  v.maxValue(minutesInDay),
);

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The device's current offset, in minutes east of UTC. */
  getUtcOffsetMinutes(): number;
}

export function getMinuteIndex(instant: number): number {
  return Math.floor(instant / millisecondsInMinute);
}

/** Days since the epoch, in the calendar of `utcOffsetMinutes`. */
export function getDayIndex(instant: number, utcOffsetMinutes: number): number {
  return Math.floor((instant + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

export function isInLaterMinute(instant: number, reference: number): boolean {
  return isAfter(getMinuteIndex(instant) * millisecondsInMinute, reference);
}

export function isInSameMinute(first: number, second: number): boolean {
  return getMinuteIndex(first) === getMinuteIndex(second);
}

/** The difference between the displayed minutes, clamped to zero. */
export function getElapsedMinutes(start: number, end: number): number {
  return Math.max(0, getMinuteIndex(end) - getMinuteIndex(start));
}

/** Parses HMM or HHMM into minutes since midnight. Returns null for any other input. */
export function parseTimeDigits(digits: string): number | null {
  const match = /^([01]?\d|2[0-3])([0-5]\d)$/.exec(digits);
  return match ? Number(match[1]) * minutesInHour + Number(match[2]) : null;
}

/** Returns the instant at `minuteOfDay` on the day that contains `instant`. */
export function setMinuteOfDay(
  instant: number,
  minuteOfDay: number,
  utcOffsetMinutes: number,
): number {
  const dayStart = getDayIndex(instant, utcOffsetMinutes) * millisecondsInDay;
  return dayStart + (minuteOfDay - utcOffsetMinutes) * millisecondsInMinute;
}
