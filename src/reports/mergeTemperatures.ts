import type { VitalSet } from '../domain/vitalSet';

/** An out-of-range reading is the temperature at its time, so reports read both as `tempC`. */
export function mergeTemperatures(vitalSet: VitalSet): VitalSet {
  return { ...vitalSet, tempC: vitalSet.tempC ?? vitalSet.outOfRangeTempC, outOfRangeTempC: null };
}
