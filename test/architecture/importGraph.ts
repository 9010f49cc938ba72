import path from 'node:path';

import ts from 'typescript';

type ImportGraph = Map<string, string[]>;

const COMPILER_OPTIONS = { moduleResolution: ts.ModuleResolutionKind.Bundler };

function listImportedFiles(filePath: string): string[] {
  return ts
    .preProcessFile(ts.sys.readFile(filePath) ?? '')
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .flatMap(({ fileName }) => {
      const { resolvedModule } = ts.resolveModuleName(fileName, filePath, COMPILER_OPTIONS, ts.sys);
      return resolvedModule ? [resolvedModule.resolvedFileName] : [];
    });
}

/** Maps each TypeScript file under `directory` to its relative imports, type-only ones included. */
function readImportGraph(directory: string): ImportGraph {
  const filePaths = ts.sys.readDirectory(directory, ['.ts', '.tsx']);
  if (filePaths.length === 0) throw new Error(`${directory} contains no TypeScript file`);
  return new Map(filePaths.map((filePath) => [filePath, listImportedFiles(filePath)]));
}

/** Returns the cycles that a depth-first search finds, as "a.ts -> b.ts -> a.ts". */
export function findImportCycles(directory: string): string[] {
  const graph = readImportGraph(directory);
  const visitedFiles = new Set<string>();
  const cycles: string[][] = [];

  function visitFile(filePath: string, importers: string[]) {
    const cycleStartIndex = importers.indexOf(filePath);
    if (cycleStartIndex !== -1) cycles.push([...importers.slice(cycleStartIndex), filePath]);
    if (visitedFiles.has(filePath)) return;
    visitedFiles.add(filePath);
    for (const importedFile of new Set(graph.get(filePath))) {
      visitFile(importedFile, [...importers, filePath]);
    }
  }

  for (const filePath of graph.keys()) visitFile(filePath, []);
  return cycles.map((cycle) => cycle.map((file) => path.relative(directory, file)).join(' -> '));
}
