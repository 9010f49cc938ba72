import { OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import { formatBloodPressure } from '../../src/formatting/formatSigns';
import { describeVitalSet, listSignPhrases } from '../../src/formatting/formatVitals';
import { getAsciiNotation, getScreenNotation } from '../../src/formatting/vitalsNotation';
import { buildVitalSet } from '../builders/entries';

const ALL_METRICS = { avpu: 'A', hr: 104, rr: 20, sbp: 118, dbp: 78, spo2: 96, tempC: 37 };

const describeValues = (values, notation = getScreenNotation('C')) =>
  describeVitalSet(buildVitalSet(values), notation);

describe('describeVitalSet', () => {
  it('uses symbols and a no-break space on screen', () => {
    expect(describeValues(ALL_METRICS)).toBe(
      'Alert. HR 104, RR 20, BP 118/78, SpO₂ 96%, Temp 37.0\u00a0°C.',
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
    [{ breathingEffort: 'Labored', breathingDepth: 'Shallow' }, 'Breathing labored, shallow.'],
    [{ gcs: 13, glucose: { value: 4.2, unit: 'mmol/L' } }, 'GCS 13. Glucose 4.2\u00a0mmol/L.'],
    [{ hr: 30, outOfRangeTempC: 23.5 }, 'HR 30, Temp 23.5\u00a0°C (outside the charted range).'],
    [{ skin: 'Hives' }, 'Skin Hives.'],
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

it('does not pair a pressure with one that was not requested', () => {
  const vitalSet = buildVitalSet({ sbp: 118, dbp: 78 });

  expect(listSignPhrases(vitalSet, getScreenNotation('C'), ['dbp'])).toEqual(['Diastolic 78']);
});
