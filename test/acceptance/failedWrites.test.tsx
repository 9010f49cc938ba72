import { screen } from '@testing-library/react-native';

import { buildPendingVitalSet } from '../builders/entries';
import { seedInterventions, seedVitalSets } from '../builders/storedEntries';
import { fillRequiredFields } from '../builders/storedNote';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { blurInput, enterDigits, enterText, press, selectRadio } from '../support/actions';
import { listAnnouncements } from '../support/device';
import { openVitalSets } from '../support/flows';
import { renderNote } from '../support/renderApp';

const SAVE_FAILED = 'Could not save, try again';
const NOTHING_DELETED = /nothing was deleted/i;

async function seedTwoProblems(repository, noteId) {
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: { id: 'first', text: 'Sprain' },
  });
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: { id: 'second', text: 'Fracture' },
  });
}

/** `prepare` runs while writes succeed, and `write` while they fail. */
const WRITE_PATHS = [
  {
    name: 'text',
    page: 'subjective',
    prepare: () => enterText('Allergies', 'penicillin'),
    write: () => blurInput('Allergies'),
    expectedNote: { subjective: { allergies: 'penicillin' } },
  },
  {
    name: 'a choice',
    page: 'evacuation',
    write: () => selectRadio('Urgent'),
    expectedNote: { evacuation: { urgency: 'Urgent' } },
  },
  {
    name: 'an optional time',
    page: 'subjective',
    prepare: () => press('Onset, Not set'),
    write: () => press('Set time'),
    expectedNote: { subjective: { onsetAt: DEFAULT_NOW } },
  },
  {
    name: 'the incident time',
    page: 'details',
    prepare: () => press(/^Incident time/).then(() => enterDigits('1330')),
    write: () => press('Set time'),
    expectedNote: { details: { incidentAt: Date.parse('2027-01-10T13:30-07:00') } },
  },
  {
    name: 'the state of a region',
    page: 'exam',
    write: () => selectRadio('Neck: No findings'),
    expectedNote: { exam: { neck: { state: 'NoFindings' } } },
  },
  {
    name: 'marking the rest of the regions',
    page: 'exam',
    write: () => press('Mark rest no findings'),
    expectedNote: { exam: { skin: { state: 'NoFindings' } } },
  },
  {
    name: 'undoing the marked regions',
    page: 'exam',
    prepare: () => press('Mark rest no findings'),
    write: () => press('Undo'),
    expectedNote: { exam: { skin: { state: 'NotExamined' } } },
  },
  {
    name: 'a new problem',
    page: 'assessment',
    prepare: () => press('Add problem').then(() => enterText('Problem', 'Sprain')),
    write: () => press('Done'),
    expectedNote: { differentials: [{ text: 'Sprain' }] },
  },
  {
    name: 'moving a problem',
    page: 'assessment',
    seed: seedTwoProblems,
    prepare: () => press('2, Fracture'),
    write: () => press('Move up'),
    expectedNote: { differentials: [{ text: 'Fracture' }, { text: 'Sprain' }] },
  },
  {
    name: 'removing a problem',
    expectedMessage: NOTHING_DELETED,
    page: 'assessment',
    seed: seedTwoProblems,
    prepare: () => press('2, Fracture').then(() => press('Remove problem')),
    write: () => press('Remove problem'),
    expectedNote: { differentials: [{ text: 'Sprain' }] },
  },
  {
    name: 'a pending vital set',
    prepare: () => press('Add vitals'),
    write: () => enterDigits('96'),
    expectedNote: { vitalSets: [], pendingEntries: [{ typedText: { hr: '96' } }] },
  },
  {
    name: 'discarding a pending vital set',
    expectedMessage: NOTHING_DELETED,
    seed: (repository, noteId) =>
      repository.editNote(noteId, {
        type: 'savePendingEntry',
        pendingEntry: buildPendingVitalSet({ typedText: { hr: '96' } }),
      }),
    prepare: () => press('Resume'),
    write: () => press('Discard'),
    expectedNote: { pendingEntries: [] },
  },
  {
    name: 'a vital set',
    prepare: () => press('Add vitals'),
    write: () => enterDigits('96').then(() => press('Save set')),
    expectedNote: { vitalSets: [{ hr: 96 }], pendingEntries: [] },
  },
  {
    name: 'deleting a vital set',
    expectedMessage: NOTHING_DELETED,
    seed: seedVitalSets({ hr: 80 }),
    prepare: () => openVitalSets().then(() => press('Delete set')),
    write: () => press('Delete set'),
    expectedNote: { vitalSets: [] },
  },
  {
    name: 'an intervention',
    prepare: () => press('Intervention'),
    write: () => enterText('Description', 'Splint').then(() => press('Save')),
    expectedNote: { interventions: [{ description: 'Splint' }], pendingEntries: [] },
  },
  {
    name: 'deleting an intervention',
    expectedMessage: NOTHING_DELETED,
    page: 'plan',
    seed: seedInterventions({}),
    prepare: () => press(/^14:00, Splinted/).then(() => press('Delete intervention')),
    write: () => press('Delete intervention'),
    expectedNote: { interventions: [] },
  },
  {
    name: 'completion',
    seed: fillRequiredFields,
    write: () => press('Mark complete'),
    expectedNote: { status: 'Complete' },
  },
];

describe.each(WRITE_PATHS)('a failed write of $name', (path) => {
  const { page, seed, prepare, write, expectedNote, expectedMessage = SAVE_FAILED } = path;

  async function failWrite() {
    const app = await renderNote({ page, seed });
    await prepare?.();
    app.services.driver.injectFailure('write');
    await write();
    return app;
  }

  it('is reported', async () => {
    await failWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('is stored by Retry', async () => {
    const app = await failWrite();
    app.services.driver.clearFailures();

    await press('Retry');

    expect(await app.readNote()).toMatchObject(expectedNote);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it.each([
  { name: 'a new note', prepare: () => press('Back'), button: 'New note', expectedCount: 2 },
  { name: 'another patient', button: 'Another patient, same incident', expectedCount: 2 },
  {
    name: 'deleting a note',
    prepare: () => press('Delete'),
    button: 'Delete note',
    expectedCount: 0,
  },
])('Retry performs $name after it failed', async ({ prepare, button, expectedCount }) => {
  const { driver } = (await renderNote()).services;
  await prepare?.();
  driver.injectFailure('write');
  await press(button);
  driver.clearFailures();

  await press('Retry');

  expect(driver.countRows('notes')).toBe(expectedCount);
});

it('announces the failure', async () => {
  const app = await renderNote({ page: 'evacuation' });
  app.services.driver.injectFailure('write');

  await selectRadio('Urgent');

  expect(listAnnouncements()).toContain(SAVE_FAILED);
});

it('names full storage as the cause', async () => {
  const app = await renderNote({ page: 'subjective' });
  const database = app.services.driver.getDatabase();
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);

  // At 3 bytes a character, the text cannot fit in a page that is already allocated.
  await enterText('Notes', '痛'.repeat(2000));
  await blurInput('Notes');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save, try again.*full/);
});
