import { screen } from '@testing-library/react-native';

import { enterText, getButton, press } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

async function renderAssessment(...texts) {
  const { readNote } = await renderNote({
    page: 'assessment',
    async seed(repository, noteId) {
      for (const text of texts)
        await repository.editNote(noteId, {
          type: 'saveDifferential',
          differential: { id: text, text },
        });
    },
  });
  return { readTexts: async () => (await readNote()).differentials.map(({ text }) => text) };
}

it.each(['Done', 'Close'])('appends a problem on %s', async (buttonLabel) => {
  const { readTexts } = await renderAssessment('Sprain');
  await press('Add problem');
  await enterText('Problem', 'Fracture');

  await press(buttonLabel);

  expect(getButton('2, Fracture')).toBeVisible();
  expect(await readTexts()).toEqual(['Sprain', 'Fracture']);
});

it('edits a problem at its position', async () => {
  const { readTexts } = await renderAssessment('Sprain', 'Fracture');
  await press('1, Sprain');

  await enterText('Problem', 'Ankle sprain');
  await press('Done');

  expect(await readTexts()).toEqual(['Ankle sprain', 'Fracture']);
});

it.each([
  ['Move up', ['Fracture', 'Sprain', 'Cold']],
  ['Move down', ['Sprain', 'Cold', 'Fracture']],
])('reorders on %s, and disables it at the end of the list', async (buttonLabel, expectedTexts) => {
  const { readTexts } = await renderAssessment('Sprain', 'Fracture', 'Cold');
  await press('2, Fracture');

  await press(buttonLabel);

  expect(await readTexts()).toEqual(expectedTexts);
  expect(getButton(buttonLabel)).toBeDisabled();
});

it('removes a problem after confirmation, with text that was still unsaved', async () => {
  const { readTexts } = await renderAssessment('Sprain', 'Fracture');
  await press('1, Sprain');
  await enterText('Problem', 'Ankle sprain');

  await press('Remove problem');
  expect(screen.getByText('Remove this problem?')).toBeVisible();
  await press('Remove problem');

  expect(getButton('1, Fracture')).toBeVisible();
  expect(await readTexts()).toEqual(['Fracture']);
});

it.each(['Done', 'Close'])('adds nothing on %s without text', async (buttonLabel) => {
  const { readTexts } = await renderAssessment();
  await press('Add problem');

  await press(buttonLabel);

  expect(screen.getByText('No problems listed yet.')).toBeVisible();
  expect(await readTexts()).toEqual([]);
});

it('removes a problem whose text is erased', async () => {
  const { readTexts } = await renderAssessment('Sprain');
  await press('1, Sprain');

  await enterText('Problem', ' ');
  await press('Done');

  expect(await readTexts()).toEqual([]);
});
