import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import { openRepositoryWithNote } from './repositoryFixture';
import { createTemporaryDirectory } from './temporaryDirectory';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;

export const overwriteHeader = (path) => writeFileSync(path, readFileSync(path).fill('x', 0, 100));
export const overwriteSchema = (path) =>
  writeFileSync(path, readFileSync(path).fill('x', 100, PAGE_SIZE));
export const overwriteTables = (path) => {
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.fill('x', PAGE_SIZE, 2 * PAGE_SIZE));
};
export const truncateFile = (path) => truncateSync(path, 2 * PAGE_SIZE);

export function setNewerVersion(path) {
  const bytes = readFileSync(path);
  bytes.writeInt32BE(bytes.readInt32BE(USER_VERSION_OFFSET) + 1, USER_VERSION_OFFSET);
  writeFileSync(path, bytes);
}

/** Stores one note in a real file, quits, and passes the path of the file to `modifyFile`. */
export async function relaunchWithModifiedFile(modifyFile) {
  const directory = createTemporaryDirectory();
  const fixture = await openRepositoryWithNote({ driver: createFakeSqlDriver(directory) });
  const services = fixture.services.relaunch();
  const path = join(directory, 'talus-1.db');
  modifyFile(path);
  const originalBytes = readFileSync(path);
  const isFileUnchanged = () => readFileSync(path).equals(originalBytes);
  return { services, ...services, directory, note: fixture.note, isFileUnchanged };
}

export async function continueInSecondFile(noteStorage) {
  await expect(noteStorage.openRepository()).rejects.toThrow();
  await noteStorage.selectFile(2);
  const repository = await noteStorage.openRepository();
  return repository.createNote({ providerName: '' });
}
