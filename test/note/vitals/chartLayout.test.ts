import {
  calculateValueAxis,
  positionReadings,
  selectLabeledPoints,
  thinPoints,
} from '../../../src/note/vitals/chartLayout';
import { DEFAULT_NOW } from '../../fakes/fakeClock';

const PLOT_WIDTH = 240;

const buildReading = (minutes, value = 80) => ({ takenAt: DEFAULT_NOW + minutes * 60_000, value });
const buildPoints = (values) =>
  positionReadings(
    values.map((value, index) => buildReading(index, value)),
    PLOT_WIDTH,
  );
const listXValues = (points) => points.map(({ x }) => x);

it.each([
  ['no readings', [], []],
  ['one reading', [0], [120]],
  ['two readings', [0, 5], [0, 240]],
  ['readings at uneven intervals', [0, 10, 60], [0, 40, 240]],
  ['readings in the same minute', [0, 0.5], [120, 120]],
  ['equal times before a later one', [0, 0, 30], [0, 0, 240]],
])('positions %s by time', (_, minutes, expectedXValues) => {
  const readings = minutes.map((minute) => buildReading(minute));

  expect(listXValues(positionReadings(readings, PLOT_WIDTH))).toEqual(expectedXValues);
});

it.each([
  ['hr', [80], 70, 90],
  ['hr', [80, 80, 80], 70, 90],
  ['hr', [0, 0], 0, 20],
  ['hr', [62, 148], 60, 150],
  ['spo2', [100, 100], 96, 100],
  ['tempC', [36.9, 37.1], 36, 38],
  ['avpu', [4], 1, 4],
])('gives %s %j an axis from %i to %i', (metric, values, min, max) => {
  expect(calculateValueAxis(metric, values)).toMatchObject({ min, max });
});

describe('thinPoints', () => {
  it.each([0, 1, 2, 60])('keeps all of %i points', (pointCount) => {
    const points = buildPoints(Array(pointCount).fill(80));

    expect(thinPoints(points)).toEqual(points);
  });

  describe('of 200 points', () => {
    const extremes = { 57: 190, 58: 0, 133: 170 };
    const points = buildPoints(Array.from({ length: 200 }, (_, index) => extremes[index] ?? 80));
    const keptPoints = thinPoints(points);

    it('keeps about half, in time order', () => {
      expect(keptPoints.length).toBeLessThanOrEqual(102);
      expect(listXValues(keptPoints)).toEqual(listXValues(keptPoints).sort((x1, x2) => x1 - x2));
    });

    it('keeps both ends and every peak', () => {
      expect(keptPoints).toEqual(
        expect.arrayContaining([0, 57, 58, 133, 199].map((index) => points[index])),
      );
    });
  });
});

it.each([
  [[], []],
  [[120], [120]],
  [[120, 120], [120]],
  [
    [0, 10, 80, 200, 240],
    [0, 80, 240],
  ],
])(
  'labels the points at %j only at %j, where labels do not overlap',
  (xValues, expectedXValues) => {
    const points = xValues.map((x) => ({ ...buildReading(0), x }));

    expect(listXValues(selectLabeledPoints(points, 68))).toEqual(expectedXValues);
  },
);
