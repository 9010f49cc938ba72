import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MIGRATIONS_DIRECTORY = join(__dirname, '../../src/database/migrations');

/** The bundled `MIGRATIONS` need Babel to import .sql files, which tsx cannot do. */
export function readMigrationFiles(directory = MIGRATIONS_DIRECTORY): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
}
