import { screen } from '@testing-library/react-native';

import { TEXT_SAVE_DELAY_MS } from '../../../src/stores/noteWriter';
import { enterText, getButton, getInput, pressControl, queryButton } from '../../support/actions';
import { listReachableSheets } from '../../support/flows';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

async function renderAssessment(...texts) {
  const app = await renderNote({
    page: 'assessment',
    async seedDatabase(repository, noteId) {
      for (const text of texts)
        await repository.editNote(noteId, {
          type: 'saveDifferential',
          differential: { id: text, text },
        });
    },
  });
  const readTexts = async () => (await app.readNote()).differentials.map(({ text }) => text);
  return { ...app, readTexts };
}

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Problem ${index + 1}`);

it.each(['Done', 'Close'])('appends a problem on %s', async (buttonLabel) => {
  const { readTexts } = await renderAssessment('Sprain');
  await pressControl('Add problem');
  await enterText('Problem', 'Fracture');

  await pressControl(buttonLabel);

  expect(getButton('2, Fracture')).toBeVisible();
  expect(await readTexts()).toEqual(['Sprain', 'Fracture']);
});

it('edits a problem at its position', async () => {
  const { readTexts } = await renderAssessment('Sprain', 'Fracture');
  await pressControl('1, Sprain');

  await enterText('Problem', 'Ankle sprain');
  await pressControl('Done');

  expect(await readTexts()).toEqual(['Ankle sprain', 'Fracture']);
});

describe('reordering', () => {
  it.each([
    ['Move up', ['Fracture', 'Sprain', 'Cold']],
    ['Move down', ['Sprain', 'Cold', 'Fracture']],
  ])('moves a problem by one position on %s', async (buttonLabel, expectedTexts) => {
    const { readTexts } = await renderAssessment('Sprain', 'Fracture', 'Cold');
    await pressControl('2, Fracture');

    await pressControl(buttonLabel);

    expect(await readTexts()).toEqual(expectedTexts);
  });

  it.each([
    ['Move up', '1, Sprain'],
    ['Move down', '2, Fracture'],
  ])('disables %s for "%s"', async (buttonLabel, rowName) => {
    await renderAssessment('Sprain', 'Fracture');

    await pressControl(rowName);

    expect(getButton(buttonLabel)).toBeDisabled();
  });
});

describe('Remove problem', () => {
  it('removes nothing before the confirmation', async () => {
    const { readTexts } = await renderAssessment('Sprain');
    await pressControl('1, Sprain');

    await pressControl('Remove problem');

    expect(screen.getByText('Remove this problem?')).toBeVisible();
    expect(await readTexts()).toEqual(['Sprain']);
  });

  it('removes a problem whose text is not saved yet', async () => {
    const { readTexts } = await renderAssessment('Sprain', 'Fracture');
    await pressControl('1, Sprain');
    await enterText('Problem', 'Ankle sprain');

    await pressControl('Remove problem');
    await pressControl('Remove problem');

    expect(await readTexts()).toEqual(['Fracture']);
  });
});

describe('a problem whose text is cleared', () => {
  async function clearFirstProblem() {
    const app = await renderAssessment('Sprain', 'Fracture');
    await pressControl('1, Sprain');
    for (const text of ['Spr', 'S', ' ']) await enterText('Problem', text);
    return app;
  }

  it.each(['Done', 'Close'])('is removed after %s and one confirmation', async (buttonLabel) => {
    const { readTexts } = await clearFirstProblem();

    await pressControl(buttonLabel);
    await pressControl('Remove problem');

    expect(getButton('1, Fracture')).toBeVisible();
    expect(await readTexts()).toEqual(['Fracture']);
  });

  it('has its text again when the removal is canceled', async () => {
    const { readTexts } = await clearFirstProblem();
    await pressControl('Done');

    await pressControl('Cancel');
    await advanceTimers(TEXT_SAVE_DELAY_MS);

    expect(getInput('Problem')).toHaveDisplayValue('Sprain');
    expect(await readTexts()).toEqual(['Sprain', 'Fracture']);
  });

  it('has its text and number after a force-quit', async () => {
    const app = await clearFirstProblem();
    await advanceTimers(TEXT_SAVE_DELAY_MS);

    await app.relaunch(`${app.notePath}/assessment`);

    expect(getButton('1, Sprain')).toBeVisible();
  });
});

describe('a new problem that is left blank', () => {
  it.each(['Done', 'Close'])('is not stored on %s', async (buttonLabel) => {
    const { readTexts } = await renderAssessment();
    await pressControl('Add problem');
    await enterText('Problem', 'S');
    await enterText('Problem', '');

    await pressControl(buttonLabel);

    expect(screen.getByText('No problems listed yet.')).toBeVisible();
    expect(await readTexts()).toEqual([]);
  });

  it('does not keep its sheet open when writes fail', async () => {
    const { services } = await renderAssessment();
    services.driver.injectFailure('write');
    await pressControl('Add problem');
    await enterText('Problem', ' ');

    await pressControl('Done');

    expect(listReachableSheets()).toEqual([]);
  });
});

describe('a stored blank problem', () => {
  it('has no row and no number', async () => {
    await renderAssessment('Sprain', ' ', 'Fracture');

    expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(2);
    expect(getButton('2, Fracture')).toBeVisible();
  });

  it('is skipped by a move', async () => {
    await renderAssessment('Sprain', ' ', 'Fracture');
    await pressControl('2, Fracture');

    await pressControl('Move up');

    expect(screen.getByText('Number 1 of 2')).toBeVisible();
  });

  it('does not count toward the limit', async () => {
    const { readTexts } = await renderAssessment(' ', ...createTexts(99));

    await pressControl('Add problem');
    await enterText('Problem', 'Cold');
    await pressControl('Done');

    expect(await readTexts()).toEqual([...createTexts(99), 'Cold']);
  });
});

it('states the limit instead of offering a 101st problem', async () => {
  await renderAssessment(...createTexts(100));

  expect(screen.getByText('The limit is 100 problems. Remove one to add another.')).toBeVisible();
  expect(queryButton('Add problem')).toBeNull();
});
