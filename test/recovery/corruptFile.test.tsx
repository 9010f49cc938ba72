import { screen } from '@testing-library/react-native';

import { createLabeledNotes } from '../builders/labeledNotes';
import { blurInput, enterText, getButton, getInput, pressControl } from '../support/actions';
import { renderApp, renderNote } from '../support/renderApp';
import { CORRUPTION_ERROR, DISK_FULL_ERROR } from './failureSteps';

const SMALLEST_WINDOW = { width: 320, height: 568 };

/** Types an allergy whose write fails with `error`, in a note that has a stored complaint. */
async function failAllergyWrite(error, options = {}) {
  const app = await renderNote({
    ...options,
    seedDatabase: (repository, noteId) =>
      repository.editNote(noteId, { type: 'setFields', patch: { chiefComplaint: 'Ankle pain' } }),
  });
  await pressControl(/^Subjective/);
  app.services.driver.injectFailure('write', error);
  await enterText('Allergies', 'Penicillin');
  await blurInput('Allergies');
  return app;
}

/** Makes every later transaction on file 1 fail as corrupt, and none on another file. */
function confineCorruptionToFirstFile({ driver }) {
  const firstDatabase = driver.getDatabase();
  driver.clearFailures();
  driver.setStatementHook((sql) => {
    if (sql === 'COMMIT' && firstDatabase.inTransaction) throw CORRUPTION_ERROR;
  });
}

describe('the pinned notice', () => {
  it.each([
    ['File is damaged.', CORRUPTION_ERROR],
    ['Storage is full.', DISK_FULL_ERROR],
  ])('adds the cause "%s"', async (expectedCause, error) => {
    await failAllergyWrite(error);

    expect(screen.getByRole('alert')).toHaveTextContent(
      `Could not save, try again. ${expectedCause}`,
    );
  });

  it('is shorter on a short phone', async () => {
    await failAllergyWrite(CORRUPTION_ERROR, { window: SMALLEST_WINDOW });

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save. File is damaged.');
  });
});

describe('after a corrupt write', () => {
  async function openFileRecovery() {
    const app = await failAllergyWrite(CORRUPTION_ERROR);
    confineCorruptionToFirstFile(app.services);
    await pressControl('Use another file');
    return app;
  }

  it('says that the open note is copied', async () => {
    await openFileRecovery();

    expect(screen.getByText(/copied into the new file with its unsaved changes/)).toBeVisible();
  });

  it('returns to the note, with no notice, after the switch', async () => {
    await openFileRecovery();

    await pressControl('Continue in a new file');

    expect(getInput('Allergies')).toHaveDisplayValue('Penicillin');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the stored and the unsaved values through a force-quit', async () => {
    const app = await openFileRecovery();

    await pressControl('Continue in a new file');

    await app.relaunch();
    expect((await app.readNote()).subjective).toMatchObject({
      chiefComplaint: 'Ankle pain',
      allergies: 'Penicillin',
    });
  });

  it('reports a failed switch', async () => {
    const app = await openFileRecovery();
    app.services.driver.injectFailure('open', DISK_FULL_ERROR);

    await pressControl('Continue in a new file');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not switch files. Storage is full.');
  });

  it('switches on Retry after a failed switch', async () => {
    const app = await openFileRecovery();
    app.services.driver.injectFailure('open', DISK_FULL_ERROR);
    await pressControl('Continue in a new file');
    app.services.driver.clearFailures();

    await pressControl('Retry');

    expect((await app.readNote()).subjective.allergies).toBe('Penicillin');
  });
});

it('offers a new file when corruption prevents a new note', async () => {
  const app = await renderApp({
    seedDatabase: (repository) => createLabeledNotes(repository, ['Ridge']),
  });
  confineCorruptionToFirstFile(app.services);
  await pressControl('New note');

  await pressControl('Use another file');
  await pressControl('Continue in a new file');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

describe('after a corrupt read', () => {
  const failReads = ({ driver }) => driver.injectFailure('read', CORRUPTION_ERROR);

  it('continues in a new file from a note that does not load', async () => {
    const app = await renderNote({ seedDatabase: async (_, __, services) => failReads(services) });
    app.services.driver.clearFailures();

    await pressControl('Continue in a new file');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('offers a new file on the notes list', async () => {
    await renderApp({ seedDatabase: async (_, services) => failReads(services) });

    expect(getButton('Continue in a new file')).toBeVisible();
  });

  it('offers a new file in Settings', async () => {
    await renderApp({
      initialUrl: '/settings',
      seedDatabase: async (_, services) => failReads(services),
    });

    await pressControl('New file');

    expect(getButton('Continue in a new file')).toBeVisible();
  });
});
