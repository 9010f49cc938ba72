import { StorageError, type StorageErrorReason } from '../domain/repository';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns each result row as an array of column values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements that have no parameters and no results. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openFile(fileName: string): Promise<SqlConnection>;
  /** Resolves also if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then throws, and must not replace error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Drizzle's error messages contain the bound parameters, so only a classification is kept. */
export function convertToStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const reason = classifyError(error);
  return new StorageError(reason, `Database operation failed with reason ${reason}`);
}

function classifyError(error: unknown): StorageErrorReason {
  const driverError = (error as Error | undefined)?.cause ?? error;
  const message = String(driverError);
  if (/disk image is malformed|malformed database schema|not a database/i.test(message))
    return 'corrupt';
  if (/disk is full/i.test(message)) return 'diskFull';
  return 'unknown';
}
