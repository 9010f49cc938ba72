import type { SqlConnection, SqlDriver } from '../src/database/connection';

/** Every statement that contains `sqlFragment` rejects with `message`, as SQLite words it. */
export interface SqlFailure {
  sqlFragment: string;
  message: string;
}

/** What the browser tests and the benchmark can do to a running preview, as `window.talusPreview`. */
export interface PreviewControls {
  /** Runs a script on the app's own connection, since a browser allows no second one. */
  executeSql(script: string): Promise<void>;
  /** While true, the share stand-in rejects. */
  isShareFailing: boolean;
  sqlFailure: SqlFailure | null;
  /** While true, opening a database file never settles. `?blockOpen` sets it before launch. */
  isOpenBlocked: boolean;
}

let openConnection: SqlConnection | undefined;

export const previewControls: PreviewControls = {
  isShareFailing: false,
  sqlFailure: null,
  isOpenBlocked: false,
  executeSql(script) {
    if (!openConnection) throw new Error('executeSql was called before the database was opened');
    return openConnection.execute(script);
  },
};

function throwInjectedFailure(sql: string): void {
  const { sqlFailure } = previewControls;
  if (sqlFailure && sql.includes(sqlFailure.sqlFragment)) throw new Error(sqlFailure.message);
}

/** Returns a driver that obeys `previewControls`, and gives it each connection that it opens. */
export function exposeConnections(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async openFile(fileName) {
      if (previewControls.isOpenBlocked) await new Promise(() => undefined);
      const connection = await driver.openFile(fileName);
      openConnection = connection;
      return {
        close: connection.close,
        async query(sql, params) {
          throwInjectedFailure(sql);
          return connection.query(sql, params);
        },
        async execute(sql) {
          throwInjectedFailure(sql);
          return connection.execute(sql);
        },
      };
    },
  };
}
