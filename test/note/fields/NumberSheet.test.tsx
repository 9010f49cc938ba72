import { screen } from '@testing-library/react-native';

import { seedFields } from './seedFields';
import {
  enterDigits,
  getButton,
  pressControl,
  pressElement,
  selectRadio,
} from '../../support/actions';
import { renderNote } from '../../support/renderApp';

const SAVED_WEIGHT = { value: 180, unit: 'lb' } as const;

async function openNumberSheet(label, fields = {}) {
  const { readNote } = await renderNote({ page: 'details', seedDatabase: seedFields(fields) });
  await pressControl(new RegExp(`^${label},`));
  return { readDetails: async () => (await readNote()).details };
}

it.each([
  ['Age', '34', 'Years', 'Age, 34 years'],
  ['Age', '0', 'Months', 'Age, 0 months'],
  ['Age', '12', 'Days', 'Age, 12 days'],
  ['Weight', '72.5', 'lb', 'Weight, 72.5 lb'],
])('saves %s %s in %s', async (label, digits, unitLabel, expectedName) => {
  await openNumberSheet(label);
  await enterDigits(digits);
  await selectRadio(unitLabel);

  await pressControl('Save');

  expect(getButton(expectedName)).toBeVisible();
});

it.each([
  ['Weight', '70', 'Choose a unit.'],
  ['Age', '340', 'Age in years must be 0 to 120.'],
])('rejects %s %s with "%s"', async (label, digits, expectedMessage) => {
  const { readDetails } = await openNumberSheet(label);
  await enterDigits(digits);

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  expect(await readDetails()).toMatchObject({ age: null, weight: null });
});

it('replaces a saved number with the first digit', async () => {
  const { readDetails } = await openNumberSheet('Age', { age: { value: 3, unit: 'years' } });

  await enterDigits('4');
  await pressControl('Save');

  expect((await readDetails()).age).toEqual({ value: 4, unit: 'years' });
});

it('clears a saved number that is deleted and saved', async () => {
  const { readDetails } = await openNumberSheet('Weight', { weight: SAVED_WEIGHT });

  await pressControl('Delete digit');
  await pressControl('Save');

  expect((await readDetails()).weight).toBeNull();
});

describe('a keyed number', () => {
  async function enterWeight(digits) {
    const sheet = await openNumberSheet('Weight');
    await enterDigits(digits);
    await selectRadio('kg');
    return sheet;
  }

  it.each([
    ['Close', () => pressControl('Close')],
    [
      'the scrim',
      () => pressElement(screen.getByTestId('sheet-scrim', { includeHiddenElements: true })),
    ],
  ])('is saved when %s dismisses the sheet', async (_, dismissSheet) => {
    const { readDetails } = await enterWeight('61');

    await dismissSheet();

    expect((await readDetails()).weight).toEqual({ value: 61, unit: 'kg' });
  });

  it('keeps the sheet open on Close if it is invalid', async () => {
    await enterWeight('700');

    await pressControl('Close');

    expect(screen.getByRole('alert', { name: 'Weight in kg must be 0.5 to 500.' })).toBeVisible();
  });

  it('is dropped by Cancel', async () => {
    await enterWeight('61');

    await pressControl('Cancel');

    expect(getButton('Weight, Not set')).toBeVisible();
  });
});

describe('choosing another unit for a saved number', () => {
  async function selectKilograms() {
    const sheet = await openNumberSheet('Weight', { weight: SAVED_WEIGHT });
    await selectRadio('kg');
    return sheet;
  }

  it('requires the number to be keyed again', async () => {
    const { readDetails } = await selectKilograms();

    await pressControl('Save');

    expect(screen.getByRole('alert', { name: 'Enter the number in this unit.' })).toBeVisible();
    expect((await readDetails()).weight).toEqual(SAVED_WEIGHT);
  });

  it('saves the number that is keyed next', async () => {
    const { readDetails } = await selectKilograms();

    await enterDigits('82');
    await pressControl('Save');

    expect((await readDetails()).weight).toEqual({ value: 82, unit: 'kg' });
  });

  it('keeps the saved number when the sheet is closed', async () => {
    await selectKilograms();

    await pressControl('Close');

    expect(getButton('Weight, 180 lb')).toBeVisible();
  });
});
