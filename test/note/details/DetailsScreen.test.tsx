import {
  blurInput,
  enterDigits,
  enterText,
  pressControl,
  selectRadio,
} from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { seedFields } from '../fields/seedFields';

const renderDetails = () => renderNote({ page: 'details' });

it('stores the sex', async () => {
  const { readNote } = await renderDetails();

  await selectRadio('Female');

  expect((await readNote()).details.sex).toBe('Female');
});

it('clears the sex when its selected choice is pressed', async () => {
  const { readNote } = await renderNote({
    page: 'details',
    seedDatabase: seedFields({ sex: 'Female' }),
  });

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

  await pressControl('Incident time, Today 14:00');
  await enterDigits(digits);
  await pressControl('Set time');

  expect((await readNote()).isIncidentTimeEntered).toBe(true);
});
