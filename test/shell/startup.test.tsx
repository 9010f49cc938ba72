import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SETTINGS_KEY } from '../../src/stores/settingsStore';
import { createLabeledNotes } from '../builders/labeledNotes';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton, getRadio, pressControl, queryButton } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';

function readStoredSettings(app) {
  return JSON.parse(app.services.keyValueStorage.items.get(SETTINGS_KEY));
}

describe('the disclaimer', () => {
  it('stores the time of acceptance and appears only once', async () => {
    const app = await renderApp({ settings: null });

    await pressControl('I understand');
    await app.relaunch();

    expect(readStoredSettings(app).disclaimerAcceptedAt).toBe(DEFAULT_NOW);
    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('is not left in the back stack', async () => {
    await renderApp({ settings: null });

    await pressControl('I understand');

    expect(router.canGoBack()).toBe(false);
  });

  it('lets the provider continue, and offers Retry, if acceptance cannot be stored', async () => {
    const app = await renderApp({ settings: null });
    app.services.keyValueStorage.injectFailure('write');
    await pressControl('I understand');
    app.services.keyValueStorage.clearFailures();

    await pressControl('Retry');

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

describe('stored settings', () => {
  /** Stores the Light theme and °F, calls `corruptSettings` with the storage, and starts the app. */
  function renderWithSettings(corruptSettings, initialUrl = '/') {
    return renderApp({
      initialUrl,
      settings: { theme: 'Light', tempUnit: 'F' },
      async seedDatabase(repository, { keyValueStorage }) {
        await createLabeledNotes(repository, ['Ridge']);
        corruptSettings(keyValueStorage);
      },
    });
  }

  const failReads = (storage) => storage.injectFailure('read', SETTINGS_KEY);

  it.each([
    ['are not JSON', (storage) => storage.items.set(SETTINGS_KEY, '{"theme":')],
    ['are not an object', (storage) => storage.items.set(SETTINGS_KEY, 'null')],
    ['cannot be read', failReads],
  ])(
    'are replaced by the defaults, with the disclaimer, if they %s',
    async (_, corruptSettings) => {
      const app = await renderWithSettings(corruptSettings);

      await pressControl('I understand');

      expect(app.services.systemAppearances.at(-1)).toMatchObject({ isDark: true });
      expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
    },
  );

  it.each([
    ['invalid', 'Sepia'],
    ['absent', undefined],
  ])('keep their other values if one is %s', async (_, theme) => {
    const json = JSON.stringify({ theme, tempUnit: 'F', disclaimerAcceptedAt: DEFAULT_NOW });

    await renderWithSettings((storage) => storage.items.set(SETTINGS_KEY, json), '/settings');

    expect(getRadio('Dark')).toBeChecked();
    expect(getRadio('°F')).toBeChecked();
  });

  it('are not overwritten while they cannot be read', async () => {
    const app = await renderWithSettings(failReads);

    await pressControl('I understand');

    expect(readStoredSettings(app)).toMatchObject({ theme: 'Light', tempUnit: 'F' });
  });

  it('are merged with the changes once they can be read', async () => {
    const app = await renderWithSettings(failReads);
    await app.advanceMinutes(1);
    await pressControl('I understand');
    app.services.keyValueStorage.clearFailures();

    await pressControl('Retry');

    expect(readStoredSettings(app)).toMatchObject({
      tempUnit: 'F',
      disclaimerAcceptedAt: app.services.clock.getNow(),
    });
  });
});

describe('a slow migration', () => {
  const MIGRATION_DURATION_MS = 5000;

  function renderDuringMigration() {
    const services = createFakeServices();
    services.driver.setWriteDelay(MIGRATION_DURATION_MS);
    return renderApp({ services });
  }

  it('shows that the notes are opening', async () => {
    await renderDuringMigration();

    expect(screen.getByText('Opening your notes…')).toBeVisible();
  });

  it('ends on the notes list', async () => {
    await renderDuringMigration();

    await advanceTimers(MIGRATION_DURATION_MS);

    expect(screen.getByText('No notes yet')).toBeVisible();
    expect(screen.queryByText('Opening your notes…')).toBeNull();
  });
});

it('draws the first screen in the stored theme, with no frame in the default one', async () => {
  const app = await renderApp({ settings: { theme: 'Light' } });

  expect(app.services.systemAppearances).toMatchObject([{ isDark: false }]);
});

it('shows the linked note when a link arrives while another note is open', async () => {
  const app = await renderNote({ page: 'subjective' });
  const [linkedNoteId] = await createLabeledNotes(await app.services.getRepository(), ['Ridge']);

  await runAndFlush(() => router.navigate(`/note/${linkedNoteId}/subjective`));

  expect(screen.getByText('Ridge · Pt 2')).toBeVisible();
  expect(screen.queryByText('Patient 1')).toBeNull();
});
