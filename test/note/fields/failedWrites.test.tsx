import { screen } from '@testing-library/react-native';

import { buildPendingVitalSet } from '../../builders/entries';
import { seedInterventions, seedVitalSets } from '../../builders/storedEntries';
import { fillRequiredFields } from '../../builders/storedNote';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { blurInput, enterDigits, enterText, press, selectRadio } from '../../support/actions';
import { listAnnouncements } from '../../support/device';
import { openVitalSets } from '../../support/flows';
import { renderNote } from '../../support/renderApp';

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
    page: 'plan',
    seed: seedInterventions({}),
    prepare: () => press('Edit intervention').then(() => press('Delete intervention')),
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

it.each(WRITE_PATHS)(
  'reports a failed write of $name, and Retry stores it',
  async ({ page, seed, prepare, write, expectedNote }) => {
    const app = await renderNote({ page, seed });
    await prepare?.();
    const originalNote = await app.readNote();
    app.services.driver.injectFailure('write');

    await write();
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
    expect(listAnnouncements()).toContain('Could not save, try again');
    expect(await app.readNote()).toEqual(originalNote);

    app.services.driver.clearFailures();
    await press('Retry');
    expect(await app.readNote()).toMatchObject(expectedNote);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

it.each([
  { name: 'a new note', prepare: () => press('Back'), button: 'New note', expectedCount: 2 },
  { name: 'another patient', button: 'Another patient, same incident', expectedCount: 2 },
  {
    name: 'deleting a note',
    prepare: () => press('Delete'),
    button: 'Delete note',
    expectedCount: 0,
  },
])(
  'reports a failed write of $name, and Retry performs it',
  async ({ prepare, button, expectedCount }) => {
    const { driver } = (await renderNote()).services;
    await prepare?.();
    driver.injectFailure('write');

    await press(button);
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, try again');
    expect(driver.countRows('notes')).toBe(1);

    driver.clearFailures();
    await press('Retry');
    expect(driver.countRows('notes')).toBe(expectedCount);
  },
);
