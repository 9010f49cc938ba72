import { describeEntryIssue } from '../../src/formatting/formatIssue';
import { buildPendingIntervention, buildPendingVitalSet } from '../builders/entries';

it.each([
  ['hr', 'outOfRange', 'Heart rate must be 0 to 300.'],
  ['rr', 'outOfRange', 'Respiratory rate must be 0 to 80.'],
  ['spo2', 'outOfRange', 'SpO₂ must be 0 to 100.'],
  ['sbp', 'outOfRange', 'Systolic pressure must be 0 to 300.'],
  ['dbp', 'outOfRange', 'Diastolic pressure must be 0 to 200.'],
  ['dbp', 'notBelowSystolic', 'Diastolic pressure must be below systolic.'],
  ['hr', 'tooManyDecimals', 'Heart rate must be a whole number.'],
  ['tempC', 'tooManyDecimals', 'Temperature takes one decimal place.'],
  ['tempC', 'notANumber', 'Temperature must be a number.'],
  ['takenAt', 'inFuture', 'That time is in the future.'],
  ['vitalSet', 'empty', 'Enter at least one value.'],
  ['gcs', 'outOfRange', 'GCS must be 3 to 15.'],
  ['glucose', 'outOfRange', 'Glucose in mmol/L must be 0 to 111.'],
  ['glucose', 'unitMissing', 'Choose the glucose unit.'],
])('describes %s with the issue %s', (field, code, expectedMessage) => {
  expect(describeEntryIssue({ field, code }, buildPendingVitalSet({ glucoseUnit: 'mmol/L' }))).toBe(
    expectedMessage,
  );
});

it.each([
  ['description', 'empty', 'Describe the intervention.'],
  ['volumeMl', 'outOfRange', 'Volume in mL must be 0 to 10000.'],
  ['stoppedAt', 'beforeStart', 'The stop time is before the start.'],
])('describes %s of an intervention with the issue %s', (field, code, expectedMessage) => {
  expect(describeEntryIssue({ field, code }, buildPendingIntervention())).toBe(expectedMessage);
});

it.each([
  ['C', '25.0 to 45.0 °C'],
  ['F', '77.0 to 113.0 °F'],
])('gives the temperature range in °%s', (tempUnit, range) => {
  expect(
    describeEntryIssue({ field: 'tempC', code: 'outOfRange' }, buildPendingVitalSet({ tempUnit })),
  ).toBe(`Temperature must be ${range}.`);
});
