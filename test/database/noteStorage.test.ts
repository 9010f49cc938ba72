import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FILES_KEY } from '../../src/database/noteStorage';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import {
  continueInSecondFile,
  overwriteHeader,
  overwriteSchema,
  overwriteTables,
  relaunchWithModifiedFile,
  setNewerVersion,
  truncateFile,
} from './fileFixture';
import { openRepositoryWithNote } from './repositoryFixture';
import { createTemporaryDirectory } from './temporaryDirectory';

describe('openRepository', () => {
  it.each([
    ['journal_mode', 'delete'],
    ['synchronous', 2],
    ['secure_delete', 1],
    ['foreign_keys', 1],
    ['temp_store', 2],
  ])('leaves PRAGMA %s at %s', async (pragma, expectedValue) => {
    const driver = createFakeSqlDriver(createTemporaryDirectory());

    await createFakeServices({ driver }).noteStorage.openRepository();

    expect(driver.getDatabase().pragma(pragma, { simple: true })).toBe(expectedValue);
  });

  describe.each([
    ['an overwritten header', overwriteHeader, 'corrupt'],
    ['an overwritten schema', overwriteSchema, 'corrupt'],
    ['a truncated file', truncateFile, 'corrupt'],
    ['a newer version', setNewerVersion, 'newerVersion'],
  ])('with %s', (_name, modifyFile, reason) => {
    it(`rejects with the reason ${reason}, and leaves the file byte-identical`, async () => {
      const { noteStorage, isFileUnchanged } = await relaunchWithModifiedFile(modifyFile);

      await expect(noteStorage.openRepository()).rejects.toMatchObject({ reason });

      expect(isFileUnchanged()).toBe(true);
    });

    it('continues in a new file, and leaves the first byte-identical', async () => {
      const { noteStorage, isFileUnchanged } = await relaunchWithModifiedFile(modifyFile);

      await continueInSecondFile(noteStorage);

      expect(isFileUnchanged()).toBe(true);
    });
  });

  it('reports a corrupt table as corrupt when it is read', async () => {
    const { noteStorage, note } = await relaunchWithModifiedFile(overwriteTables);
    const repository = await noteStorage.openRepository();

    await expect(repository.getNote(note.id)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('succeeds when it is called again after a failure', async () => {
    const { services, driver, note } = await openRepositoryWithNote();
    driver.injectFailure('open');
    await expect(services.noteStorage.openRepository()).rejects.toMatchObject({
      reason: 'unknown',
    });
    driver.clearFailures();

    const repository = await services.noteStorage.openRepository();

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('commits a queued write before it closes the previous repository', async () => {
    const { services, repository, driver, note } = await openRepositoryWithNote();
    driver.setWriteDelay(20);

    const [updatedNote, nextRepository] = await Promise.all([
      repository.editNote(note.id, { type: 'setFields', patch: { monitoring: 'Hourly' } }),
      services.noteStorage.openRepository(),
    ]);

    expect(await nextRepository.getNote(note.id)).toEqual(updatedNote);
  });
});

describe('selectFile', () => {
  it('persists across a relaunch', async () => {
    const { services, noteStorage } = await relaunchWithModifiedFile(overwriteHeader);
    const note = await continueInSecondFile(noteStorage);

    const repository = await services.relaunch().getRepository();

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('rejects a file that does not open, and keeps the active repository usable', async () => {
    const { noteStorage } = await relaunchWithModifiedFile(overwriteHeader);
    await noteStorage.selectFile(2);
    const repository = await noteStorage.openRepository();

    await expect(noteStorage.selectFile(1)).rejects.toMatchObject({ reason: 'corrupt' });

    expect((await noteStorage.getFiles()).activeFileNumber).toBe(2);
    expect(await repository.countNotes()).toBe(0);
  });

  it('switches back to a file, and keeps both listed', async () => {
    const { noteStorage } = createFakeServices();
    await noteStorage.selectFile(2);

    await noteStorage.selectFile(1);

    expect(await noteStorage.getFiles()).toEqual({ fileNumbers: [1, 2], activeFileNumber: 1 });
  });

  it('keeps the active file when the selection cannot be stored', async () => {
    const { noteStorage, keyValueStorage } = createFakeServices();
    keyValueStorage.injectFailure('write');

    await expect(noteStorage.selectFile(2)).rejects.toThrow();

    expect(await noteStorage.getFiles()).toEqual({ fileNumbers: [1], activeFileNumber: 1 });
  });
});

const RECORD_FAULTS = [
  ['is absent', (storage) => storage.items.delete(FILES_KEY)],
  ['is not JSON', (storage) => storage.items.set(FILES_KEY, '{"fileNum')],
  [
    'lists no file',
    (storage) => storage.items.set(FILES_KEY, '{"fileNumbers":[],"activeFileNumber":1}'),
  ],
  ['cannot be read', (storage) => storage.injectFailure('read')],
];

/** Leaves file 1 corrupt and a note in file 2, calls `corruptRecord`, and relaunches. */
async function relaunchWithTwoFiles(corruptRecord) {
  const { services, directory } = await relaunchWithModifiedFile(overwriteHeader);
  const note = await continueInSecondFile(services.noteStorage);
  corruptRecord(services.keyValueStorage);
  return { ...services.relaunch(), directory, note };
}

describe.each(RECORD_FAULTS)('if the record of files %s', (_name, corruptRecord) => {
  it('opens the newest file', async () => {
    const { noteStorage, note } = await relaunchWithTwoFiles(corruptRecord);

    const repository = await noteStorage.openRepository();

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('leaves no database file after deleteAllFiles', async () => {
    const { noteStorage, directory } = await relaunchWithTwoFiles(corruptRecord);

    await noteStorage.deleteAllFiles();

    expect(readdirSync(directory)).toEqual([]);
  });
});

describe('discovering files without a record', () => {
  it('lists a corrupt file, and a file after a gap in the numbers', async () => {
    const { noteStorage, directory } = await relaunchWithTwoFiles(({ items }) => items.clear());
    writeFileSync(join(directory, 'talus-4.db'), 'Not a database');

    expect((await noteStorage.getFiles()).fileNumbers).toEqual([1, 2, 4]);
  });

  it('leaves one file at first launch', async () => {
    const directory = createTemporaryDirectory();

    await createFakeServices({ driver: createFakeSqlDriver(directory) }).getRepository();

    expect(readdirSync(directory)).toEqual(['talus-1.db']);
  });

  it('does not replace a record that could not be read', async () => {
    const services = createFakeServices();
    await services.noteStorage.selectFile(2);
    await services.noteStorage.selectFile(1);
    services.keyValueStorage.injectFailure('read');

    await services.relaunch().getRepository();

    services.keyValueStorage.clearFailures();
    expect((await services.relaunch().noteStorage.getFiles()).activeFileNumber).toBe(1);
  });
});

describe('deleteAllFiles', () => {
  it('deletes a journal and a file that the record omits', async () => {
    const { noteStorage, directory } = await relaunchWithModifiedFile(overwriteHeader);
    writeFileSync(join(directory, 'talus-1.db-journal'), 'Journal content');
    writeFileSync(join(directory, 'talus-9.db'), 'Note content');

    await noteStorage.deleteAllFiles();

    expect(readdirSync(directory)).toEqual([]);
  });

  it('resets the record to one file', async () => {
    const { services, noteStorage } = await relaunchWithModifiedFile(overwriteHeader);
    await continueInSecondFile(noteStorage);

    await noteStorage.deleteAllFiles();

    expect((await services.relaunch().noteStorage.getFiles()).fileNumbers).toEqual([1]);
  });

  it('keeps a file listed when it cannot be deleted', async () => {
    const { noteStorage, driver } = await relaunchWithModifiedFile(overwriteHeader);
    await continueInSecondFile(noteStorage);
    driver.injectFailure('deleteFile');

    await expect(noteStorage.deleteAllFiles()).rejects.toThrow();

    expect((await noteStorage.getFiles()).fileNumbers).toEqual([1, 2]);
  });

  it('resolves when only the record cannot be written', async () => {
    const { noteStorage, keyValueStorage } = await relaunchWithModifiedFile(overwriteHeader);
    keyValueStorage.injectFailure('write');

    await expect(noteStorage.deleteAllFiles()).resolves.toBeUndefined();
  });
});
