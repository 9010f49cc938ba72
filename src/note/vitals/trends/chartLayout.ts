import {
  areBoxesOverlapping,
  createLabelBox,
  getLabelHeight,
  removeOverlappingLabels,
  type LabelBox,
} from './labelLayout';
import { getTimeX, type TimeAxis } from './timeAxis';
import { KEYED_SIGNS, type Metric } from '../../../domain/metrics';
import type { Reading } from '../../../domain/trend';
import { AVPU_LEVELS } from '../../../domain/vitalSet';

/** For all series of a chart together. More points than this would overlap. */
const MAX_POINT_COUNT = 60;
/** A series with more points is dense: it has no dots, and labels only at its ends and extremes. */
const MAX_SPARSE_POINT_COUNT = 24;
const PLOT_HEIGHTS = { single: 40, paired: 64 };
export const POINT_RADIUS = 5;

export interface Series {
  metric: Metric;
  readings: Reading[];
}

export interface ChartPoint extends Reading {
  x: number;
  y: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

export interface ValueLabel {
  text: string;
  box: LabelBox;
}

export interface ChartLayout {
  height: number;
  /** The values at the bottom and top edges of the chart. */
  edgeValues: ValueRange;
  /** The points of each series. */
  pointLists: ChartPoint[][];
  isDense: boolean;
  labels: ValueLabel[];
}

/** The range spans at least two axis steps, so that a small change looks small. */
export function calculateValueRange(metric: Metric, values: number[]): ValueRange {
  if (metric === 'avpu') return { min: 1, max: AVPU_LEVELS.length };
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, KEYED_SIGNS[metric].axisStep - (max - min) / 2);
  return { min: min - padding, max: max + padding };
}

function findExtremes<Point extends Reading>(points: Point[]): Point[] {
  const sortedPoints = [...points].sort((first, second) => first.value - second.value);
  return [...sortedPoints.slice(-1), ...sortedPoints.slice(0, 1)];
}

/** Retains both ends and the extremes of every bucket, so that no peak is lost. */
export function downsampleReadings(readings: Reading[], maxCount: number): Reading[] {
  if (readings.length <= maxCount) return readings;
  const bucketSize = Math.ceil(readings.length / Math.floor((maxCount - 2) / 2));
  const retainedReadings = new Set([readings[0], readings.at(-1)]);
  for (let start = 0; start < readings.length; start += bucketSize) {
    for (const reading of findExtremes(readings.slice(start, start + bucketSize)))
      retainedReadings.add(reading);
  }
  return readings.filter((reading) => retainedReadings.has(reading));
}

/** In priority order: the last point, the extremes, the first point, and the rest backwards. */
function listLabeledPoints(points: ChartPoint[], isDense: boolean): ChartPoint[] {
  const newestFirst = isDense ? [] : [...points].reverse();
  return [...points.slice(-1), ...findExtremes(points), ...points.slice(0, 1), ...newestFirst];
}

/**
 * `seriesList` has one or two series, none of them empty. The values of the first are drawn above its
 * points, and those of the second below. A label that would cover a point or a label is omitted.
 */
export function layOutChart(
  seriesList: [Series, ...Series[]],
  axis: TimeAxis,
  formatValue: (value: number) => string,
): ChartLayout {
  const isPaired = seriesList.length > 1;
  const labelHeight = getLabelHeight(axis);
  const plotHeight = isPaired ? PLOT_HEIGHTS.paired : PLOT_HEIGHTS.single;
  const topMargin = labelHeight + POINT_RADIUS;
  const bottomMargin = isPaired ? topMargin : 2 * POINT_RADIUS;

  const readingLists = seriesList.map(({ readings }) =>
    downsampleReadings(readings, MAX_POINT_COUNT / seriesList.length),
  );
  const values = readingLists.flat().map(({ value }) => value);
  const { min, max } = calculateValueRange(seriesList[0].metric, values);
  const valuePerPoint = (max - min) / plotHeight;
  const pointLists = readingLists.map((readings) =>
    readings.map((reading) => ({
      ...reading,
      x: getTimeX(axis, reading.takenAt),
      y: topMargin + (max - reading.value) / valuePerPoint,
    })),
  );

  const isDense = pointLists.some((points) => points.length > MAX_SPARSE_POINT_COUNT);
  const pointBoxes = pointLists
    .flat()
    .map(({ x, y }) => ({ left: x, top: y, width: 0, height: 0 }));
  const candidateLabels = pointLists.flatMap((points, seriesIndex) =>
    listLabeledPoints(points, isDense).map(({ x, y, value }) => {
      const text = formatValue(value);
      const top = seriesIndex === 0 ? y - topMargin : y + POINT_RADIUS;
      return { text, box: createLabelBox([text], x, top, axis) };
    }),
  );
  const labels = removeOverlappingLabels(
    candidateLabels.filter(
      ({ box }) => !pointBoxes.some((point) => areBoxesOverlapping(box, point)),
    ),
  );

  return {
    pointLists,
    isDense,
    labels: labels.sort((first, second) => first.box.left - second.box.left),
    height: topMargin + plotHeight + bottomMargin,
    edgeValues: { min: min - bottomMargin * valuePerPoint, max: max + topMargin * valuePerPoint },
  };
}
