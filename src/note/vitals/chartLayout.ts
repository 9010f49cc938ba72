import { getElapsedMinutes } from '../../domain/time';
import type { Reading } from '../../domain/trend';
import { AVPU_LEVELS } from '../../domain/vitalSet';
import { type Metric } from '../../domain/metrics';

/** About one point per 4 pt of a phone's plot. gifted-charts mounts several views for each. */
const MAX_POINT_COUNT = 60;

/** The step of each axis. An axis spans at least two steps, so a small change looks small. */
const AXIS_STEPS: Record<Exclude<Metric, 'avpu'>, number> = {
  hr: 10,
  rr: 4,
  spo2: 2,
  sbp: 10,
  dbp: 10,
  tempC: 1,
};

export interface ChartPoint extends Reading {
  x: number;
}

export interface ValueAxis {
  min: number;
  max: number;
  sectionCount: number;
}

export function calculateValueAxis(metric: Metric, values: number[]): ValueAxis {
  if (metric === 'avpu')
    return { min: 1, max: AVPU_LEVELS.length, sectionCount: AVPU_LEVELS.length - 1 };
  const step = AXIS_STEPS[metric];
  let min = Math.floor(Math.min(...values) / step) * step;
  let max = Math.ceil(Math.max(...values) / step) * step;
  if (max - min < 2 * step) min = Math.max(0, min - step);
  if (max - min < 2 * step) max = min + 2 * step;
  // A saturation axis ends at 100%.
  const overshoot = metric === 'spo2' ? Math.max(0, max - 100) : 0;
  return { min: min - overshoot, max: max - overshoot, sectionCount: 1 };
}

/** Spaces readings by their displayed minute. Readings that span no time are centered. */
export function positionReadings(readings: Reading[], plotWidth: number): ChartPoint[] {
  const start = readings[0]?.takenAt ?? 0;
  const spanMinutes = getElapsedMinutes(start, readings.at(-1)?.takenAt ?? 0);
  return readings.map((reading) => ({
    ...reading,
    x:
      spanMinutes === 0
        ? plotWidth / 2
        : (getElapsedMinutes(start, reading.takenAt) / spanMinutes) * plotWidth,
  }));
}

/** Thins a dense series. Both ends and the extremes of every bucket are kept, so no peak is lost. */
export function thinPoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const bucketSize = Math.ceil((2 * points.length) / MAX_POINT_COUNT);
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points
      .slice(start, start + bucketSize)
      .sort((first, second) => first.value - second.value);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** The points whose time labels fit without overlapping. The last point always has one. */
export function selectLabeledPoints(points: ChartPoint[], labelWidth: number): ChartPoint[] {
  const lastPoint = points.at(-1);
  if (!lastPoint) return [];
  const labeledPoints: ChartPoint[] = [];
  for (const point of points) {
    const previousX = labeledPoints.at(-1)?.x ?? -Infinity;
    if (point.x - previousX >= labelWidth && lastPoint.x - point.x >= labelWidth)
      labeledPoints.push(point);
  }
  return [...labeledPoints, lastPoint];
}
