import type { Metric } from './metrics';
import { sortByRecency } from './timedEntry';
import { getAvpuRank, type VitalSet } from './vitalSet';

const TREND_THRESHOLD_PERCENT = 5;

/** The signs without a chart or an arrow whose changes the overview and Trends list. */
export const LISTED_SIGNS = ['orientation', 'pupils', 'gcs', 'painScore', 'glucose'] as const;

export type ListedSign = (typeof LISTED_SIGNS)[number];
export type Trend = 'up' | 'down' | 'level';

/** One non-null value of a metric: °C for temperature, rank for AVPU. */
export interface Reading {
  takenAt: number;
  value: number;
}

export interface SummaryReading extends Reading {
  /** The value is the set's `outOfRangeTempC`. */
  isOutOfRange: boolean;
}

export interface MetricSummary {
  latest: SummaryReading | undefined;
  previous: SummaryReading | undefined;
  /** Null with fewer than two readings, and if either one is out of range. */
  trend: Trend | null;
  /** The time of `latest` if it is not from the latest set, and otherwise null. */
  readingTime: number | null;
}

function getMetricValue(vitalSet: VitalSet, metric: Metric): number | null {
  const value = vitalSet[metric];
  return typeof value === 'string' ? getAvpuRank(value) : value;
}

/** The points of a chart, in the order of `vitalSets`. */
export function listReadings(vitalSets: VitalSet[], metric: Metric): Reading[] {
  return vitalSets.flatMap((vitalSet) => {
    const value = getMetricValue(vitalSet, metric);
    return value === null ? [] : { takenAt: vitalSet.takenAt, value };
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

function getSummaryReading(vitalSet: VitalSet, metric: Metric): SummaryReading | undefined {
  const outOfRangeValue = metric === 'tempC' ? vitalSet.outOfRangeTempC : null;
  const value = outOfRangeValue ?? getMetricValue(vitalSet, metric);
  if (value === null) return undefined;
  return { takenAt: vitalSet.takenAt, value, isOutOfRange: outOfRangeValue !== null };
}

/** The two latest values that `getValue` finds, following `sortAt`. Null and undefined are blanks. */
export function findLatestValues<Value>(
  vitalSets: VitalSet[],
  getValue: (vitalSet: VitalSet) => Value | null | undefined,
): { latest: Value | undefined; previous: Value | undefined; readingTime: number | null } {
  const sortedSets = sortByRecency(vitalSets);
  const filledSets = sortedSets.filter((vitalSet) => (getValue(vitalSet) ?? null) !== null);
  const [latestSet, previousSet] = [filledSets.at(-1), filledSets.at(-2)];
  return {
    latest: (latestSet && getValue(latestSet)) ?? undefined,
    previous: (previousSet && getValue(previousSet)) ?? undefined,
    readingTime: latestSet && latestSet !== sortedSets.at(-1) ? latestSet.takenAt : null,
  };
}

/** Orientation qualifies Alert, so it is not current once a later set has another AVPU level. */
export function isOrientationSuperseded(vitalSets: VitalSet[]): boolean {
  const { latest } = findLatestValues(vitalSets, ({ avpu, orientation }) => {
    if (orientation !== null) return false;
    return avpu !== null && avpu !== 'A' ? true : null;
  });
  return latest === true;
}

export function summarizeMetric(vitalSets: VitalSet[], metric: Metric): MetricSummary {
  const values = findLatestValues(vitalSets, (vitalSet) => getSummaryReading(vitalSet, metric));
  const { latest, previous } = values;
  const isComparable = latest && previous && !latest.isOutOfRange && !previous.isOutOfRange;
  return { ...values, trend: isComparable ? calculateTrend(previous.value, latest.value) : null };
}
