import { screen } from '@testing-library/react-native';

import { seedVitalSets } from '../../../builders/storedEntries';
import { parseLocalTime } from '../../../builders/time';
import {
  enterDigits,
  enterText,
  getButton,
  getRadio,
  pressControl,
  selectRadio,
} from '../../../support/actions';
import { advanceTimers } from '../../../support/time';
import { buildExpectedSet, enterValues, openNewSet, openStoredSet } from '../vitalSetEditorActions';

async function openMoreSigns(options?) {
  const app = await openNewSet(options);
  await pressControl('More signs');
  return app;
}

it('stores a reassessment without a change of group', async () => {
  const { readNote } = await openNewSet();

  await enterDigits('112');
  await pressControl('Next');
  await enterDigits('22');
  await pressControl('More signs');
  await selectRadio('A+Ox3');
  await selectRadio('Unequal');
  await pressControl('Save set');

  expect((await readNote()).vitalSets).toEqual([
    buildExpectedSet({ hr: 112, rr: 22, orientation: 3, pupils: 'Unequal' }),
  ]);
});

it('stores breathing that is both labored and shallow', async () => {
  const { readNote } = await openMoreSigns();
  await pressControl('Breath', 'tab');

  await selectRadio('Labored');
  await selectRadio('Shallow');
  await pressControl('Save set');

  expect((await readNote()).vitalSets).toEqual([
    buildExpectedSet({ breathingEffort: 'Labored', breathingDepth: 'Shallow' }),
  ]);
});

it('stores the skin description and the note beside the choices', async () => {
  const { readNote } = await openMoreSigns();
  await enterText('Note', 'After the move');
  await pressControl('Skin', 'tab');

  await enterText('Skin description', 'Hives on chest');
  await selectRadio('Pale');
  await pressControl('Save set');

  expect((await readNote()).vitalSets).toEqual([
    buildExpectedSet({ note: 'After the move', skin: 'Hives on chest', skinColor: 'Pale' }),
  ]);
});

it('clears a choice on a later tap', async () => {
  await openMoreSigns();
  await selectRadio('A+Ox0');
  await advanceTimers(600);

  await selectRadio('A+Ox0');

  expect(getRadio('A+Ox0')).not.toBeChecked();
});

describe('last values', () => {
  const seedDatabase = seedVitalSets(
    { takenAt: parseLocalTime('13:00'), orientation: 4, pupils: 'Perrl', gcs: 15, painScore: 6 },
    { takenAt: parseLocalTime('13:30'), orientation: 3, painScore: 4 },
  );

  it('each have their own time', async () => {
    await openMoreSigns({ seedDatabase });

    expect(screen.getAllByText(/^Last:/).map(({ props }) => props.children)).toEqual([
      'Last: A+Ox3 at 13:30',
      'Last: PERRL at 13:00',
      'Last: GCS 15 at 13:00; Pain 4/10 at 13:30',
    ]);
  });

  it('select nothing', async () => {
    await openMoreSigns({ seedDatabase });

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });
});

describe('keyed signs', () => {
  it('stores GCS and pain', async () => {
    const { readNote } = await openMoreSigns();

    await enterValues({ GCS: '14', Pain: '0' });
    await pressControl('Save set');

    expect((await readNote()).vitalSets).toEqual([buildExpectedSet({ gcs: 14, painScore: 0 })]);
  });

  it('returns to a GCS below 3', async () => {
    await openMoreSigns();
    await enterValues({ GCS: '2' });
    await pressControl('More signs');

    await pressControl('Save set');

    expect(screen.getByRole('alert', { name: 'GCS must be 3 to 15.' })).toBeVisible();
    expect(getButton('GCS, 2')).toBeSelected();
  });

  it('stores glucose in the chosen unit', async () => {
    const { readNote } = await openMoreSigns();

    await enterValues({ Glucose: '5.4' });
    await selectRadio('mmol/L');
    await pressControl('Save set');

    expect((await readNote()).vitalSets[0].glucose).toEqual({ value: 5.4, unit: 'mmol/L' });
  });

  it('asks for the glucose unit, although an earlier set has one', async () => {
    await openMoreSigns({ seedDatabase: seedVitalSets({ glucose: { value: 90, unit: 'mg/dL' } }) });
    await enterValues({ Glucose: '60' });

    await pressControl('Save set');

    expect(screen.getByRole('alert', { name: 'Choose the glucose unit.' })).toBeVisible();
  });

  it('clears a stored glucose when another unit is chosen', async () => {
    await openStoredSet({ seedDatabase: seedVitalSets({ glucose: { value: 90, unit: 'mg/dL' } }) });
    await pressControl('More signs');
    await pressControl('Glucose mg/dL, 90');

    await selectRadio('mmol/L');

    expect(getButton('Glucose')).toBeSelected();
  });
});
