import { createFakeServices } from '../fakes/fakeServices';

/** Opens the real repository over fake services, and stores one draft in it. */
export async function openRepositoryWithNote(options = {}) {
  const services = createFakeServices(options);
  const repository = await services.getRepository();
  const note = await repository.createNote({ providerName: '' });
  /** Edits the draft, and returns it as read back from the database. */
  async function storeEdits(...edits) {
    await repository.editNote(note.id, ...edits);
    return repository.getNote(note.id);
  }
  return { services, driver: services.driver, clock: services.clock, repository, note, storeEdits };
}

export function listTableNames(database) {
  return database
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'")
    .pluck()
    .all();
}

/** Returns the rows of every table, by table name. */
export function readAllRows(database) {
  return Object.fromEntries(
    listTableNames(database).map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]),
  );
}

/** Makes the statement at `failureIndex` from now throw. ROLLBACK is not counted. */
export function failStatementAt(driver, failureIndex) {
  const failure = { isInjected: false };
  let statementIndex = 0;
  driver.setStatementHook((sql) => {
    if (sql === 'ROLLBACK' || statementIndex++ !== failureIndex) return;
    failure.isInjected = true;
    throw new Error(`Injected failure at statement index ${failureIndex}`);
  });
  return failure;
}

/** As `readAllRows`, without the table that records a pending rebuild of the file. */
export function readNoteRows(database) {
  const { pending_rebuilds: pendingRebuilds, ...noteRows } = readAllRows(database);
  return noteRows;
}
