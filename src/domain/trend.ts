import { getAvpuRank, type Metric, type VitalSet } from './vitalSet';

const TREND_THRESHOLD_PERCENT = 5;

export type Trend = 'up' | 'down' | 'level';

/** One non-null value of a metric: °C for temperature, rank for AVPU. */
export interface Reading {
  takenAt: number;
  value: number;
}

export interface MetricSummary {
  latest: Reading | undefined;
  previous: Reading | undefined;
  /** Null with fewer than two readings. */
  trend: Trend | null;
}

export function listReadings(vitalSets: VitalSet[], metric: Metric): Reading[] {
  return vitalSets.flatMap((vitalSet) => {
    const value = vitalSet[metric];
    if (value === null) return [];
    return {
      takenAt: vitalSet.takenAt,
      value: typeof value === 'number' ? value : getAvpuRank(value),
    };
  });
}

/** One step of AVPU rank always exceeds the threshold, so AVPU needs no separate rule. */
export function calculateTrend(previous: number, latest: number): Trend {
  // Integer hundredths keep a change of exactly 5% free of floating-point error.
  const previousHundredths = Math.round(previous * 100);
  const change = Math.round(latest * 100) - previousHundredths;
  if (Math.abs(change) * 100 <= previousHundredths * TREND_THRESHOLD_PERCENT) return 'level';
  return change > 0 ? 'up' : 'down';
}

export function summarizeReadings(readings: Reading[]): MetricSummary {
  const latest = readings.at(-1);
  const previous = readings.at(-2);
  const trend = latest && previous ? calculateTrend(previous.value, latest.value) : null;
  return { latest, previous, trend };
}
