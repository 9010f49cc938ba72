import {
  getCurrentLocation,
  getCurrentProvider,
  getCurrentUrgency,
  getOngoingEndTime,
} from '../../src/domain/currentState';
import { listUnreportedChanges } from '../../src/domain/noteFacts';
import { buildHistoryEntry } from '../builders/entries';
import { buildNote } from '../builders/note';
import { applySteps, buildFieldEdit, buildSaveEdit, getInstant } from './editSequence';

const buildUrgencyStep = (minute, urgency) => [minute, buildFieldEdit({ urgency })];
const listChanges = (note) => note.historyEntries.map(({ at, from, to }) => [at, from, to]);

describe('changes of urgency', () => {
  it('are each timed', () => {
    const note = applySteps(
      buildNote(),
      buildUrgencyStep(0, 'Urgent'),
      buildUrgencyStep(3, 'Emergent'),
    );

    expect(listChanges(note)).toEqual([
      [getInstant(0), null, 'Urgent'],
      [getInstant(3), 'Urgent', 'Emergent'],
    ]);
  });

  it('count as one within two minutes', () => {
    const note = applySteps(
      buildNote(),
      buildUrgencyStep(0, 'Urgent'),
      buildUrgencyStep(2, 'Emergent'),
    );

    expect(listChanges(note)).toEqual([[getInstant(2), null, 'Emergent']]);
  });

  it('keep the earlier time when one is reverted within two minutes', () => {
    const note = applySteps(
      buildNote(),
      buildUrgencyStep(0, 'Urgent'),
      buildUrgencyStep(30, 'None'),
      buildUrgencyStep(31, 'Urgent'),
    );

    expect(getCurrentUrgency(note)).toEqual({ value: 'Urgent', since: getInstant(0) });
  });

  it('stay apart if the first was reported', () => {
    const note = applySteps(buildNote(), buildUrgencyStep(0, 'Urgent'));
    const checkpoint = { id: 'report', at: getInstant(0), changes: listUnreportedChanges(note) };

    const editedNote = applySteps(
      note,
      [0, { type: 'addCheckpoint', checkpoint }],
      buildUrgencyStep(1, 'Emergent'),
    );

    expect(editedNote.historyEntries).toHaveLength(2);
  });

  it('give no time to an urgency that has no entry', () => {
    expect(getCurrentUrgency(buildNote({ evacuation: { urgency: 'Urgent' } })).since).toBeNull();
  });
});

it('times a change of mode', () => {
  const note = applySteps(buildNote(), [4, buildFieldEdit({ mode: 'Boat' })]);

  expect(listChanges(note)).toEqual([[getInstant(4), 'Undecided', 'Boat']]);
});

it.each([
  [getCurrentLocation, { kind: 'move', locationText: 'Second' }],
  [getCurrentProvider, { kind: 'providerChange', providerName: 'Second' }],
])('%p follows the latest entry', (getCurrentValue, values) => {
  const note = buildNote({ details: { locationText: 'First', providerName: 'First' } });

  const editedNote = applySteps(note, [0, buildSaveEdit(buildHistoryEntry(values))]);

  expect(getCurrentValue(editedNote)).toEqual({ value: 'Second', since: getInstant(0) });
});

it.each([
  [null, 90],
  ['Declined', 90],
  ['HandedOver', 30],
  ['Released', 30],
  ['Died', 30],
])('with the outcome %s, ongoing time ends at minute %d', (outcome, expectedMinute) => {
  const note = buildNote({ evacuation: { outcome, outcomeAt: getInstant(30) } });

  expect(getOngoingEndTime(note, getInstant(90))).toBe(getInstant(expectedMinute));
});

it.each([
  ['Died', 'HandedOver', 30],
  ['Died', 'Declined', 90],
  ['Died', null, 90],
  ['Released', 'HandedOver', 60],
])(
  'after %s and then %s, ongoing time ends at minute %d',
  (earlierOutcome, outcome, expectedMinute) => {
    const at = getInstant(30);
    const note = buildNote({
      evacuation: { outcome, outcomeAt: getInstant(60) },
      historyEntries: [
        {
          kind: 'earlierOutcome',
          id: 'a',
          at,
          sortAt: at,
          outcome: earlierOutcome,
          outcomeParty: '',
        },
      ],
    });

    expect(getOngoingEndTime(note, getInstant(90))).toBe(getInstant(expectedMinute));
  },
);
