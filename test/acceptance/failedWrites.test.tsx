import { screen } from '@testing-library/react-native';

import { buildPendingVitalSet } from '../builders/entries';
import { seedInterventions, seedVitalSets } from '../builders/storedEntries';
import { fillRequiredFields } from '../builders/storedNote';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { blurInput, enterDigits, enterText, pressControl, selectRadio } from '../support/actions';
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
    prepare: () => pressControl('Onset, Not set'),
    write: () => pressControl('Set time'),
    expectedNote: { subjective: { onsetAt: DEFAULT_NOW } },
  },
  {
    name: 'the incident time',
    page: 'details',
    prepare: () => pressControl(/^Incident time/).then(() => enterDigits('1330')),
    write: () => pressControl('Set time'),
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
    write: () => pressControl('Mark rest no findings'),
    expectedNote: { exam: { skin: { state: 'NoFindings' } } },
  },
  {
    name: 'undoing the marked regions',
    page: 'exam',
    prepare: () => pressControl('Mark rest no findings'),
    write: () => pressControl('Undo'),
    expectedNote: { exam: { skin: { state: 'NotExamined' } } },
  },
  {
    name: 'a new problem',
    page: 'assessment',
    prepare: () => pressControl('Add problem').then(() => enterText('Problem', 'Sprain')),
    write: () => pressControl('Done'),
    expectedNote: { differentials: [{ text: 'Sprain' }] },
  },
  {
    name: 'moving a problem',
    page: 'assessment',
    seedDatabase: seedTwoProblems,
    prepare: () => pressControl('2, Fracture'),
    write: () => pressControl('Move up'),
    expectedNote: { differentials: [{ text: 'Fracture' }, { text: 'Sprain' }] },
  },
  {
    name: 'removing a problem',
    expectedMessage: NOTHING_DELETED,
    page: 'assessment',
    seedDatabase: seedTwoProblems,
    prepare: () => pressControl('2, Fracture').then(() => pressControl('Remove problem')),
    write: () => pressControl('Remove problem'),
    expectedNote: { differentials: [{ text: 'Sprain' }] },
  },
  {
    name: 'a pending vital set',
    prepare: () => pressControl('Add vitals'),
    write: () => enterDigits('96'),
    expectedNote: { vitalSets: [], pendingEntries: [{ typedText: { hr: '96' } }] },
  },
  {
    name: 'discarding a pending vital set',
    expectedMessage: NOTHING_DELETED,
    seedDatabase: (repository, noteId) =>
      repository.editNote(noteId, {
        type: 'savePendingEntry',
        pendingEntry: buildPendingVitalSet({ typedText: { hr: '96' } }),
      }),
    prepare: () => pressControl('Resume'),
    write: () => pressControl('Discard'),
    expectedNote: { pendingEntries: [] },
  },
  {
    name: 'a vital set',
    prepare: () => pressControl('Add vitals'),
    write: () => enterDigits('96').then(() => pressControl('Save set')),
    expectedNote: { vitalSets: [{ hr: 96 }], pendingEntries: [] },
  },
  {
    name: 'deleting a vital set',
    expectedMessage: NOTHING_DELETED,
    seedDatabase: seedVitalSets({ hr: 80 }),
    prepare: () => openVitalSets().then(() => pressControl('Delete set')),
    write: () => pressControl('Delete set'),
    expectedNote: { vitalSets: [] },
  },
  {
    name: 'an intervention',
    prepare: () => pressControl('Intervention'),
    write: () => enterText('Description', 'Splint').then(() => pressControl('Save')),
    expectedNote: { interventions: [{ description: 'Splint' }], pendingEntries: [] },
  },
  {
    name: 'deleting an intervention',
    expectedMessage: NOTHING_DELETED,
    page: 'plan',
    seedDatabase: seedInterventions({}),
    prepare: () => pressControl(/^14:00, Splinted/).then(() => pressControl('Delete intervention')),
    write: () => pressControl('Delete intervention'),
    expectedNote: { interventions: [] },
  },
  {
    name: 'completion',
    seedDatabase: fillRequiredFields,
    write: () => pressControl('Mark complete'),
    expectedNote: { status: 'Complete' },
  },
];

describe.each(WRITE_PATHS)('a failed write of $name', (path) => {
  const { page, seedDatabase, prepare, write, expectedNote, expectedMessage = SAVE_FAILED } = path;

  async function failWrite() {
    const app = await renderNote({ page, seedDatabase });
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

    await pressControl('Retry');

    expect(await app.readNote()).toMatchObject(expectedNote);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it.each([
  { name: 'a new note', prepare: () => pressControl('Back'), button: 'New note', expectedCount: 2 },
  { name: 'another patient', button: 'Another patient, same incident', expectedCount: 2 },
  {
    name: 'deleting a note',
    prepare: () => pressControl('Delete'),
    button: 'Delete note',
    expectedCount: 0,
  },
])('Retry performs $name after it failed', async ({ prepare, button, expectedCount }) => {
  const { driver } = (await renderNote()).services;
  await prepare?.();
  driver.injectFailure('write');
  await pressControl(button);
  driver.clearFailures();

  await pressControl('Retry');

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
