import type { VitalSet } from '../../../src/domain/vitalSet';
import { createTimeFormat } from '../../../src/formatting/formatTime';
import { describeLatestVitals, type SignDisplay } from '../../../src/note/overview/latestVitals';
import { buildVitalSet } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../../fakes/fakeClock';

const SET_TIMES = ['13:00', '13:30', '14:00'];

/** The sets are taken at SET_TIMES, in order. */
function findSign(name: SignDisplay['name'], ...signsList: Partial<VitalSet>[]) {
  const vitalSets = signsList.map((signs, index) =>
    buildVitalSet({ takenAt: parseLocalTime(SET_TIMES[index]), ...signs }),
  );
  const { primarySigns, secondarySigns } = describeLatestVitals(vitalSets, {
    tempUnit: 'C',
    formatInstant: createTimeFormat(DEFAULT_UTC_OFFSET_MINUTES, DEFAULT_NOW).formatRecentTime,
  });
  return [...primarySigns, ...secondarySigns].find((sign) => sign.name === name);
}

describe('a metric', () => {
  it('is a dash with no arrow while it is blank', () => {
    expect(findSign('rr', { hr: 80 }).values).toEqual([{ text: '—', arrow: null }]);
  });

  it('has a dash for its arrow after one reading', () => {
    expect(findSign('hr', { hr: 80 }).values).toEqual([{ text: '80', arrow: '—' }]);
  });

  it('shows zero as a value', () => {
    expect(findSign('hr', { hr: 0 }).values).toMatchObject([{ text: '0' }]);
  });

  it('gives the previous value for a level arrow too', () => {
    expect(findSign('avpu', { avpu: 'A' }, { avpu: 'A' })).toMatchObject({
      values: [{ text: 'A', arrow: '→' }],
      captions: ['from A'],
    });
  });
});

describe('blood pressure', () => {
  it('is a pair with two arrows when one set has both values', () => {
    expect(findSign('bloodPressure', { sbp: 112, dbp: 72 }, { sbp: 104, dbp: 70 })).toMatchObject({
      values: [
        { text: '104', arrow: '↓' },
        { text: '70', arrow: '→' },
      ],
      captions: ['from 112/72'],
    });
  });

  it('is not a pair when the latest values are from two sets', () => {
    expect(findSign('bloodPressure', { sbp: 112, dbp: 72 }, { sbp: 90 })).toBeUndefined();
  });

  it('gives the time of a diastolic value that is older than the systolic', () => {
    expect(findSign('dbp', { sbp: 112, dbp: 72 }, { sbp: 90 })).toMatchObject({
      label: 'Diastolic',
      time: '13:00',
    });
  });

  it('does not pair previous values from two sets', () => {
    const sign = findSign(
      'bloodPressure',
      { sbp: 112, dbp: 72 },
      { sbp: 90 },
      { sbp: 88, dbp: 60 },
    );

    expect(sign.captions).toEqual(['from 90 sys, 72 dia']);
  });

  it('is one dash while it is blank', () => {
    expect(findSign('bloodPressure', { hr: 80 }).values).toEqual([{ text: '—', arrow: null }]);
  });
});

it('takes an out-of-range temperature as the latest, with no trend', () => {
  expect(findSign('tempC', { tempC: 28 }, { outOfRangeTempC: 23.5 })).toMatchObject({
    values: [{ text: '23.5\u00a0°C', arrow: '—' }],
    captions: ['outside the charted range', 'from 28.0'],
  });
});

describe('a sign without an arrow', () => {
  it.each<[SignDisplay['name'], Partial<VitalSet>, Partial<VitalSet>, string]>([
    ['orientation', { orientation: 4 }, { orientation: 1 }, 'A+Ox1, from A+Ox4'],
    ['pupils', { pupils: 'Perrl' }, { pupils: 'Unequal' }, 'Pupils unequal, from PERRL'],
    ['gcs', { gcs: 15 }, { gcs: 12 }, 'GCS 12, from 15'],
    ['painScore', { painScore: 6 }, { painScore: 0 }, 'Pain 0/10, from 6/10'],
    ['glucose', { hr: 80 }, { glucose: { value: 54, unit: 'mg/dL' } }, 'Glucose 54\u00a0mg/dL'],
  ])('states the latest %s with its change', (name, firstSet, secondSet, expectedText) => {
    expect(findSign(name, firstSet, secondSet).spokenText).toBe(expectedText);
  });

  it('is omitted while it is blank', () => {
    expect(findSign('gcs', { hr: 80 })).toBeUndefined();
  });

  it('does not repeat an unchanged value', () => {
    expect(findSign('gcs', { gcs: 15 }, { gcs: 15 }).captions).toEqual([]);
  });

  it('has a label and a time when it is carried over', () => {
    expect(findSign('orientation', { orientation: 4 }, { hr: 80 })).toMatchObject({
      label: 'Orientation',
      time: '13:00',
    });
  });
});
