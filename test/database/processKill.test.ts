import isEqual from 'fast-deep-equal';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import { getWrite, listNoteIds } from './writeSequence';
import { readAllRows } from './repositoryFixture';
import { createTemporaryDirectory } from './temporaryDirectory';

/** The number of kills that must land inside a transaction that has begun to modify the database. */
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const MAX_KILL_DELAY_MS = 100;
const TIMEOUT_PER_KILL_MS = 60_000;

/** Kills a writer at a random time after its first write. Returns its last acknowledged index. */
async function runWriterUntilKilled(directory, firstIndex) {
  const writerPath = join(__dirname, 'writerProcess.ts');
  // The tsx executable would run the writer in a grandchild, which the signal would not reach.
  const writer = spawn(process.execPath, ['--import=tsx', writerPath, directory, `${firstIndex}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  const closeEvent = once(writer, 'close');

  await Promise.race([once(writer.stdout, 'data'), closeEvent]);
  await waitForTimeout(Math.random() * MAX_KILL_DELAY_MS);
  writer.kill('SIGKILL');

  const [, signal] = await closeEvent;
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

/** Every note without its random id, and the row count of every table. */
async function readContent({ getRepository, driver }) {
  const repository = await getRepository();
  const notes = await Promise.all((await listNoteIds(repository)).map(repository.getNote));
  const tables = Object.entries(readAllRows(driver.getDatabase()));
  return {
    notes: notes.map(({ id, ...values }) => values),
    rowCounts: Object.fromEntries(tables.map(([name, rows]) => [name, rows.length])),
  };
}

async function recoverDatabase(directory) {
  const services = createFakeServices({ driver: createFakeSqlDriver(directory) });
  const content = await readContent(services);
  expect(services.driver.getDatabase().pragma('integrity_check', { simple: true })).toBe('ok');
  services.driver.closeConnections();
  return content;
}

it(
  `loses no acknowledged write and stores no partial write in ${KILL_COUNT} kills during writes`,
  async () => {
    const directory = createTemporaryDirectory();
    // The reference receives the same writes and is never killed.
    const reference = createFakeServices();
    const referenceRepository = await reference.getRepository();
    let nextIndex = 0;
    const applyNextWrite = () => getWrite(nextIndex++)(referenceRepository);
    let interruptedWriteCount = 0;

    while (interruptedWriteCount < KILL_COUNT) {
      const acknowledgedIndex = await runWriterUntilKilled(directory, nextIndex);
      // The rollback journal exists from the first modification of a transaction until its commit.
      if (existsSync(join(directory, 'talus-1.db-journal'))) interruptedWriteCount++;
      while (nextIndex <= acknowledgedIndex) await applyNextWrite();

      const storedContent = await recoverDatabase(directory);
      // The write in progress can have committed without being acknowledged.
      if (!isEqual(storedContent, await readContent(reference))) await applyNextWrite();
      expect(storedContent).toEqual(await readContent(reference));
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
