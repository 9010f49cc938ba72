import { formatPatientTitle, formatQuantity } from '../../src/formatting/formatPatient';

it.each([
  ['', null, 'Patient 7'],
  ['  ', null, 'Patient 7'],
  [' J.R. ', null, 'J.R.'],
  ['J.R.', { value: 34, unit: 'years' }, 'J.R., 34 y'],
  ['', { value: 0, unit: 'months' }, 'Patient 7, 0 mo'],
])('formats the label %j and the age %j as "%s"', (patientLabel, age, expectedTitle) => {
  expect(formatPatientTitle({ patientLabel, age }, 7)).toBe(expectedTitle);
});

it.each([
  [1, 'years', '1 year'],
  [34, 'years', '34 years'],
  [0, 'months', '0 months'],
  [72.5, 'kg', '72.5 kg'],
  [160, 'lb', '160 lb'],
])('formats %d %s as "%s"', (value, unit, expectedText) => {
  expect(formatQuantity({ value, unit })).toBe(expectedText);
});
