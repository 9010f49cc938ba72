import { screen } from '@testing-library/react-native';

import { fillAndCompleteNote } from '../../builders/completedNote';
import { blurInput, enterText, pressControl, renderAllListRows } from '../../support/actions';
import { openHandoff } from '../../support/flows';
import { renderNote } from '../../support/renderApp';

const NOT_SAVED = 'Includes a change that is not saved on the phone.';

async function enterAllergyAndOpenHandoff() {
  await enterText('Allergies', 'Sulfa');
  await blurInput('Allergies');
  await openHandoff();
}

describe('after a save fails', () => {
  async function renderWithFailedSave() {
    const app = await renderNote({ page: 'subjective' });
    app.services.driver.injectFailure('write');
    await enterAllergyAndOpenHandoff();
    return app;
  }

  it('shows the value, and that it is not saved', async () => {
    await renderWithFailedSave();
    await renderAllListRows();

    expect(screen.getByText('Sulfa')).toBeVisible();
    expect(screen.getByText(NOT_SAVED)).toBeVisible();
  });

  it('shares the value, and that it is not saved', async () => {
    const { services } = await renderWithFailedSave();

    await pressControl('Share as text');

    expect(services.share.messages[0].split('\n')).toEqual(
      expect.arrayContaining([NOT_SAVED, 'Allergies: Sulfa']),
    );
  });

  it('shares no notice if the save succeeds before sharing', async () => {
    const { services } = await renderWithFailedSave();
    services.driver.clearFailures();

    await pressControl('Share as text');

    expect(services.share.messages[0]).not.toContain(NOT_SAVED);
  });
});

it('states an edit after completion on the Timeline tab', async () => {
  await renderNote({ page: 'subjective', seedDatabase: fillAndCompleteNote });
  await enterAllergyAndOpenHandoff();

  await pressControl('Timeline', 'tab');

  expect(screen.getByText(/^Edited after completion/)).toBeVisible();
});
