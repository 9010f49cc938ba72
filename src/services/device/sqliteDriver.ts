import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../../database/connection';

// Only the async API is used, on one connection: withExclusiveTransactionAsync opens a second
// connection with foreign keys off, on which deletes do not cascade.
export const sqliteDriver: SqlDriver = {
  async openFile(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      async query(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
          return await result.getAllAsync();
        } finally {
          // finalizeAsync rethrows the error of a failed execution, and must not replace it.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
      execute: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },

  async deleteFile(fileName) {
    try {
      await deleteDatabaseAsync(fileName);
    } catch (error) {
      // Both platforms report a missing file as "Database <path> not found". On iOS its error code
      // is that of every other deletion failure, so only the message identifies it.
      if (!/not found/i.test(String(error))) throw error;
    }
  },
};
