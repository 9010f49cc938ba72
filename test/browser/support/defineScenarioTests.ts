import { test } from './fixtures';
import { REFERENCE_PHONE } from './phones';
import type { PreviewApp } from './previewApp';
import type { Scenario } from './scenario';

const TIMEOUT_PER_STATE_MS = 60_000;

interface ScenarioFixture {
  app: PreviewApp;
  scenario: Scenario;
  stateName: string;
  /** Unique among all scenarios, and sorts in state order within one. */
  stateId: string;
}

/** Defines a test for each scenario, which calls `onState` in each state. */
export function defineScenarioTests(
  scenarios: Scenario[],
  onState: (fixture: ScenarioFixture) => Promise<void>,
) {
  for (const scenario of scenarios) {
    test.describe(() => {
      test.use({ expectedConsoleError: scenario.expectedConsoleError ?? null });

      test(scenario.name, async ({ app }) => {
        test.setTimeout(scenario.states.length * TIMEOUT_PER_STATE_MS);
        for (const [index, { name, expectedText, navigateToState }] of scenario.states.entries()) {
          await test.step(name, async () => {
            await app.emulatePhone(REFERENCE_PHONE);
            await navigateToState(app);
            await app.expectText(expectedText);
            await app.waitUntilIdle();
            const stateId = `${scenario.name}-${String(index + 1).padStart(2, '0')}-${name}`;
            await onState({ app, scenario, stateName: name, stateId });
          });
        }
      });
    });
  }
}
