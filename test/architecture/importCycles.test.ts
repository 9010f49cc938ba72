import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { findImportCycles } from './importGraph';

it('has no import cycle in src', () => {
  expect(findImportCycles(path.join(__dirname, '../../src'))).toEqual([]);
});

describe('findImportCycles', () => {
  let directory: string;

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'talus-imports-'));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));

  it.each([
    ['a value import', "import { a } from './a';"],
    ['a type-only import', "import type { A } from './a';"],
    ['an inline type import', "import { type A } from './a';"],
    ['a type re-export', "export type { A } from './a';"],
    ['an import type', "type B = import('./a').A;"],
  ])('reports a cycle through %s', (_description, source) => {
    fs.writeFileSync(path.join(directory, 'a.ts'), "import { b } from './b';");
    fs.writeFileSync(path.join(directory, 'b.tsx'), source);

    expect(findImportCycles(directory)).toEqual(['a.ts -> b.tsx -> a.ts']);
  });
});
