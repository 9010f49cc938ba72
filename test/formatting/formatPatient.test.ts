import {
  formatPatientTitle,
  formatQuantity,
  formatUniquePatientTitle,
} from '../../src/formatting/formatPatient';

it.each([
  ['', null, 'Patient 7'],
  ['  ', null, 'Patient 7'],
  [' J.R. ', null, 'J.R.'],
  ['J.R.', { value: 34, unit: 'years' }, 'J.R., 34 y'],
  ['', { value: 0, unit: 'months' }, 'Patient 7, 0 mo'],
  ['', { value: 9, unit: 'days' }, 'Patient 7, 9 d'],
])('formats the label %j and the age %j as "%s"', (patientLabel, age, expectedTitle) => {
  expect(formatPatientTitle({ patientLabel, age }, 7)).toBe(expectedTitle);
});

it.each([
  [1, 'years', '1 year'],
  [34, 'years', '34 years'],
  [0, 'months', '0 months'],
  [72.5, 'kg', '72.5 kg'],
  [160, 'lb', '160 lb'],
  [9, 'days', '9 days'],
  [4.2, 'mmol/L', '4.2 mmol/L'],
])('formats %d %s as "%s"', (value, unit, expectedText) => {
  expect(formatQuantity({ value, unit })).toBe(expectedText);
});

it.each(['דנה', 'ليلى'])('isolates the right-to-left label %s from the age', (patientLabel) => {
  const age = { value: 34, unit: 'years' };

  expect(formatPatientTitle({ patientLabel, age }, 7)).toBe(`\u2068${patientLabel}\u2069, 34 y`);
});

it.each([
  ['Hiker', 'Hiker · Pt\u00a07'],
  ['', 'Patient 7'],
])(
  'states the patient number once in the unique title of the label %j',
  (patientLabel, expectedTitle) => {
    expect(formatUniquePatientTitle({ patientLabel, age: null }, 7)).toBe(expectedTitle);
  },
);
