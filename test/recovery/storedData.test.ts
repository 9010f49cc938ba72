import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getFailureReason } from '../../src/domain/repository';
import { createStores } from '../../src/stores/StoresContext';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { createLabeledNotes } from '../builders/labeledNotes';
import { fillRequiredFields } from '../builders/storedNote';
import { createTemporaryDirectory } from '../database/temporaryDirectory';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';

const PAGE_SIZE = 4096;
const NOTE_COUNT = 30;
const MARKER = 'ZQMARKER';
const FILE_NAME = 'talus-1.db';

async function startStores(services) {
  const stores = createStores(services);
  await stores.commands.openDatabase();
  return stores;
}

function containsMarker(directory) {
  return readdirSync(directory).some((name) =>
    readFileSync(join(directory, name)).includes(MARKER),
  );
}

describe('a 30-note file with any one page zeroed', () => {
  let intactBytes;
  let noteIds;

  beforeAll(async () => {
    const services = createFakeServices();
    const repository = await services.getRepository();
    noteIds = await createLabeledNotes(repository, Array(NOTE_COUNT).fill(MARKER));
    for (const noteId of noteIds) await fillRequiredFields(repository, noteId);
    intactBytes = services.driver.getDatabase().serialize();
  });

  /** Resolves with the indexes of the pages for which `isHandled` resolves with false. */
  async function listUnhandledPages(isHandled) {
    const pageIndexes = [];
    for (let pageIndex = 0; pageIndex < intactBytes.length / PAGE_SIZE; pageIndex++) {
      const directory = createTemporaryDirectory();
      const offset = pageIndex * PAGE_SIZE;
      const bytes = Buffer.from(intactBytes).fill(0, offset, offset + PAGE_SIZE);
      writeFileSync(join(directory, FILE_NAME), bytes);
      const services = createFakeServices({ driver: createFakeSqlDriver(directory) });
      if (!(await isHandled(await startStores(services), directory))) pageIndexes.push(pageIndex);
      services.driver.closeConnections();
    }
    return pageIndexes;
  }

  async function recordPatient({ commands }) {
    const noteId = await commands.createNote();
    await commands.editNote(noteId, { type: 'saveEntry', entry: buildVitalSet({ hr: 80 }) });
    const entry = buildIntervention({ description: 'Splint' });
    await commands.editNote(noteId, { type: 'saveEntry', entry });
  }

  /** The reason of the first failure while opening, recording and reading, or null. */
  async function findFailureReason(stores) {
    const { failureReason } = stores.databaseStore.getState();
    if (failureReason) return failureReason;
    try {
      await recordPatient(stores);
      await stores.commands.readNotes(noteIds);
      return null;
    } catch (error) {
      return getFailureReason(error);
    }
  }

  it('is erased by Delete all notes', async () => {
    const pageIndexes = await listUnhandledPages(async ({ commands }, directory) => {
      await commands.deleteAllNotes();
      return !containsMarker(directory) && (await commands.countNotes()) === 0;
    });

    expect(pageIndexes).toEqual([]);
  });

  it('fails only as corrupt, and then records in a new file', async () => {
    let failureCount = 0;

    const pageIndexes = await listUnhandledPages(async (stores) => {
      const reason = await findFailureReason(stores);
      if (reason === null) return true;
      failureCount++;
      await stores.commands.switchFile(2);
      return reason === 'corrupt' && (await findFailureReason(stores)) === null;
    });

    expect(pageIndexes).toEqual([]);
    expect(failureCount).toBeGreaterThan(0);
  });
});

it('keeps the numbers of several notes that are copied to another file', async () => {
  const services = createFakeServices();
  const noteIds = await createLabeledNotes(await services.getRepository(), ['', '', '']);
  const { commands } = await startStores(services);
  for (const noteId of [noteIds[2], noteIds[1]]) {
    commands.retainNote(noteId);
    await commands.loadNote(noteId);
  }

  await commands.switchFile(2);

  const copies = await commands.readNotes(noteIds);
  expect(copies.map(({ note }) => note.patientNumber)).toEqual([2, 3]);
});

describe('the remnant of a deleted note', () => {
  /** Deletes a note with secure_delete off, which leaves its text as B-tree rebalancing can. */
  async function deleteNoteWithRemnant() {
    const directory = createTemporaryDirectory();
    const services = createFakeServices({ driver: createFakeSqlDriver(directory) });
    const { commands } = await startStores(services);
    const [noteId] = await createLabeledNotes(await services.getRepository(), [MARKER]);
    services.driver.getDatabase().pragma('secure_delete = OFF');
    await commands.deleteNote(noteId);
    return { directory, services, commands };
  }

  async function enterBackgroundWithFailingVacuum({ services, commands }) {
    services.driver.setStatementHook((sql) => {
      if (sql === 'VACUUM') throw new Error('database or disk is full');
    });
    await commands.enterBackground();
    services.driver.setStatementHook(null);
  }

  it('is erased when the app goes to the background', async () => {
    const { directory, commands } = await deleteNoteWithRemnant();
    expect(containsMarker(directory)).toBe(true);

    await commands.enterBackground();

    expect(containsMarker(directory)).toBe(false);
  });

  it('is erased the next time if VACUUM fails', async () => {
    const fixture = await deleteNoteWithRemnant();
    await enterBackgroundWithFailingVacuum(fixture);
    expect(containsMarker(fixture.directory)).toBe(true);

    await fixture.commands.enterBackground();

    expect(containsMarker(fixture.directory)).toBe(false);
  });

  it('is erased after a relaunch if VACUUM fails', async () => {
    const fixture = await deleteNoteWithRemnant();
    await enterBackgroundWithFailingVacuum(fixture);
    const { commands } = await startStores(fixture.services.relaunch());

    await commands.enterBackground();

    expect(containsMarker(fixture.directory)).toBe(false);
  });
});
