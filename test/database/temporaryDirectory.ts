import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterEach(() => {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

/** The directory is removed after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'talus-'));
  directories.push(directory);
  return directory;
}
