import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'entry',
    states: [
      defineState('plan-empty', 'No interventions', async (app) => {
        await app.launchApp();
        await app.tapButtons('New note', /^Plan/);
      }),
      defineState('intervention-rejected', 'Describe the intervention', (app) =>
        app.tapButtons('Back', 'Intervention', 'Save'),
      ),
      defineState('plan-pending-entry', 'Unsaved intervention', async (app) => {
        await app.fillFields({ Description: 'Sling, right arm' });
        await app.tapButtons('Close', /^Plan/);
      }),
      defineState('plan-one-intervention', 'Repeat', (app) =>
        app.tapButtons('Resume', 'Resume at the current time', 'Save'),
      ),
    ],
  },
  {
    name: 'samples',
    states: [
      defineState('plan', 'Splint, left ankle', async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons(/^J\.R\./, /^Plan/);
      }),
      defineState('intervention-edit', 'Delete intervention', (app) =>
        app.tapControl('Edit intervention'),
      ),
      defineState('intervention-delete', /Delete the .* intervention\?/, (app) =>
        app.tapControl('Delete intervention'),
      ),
      defineState('multi-day-plan', 'Second rest day', (app) =>
        app.tapButtons('Cancel', 'Close', 'Back', 'Back', /^Patient 2/, /^Plan/),
      ),
    ],
  },
];
