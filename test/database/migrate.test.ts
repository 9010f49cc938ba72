import { migrateDatabase } from '../../src/database/migrate';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import { failStatementAt, readAllRows } from './repositoryFixture';

const CREATE_TABLES = `
  CREATE TABLE parents (id integer PRIMARY KEY);
  CREATE TABLE children (parent_id integer NOT NULL REFERENCES parents(id) ON DELETE cascade);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;
const ADD_COLUMN = "ALTER TABLE parents ADD label text DEFAULT 'added'";

// The statements that drizzle-kit generates for a change that ALTER TABLE cannot express.
const REBUILD_PARENTS = `
  PRAGMA foreign_keys=OFF;
  CREATE TABLE __new_parents (id integer PRIMARY KEY, label text NOT NULL DEFAULT 'rebuilt');
  INSERT INTO __new_parents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE __new_parents RENAME TO parents;
  PRAGMA foreign_keys=ON;`;

const applyScripts = (connection, scripts) => migrateDatabase(connection, scripts, async () => {});

const FIRST_VERSION = {
  userVersion: 1,
  parents: [{ id: 1 }],
  children: [{ parent_id: 1 }],
};

/** The returned connection has foreign keys enabled, as the first migration leaves it. */
async function openFirstVersion() {
  const driver = createFakeSqlDriver();
  const connection = await driver.openFile('migration.db');
  await applyScripts(connection, [CREATE_TABLES]);
  const database = driver.getDatabase('migration.db');
  const readState = () => ({
    userVersion: database.pragma('user_version', { simple: true }),
    ...readAllRows(database),
  });
  return { driver, connection, readState };
}

it('applies every script to an empty database', async () => {
  const { readState } = await openFirstVersion();

  expect(readState()).toEqual(FIRST_VERSION);
});

it('applies only the scripts after user_version, in order', async () => {
  const { connection, readState } = await openFirstVersion();

  await applyScripts(connection, [CREATE_TABLES, ADD_COLUMN, "UPDATE parents SET label = 'set'"]);

  expect(readState()).toMatchObject({ userVersion: 3, parents: [{ id: 1, label: 'set' }] });
});

it('opens no transaction on a current database, so that a full disk can still be read', async () => {
  const { driver, connection } = await openFirstVersion();
  driver.injectFailure('write');

  await expect(applyScripts(connection, [CREATE_TABLES])).resolves.toBeUndefined();
});

it('keeps child rows through a rebuild of their parent table', async () => {
  const { connection, readState } = await openFirstVersion();

  await applyScripts(connection, [CREATE_TABLES, REBUILD_PARENTS]);

  expect(readState()).toEqual({
    userVersion: 2,
    parents: [{ id: 1, label: 'rebuilt' }],
    children: [{ parent_id: 1 }],
  });
});

it('cascades deletes after a rebuild', async () => {
  const { connection, readState } = await openFirstVersion();
  await applyScripts(connection, [CREATE_TABLES, REBUILD_PARENTS]);

  await connection.execute('DELETE FROM parents');

  expect(readState().children).toEqual([]);
});

it.each([
  ['is invalid', 'CREATE TABLE extras (id); SELECT * FROM missing', 'no such table'],
  ['leaves an orphan row', 'DELETE FROM parents', '1 foreign key violations'],
])('rolls back every pending script when the last %s', async (_name, script, expectedMessage) => {
  const { connection, readState } = await openFirstVersion();

  await expect(
    applyScripts(connection, [CREATE_TABLES, REBUILD_PARENTS, script]),
  ).rejects.toMatchObject({ message: expect.stringContaining(expectedMessage) });

  expect(readState()).toEqual(FIRST_VERSION);
});

it('stores user_version in the same transaction as the scripts', async () => {
  const { driver, connection, readState } = await openFirstVersion();
  driver.injectFailure('write');

  await expect(applyScripts(connection, [CREATE_TABLES, ADD_COLUMN])).rejects.toThrow();

  expect(readState()).toEqual(FIRST_VERSION);
});

it('succeeds on retry after an interrupted attempt', async () => {
  const { driver, connection, readState } = await openFirstVersion();
  const migrations = [CREATE_TABLES, ADD_COLUMN];
  failStatementAt(driver, 4);
  await expect(applyScripts(connection, migrations)).rejects.toThrow();

  await applyScripts(connection, migrations);

  expect(readState()).toMatchObject({ userVersion: 2, parents: [{ id: 1, label: 'added' }] });
});

it('rejects a user_version above the number of scripts', async () => {
  const { connection } = await openFirstVersion();

  await expect(applyScripts(connection, [])).rejects.toMatchObject({ reason: 'newerVersion' });
});
