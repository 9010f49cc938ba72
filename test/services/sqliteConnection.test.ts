import type { SQLiteStatement } from 'expo-sqlite';

import {
  createConnection,
  MAX_IDLE_STATEMENT_COUNT,
} from '../../src/services/device/sqliteConnection';

/** Each statement returns its parameters as one row, and rejects the parameter "invalid". */
function createFixture() {
  const preparedSql: string[] = [];
  const openStatements = new Set<object>();
  const connection = createConnection({
    async prepareAsync(sql) {
      let boundParams: unknown[] = [];
      const statement: object = {
        async executeForRawResultAsync(params: unknown[]) {
          if (params.includes('invalid')) throw new Error('Injected execution failure');
          boundParams = params;
          return { getAllAsync: async () => [boundParams] };
        },
        finalizeAsync: async () => void openStatements.delete(statement),
      };
      preparedSql.push(sql);
      openStatements.add(statement);
      return statement as SQLiteStatement;
    },
    execAsync: async () => undefined,
    closeAsync: async () => undefined,
  });
  return { connection, preparedSql, openStatements };
}

test('prepares a repeated query once', async () => {
  const { connection, preparedSql } = createFixture();
  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);
  expect(preparedSql).toEqual(['SELECT ?']);
});

test('gives overlapping runs of one query their own rows', async () => {
  const { connection } = createFixture();
  await connection.query('SELECT ?', [0]);
  const results = await Promise.all([1, 2].map((value) => connection.query('SELECT ?', [value])));
  expect(results).toEqual([[[1]], [[2]]]);
});

test('finalizes a statement whose execution failed', async () => {
  const { connection, openStatements } = createFixture();
  await expect(connection.query('SELECT ?', ['invalid'])).rejects.toThrow('Injected');
  expect(openStatements.size).toBe(0);
});

test('keeps at most MAX_IDLE_STATEMENT_COUNT statements', async () => {
  const { connection, openStatements } = createFixture();
  for (let index = 0; index <= MAX_IDLE_STATEMENT_COUNT; index++)
    await connection.query(`SELECT ${index}`, []);
  expect(openStatements.size).toBe(MAX_IDLE_STATEMENT_COUNT);
});

test('finalizes every statement when it closes', async () => {
  const { connection, openStatements } = createFixture();
  await Promise.all([1, 2].map((value) => connection.query('SELECT ?', [value])));
  await connection.close();
  expect(openStatements.size).toBe(0);
});
