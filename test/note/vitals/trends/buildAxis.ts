import { millisecondsInMinute } from 'date-fns/constants';

import { createTimeAxis, type TimeAxis } from '../../../../src/note/vitals/trends/timeAxis';
import { DEFAULT_NOW } from '../../../fakes/fakeClock';

export function getInstant(minutes: number): number {
  return DEFAULT_NOW + minutes * millisecondsInMinute;
}

/** An axis of `spanMinutes`, drawn from x = 20 to x = 320. */
export function buildAxis(spanMinutes: number): TimeAxis {
  return createTimeAxis([getInstant(0), getInstant(spanMinutes)], { width: 340, labelScale: 1 });
}
