import * as v from 'valibot';

import { convertToStorageError, type SqlDriver } from './connection';
import { migrateDatabase } from './migrate';
import { createNoteRepository } from './noteRepository';
import { rebuildSearchText } from './noteWrites';
import { createDatabase, createDatabaseSession, type DatabaseSession } from './session';
import { readStoredJson, type KeyValueStorage } from '../domain/keyValueStorage';
import type { DatabaseFiles, NoteStorage } from '../domain/repository';
import type { Clock } from '../domain/time';

// Separate from the settings key, so that corrupt settings cannot change which file is opened.
const FILES_KEY = 'talus.databaseFiles';
const FILES_SCHEMA = v.object({ fileNumbers: v.array(v.number()), activeFileNumber: v.number() });
const INITIAL_FILES: DatabaseFiles = { fileNumbers: [1], activeFileNumber: 1 };

// expo-sqlite cannot list files, and the record of them can be lost. A new file takes the next
// number, so deletion also tries this many numbers above the highest recorded one.
const UNRECORDED_FILE_COUNT = 32;

// secure_delete overwrites deleted text. It requires the default DELETE journal: a WAL retains it.
// temp_store keeps the copy of the database that VACUUM makes out of temporary files.
const CONNECTION_PRAGMAS =
  'PRAGMA secure_delete = ON; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY';

export interface NoteStorageOptions {
  driver: SqlDriver;
  migrations: readonly string[];
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
}

export function getDatabaseFileName(fileNumber: number): string {
  return `talus-${fileNumber}.db`;
}

export function createNoteStorage(options: NoteStorageOptions): NoteStorage {
  const { driver, migrations, keyValueStorage, clock, createId } = options;
  let session: DatabaseSession | undefined;
  let cachedFiles: DatabaseFiles | undefined;

  async function getFiles(): Promise<DatabaseFiles> {
    cachedFiles ??= await readStoredJson(keyValueStorage, FILES_KEY, FILES_SCHEMA, INITIAL_FILES);
    return cachedFiles;
  }

  async function storeFiles(files: DatabaseFiles): Promise<void> {
    await keyValueStorage.setItem(FILES_KEY, JSON.stringify(files));
    cachedFiles = files;
  }

  async function closeSession(): Promise<void> {
    await session?.close().catch(() => undefined);
    session = undefined;
  }

  return {
    getFiles,

    async openRepository() {
      await closeSession();
      // The cache holds INITIAL_FILES after a failed read, which a retry must not reuse.
      cachedFiles = undefined;
      try {
        const connection = await driver.openFile(
          getDatabaseFileName((await getFiles()).activeFileNumber),
        );
        session = createDatabaseSession(connection);
        await connection.execute(CONNECTION_PRAGMAS);
        await migrateDatabase(connection, migrations, () =>
          rebuildSearchText(createDatabase(connection)),
        );
        return createNoteRepository(session, clock, createId);
      } catch (error) {
        throw convertToStorageError(error);
      }
    },

    async selectFile(fileNumber) {
      const { fileNumbers } = await getFiles();
      await storeFiles({
        fileNumbers: [...new Set([...fileNumbers, fileNumber])],
        activeFileNumber: fileNumber,
      });
    },

    async deleteAllFiles() {
      await closeSession();
      const lastFileNumber = Math.max(...(await getFiles()).fileNumbers) + UNRECORDED_FILE_COUNT;
      for (let fileNumber = lastFileNumber; fileNumber > 0; fileNumber--) {
        await driver.deleteFile(getDatabaseFileName(fileNumber));
        await driver.deleteFile(`${getDatabaseFileName(fileNumber)}-journal`);
      }
      await keyValueStorage.removeItem(FILES_KEY);
      cachedFiles = undefined;
    },
  };
}
