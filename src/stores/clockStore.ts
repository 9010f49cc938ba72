import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';

import { isInSameMinute, type Clock } from '../domain/time';

/** The time for display. Code that records a time reads the Clock service instead. */
export interface ClockState {
  now: number;
  deviceUtcOffsetMinutes: number;
  /** Updates now and at the start of each minute, until `stopTicking`. */
  startTicking(): void;
  stopTicking(): void;
}

export function createClockStore(clock: Clock): StoreApi<ClockState> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const readClock = () => ({
    now: clock.getNow(),
    deviceUtcOffsetMinutes: clock.getUtcOffsetMinutes(),
  });

  return createStore<ClockState>((set, get) => ({
    ...readClock(),

    startTicking() {
      clearTimeout(timer);
      const reading = readClock();
      // Every mounted screen renders again when `now` changes, so it changes once a minute at most.
      set(isInSameMinute(reading.now, get().now) ? { ...reading, now: get().now } : reading);
      timer = setTimeout(
        get().startTicking,
        millisecondsInMinute - (reading.now % millisecondsInMinute),
      );
    },

    stopTicking() {
      clearTimeout(timer);
    },
  }));
}
