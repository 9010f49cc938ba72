import { screen } from '@testing-library/react-native';

import { createBlankVitalSet } from '../../../src/domain/vitalSet';
import { seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  enterDigits,
  enterText,
  getButton,
  getInput,
  getRadio,
  press,
  selectRadio,
} from '../../support/actions';
import { listAnnouncements } from '../../support/device';
import { renderNote } from '../../support/renderApp';
import { enterValues, openNewSet } from './vitalSetEditorActions';

const buildExpectedSet = (values) => ({
  ...createBlankVitalSet(expect.any(String), DEFAULT_NOW),
  ...values,
});

describe('the keypad', () => {
  it('announces the metric that Next moves to', async () => {
    await openNewSet();

    await press('Next');

    expect(listAnnouncements().at(-1)).toBe('Respiratory rate');
  });

  it('stores each value in its own metric, at the time that the sheet opened', async () => {
    const { readNote, services } = await openNewSet();
    await enterValues({ HR: '96', RR: '0', SpO: '97', Sys: '118', Dia: '78', Temp: '36.4' });
    await selectRadio('V');
    services.clock.advanceMinutes(3);

    await press('Save set');

    expect((await readNote()).vitalSets).toEqual([
      buildExpectedSet({ hr: 96, rr: 0, spo2: 97, sbp: 118, dbp: 78, tempC: 36.4, avpu: 'V' }),
    ]);
  });

  it('neither drops a digit nor advances by itself', async () => {
    await openNewSet();

    await enterDigits('1200');

    expect(getButton('HR, 1200')).toBeSelected();
  });

  it('advances on Next', async () => {
    await openNewSet();

    await press('Next');
    await enterDigits('18');

    expect(getButton('RR, 18')).toBeSelected();
  });

  it('clears only the active cell', async () => {
    await openNewSet();
    await enterValues({ HR: '96', SpO: '97' });

    await press('Clear');

    expect(getButton('SpO₂ %')).toBeSelected();
    expect(getButton('HR, 96')).toBeVisible();
  });
});

describe('a refused set', () => {
  it.each([
    [{ HR: '1200' }, 'Heart rate must be 0 to 300.'],
    [{ RR: '81' }, 'Respiratory rate must be 0 to 80.'],
    [{ SpO: '101' }, 'SpO₂ must be 0 to 100.'],
    [{ Sys: '301' }, 'Systolic pressure must be 0 to 300.'],
    [{ Dia: '201' }, 'Diastolic pressure must be 0 to 200.'],
    [{ Temp: '16.9' }, /^Temperature must be 25\.0 to 45\.0 °C\. .*set’s note/],
    [{ Sys: '80', Dia: '80' }, 'Diastolic pressure must be below systolic.'],
    [{ HR: '9.6' }, 'Heart rate must be a whole number.'],
    [{ Temp: '36.45' }, 'Temperature takes one decimal place.'],
    [{ Temp: '36..4' }, 'Temperature must be a number.'],
    [{}, 'Enter at least one value.'],
  ])('with %j says "%s" and stores nothing', async (textsByCell, expectedMessage) => {
    const { readNote } = await openNewSet();
    await enterValues(textsByCell);

    await press('Save set');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect((await readNote()).vitalSets).toEqual([]);
  });

  it('announces the range in the displayed unit', async () => {
    await openNewSet({ settings: { tempUnit: 'F' } });
    await enterValues({ Temp: '37' });

    await press('Save set');

    expect(listAnnouncements().at(-1)).toMatch(/^Temperature must be 77\.0 to 113\.0 °F\./);
  });

  it('keeps everything typed, and returns to the refused cell', async () => {
    await openNewSet();
    await enterValues({ HR: '310', RR: '18' });
    await press('Skin, notes…');

    await press('Save set');

    expect(getButton('HR, 310')).toBeSelected();
    expect(getButton('RR, 18')).toBeVisible();
  });
});

describe('observations', () => {
  async function openObservations(options) {
    const app = await openNewSet(options);
    await press('Skin, notes…');
    return app;
  }

  it('make a valid set with one tap', async () => {
    const { readNote } = await openObservations();

    await selectRadio('A+Ox0');
    await press('Save set');

    expect((await readNote()).vitalSets).toEqual([buildExpectedSet({ orientation: 0 })]);
  });

  it('clear on a second tap, leaving a choice of the same name in another group', async () => {
    await openObservations();
    await selectRadio('Irregular', 'Pulse rhythm');
    await selectRadio('Irregular', 'Breathing rhythm');

    await selectRadio('Irregular', 'Pulse rhythm');

    expect(screen.getAllByRole('radio', { checked: true })).toEqual([
      getRadio('Irregular', 'Breathing rhythm'),
    ]);
  });

  it('keep the skin text beside the skin choices', async () => {
    const { readNote } = await openObservations();
    await enterText('Skin', 'Hives on chest');

    await selectRadio('Pale');
    await selectRadio('Cool');
    await press('Save set');

    expect((await readNote()).vitalSets).toEqual([
      buildExpectedSet({ skin: 'Hives on chest', skinColor: 'Pale', skinTemperature: 'Cool' }),
    ]);
  });

  it('and values are not carried over from the last set', async () => {
    await openNewSet({ seed: seedVitalSets({ hr: 80, avpu: 'A', pupils: 'Perrl', skin: 'Pink' }) });
    expect(getButton('HR')).toBeVisible();
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);

    await press('Skin, notes…');

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    expect(getInput('Skin')).toHaveDisplayValue('');
  });
});

describe('a stored set', () => {
  const storedValues = { takenAt: parseLocalTime('13:30') + 12_345, hr: 80, tempC: 37.94 };

  async function openSetList(options) {
    const app = await renderNote({ page: 'vitals', seed: seedVitalSets(storedValues), ...options });
    await press('Sets (1)', 'tab');
    return app;
  }

  it('keeps its time and its temperature when another value is edited', async () => {
    const { readNote } = await openSetList({ settings: { tempUnit: 'F' } });
    await press('Edit set');
    expect(getButton('Temp °F, 100.3')).toBeVisible();

    await press('Delete digit');
    await enterDigits('8');
    await press('Save set');

    expect((await readNote()).vitalSets).toEqual([buildExpectedSet({ ...storedValues, hr: 88 })]);
    expect(screen.getByText('88')).toBeVisible();
  });

  it('loses a value whose digits are deleted', async () => {
    const { readNote } = await openSetList();
    await press('Edit set');

    await press('Delete digit');
    await press('Delete digit');
    await press('Save set');

    expect((await readNote()).vitalSets[0].hr).toBeNull();
  });

  it.each([
    ['Delete set', 0],
    ['Cancel', 1],
  ])('after "%s" on the confirmation leaves %i', async (buttonLabel, expectedCount) => {
    const { readNote } = await openSetList();
    await press('Delete set');
    expect(screen.getByText('Delete the 13:30 set?')).toBeVisible();

    await press(buttonLabel);

    expect((await readNote()).vitalSets).toHaveLength(expectedCount);
  });
});

it('says when the clock is earlier than the newest entry', async () => {
  const { services } = await renderNote({ page: 'vitals', seed: seedVitalSets({ hr: 80 }) });
  services.clock.advanceMinutes(-60);

  await press('Add set');

  expect(
    screen.getByText(/clock is earlier than the newest entry in this note, 14:00/),
  ).toBeVisible();
});
