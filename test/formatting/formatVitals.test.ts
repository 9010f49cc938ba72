import { listReadings, summarizeReadings } from '../../src/domain/trend';
import { OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import { describeTrend, getMetricLabel } from '../../src/formatting/formatTrend';
import { describeVitalSet } from '../../src/formatting/formatVitals';
import { formatBloodPressure } from '../../src/formatting/formatSigns';
import { getAsciiNotation, getScreenNotation } from '../../src/formatting/vitalsNotation';
import { buildVitalSet } from '../builders/entries';

const ALL_METRICS = { avpu: 'A', hr: 104, rr: 20, sbp: 118, dbp: 78, spo2: 96, tempC: 37 };

const describeValues = (values, notation = getScreenNotation('C')) =>
  describeVitalSet(buildVitalSet(values), notation);

describe('describeVitalSet', () => {
  it('uses symbols on screen', () => {
    expect(describeValues(ALL_METRICS)).toBe(
      'Alert. HR 104, RR 20, BP 118/78, SpO₂ 96%, Temp 37.0 °C.',
    );
  });

  it('uses ASCII in shared text', () => {
    expect(describeValues(ALL_METRICS, getAsciiNotation('F'))).toBe(
      'Alert. HR 104, RR 20, BP 118/78, SpO2 96%, Temp 98.6 F.',
    );
  });

  it.each([
    [{ rr: 16 }, 'RR 16.'],
    [{ hr: 0, rr: 0, spo2: 0 }, 'HR 0, RR 0, SpO₂ 0%.'],
    [{ sbp: 90 }, 'Systolic 90.'],
    [{ dbp: 0 }, 'Diastolic 0.'],
    [{ orientation: 0, painScore: 0 }, 'A+Ox0. Pain 0/10.'],
    [{ pulseStrength: 'Weak', pulseRhythm: 'Irregular' }, 'Pulse weak, irregular.'],
    [{ pupils: 'Perrl' }, 'Pupils PERRL.'],
    [{ skinColor: 'Pale', skinMoisture: 'Moist', skin: 'Hives' }, 'Skin pale, moist; Hives.'],
    [{ hr: 80, skin: ' ', note: '\n' }, 'HR 80.'],
    [{ note: 'CRT <3 sec' }, 'Note: CRT <3 sec.'],
  ])('describes %j as "%s"', (values, expectedText) => {
    expect(describeValues(values)).toBe(expectedText);
  });

  describe('for each observation option', () => {
    const descriptions = Object.entries(OBSERVATION_OPTIONS).flatMap(([name, options]) =>
      options.map((option) => describeValues({ [name]: option }, getAsciiNotation('C'))),
    );

    it('is distinct', () => {
      expect(new Set(descriptions).size).toBe(descriptions.length);
    });

    it('is non-empty ASCII', () => {
      expect(descriptions.filter((text) => !/^[ -~]+$/.test(text))).toEqual([]);
    });
  });
});

it.each([
  [{ sbp: 120, dbp: 0 }, '120/0'],
  [{ sbp: 0 }, '0 sys'],
  [{ dbp: 60 }, '60 dia'],
  [{}, null],
])('formats the blood pressure %j as %j', (values, expectedText) => {
  expect(formatBloodPressure(buildVitalSet(values))).toBe(expectedText);
});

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
  const summary = summarizeReadings(listReadings(vitalSets, metric));
  expect(describeTrend(metric, summary, 'F')).toBe(expectedText);
});
