import {
  createLabelBox,
  removeOverlappingLabels,
  type ChartFrame,
  type LabelBox,
} from './labelLayout';
import type { Intervention } from '../../../domain/intervention';
import { getElapsedMinutes } from '../../../domain/time';

/** The distance from each edge of a chart to the end of its axis, at the default text size. */
const AXIS_INSET = 20;
const MARKER_SIZE = 28;
const MARKER_GAP = 4;
/** Above this many interventions, only the markers have a line, so that the values stay legible. */
const MAX_LINE_COUNT = 12;

/** The horizontal axis that every chart shares. */
export interface TimeAxis extends ChartFrame {
  start: number;
  end: number;
}

export interface TimeLabel {
  lines: string[];
  box: LabelBox;
}

/** Represents consecutive interventions that are too close together for a marker each. */
export interface Marker {
  markerNumber: number;
  /** The position of the first of `interventions`. */
  x: number;
  interventions: Intervention[];
}

/** `instants` must not be empty. */
export function createTimeAxis(instants: number[], frame: ChartFrame): TimeAxis {
  return { ...frame, start: Math.min(...instants), end: Math.max(...instants) };
}

/** Positions `instant` by its displayed minute. An axis that spans no time has only its center. */
export function getTimeX({ start, end, width, labelScale }: TimeAxis, instant: number): number {
  const spanMinutes = getElapsedMinutes(start, end);
  if (spanMinutes === 0) return width / 2;
  const inset = AXIS_INSET * labelScale;
  return inset + (getElapsedMinutes(start, instant) / spanMinutes) * (width - 2 * inset);
}

/** Labels as many of `setTimes` as fit, the last and the first before all, and the axis's ends. */
export function layOutTimeLabels(
  axis: TimeAxis,
  setTimes: number[],
  formatLines: (instant: number) => string[],
): TimeLabel[] {
  // At most one set per point of width is formatted, however many sets there are.
  const timesByX = new Map(setTimes.map((time) => [Math.round(getTimeX(axis, time)), time]));
  const outerTimes = [...setTimes.slice(-1), ...setTimes.slice(0, 1)];
  const labels = [...outerTimes, ...timesByX.values(), axis.start, axis.end].map((instant) => {
    const lines = formatLines(instant);
    return { lines, box: createLabelBox(lines, getTimeX(axis, instant), 0, axis) };
  });
  return removeOverlappingLabels(labels).sort((first, second) => first.box.left - second.box.left);
}

export function getMarkerSize({ labelScale }: ChartFrame): number {
  return MARKER_SIZE * labelScale;
}

/** `interventions` are oldest first. The markers never overlap, so the width limits their count. */
export function groupIntoMarkers(axis: TimeAxis, interventions: Intervention[]): Marker[] {
  const markers: Marker[] = [];
  for (const intervention of interventions) {
    const x = getTimeX(axis, intervention.at);
    const lastMarker = markers.at(-1);
    if (lastMarker && x - lastMarker.x < getMarkerSize(axis) + MARKER_GAP)
      lastMarker.interventions.push(intervention);
    else markers.push({ markerNumber: markers.length + 1, x, interventions: [intervention] });
  }
  return markers;
}

/** The positions of the vertical lines that cross every chart. */
export function listMarkerLines(axis: TimeAxis, markers: Marker[]): number[] {
  const interventions = markers.flatMap((marker) => marker.interventions);
  return interventions.length > MAX_LINE_COUNT
    ? markers.map(({ x }) => x)
    : interventions.map(({ at }) => getTimeX(axis, at));
}
