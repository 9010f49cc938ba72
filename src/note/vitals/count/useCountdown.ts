import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

const POLL_INTERVAL_MS = 100;

/** Whole seconds until `endsAt`. Each value comes from the clock, so late timers add no drift. */
export function useCountdown(endsAt: number): number {
  const { clock } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(() => countSecondsBetween(clock.getNow(), endsAt));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setSecondsLeft(countSecondsBetween(clock.getNow(), endsAt)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, endsAt, isRunning]);

  return secondsLeft;
}

function countSecondsBetween(start: number, end: number): number {
  return Math.max(0, Math.ceil((end - start) / millisecondsInSecond));
}
