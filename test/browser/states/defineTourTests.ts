import { DEFAULT_SETTINGS, THEMES } from '../../../src/domain/settings';
import { SETTINGS_KEY } from '../../../src/stores/settingsStore';
import { test } from '../support/fixtures';
import { REFERENCE_PHONE } from '../support/phones';
import type { PreviewApp } from '../support/previewApp';
import type { Tour } from './tour';

const TIMEOUT_PER_STATE_MS = 60_000;

interface Visit {
  app: PreviewApp;
  theme: (typeof THEMES)[number];
  stateName: string;
  /** Unique among all tours, and sorts in visiting order within one. */
  stateId: string;
}

/** Defines a test for each tour and theme, which calls `visitState` in each state. */
export function defineTourTests(tours: Tour[], visitState: (visit: Visit) => Promise<void>) {
  for (const theme of THEMES) {
    for (const tour of tours) {
      test.describe(() => {
        test.use({
          expectedConsoleError: tour.expectedConsoleError ?? null,
          // The theme is stored in advance, so that it applies to the disclaimer too.
          storageState: ({ baseURL }, provideState) => {
            const value = JSON.stringify({ ...DEFAULT_SETTINGS, theme });
            const localStorage = [{ name: SETTINGS_KEY, value }];
            return provideState({
              cookies: [],
              origins: [{ origin: String(baseURL), localStorage }],
            });
          },
        });

        test(`${tour.name} tour, ${theme} theme`, async ({ app }) => {
          test.setTimeout(tour.states.length * TIMEOUT_PER_STATE_MS);
          for (const [index, { name, expectedText, reach }] of tour.states.entries()) {
            await test.step(name, async () => {
              await app.emulatePhone(REFERENCE_PHONE);
              await app.waitUntilIdle();
              await reach(app);
              await app.expectText(expectedText);
              await app.waitUntilIdle();
              const stateId = `${tour.name}-${String(index + 1).padStart(2, '0')}-${name}`;
              await visitState({ app, theme, stateName: name, stateId });
            });
          }
        });
      });
    }
  }
}
