import { getRegionHistory } from '../../src/domain/regionHistory';
import { validateEdit } from '../../src/domain/validation';
import { buildHistoryEntry } from '../builders/entries';
import { buildNote } from '../builders/note';
import { applySteps, buildSaveEdit, getInstant } from './editSequence';

const buildFindingStep = (minute, patch) => [
  minute,
  { type: 'setFinding', region: 'chest', patch },
];
const buildEntryStep = (minute, values) => [
  minute,
  buildSaveEdit(buildHistoryEntry({ region: 'chest', at: getInstant(minute), ...values })),
];

const FIRST_FINDING = buildFindingStep(0, { state: 'Findings', text: 'Wheeze' });
const RECHECK = buildEntryStep(10, { kind: 'recheck', text: 'Quieter' });
const RESOLUTION = buildEntryStep(20, { kind: 'resolution', id: 'resolution' });
const RECURRENCE = buildEntryStep(30, { kind: 'recheck', text: 'Wheeze again' });
const ENTERED_IN_ERROR = buildFindingStep(40, { state: 'NoFindings' });

const getChestHistory = (...steps) => getRegionHistory(applySteps(buildNote(), ...steps), 'chest');

it('keeps the first finding and its time after a recheck', () => {
  expect(getChestHistory(FIRST_FINDING, RECHECK)).toMatchObject({
    text: 'Wheeze',
    notedAt: getInstant(0),
    entries: [{ text: 'Quieter' }],
  });
});

it('keeps the history of a resolved finding', () => {
  expect(getChestHistory(FIRST_FINDING, RESOLUTION)).toMatchObject({
    text: 'Wheeze',
    entries: [{ kind: 'resolution' }],
  });
});

it('omits a finding that was entered in error', () => {
  expect(getChestHistory(FIRST_FINDING, RECHECK, ENTERED_IN_ERROR)).toBeNull();
});

it('restores that finding with its time when Findings is chosen again', () => {
  expect(
    getChestHistory(FIRST_FINDING, ENTERED_IN_ERROR, buildFindingStep(50, { state: 'Findings' })),
  ).toMatchObject({ text: 'Wheeze', notedAt: getInstant(0) });
});

it('omits only the recurrence if that was entered in error', () => {
  expect(
    getChestHistory(FIRST_FINDING, RESOLUTION, RECURRENCE, ENTERED_IN_ERROR).entries,
  ).toMatchObject([{ kind: 'resolution' }]);
});

it('times a finding anew after a choice of Findings that had no text', () => {
  const history = getChestHistory(
    buildFindingStep(0, { state: 'Findings' }),
    ENTERED_IN_ERROR,
    buildFindingStep(50, { state: 'Findings' }),
  );

  expect(history.notedAt).toBe(getInstant(50));
});

it.each([
  ['a resolution', [RESOLUTION], 'NoFindings'],
  ['a recheck that follows a resolution', [RESOLUTION, RECURRENCE], 'Findings'],
  [
    'deleting the resolution',
    [RESOLUTION, [21, { type: 'deleteEntry', entryId: 'resolution' }]],
    'Findings',
  ],
])('%s sets the state', (_name, steps, expectedState) => {
  expect(applySteps(buildNote(), FIRST_FINDING, ...steps).exam.chest.state).toBe(expectedState);
});

it.each([
  ['deleting an earlier recheck', [41, { type: 'deleteEntry', entryId: RECHECK[1].entry.id }]],
  ['deleting the resolution', [41, { type: 'deleteEntry', entryId: 'resolution' }]],
  ['a later recheck', buildEntryStep(50, { kind: 'recheck', text: 'Crackles' })],
])('%s does not restore a recurrence that was entered in error', (_name, step) => {
  const { entries } = getChestHistory(
    FIRST_FINDING,
    RECHECK,
    RESOLUTION,
    RECURRENCE,
    ENTERED_IN_ERROR,
    step,
  );

  expect(entries).not.toContainEqual(expect.objectContaining({ text: 'Wheeze again' }));
});

it('rejects a recheck that is timed before the first finding', () => {
  const note = applySteps(buildNote(), FIRST_FINDING);
  const [, edit] = buildEntryStep(-5, { kind: 'recheck', text: 'Quieter' });

  expect(() => validateEdit(note, edit, getInstant(1))).toThrow('beforeFinding');
});
