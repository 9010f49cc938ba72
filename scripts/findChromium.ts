import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Flags that run Chromium headless and disable its background network requests. */
export const CHROMIUM_ARGS: string[] = [
  '--headless',
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Returns the CHROMIUM_PATH environment variable, or else the path of a Chromium on PATH. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  for (const executableName of EXECUTABLE_NAMES) {
    const executablePath = which.sync(executableName, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
      'Install Chromium, or set CHROMIUM_PATH to the path of its executable.',
  );
}
