import { describeEntryIssue } from '../../src/formatting/formatIssue';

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
  ['description', 'empty', 'Describe the intervention.'],
  ['note', 'containsNul', 'Could not save, try again'],
])('describes %s with the issue %s', (field, code, expectedMessage) => {
  expect(describeEntryIssue({ field, code }, 'C')).toBe(expectedMessage);
});

it.each([
  ['C', '25.0 to 45.0 °C'],
  ['F', '77.0 to 113.0 °F'],
])('gives the temperature range in °%s, and names the note as an alternative', (unit, range) => {
  expect(describeEntryIssue({ field: 'tempC', code: 'outOfRange' }, unit)).toBe(
    `Temperature must be ${range}. A reading outside this range can go in the set’s note.`,
  );
});
