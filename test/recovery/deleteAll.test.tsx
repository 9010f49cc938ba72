import { screen } from '@testing-library/react-native';

import { createLabeledNotes } from '../builders/labeledNotes';
import { getButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { CORRUPTION_ERROR, submitDeleteAll } from './failureSteps';

function openSettings() {
  return renderApp({
    initialUrl: '/settings',
    seedDatabase: (repository) => createLabeledNotes(repository, ['Ridge', 'Creek']),
  });
}

/** File 1 holds "Ridge", and the active file 2 holds "Creek". */
function openSettingsWithKeptFile() {
  return renderApp({
    initialUrl: '/settings',
    async seedDatabase(repository, { noteStorage }) {
      await createLabeledNotes(repository, ['Ridge']);
      await noteStorage.selectFile(2);
      await createLabeledNotes(await noteStorage.openRepository(), ['Creek']);
    },
  });
}

it('says how many notes it erases', async () => {
  await openSettings();

  await pressControl('Delete all notes');

  expect(screen.getByText('Erases 2 notes from this phone')).toBeVisible();
});

it.each(['', 'DELET', 'DELETE ALL'])('deletes nothing after "%s" is typed', async (typedText) => {
  const app = await openSettings();

  await submitDeleteAll(typedText);

  expect(screen.getByRole('alert')).toHaveTextContent('Type the word DELETE. Nothing was deleted.');
  expect(app.services.driver.countRows('notes')).toBe(2);
});

it('leaves the app ready for a new note', async () => {
  await openSettings();
  await submitDeleteAll();

  await pressControl('New note');

  expect(getButton('Mark complete')).toBeVisible();
});

it('deletes a file that does not open', async () => {
  const app = await renderApp({
    async seedDatabase(repository, { driver }) {
      await createLabeledNotes(repository, ['Ridge']);
      driver.getDatabase().pragma('user_version = 999');
    },
  });

  await submitDeleteAll();

  expect(screen.getByText('No notes yet')).toBeVisible();
  expect(app.services.driver.countRows('notes')).toBe(0);
});

it('omits the count if the notes cannot be read', async () => {
  const app = await openSettings();
  app.services.driver.injectFailure('read', CORRUPTION_ERROR);

  await pressControl('Delete all notes');

  expect(screen.getByText('Erases every note from this phone')).toBeVisible();
});

describe('when a file cannot be deleted', () => {
  async function failDeletion() {
    const { driver } = (await openSettings()).services;
    driver.injectFailure('deleteFile');
    await submitDeleteAll();
    driver.clearFailures();
  }

  it('says that notes remain, and how many', async () => {
    await failDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not finish deleting. Notes may still be on this phone.',
    );
    expect(screen.getByText('Erases 2 notes from this phone')).toBeVisible();
  });

  it('deletes on Retry', async () => {
    await failDeletion();

    await pressControl('Retry');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });
});

describe('with a kept file', () => {
  it('mentions it beside the count of notes', async () => {
    await openSettingsWithKeptFile();

    expect(getButton(/^Your data, 1 note, Plus the notes in 1 kept file/)).toBeVisible();
  });

  it('mentions it in the confirmation', async () => {
    await openSettingsWithKeptFile();

    await pressControl('Delete all notes');

    expect(screen.getByText('Erases 1 note, plus every note in 1 kept file')).toBeVisible();
  });

  it('deletes it', async () => {
    const app = await openSettingsWithKeptFile();

    await submitDeleteAll();

    expect(app.services.driver.getDatabase().serialize().includes('Ridge')).toBe(false);
  });
});
