import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/images'];

/** The output of an offline `expo prebuild`, in a temporary directory. Needs no platform SDK. */
export class NativeProject {
  private readonly projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'talus-prebuild-'));

  /** Copies the native directory of `sourceProject` if it is given, which is faster than a prebuild. */
  constructor(
    private readonly platform: 'android' | 'ios',
    sourceProject?: NativeProject,
  ) {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(this.projectRoot, input), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(this.projectRoot, 'node_modules'),
      'junction',
    );
    if (sourceProject)
      fs.cpSync(sourceProject.resolvePath('.'), this.resolvePath('.'), { recursive: true });
    else this.runPrebuild();
  }

  /** Applies the config plugins to the existing native directory. Throws with the CLI's stderr. */
  runPrebuild() {
    const cliPath = require.resolve('expo/bin/cli');
    execFileSync(
      process.execPath,
      [cliPath, 'prebuild', '--no-install', '--no-clean', '--platform', this.platform],
      {
        cwd: this.projectRoot,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
  }

  resolvePath(relativePath: string) {
    return path.join(this.projectRoot, this.platform, relativePath);
  }

  readFile(relativePath: string) {
    return fs.readFileSync(this.resolvePath(relativePath), 'utf8');
  }

  replaceInFile(relativePath: string, searchText: string, replacementText: string) {
    const contents = this.readFile(relativePath).replace(searchText, replacementText);
    fs.writeFileSync(this.resolvePath(relativePath), contents);
  }

  remove() {
    fs.rmSync(this.projectRoot, { recursive: true });
  }
}
