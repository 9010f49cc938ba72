import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { applyEdit } from '../../../src/domain/applyEdit';
import { EXAM_STATES } from '../../../src/domain/exam';
import { EVACUATION_MODES, OUTCOMES, URGENCIES } from '../../../src/domain/fields';
import { INTERVENTION_CATEGORIES } from '../../../src/domain/intervention';
import type { Note } from '../../../src/domain/note';
import { listAllEntries, setEntryTime } from '../../../src/domain/timedEntry';
import { buildHistoryEntry, buildIntervention, buildVitalSet } from '../../builders/entries';
import { buildNote } from '../../builders/note';
import { DEFAULT_NOW } from '../../fakes/fakeClock';

/** The signs that random sets fill with a number, and the pattern that precedes each value. */
export const NUMBER_SIGNS = { hr: 'HR', rr: 'RR', spo2: 'SpO[2₂]', gcs: 'GCS', painScore: 'Pain' };

const TEXT_FIELDS = [
  'locationText',
  'providerName',
  'chiefComplaint',
  'mechanism',
  'allergies',
  'conditions',
  'destination',
  'reasons',
];
const REGIONS = ['head', 'upperBack', 'leftLeg'];
const FILLERS = [
  '',
  '',
  '',
  ' ~[€]',
  ' Łódź',
  '\n½ — 3°',
  ' 😀',
  ' no sign of it,'.repeat(12),
  ' жж'.repeat(40),
];
/** Few descriptions, so that they repeat. */
const DESCRIPTIONS = ['Splint', 'Oxygen'];

/** A note under random edits. Every text has a unique token ("t12"), and every number is unique. */
export class RandomNote {
  note: Note = buildNote();
  now = DEFAULT_NOW;
  private valueCount = 0;

  createNumber(): number {
    return 1000 + this.valueCount++;
  }

  createText(filler: string): string {
    return `t${this.createNumber()}${filler} t${this.createNumber()}`;
  }

  applyEdit(edit): void {
    this.now += millisecondsInMinute;
    this.note = applyEdit(this.note, edit, { editedAt: this.now, editSessionId: `v${this.now}` });
  }
}

const PARAMETERS = fc.record({
  index: fc.nat(50),
  filler: fc.constantFrom(...FILLERS),
  minutesAgo: fc.oneof(fc.constant(0), fc.nat(40), fc.constant(20 * 24 * 60)),
  signNames: fc.subarray([...Object.keys(NUMBER_SIGNS), 'sbp', 'dbp', 'skin', 'note'], {
    minLength: 1,
  }),
  flag: fc.boolean(),
});

const selectItem = (items, index: number) => items[index % items.length];
const getTime = (state, { minutesAgo }) => state.now - minutesAgo * millisecondsInMinute;
const createId = (state) => `id${state.createNumber()}`;
const saveEntry = (entry) => ({ type: 'saveEntry', entry });

function createSigns(state, { signNames, filler }) {
  const isText = (name) => name === 'skin' || name === 'note';
  return Object.fromEntries(
    signNames.map((name) => [name, isText(name) ? state.createText(filler) : state.createNumber()]),
  );
}

function addSet(state, parameters) {
  const takenAt = getTime(state, parameters);
  return saveEntry(
    buildVitalSet({ id: createId(state), takenAt, ...createSigns(state, parameters) }),
  );
}

function addCare(state, parameters) {
  const { index, flag, filler } = parameters;
  return saveEntry(
    buildIntervention({
      id: createId(state),
      at: getTime(state, parameters),
      description: index % 3 === 0 ? state.createText(filler) : selectItem(DESCRIPTIONS, index),
      category: flag ? 'Medication' : selectItem(INTERVENTION_CATEGORIES, index),
      isOngoing: index % 4 === 0,
      response: flag ? state.createText(filler) : '',
      responseAt: state.now,
    }),
  );
}

function addHistoryEntry(state, parameters) {
  const text = state.createText(parameters.filler);
  const region = selectItem(REGIONS, parameters.index);
  const values = selectItem(
    [
      { kind: 'recheck', region, text },
      { kind: 'recheck', region, text },
      { kind: 'resolution', region },
      { kind: 'move', locationText: text },
      { kind: 'providerChange', providerName: text },
    ],
    parameters.index,
  );
  return saveEntry(
    buildHistoryEntry({ id: createId(state), at: getTime(state, parameters), ...values }),
  );
}

function createEntryPatch(state, entry, parameters) {
  const text = state.createText(parameters.filler);
  const { flag, index } = parameters;
  const carePatches = [
    { description: flag ? text : selectItem(DESCRIPTIONS, index) },
    { response: flag ? text : '', responseAt: getTime(state, parameters) },
    { stoppedAt: entry.isOngoing && flag ? state.now : null },
  ];
  return {
    vitalSet: flag ? createSigns(state, parameters) : { hr: null, note: '' },
    intervention: selectItem(carePatches, index),
    recheck: { text },
    move: { locationText: text },
    providerChange: { providerName: text },
  }[entry.kind];
}

/** Applies `createEdit` to an existing entry. The edit is null if the note has none. */
const selectEntry = (createEdit) => (state, parameters) => {
  const entry = selectItem(listAllEntries(state.note), parameters.index);
  return entry ? createEdit(entry, state, parameters) : null;
};

const EDIT_BUILDERS = {
  addSet,
  addAnotherSet: addSet,
  addCare,
  addHistoryEntry,
  editEntry: selectEntry((entry, state, parameters) =>
    saveEntry({ ...entry, ...createEntryPatch(state, entry, parameters) }),
  ),
  retimeEntry: selectEntry((entry, state, parameters) =>
    saveEntry(setEntryTime(entry, getTime(state, parameters))),
  ),
  deleteEntry: selectEntry(({ id }) => ({ type: 'deleteEntry', entryId: id })),
  setText: (state, { index, filler, flag }) => ({
    type: 'setFields',
    patch: { [selectItem(TEXT_FIELDS, index)]: flag || index % 2 ? state.createText(filler) : '' },
  }),
  setEvacuation: (_state, { index, flag }) => ({
    type: 'setFields',
    patch: flag
      ? {
          urgency: selectItem([null, ...URGENCIES], index),
          mode: selectItem(EVACUATION_MODES, index),
        }
      : { outcome: selectItem([null, ...OUTCOMES], index) },
  }),
  setFinding: (state, { index, filler, flag }) => ({
    type: 'setFinding',
    region: selectItem(REGIONS, index),
    patch: flag
      ? { state: 'Findings', text: state.createText(filler) }
      : { state: selectItem(EXAM_STATES, index) },
  }),
  saveProblem: (state, { index, filler }) => ({
    type: 'saveDifferential',
    differential: { id: `problem${index % 4}`, text: state.createText(filler) },
  }),
  rearrangeProblem: (_state, { index, flag }) => ({
    type: flag ? 'moveDifferential' : 'deleteDifferential',
    differentialId: `problem${index % 4}`,
    toIndex: 0,
  }),
};

export function createEditSteps(maxLength: number) {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(EDIT_BUILDERS)),
    parameters: PARAMETERS,
  });
  return fc.array(step, { maxLength, size: 'max' });
}

export function applyEditSteps(state: RandomNote, steps): RandomNote {
  for (const { name, parameters } of steps) {
    const edit = EDIT_BUILDERS[name](state, parameters);
    if (edit) state.applyEdit(edit);
  }
  return state;
}
