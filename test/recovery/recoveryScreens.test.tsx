import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { takeConsoleMessages } from '../setup/failOnConsole';
import { getButton, pressControl } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';

const DEVICE_ERROR_MESSAGE = 'Injected device failure';

/** The device service `name` throws from an effect until `device.isFailing` is false. */
function createFailingServices(name) {
  const device = { isFailing: true };
  const services = createFakeServices();
  const callService = services[name];
  services[name] = (...parameters) => {
    if (device.isFailing) throw new Error(DEVICE_ERROR_MESSAGE);
    return callService(...parameters);
  };
  return { services, device };
}

/** React logs each error that a boundary catches. */
function expectOnlyRenderErrorsLogged() {
  const messages = takeConsoleMessages();
  expect(messages).not.toEqual([]);
  for (const message of messages) expect(message).toContain(DEVICE_ERROR_MESSAGE);
}

it.each([
  ['/note/unknown-id', 'Note not found'],
  ['/note/unknown-id/vitals', 'Note not found'],
  ['/unknown/route', 'Screen not found'],
])('shows a way back from %s', async (initialUrl, expectedTitle) => {
  await renderApp({ initialUrl });
  expect(screen.getByText(expectedTitle)).toBeVisible();

  await pressControl('Back to notes');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

it('loads a note on Try again after a failed read', async () => {
  const app = await renderNote({
    seedDatabase: async (repository, noteId, { driver }) => driver.injectFailure('read'),
  });
  expect(screen.getByText('Could not load this note')).toBeVisible();
  app.services.driver.clearFailures();

  await pressControl('Try again');

  expect(getButton('Mark complete')).toBeVisible();
});

describe('a render error in a note', () => {
  async function renderFailingHandoff() {
    const { services, device } = createFailingServices('acquireWakeLock');
    await renderNote({ services, page: 'handoff' });
    expectOnlyRenderErrorsLogged();
    return device;
  }

  it('shows the recovery screen without the error message', async () => {
    await renderFailingHandoff();

    expect(screen.getByText('This screen stopped working')).toBeVisible();
    expect(screen.queryByText(new RegExp(DEVICE_ERROR_MESSAGE))).toBeNull();
  });

  it('leads back to the notes list', async () => {
    await renderFailingHandoff();

    await pressControl('Back to notes');

    expect(listNoteTitles()).toEqual(['Patient 1']);
  });

  it('renders the note on Try again once the cause is gone', async () => {
    const device = await renderFailingHandoff();
    device.isFailing = false;

    await pressControl('Try again');

    expect(getButton('Share as text')).toBeVisible();
  });
});

it('recovers from a render error outside a note on Try again', async () => {
  const { services, device } = createFailingServices('interceptBackButton');
  await renderApp({ services, initialUrl: '/settings' });
  await pressControl(/^Disclaimer/);
  expectOnlyRenderErrorsLogged();
  device.isFailing = false;

  await pressControl('Try again');

  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

it('opens the list for a link to the recovery screen while no file has failed', async () => {
  const app = await renderApp({ initialUrl: '/recovery' });

  expect(app.getPathname()).toBe('/');
});
