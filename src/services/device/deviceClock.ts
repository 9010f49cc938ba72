import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../../domain/time';

const WALL_TIME_FORMAT = { day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;

/** Every quarter hour from UTC-12:00 to UTC+14:00. */
const UTC_OFFSETS_MINUTES = Array.from({ length: 105 }, (_, index) => index * 15 - 720);

export const deviceClock: Clock = {
  getNow: () => Date.now(),

  // On Hermes, Date keeps its offset until restart after a time zone change, whereas Intl follows
  // the change. formatToParts is unreliable on iOS, so whole formatted strings are compared.
  getUtcOffsetMinutes() {
    const now = new Date();
    const localWallTime = new Intl.DateTimeFormat('en-US', WALL_TIME_FORMAT).format(now);
    const utcFormat = new Intl.DateTimeFormat('en-US', { ...WALL_TIME_FORMAT, timeZone: 'UTC' });
    const dateOffset = 0 - now.getTimezoneOffset();
    const matchingOffset = [dateOffset, ...UTC_OFFSETS_MINUTES].find(
      (offset) => utcFormat.format(now.getTime() + offset * millisecondsInMinute) === localWallTime,
    );
    return matchingOffset ?? dateOffset;
  },
};
