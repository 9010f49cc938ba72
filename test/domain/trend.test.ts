import { calculateTrend, listReadings, summarizeMetric } from '../../src/domain/trend';
import { buildVitalSet } from '../builders/entries';

function summarizeValues(metric, values) {
  const vitalSets = values.map((value, takenAt) => buildVitalSet({ takenAt, [metric]: value }));
  return summarizeMetric(vitalSets, metric);
}

describe('calculateTrend', () => {
  it.each([
    [80, 96, 'up'],
    [100, 105, 'level'],
    [100, 106, 'up'],
    [100, 95, 'level'],
    [100, 94, 'down'],
    [0, 0, 'level'],
    [0, 60, 'up'],
    [60, 0, 'down'],
    [37, 35.2, 'level'],
    [36, 37.81, 'up'],
    [36, 34.19, 'down'],
  ])('from %d to %d is %s', (previous, latest, expectedTrend) => {
    expect(calculateTrend(previous, latest)).toBe(expectedTrend);
  });

  it('is level for every storable temperature change of exactly 5%', () => {
    const previousHundredths = Array.from({ length: 101 }, (_, index) => 2500 + index * 20);

    const trends = previousHundredths.flatMap((previous) =>
      [previous + previous / 20, previous - previous / 20].map((latest) =>
        calculateTrend(previous / 100, latest / 100),
      ),
    );

    expect(new Set(trends)).toEqual(new Set(['level']));
  });
});

describe('summarizeMetric', () => {
  it.each([[[]], [[80]], [[80, null]]])('has no trend for %j', (values) => {
    expect(summarizeValues('hr', values).trend).toBeNull();
  });

  it('compares the two latest non-null values, and keeps their own times', () => {
    expect(summarizeValues('hr', [120, 80, null, 96, null])).toMatchObject({
      readingTime: 3,
      previous: { takenAt: 1, value: 80 },
      latest: { takenAt: 3, value: 96 },
      trend: 'up',
    });
  });

  it('treats zero as a value', () => {
    expect(summarizeValues('hr', [60, 0]).trend).toBe('down');
  });

  it.each([
    ['A', 'V', 'down'],
    ['V', 'P', 'down'],
    ['P', 'U', 'down'],
    ['U', 'P', 'up'],
    ['P', 'V', 'up'],
    ['V', 'A', 'up'],
    ['A', 'A', 'level'],
    ['U', 'U', 'level'],
  ])('ranks AVPU from %s to %s as %s', (previous, latest, expectedTrend) => {
    expect(summarizeValues('avpu', [previous, latest]).trend).toBe(expectedTrend);
  });
});

describe('an out-of-range temperature', () => {
  const vitalSets = [
    buildVitalSet({ takenAt: 0, tempC: 30 }),
    buildVitalSet({ takenAt: 1, outOfRangeTempC: 16.9 }),
  ];

  it('is the latest temperature, with no trend', () => {
    expect(summarizeMetric(vitalSets, 'tempC')).toMatchObject({
      latest: { value: 16.9, isOutOfRange: true },
      trend: null,
    });
  });

  it('is not a point of the chart', () => {
    expect(listReadings(vitalSets, 'tempC')).toEqual([{ takenAt: 0, value: 30 }]);
  });
});
