import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './nativeProject';

/** Lists the package directories of React Native and every autolinked library. */
function listLibraryDirectories(platform: 'android' | 'ios'): string[] {
  const cliPath = require.resolve('expo/bin/autolinking');
  const runAutolinking = (command: string) =>
    JSON.parse(
      execFileSync(process.execPath, [cliPath, command, '--platform', platform, '--json'], {
        cwd: REPOSITORY_ROOT,
        encoding: 'utf8',
      }),
    );

  const expoModules: Record<string, { path: string }> = runAutolinking('search');
  const reactNativeConfig: {
    reactNativePath: string;
    dependencies: Record<string, { root: string }>;
  } = runAutolinking('react-native-config');
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(reactNativeConfig.dependencies).map((dependency) => dependency.root),
    reactNativeConfig.reactNativePath,
  ];
}

/** Lists the files of the linked libraries whose path within the package matches `pathPattern`. */
export function listLibraryFiles(platform: 'android' | 'ios', pathPattern: RegExp): string[] {
  return listLibraryDirectories(platform).flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
      .filter((relativePath) => !relativePath.includes('node_modules/'))
      .filter((relativePath) => pathPattern.test(relativePath))
      .map((relativePath) => path.join(directory, relativePath)),
  );
}
