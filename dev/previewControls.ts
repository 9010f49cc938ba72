import type { SqlConnection, SqlDriver } from '../src/database/connection';

/** What the browser tests and the benchmark can do to a running preview, as `window.talusPreview`. */
export interface PreviewControls {
  /** Runs a script on the app's own connection, since a browser allows no second one. */
  executeSql(script: string): Promise<void>;
  /** While true, the share stand-in rejects. */
  isShareFailing: boolean;
}

let openConnection: SqlConnection | undefined;

export const previewControls: PreviewControls = {
  isShareFailing: false,
  executeSql(script) {
    if (!openConnection) throw new Error('executeSql was called before the database was opened');
    return openConnection.execute(script);
  },
};

/** Returns a driver that gives `previewControls` each connection that it opens. */
export function exposeConnections(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async openFile(fileName) {
      openConnection = await driver.openFile(fileName);
      return openConnection;
    },
  };
}
