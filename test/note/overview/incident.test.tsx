import { screen } from '@testing-library/react-native';

import { addIncidentPatient } from '../../builders/incident';
import { fillRequiredFields } from '../../builders/storedNote';
import { getButton, pressControl, queryButton } from '../../support/actions';
import { addHeartRate, listReachableSheets } from '../../support/flows';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

const ANOTHER_PATIENT = 'Another patient, same incident';
const WRITE_DELAY_MS = 800;

describe('Another patient', () => {
  it('opens a note with the incident time and location, and no other value', async () => {
    const app = await renderNote({
      async seedDatabase(repository, noteId) {
        await fillRequiredFields(repository, noteId);
        await repository.editNote(noteId, { type: 'setFields', patch: { locationText: 'Col' } });
      },
    });
    await app.advanceMinutes(10);

    await pressControl(ANOTHER_PATIENT);

    expect(getButton(/^Details, Add patient details, 14:00 · Col,/)).toBeVisible();
    expect(queryButton(/, done$/)).toBeNull();
  });

  it('stores the next entry for the new patient only', async () => {
    const app = await renderNote();
    await pressControl(ANOTHER_PATIENT);

    await addHeartRate('120');

    expect(getButton('Vitals, 1 set, done')).toBeVisible();
    expect((await app.readNote()).vitalSets).toEqual([]);
  });

  it.each(['Add vitals', /^Details/])(
    'during a slow write, keeps %s from opening for the first patient',
    async (name) => {
      const app = await renderNote();
      app.services.driver.setWriteDelay(WRITE_DELAY_MS);
      await pressControl(ANOTHER_PATIENT);

      await pressControl(name);

      expect(listReachableSheets()).toEqual([]);
      expect(app.getPathname()).toBe(app.notePath);
    },
  );

  it('opens the new patient when the slow write ends', async () => {
    const app = await renderNote();
    app.services.driver.setWriteDelay(WRITE_DELAY_MS);
    await pressControl(ANOTHER_PATIENT);

    await advanceTimers(WRITE_DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Patient 2' })).toBeVisible();
  });
});

describe('a note of an incident', () => {
  function renderIncident() {
    return renderNote({
      seedDatabase: (repository, noteId) =>
        addIncidentPatient(repository, noteId, { patientLabel: 'Guide', urgency: 'Urgent' }),
    });
  }

  it('opens another patient, who is listed with their urgency', async () => {
    await renderIncident();

    await pressControl('Guide · Pt 2, Urgent');

    expect(screen.getByRole('heading', { name: 'Guide · Pt 2' })).toBeVisible();
  });

  it('opens the scene report', async () => {
    const app = await renderIncident();

    await pressControl('Scene report');

    expect(app.getPathname()).toBe(`${app.notePath}/scene`);
  });

  it('lists the new patient on return to the first', async () => {
    await renderNote();
    await pressControl(ANOTHER_PATIENT);

    await pressControl('Patient 1, Urgency not set');

    expect(getButton('Patient 2, Urgency not set')).toBeVisible();
  });
});

it('offers no scene report for a single patient', async () => {
  await renderNote();

  expect(queryButton('Scene report')).toBeNull();
});
