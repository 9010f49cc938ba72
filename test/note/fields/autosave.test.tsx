import { screen } from '@testing-library/react-native';

import { TEXT_DEBOUNCE_DELAY_MS } from '../../../src/note/fields/useAutosave';
import { fillAndCompleteNote } from '../../builders/completedNote';
import { fillRequiredFields } from '../../builders/storedNote';
import { blurInput, enterText, getButton, getInput, press } from '../../support/actions';
import { listAnnouncements, setAppState } from '../../support/device';
import { openSection, shareHandoff } from '../../support/flows';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

describe('typed text', () => {
  it.each([
    ['on blur', () => blurInput('Allergies')],
    ['after typing stops', () => advanceTimers(TEXT_DEBOUNCE_DELAY_MS)],
    ['on Back', () => press('Back')],
    ['on opening the next section', () => press('Next: Vitals')],
    ['when the app enters the background', () => setAppState('background')],
    ['when the app switcher opens', () => setAppState('inactive')],
  ])('is saved %s', async (_, triggerSave) => {
    const app = await renderNote({ page: 'subjective' });
    await enterText('Allergies', 'penicillin');
    expect((await app.readNote()).subjective.allergies).toBe('');

    await triggerSave();

    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
  });

  it('is announced when it reaches its limit', async () => {
    await renderNote({ page: 'subjective' });

    await enterText('Chief complaint', 'a'.repeat(200));

    expect(screen.getByText('Limit reached 200/200')).toBeVisible();
    expect(listAnnouncements()).toContain('Limit reached');
  });

  it('does not mark a Complete note as edited if it is typed and then reverted', async () => {
    const app = await renderNote({ page: 'subjective', seed: fillAndCompleteNote });

    await enterText('Allergies', 'p');
    await enterText('Allergies', '');
    await blurInput('Allergies');

    expect((await app.readNote()).isEditedAfterCompletion).toBe(false);
  });
});

describe('text whose save failed', () => {
  /** Ends on the overview. Writes fail until the test clears the failure. */
  async function leaveFailedAllergies() {
    const app = await renderNote({ seed: fillRequiredFields });
    await openSection('Subjective');
    app.services.driver.injectFailure('write');
    await enterText('Allergies', 'penicillin');
    await press('Back');
    return app;
  }

  it('is still in its field, with the error, after leaving the note and returning', async () => {
    await leaveFailedAllergies();

    await press('Back');
    await press(/^Patient 1/);
    await openSection('Subjective');

    expect(getInput('Allergies')).toHaveDisplayValue('penicillin');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
  });

  it('is saved by Retry on the overview', async () => {
    const app = await leaveFailedAllergies();
    app.services.driver.clearFailures();

    await press('Retry');

    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is flagged on its row of the notes list', async () => {
    await leaveFailedAllergies();

    await press('Back');

    expect(getButton(/^Patient 1.*A change is not saved$/)).toBeVisible();
  });

  it('is named by Mark complete', async () => {
    await leaveFailedAllergies();

    await press('Mark complete');

    expect(screen.getByText('A change could not be saved and is not included.')).toBeVisible();
  });

  it('is named in the shared text', async () => {
    const app = await leaveFailedAllergies();

    await press('Handoff summary');

    expect(await shareHandoff(app)).toContain('A change could not be saved and is not included.');
  });

  it('is saved before the note is completed', async () => {
    const app = await leaveFailedAllergies();
    app.services.driver.clearFailures();

    await press('Mark complete');

    expect(await app.readNote()).toMatchObject({
      status: 'Complete',
      isEditedAfterCompletion: false,
      subjective: { allergies: 'penicillin' },
    });
  });

  it('is saved before the handoff is shared', async () => {
    const app = await leaveFailedAllergies();
    await press('Handoff summary');
    app.services.driver.clearFailures();

    const text = await shareHandoff(app);

    expect(text).toContain('Allergies: penicillin');
    expect(text).not.toContain('could not be saved');
  });
});
