import { hasClockChanged, setEntryTime, sortByRecency } from '../../src/domain/timedEntry';
import { summarizeMetric } from '../../src/domain/trend';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { buildNote } from '../builders/note';
import { applySteps, buildSaveEdit, getInstant } from './editSequence';

const NEXT_DAY = 24 * 60;

const buildSetStep = (minute, hr) => [
  minute,
  buildSaveEdit(buildVitalSet({ takenAt: getInstant(minute), hr })),
];
const listRatesByRecency = (note) => sortByRecency(note.vitalSets).map(({ hr }) => hr);
const buildCorrectedNote = () =>
  applySteps(buildNote(), buildSetStep(NEXT_DAY, 70), buildSetStep(5, 140));

describe('a set saved after the clock was set back', () => {
  it('is the latest value', () => {
    expect(summarizeMetric(buildCorrectedNote().vitalSets, 'hr')).toMatchObject({
      latest: { value: 140 },
      previous: { value: 70 },
      trend: 'up',
    });
  });

  it('leaves the list in time order', () => {
    expect(buildCorrectedNote().vitalSets.map(({ hr }) => hr)).toEqual([140, 70]);
  });

  it('is the latest although its sheet opened minutes before it was saved', () => {
    const entry = buildVitalSet({ takenAt: getInstant(5), hr: 140 });

    const note = applySteps(buildNote(), buildSetStep(NEXT_DAY, 70), [
      9,
      { ...buildSaveEdit(entry), openedAt: getInstant(5) },
    ]);

    expect(listRatesByRecency(note)).toEqual([70, 140]);
  });

  it('keeps the order of the sets before and during the wrong clock', () => {
    const note = applySteps(
      buildNote(),
      buildSetStep(0, 60),
      buildSetStep(NEXT_DAY + 9, 80),
      buildSetStep(NEXT_DAY + 20, 90),
      buildSetStep(30, 140),
    );

    expect(listRatesByRecency(note)).toEqual([60, 80, 90, 140]);
  });
});

it('does not make a back-timed set the latest', () => {
  const backTimedSet = buildVitalSet({ takenAt: getInstant(-60), hr: 140 });

  const note = applySteps(buildNote(), buildSetStep(NEXT_DAY, 70), [
    5,
    buildSaveEdit(backTimedSet),
  ]);

  expect(listRatesByRecency(note)).toEqual([140, 70]);
});

it('records the change when an entry of another kind is saved', () => {
  const note = applySteps(buildNote(), buildSetStep(NEXT_DAY, 70), [
    5,
    buildSaveEdit(buildIntervention()),
  ]);

  expect(hasClockChanged(note)).toBe(true);
});

it('keeps the order when a value of the future set is edited', () => {
  const note = buildCorrectedNote();
  const futureSet = note.vitalSets[1];

  const editedNote = applySteps(note, [
    6,
    buildSaveEdit({ ...futureSet, sortAt: futureSet.takenAt, hr: 72 }),
  ]);

  expect(listRatesByRecency(editedNote)).toEqual([72, 140]);
});

it('ends the change when the future time is corrected', () => {
  const note = buildCorrectedNote();

  const editedNote = applySteps(note, [
    6,
    buildSaveEdit(setEntryTime(note.vitalSets[1], getInstant(0))),
  ]);

  expect(hasClockChanged(editedNote)).toBe(false);
});

it('keeps the future set latest when an older pending entry is resumed', () => {
  const resumedEdit = {
    ...buildSaveEdit(buildIntervention({ at: getInstant(10) })),
    openedAt: getInstant(10),
  };

  const note = applySteps(buildNote(), buildSetStep(60, 90), buildSetStep(NEXT_DAY, 150), [
    70,
    resumedEdit,
  ]);

  expect(listRatesByRecency(note)).toEqual([90, 150]);
});
