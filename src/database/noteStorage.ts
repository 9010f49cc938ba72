import * as v from 'valibot';

import { convertToStorageError, type SqlConnection, type SqlDriver } from './connection';
import { discoverFileNumbers, getDatabaseFileName } from './fileDiscovery';
import { migrateDatabase } from './migrate';
import { createNoteRepository } from './noteRepository';
import { rebuildSearchText } from './noteWrites';
import { createDatabase, createDatabaseSession, type DatabaseSession } from './session';
import type { KeyValueStorage } from '../domain/keyValueStorage';
import type { DatabaseFiles, NoteStorage } from '../domain/repository';
import type { Clock } from '../domain/time';

// Separate from the settings key, so that corrupt settings cannot change which file is opened.
export const FILES_KEY = 'talus.databaseFiles';
const FILE_NUMBER_SCHEMA = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1000));
const STORED_FILES_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ fileNumbers: v.array(FILE_NUMBER_SCHEMA), activeFileNumber: FILE_NUMBER_SCHEMA }),
  v.check(({ fileNumbers, activeFileNumber }) => fileNumbers.includes(activeFileNumber)),
);
const INITIAL_FILES: DatabaseFiles = { fileNumbers: [1], activeFileNumber: 1 };

// The record of files can omit one. A new file takes the next number, so deletion also tries this
// many numbers above the highest recorded one.
const UNRECORDED_FILE_COUNT = 32;

/** At the default cache_size of 2,000 KiB, a search of 10,000 notes evicts the list's pages. */
export const PAGE_CACHE_KIB = 8000;

// secure_delete overwrites deleted text. It requires the default DELETE journal: a WAL retains it.
// temp_store keeps the copy of the database that VACUUM makes out of temporary files.
const CONNECTION_PRAGMAS = `PRAGMA secure_delete = ON; PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY; PRAGMA cache_size = -${PAGE_CACHE_KIB}`;

export interface NoteStorageOptions {
  driver: SqlDriver;
  migrations: readonly string[];
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
}

export function createNoteStorage(options: NoteStorageOptions): NoteStorage {
  const { driver, migrations, keyValueStorage, clock, createId } = options;
  let activeSession: DatabaseSession | undefined;
  let cachedFiles: DatabaseFiles | undefined;

  async function storeFiles(files: DatabaseFiles): Promise<void> {
    await keyValueStorage.setItem(FILES_KEY, JSON.stringify(files));
    cachedFiles = files;
  }

  /** Without a valid record, the files are discovered and the newest is active. Never rejects. */
  async function readFiles(): Promise<DatabaseFiles> {
    const json = await keyValueStorage.getItem(FILES_KEY).catch(() => undefined);
    const record = v.safeParse(STORED_FILES_SCHEMA, json);
    if (record.success) return record.output;

    const fileNumbers = await discoverFileNumbers(driver).catch(() => null);
    if (!fileNumbers) return INITIAL_FILES;
    const files = { fileNumbers, activeFileNumber: Math.max(...fileNumbers) };
    // A record that could not be read may be valid, so it is not replaced.
    if (json !== undefined) await storeFiles(files).catch(() => undefined);
    return files;
  }

  async function getFiles(): Promise<DatabaseFiles> {
    cachedFiles ??= await readFiles();
    return cachedFiles;
  }

  async function openSession(fileNumber: number): Promise<DatabaseSession> {
    let connection: SqlConnection | undefined;
    try {
      connection = await driver.openFile(getDatabaseFileName(fileNumber));
      const database = createDatabase(connection);
      await connection.execute(CONNECTION_PRAGMAS);
      await migrateDatabase(connection, migrations, () => rebuildSearchText(database));
      return createDatabaseSession(connection);
    } catch (error) {
      // expo-sqlite rejects the deletion of a file that has an open connection.
      await connection?.close().catch(() => undefined);
      throw convertToStorageError(error);
    }
  }

  async function closeActiveSession(): Promise<void> {
    await activeSession?.close().catch(() => undefined);
    activeSession = undefined;
  }

  return {
    getFiles,

    async openRepository() {
      await closeActiveSession();
      // The cache can hold the result of a failed read, which a retry must not reuse.
      cachedFiles = await readFiles();
      activeSession = await openSession(cachedFiles.activeFileNumber);
      return createNoteRepository(activeSession, clock, createId);
    },

    async selectFile(fileNumber) {
      const { fileNumbers, activeFileNumber } = await getFiles();
      // A file that does not open is rejected here, while the active one is still open.
      if (fileNumber !== activeFileNumber) await (await openSession(fileNumber)).close();
      await storeFiles({
        fileNumbers: [...new Set([...fileNumbers, fileNumber])],
        activeFileNumber: fileNumber,
      });
    },

    async deleteAllFiles() {
      await closeActiveSession();
      const lastFileNumber = Math.max(...(await getFiles()).fileNumbers) + UNRECORDED_FILE_COUNT;
      for (let fileNumber = lastFileNumber; fileNumber > 0; fileNumber--) {
        await driver.deleteFile(getDatabaseFileName(fileNumber));
        await driver.deleteFile(`${getDatabaseFileName(fileNumber)}-journal`);
      }
      // The notes are gone, so a failure to reset the record is not a failed deletion.
      await storeFiles(INITIAL_FILES).catch(() => undefined);
    },
  };
}
