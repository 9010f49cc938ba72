import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { getDayIndex, getElapsedMinutes, isInLaterMinute } from '../domain/time';
import { strings } from '../i18n/en';

/** Formats instants at one fixed UTC offset, on the 24-hour clock. */
export interface TimeFormat {
  /** "14:05" */
  formatTime(instant: number): string;
  /** "3 Jan", with the year if it is not the current one. */
  formatShortDate(instant: number): string;
  /** "Sun 10 Jan 2027" */
  formatFullDate(instant: number): string;
  /** "Sun 10 Jan 2027, 14:05" */
  formatFullDateAndTime(instant: number): string;
  /** "Today", "Yesterday" or "Sun 3 Jan" */
  formatDay(instant: number): string;
  /** "Today 14:05" */
  formatDayAndTime(instant: number): string;
  /** The time alone for today, and the short date and the time for any other day. */
  formatRecentTime(instant: number): string;
  isSameDay(first: number, second: number): boolean;
}

/** Formats an instant with as much of its date as the reader needs. */
export type InstantFormatter = (instant: number) => string;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormat(utcOffsetMinutes: number, now: number): TimeFormat {
  /**
   * A Date whose UTC fields are the wall time at the offset. The package `@date-fns/utc` has no
   * offset other than zero, so it needs this same shift and would replace one line of `formatDate`.
   */
  const getWallTime = (instant: number): Date =>
    new Date(instant + utcOffsetMinutes * millisecondsInMinute);
  const countDaysAgo = (instant: number): number =>
    getDayIndex(now, utcOffsetMinutes) - getDayIndex(instant, utcOffsetMinutes);

  function formatTime(instant: number): string {
    const wallTime = getWallTime(instant);
    return `${padTwoDigits(wallTime.getUTCHours())}:${padTwoDigits(wallTime.getUTCMinutes())}`;
  }

  /** date-fns formats local fields, so the day is rebuilt as a local date. */
  function formatDate(instant: number, hasYear: boolean): string {
    const wallTime = getWallTime(instant);
    const monthIndex = wallTime.getUTCMonth();
    return lightFormat(
      new Date(wallTime.getUTCFullYear(), monthIndex, wallTime.getUTCDate(), 12),
      `d '${strings.time.months[monthIndex]}'${hasYear ? ' yyyy' : ''}`,
    );
  }

  const prependWeekday = (instant: number, date: string): string =>
    `${strings.time.weekdays[getWallTime(instant).getUTCDay()]} ${date}`;

  function formatShortDate(instant: number): string {
    const isThisYear = getWallTime(instant).getUTCFullYear() === getWallTime(now).getUTCFullYear();
    return formatDate(instant, !isThisYear);
  }

  const formatFullDate = (instant: number): string =>
    prependWeekday(instant, formatDate(instant, true));

  function formatDay(instant: number): string {
    if (countDaysAgo(instant) === 0) return strings.time.today;
    if (countDaysAgo(instant) === 1) return strings.time.yesterday;
    return prependWeekday(instant, formatShortDate(instant));
  }

  return {
    formatTime,
    formatShortDate,
    formatDay,
    formatFullDate,
    formatFullDateAndTime: (instant) => `${formatFullDate(instant)}, ${formatTime(instant)}`,
    formatDayAndTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatRecentTime: (instant) =>
      countDaysAgo(instant) === 0
        ? formatTime(instant)
        : `${formatShortDate(instant)} ${formatTime(instant)}`,
    isSameDay: (first, second) => countDaysAgo(first) === countDaysAgo(second),
  };
}

export function formatUtcOffset(utcOffsetMinutes: number): string {
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${padTwoDigits(Math.floor(minutes / minutesInHour))}:${padTwoDigits(minutes % minutesInHour)}`;
}

export function formatElapsed(start: number, end: number): string {
  const minutes = getElapsedMinutes(start, end);
  if (minutes < minutesInHour) return strings.time.minutes(minutes);
  if (minutes < 2 * minutesInDay) {
    return strings.time.hours(
      Math.floor(minutes / minutesInHour),
      padTwoDigits(minutes % minutesInHour),
    );
  }
  return strings.time.days(
    Math.floor(minutes / minutesInDay),
    Math.floor((minutes % minutesInDay) / minutesInHour),
  );
}

/** An `instant` after `now` was recorded before the phone's clock was set back. */
export function formatTimeAgo(instant: number, now: number): string {
  if (isInLaterMinute(instant, now)) return strings.time.ahead(formatElapsed(now, instant));
  return getElapsedMinutes(instant, now) === 0
    ? strings.time.justNow
    : strings.time.ago(formatElapsed(instant, now));
}
