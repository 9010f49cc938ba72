import { BLANK_FINDING } from '../../src/domain/exam';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { parseLocalTime } from '../builders/time';
import { buildEntryAt, editNoteAt } from './editedNote';
import { formatFullNote } from './fullNoteText';

const AMENDED = 'Amended Sun 10 Jan 2027, 16:00';

/** The lines of the last section, after `edits` are made to a Complete note at 16:00. */
function listAmendmentLines(noteOverrides, ...edits) {
  const completeNote = buildNote({ status: 'Complete', ...noteOverrides });
  const text = formatFullNote(editNoteAt(completeNote, '16:00', ...edits));
  return text.split('\nAMENDMENTS\n')[1].split('\n');
}

it('has no section for a note that was not amended', () => {
  expect(formatFullNote({ status: 'Complete' })).not.toContain('AMENDMENTS');
});

it('states the old and the new value of a field', () => {
  const lines = listAmendmentLines(
    { subjective: { allergies: 'None known' } },
    { type: 'setFields', patch: { allergies: 'Sulfa' } },
  );

  expect(lines).toEqual([`${AMENDED}: Allergies changed`, '  Old: None known', '  New: Sulfa']);
});

it('states that a field was blank before', () => {
  const edit = { type: 'setFields', patch: { weight: { value: 70, unit: 'kg' } } };

  expect(listAmendmentLines({}, edit)).toContain('  Old: Not recorded');
});

it('states both versions of an edited entry', () => {
  const dose = buildIntervention({ category: 'Medication', description: 'Fentanyl 100 mcg' });
  const entry = { ...dose, description: 'Fentanyl 50 mcg' };

  expect(listAmendmentLines({ interventions: [dose] }, { type: 'saveEntry', entry })).toEqual([
    `${AMENDED}: Medication at 14:00 changed`,
    '  Old: Medication at 14:00: Fentanyl 100 mcg',
    '  New: Medication at 14:00: Fentanyl 50 mcg',
  ]);
});

it('states a deleted entry in full', () => {
  const vitalSet = buildVitalSet({ hr: 150, sbp: 70, pupils: 'Unequal', note: 'Drowsy' });
  const edit = { type: 'deleteEntry', entryId: vitalSet.id };

  expect(listAmendmentLines({ vitalSets: [vitalSet] }, edit)).toEqual([
    `${AMENDED}: Vitals at 14:00 deleted`,
    '  Old: Vitals at 14:00: HR 150, Systolic 70. Pupils unequal. Note: Drowsy.',
  ]);
});

it('states an added entry', () => {
  const entry = buildEntryAt('15:00', 'move', { locationText: 'Trailhead' });

  expect(listAmendmentLines({}, { type: 'saveEntry', entry })).toEqual([
    `${AMENDED}: Patient moved at 15:00 added`,
    '  New: Patient moved at 15:00: Trailhead',
  ]);
});

it('keeps the text of a finding that was withdrawn', () => {
  const neck = { ...BLANK_FINDING, state: 'Findings', text: 'Tender' };
  const edit = { type: 'setFinding', region: 'neck', patch: { state: 'NoFindings' } };

  expect(listAmendmentLines({ exam: { neck } }, edit)).toEqual([
    `${AMENDED}: Neck changed`,
    '  Old: Findings: Tender',
    '  New: No findings',
  ]);
});

it('states both orders of the problem list', () => {
  const differentials = ['Sprain', 'Fracture'].map((text) => ({ id: text, text }));
  const edit = { type: 'moveDifferential', differentialId: 'Fracture', toIndex: 0 };

  expect(listAmendmentLines({ differentials }, edit).slice(1)).toEqual([
    '  Old: 1. Sprain; 2. Fracture',
    '  New: 1. Fracture; 2. Sprain',
  ]);
});

it('states that an edit stored in format 1 is not itemized', () => {
  expect(listAmendmentLines({ unitemizedEditAt: parseLocalTime('16:00') })).toEqual([
    `${AMENDED}: Edited after completion. The changes were not itemized.`,
  ]);
});
