import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { fillRequiredFields } from '../builders/storedNote';
import { openRepositoryWithNote } from './repositoryFixture';

/** Opens a completable draft that has a row in every table. */
export async function openRepositoryWithFullNote() {
  const fixture = await openRepositoryWithNote();
  const { repository } = fixture;
  const noteId = fixture.note.id;
  await fillRequiredFields(repository, noteId);
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: buildVitalSet({ id: 'set', hr: 96 }),
  });
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: buildIntervention({ id: 'intervention' }),
  });
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: { id: 'first', text: 'Sprain' },
  });
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: { id: 'second', text: 'Fracture' },
  });
  await repository.editNote(noteId, {
    type: 'savePendingEntry',
    pendingEntry: buildPendingVitalSet({
      record: buildVitalSet({ id: 'set' }),
      typedText: { hr: '9' },
    }),
  });
  return { ...fixture, note: await repository.getNote(noteId) };
}

/** Calls that each change the record of the full note: the method, then its arguments after noteId. */
export const SAMPLE_EDITS = [
  ['updateFields', 'details', { patientLabel: 'J.R.', age: { value: 34, unit: 'years' } }],
  ['updateFields', 'subjective', { allergies: 'Penicillin', painScore: 0 }],
  ['updateFields', 'assessment', { anticipated: 'Swelling' }],
  ['updateFields', 'plan', { monitoring: 'Hourly' }],
  ['updateFields', 'evacuation', { urgency: null }],
  ['updateExamFinding', 'leftLeg', { state: 'Findings', text: 'Swollen' }],
  ['changeExamStates', { regions: ['head', 'neck'], from: 'NoFindings', to: 'NotExamined' }],
  ['saveVitalSet', buildVitalSet({ id: 'newSet', tempC: 37.94 })],
  ['saveVitalSet', buildVitalSet({ id: 'set', hr: 97 })],
  ['deleteVitalSet', 'set'],
  ['saveIntervention', buildIntervention({ id: 'newIntervention' })],
  ['saveIntervention', buildIntervention({ id: 'intervention', response: 'Less pain' })],
  ['deleteIntervention', 'intervention'],
  ['saveDifferential', { id: 'third', text: 'Dislocation' }],
  ['saveDifferential', { id: 'first', text: 'Strain' }],
  ['moveDifferential', 'second', 0],
  ['deleteDifferential', 'first'],
].map(([method, ...parameters]) => [
  method,
  (repository, noteId) => repository[method](noteId, ...parameters),
]);
