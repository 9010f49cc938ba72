import { validateEdit, validateEntry, validateFields } from '../../src/domain/validation';
import { validateText } from '../../src/domain/valueValidation';
import { ValidationError } from '../../src/domain/validationError';
import { OBSERVATION_NAMES } from '../../src/domain/vitalSet';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { DEFAULT_NOW } from '../fakes/fakeClock';

const NEXT_MINUTE = DEFAULT_NOW + 60_000;

/** Returns "field: code", or null if `validate` accepts its input. */
function findIssue(validate) {
  try {
    validate();
    return null;
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return `${error.field}: ${error.code}`;
  }
}

const findVitalSetIssue = (values, stored = undefined) =>
  findIssue(() => validateEntry(buildVitalSet(values), stored, DEFAULT_NOW));
const findInterventionIssue = (values, stored = undefined) =>
  findIssue(() => validateEntry(buildIntervention(values), stored, DEFAULT_NOW));
const findFieldIssue = (patch) => findIssue(() => validateFields(patch, DEFAULT_NOW));

describe('a vital set', () => {
  describe.each([
    ['hr', 0, 300, 1],
    ['rr', 0, 80, 1],
    ['spo2', 0, 100, 1],
    ['sbp', 0, 300, 1],
    ['dbp', 0, 200, 1],
    ['tempC', 25, 45, 0.01],
    ['outOfRangeTempC', 10, 47, 0.01],
    ['gcs', 3, 15, 1],
    ['painScore', 0, 10, 1],
  ])('%s', (metric, min, max, step) => {
    it.each([min, max])('accepts %d as the only value', (value) => {
      expect(findVitalSetIssue({ [metric]: value })).toBeNull();
    });

    it.each([min - step, max + step, Infinity])('rejects %d', (value) => {
      expect(findVitalSetIssue({ [metric]: value })).toBe(`${metric}: outOfRange`);
    });

    it('rejects an extra decimal place', () => {
      expect(findVitalSetIssue({ [metric]: min + step / 2 })).toBe(`${metric}: tooManyDecimals`);
    });

    it('rejects NaN', () => {
      expect(findVitalSetIssue({ [metric]: NaN })).toBe(`${metric}: notANumber`);
    });
  });

  it.each([
    [119, null],
    [120, 'dbp: notBelowSystolic'],
    [121, 'dbp: notBelowSystolic'],
  ])('with systolic 120 and diastolic %d reports %s', (dbp, expectedIssue) => {
    expect(findVitalSetIssue({ sbp: 120, dbp })).toBe(expectedIssue);
  });

  it.each([{}, { skin: ' ', note: '\n' }])('rejects %j as empty', (values) => {
    expect(findVitalSetIssue(values)).toBe('vitalSet: empty');
  });

  it.each([{ avpu: 'U' }, { painScore: 0 }, { orientation: 0 }, { skin: 'a' }, { note: 'a' }])(
    'accepts %j as the only content',
    (values) => {
      expect(findVitalSetIssue(values)).toBeNull();
    },
  );

  it.each(['avpu', ...OBSERVATION_NAMES])('rejects an unknown %s option', (name) => {
    expect(findVitalSetIssue({ [name]: 'Unknown' })).toBe(`${name}: unknownOption`);
  });

  it.each([
    ['skin', 60],
    ['note', 200],
  ])('rejects %s text above %d characters', (field, limit) => {
    expect(findVitalSetIssue({ [field]: 'a'.repeat(limit + 1) })).toBe(`${field}: tooLong`);
  });

  it('accepts the last millisecond of the current minute', () => {
    expect(findVitalSetIssue({ hr: 80, takenAt: NEXT_MINUTE - 1 })).toBeNull();
  });

  it('rejects the next minute', () => {
    expect(findVitalSetIssue({ hr: 80, takenAt: NEXT_MINUTE })).toBe('takenAt: inFuture');
  });

  it('accepts a future time that is already stored', () => {
    const stored = buildVitalSet({ hr: 80, takenAt: NEXT_MINUTE });
    expect(findVitalSetIssue({ ...stored, hr: 81 }, stored)).toBeNull();
  });

  it('rejects a change from one future time to another', () => {
    const stored = buildVitalSet({ hr: 80, takenAt: NEXT_MINUTE + 60_000 });
    expect(findVitalSetIssue({ ...stored, takenAt: NEXT_MINUTE }, stored)).toBe(
      'takenAt: inFuture',
    );
  });
});

describe('an intervention', () => {
  it.each([
    ['a blank description', { description: ' \n' }, 'description: empty'],
    ['a long description', { description: 'a'.repeat(301) }, 'description: tooLong'],
    ['a long response', { response: 'a'.repeat(301) }, 'response: tooLong'],
    ['the next minute', { at: NEXT_MINUTE }, 'at: inFuture'],
    ['a stop before its start', { stoppedAt: DEFAULT_NOW - 1 }, 'stoppedAt: beforeStart'],
    ['a future stop', { stoppedAt: NEXT_MINUTE }, 'stoppedAt: inFuture'],
    [
      'a response before its entry',
      { response: 'Calm', responseAt: DEFAULT_NOW - 1 },
      'responseAt: beforeStart',
    ],
    ['a volume above 10,000 mL', { volumeMl: 10_001 }, 'volumeMl: outOfRange'],
  ])('rejects %s', (_name, values, expectedIssue) => {
    expect(findInterventionIssue(values)).toBe(expectedIssue);
  });

  it('accepts a future time that is already stored', () => {
    const stored = buildIntervention({ at: NEXT_MINUTE });
    expect(findInterventionIssue({ ...stored, response: 'Settled' }, stored)).toBeNull();
  });
});

it('accepts an edit of an intervention that was stopped while the clock was set back', () => {
  const stored = buildIntervention({ isOngoing: true, stoppedAt: DEFAULT_NOW - 600_000 });

  expect(findInterventionIssue({ ...stored, description: 'Tourniquet' }, stored)).toBeNull();
});

describe('validateText', () => {
  describe.each(
    Object.entries({
      40: ['patientLabel'],
      60: ['providerName', 'skin'],
      120: ['locationText', 'emergencyContact', 'outcomeParty'],
      200: ['chiefComplaint', 'note', 'differentialText', 'destination'],
      300: ['description', 'response'],
      500: 'mechanism symptoms allergies medications history lastIntake events findingText'.split(
        ' ',
      ),
      1000: ['anticipated', 'monitoring', 'reasons', 'conditions'],
      2000: ['notes'],
    }).flatMap(([limit, fields]) => fields.map((field) => [field, Number(limit)])),
  )('%s', (field, limit) => {
    it(`accepts ${limit} characters`, () => {
      expect(findIssue(() => validateText(field, 'a'.repeat(limit)))).toBeNull();
    });

    it(`rejects ${limit + 1} characters`, () => {
      expect(findIssue(() => validateText(field, 'a'.repeat(limit + 1)))).toBe(`${field}: tooLong`);
    });
  });

  it('counts a surrogate pair as two units', () => {
    expect(findFieldIssue({ patientLabel: '🏔'.repeat(21) })).toBe('patientLabel: tooLong');
  });

  it('rejects a NUL character', () => {
    expect(findFieldIssue({ allergies: 'a\0b' })).toBe('allergies: containsNul');
  });
});

describe('validateFields', () => {
  it.each([
    { painScore: 0 },
    { painScore: 10 },
    { urgency: 'None' },
    { age: { value: 0, unit: 'years' } },
    { age: { value: 120, unit: 'years' } },
    { age: { value: 36, unit: 'months' } },
    { weight: { value: 0.5, unit: 'kg' } },
    { weight: { value: 500, unit: 'kg' } },
    { weight: { value: 1, unit: 'lb' } },
    { weight: { value: 1100, unit: 'lb' } },
    { onsetAt: NEXT_MINUTE - 1 },
    { onsetAt: null, painScore: null, urgency: null, age: null, sex: null },
  ])('accepts %j', (patch) => {
    expect(findFieldIssue(patch)).toBeNull();
  });

  it.each([
    [{ painScore: -1 }, 'painScore: unknownOption'],
    [{ painScore: 11 }, 'painScore: unknownOption'],
    [{ painScore: 2.5 }, 'painScore: unknownOption'],
    [{ sex: 'Unknown' }, 'sex: unknownOption'],
    [{ urgency: 'Unknown' }, 'urgency: unknownOption'],
    [{ mode: 'Unknown' }, 'mode: unknownOption'],
    [{ age: { value: 121, unit: 'years' } }, 'age: outOfRange'],
    [{ age: { value: 37, unit: 'months' } }, 'age: outOfRange'],
    [{ age: { value: 1.5, unit: 'years' } }, 'age: tooManyDecimals'],
    [{ age: { value: 30, unit: 'kg' } }, 'age: unknownOption'],
    [{ weight: { value: 0.4, unit: 'kg' } }, 'weight: outOfRange'],
    [{ weight: { value: 500.1, unit: 'kg' } }, 'weight: outOfRange'],
    [{ weight: { value: 0.9, unit: 'lb' } }, 'weight: outOfRange'],
    [{ weight: { value: 1100.1, unit: 'lb' } }, 'weight: outOfRange'],
    [{ weight: { value: 72.55, unit: 'kg' } }, 'weight: tooManyDecimals'],
    [{ incidentAt: NEXT_MINUTE }, 'incidentAt: inFuture'],
    [{ onsetAt: NEXT_MINUTE }, 'onsetAt: inFuture'],
    [{ outcomeAt: NEXT_MINUTE }, 'outcomeAt: inFuture'],
    [{ onsetAt: NaN }, 'onsetAt: notANumber'],
  ])('rejects %j with %s', (patch, expectedIssue) => {
    expect(findFieldIssue(patch)).toBe(expectedIssue);
  });
});

describe('a finding', () => {
  const validateExamFinding = (patch) =>
    validateEdit(buildNote(), { type: 'setFinding', region: 'head', patch }, DEFAULT_NOW);

  it('rejects an unknown state', () => {
    expect(findIssue(() => validateExamFinding({ state: 'Clear' }))).toBe('state: unknownOption');
  });

  it('rejects text above 500 characters', () => {
    const text = 'a'.repeat(501);
    expect(findIssue(() => validateExamFinding({ text }))).toBe('findingText: tooLong');
  });
});
