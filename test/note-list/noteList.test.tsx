import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/stores/noteListStore';
import COLORS from '../../src/ui/colors.json';
import { createBlankNotes } from '../builders/labeledNotes';
import {
  enterText,
  getButton,
  pressControl,
  renderAllListRows,
  selectRadio,
} from '../support/actions';
import { listNoteTitles, openSection } from '../support/flows';
import { renderApp } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';
import { renderOneNote, renderThreeNotes, SEARCH_LABEL } from './renderNoteList';

describe('the list', () => {
  it('has the newest note first', async () => {
    await renderThreeNotes();

    expect(listNoteTitles()).toEqual(['Creek · Pt 3', 'Col · Pt 2', 'Ridge · Pt 1']);
  });

  it('loads the next page at its end', async () => {
    const noteCount = PAGE_SIZE + 2;
    await renderApp({ seedDatabase: (repository) => createBlankNotes(repository, noteCount) });

    await renderAllListRows();

    expect(listNoteTitles()).toEqual(
      Array.from({ length: noteCount }, (_, index) => `Patient ${noteCount - index}`),
    );
  });

  it('preloads a note on pressIn of its row', async () => {
    const app = await renderOneNote();
    await runAndFlush(() => fireEvent(getButton(/^Ridge/), 'pressIn'));
    app.services.driver.injectFailure('read');

    await pressControl(/^Ridge/);

    expect(getButton('Add vitals')).toBeVisible();
  });

  it('shows an edit whose save finishes after returning to it', async () => {
    const app = await renderOneNote();
    await pressControl(/^Ridge/);
    await openSection('Subjective');
    app.services.driver.setWriteDelay(500);
    await enterText('Chief complaint', 'Headache');

    await pressControl('Back');
    await pressControl('Back');
    await advanceTimers(500);

    expect(screen.getByText('Headache')).toBeVisible();
  });

  it('returns on Try again after a failed read', async () => {
    const { driver } = (await renderOneNote()).services;
    driver.injectFailure('read');
    await selectRadio('Draft');
    driver.clearFailures();

    await pressControl('Try again');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });
});

describe('the filter', () => {
  it.each([
    ['Draft', ['Creek · Pt 3', 'Ridge · Pt 1']],
    ['Complete', ['Col · Pt 2']],
  ])('lists the notes with the status %s', async (status, expectedTitles) => {
    await renderThreeNotes();

    await selectRadio(status);

    expect(listNoteTitles()).toEqual(expectedTitles);
  });

  it('says when the search and the status together match no note', async () => {
    await renderThreeNotes();

    await selectRadio('Draft');
    await enterText(SEARCH_LABEL, 'ankle');

    expect(screen.getByText('No matching notes')).toBeVisible();
  });

  it('is dropped by Show all notes', async () => {
    await renderThreeNotes();
    await selectRadio('Draft');
    await enterText(SEARCH_LABEL, 'ankle');

    await pressControl('Show all notes');

    expect(listNoteTitles()).toHaveLength(3);
  });
});

describe('the theme button', () => {
  it('switches the theme', async () => {
    await renderApp();

    await pressControl('Switch to light theme');

    expect(screen.getByText('Notes')).toHaveStyle({ color: COLORS.Light.text });
  });

  it('switches once on a double tap', async () => {
    await renderApp();

    await pressControl('Switch to light theme');
    await advanceTimers(120);
    await pressControl('Switch to dark theme');

    expect(screen.getByText('Notes')).toHaveStyle({ color: COLORS.Light.text });
  });

  it('stores the theme for the next launch', async () => {
    const app = await renderApp();
    await pressControl('Switch to light theme');

    await app.relaunch();

    expect(screen.getByText('Notes')).toHaveStyle({ color: COLORS.Light.text });
  });
});
