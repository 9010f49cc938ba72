import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scenario } from './scenario';

const SCENARIOS_DIRECTORY = path.join(__dirname, '../scenarios');
const requireModule = createRequire(__filename);

/** Returns the `SCENARIOS` of every file in SCENARIOS_DIRECTORY, each named `<file>-<name>`. */
export function loadScenarios(): Scenario[] {
  return readdirSync(SCENARIOS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => {
      const scenarios: Scenario[] | undefined = requireModule(
        path.join(SCENARIOS_DIRECTORY, fileName),
      ).SCENARIOS;
      if (!scenarios) throw new Error(`${fileName} does not export SCENARIOS`);
      const featureName = path.basename(fileName, '.ts');
      return scenarios.map((scenario) => ({
        ...scenario,
        name: `${featureName}-${scenario.name}`,
      }));
    });
}
