import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './scripts/findChromium';
import { REFERENCE_PHONE } from './test/browser/support/phones';

// Set PREVIEW_PORT to run beside other checkouts: the run then uses one worker, and reuses a server
// that is listening on that port.
const customPort = process.env.PREVIEW_PORT;
const MAX_WORKER_COUNT = 4;
const PREVIEW_HOST = `127.0.0.1:${customPort ?? 4173}`;
const PREVIEW_URL = `http://${PREVIEW_HOST}`;
const SCREENSHOT_SPECS = '**/screenshots/*.spec.ts';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: customPort ? 1 : Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: REFERENCE_PHONE.viewport,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'browser', testMatch: '**/*.spec.ts', testIgnore: SCREENSHOT_SPECS },
    { name: 'screenshots', testMatch: SCREENSHOT_SPECS },
  ],
  webServer: {
    command: `serve --single --no-compression --no-clipboard --no-port-switching --listen tcp://${PREVIEW_HOST} dev/dist`,
    url: PREVIEW_URL,
    env: { NO_UPDATE_CHECK: '1' },
    reuseExistingServer: Boolean(customPort),
  },
});
