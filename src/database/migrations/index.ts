import initialMigration from './0000_initial.sql';

/** Append only: a database's `user_version` is the number of these scripts applied to it. */
export const MIGRATIONS: readonly string[] = [initialMigration];
