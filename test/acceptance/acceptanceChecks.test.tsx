import { screen, within } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { listRegionsInState } from '../../src/domain/exam';
import { SETTINGS_KEY } from '../../src/stores/settingsStore';
import { fillAndCompleteNote } from '../builders/completedNote';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { createBlankNotes } from '../builders/labeledNotes';
import { fillRequiredFields } from '../builders/storedNote';
import { readNoteRows } from '../database/repositoryFixture';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import {
  blurInput,
  enterText,
  getButton,
  getInput,
  getRadio,
  pressControl,
  selectRadio,
} from '../support/actions';
import {
  addHeartRate,
  enterMetric,
  openHandoff,
  openSection,
  openVitalSets,
  shareHandoff,
} from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';

it('1. shows "No notes yet" after the disclaimer of a fresh install', async () => {
  await renderApp({ settings: null });

  await pressControl('I understand');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

it('2. creates a Draft at the current time with 13 unexamined regions', async () => {
  const app = await renderApp();

  await pressControl('New note');

  const repository = await app.services.getRepository();
  const note = await repository.getNote(app.getPathname().replace('/note/', ''));
  expect(screen.getByText('Draft · 0 min')).toBeVisible();
  expect(note.details.incidentAt).toBe(DEFAULT_NOW);
  expect(listRegionsInState(note.exam, 'NotExamined')).toHaveLength(13);
  expect(app.services.driver.countRows('exam_findings')).toBe(13);
});

it('3. rejects a heart rate of 310 and saves no set', async () => {
  const app = await renderNote();

  await addHeartRate('310');

  expect(screen.getByRole('alert')).toHaveTextContent('Heart rate must be 0 to 300.');
  expect(app.services.driver.countRows('vital_sets')).toBe(0);
});

it('4. shows an up arrow and two points in time order for heart rates 80 and 96', async () => {
  const app = await renderNote();
  await addHeartRate('80');
  await app.advanceMinutes(10);
  await addHeartRate('96');

  await openSection('Vitals');

  const points = screen.UNSAFE_getByType(LineChart).props.data2;
  expect(screen.getByLabelText('Heart rate 96, up from 80')).toHaveTextContent(/↑/);
  expect(points.map(({ value }) => value)).toEqual([80, 96]);
  expect(points[0].x).toBeLessThan(points[1].x);
});

it('5. lists what is missing and stays a Draft on Mark complete', async () => {
  const app = await renderNote();

  await pressControl('Mark complete');

  expect(getButton('Subjective, Chief complaint, mechanism')).toBeVisible();
  expect(getButton('Vitals, At least one set')).toBeVisible();
  expect(getButton('Physical exam, All 13 regions')).toBeVisible();
  expect(getButton('Evacuation, Urgency')).toBeVisible();
  expect(await app.readNote()).toMatchObject({ status: 'Draft', completedAt: null });
});

it('6. completes a note that has every required field', async () => {
  const app = await renderNote({ seedDatabase: fillRequiredFields });
  await app.advanceMinutes(20);

  await pressControl('Mark complete');
  await pressControl('Back');
  await pressControl('Back');

  expect(app.getPathname()).toBe('/');
  expect(within(getButton(/^Patient 1/)).getByText('Complete')).toBeVisible();
  expect((await app.readNote()).completedAt).toBe(app.services.clock.getNow());
});

it('7. marks the 11 other regions as no findings and leaves 2 with findings', async () => {
  const app = await renderNote({ page: 'exam' });
  await selectRadio('Head: Findings');
  await enterText('Head findings', '2 cm laceration');
  await selectRadio('Left leg: Findings');
  await enterText('Left leg findings', 'Swollen ankle');

  await pressControl('Mark rest no findings');

  const { exam } = await app.readNote();
  expect(listRegionsInState(exam, 'NoFindings')).toHaveLength(11);
  expect(exam.head).toMatchObject({ state: 'Findings', text: '2 cm laceration' });
  expect(exam.leftLeg).toMatchObject({ state: 'Findings', text: 'Swollen ankle' });
  expect(getRadio('Chest: No findings')).toBeChecked();
});

it('8. stores 98.6 °F as 37.0 °C and displays it as entered', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await selectRadio('°F');
  await pressControl('Back');
  await pressControl('New note');

  await pressControl('Add vitals');
  await enterMetric('Temp °F', '98.6');
  await pressControl('Save set');
  await openVitalSets();

  const database = app.services.driver.getDatabase();
  expect(database.prepare('SELECT temp_c FROM vital_sets').pluck().all()).toEqual([37]);
  expect(screen.getByText('Temp °F')).toBeVisible();
  expect(screen.getByText('98.6')).toBeVisible();
});

it('9. shares the SOAP text with the vitals table', async () => {
  const app = await renderNote({ seedDatabase: fillAndCompleteNote });
  await openHandoff();

  const text = await shareHandoff(app);

  expect(text).toMatch(/^SUBJECTIVE$[^]*^OBJECTIVE$[^]*^ASSESSMENT$[^]*^PLAN$/m);
  expect(text).toContain('Chief complaint: Left ankle pain');
  expect(text).toContain('Time | HR | RR | BP | SpO2 % | Temp C | AVPU');
  expect(text).toContain('14:00 | 80 | - | - | - | - | -');
});

it('10. deletes a note with all of its child rows', async () => {
  const app = await renderNote({
    async seedDatabase(repository, noteId) {
      for (const hr of [80, 88, 96])
        await repository.editNote(noteId, { type: 'saveEntry', entry: buildVitalSet({ hr }) });
      await repository.editNote(noteId, { type: 'saveEntry', entry: buildIntervention() });
      await repository.editNote(noteId, { type: 'saveEntry', entry: buildIntervention() });
    },
  });

  await pressControl('Delete');
  await pressControl('Delete note');

  expect(Object.values(readNoteRows(app.services.driver.getDatabase())).flat()).toEqual([]);
  expect(screen.getByText('No notes yet')).toBeVisible();
});

it('11. keeps committed fields through a force-quit', async () => {
  const app = await renderNote({ page: 'subjective' });
  await enterText('Chief complaint', 'Left ankle pain');
  await blurInput('Chief complaint');
  await enterText('Mechanism', 'Fell on');

  await app.relaunch();
  await pressControl(/^Patient 1, Draft/);
  await openSection('Subjective');

  expect(getInput('Chief complaint')).toHaveDisplayValue('Left ankle pain');
});

it('12. deletes all notes after DELETE is typed, and keeps the settings', async () => {
  const app = await renderApp({
    settings: { theme: 'Light', tempUnit: 'F', defaultProvider: 'KM' },
    seedDatabase: (repository) => createBlankNotes(repository, 2),
  });
  const storedSettings = app.services.keyValueStorage.items.get(SETTINGS_KEY);
  await pressControl('Settings');

  await pressControl('Delete all notes');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete all notes');

  expect(screen.getByText('No notes yet')).toBeVisible();
  expect(app.services.driver.countRows('notes')).toBe(0);
  expect(app.services.keyValueStorage.items.get(SETTINGS_KEY)).toBe(storedSettings);
});
