import { EXAM_REGIONS } from '../../src/domain/exam';
import { buildExam } from '../builders/note';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { openRepositoryWithNote } from './repositoryFixture';

const EARLIER = DEFAULT_NOW - 3_600_000;

/** Gives each field its own name as its value, so that swapped columns are detected. */
const buildNamedTexts = (...fields) => Object.fromEntries(fields.map((field) => [field, field]));

describe('setFields', () => {
  it.each(
    Object.entries({
      details: {
        ...buildNamedTexts('patientLabel', 'emergencyContact', 'locationText', 'providerName'),
        age: { value: 18, unit: 'months' },
        sex: 'Other',
        weight: { value: 11.5, unit: 'kg' },
        incidentAt: EARLIER,
      },
      subjective: {
        ...buildNamedTexts('chiefComplaint', 'mechanism', 'symptoms', 'allergies', 'medications'),
        ...buildNamedTexts('positionFound', 'history', 'lastIntake', 'events', 'notes'),
        onsetAt: EARLIER,
        painScore: 0,
      },
      assessment: buildNamedTexts('anticipated'),
      plan: buildNamedTexts('monitoring'),
      evacuation: {
        ...buildNamedTexts('reasons', 'conditions', 'destination', 'outcomeParty'),
        urgency: 'None',
        mode: 'Air',
        outcome: 'Released',
        outcomeAt: EARLIER,
      },
    }),
  )('stores every field of %s', async (group, values) => {
    const { repository, note } = await openRepositoryWithNote();

    await repository.editNote(note.id, { type: 'setFields', patch: values });

    expect((await repository.getNote(note.id))[group]).toEqual(values);
  });

  it('keeps both of two concurrent patches to one group', async () => {
    const { repository, note } = await openRepositoryWithNote();

    await Promise.all([
      repository.editNote(note.id, { type: 'setFields', patch: { allergies: 'Bees' } }),
      repository.editNote(note.id, { type: 'setFields', patch: { medications: 'Insulin' } }),
    ]);

    expect((await repository.getNote(note.id)).subjective).toMatchObject({
      allergies: 'Bees',
      medications: 'Insulin',
    });
  });

  it.each(['  CRT <3 sec\n\n', `'); DROP TABLE notes; --`, '🏔 山田 José', '007'])(
    'stores the text %j unchanged',
    async (notes) => {
      const { storeEdits } = await openRepositoryWithNote();

      const { subjective } = await storeEdits({
        type: 'setFields',
        patch: { notes },
      });

      expect(subjective.notes).toBe(notes);
    },
  );

  it('clears a quantity to SQL NULL', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    await repository.editNote(note.id, {
      type: 'setFields',
      patch: { age: { value: 34, unit: 'years' } },
    });

    await repository.editNote(note.id, { type: 'setFields', patch: { age: null } });

    expect(driver.getDatabase().prepare('SELECT age FROM notes').pluck().get()).toBeNull();
  });

  it.each([
    [{ incidentAt: EARLIER }, true],
    [{ incidentAt: DEFAULT_NOW }, true],
    [{ incidentAt: undefined, locationText: 'North col' }, false],
  ])('after %j sets isIncidentTimeEntered to %s', async (patch, expected) => {
    const { storeEdits } = await openRepositoryWithNote();

    const updatedNote = await storeEdits({ type: 'setFields', patch });

    expect(updatedNote.isIncidentTimeEntered).toBe(expected);
  });
});

describe('exam', () => {
  it('keeps the text of a region that leaves the Findings state', async () => {
    const { storeEdits, note } = await openRepositoryWithNote();
    await storeEdits({
      type: 'setFinding',
      region: 'head',
      patch: { state: 'Findings', text: 'Cut' },
    });

    const { exam } = await storeEdits({
      type: 'setFinding',
      region: 'head',
      patch: { state: 'NoFindings' },
    });

    expect(exam).toMatchObject({ ...note.exam, head: { state: 'NoFindings', text: 'Cut' } });
  });

  it('changes only the regions that are in the from state', async () => {
    const { storeEdits } = await openRepositoryWithNote();
    const finding = { state: 'Findings', text: 'Bruised' };
    await storeEdits({ type: 'setFinding', region: 'chest', patch: finding });
    await storeEdits({ type: 'setFinding', region: 'leftArm', patch: finding });

    const change = { regions: [...EXAM_REGIONS], from: 'NotExamined', to: 'NoFindings' };
    const { exam } = await storeEdits({ type: 'changeExamStates', ...change });

    expect(exam).toMatchObject({ ...buildExam('NoFindings'), chest: finding, leftArm: finding });
  });

  it('changes nothing for an empty list of regions', async () => {
    const { storeEdits, note } = await openRepositoryWithNote();

    const change = { regions: [], from: 'NotExamined', to: 'NoFindings' };

    expect(await storeEdits({ type: 'changeExamStates', ...change })).toEqual(note);
  });
});
