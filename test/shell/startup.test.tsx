import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SETTINGS_KEY } from '../../src/stores/settingsStore';
import { createLabeledNotes } from '../builders/labeledNotes';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { getButton, press, queryButton } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';
import { runAndFlush } from '../support/time';

function readStoredSettings(app) {
  return JSON.parse(app.services.keyValueStorage.items.get(SETTINGS_KEY));
}

describe('the disclaimer', () => {
  it('stores the time of acceptance and appears only once', async () => {
    const app = await renderApp({ settings: null });

    await press('I understand');
    await app.relaunch();

    expect(readStoredSettings(app).disclaimerAcceptedAt).toBe(DEFAULT_NOW);
    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('is not left in the back stack', async () => {
    await renderApp({ settings: null });

    await press('I understand');

    expect(router.canGoBack()).toBe(false);
  });

  it('lets the provider continue, and offers Retry, if acceptance cannot be stored', async () => {
    const app = await renderApp({ settings: null });
    app.services.keyValueStorage.injectFailure('write');
    await press('I understand');
    app.services.keyValueStorage.clearFailures();

    await press('Retry');

    expect(readStoredSettings(app).disclaimerAcceptedAt).toBe(DEFAULT_NOW);
  });

  it.each([undefined, 'handoff'])('guards a launch by link to the note page %s', async (page) => {
    await renderNote({ settings: null, page });

    expect(getButton('I understand')).toBeVisible();
    expect(screen.queryByText(/Patient 1/, { includeHiddenElements: true })).toBeNull();
  });

  it.each(['/settings', '/unknown/route'])('guards a launch by link to %s', async (initialUrl) => {
    await renderApp({ settings: null, initialUrl });

    expect(getButton('I understand')).toBeVisible();
  });

  it('is not shown by link once it is accepted', async () => {
    await renderApp({ initialUrl: '/disclaimer' });

    expect(queryButton('I understand')).toBeNull();
    expect(screen.getByText('No notes yet')).toBeVisible();
  });
});

it.each([
  ['are not JSON', (storage) => storage.items.set(SETTINGS_KEY, '{"theme":')],
  ['have an unknown value', (storage) => storage.items.set(SETTINGS_KEY, '{"theme":"Sepia"}')],
  ['cannot be read', (storage) => storage.injectFailure('read', SETTINGS_KEY)],
])('applies the defaults and keeps the notes if the settings %s', async (_, damageSettings) => {
  const app = await renderApp({
    settings: { theme: 'Light', tempUnit: 'F' },
    async seed(repository, { keyValueStorage }) {
      await createLabeledNotes(repository, ['Ridge']);
      damageSettings(keyValueStorage);
    },
  });

  await press('I understand');

  expect(readStoredSettings(app)).toMatchObject({ theme: 'Dark', tempUnit: 'C' });
  expect(listNoteTitles()).toEqual(['Ridge']);
});

it('draws the first screen in the stored theme, with no frame in the default one', async () => {
  const app = await renderApp({ settings: { theme: 'Light' } });

  expect(app.services.systemAppearances).toMatchObject([{ isDark: false }]);
});

it('shows the linked note when a link arrives while another note is open', async () => {
  const app = await renderNote({ page: 'subjective' });
  const [linkedNoteId] = await createLabeledNotes(await app.services.getRepository(), ['Ridge']);

  await runAndFlush(() => router.navigate(`/note/${linkedNoteId}/subjective`));

  expect(screen.getByText('Ridge')).toBeVisible();
  expect(screen.queryByText('Patient 1')).toBeNull();
});
