import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton, pressControl, queryButton } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { advanceTimers, runAndFlush } from '../support/time';
import { renderNotesWithFields, renderOneNote, renderThreeNotes } from './renderNoteList';

function longPressRow(name = /^Ridge/) {
  return runAndFlush(() => fireEvent(getButton(name), 'longPress'));
}

function performDeleteAction() {
  const event = { nativeEvent: { actionName: 'delete' } };
  return runAndFlush(() => fireEvent(getButton(/^Ridge/), 'accessibilityAction', event));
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

describe('the confirmation', () => {
  it.each([
    ['a long press', () => longPressRow()],
    ['a swipe and Delete', () => swipeRow(-100).then(() => pressControl('Delete'))],
    ['the accessibility action', performDeleteAction],
  ])('precedes the deletion after %s', async (_, requestDeletion) => {
    const { driver } = (await renderOneNote()).services;

    await requestDeletion();

    expect(screen.getByText('Delete this note?')).toBeVisible();
    expect(driver.countRows('notes')).toBe(1);
  });

  it('tells two notes with the same label apart', async () => {
    await renderNotesWithFields({ patientLabel: 'Hiker' }, { patientLabel: 'Hiker' });

    await longPressRow(/^Hiker · Pt 2/);

    expect(screen.getByText(/^Everything recorded for Hiker · Pt 2 will/)).toBeVisible();
  });

  it('keeps the note on Cancel', async () => {
    await renderOneNote();
    await longPressRow();

    await pressControl('Cancel');

    expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  });
});

it('offers Delete to screen readers as an action of the row', async () => {
  await renderOneNote();

  expect(getButton(/^Ridge/)).toHaveProp('accessibilityActions', [
    { name: 'delete', label: 'Delete' },
  ]);
});

it('does not offer Delete after a short swipe', async () => {
  await renderOneNote();

  await swipeRow(-25);

  expect(queryButton('Delete')).toBeNull();
});

it('deletes only the chosen note', async () => {
  await renderThreeNotes();
  await longPressRow();

  await pressControl('Delete note');

  expect(listNoteTitles()).toEqual(['Creek · Pt 3', 'Col · Pt 2']);
});

it('shows the empty state after the last note is deleted', async () => {
  await renderOneNote();
  await longPressRow();

  await pressControl('Delete note');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

it('says that nothing was deleted after a failure', async () => {
  const { driver } = (await renderOneNote()).services;
  await longPressRow();
  driver.injectFailure('write');

  await pressControl('Delete note');

  expect(screen.getByText('Could not delete. Nothing was deleted.')).toBeVisible();
});

it('does not leave the confirmation during a slow deletion', async () => {
  const { driver } = (await renderThreeNotes()).services;
  await longPressRow();
  driver.setWriteDelay(800);

  await pressControl('Delete note');
  await pressControl('Cancel');
  await advanceTimers(400);

  expect(screen.getByText('Delete this note?')).toBeVisible();
});
