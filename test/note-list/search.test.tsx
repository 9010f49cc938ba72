import { enterText } from '../support/actions';
import { listNoteTitles } from '../support/flows';
import { renderNotesWithFields, SEARCH_LABEL } from './renderNoteList';

it.each([
  ['words in another order', 'ankle pain', 'Ridge · Pt 1'],
  ['a label without its apostrophe', 'oneil', 'O’Neil · Pt 2'],
  ['the number of a labeled patient', 'Pt 2', 'O’Neil · Pt 2'],
  ['another case, with surrounding spaces', ' RIDGE ', 'Ridge · Pt 1'],
])('search finds %s', async (_, searchText, expectedTitle) => {
  await renderNotesWithFields(
    { patientLabel: 'Ridge', chiefComplaint: 'Pain in left ankle' },
    { patientLabel: 'O’Neil', chiefComplaint: 'Chest pain' },
  );

  await enterText(SEARCH_LABEL, searchText);

  expect(listNoteTitles()).toEqual([expectedTitle]);
});
