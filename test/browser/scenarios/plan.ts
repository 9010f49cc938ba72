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
        app.tapButtons('Add', 'Save'),
      ),
      defineState('intervention-volume', 'mL', async (app) => {
        await app.fillFields({ Description: 'Warm tea' });
        await app.tapControl('Fluid in', 'radio');
        await app.tapControl(/^Volume/);
        await app.pressKeys('500');
      }),
      defineState('plan-pending-entry', 'Unsaved intervention', (app) =>
        app.tapButtons('Save', 'Close'),
      ),
    ],
  },
  {
    name: 'samples',
    states: [
      defineState('plan', 'Newest first', async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons(/^M\.K\./, /^Plan/);
      }),
      defineState('intervention', 'Earlier in this note', (app) => app.tapControl('Add')),
      defineState('intervention-repeat', '2 times', (app) => app.tapControl(/^Fentanyl/)),
      defineState('plan-stopped', 'Stopped at', (app) => app.tapButtons('Save', 'Stop')),
      defineState('intervention-stopped', 'Stop time', async (app) => {
        await app.tapControl(/^\d\d:\d\d, Tourniquet/);
      }),
      defineState('intervention-response', /^Keep/, async (app) => {
        await app.tapButtons('Save', /Pain 9 to 6/);
        await app.fillFields({ Response: 'Pain 9 to 5' });
      }),
      defineState('intervention-delete', /Delete the .* entry\?/, (app) =>
        app.tapControl('Delete intervention'),
      ),
      defineState('plan-multi-day', 'All days', (app) =>
        app.tapButtons('Cancel', 'Close', 'Back', 'Back', /^Climber/, /^Plan/),
      ),
    ],
  },
];
