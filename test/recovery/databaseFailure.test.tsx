import { screen } from '@testing-library/react-native';

import { createLabeledNotes } from '../builders/labeledNotes';
import { createFakeServices } from '../fakes/fakeServices';
import { getRadio, pressControl, selectRadio } from '../support/actions';
import { listAnnouncements } from '../support/device';
import { listNoteTitles } from '../support/flows';
import { renderApp } from '../support/renderApp';
import { CORRUPTION_ERROR } from './failureSteps';

/** Stores the note "Ridge", calls `causeFailure` with the SQL driver, and starts the app. */
function renderWithFailure(causeFailure) {
  return renderApp({
    async seedDatabase(repository, { driver }) {
      await createLabeledNotes(repository, ['Ridge']);
      causeFailure(driver);
    },
  });
}

function setNewerVersion(driver) {
  driver.getDatabase().pragma('user_version = 999');
}

async function selectFile(fileName) {
  await pressControl('Settings');
  await pressControl(/^Your data/);
  await selectRadio(fileName);
}

describe('a database that cannot be opened', () => {
  it.each([
    ['is unreadable', (driver) => driver.injectFailure('open'), /could not read the notes file/],
    ['is corrupt', (driver) => driver.injectFailure('open', CORRUPTION_ERROR), /is damaged/],
    ['is from a newer version', setNewerVersion, /newer version of Talus/],
  ])('says that it %s', async (_, causeFailure, expectedReason) => {
    await renderWithFailure(causeFailure);

    expect(screen.getByText(expectedReason)).toBeVisible();
    expect(listAnnouncements()).toContain('Could not open your notes');
  });

  it('says that storage is full if the first migration cannot be written', async () => {
    const services = createFakeServices();
    services.driver.getDatabase().pragma('max_page_count = 1');

    await renderApp({ services });

    expect(screen.getByText(/storage is full/)).toBeVisible();
  });

  it('opens on Try again once the file is readable', async () => {
    const app = await renderWithFailure((driver) => driver.injectFailure('open'));
    app.services.driver.clearFailures();

    await pressControl('Try again');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });

  it('reports a failure to switch to a new file', async () => {
    const app = await renderWithFailure(setNewerVersion);
    app.services.keyValueStorage.injectFailure('write');

    await pressControl('Continue in a new file');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not switch files');
  });
});

describe('continuing in a new file', () => {
  async function recordInNewFile() {
    const app = await renderWithFailure(setNewerVersion);
    const originalBytes = app.services.driver.getDatabase().serialize();
    await pressControl('Continue in a new file');
    await pressControl('New note');
    await pressControl('Back');
    return { app, originalBytes };
  }

  it('leaves the bytes of the old file unchanged', async () => {
    const { app, originalBytes } = await recordInNewFile();

    expect(app.services.driver.getDatabase().serialize().equals(originalBytes)).toBe(true);
  });

  it('opens the new file at the next launch', async () => {
    const { app } = await recordInNewFile();

    await app.relaunch();

    expect(listNoteTitles()).toEqual(['Patient 1']);
  });

  it('switches back from Settings once the old file opens', async () => {
    const { app } = await recordInNewFile();
    const { driver } = app.services;
    const supportedVersion = driver
      .getDatabase('talus-2.db')
      .pragma('user_version', { simple: true });
    driver.getDatabase().pragma(`user_version = ${supportedVersion}`);

    await selectFile('File 1');
    await pressControl('Close');
    await pressControl('Back');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });

  it('stays in the new file, and says why, if the old one still fails', async () => {
    await recordInNewFile();

    await selectFile('File 1');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not switch files. It needs a newer Talus.',
    );
    expect(getRadio('File 2')).toBeChecked();
  });

  it('offers the old file if the new one fails', async () => {
    await renderApp({
      async seedDatabase(repository, { noteStorage, driver }) {
        await createLabeledNotes(repository, ['Ridge']);
        await noteStorage.selectFile(2);
        driver.getDatabase('talus-2.db').pragma('user_version = 999');
      },
    });

    await pressControl('Continue in file 1');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });
});

describe('a notes list that cannot be read', () => {
  it('shows an error instead of "No notes yet"', async () => {
    await renderWithFailure((driver) => driver.injectFailure('read'));

    expect(screen.getByText('Could not load your notes')).toBeVisible();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  it('loads on Try again', async () => {
    const app = await renderWithFailure((driver) => driver.injectFailure('read'));
    app.services.driver.clearFailures();

    await pressControl('Try again');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });
});
