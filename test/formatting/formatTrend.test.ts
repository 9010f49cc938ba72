import { summarizeMetric } from '../../src/domain/trend';
import { createTimeFormat } from '../../src/formatting/formatTime';
import {
  describeTrend,
  formatPreviousReading,
  formatReadingTime,
  getMetricLabel,
} from '../../src/formatting/formatTrend';
import { buildVitalSet } from '../builders/entries';
import { parseLocalTime } from '../builders/time';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

const { formatTime } = createTimeFormat(DEFAULT_UTC_OFFSET_MINUTES, DEFAULT_NOW);

it.each([
  ['hr', 'HR'],
  ['spo2', 'SpO₂ %'],
  ['tempC', 'Temp °F'],
])('labels %s as "%s" in °F mode', (metric, expectedLabel) => {
  expect(getMetricLabel(metric, 'F')).toBe(expectedLabel);
});

it.each([
  ['hr', [], 'Heart rate, not recorded'],
  ['hr', [0], 'Heart rate 0'],
  ['hr', [96, 104], 'Heart rate 104, up from 96'],
  ['tempC', [37, 35.2], 'Temperature 95.4, previously 98.6'],
  ['avpu', ['A', 'V'], 'Responsiveness V, down from A'],
  ['avpu', ['U', 'P'], 'Responsiveness P, up from U'],
])('describes the trend of %s %j in °F mode', (metric, values, expectedText) => {
  const vitalSets = values.map((value) => buildVitalSet({ [metric]: value }));
  const summary = summarizeMetric(vitalSets, metric);
  expect(describeTrend(metric, summary, 'F', formatTime)).toBe(expectedText);
});

it('describes an out-of-range temperature without a direction', () => {
  const vitalSets = [buildVitalSet({ tempC: 26 }), buildVitalSet({ outOfRangeTempC: 23.5 })];

  expect(describeTrend('tempC', summarizeMetric(vitalSets, 'tempC'), 'C', formatTime)).toBe(
    'Temperature 23.5, outside the charted range, previously 26.0',
  );
});

describe('a value that is not from the latest set', () => {
  const summary = summarizeMetric(
    [
      buildVitalSet({ takenAt: parseLocalTime('14:00'), spo2: 97 }),
      buildVitalSet({ takenAt: parseLocalTime('14:30'), spo2: 92 }),
      buildVitalSet({ takenAt: parseLocalTime('14:45'), hr: 80 }),
    ],
    'spo2',
  );

  it('has its own time', () => {
    expect(formatReadingTime(summary, formatTime)).toBe('at 14:30');
  });

  it('has a previous value with no time', () => {
    expect(formatPreviousReading('spo2', summary, 'C')).toBe('from 97');
  });

  it('is spoken with its time before the previous value', () => {
    expect(describeTrend('spo2', summary, 'C', formatTime)).toBe('SpO₂ 92 at 14:30, down from 97');
  });
});
