import type { SqlConnection, SqlDriver } from '../src/database/connection';
import type { Settings } from '../src/domain/settings';
import type { Stores } from '../src/stores/StoresContext';

/** Every statement that contains `sqlFragment` rejects with `message`, as SQLite words it. */
export interface SqlFailure {
  sqlFragment: string;
  message: string;
}

/** What the browser tests and the benchmark can do to a running preview, as `window.talusPreview`. */
export interface PreviewControls {
  /** Runs a script on the app's own connection, since a browser allows no second one. */
  executeSql(script: string): Promise<void>;
  /** Shows `theme` on whichever screen is open, without storing it. */
  showTheme(theme: Settings['theme']): void;
  /** While true, the share stand-in rejects. */
  isShareFailing: boolean;
  /** While true, the stand-in for Android's Back button throws, and so every sheet does. */
  isBackButtonFailing: boolean;
  sqlFailure: SqlFailure | null;
  /** While true, opening a database file never settles. `?blockOpen` sets it before launch. */
  isOpenBlocked: boolean;
}

/** The first is that of the active file. Another is open only while a file is being checked. */
const openConnections: SqlConnection[] = [];
let settingsStore: Stores['settingsStore'];

export const previewControls: PreviewControls = {
  isShareFailing: false,
  isBackButtonFailing: false,
  sqlFailure: null,
  isOpenBlocked: false,
  executeSql(script) {
    const [connection] = openConnections;
    if (!connection) throw new Error('executeSql was called while no database is open');
    return connection.execute(script);
  },
  showTheme: (theme) =>
    settingsStore.setState(({ settings }) => ({ settings: { ...settings, theme } })),
};

export function exposeSettingsStore(store: Stores['settingsStore']): void {
  settingsStore = store;
}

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
      openConnections.push(connection);
      return {
        close() {
          openConnections.splice(openConnections.indexOf(connection), 1);
          return connection.close();
        },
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
