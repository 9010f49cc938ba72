import initialMigration from './0000_initial.sql';
import prolongedCareMigration from './0001_prolonged_care.sql';

/** Append only: a database's `user_version` is the number of these scripts applied to it. */
export const MIGRATIONS: readonly string[] = [initialMigration, prolongedCareMigration];
