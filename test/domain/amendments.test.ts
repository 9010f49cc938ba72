import { isEditedAfterCompletion } from '../../src/domain/note';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { applySteps, buildFieldEdit, buildSaveEdit, getInstant } from './editSequence';

const DOSE = buildIntervention({ category: 'Medication', description: 'Fentanyl 100 mcg' });
const VITAL_SET = buildVitalSet({ hr: 150 });
const COMPLETE_NOTE = buildNote({
  status: 'Complete',
  completedAt: getInstant(0),
  subjective: { allergies: 'None' },
  interventions: [DOSE],
  vitalSets: [VITAL_SET],
});

const buildAllergyStep = (minute, allergies, editSessionId) => [
  minute,
  buildFieldEdit({ allergies }),
  editSessionId,
];
const listValuePairs = ({ amendments }) =>
  amendments.map(({ before, after }) => [before?.value, after?.value]);

it('keeps the entry that an edit replaced', () => {
  const editedDose = { ...DOSE, description: 'Fentanyl 50 mcg' };

  expect(applySteps(COMPLETE_NOTE, [5, buildSaveEdit(editedDose)]).amendments).toMatchObject([
    { at: getInstant(5), before: { entry: DOSE }, after: { entry: editedDose } },
  ]);
});

it('keeps a deleted entry', () => {
  const note = applySteps(COMPLETE_NOTE, [5, { type: 'deleteEntry', entryId: VITAL_SET.id }]);

  expect(note.amendments).toMatchObject([{ before: { entry: VITAL_SET }, after: null }]);
});

it('merges the autosaves of one edit session of a field', () => {
  const note = applySteps(
    COMPLETE_NOTE,
    buildAllergyStep(1, '', 'session'),
    buildAllergyStep(1, 'Be', 'session'),
    buildAllergyStep(2, 'Bees', 'session'),
  );

  expect(listValuePairs(note)).toEqual([['None', 'Bees']]);
});

it('keeps two edit sessions of a field apart', () => {
  const note = applySteps(
    COMPLETE_NOTE,
    buildAllergyStep(1, 'Bees', 'first'),
    buildAllergyStep(1, 'Nuts', 'second'),
  );

  expect(listValuePairs(note)).toEqual([
    ['None', 'Bees'],
    ['Bees', 'Nuts'],
  ]);
});

it('does not count an edit session that restores the value as an edit', () => {
  const note = applySteps(
    COMPLETE_NOTE,
    buildAllergyStep(1, 'Non', 'session'),
    buildAllergyStep(1, 'None', 'session'),
  );

  expect(isEditedAfterCompletion(note)).toBe(false);
});

it('records none for a Draft', () => {
  expect(applySteps(buildNote(), buildAllergyStep(1, 'Bees')).amendments).toEqual([]);
});

it.each([
  { type: 'savePendingEntry', pendingEntry: buildPendingVitalSet({ typedText: { hr: '8' } }) },
  { type: 'addCheckpoint', checkpoint: { id: 'report', at: getInstant(5), changes: [] } },
])('does not treat $type as an edit of the note', (edit) => {
  expect(applySteps(COMPLETE_NOTE, [5, edit])).toMatchObject({
    amendments: [],
    updatedAt: COMPLETE_NOTE.updatedAt,
  });
});

it('records one amendment for a change of urgency', () => {
  const note = applySteps(COMPLETE_NOTE, [5, buildFieldEdit({ urgency: 'Urgent' })]);

  expect(listValuePairs(note)).toEqual([[undefined, 'Urgent']]);
});
