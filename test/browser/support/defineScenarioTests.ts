import { DEFAULT_SETTINGS, THEMES } from '../../../src/domain/settings';
import { SETTINGS_KEY } from '../../../src/stores/settingsStore';
import { test } from './fixtures';
import { REFERENCE_PHONE } from './phones';
import type { PreviewApp } from './previewApp';
import type { Scenario } from './scenario';

const TIMEOUT_PER_STATE_MS = 60_000;

interface ScenarioFixture {
  app: PreviewApp;
  scenario: Scenario;
  theme: (typeof THEMES)[number];
  stateName: string;
  /** Unique among all scenarios, and sorts in state order within one. */
  stateId: string;
}

/** Defines a test for each scenario and theme, which calls `onState` in each state. */
export function defineScenarioTests(
  scenarios: Scenario[],
  onState: (fixture: ScenarioFixture) => Promise<void>,
) {
  for (const theme of THEMES) {
    for (const scenario of scenarios) {
      test.describe(() => {
        test.use({
          expectedConsoleError: scenario.expectedConsoleError ?? null,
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

        test(`${scenario.name}, ${theme} theme`, async ({ app }) => {
          test.setTimeout(scenario.states.length * TIMEOUT_PER_STATE_MS);
          for (const [
            index,
            { name, expectedText, navigateToState },
          ] of scenario.states.entries()) {
            await test.step(name, async () => {
              await app.emulatePhone(REFERENCE_PHONE);
              await navigateToState(app);
              await app.expectText(expectedText);
              await app.waitUntilIdle();
              const stateId = `${scenario.name}-${String(index + 1).padStart(2, '0')}-${name}`;
              await onState({ app, scenario, theme, stateName: name, stateId });
            });
          }
        });
      });
    }
  }
}
