import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { convertToStorageError, runInTransaction, type SqlConnection } from './connection';
import { ValidationError } from '../domain/validationError';

export type Database = SqliteRemoteDatabase;

type Task<Result> = (database: Database) => Promise<Result>;

/** Serializes all use of one connection, because overlapping transactions on it would interleave. */
export interface DatabaseSession {
  /** Runs `task` outside a transaction. */
  runTask<Result>(task: Task<Result>): Promise<Result>;
  /** `onCommit` is called before any later task starts. */
  runWriteTask<Result>(task: Task<Result>, onCommit?: (result: Result) => void): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  // The callback returns row arrays for every method, so Drizzle's single-row get() is unsupported.
  // sqlite-proxy reads `casing` only from its third argument, which follows the batch callback.
  return drizzle(
    async (sql, params) => ({ rows: await connection.query(sql, params) }),
    undefined,
    { casing: 'snake_case' },
  );
}

/** Calls `prepareQueries` once for each database, because Drizzle builds SQL slower than it runs. */
export function cachePerDatabase<Queries>(
  prepareQueries: (database: Database) => Queries,
): (database: Database) => Queries {
  const cache = new WeakMap<Database, Queries>();
  return (database) => {
    const queries = cache.get(database) ?? prepareQueries(database);
    cache.set(database, queries);
    return queries;
  };
}

export function createDatabaseSession(connection: SqlConnection): DatabaseSession {
  const database = createDatabase(connection);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task).catch((error: unknown) => {
      throw error instanceof ValidationError ? error : convertToStorageError(error);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runTask: (task) => enqueueTask(() => task(database)),
    runWriteTask: (task, onCommit) =>
      enqueueTask(async () => {
        const result = await runInTransaction(connection, () => task(database));
        onCommit?.(result);
        return result;
      }),
    close: () => enqueueTask(() => connection.close()),
  };
}
