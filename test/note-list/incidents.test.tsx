import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/stores/noteListStore';
import { fillAndCompleteNote } from '../builders/completedNote';
import { addIncidentPatient } from '../builders/incident';
import { createBlankNotes } from '../builders/labeledNotes';
import {
  enterText,
  pressControl,
  queryButton,
  renderAllListRows,
  selectRadio,
} from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderOneNote, SEARCH_LABEL } from './renderNoteList';

/** "Ridge" is Complete and "Col" is a Draft. `unrelatedCount` notes were started between them. */
function renderIncident(unrelatedCount = 0) {
  return renderOneNote(async (repository, noteId) => {
    await repository.editNote(noteId, {
      type: 'setFields',
      patch: { locationText: 'North gully' },
    });
    await fillAndCompleteNote(repository, noteId);
    await createBlankNotes(repository, unrelatedCount);
    await addIncidentPatient(repository, noteId, { patientLabel: 'Col' });
  });
}

it('heads an incident once, with its patient count and location', async () => {
  await renderIncident();

  expect(screen.getByText('2 patients, same incident')).toBeVisible();
  expect(screen.getByText('North gully')).toBeVisible();
});

it('lists the patients of an incident together, above a note started between them', async () => {
  await renderIncident(1);

  expect(listNoteTitles()).toEqual(['Col · Pt 3', 'Ridge · Pt 1', 'Patient 2']);
});

it('opens the scene report', async () => {
  const app = await renderIncident();

  await pressControl('Scene report');

  expect(app.getPathname()).toMatch(/^\/note\/.+\/scene$/);
});

it.each([
  ['a search', () => enterText(SEARCH_LABEL, 'ridge')],
  ['the status filter', () => selectRadio('Complete')],
])('says how many patients %s leaves', async (_, applyFilter) => {
  await renderIncident();

  await applyFilter();

  expect(listNoteTitles()).toEqual(['Ridge · Pt 1']);
  expect(screen.getByText('1 of 2 patients, same incident')).toBeVisible();
});

it('includes a patient from a page that is not loaded', async () => {
  await renderIncident(PAGE_SIZE);

  expect(listNoteTitles()[1]).toBe('Ridge · Pt 1');
});

it('lists that patient once after its page is loaded', async () => {
  await renderIncident(PAGE_SIZE);

  await renderAllListRows();

  expect(listNoteTitles()).toHaveLength(PAGE_SIZE + 2);
});

it('has no incident card for the last remaining patient', async () => {
  await renderOneNote(async (repository, noteId) =>
    repository.deleteNote(await addIncidentPatient(repository, noteId)),
  );

  expect(queryButton('Scene report')).toBeNull();
});
