import * as fc from 'fast-check';

import { EXAM_REGIONS, EXAM_STATES } from '../../src/domain/exam';
import { compareFacts } from '../../src/domain/fact';
import { EVACUATION_MODES, OUTCOMES, SEXES, URGENCIES } from '../../src/domain/fields';
import { INTERVENTION_CATEGORIES } from '../../src/domain/intervention';
import { KEYED_SIGN_NAMES } from '../../src/domain/metrics';
import { NOTE_STATUSES } from '../../src/domain/note';
import { getNoteFacts } from '../../src/domain/noteFacts';
import { AGE_UNITS, GLUCOSE_UNITS, WEIGHT_UNITS } from '../../src/domain/quantity';
import { AVPU_LEVELS, OBSERVATION_NAMES, OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import { getAsciiNotation } from '../../src/formatting/vitalsNotation';
import { formatHandoffText } from '../../src/reports/handoffText';
import { formatTimelineText } from '../../src/reports/timelineText';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { DEFAULT_NOW } from '../fakes/fakeClock';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };

const chooseOrNull = (values) => fc.constantFrom(null, ...values);
const createRecord = (names, createValue) =>
  Object.fromEntries(names.map((name) => [name, createValue(name)]));
const createQuantity = (units) =>
  fc.option(fc.record({ value: fc.nat(36), unit: fc.constantFrom(...units) }));

const text = fc.constantFrom('', 'text');
const instant = fc.oneof(fc.constant(DEFAULT_NOW), fc.integer({ min: 0, max: DEFAULT_NOW }));
const region = fc.constantFrom(...EXAM_REGIONS);
const mode = fc.constantFrom(...EVACUATION_MODES);

const vitalSet = fc
  .record({
    takenAt: instant,
    avpu: chooseOrNull(AVPU_LEVELS),
    outOfRangeTempC: chooseOrNull([20]),
    glucose: createQuantity(GLUCOSE_UNITS),
    skin: text,
    note: text,
    ...createRecord(KEYED_SIGN_NAMES, () => chooseOrNull([0, 37])),
    ...createRecord(OBSERVATION_NAMES, (name) => chooseOrNull(OBSERVATION_OPTIONS[name])),
  })
  .map(buildVitalSet);

const intervention = fc
  .record({
    at: instant,
    category: chooseOrNull(INTERVENTION_CATEGORIES),
    volumeMl: chooseOrNull([0, 250]),
    isOngoing: fc.boolean(),
    stoppedAt: fc.option(instant),
    response: text,
    responseAt: fc.option(instant),
  })
  .map(buildIntervention);

const historyEntry = fc.oneof(
  ...Object.entries({
    recheck: { region, text: fc.constant('text') },
    resolution: { region },
    move: { locationText: fc.constant('text') },
    providerChange: { providerName: fc.constant('text') },
    urgencyChange: { from: chooseOrNull(URGENCIES), to: chooseOrNull(URGENCIES) },
    modeChange: { from: mode, to: mode },
  }).map(([kind, values]) =>
    fc.record({ kind: fc.constant(kind), id: fc.uuid(), at: instant, sortAt: instant, ...values }),
  ),
);

const finding = fc.record({
  state: fc.constantFrom(...EXAM_STATES),
  text,
  notedAt: fc.option(instant),
  unableReason: text,
});

const note = fc
  .record({
    status: fc.constantFrom(...NOTE_STATUSES),
    completedAt: fc.option(instant),
    unitemizedEditAt: fc.option(instant),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    isIncidentTimeEntered: fc.boolean(),
    details: fc.record({
      patientLabel: text,
      age: createQuantity(AGE_UNITS),
      weight: createQuantity(WEIGHT_UNITS),
      sex: chooseOrNull(SEXES),
      incidentAt: instant,
    }),
    subjective: fc.record({
      onsetAt: fc.option(instant),
      painScore: chooseOrNull([0, 10]),
      ...createRecord(['chiefComplaint', 'mechanism', 'allergies', 'history'], () => text),
    }),
    vitalSets: fc.array(vitalSet, { maxLength: 3 }),
    exam: fc.record(createRecord(EXAM_REGIONS, () => finding)),
    interventions: fc.array(intervention, { maxLength: 3 }),
    historyEntries: fc.array(historyEntry, { maxLength: 4 }),
    evacuation: fc.record({
      urgency: chooseOrNull(URGENCIES),
      mode,
      outcome: chooseOrNull(OUTCOMES),
      outcomeAt: fc.option(instant),
      ...createRecord(['reasons', 'conditions', 'destination', 'outcomeParty'], () => text),
    }),
    pendingEntries: fc.subarray([buildPendingVitalSet()]),
  })
  .map(buildNote);

const amendedNote = fc.tuple(note, note).map(([before, after]) => ({
  ...after,
  amendments: compareFacts(getNoteFacts(before), getNoteFacts(after)).map((change) => ({
    ...change,
    at: DEFAULT_NOW,
  })),
}));

const reportInput = fc.record({
  note: amendedNote,
  hasFailedSave: fc.boolean(),
  notation: fc.constantFrom('C', 'F').map(getAsciiNotation),
  now: fc.constant(DEFAULT_NOW),
});

describe.each([
  ['full note', formatHandoffText],
  ['timeline', formatTimelineText],
])('the shared %s', (_name, formatText) => {
  function assertProperty(checkText) {
    fc.assert(fc.property(reportInput.map(formatText), checkText), PROPERTY_OPTIONS);
  }

  it('generates only ASCII', () => {
    assertProperty((sharedText) => {
      expect(sharedText).toMatch(/^[\n -~]+$/);
    });
  });

  it('prints no missing value and no label without a value', () => {
    assertProperty((sharedText) => {
      expect(sharedText).not.toMatch(/null|undefined|NaN|false|\[object|:\.|: $/m);
    });
  });
});
