import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createConnection } from './sqliteConnection';
import type { SqlDriver } from '../../database/connection';

// Only the async API is used, on one connection: withExclusiveTransactionAsync opens a second
// connection with foreign keys off, on which deletes do not cascade.
export const sqliteDriver: SqlDriver = {
  async openFile(fileName) {
    return createConnection(await openDatabaseAsync(fileName, { useNewConnection: true }));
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
