import { runInTransaction, type SqlConnection } from './connection';
import { StorageError } from '../domain/repository';

/**
 * Applies the scripts from index `user_version` onward, in one transaction, and enables foreign keys.
 * `rebuildDerivedData` runs after them in that transaction, for values that SQL cannot compute.
 * A database with a `user_version` above `migrations.length` is rejected without being written.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
  rebuildDerivedData: () => Promise<void>,
): Promise<void> {
  const userVersion = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (userVersion > migrations.length) {
    throw new StorageError(
      'newerVersion',
      `Database user_version ${userVersion} exceeds supported version ${migrations.length}`,
    );
  }
  if (userVersion < migrations.length) {
    // With foreign keys on, the DROP TABLE of a table rebuild cascades to every child row.
    // PRAGMA foreign_keys has no effect inside a transaction, so it is set before BEGIN.
    await connection.execute('PRAGMA foreign_keys = OFF');
    await runInTransaction(connection, async () => {
      for (const script of migrations.slice(userVersion)) await connection.execute(script);
      await rebuildDerivedData();
      const violations = await connection.query('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new StorageError(
          'unknown',
          `Migration from user_version ${userVersion} left ${violations.length} foreign key violations`,
        );
      }
      await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.execute('PRAGMA foreign_keys = ON');
}
