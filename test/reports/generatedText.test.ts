import * as fc from 'fast-check';

import { EXAM_REGIONS, EXAM_STATES } from '../../src/domain/exam';
import * as noteModel from '../../src/domain/note';
import { AVPU_LEVELS, NUMERIC_METRICS, OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import { buildFullNote } from '../../src/reports/fullNote';
import { formatHandoffText } from '../../src/reports/handoffText';
import { buildRadioScript, formatRadioText } from '../../src/reports/radioScript';
import { splitIntoMessages } from '../../src/reports/shortMessages';
import { getAsciiNotation } from '../../src/formatting/formatVitals';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildHandoffInput } from '../builders/handoffInput';
import { DEFAULT_NOW } from '../fakes/fakeClock';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

const chooseOrNull = (values) => fc.constantFrom(null, ...values);
const createRecord = (names, createValue) =>
  Object.fromEntries(names.map((name) => [name, createValue(name)]));
const createQuantity = (units) =>
  fc.option(fc.record({ value: fc.nat(36), unit: fc.constantFrom(...units) }));

const text = fc.constantFrom('', 'text');
const instant = fc.oneof(fc.constant(DEFAULT_NOW), fc.integer({ min: 0, max: DEFAULT_NOW }));
const vitalSet = fc
  .record({
    takenAt: instant,
    avpu: chooseOrNull(AVPU_LEVELS),
    skin: text,
    note: text,
    ...createRecord(NUMERIC_METRICS, () => chooseOrNull([0, 37])),
    ...createRecord(Object.keys(OBSERVATION_OPTIONS), (name) =>
      chooseOrNull(OBSERVATION_OPTIONS[name]),
    ),
  })
  .map(buildVitalSet);

const note = fc.record({
  status: fc.constantFrom(...noteModel.NOTE_STATUSES),
  completedAt: fc.option(instant),
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  isIncidentTimeEntered: fc.boolean(),
  isEditedAfterCompletion: fc.boolean(),
  details: fc.record({
    patientLabel: text,
    age: createQuantity(noteModel.AGE_UNITS),
    weight: createQuantity(noteModel.WEIGHT_UNITS),
    sex: chooseOrNull(noteModel.SEXES),
    incidentAt: instant,
  }),
  subjective: fc.record({
    onsetAt: fc.option(instant),
    painScore: chooseOrNull([0, 10]),
    ...createRecord(noteModel.SAMPLE_HISTORY_FIELDS, () => text),
  }),
  vitalSets: fc.array(vitalSet, { maxLength: 3 }),
  exam: fc.record(
    createRecord(EXAM_REGIONS, () => fc.record({ state: fc.constantFrom(...EXAM_STATES), text })),
  ),
  interventions: fc.array(fc.record({ at: instant, response: text }).map(buildIntervention), {
    maxLength: 2,
  }),
  evacuation: fc.record({
    urgency: chooseOrNull(noteModel.URGENCIES),
    mode: fc.constantFrom(...noteModel.EVACUATION_MODES),
    handoverAt: fc.option(instant),
    ...createRecord(['reasons', 'conditions', 'destination', 'handoverTo'], () => text),
  }),
});

const handoffInput = fc
  .tuple(
    note,
    fc.record({
      notation: fc.constantFrom('C', 'F').map(getAsciiNotation),
      unsavedWork: fc.record({
        pendingEntries: fc.subarray([
          buildPendingVitalSet(),
          { kind: 'intervention', record: buildIntervention() },
        ]),
        hasFailedSave: fc.boolean(),
      }),
    }),
  )
  .map((overrides) => buildHandoffInput(...overrides));

const formatSharedText = (input) => formatHandoffText(buildFullNote(input));
const formatScript = (input) => formatRadioText(buildRadioScript(input));

function assertProperty(check) {
  fc.assert(fc.property(handoffInput, check), PROPERTY_OPTIONS);
}

it('generates only ASCII in the shared text', () => {
  assertProperty((input) => {
    expect(formatSharedText(input)).toMatch(/^[\n -~]+$/);
  });
});

it('generates only GSM basic characters in short messages', () => {
  assertProperty((input) => {
    const { messages, lengthLimit } = splitIntoMessages(formatScript(input), 1);

    expect(lengthLimit).toBe(160);
    expect(messages.join(' ')).toMatch(/^[A-Za-z0-9 %()+,\-./:;]+$/);
  });
});

it('prints no missing value and no label without a value', () => {
  assertProperty((input) => {
    expect(`${formatSharedText(input)}\n${formatScript(input)}`).not.toMatch(
      /null|undefined|NaN|false|:\.|: $/m,
    );
  });
});
