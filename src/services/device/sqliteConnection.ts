import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from '../../database/connection';

export const MAX_IDLE_STATEMENT_COUNT = 32;

/** finalizeAsync rethrows the error of a failed execution, which its caller already has. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/** Keeps recent statements prepared, which saves two native calls and the parsing of each query. */
export function createConnection(
  database: Pick<SQLiteDatabase, 'prepareAsync' | 'execAsync' | 'closeAsync'>,
): SqlConnection {
  /** By SQL text, least recently used first. A running statement is absent: it has one cursor. */
  const idleStatements = new Map<string, SQLiteStatement>();

  async function finalizeIdleStatements(sqlTexts: string[]): Promise<void> {
    const statements = sqlTexts.flatMap((sql) => takeIdleStatement(sql) ?? []);
    await Promise.all(statements.map(finalizeStatement));
  }

  function takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return finalizeStatement(statement);
    idleStatements.set(sql, statement);
    return finalizeIdleStatements([...idleStatements.keys()].slice(0, -MAX_IDLE_STATEMENT_COUNT));
  }

  return {
    async query(sql, params) {
      const statement = takeIdleStatement(sql) ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        await releaseStatement(sql, statement);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
    execute: (sql) => database.execAsync(sql),
    async close() {
      await finalizeIdleStatements([...idleStatements.keys()]);
      await database.closeAsync();
    },
  };
}
