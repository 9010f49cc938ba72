import { screen } from '@testing-library/react-native';

import { KeypadCell } from '../../../../src/ui/KeypadCell';
import { seedVitalSets } from '../../../builders/storedEntries';
import { parseLocalTime } from '../../../builders/time';
import {
  enterDigits,
  getButton,
  pressControl,
  queryButton,
  selectRadio,
} from '../../../support/actions';
import { listAnnouncements } from '../../../support/device';
import { renderNote } from '../../../support/renderApp';
import { buildExpectedSet, enterValues, openNewSet, openStoredSet } from '../vitalSetEditorActions';

jest.mock('../../../../src/ui/KeypadCell', () => ({
  KeypadCell: jest.fn(jest.requireActual('../../../../src/ui/KeypadCell').KeypadCell),
}));

describe('a new set', () => {
  it('stores each value in its own metric, at the time that the sheet opened', async () => {
    const { readNote, services } = await openNewSet();
    await enterValues({ HR: '96', RR: '0', SpO: '97', Sys: '118', Dia: '78', Temp: '36.4' });
    await selectRadio('V');
    services.clock.advanceMinutes(3);

    await pressControl('Save set');

    expect((await readNote()).vitalSets).toEqual([
      buildExpectedSet({ hr: 96, rr: 0, spo2: 97, sbp: 118, dbp: 78, tempC: 36.4, avpu: 'V' }),
    ]);
  });

  it('announces the metric that Next moves to', async () => {
    await openNewSet();

    await pressControl('Next');

    expect(listAnnouncements().at(-1)).toBe('Respiratory rate');
  });

  it('renders only the active cell for a digit', async () => {
    await openNewSet();
    jest.mocked(KeypadCell).mockClear();

    await enterDigits('8');

    expect(jest.mocked(KeypadCell).mock.calls.map(([{ label }]) => label)).toEqual(['HR']);
  });

  it('clears only the active cell', async () => {
    await openNewSet();
    await enterValues({ HR: '96', SpO: '97' });

    await pressControl('Clear');

    expect(getButton('SpO₂ %')).toBeSelected();
    expect(getButton('HR, 96')).toBeVisible();
  });

  it('shows the last value without filling it in', async () => {
    await openNewSet({ seedDatabase: seedVitalSets({ hr: 80, takenAt: parseLocalTime('13:30') }) });

    expect(screen.getByText('Last: 80 at 13:30')).toBeVisible();
    expect(getButton('HR')).toBeSelected();
  });

  it('says when the clock is earlier than the newest entry', async () => {
    const { services } = await renderNote({
      page: 'vitals',
      seedDatabase: seedVitalSets({ hr: 80 }),
    });
    services.clock.advanceMinutes(-60);

    await pressControl('Add set');

    expect(screen.getByText(/clock is earlier than the newest entry/)).toBeVisible();
  });
});

describe('a rejected set', () => {
  it.each([
    [{ HR: '310' }, 'Heart rate must be 0 to 300.'],
    [{ Sys: '80', Dia: '80' }, 'Diastolic pressure must be below systolic.'],
    [{ Temp: '36..4' }, 'Temperature must be a number.'],
    [{}, 'Enter at least one value.'],
  ])('with %j says "%s" and stores nothing', async (textsByCell, expectedMessage) => {
    const { readNote } = await openNewSet();
    await enterValues(textsByCell);

    await pressControl('Save set');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect((await readNote()).vitalSets).toEqual([]);
  });

  it('announces the range in the displayed unit', async () => {
    await openNewSet({ settings: { tempUnit: 'F' } });
    await enterValues({ Temp: '37' });

    await pressControl('Save set');

    expect(listAnnouncements().at(-1)).toBe('Temperature must be 77.0 to 113.0 °F.');
  });

  it('keeps everything typed, and returns to the invalid cell', async () => {
    await openNewSet();
    await enterValues({ HR: '310', RR: '18' });
    await pressControl('More signs');

    await pressControl('Save set');

    expect(getButton('HR, 310')).toBeSelected();
    expect(getButton('RR, 18')).toBeVisible();
  });
});

describe('a temperature outside its range', () => {
  it('is stored as an out-of-range reading after Keep', async () => {
    const { readNote, advanceMinutes } = await openNewSet();
    await enterValues({ Temp: '16.9' });
    await pressControl('Save set');
    await advanceMinutes(0.1);

    await pressControl('Keep');
    await pressControl('Save set');

    expect((await readNote()).vitalSets).toEqual([buildExpectedSet({ outOfRangeTempC: 16.9 })]);
  });

  it('has no Keep below 10 °C', async () => {
    await openNewSet();
    await enterValues({ Temp: '3.7' });

    await pressControl('Save set');

    expect(screen.getByRole('alert')).toHaveTextContent('Temperature must be 25.0 to 45.0 °C.');
    expect(queryButton('Keep')).toBeNull();
  });
});

describe('a stored set', () => {
  const storedValues = { takenAt: parseLocalTime('13:30') + 12_345, hr: 80, tempC: 37.94 };

  it('keeps its time and its temperature when another value is edited', async () => {
    const { readNote } = await openStoredSet({
      seedDatabase: seedVitalSets(storedValues),
      settings: { tempUnit: 'F' },
    });

    await enterValues({ RR: '18' });
    await pressControl('Save set');

    expect((await readNote()).vitalSets).toEqual([buildExpectedSet({ ...storedValues, rr: 18 })]);
  });

  it('does not show its own value as the last one', async () => {
    await openStoredSet({ seedDatabase: seedVitalSets(storedValues) });

    expect(screen.queryByText(/^Last:/)).toBeNull();
  });
});
