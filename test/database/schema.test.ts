import Database from 'better-sqlite3';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

import drizzleConfig from '../../drizzle.config';
import { MIGRATIONS } from '../../src/database/migrations';
import { MIGRATIONS_DIRECTORY, readMigrationFiles } from '../fakes/migrationFiles';
import { listTableNames } from './repositoryFixture';
import { createTemporaryDirectory } from './temporaryDirectory';

const DRIZZLE_KIT_PATH = join(dirname(require.resolve('drizzle-kit')), 'bin.cjs');
const SCHEMA_PATH = join(__dirname, '../..', drizzleConfig.schema);

/** Runs `drizzle-kit generate` with `directory`/out as its output directory. */
function runGenerator(directory) {
  const { dialect, casing } = drizzleConfig;
  const options = Object.entries({ dialect, casing, schema: SCHEMA_PATH, out: 'out' });
  return execFileSync(
    process.execPath,
    [DRIZZLE_KIT_PATH, 'generate', ...options.map(([name, value]) => `--${name}=${value}`)],
    { cwd: directory, encoding: 'utf8' },
  );
}

/** Describes the tables that `scripts` produce, independently of the order of their statements. */
function describeTables(scripts) {
  const database = new Database(':memory:').exec(scripts.join(';\n'));
  const selectRows = (sql, name) => database.prepare(sql).all(name);
  return Object.fromEntries(
    listTableNames(database).map((name) => [
      name,
      {
        columns: selectRows(
          'SELECT name, type, "notnull", dflt_value, pk FROM pragma_table_info(?) ORDER BY name',
          name,
        ),
        foreignKeys: selectRows(
          'SELECT "table", "from", "to", on_delete FROM pragma_foreign_key_list(?) ORDER BY 2',
          name,
        ),
        indexes: selectRows(
          "SELECT sql FROM sqlite_master WHERE type = 'index' AND tbl_name = ? ORDER BY sql",
          name,
        ),
      },
    ]),
  );
}

it('bundles every migration file, in order', () => {
  expect(MIGRATIONS).toEqual(readMigrationFiles());
});

it('leaves drizzle-kit no migration to generate', () => {
  const directory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, join(directory, 'out'), { recursive: true });

  expect(runGenerator(directory)).toContain('No schema changes');
});

describe('the tables of schema.ts', () => {
  let expectedTables;

  beforeAll(() => {
    const directory = createTemporaryDirectory();
    runGenerator(directory);
    expectedTables = describeTables(readMigrationFiles(join(directory, 'out')));
  });

  it('equal the tables that the migrations produce', () => {
    expect(describeTables(MIGRATIONS)).toEqual(expectedTables);
  });

  it.each([
    'ALTER TABLE notes ADD extra text',
    'ALTER TABLE vital_sets DROP COLUMN skin',
    'DROP INDEX notes_list',
    'DROP TABLE plan_extras',
  ])('differ from them after %s', (script) => {
    expect(describeTables([...MIGRATIONS, script])).not.toEqual(expectedTables);
  });
});
