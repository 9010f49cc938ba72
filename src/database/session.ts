import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { ValidationError } from '../domain/validation';
import { convertToStorageError, runInTransaction, type SqlConnection } from './connection';

export type Database = SqliteRemoteDatabase;

type Task<Result> = (database: Database) => Promise<Result>;

/** Serializes all use of one connection, because overlapping transactions on it would interleave. */
export interface DatabaseSession {
  read<Result>(task: Task<Result>): Promise<Result>;
  write<Result>(task: Task<Result>): Promise<Result>;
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
    close: () => enqueueTask(() => connection.close()),
  };
}
