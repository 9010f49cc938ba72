import { buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { fillRequiredFields } from '../builders/storedNote';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import { openRepositoryWithNote } from './repositoryFixture';

const ALL_NOTES = { searchText: '', status: null, limit: 50 };

async function listPatientNumbers(repository, query = {}) {
  const summaries = await repository.listNotes({ ...ALL_NOTES, ...query });
  return summaries.map(({ patientNumber }) => patientNumber);
}

/** Creates one note per element, at that many minutes after the default time. */
async function createNotesAt(minuteOffsets) {
  const { clock, getRepository } = createFakeServices();
  const repository = await getRepository();
  for (const minutes of minuteOffsets) {
    clock.setNow(DEFAULT_NOW + minutes * 60_000);
    await repository.createNote({ providerName: '' });
  }
  return repository;
}

describe('listNotes', () => {
  it('returns the values of a list row', async () => {
    const { repository, note } = await openRepositoryWithNote();
    const details = { patientLabel: 'J.R.', age: { value: 34, unit: 'years' } };
    await repository.editNote(note.id, { type: 'setFields', patch: details });
    await fillRequiredFields(repository, note.id);
    await repository.editNote(note.id, {
      type: 'saveEntry',
      entry: buildVitalSet({ hr: 70, takenAt: DEFAULT_NOW - 1 }),
    });
    await repository.editNote(note.id, { type: 'completeNote' });

    expect(await repository.listNotes(ALL_NOTES)).toEqual([
      {
        ...details,
        id: note.id,
        patientNumber: 1,
        status: 'Complete',
        createdAt: DEFAULT_NOW,
        completedAt: DEFAULT_NOW,
        utcOffsetMinutes: -420,
        chiefComplaint: 'Left ankle pain',
        mechanism: 'Fell 2 m on scree',
        locationText: '',
        urgency: 'NonUrgent',
        outcome: null,
        lastVitalsAt: DEFAULT_NOW,
        incidentId: null,
        incidentPatientCount: 1,
        hasUnreadableValue: false,
      },
    ]);
  });

  it('takes lastVitalsAt neither from a pending entry nor from another note', async () => {
    const { repository, note } = await openRepositoryWithNote();
    await repository.editNote(note.id, { type: 'saveEntry', entry: buildVitalSet({ hr: 70 }) });
    const newerNote = await repository.createNote({ providerName: '' });
    await repository.editNote(newerNote.id, {
      type: 'savePendingEntry',
      pendingEntry: buildPendingVitalSet(),
    });

    const summaries = await repository.listNotes(ALL_NOTES);

    expect(summaries.map(({ lastVitalsAt }) => lastVitalsAt)).toEqual([null, DEFAULT_NOW]);
  });

  it('orders by creation time, then by patient number, newest first', async () => {
    const repository = await createNotesAt([0, 10, -60, 10]);

    expect(await listPatientNumbers(repository)).toEqual([4, 2, 1, 3]);
  });

  it('pages through equal creation times without a gap or a repeat', async () => {
    const repository = await createNotesAt([0, 0, 0, 0, -5]);
    const pages = [];
    let after;

    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      const page = await repository.listNotes({ ...ALL_NOTES, limit: 2, after });
      pages.push(page.map(({ patientNumber }) => patientNumber));
      after = page.at(-1);
    }

    expect(pages).toEqual([[4, 3], [2, 1], [5]]);
  });

  it('continues after a row that was deleted', async () => {
    const repository = await createNotesAt([0, 1, 2]);
    const [after] = await repository.listNotes({ ...ALL_NOTES, limit: 1 });
    await repository.deleteNote(after.id);

    expect(await listPatientNumbers(repository, { after })).toEqual([2, 1]);
  });

  it.each([
    [{ status: 'Complete' }, [1]],
    [{ status: 'Draft' }, [2]],
    [{ status: 'Draft', searchText: 'ankle' }, []],
  ])('filters by %j', async (query, expectedNumbers) => {
    const { repository, note } = await openRepositoryWithNote();
    await fillRequiredFields(repository, note.id);
    await repository.editNote(note.id, { type: 'completeNote' });
    await repository.createNote({ providerName: '' });

    expect(await listPatientNumbers(repository, query)).toEqual(expectedNumbers);
  });
});

describe('search', () => {
  it.each([
    ['jose', [1]],
    ["o'neil", [2]],
    ['%', [3]],
    ['_', [4]],
    ['  JOSÉ ', [1]],
    ['left   ankle', [1]],
    ['patient 5', [5]],
    ['patient 1', [1]],
    ['Pt 2', [2]],
    ['pt2', [2]],
    ['#2', [2]],
    ['pt ٢', [2]],
    ['oneil', [2]],
    ['jose left', [1]],
    ['pain ankle', [1]],
    ['jose knee', []],
    ['scree', []],
    ['  ', [5, 4, 3, 2, 1]],
  ])('for %j finds the patient numbers %j', async (searchText, expectedNumbers) => {
    const { repository, note } = await openRepositoryWithNote();
    await repository.editNote(note.id, { type: 'setFields', patch: { patientLabel: 'JOSÉ' } });
    await fillRequiredFields(repository, note.id);
    for (const patientLabel of ['O’Neil', '50%', 'a_b', '']) {
      const { id } = await repository.createNote({ providerName: '' });
      await repository.editNote(id, { type: 'setFields', patch: { patientLabel } });
    }

    expect(await listPatientNumbers(repository, { searchText })).toEqual(expectedNumbers);
  });

  it('does not find a complaint that was replaced', async () => {
    const { repository, note } = await openRepositoryWithNote();
    await repository.editNote(note.id, {
      type: 'setFields',
      patch: { chiefComplaint: 'Headache' },
    });
    await repository.editNote(note.id, { type: 'setFields', patch: { chiefComplaint: 'Nausea' } });

    expect(await listPatientNumbers(repository, { searchText: 'headache' })).toEqual([]);
  });
});

it.each([[[]], [[0, 1, 2]]])('countNotes counts the notes created at %j', async (minuteOffsets) => {
  const repository = await createNotesAt(minuteOffsets);

  expect(await repository.countNotes()).toBe(minuteOffsets.length);
});
