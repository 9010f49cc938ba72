import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PAGE_SIZE } from '../../src/stores/noteListStore';
import { fillAndCompleteNote } from '../builders/completedNote';
import { createBlankNotes, createLabeledNotes } from '../builders/labeledNotes';
import { fillRequiredFields } from '../builders/storedNote';
import {
  enterText,
  getButton,
  getInput,
  press,
  queryButton,
  renderAllListRows,
  selectRadio,
} from '../support/actions';
import { setAppState } from '../support/device';
import { listNoteTitles, openSection } from '../support/flows';
import { renderApp } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';

const SEARCH_LABEL = 'Search label or complaint';

/** "Ridge" and "Creek" are Drafts. "Col" is Complete, with the complaint "Left ankle pain". */
function renderThreeNotes() {
  return renderApp({
    async seed(repository) {
      const noteIds = await createLabeledNotes(repository, ['Ridge', 'Col', 'Creek']);
      await fillAndCompleteNote(repository, noteIds[1]);
    },
  });
}

function renderOneNote(fillNote?) {
  return renderApp({
    async seed(repository) {
      const [noteId] = await createLabeledNotes(repository, ['Ridge']);
      await fillNote?.(repository, noteId);
    },
  });
}

describe('finding a note', () => {
  it('lists the newest note first', async () => {
    await renderThreeNotes();

    expect(listNoteTitles()).toEqual(['Creek', 'Col', 'Ridge']);
  });

  it('searches the chief complaint', async () => {
    await renderThreeNotes();

    await enterText(SEARCH_LABEL, ' ANKLE ');

    expect(listNoteTitles()).toEqual(['Col']);
  });

  it.each([
    ['Draft', ['Creek', 'Ridge']],
    ['Complete', ['Col']],
  ])('filters by the status %s', async (status, expectedTitles) => {
    await renderThreeNotes();

    await selectRadio(status);

    expect(listNoteTitles()).toEqual(expectedTitles);
  });

  it('offers to show all notes when search and status together match none', async () => {
    await renderThreeNotes();
    await selectRadio('Draft');
    await enterText(SEARCH_LABEL, 'ankle');
    expect(screen.getByText('No matching notes')).toBeVisible();

    await press('Show all notes');

    expect(listNoteTitles()).toHaveLength(3);
  });

  it('clears the search when a note is created, so that the note is listed', async () => {
    await renderThreeNotes();
    await enterText(SEARCH_LABEL, 'ridge');

    await press('New note');
    await press('Back');

    expect(getInput(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(listNoteTitles()).toEqual(['Patient 4', 'Creek', 'Col', 'Ridge']);
  });

  it('loads the next page at the end of the list', async () => {
    const noteCount = PAGE_SIZE + 2;
    await renderApp({ seed: (repository) => createBlankNotes(repository, noteCount) });

    await renderAllListRows();

    expect(listNoteTitles()).toEqual(
      Array.from({ length: noteCount }, (_, index) => `Patient ${noteCount - index}`),
    );
  });

  it('shows an edit whose save finishes after returning to the list', async () => {
    const app = await renderOneNote();
    await press(/^Ridge/);
    await openSection('Subjective');
    app.services.driver.setWriteDelay(500);
    await enterText('Chief complaint', 'Headache');

    await press('Back');
    await press('Back');
    await advanceTimers(500);

    expect(screen.getByText('Headache')).toBeVisible();
  });
});

describe('deleting a note', () => {
  function fireRowEvent(eventName, event?) {
    return runAndFlush(() => fireEvent(getButton(/^Ridge/), eventName, event));
  }

  function swipeRow(translationX) {
    return runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]),
    );
  }

  it.each([
    ['a long press', () => fireRowEvent('longPress')],
    ['a swipe', () => swipeRow(-100).then(() => press('Delete'))],
    [
      'the accessibility action',
      () => fireRowEvent('accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    ],
  ])('asks for confirmation after %s', async (_, requestDeletion) => {
    const { driver } = (await renderOneNote()).services;

    await requestDeletion();
    expect(screen.getByText(/Everything recorded for Ridge will be erased/)).toBeVisible();
    expect(driver.countRows('notes')).toBe(1);

    await press('Delete note');
    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('is offered to screen readers as an action of the row', async () => {
    await renderOneNote();

    expect(getButton(/^Ridge/)).toHaveProp('accessibilityActions', [
      { name: 'delete', label: 'Delete' },
    ]);
  });

  it('is not offered after a short swipe', async () => {
    await renderOneNote();

    await swipeRow(-25);

    expect(queryButton('Delete')).toBeNull();
  });

  it('keeps the note on Cancel', async () => {
    await renderOneNote();
    await fireRowEvent('longPress');

    await press('Cancel');

    expect(listNoteTitles()).toEqual(['Ridge']);
  });

  it('leaves the other notes', async () => {
    await renderThreeNotes();
    await fireRowEvent('longPress');

    await press('Delete note');

    expect(listNoteTitles()).toEqual(['Creek', 'Col']);
  });
});

describe('the times of a row', () => {
  it('advance each minute', async () => {
    const app = await renderOneNote(fillRequiredFields);

    await app.advanceMinutes(1);

    expect(screen.getByText('Today 14:00 · 1 min')).toBeVisible();
    expect(screen.getByText('Last vitals 1 min ago')).toBeVisible();
  });

  it('stop in the background and are current on return', async () => {
    const app = await renderOneNote();
    await setAppState('background');

    await app.advanceMinutes(75);
    expect(screen.getByText('Today 14:00 · 0 min')).toBeVisible();

    await setAppState('active');
    expect(screen.getByText('Today 14:00 · 1 h 15 min')).toBeVisible();
  });

  it('stop at completion', async () => {
    const app = await renderOneNote(fillAndCompleteNote);

    await app.advanceMinutes(30);

    expect(screen.getByText('Today 14:00 · 0 min')).toBeVisible();
  });

  it('name the offset of the note if the phone has another', async () => {
    const app = await renderOneNote();

    app.services.clock.setUtcOffsetMinutes(-480);
    await app.advanceMinutes(1);

    expect(screen.getByText('Today 14:00 UTC-07:00 · 1 min')).toBeVisible();
  });
});
