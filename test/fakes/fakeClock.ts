import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../../src/domain/time';

/** Sunday 10 January 2027, 14:00 at `DEFAULT_UTC_OFFSET_MINUTES`. */
export const DEFAULT_NOW = Date.parse('2027-01-10T14:00:00-07:00');
export const DEFAULT_UTC_OFFSET_MINUTES = -420;

export interface FakeClock extends Clock {
  setNow(instant: number): void;
  /** A negative value sets the clock back. */
  advanceMinutes(minutes: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

/** The clock changes only when it is set. */
export function createFakeClock(): FakeClock {
  let now = DEFAULT_NOW;
  let currentOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES;
  return {
    getNow: () => now,
    getUtcOffsetMinutes: () => currentOffsetMinutes,
    setNow(instant) {
      now = instant;
    },
    advanceMinutes(minutes) {
      now += minutes * millisecondsInMinute;
    },
    setUtcOffsetMinutes(utcOffsetMinutes) {
      currentOffsetMinutes = utcOffsetMinutes;
    },
  };
}
