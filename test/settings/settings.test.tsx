import { screen } from '@testing-library/react-native';

import COLORS from '../../src/ui/colors.json';
import { createBlankNotes } from '../builders/labeledNotes';
import { enterText, getInput, getRadio, pressControl, selectRadio } from '../support/actions';
import { renderApp } from '../support/renderApp';

function openSettings() {
  return renderApp({
    initialUrl: '/settings',
    seedDatabase: (repository) => createBlankNotes(repository, 2),
  });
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
  const app = await openSettings();
  await enterText('Your name or initials', 'KM');

  await pressControl('Back');
  await pressControl('New note');

  const noteId = app.getPathname().split('/').at(-1);
  const note = await (await app.services.getRepository()).getNote(noteId);
  expect(note.details.providerName).toBe('KM');
});

describe('a setting that could not be stored', () => {
  async function changeUnitWithFailure() {
    const app = await openSettings();
    app.services.keyValueStorage.injectFailure('write');
    await selectRadio('°F');
    app.services.keyValueStorage.clearFailures();
    return app;
  }

  it('is reported', async () => {
    await changeUnitWithFailure();

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
  });

  it('is stored by Retry', async () => {
    const app = await changeUnitWithFailure();

    await pressControl('Retry');

    await app.relaunch('/settings');
    expect(getRadio('°F')).toBeChecked();
  });
});

it('shows the disclaimer text', async () => {
  await openSettings();

  await pressControl(/^Disclaimer/);

  expect(
    screen.getByText(/no diagnosis, recommendation, training or medical advice/),
  ).toBeVisible();
});

it('says that notes are on this phone only and do not move to a new one', async () => {
  await openSettings();

  await pressControl('Your data, 2 notes, On this phone only');

  expect(screen.getByText(/not backed up, and they do not move to a new phone/)).toBeVisible();
});
