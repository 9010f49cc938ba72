import { OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { openRepositoryWithNote } from './repositoryFixture';

const listIds = (entries) => entries.map(({ id }) => id);

describe.each([
  {
    list: 'vitalSets',
    saveMethod: 'saveVitalSet',
    deleteMethod: 'deleteVitalSet',
    buildEntry: (id, takenAt = DEFAULT_NOW, note = '') =>
      buildVitalSet({ id, takenAt, note, hr: 80 }),
    buildPendingEntry: (record) => buildPendingVitalSet({ record, typedText: { hr: '310' } }),
  },
  {
    list: 'interventions',
    saveMethod: 'saveIntervention',
    deleteMethod: 'deleteIntervention',
    buildEntry: (id, at = DEFAULT_NOW, response = '') => buildIntervention({ id, at, response }),
    buildPendingEntry: (record) => ({ kind: 'intervention', record }),
  },
])('$list', ({ list, saveMethod, deleteMethod, buildEntry, buildPendingEntry }) => {
  async function saveEntries(...entries) {
    const { repository, note } = await openRepositoryWithNote();
    await Promise.all(entries.map((entry) => repository[saveMethod](note.id, entry)));
    return { repository, note: await repository.getNote(note.id) };
  }

  it('are ordered by time, not by entry', async () => {
    const { note } = await saveEntries(buildEntry('later'), buildEntry('earlier', DEFAULT_NOW - 1));

    expect(listIds(note[list])).toEqual(['earlier', 'later']);
  });

  it('keep entry order within one minute', async () => {
    const { note } = await saveEntries(
      buildEntry('c', DEFAULT_NOW + 40_000),
      buildEntry('b', DEFAULT_NOW),
      buildEntry('a', DEFAULT_NOW),
    );

    expect(listIds(note[list])).toEqual(['c', 'b', 'a']);
  });

  it('keep their index when one is edited', async () => {
    const editedEntry = buildEntry('b', DEFAULT_NOW, 'Edited');

    const { note } = await saveEntries(buildEntry('b'), buildEntry('a'), editedEntry);

    expect(note[list]).toEqual([editedEntry, buildEntry('a')]);
  });

  it('hold one row after the same entry is saved twice at once', async () => {
    const { note } = await saveEntries(buildEntry('a'), buildEntry('a'));

    expect(note[list]).toEqual([buildEntry('a')]);
  });

  it('lose only the deleted entry', async () => {
    const { repository, note } = await saveEntries(buildEntry('a'), buildEntry('b'));

    expect(listIds((await repository[deleteMethod](note.id, 'a'))[list])).toEqual(['b']);
  });

  it('cannot be deleted through another note', async () => {
    const { repository, note } = await saveEntries(buildEntry('a'));
    const otherNote = await repository.createNote({ providerName: '' });

    await repository[deleteMethod](otherNote.id, 'a');

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it.each([
    [saveMethod, buildEntry('a')],
    [deleteMethod, 'a'],
  ])('%s deletes only the pending entry with the same id', async (method, parameter) => {
    const { repository, note } = await saveEntries(buildEntry('a'));
    const otherPendingEntry = buildPendingEntry(buildEntry('b'));
    await repository.editNote(note.id, {
      type: 'savePendingEntry',
      pendingEntry: buildPendingEntry(buildEntry('a')),
    });
    await repository.editNote(note.id, {
      type: 'savePendingEntry',
      pendingEntry: otherPendingEntry,
    });

    const { pendingEntries } = await repository[method](note.id, parameter);

    expect(pendingEntries).toEqual([otherPendingEntry]);
  });
});

it('stores every value of a vital set', async () => {
  const { repository, note } = await openRepositoryWithNote();
  const observations = Object.fromEntries(
    Object.entries(OBSERVATION_OPTIONS).map(([name, options]) => [name, options[0]]),
  );
  const metrics = { hr: 0, rr: 16, spo2: 97, sbp: 120, dbp: 80, tempC: 37.94, avpu: 'V' };
  const vitalSet = buildVitalSet({ ...observations, ...metrics, skin: 'Hives', note: 'Seated' });

  expect(
    (await repository.editNote(note.id, { type: 'saveEntry', entry: vitalSet })).vitalSets,
  ).toEqual([vitalSet]);
});

describe('differentials', () => {
  async function saveDifferentials(ids) {
    const fixture = await openRepositoryWithNote();
    for (const id of ids)
      await fixture.repository.editNote(fixture.note.id, {
        type: 'saveDifferential',
        differential: { id, text: id },
      });
    return fixture;
  }

  it.each([
    ['a', 1, 'bac'],
    ['a', 2, 'bca'],
    ['c', 0, 'cab'],
    ['a', -1, 'abc'],
    ['c', 3, 'abc'],
    ['unknown', 0, 'abc'],
  ])('after moving %s to index %d are ordered %s', async (id, toIndex, expectedOrder) => {
    const { repository, note } = await saveDifferentials('abc');

    const { differentials } = await repository.editNote(note.id, {
      type: 'moveDifferential',
      differentialId: id,
      toIndex,
    });

    expect(listIds(differentials)).toEqual([...expectedOrder]);
  });

  it('are appended at the end after earlier ones are deleted', async () => {
    const { repository, note } = await saveDifferentials('bcd');
    await repository.editNote(note.id, { type: 'deleteDifferential', differentialId: 'b' });
    await repository.editNote(note.id, { type: 'deleteDifferential', differentialId: 'c' });

    const { differentials } = await repository.editNote(note.id, {
      type: 'saveDifferential',
      differential: { id: 'a', text: '' },
    });

    expect(listIds(differentials)).toEqual(['d', 'a']);
  });

  it('keep their index when one is edited', async () => {
    const { repository, note } = await saveDifferentials('ab');

    const { differentials } = await repository.editNote(note.id, {
      type: 'saveDifferential',
      differential: { id: 'a', text: 'New' },
    });

    expect(differentials).toEqual([
      { id: 'a', text: 'New' },
      { id: 'b', text: 'b' },
    ]);
  });
});

describe('pending entries', () => {
  const entry = buildPendingVitalSet({ typedText: { hr: '310', tempC: '98.' }, tempUnit: 'F' });

  it('survive a force-quit with invalid text, and leave the record unchanged', async () => {
    const { services, repository, clock, note } = await openRepositoryWithNote();
    clock.advanceMinutes(5);
    await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: entry });

    const reopenedRepository = await services.relaunch().getRepository();

    expect(await reopenedRepository.getNote(note.id)).toEqual({ ...note, pendingEntries: [entry] });
  });

  it('are replaced by id and keep their index', async () => {
    const { repository, note } = await openRepositoryWithNote();
    const secondEntry = buildPendingVitalSet();
    const editedEntry = { ...entry, typedText: { hr: '96' } };
    await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: entry });
    await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: secondEntry });

    expect(
      await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: editedEntry }),
    ).toEqual({
      pendingEntries: [editedEntry, secondEntry],
    });
  });

  it('are discarded without a change to the record', async () => {
    const { repository, note } = await openRepositoryWithNote();
    await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: entry });

    await repository.editNote(note.id, { type: 'deletePendingEntry', entryId: entry.record.id });

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('are rejected for an unknown note', async () => {
    const { repository } = await openRepositoryWithNote();

    await expect(
      repository.editNote('unknown', { type: 'savePendingEntry', pendingEntry: entry }),
    ).rejects.toMatchObject({
      name: 'StorageError',
    });
  });
});
