import { screen } from '@testing-library/react-native';

import {
  blurInput,
  enterDigits,
  enterText,
  getButton,
  press,
  selectRadio,
} from '../../support/actions';
import { renderNote } from '../../support/renderApp';

async function saveQuantity(label, digits, unitLabel) {
  await press(new RegExp(`^${label},`));
  await enterDigits(digits);
  if (unitLabel) await selectRadio(unitLabel);
  await press('Save');
}

const renderDetails = () => renderNote({ page: 'details' });

it.each([
  ['34', undefined, 'Patient 1, 34 y'],
  ['6', 'Months', 'Patient 1, 6 mo'],
  ['0', 'Months', 'Patient 1, 0 mo'],
])('shows the age %s with the unit %s in the header as "%s"', async (digits, unitLabel, header) => {
  await renderDetails();

  await saveQuantity('Age', digits, unitLabel);

  expect(screen.getByText(header)).toBeVisible();
});

it('stores a weight in the unit that it was entered in', async () => {
  const { readNote } = await renderDetails();

  await saveQuantity('Weight', '72.5', 'lb');

  expect(getButton('Weight, 72.5 lb')).toBeVisible();
  expect((await readNote()).details.weight).toEqual({ value: 72.5, unit: 'lb' });
});

it.each([
  ['Weight', '70', undefined, 'Choose a unit.'],
  ['Weight', '700', 'kg', 'Weight in kg must be 0.5 to 500.'],
  ['Age', '340', undefined, 'Age in years must be 0 to 120.'],
  ['Age', '1.5', undefined, 'Age in years must be a whole number.'],
])('refuses %s %s with the unit %s: "%s"', async (label, digits, unitLabel, expectedMessage) => {
  const { readNote } = await renderDetails();

  await saveQuantity(label, digits, unitLabel);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  expect((await readNote()).details).toMatchObject({ age: null, weight: null });
});

it('clears an age whose digits are deleted', async () => {
  const { readNote } = await renderDetails();
  await saveQuantity('Age', '9');

  await press('Age, 9 years');
  await press('Delete digit');
  await press('Save');

  expect((await readNote()).details.age).toBeNull();
});

it('stores the sex, and clears it on a second tap', async () => {
  const { readNote } = await renderDetails();
  await selectRadio('Female');
  expect((await readNote()).details.sex).toBe('Female');

  await selectRadio('Female');

  expect((await readNote()).details.sex).toBeNull();
});

it('stores each input in its own field', async () => {
  const fieldLabels = {
    patientLabel: 'Patient label',
    emergencyContact: 'Emergency contact',
    locationText: 'Location',
    providerName: 'Provider',
  };
  const { readNote } = await renderDetails();

  for (const label of Object.values(fieldLabels)) {
    await enterText(label, label);
    await blurInput(label);
  }

  expect((await readNote()).details).toMatchObject(fieldLabels);
});

it.each([
  ['confirmed unchanged', ''],
  ['changed', '1320'],
])('treats the incident time as entered once it is %s', async (_, digits) => {
  const { readNote } = await renderDetails();

  await press('Incident time, Today 14:00');
  await enterDigits(digits);
  await press('Set time');

  expect((await readNote()).isIncidentTimeEntered).toBe(true);
});
