import { screen } from '@testing-library/react-native';

import COLORS from '../../../src/ui/colors.json';
import { fillAndCompleteNote } from '../../builders/completedNote';
import { seedVitalSets } from '../../builders/storedEntries';
import { fillRequiredFields } from '../../builders/storedNote';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  enterText,
  getButton,
  getInput,
  press,
  queryButton,
  selectRadio,
} from '../../support/actions';
import { addHeartRate, listReachableSheets, openSection } from '../../support/flows';
import { renderNote } from '../../support/renderApp';

function listTileNames() {
  return screen.getAllByLabelText(/, (not )?done$/).map((tile) => tile.props.accessibilityLabel);
}

describe('the section tiles', () => {
  it('have no tick on a new note', async () => {
    await renderNote();

    expect(listTileNames()).toEqual([
      'Subjective, Not started, not done',
      'Vitals, Not started, not done',
      'Exam, 0 of 13, not done',
      'Assessment, Not started, not done',
      'Plan, Not started, not done',
      'Evacuation, Not set, not done',
    ]);
  });

  it('tick the sections whose required fields are filled', async () => {
    await renderNote({ seed: fillRequiredFields });

    expect(listTileNames()).toEqual([
      'Subjective, Recorded, done',
      'Vitals, 1 set, done',
      'Exam, 13 of 13, done',
      'Assessment, Not started, not done',
      'Plan, Not started, not done',
      'Evacuation, Non-urgent, done',
    ]);
  });

  it.each([
    ['Recheck every 15 min', 'Plan, Recorded, done'],
    ['  ', 'Plan, Not started, not done'],
  ])('after the monitoring plan "%s" is typed, read "%s"', async (text, expectedName) => {
    await renderNote();
    await openSection('Plan');

    await enterText('Monitoring plan', text);
    await press('Back');

    expect(listTileNames()).toContain(expectedName);
  });
});

describe('the latest vitals', () => {
  async function renderTwoSets() {
    const app = await renderNote({ seed: seedVitalSets({ hr: 96, rr: 18 }) });
    await app.advanceMinutes(12);
    await addHeartRate('104');
    return app;
  }

  it('show the arrow with the previous value, and speak both', async () => {
    await renderTwoSets();

    expect(getButton(/Heart rate 104, up from 96/)).toHaveTextContent(/104↑was 96/);
  });

  it('give the time of a value that the latest set lacks', async () => {
    await renderTwoSets();

    expect(getButton(/Respiratory rate 18 at 14:00/)).toHaveTextContent(/18—at 14:00/);
  });

  it('say how long ago they were taken', async () => {
    const app = await renderTwoSets();

    await app.advanceMinutes(5);

    expect(getButton(/^Latest vitals, 14:12\. 5 min ago/)).toBeVisible();
  });

  it('show a heart rate of 0 as a value', async () => {
    await renderNote();

    await addHeartRate('0');

    expect(getButton(/Heart rate 0\./)).toHaveTextContent(/HR0/);
  });
});

describe('completion', () => {
  it.each([
    [/^Subjective, Chief complaint/, 'subjective'],
    [/^Vitals, At least/, 'vitals'],
    [/^Physical exam, All/, 'exam'],
    [/^Evacuation, Urgency/, 'evacuation'],
  ])('links the missing item %s to its section', async (name, expectedPage) => {
    const app = await renderNote();
    await press('Mark complete');

    await press(name);

    expect(app.getPathname()).toBe(`${app.notePath}/${expectedPage}`);
    expect(listReachableSheets()).toEqual([]);
  });

  it('opens the handoff', async () => {
    const app = await renderNote({ seed: fillRequiredFields });

    await press('Mark complete');

    expect(app.getPathname()).toBe(`${app.notePath}/handoff`);
  });

  it('does not count a visit to a section as an edit', async () => {
    await renderNote({ seed: fillAndCompleteNote });

    await openSection('Subjective');
    await press('Back');

    expect(screen.getByText('Completed 14:00')).toBeVisible();
  });

  it('shows the time of an edit made after it', async () => {
    const app = await renderNote({ seed: fillAndCompleteNote });
    await app.advanceMinutes(25);

    await addHeartRate('88');

    expect(screen.getByText('Completed 14:00 Edited after completion, 14:25')).toBeVisible();
  });

  it('stands when required data is removed, and lists what is missing', async () => {
    const app = await renderNote({ page: 'evacuation', seed: fillAndCompleteNote });

    await selectRadio('Non-urgent');
    await press('Back');

    expect((await app.readNote()).status).toBe('Complete');
    expect(getButton('Evacuation, Urgency')).toBeVisible();
    expect(queryButton('Mark complete')).toBeNull();
  });
});

describe('another patient of the same incident', () => {
  async function startSecondPatient() {
    const app = await renderNote({
      async seed(repository, noteId) {
        await fillRequiredFields(repository, noteId);
        await repository.editNote(noteId, {
          type: 'setFields',
          patch: { locationText: 'North col' },
        });
      },
    });
    await app.advanceMinutes(10);
    await press('Another patient, same incident');
    return app;
  }

  it('has the incident time and location, and none of the findings', async () => {
    await startSecondPatient();

    expect(screen.getByText('Patient 2')).toBeVisible();
    expect(getButton('Details, Today 14:00, North col')).toBeVisible();
    expect(listTileNames()).not.toContainEqual(expect.stringMatching(/, done$/));
  });

  it('receives what is entered next, and the first patient does not', async () => {
    const app = await startSecondPatient();

    await addHeartRate('120');
    await openSection('Subjective');

    expect(getInput('Chief complaint')).toHaveDisplayValue('');
    expect(app.services.driver.countRows('vital_sets')).toBe(2);
    expect((await app.readNote()).vitalSets).toMatchObject([{ hr: 80, takenAt: DEFAULT_NOW }]);
  });
});

it('switches the theme and keeps it through a relaunch', async () => {
  const app = await renderNote();
  expect(screen.getByText('Patient 1')).toHaveStyle({ color: COLORS.Dark.text });

  await press('Switch to light theme');
  expect(screen.getByText('Patient 1')).toHaveStyle({ color: COLORS.Light.text });

  await app.relaunch(app.notePath);
  expect(screen.getByText('Patient 1')).toHaveStyle({ color: COLORS.Light.text });
});
