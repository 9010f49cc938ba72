import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { TEXT_DEBOUNCE_DELAY_MS } from '../../src/note/fields/useAutosave';
import { fillAndCompleteNote } from '../builders/completedNote';
import { seedVitalSets } from '../builders/storedEntries';
import { createLabeledNotes } from '../builders/labeledNotes';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  blurInput,
  enterDigits,
  enterText,
  getInput,
  press,
  pressElement,
  renderAllListRows,
} from '../support/actions';
import { setAppState } from '../support/device';
import {
  addHeartRate,
  correctHeartRate,
  enterMetric,
  listNoteTitles,
  openSection,
  openVitalSets,
  shareHandoff,
} from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';
import { advanceTimers } from '../support/time';

const WRITE_DELAY_MS = 500;

describe('numbers', () => {
  it('stores no prefix of a refused heart rate when the sheet is closed', async () => {
    const app = await renderNote();
    await press('Add vitals');
    await enterDigits('310');

    await press('Close');
    await press('Handoff summary');

    expect((await app.readNote()).vitalSets).toEqual([]);
    expect(await shareHandoff(app)).not.toContain('31');
  });

  it('keeps 100.3 °F when only the heart rate of its set is edited', async () => {
    const app = await renderNote({ settings: { tempUnit: 'F' } });
    await press('Add vitals');
    await enterMetric('Temp °F', '100.3');
    await press('Save set');
    const [savedSet] = (await app.readNote()).vitalSets;
    await openVitalSets();

    await press('Edit set');
    await correctHeartRate('', '88');

    expect(screen.getByText('100.3')).toBeVisible();
    expect((await app.readNote()).vitalSets).toEqual([{ ...savedSet, hr: 88 }]);
  });

  it('shows no other value or chart for a set with only a respiratory rate', async () => {
    const app = await renderNote();
    await press('Add vitals');
    await enterMetric('RR', '16');
    await press('Save set');

    await openSection('Vitals');
    await renderAllListRows();
    const chartNames = screen.getAllByRole('img').map((chart) => chart.props['aria-label']);
    await press('Back');
    await press('Handoff summary');

    expect(chartNames).toEqual(['Respiratory rate chart, 1 value: 16 at 14:00']);
    expect(screen.queryByText('0')).toBeNull();
    expect(await shareHandoff(app)).toContain('14:00 | - | 16 | - | - | - | -');
  });
});

it('creates one note for a double tap whose first write has already finished', async () => {
  const app = await renderApp();
  const button = screen.getByRole('button', { name: 'New note' });

  await pressElement(button);
  await pressElement(button);

  expect(app.services.driver.countRows('notes')).toBe(1);
});

describe('a double tap during a slow write', () => {
  async function pressTwiceSlowly(app, name) {
    app.services.driver.setWriteDelay(WRITE_DELAY_MS);
    await press(name);
    await press(name);
    await advanceTimers(4 * WRITE_DELAY_MS);
  }

  it('creates one note and navigates once', async () => {
    const app = await renderApp();

    await pressTwiceSlowly(app, 'New note');
    await press('Back');

    expect(listNoteTitles()).toEqual(['Patient 1']);
  });

  it('saves one vital set', async () => {
    const app = await renderNote();
    await press('Add vitals');
    await enterDigits('96');

    await pressTwiceSlowly(app, 'Save set');

    expect(await app.readNote()).toMatchObject({ vitalSets: [{ hr: 96 }], pendingEntries: [] });
  });

  it('saves one intervention', async () => {
    const app = await renderNote();
    await press('Intervention');
    await enterText('Description', 'Splint');

    await pressTwiceSlowly(app, 'Save');

    expect(await app.readNote()).toMatchObject({
      interventions: [{ description: 'Splint' }],
      pendingEntries: [],
    });
  });
});

describe('text', () => {
  it('reaches the handoff when Back is pressed with no blur event', async () => {
    const app = await renderNote();
    await openSection('Subjective');
    await enterText('Allergies', 'penicillin');

    await press('Back');
    const { allergies } = (await app.readNote()).subjective;
    await press('Handoff summary');

    expect(allergies).toBe('penicillin');
    expect(await shareHandoff(app)).toContain('Allergies: penicillin');
  });

  it('is not replaced by an earlier save that finishes late', async () => {
    const app = await renderNote({ page: 'subjective' });
    app.services.driver.setWriteDelay(WRITE_DELAY_MS);
    await enterText('Allergies', 'peni');
    await advanceTimers(TEXT_DEBOUNCE_DELAY_MS + WRITE_DELAY_MS / 2);

    await enterText('Allergies', 'penicillin');
    await advanceTimers(WRITE_DELAY_MS / 2);
    expect((await app.readNote()).subjective.allergies).toBe('peni');
    expect(getInput('Allergies')).toHaveDisplayValue('penicillin');

    await advanceTimers(TEXT_DEBOUNCE_DELAY_MS + WRITE_DELAY_MS);
    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
  });

  it('is kept while storage is full, and saved by Retry once there is space', async () => {
    const app = await renderNote({ page: 'subjective' });
    const { updatedAt } = await app.readNote();
    const database = app.services.driver.getDatabase();
    // At 3 bytes a character, the text cannot fit in a page that is already allocated.
    const longText = '痛'.repeat(2000);
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);

    await enterText('Notes', longText);
    await blurInput('Notes');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
    expect(getInput('Notes')).toHaveDisplayValue(longText);
    expect(await app.readNote()).toMatchObject({ updatedAt, subjective: { notes: '' } });

    database.pragma('max_page_count = 100000');
    const statements = [];
    app.services.driver.setStatementHook((sql) => void statements.push(sql));
    await press('Retry');
    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
    expect((await app.readNote()).subjective.notes).toBe(longText);
  });

  it('displays "CRT <3 sec" as typed, in a bundled font', async () => {
    await renderNote({ page: 'subjective' });
    await enterText('Symptoms', 'CRT <3 sec');

    await press('Back');
    await press('Handoff summary');
    await renderAllListRows();

    expect(screen.getByText('CRT <3 sec')).toHaveStyle({ fontFamily: 'Manrope-Bold' });
  });

  it.each([
    ['jose', 'JOSÉ'],
    ["o'neil", 'O’Neil'],
    ['%', '50%'],
  ])('is found by the search %s in the label %s alone', async (searchText, expectedLabel) => {
    await renderApp({
      seed: (repository) => createLabeledNotes(repository, ['JOSÉ', 'O’Neil', '50%']),
    });

    await enterText('Search label or complaint', searchText);

    expect(listNoteTitles()).toEqual([expectedLabel]);
  });
});

describe('time', () => {
  it('shows sets 45 minutes apart across the end of daylight saving time', async () => {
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
    expect(screen.getByText('01:45')).toBeVisible();
    expect(screen.getByText('02:30')).toBeVisible();
  });

  it('keeps and names the offset of the note after the phone changes zone', async () => {
    const app = await renderNote({ seed: seedVitalSets({ hr: 80 }) });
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

  it('saves a correction after the clock is set back, and marks the note as edited', async () => {
    const app = await renderNote({ seed: fillAndCompleteNote });
    app.services.clock.setNow(DEFAULT_NOW - 61 * millisecondsInMinute);
    await app.advanceMinutes(1);
    await openVitalSets();

    await press('Edit set');
    await correctHeartRate('80', '88');
    await press('Back');

    expect((await app.readNote()).vitalSets).toMatchObject([{ takenAt: DEFAULT_NOW, hr: 88 }]);
    expect(screen.getByText(/Edited after completion/)).toBeVisible();
    expect(screen.queryByText(/-\d+ (min|h)/)).toBeNull();
  });
});
