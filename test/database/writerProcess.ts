import { writeSync } from 'node:fs';

import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import { getWrite } from './writeSequence';

// The child process of processKill.test.ts. It writes to the database in the directory argv[2], from
// the write index argv[3] until it is killed.

const STDOUT_DESCRIPTOR = 1;

async function runWrites(directory, firstIndex) {
  const repository = await createFakeServices({
    driver: createFakeSqlDriver(directory),
  }).getRepository();
  for (let index = firstIndex; ; index++) {
    await getWrite(index)(repository);
    // Synchronous, so that the parent receives every acknowledgement made before the kill.
    writeSync(STDOUT_DESCRIPTOR, `${index}\n`);
  }
}

void runWrites(process.argv[2], Number(process.argv[3]));
