import Database from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { SETTINGS_SCHEMA } from '../../src/domain/settings';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import FORMAT_1_NOTES from '../fixtures/format1Notes.json';
import FORMAT_1_SETTINGS from '../fixtures/format1Settings.json';
import { createTemporaryDirectory } from './temporaryDirectory';
import { parse } from 'valibot';

const [EDITED_NOTE, PENDING_NOTE] = FORMAT_1_NOTES;

/** Opens a copy of the fixture, after running `script` on it in format 1. */
async function openFixture(script = '') {
  const directory = createTemporaryDirectory();
  const path = join(directory, 'talus-1.db');
  copyFileSync(join(__dirname, '../fixtures/format1.db'), path);
  new Database(path).exec(script).close();
  return createFakeServices({ driver: createFakeSqlDriver(directory) }).getRepository();
}

async function readMigratedNote({ id }) {
  return (await openFixture()).getNote(id);
}

/** Shallow is a value of breathingEffort in format 1, and of breathingDepth in format 2. */
function moveShallowBreathing(record) {
  if (record.breathingEffort !== 'Shallow') return record;
  return { ...record, breathingEffort: null, breathingDepth: 'Shallow' };
}

describe.each(FORMAT_1_NOTES)('patient $patientNumber of format 1', (storedNote) => {
  it('opens with every stored value', async () => {
    const { isEditedAfterCompletion, evacuation, ...values } = storedNote;
    const { handoverTo, handoverAt, ...decision } = evacuation;

    expect(await readMigratedNote(storedNote)).toMatchObject({
      ...values,
      evacuation: { ...decision, outcomeParty: handoverTo, outcomeAt: handoverAt },
      vitalSets: values.vitalSets.map(moveShallowBreathing),
      pendingEntries: values.pendingEntries.map((entry) => ({
        ...entry,
        record: moveShallowBreathing(entry.record),
      })),
      unreadableValues: [],
    });
  });

  it('gains no time, category, amendment or incident', async () => {
    const note = await readMigratedNote(storedNote);

    expect(note).toMatchObject({
      incidentId: null,
      historyEntries: [],
      amendments: [],
      interventions: storedNote.interventions.map(() => ({ category: null, responseAt: null })),
      exam: Object.fromEntries(
        Object.keys(storedNote.exam).map((region) => [region, { notedAt: null }]),
      ),
    });
  });
});

it('gives the outcome Handed over to each note with a handover name or time', async () => {
  const repository = await openFixture();

  const notes = await Promise.all(FORMAT_1_NOTES.map(({ id }) => repository.getNote(id)));

  expect(notes.map(({ evacuation }) => evacuation.outcome)).toEqual([
    'HandedOver',
    'HandedOver',
    'HandedOver',
    null,
    null,
  ]);
});

it('keeps the time of an edit after completion as not itemized', async () => {
  const repository = await openFixture();

  const notes = await Promise.all(FORMAT_1_NOTES.map(({ id }) => repository.getNote(id)));

  expect(notes.map((note) => note.unitemizedEditAt)).toEqual([
    EDITED_NOTE.updatedAt,
    null,
    null,
    null,
    null,
  ]);
});

it('gives a pending intervention no category', async () => {
  expect((await readMigratedNote(PENDING_NOTE)).pendingEntries.at(-1).record.category).toBeNull();
});

it.each(['oneil', 'ankle pain', 'Pt 1'])('finds an old note by %j', async (searchText) => {
  const repository = await openFixture();

  const summaries = await repository.listNotes({ searchText, status: null, limit: 10 });

  expect(summaries.map(({ id }) => id)).toContain(EDITED_NOTE.id);
});

it('does not reuse the number of a deleted note', async () => {
  const repository = await openFixture();

  expect((await repository.createNote({ providerName: '' })).patientNumber).toBe(7);
});

it('migrates a file whose pending entries are not JSON', async () => {
  const repository = await openFixture(`UPDATE pending_entries SET entry = '{"kind":'`);

  expect((await repository.getNote(PENDING_NOTE.id)).unreadableValues).toHaveLength(3);
});

it('reads the settings of format 1 unchanged', () => {
  expect(parse(SETTINGS_SCHEMA, FORMAT_1_SETTINGS)).toEqual(FORMAT_1_SETTINGS);
});
