import { screen } from '@testing-library/react-native';

import { createMarkedNote } from '../note/handoff/markedNote';
import { renderNote } from '../support/renderApp';

it.each([
  ['details', 'Details'],
  ['subjective', 'Subjective'],
  ['vitals', 'Vitals'],
  ['exam', 'Physical exam'],
  ['assessment', 'Assessment'],
  ['plan', 'Plan'],
  ['evacuation', 'Evacuation'],
  ['handoff', 'Handoff'],
  ['scene', 'Scene report'],
])('renders the %s screen of a note that has every value', async (page, expectedTitle) => {
  const { edits } = createMarkedNote();

  await renderNote({
    page,
    seedDatabase: (repository, noteId) => repository.editNote(noteId, ...edits),
  });

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
});
