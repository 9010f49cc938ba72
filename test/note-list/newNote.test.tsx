import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, getButton, getInput, pressControl } from '../support/actions';
import { listNoteTitles, openSection } from '../support/flows';
import { renderApp } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';
import { renderOneNote, renderThreeNotes, SEARCH_LABEL } from './renderNoteList';

const WRITE_DELAY_MS = 800;

function scrollList(offsetY) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offsetY },
    contentSize: { width: 390, height: 2000 },
    layoutMeasurement: { width: 390, height: 600 },
  };
  return runAndFlush(() => fireEvent.scroll(getInput(SEARCH_LABEL), { nativeEvent }));
}

it('creates one note on a fast double tap', async () => {
  const { driver } = (await renderApp()).services;
  driver.setWriteDelay(WRITE_DELAY_MS);

  await pressControl('New note');
  await advanceTimers(120);
  await pressControl('New note');
  await advanceTimers(2 * WRITE_DELAY_MS);

  expect(driver.countRows('notes')).toBe(1);
});

it('opens no other note while a slow New note is pending', async () => {
  const app = await renderOneNote();
  app.services.driver.setWriteDelay(WRITE_DELAY_MS);

  await pressControl('New note');
  await pressControl(/^Ridge/);

  expect(app.getPathname()).toBe('/');
});

describe('on return to the list, a new note is in view', () => {
  it('after New note during a search', async () => {
    await renderThreeNotes();
    await enterText(SEARCH_LABEL, 'ridge');

    await pressControl('New note');
    await pressControl('Back');

    expect(listNoteTitles()[0]).toBe('Patient 4');
  });

  it('after Another patient during a search', async () => {
    await renderThreeNotes();
    await enterText(SEARCH_LABEL, 'ridge');
    await pressControl(/^Ridge/);

    await pressControl('Another patient, same incident');
    await pressControl('Back');

    expect(listNoteTitles()[0]).toBe('Patient 4');
  });

  it('after New note from a scrolled list', async () => {
    await renderThreeNotes();
    await scrollList(900);
    // The header has its hairline only while the list is scrolled.
    expect(screen.getByTestId('header-hairline')).toBeOnTheScreen();

    await pressControl('New note');
    await pressControl('Back');

    expect(screen.queryByTestId('header-hairline')).toBeNull();
  });
});

describe('Retry on the list', () => {
  it('creates the note after New note failed', async () => {
    const { driver } = (await renderApp()).services;
    driver.injectFailure('write');
    await pressControl('New note');
    driver.clearFailures();

    await pressControl('Retry');

    expect(driver.countRows('notes')).toBe(1);
  });

  it('saves a later failed edit, and creates no note', async () => {
    const { driver } = (await renderOneNote()).services;
    driver.injectFailure('write');
    await pressControl('New note');
    await pressControl(/^Ridge/);
    await openSection('Subjective');
    await enterText('Chief complaint', 'Headache');
    await pressControl('Back');
    await pressControl('Back');
    driver.clearFailures();

    await pressControl('Retry');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
    expect(getButton(/^Ridge/)).toHaveTextContent(/Headache/);
  });
});
