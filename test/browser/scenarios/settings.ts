import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'samples',
    states: [
      defineState('settings', '3 notes', async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons('Settings');
      }),
      defineState('settings-disclaimer', 'Your scope', (app) => app.tapControl(/^Disclaimer/)),
      defineState('settings-data', 'You choose what leaves', (app) =>
        app.tapButtons('Close', /^Your data/),
      ),
      defineState('delete-all', 'Type DELETE to confirm', (app) =>
        app.tapButtons('Close', 'Delete all notes'),
      ),
      defineState('delete-all-rejected', 'Nothing was deleted', (app) =>
        app.tapControl('Delete all notes'),
      ),
    ],
  },
];
