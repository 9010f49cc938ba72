import { buildSceneMessages, buildSceneScript } from '../../../src/reports/radio/radioText';
import { buildPendingVitalSet, buildVitalSet } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import {
  buildEditedNote,
  buildInput,
  listScriptLines,
  saveHistory,
  saveProblem,
  setFields,
} from './radioNotes';

const SCENE = setFields({ locationText: 'North bowl', patientLabel: 'Marta' });

const FIRST_NOTE = buildEditedNote(
  SCENE,
  setFields({
    age: { value: 31, unit: 'years' },
    sex: 'Female',
    urgency: 'Emergent',
    chiefComplaint: 'Buried',
  }),
  saveProblem('Hypothermia'),
);
const SECOND_NOTE = {
  ...buildEditedNote(
    SCENE,
    setFields({
      chiefComplaint: 'Knee pain',
      outcome: 'Released',
      outcomeAt: parseLocalTime('18:20'),
    }),
    saveHistory('18:10', 'move', { locationText: 'Hut' }),
  ),
  patientNumber: 8,
};

it('gives the location, the count and a line for each patient, by number', () => {
  expect(
    listScriptLines(buildSceneScript(buildInput(SECOND_NOTE), [buildInput(FIRST_NOTE)])),
  ).toEqual([
    'North bowl.',
    '2 patients.',
    'Patient 7 | 31 years, female. Emergent. Hypothermia.',
    'Patient 8 | Released at 18:20. Not recorded: urgency. Knee pain. Moved at 18:10 to: Hut.',
  ]);
});

it('keeps each patient in one message, under their number', () => {
  expect(buildSceneMessages(buildInput(FIRST_NOTE), [buildInput(SECOND_NOTE)])).toEqual([
    'Scene 19:00 (1/2) North bowl. 2 patients. Pt7: 31y F. Emergent. Hypothermia.',
    'Scene 19:00 (2/2) Pt8: Released at 18:20. Not recorded: urgency. Knee pain. Moved at 18:10 to: Hut.',
  ]);
});

it.each([
  ['clock changed', { vitalSets: [buildVitalSet({ hr: 80, sortAt: 0 })] }],
  ['unsaved entry not included', { pendingEntries: [buildPendingVitalSet()] }],
  ['edited after completion', { unitemizedEditAt: parseLocalTime('18:00') }],
])('ends the line of a patient with the notice "%s"', (notice, overrides) => {
  const script = buildSceneScript(buildInput(SECOND_NOTE), [
    buildInput({ ...FIRST_NOTE, ...overrides }),
  ]);

  expect(listScriptLines(script)).toContain(
    `Patient 7 | 31 years, female. Emergent. Hypothermia. Notice: ${notice}.`,
  );
});

it('gives a failed save only for the patient who has it', () => {
  const script = buildSceneScript({ ...buildInput(FIRST_NOTE), hasFailedSave: true }, [
    buildInput(SECOND_NOTE),
  ]);

  expect(listScriptLines(script).filter((line) => line.includes('change not saved'))).toEqual([
    expect.stringMatching(/^Patient 7/),
  ]);
});
