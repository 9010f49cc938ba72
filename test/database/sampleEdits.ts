import {
  buildHistoryEntry,
  buildIntervention,
  buildPendingVitalSet,
  buildVitalSet,
} from '../builders/entries';
import { fillRequiredFields } from '../builders/storedNote';
import { openRepositoryWithNote } from './repositoryFixture';

const buildMove = (id, locationText) => buildHistoryEntry({ kind: 'move', id, locationText });

/** Opens a completable draft that has a row in every table of a note. */
export async function openRepositoryWithFullNote() {
  const fixture = await openRepositoryWithNote();
  await fillRequiredFields(fixture.repository, fixture.note.id);
  const pendingEntry = buildPendingVitalSet({
    record: buildVitalSet({ id: 'set' }),
    typedText: { hr: '9' },
  });
  const note = await fixture.storeEdits(
    { type: 'saveEntry', entry: buildVitalSet({ id: 'set', hr: 96 }) },
    { type: 'saveEntry', entry: buildIntervention({ id: 'intervention' }) },
    { type: 'saveEntry', entry: buildMove('move', 'Hut') },
    { type: 'saveDifferential', differential: { id: 'first', text: 'Sprain' } },
    { type: 'saveDifferential', differential: { id: 'second', text: 'Fracture' } },
    { type: 'savePendingEntry', pendingEntry },
  );
  return { ...fixture, note };
}

/** Edits that each change the record of the full note. */
export const SAMPLE_EDITS = [
  { type: 'setFields', patch: { patientLabel: 'J.R.', age: { value: 34, unit: 'years' } } },
  { type: 'setFields', patch: { allergies: 'Penicillin', painScore: 0 } },
  { type: 'setFields', patch: { anticipated: 'Swelling' } },
  { type: 'setFields', patch: { monitoring: 'Hourly' } },
  { type: 'setFields', patch: { urgency: null } },
  { type: 'setFinding', region: 'leftLeg', patch: { state: 'Findings', text: 'Swollen' } },
  { type: 'changeExamStates', regions: ['head', 'neck'], from: 'NoFindings', to: 'NotExamined' },
  { type: 'saveEntry', entry: buildVitalSet({ id: 'newSet', tempC: 37.94 }) },
  { type: 'saveEntry', entry: buildVitalSet({ id: 'set', hr: 97 }) },
  { type: 'deleteEntry', entryId: 'set' },
  { type: 'saveEntry', entry: buildIntervention({ id: 'newIntervention' }) },
  { type: 'saveEntry', entry: buildIntervention({ id: 'intervention', response: 'Less pain' }) },
  { type: 'deleteEntry', entryId: 'intervention' },
  { type: 'saveEntry', entry: buildMove('newMove', 'Road') },
  { type: 'saveEntry', entry: buildMove('move', 'Lower hut') },
  { type: 'deleteEntry', entryId: 'move' },
  { type: 'saveDifferential', differential: { id: 'third', text: 'Dislocation' } },
  { type: 'saveDifferential', differential: { id: 'first', text: 'Strain' } },
  { type: 'moveDifferential', differentialId: 'second', toIndex: 0 },
  { type: 'deleteDifferential', differentialId: 'first' },
].map((edit) => [edit.type, (repository, noteId) => repository.editNote(noteId, edit)]);
