import { screen } from '@testing-library/react-native';

import { fillAndCompleteNote } from '../builders/completedNote';
import { fillRequiredFields } from '../builders/storedNote';
import { enterText, getButton, pressControl } from '../support/actions';
import { setAppState } from '../support/device';
import { listNoteTitles, openSection } from '../support/flows';
import { renderNotesWithFields, renderOneNote } from './renderNoteList';

describe('the patient of a row', () => {
  it('is told apart by number from another with the same label', async () => {
    await renderNotesWithFields({ patientLabel: 'Hiker' }, { patientLabel: 'Hiker' });

    expect(getButton(/^Hiker · Pt 1/)).toHaveTextContent(/Pt 1/);
    expect(getButton(/^Hiker · Pt 2/)).toHaveTextContent(/Pt 2/);
  });

  it('has a right-to-left label isolated from the age', async () => {
    await renderNotesWithFields({ patientLabel: 'דנה', age: { value: 34, unit: 'years' } });

    expect(screen.getByText('\u2068דנה\u2069, 34 y')).toBeVisible();
  });
});

describe('a Draft row', () => {
  it('shows the outcome before the urgency', async () => {
    await renderNotesWithFields({ urgency: 'Emergent', outcome: 'HandedOver' });

    expect(getButton(/Handed over, Emergent/)).toHaveTextContent(/Handed overEmergent/);
  });

  it('names the field of the urgency None', async () => {
    await renderNotesWithFields({ urgency: 'None' });

    expect(screen.getByText('Urgency: None')).toBeVisible();
  });

  it('says that there are no vitals', async () => {
    await renderOneNote();

    expect(screen.getByText('No vitals yet')).toBeVisible();
  });

  it('shows the time since the last vitals', async () => {
    const app = await renderOneNote(fillRequiredFields);

    await app.advanceMinutes(6);

    expect(getButton(/Last vitals 6 min ago/)).toHaveTextContent(/6 min ago/);
  });
});

describe('the start and elapsed time', () => {
  it('advance each minute', async () => {
    const app = await renderOneNote();

    await app.advanceMinutes(1);

    expect(screen.getByText('Today 14:00 · 1 min')).toBeVisible();
  });

  it('are current on return from the background', async () => {
    const app = await renderOneNote();
    await setAppState('background');
    await app.advanceMinutes(75);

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

describe('after the clock is set back', () => {
  function renderFutureNote() {
    return renderOneNote(async (repository, noteId, { clock }) => {
      await fillRequiredFields(repository, noteId);
      clock.advanceMinutes(-30);
    });
  }

  it('the elapsed time is not negative', async () => {
    await renderFutureNote();

    expect(screen.getByText('Today 14:00 · 0 min')).toBeVisible();
  });

  it('future vitals are not "just now"', async () => {
    await renderFutureNote();

    expect(screen.getByText('30 min ahead of the clock')).toBeVisible();
  });
});

describe('a note with a malformed age', () => {
  async function renderMalformedAge() {
    const app = await renderNotesWithFields({ patientLabel: 'Ridge' }, { patientLabel: 'Col' });
    app.services.driver.getDatabase().exec(`UPDATE notes SET age = '{' WHERE patient_number = 1`);
    await app.relaunch();
  }

  it('is listed with the others', async () => {
    await renderMalformedAge();

    expect(listNoteTitles()).toEqual(['Col · Pt 2', 'Ridge · Pt 1']);
  });

  it('is the only row that is marked', async () => {
    await renderMalformedAge();

    expect(getButton(/A value could not be read/)).toHaveTextContent(/^Ridge.*could not be read$/);
  });
});

it('marks a note that has an unsaved change', async () => {
  const app = await renderOneNote();
  await pressControl(/^Ridge/);
  await openSection('Subjective');
  app.services.driver.injectFailure('write');
  await enterText('Allergies', 'Latex');

  await pressControl('Back');
  await pressControl('Back');

  expect(getButton(/^Ridge/)).toHaveTextContent(/A change is not saved/);
});
