import { OBSERVATION_OPTIONS } from '../../src/domain/vitalSet';
import {
  buildHistoryEntry,
  buildIntervention,
  buildPendingIntervention,
  buildPendingVitalSet,
  buildVitalSet,
} from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { openRepositoryWithNote } from './repositoryFixture';

const listIds = (entries) => entries.map(({ id }) => id);

describe.each([
  {
    list: 'vitalSets',
    buildEntry: (id, takenAt = DEFAULT_NOW, note = '') =>
      buildVitalSet({ id, takenAt, note, hr: 80 }),
    buildPendingEntry: (record) => buildPendingVitalSet({ record, typedText: { hr: '310' } }),
  },
  {
    list: 'interventions',
    buildEntry: (id, at = DEFAULT_NOW, response = '') => buildIntervention({ id, at, response }),
    buildPendingEntry: buildPendingIntervention,
  },
  {
    list: 'historyEntries',
    buildEntry: (id, at = DEFAULT_NOW, locationText = 'Hut') =>
      buildHistoryEntry({ kind: 'move', id, at, locationText }),
    buildPendingEntry: (record) => ({ kind: 'history', openedAt: record.at, record }),
  },
])('$list', ({ list, buildEntry, buildPendingEntry }) => {
  async function saveEntries(...entries) {
    const fixture = await openRepositoryWithNote();
    await Promise.all(entries.map((entry) => fixture.storeEdits({ type: 'saveEntry', entry })));
    return { ...fixture, note: await fixture.repository.getNote(fixture.note.id) };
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

  it('become the last of their minute when their time changes', async () => {
    const { note } = await saveEntries(
      buildEntry('a', DEFAULT_NOW - 1),
      buildEntry('b'),
      buildEntry('a'),
    );

    expect(listIds(note[list])).toEqual(['b', 'a']);
  });

  it('lose only the deleted entry', async () => {
    const { storeEdits } = await saveEntries(buildEntry('a'), buildEntry('b'));

    const note = await storeEdits({ type: 'deleteEntry', entryId: 'a' });

    expect(listIds(note[list])).toEqual(['b']);
  });

  it('cannot be deleted through another note', async () => {
    const { repository, note } = await saveEntries(buildEntry('a'));
    const otherNote = await repository.createNote({ providerName: '' });

    await repository.editNote(otherNote.id, { type: 'deleteEntry', entryId: 'a' });

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it.each([
    { type: 'saveEntry', entry: buildEntry('a') },
    { type: 'deleteEntry', entryId: 'a' },
  ])('$type deletes only the pending entry with the same id', async (edit) => {
    const { storeEdits } = await saveEntries(buildEntry('a'));
    const otherPendingEntry = buildPendingEntry(buildEntry('b'));
    await storeEdits(
      { type: 'savePendingEntry', pendingEntry: buildPendingEntry(buildEntry('a')) },
      { type: 'savePendingEntry', pendingEntry: otherPendingEntry },
    );

    expect((await storeEdits(edit)).pendingEntries).toEqual([otherPendingEntry]);
  });
});

it('stores every value of a vital set', async () => {
  const { storeEdits } = await openRepositoryWithNote();
  const entry = buildVitalSet({
    ...Object.fromEntries(
      Object.entries(OBSERVATION_OPTIONS).map(([name, options]) => [name, options[0]]),
    ),
    ...{ hr: 0, rr: 16, spo2: 97, sbp: 120, dbp: 80, tempC: 37.94, outOfRangeTempC: 16.9 },
    ...{ avpu: 'V', gcs: 12, painScore: 0, glucose: { value: 5.4, unit: 'mmol/L' } },
    ...{ skin: 'Hives', note: 'Seated' },
  });

  expect((await storeEdits({ type: 'saveEntry', entry })).vitalSets).toEqual([entry]);
});

it('stores every value of an intervention', async () => {
  const { storeEdits } = await openRepositoryWithNote();
  const entry = buildIntervention({
    at: DEFAULT_NOW - 600_000,
    category: 'FluidIn',
    volumeMl: 500,
    isOngoing: true,
    stoppedAt: DEFAULT_NOW - 60_000,
    response: 'Less thirsty',
    responseAt: DEFAULT_NOW,
  });

  expect((await storeEdits({ type: 'saveEntry', entry })).interventions).toEqual([entry]);
});

describe('differentials', () => {
  const buildSaveEdit = (id, text = id) => ({
    type: 'saveDifferential',
    differential: { id, text },
  });

  async function saveDifferentials(ids) {
    const fixture = await openRepositoryWithNote();
    await fixture.storeEdits(...[...ids].map((id) => buildSaveEdit(id)));
    return fixture;
  }

  const saveLongestList = () =>
    saveDifferentials(Array.from({ length: 100 }, (_, index) => `p${index}`));

  it.each([
    ['a', 1, 'bac'],
    ['a', 2, 'bca'],
    ['c', 0, 'cab'],
    ['a', -1, 'abc'],
    ['c', 3, 'abc'],
    ['unknown', 0, 'abc'],
  ])('after moving %s to index %d are ordered %s', async (id, toIndex, expectedOrder) => {
    const { storeEdits } = await saveDifferentials('abc');

    const note = await storeEdits({ type: 'moveDifferential', differentialId: id, toIndex });

    expect(listIds(note.differentials)).toEqual([...expectedOrder]);
  });

  it('write only the moved rows', async () => {
    const { storeEdits, driver } = await saveLongestList();
    driver.getDatabase().exec(`CREATE TEMP TABLE updated_ids (id);
      CREATE TEMP TRIGGER record_update AFTER UPDATE ON differentials
      BEGIN INSERT INTO updated_ids VALUES (new.id); END`);

    await storeEdits({ type: 'moveDifferential', differentialId: 'p50', toIndex: 49 });

    const updatedIds = driver.getDatabase().prepare('SELECT id FROM updated_ids ORDER BY id');
    expect(updatedIds.pluck().all()).toEqual(['p49', 'p50']);
  });

  it('are limited to 100', async () => {
    const { storeEdits } = await saveLongestList();

    await expect(storeEdits(buildSaveEdit('extra'))).rejects.toMatchObject({ code: 'tooMany' });
  });

  it('are appended at the end after earlier ones are deleted', async () => {
    const { storeEdits } = await saveDifferentials('bcd');
    await storeEdits({ type: 'deleteDifferential', differentialId: 'b' });
    await storeEdits({ type: 'deleteDifferential', differentialId: 'c' });

    expect(listIds((await storeEdits(buildSaveEdit('a'))).differentials)).toEqual(['d', 'a']);
  });

  it('keep their index when one is edited', async () => {
    const { storeEdits } = await saveDifferentials('ab');

    expect((await storeEdits(buildSaveEdit('a', 'New'))).differentials).toEqual([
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

    await repository.editNote(note.id, { type: 'savePendingEntry', pendingEntry: editedEntry });

    expect(await repository.getNote(note.id)).toMatchObject({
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
