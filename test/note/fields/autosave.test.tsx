import { screen } from '@testing-library/react-native';

import { fillAndCompleteNote } from '../../builders/completedNote';
import { fillRequiredFields } from '../../builders/storedNote';
import { blurInput, enterText, getInput, pressControl } from '../../support/actions';
import { listAnnouncements, setAppState } from '../../support/device';
import { openHandoff, openSection, shareHandoff } from '../../support/flows';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

describe('typed text', () => {
  it.each([
    ['on blur', () => blurInput('Allergies')],
    ['within 500 ms', () => advanceTimers(500)],
    ['on Back', () => pressControl('Back')],
    ['on opening the next section', () => pressControl('Next: Vitals')],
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
    const app = await renderNote({ page: 'subjective', seedDatabase: fillAndCompleteNote });

    await enterText('Allergies', 'p');
    await enterText('Allergies', '');
    await blurInput('Allergies');

    expect((await app.readNote()).amendments).toEqual([]);
  });

  it('makes one amendment for each edit session in a field of a Complete note', async () => {
    const app = await renderNote({ page: 'subjective', seedDatabase: fillAndCompleteNote });

    for (const sessionTexts of [
      ['Be', 'Bees'],
      ['Bees, n', 'Bees, nuts'],
    ]) {
      for (const text of sessionTexts) {
        await enterText('Allergies', text);
        await advanceTimers(500);
      }
      await blurInput('Allergies');
    }

    expect((await app.readNote()).amendments).toMatchObject([
      { before: null, after: { value: 'Bees' } },
      { before: { value: 'Bees' }, after: { value: 'Bees, nuts' } },
    ]);
  });

  it('loses at most the last 500 ms of continuous typing in a force-quit', async () => {
    const app = await renderNote({ page: 'subjective' });
    for (let length = 1; length <= 20; length++) {
      await enterText('Notes', 'a'.repeat(length));
      await advanceTimers(250);
    }

    await app.relaunch();

    expect((await app.readNote()).subjective.notes.length).toBeGreaterThanOrEqual(19);
  });
});

describe('text whose save failed', () => {
  /** Ends on the overview. Writes fail until the test clears the failure. */
  async function exitAfterFailedAllergyWrite() {
    const app = await renderNote({ seedDatabase: fillRequiredFields });
    await openSection('Subjective');
    app.services.driver.injectFailure('write');
    await enterText('Allergies', 'penicillin');
    await pressControl('Back');
    return app;
  }

  it('is still in its field after leaving the note and returning', async () => {
    await exitAfterFailedAllergyWrite();

    await pressControl('Back');
    await pressControl(/^Patient 1/);
    await openSection('Subjective');

    expect(getInput('Allergies')).toHaveDisplayValue('penicillin');
  });

  it.each([
    ['the next section', () => openSection('Plan')],
    ['a sheet', () => pressControl('Add vitals')],
    ['the notes list', () => pressControl('Back')],
    ['Settings', () => pressControl('Back').then(() => pressControl('Settings'))],
  ])('has one pinned notice on %s', async (_name, navigate) => {
    await exitAfterFailedAllergyWrite();

    await navigate();

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
  });

  it('is saved with the next write once storage has recovered', async () => {
    const app = await exitAfterFailedAllergyWrite();
    await openSection('Evacuation');
    app.services.driver.clearFailures();

    await pressControl('Urgent', 'radio');

    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
  });

  it('is saved by Retry on the overview', async () => {
    const app = await exitAfterFailedAllergyWrite();
    app.services.driver.clearFailures();

    await pressControl('Retry');

    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is in the shared text, which says that it is not saved', async () => {
    const app = await exitAfterFailedAllergyWrite();

    await openHandoff();

    expect(await shareHandoff(app)).toMatch(/not saved on the phone.*Allergies: penicillin/s);
  });

  it('is saved before the note is completed', async () => {
    const app = await exitAfterFailedAllergyWrite();
    app.services.driver.clearFailures();

    await pressControl('Mark complete');

    expect(await app.readNote()).toMatchObject({
      status: 'Complete',
      amendments: [],
      subjective: { allergies: 'penicillin' },
    });
  });

  it('is saved before the handoff is shared', async () => {
    const app = await exitAfterFailedAllergyWrite();
    await openHandoff();
    app.services.driver.clearFailures();

    const text = await shareHandoff(app);

    expect(text).toContain('Allergies: penicillin');
    expect(text).not.toContain('not saved');
  });
});
