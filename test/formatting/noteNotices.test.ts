import { createTimeFormat } from '../../src/formatting/formatTime';
import { listNoteNotices } from '../../src/formatting/noteNotices';
import { buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { parseLocalTime } from '../builders/time';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

const { formatTime } = createTimeFormat(DEFAULT_UTC_OFFSET_MINUTES, DEFAULT_NOW);

function listMessages(noteOverrides) {
  const note = buildNote(noteOverrides);
  return listNoteNotices({ note, hasFailedSave: false }, formatTime).map(({ message }) => message);
}

it('has no notice for a new draft', () => {
  expect(listMessages()).toEqual([]);
});

it('states each kind of pending entry once', () => {
  const recheck = { kind: 'history', record: { kind: 'recheck', text: 'Numb' } };
  const pendingEntries = [buildPendingVitalSet(), recheck, buildPendingVitalSet()];

  expect(listMessages({ pendingEntries })).toEqual([
    'An unsaved vital set exists and is not included.',
    'An unsaved recheck exists and is not included.',
  ]);
});

it('states that the clock changed while an entry has a lowered sort time', () => {
  const vitalSets = [{ ...buildVitalSet({ hr: 70 }), sortAt: parseLocalTime('09:00') }];

  expect(listMessages({ vitalSets })).toEqual([expect.stringMatching(/clock changed/)]);
});

it('names each unreadable value', () => {
  const unreadableValues = [
    { type: 'field', id: 'age' },
    { type: 'finding', id: 'leftLeg' },
    { type: 'entry', id: 'first' },
    { type: 'entry', id: 'second' },
  ];

  expect(listMessages({ unreadableValues })).toEqual([
    'Could not be read from the phone: Age; Left leg findings; A timed entry.',
  ]);
});

it('states the time of the latest edit after completion', () => {
  const amendments = ['16:00', '15:30'].map((time) => ({ at: parseLocalTime(time) }));

  expect(listMessages({ amendments, unitemizedEditAt: parseLocalTime('15:00') })).toEqual([
    'Edited after completion, 16:00',
  ]);
});
