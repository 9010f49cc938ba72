import * as fc from 'fast-check';

import {
  calculateValueRange,
  downsampleReadings,
  layOutChart,
} from '../../../../src/note/vitals/trends/chartLayout';
import { buildAxis, getInstant } from './buildAxis';

const buildReadings = (values) =>
  values.map((value, index) => ({ takenAt: getInstant(index), value }));

/** One series of pressures for each of `valueLists`, with a reading per minute. */
function layOutValues(...valueLists) {
  const seriesList = valueLists.map((values) => ({
    metric: 'sbp',
    readings: buildReadings(values),
  }));
  return layOutChart(seriesList, buildAxis(valueLists[0].length - 1), String);
}

const arbitraryValues = fc.array(fc.integer({ min: 0, max: 300 }), {
  minLength: 1,
  maxLength: 500,
  size: 'max',
});

it.each([
  ['hr', [80], 70, 90],
  ['hr', [80, 84], 72, 92],
  ['hr', [62, 148], 62, 148],
  ['tempC', [37, 37], 36, 38],
  ['avpu', [4], 1, 4],
])('gives %s %j the range %i to %i', (metric, values, min, max) => {
  expect(calculateValueRange(metric, values)).toEqual({ min, max });
});

describe('downsampleReadings', () => {
  it.each([0, 1, 60])('retains all of %i readings', (readingCount) => {
    const readings = buildReadings(Array(readingCount).fill(80));

    expect(downsampleReadings(readings, 60)).toEqual(readings);
  });

  it('retains both ends and every peak, in time order', () => {
    const peaks = { 57: 190, 58: 0, 133: 170 };
    const readings = buildReadings(Array.from({ length: 200 }, (_, index) => peaks[index] ?? 80));
    const expectedReadings = [0, 57, 58, 133, 199].map((index) => readings[index]);

    const retainedReadings = downsampleReadings(readings, 60);

    expect(retainedReadings.filter((reading) => expectedReadings.includes(reading))).toEqual(
      expectedReadings,
    );
  });
});

describe('layOutChart', () => {
  it('has at most 60 points in one or two series', () => {
    fc.assert(
      fc.property(fc.array(arbitraryValues, { minLength: 1, maxLength: 2 }), (valueLists) => {
        expect(layOutValues(...valueLists).pointLists.flat().length).toBeLessThanOrEqual(60);
      }),
    );
  });

  it('labels every one of a few points', () => {
    const { labels } = layOutValues([128, 120, 104], [80, 78, 70]);

    expect(labels.map(({ text }) => text)).toEqual(['128', '80', '120', '78', '104', '70']);
  });

  it('labels only the ends and the extremes of a dense series', () => {
    const values = Array.from({ length: 50 }, (_, index) => (index === 25 ? 190 : 80 + index));

    expect(layOutValues(values).labels.map(({ text }) => text)).toEqual(['80', '190', '129']);
  });

  it('omits labels that would overlap, but not that of the last point', () => {
    const { labels } = layOutValues([...Array(19).fill(100), 101]);

    const gaps = labels.slice(1).map(({ box }, index) => box.left - labels[index].box.left);

    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(labels[0].box.width);
    expect(labels.at(-1).text).toBe('101');
  });
});
