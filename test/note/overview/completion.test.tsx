import { screen } from '@testing-library/react-native';

import { fillAndCompleteNote } from '../../builders/completedNote';
import { buildPendingIntervention } from '../../builders/entries';
import { fillRequiredFields } from '../../builders/storedNote';
import { getButton, pressControl, queryButton } from '../../support/actions';
import { addHeartRate, openSection } from '../../support/flows';
import { renderNote } from '../../support/renderApp';

describe('Mark complete', () => {
  it.each([
    ['Subjective, Chief complaint, mechanism', 'subjective'],
    ['Vitals, At least one set', 'vitals'],
    ['Physical exam, All 13 regions', 'exam'],
    ['Evacuation, Urgency', 'evacuation'],
  ])('links the missing item "%s" to its section', async (name, expectedPage) => {
    const app = await renderNote();
    await pressControl('Mark complete');

    await pressControl(name);

    expect(app.getPathname()).toBe(`${app.notePath}/${expectedPage}`);
  });

  it('opens the handoff', async () => {
    const app = await renderNote({ seedDatabase: fillRequiredFields });

    await pressControl('Mark complete');

    expect(app.getPathname()).toBe(`${app.notePath}/handoff`);
  });

  it('stays on the overview with a notice if the write fails', async () => {
    const app = await renderNote({ seedDatabase: fillRequiredFields });
    app.services.driver.injectFailure('write');

    await pressControl('Mark complete');

    expect(app.getPathname()).toBe(app.notePath);
    expect(screen.getByText('Could not save, try again')).toBeVisible();
  });
});

describe('Mark complete with a pending entry', () => {
  function renderPendingEntry() {
    return renderNote({
      async seedDatabase(repository, noteId) {
        await fillRequiredFields(repository, noteId);
        const pendingEntry = buildPendingIntervention();
        await repository.editNote(noteId, { type: 'savePendingEntry', pendingEntry });
      },
    });
  }

  it('first says that the entry is not included', async () => {
    await renderPendingEntry();

    await pressControl('Mark complete');

    expect(screen.getByText('An unsaved intervention exists and is not included.')).toBeVisible();
  });

  it('completes the note on Mark complete anyway', async () => {
    const app = await renderPendingEntry();
    await pressControl('Mark complete');

    await pressControl('Mark complete anyway');

    expect((await app.readNote()).status).toBe('Complete');
  });
});

describe('a Complete note', () => {
  it('does not offer Mark complete', async () => {
    await renderNote({ seedDatabase: fillAndCompleteNote });

    expect(queryButton('Mark complete')).toBeNull();
  });

  it('does not count a visit to a section as an edit', async () => {
    await renderNote({ seedDatabase: fillAndCompleteNote });

    await openSection('Subjective');
    await pressControl('Back');

    expect(screen.queryByText(/Edited after completion/)).toBeNull();
  });

  it('shows when it was completed', async () => {
    await renderNote({ seedDatabase: fillAndCompleteNote });

    expect(screen.getByText('Completed 14:00')).toBeVisible();
  });

  it('shows the time of a later edit', async () => {
    const app = await renderNote({ seedDatabase: fillAndCompleteNote });
    await app.advanceMinutes(25);

    await addHeartRate('88');

    expect(screen.getByText('Edited after completion, 14:25')).toBeVisible();
  });

  it('lists required data that was removed', async () => {
    await renderNote({
      async seedDatabase(repository, noteId) {
        await fillAndCompleteNote(repository, noteId);
        await repository.editNote(noteId, { type: 'setFields', patch: { urgency: null } });
      },
    });

    expect(getButton('Evacuation, Urgency')).toBeVisible();
  });
});
