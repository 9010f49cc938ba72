import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { convertToStorageError, runInTransaction, type SqlConnection } from './connection';
import { ValidationError } from '../domain/validation';

export type Database = SqliteRemoteDatabase;

type Task<Result> = (database: Database) => Promise<Result>;

/** Serializes all use of one connection, because overlapping transactions on it would interleave. */
export interface DatabaseSession {
  read<Result>(task: Task<Result>): Promise<Result>;
  write<Result>(task: Task<Result>): Promise<Result>;
  /** Runs a write that deletes notes, then removes every remnant of their text from the file. */
  erase(task: Task<unknown>): Promise<void>;
  close(): Promise<void>;
}

export function createDatabaseSession(connection: SqlConnection): DatabaseSession {
  // The callback returns row arrays for every method, so Drizzle's single-row get() is unsupported.
  // sqlite-proxy reads `casing` only from its third argument, which follows the batch callback.
  const database = drizzle(
    async (sql, params) => ({ rows: await connection.query(sql, params) }),
    undefined,
    { casing: 'snake_case' },
  );
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task).catch((error: unknown) => {
      throw error instanceof ValidationError ? error : convertToStorageError(error);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(database)),
    write: (task) => enqueueTask(() => runInTransaction(connection, () => task(database))),
    erase: (task) =>
      enqueueTask(async () => {
        await runInTransaction(connection, () => task(database));
        // secure_delete misses the stale copies of a row that B-tree rebalancing leaves in the unused
        // space of live pages. VACUUM needs free disk space; if it fails, the deletion still stands.
        await connection.execute('VACUUM').catch(() => undefined);
      }),
    close: () => enqueueTask(() => connection.close()),
  };
}
