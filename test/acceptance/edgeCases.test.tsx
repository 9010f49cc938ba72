import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { fillAndCompleteNote } from '../builders/completedNote';
import { seedVitalSets } from '../builders/storedEntries';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  enterDigits,
  enterText,
  pressControl,
  pressElement,
  renderAllListRows,
} from '../support/actions';
import { setAppState } from '../support/device';
import {
  addHeartRate,
  correctHeartRate,
  enterMetric,
  listNoteTitles,
  openHandoff,
  openVitalSets,
  shareHandoff,
} from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';
import { advanceTimers } from '../support/time';

const WRITE_DELAY_MS = 500;

describe('numbers', () => {
  it('shares no other value for a set with only a respiratory rate', async () => {
    const app = await renderNote({ page: 'handoff', seedDatabase: seedVitalSets({ rr: 16 }) });

    expect(await shareHandoff(app)).toContain('14:00 | - | 16 | - | - | - | -');
  });

  it('reports no prefix of a rejected heart rate when the sheet is closed', async () => {
    const app = await renderNote();
    await pressControl('Add vitals');
    await enterDigits('310');

    await pressControl('Close');
    await openHandoff();

    expect(await shareHandoff(app)).not.toContain('31');
  });

  it('keeps 100.3 °F when only the heart rate of its set is edited', async () => {
    const app = await renderNote({ settings: { tempUnit: 'F' } });
    await pressControl('Add vitals');
    await enterMetric('Temp °F', '100.3');
    await pressControl('Save set');
    const [savedSet] = (await app.readNote()).vitalSets;
    await openVitalSets();

    await pressControl('Edit set');
    await correctHeartRate('', '88');

    expect((await app.readNote()).vitalSets).toEqual([{ ...savedSet, hr: 88 }]);
  });
});

describe('a double tap during a slow write', () => {
  async function pressTwiceSlowly(app, name) {
    app.services.driver.setWriteDelay(WRITE_DELAY_MS);
    await pressControl(name);
    await pressControl(name);
    await advanceTimers(4 * WRITE_DELAY_MS);
  }

  it('creates one note and navigates once', async () => {
    const app = await renderApp();

    await pressTwiceSlowly(app, 'New note');
    await pressControl('Back');

    expect(listNoteTitles()).toEqual(['Patient 1']);
  });

  it('saves one vital set', async () => {
    const app = await renderNote();
    await pressControl('Add vitals');
    await enterDigits('96');

    await pressTwiceSlowly(app, 'Save set');

    expect(await app.readNote()).toMatchObject({ vitalSets: [{ hr: 96 }], pendingEntries: [] });
  });

  it('saves one intervention', async () => {
    const app = await renderNote();
    await pressControl('Intervention');
    await enterText('Description', 'Splint');

    await pressTwiceSlowly(app, 'Save');

    expect(await app.readNote()).toMatchObject({
      interventions: [{ description: 'Splint' }],
      pendingEntries: [],
    });
  });
});

describe('text', () => {
  it('displays "CRT <3 sec" as typed, in a bundled font', async () => {
    await renderNote({ page: 'subjective' });
    await enterText('Symptoms', 'CRT <3 sec');

    await pressControl('Back');
    await openHandoff();
    await renderAllListRows();

    expect(screen.getByText('CRT <3 sec')).toHaveStyle({ fontFamily: 'Manrope-Bold' });
  });
});

describe('time', () => {
  it('keeps sets 45 minutes apart across the end of daylight saving time', async () => {
    const instants = [Date.parse('2026-11-01T07:45Z'), Date.parse('2026-11-01T08:30Z')];
    const services = createFakeServices();
    services.clock.setNow(instants[0]);
    services.clock.setUtcOffsetMinutes(-360);
    const app = await renderNote({ services });
    await addHeartRate('80');
    services.clock.setUtcOffsetMinutes(-420);
    await app.advanceMinutes(45);
    await addHeartRate('90');
    await openVitalSets();

    await pressElement(screen.getAllByRole('button', { name: 'Edit set' })[0]);
    await correctHeartRate('90', '96');

    expect((await app.readNote()).vitalSets).toMatchObject([
      { takenAt: instants[0], hr: 80 },
      { takenAt: instants[1], hr: 96 },
    ]);
  });

  it('keeps and names the offset of the note after the phone changes zone', async () => {
    const app = await renderNote({ seedDatabase: seedVitalSets({ hr: 80 }) });
    await setAppState('background');
    app.services.clock.setUtcOffsetMinutes(-480);
    await app.advanceMinutes(10);
    await setAppState('active');

    await addHeartRate('96');
    await openVitalSets();

    expect(screen.getByText('14:00')).toBeVisible();
    expect(screen.getByText('14:10')).toBeVisible();
    expect(screen.getByText('Times in this note are UTC-07:00.')).toBeVisible();
  });

  it('saves a correction after the clock is set back', async () => {
    const app = await renderNote({ seedDatabase: fillAndCompleteNote });
    app.services.clock.setNow(DEFAULT_NOW - 61 * millisecondsInMinute);
    await app.advanceMinutes(1);
    await openVitalSets();

    await pressControl('Edit set');
    await correctHeartRate('80', '88');

    expect((await app.readNote()).vitalSets).toMatchObject([{ takenAt: DEFAULT_NOW, hr: 88 }]);
  });
});
