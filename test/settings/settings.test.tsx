import { screen } from '@testing-library/react-native';

import COLORS from '../../src/ui/colors.json';
import { createBlankNotes } from '../builders/labeledNotes';
import { enterText, getButton, getInput, getRadio, press, selectRadio } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function openSettings() {
  const app = await renderApp({ seed: (repository) => createBlankNotes(repository, 2) });
  await press('Settings');
  return app;
}

async function submitDeleteAll(typedText) {
  await press('Delete all notes');
  await enterText('Type DELETE to confirm', typedText);
  await press('Delete all notes');
}

it('keeps each setting through a force-quit', async () => {
  const app = await openSettings();
  await selectRadio('Light');
  await selectRadio('°F');
  await enterText('Your name or initials', 'KM');

  await app.relaunch('/settings');

  expect(getRadio('Light')).toBeChecked();
  expect(getRadio('°F')).toBeChecked();
  expect(getInput('Your name or initials')).toHaveDisplayValue('KM');
});

it('applies the theme to the system bars', async () => {
  const app = await openSettings();

  await selectRadio('Light');

  expect(app.services.systemAppearances.at(-1)).toEqual({
    isDark: false,
    backgroundColor: COLORS.Light.background,
  });
});

it('uses the name as the provider of a new note', async () => {
  await openSettings();
  await enterText('Your name or initials', 'KM');

  await press('Back');
  await press('New note');
  await press(/^Details/);

  expect(getInput('Provider')).toHaveDisplayValue('KM');
});

it('reports a setting that could not be stored, and Retry stores it', async () => {
  const app = await openSettings();
  app.services.keyValueStorage.injectFailure('write');

  await selectRadio('°F');
  expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');

  app.services.keyValueStorage.clearFailures();
  await press('Retry');
  await app.relaunch('/settings');
  expect(getRadio('°F')).toBeChecked();
});

it('shows the disclaimer text', async () => {
  await openSettings();

  await press(/^Disclaimer/);

  expect(
    screen.getByText(/no diagnosis, recommendation, training or medical advice/),
  ).toBeVisible();
});

it('says that notes are on this phone only and do not move to a new one', async () => {
  await openSettings();

  await press('Your data, 2 notes, on this phone only');

  expect(screen.getByText(/not backed up, and they do not move to a new phone/)).toBeVisible();
});

describe('Delete all notes', () => {
  it.each(['', 'DELET', 'DELETE ALL'])('deletes nothing after "%s" is typed', async (typedText) => {
    const app = await openSettings();

    await submitDeleteAll(typedText);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type the word DELETE. Nothing was deleted.',
    );
    expect(app.services.driver.countRows('notes')).toBe(2);
  });

  it('reports a failed write, and Retry deletes', async () => {
    const { driver } = (await openSettings()).services;
    driver.injectFailure('write');

    await submitDeleteAll('DELETE');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
    expect(driver.countRows('notes')).toBe(2);

    driver.clearFailures();
    await press('Retry');
    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('leaves the app ready for a new note', async () => {
    await openSettings();
    await submitDeleteAll('DELETE');

    await press('New note');

    expect(getButton('Mark complete')).toBeVisible();
  });
});
