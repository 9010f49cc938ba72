import { screen } from '@testing-library/react-native';

import { takeConsoleMessages } from '../setup/failOnConsole';
import { getButton, press } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';

// Beyond the range of Date, so formatting it throws during rendering.
const UNFORMATTABLE_INSTANT = 9e15;

function setNoteColumn({ driver }, columnName, value) {
  driver.getDatabase().prepare(`UPDATE notes SET ${columnName} = ?`).run(value);
}

/** React logs each error that a boundary catches. */
function expectOnlyRenderErrorsLogged() {
  const messages = takeConsoleMessages();
  expect(messages).not.toEqual([]);
  for (const message of messages) expect(message).toContain('Invalid time value');
}

it.each([
  ['/note/unknown-id', 'Note not found'],
  ['/note/unknown-id/vitals', 'Note not found'],
  ['/unknown/route', 'Screen not found'],
])('shows a way back from %s', async (initialUrl, expectedTitle) => {
  await renderApp({ initialUrl });
  expect(screen.getByText(expectedTitle)).toBeVisible();

  await press('Back to notes');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

it('loads a note on Try again after a failed read', async () => {
  const app = await renderNote({
    seed: async (repository, noteId, { driver }) => driver.injectFailure('read'),
  });
  expect(screen.getByText('Could not load this note')).toBeVisible();
  app.services.driver.clearFailures();

  await press('Try again');

  expect(getButton('Mark complete')).toBeVisible();
});

describe('a render error in a note', () => {
  async function renderUnformattableNote() {
    const app = await renderNote({
      seed: async (repository, noteId, services) =>
        setNoteColumn(services, 'incident_at', UNFORMATTABLE_INSTANT),
    });
    expectOnlyRenderErrorsLogged();
    return app;
  }

  it('shows the recovery screen without the error message', async () => {
    await renderUnformattableNote();

    expect(screen.getByText('This screen stopped working')).toBeVisible();
    expect(screen.queryByText(/Invalid time value/)).toBeNull();
  });

  it('leads back to the notes list', async () => {
    await renderUnformattableNote();

    await press('Back to notes');

    expect(listNoteTitles()).toEqual(['Patient 1']);
  });

  it('renders the note on Try again once the value is valid', async () => {
    const { services } = await renderUnformattableNote();
    setNoteColumn(services, 'incident_at', services.clock.getNow());

    await press('Try again');

    expect(getButton('Mark complete')).toBeVisible();
  });
});

it('recovers from a render error in the notes list on Try again', async () => {
  const { services } = await renderApp({
    async seed(repository, seededServices) {
      await repository.createNote({ providerName: '' });
      setNoteColumn(seededServices, 'created_at', UNFORMATTABLE_INSTANT);
    },
  });
  expectOnlyRenderErrorsLogged();
  setNoteColumn(services, 'created_at', services.clock.getNow());

  await press('Try again');

  expect(listNoteTitles()).toEqual(['Patient 1']);
});
