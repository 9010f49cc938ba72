import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { SqlConnection, SqlDriver } from '../../src/database/connection';
import { getDatabaseFileName } from '../../src/database/fileDiscovery';

export type SqlOperation = 'open' | 'read' | 'write' | 'deleteFile';

/** Runs before each statement. It can throw to fail the statement, or wait to delay it. */
export type StatementHook = (sql: string) => void | Promise<void>;

export interface FakeSqlDriver extends SqlDriver {
  /** The raw handle that the connection to `fileName` uses. It bypasses failures and hooks. */
  getDatabase(fileName?: string): Database.Database;
  countRows(tableName: string): number;
  /** Fails every such operation until `clearFailures`. A write fails at its COMMIT. */
  injectFailure(operation: SqlOperation, error?: Error): void;
  clearFailures(): void;
  /** Delays the start of each transaction with `setTimeout`, so fake timers control it. */
  setWriteDelay(delayMs: number): void;
  setStatementHook(hook: StatementHook | null): void;
  /** Acts as process death does: uncommitted writes are lost and later statements reject. */
  closeConnections(): void;
}

// SQLite's own defaults, which expo-sqlite keeps. better-sqlite3 enables foreign keys by default.
const DEFAULT_PRAGMAS = 'PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF';

/** Real SQLite. Files are in `directory` if given, and otherwise in memory until `deleteFile`. */
export function createFakeSqlDriver(directory?: string): FakeSqlDriver {
  const databases = new Map<string, Database.Database>();
  const connections = new Map<string, SqlConnection>();
  const failures = new Map<SqlOperation, Error>();
  let writeDelayMs = 0;
  let statementHook: StatementHook | null = null;

  function throwInjectedFailure(operation: SqlOperation): void {
    const error = failures.get(operation);
    if (error) throw error;
  }

  function getDatabase(fileName = getDatabaseFileName(1)): Database.Database {
    if (!databases.has(fileName)) {
      const database = new Database(directory ? join(directory, fileName) : ':memory:');
      databases.set(fileName, database.exec(DEFAULT_PRAGMAS));
    }
    return databases.get(fileName);
  }

  function closeDatabase(fileName: string): void {
    databases.get(fileName)?.close();
    databases.delete(fileName);
  }

  function closeConnection(fileName: string): void {
    if (!connections.delete(fileName)) return;
    if (directory) return closeDatabase(fileName);
    // Closing an in-memory database would discard its content, so only its state is reset.
    const database = getDatabase(fileName);
    if (database.inTransaction) database.exec('ROLLBACK');
    database.exec(DEFAULT_PRAGMAS);
  }

  function createConnection(fileName: string): SqlConnection {
    const database = getDatabase(fileName);
    const isOpen = () => connections.get(fileName) === connection;

    async function interceptStatement(sql: string): Promise<void> {
      if (writeDelayMs > 0 && sql.startsWith('BEGIN')) {
        await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
      }
      await statementHook?.(sql);
      if (!isOpen()) throw new Error(`The connection to ${fileName} is closed`);
      if (sql === 'COMMIT') throwInjectedFailure('write');
      if (/^select/i.test(sql) && !database.inTransaction) throwInjectedFailure('read');
    }

    const connection: SqlConnection = {
      async query(sql, params) {
        await interceptStatement(sql);
        const statement = database.prepare(sql);
        // Array.from moves the result from the native module's realm into that of the test.
        if (statement.reader) return Array.from(statement.raw().all(params));
        statement.run(params);
        return [];
      },
      async execute(sql) {
        await interceptStatement(sql);
        database.exec(sql);
      },
      async close() {
        if (isOpen()) closeConnection(fileName);
      },
    };
    return connection;
  }

  return {
    async openFile(fileName) {
      throwInjectedFailure('open');
      closeConnection(fileName);
      const connection = createConnection(fileName);
      connections.set(fileName, connection);
      return connection;
    },
    async deleteFile(fileName) {
      throwInjectedFailure('deleteFile');
      // expo-sqlite also throws on deleting a database that is open.
      if (connections.has(fileName)) throw new Error(`Cannot delete open database ${fileName}`);
      closeDatabase(fileName);
      if (directory) rmSync(join(directory, fileName), { force: true });
    },

    getDatabase,
    countRows: (tableName) =>
      getDatabase().prepare(`SELECT count(*) FROM ${tableName}`).pluck().get(),
    injectFailure(operation, error = new Error(`Injected ${operation} failure`)) {
      failures.set(operation, error);
    },
    clearFailures: () => failures.clear(),
    setWriteDelay(delayMs) {
      writeDelayMs = delayMs;
    },
    setStatementHook(hook) {
      statementHook = hook;
    },
    closeConnections: () => [...connections.keys()].forEach(closeConnection),
  };
}
