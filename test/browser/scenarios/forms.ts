import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'empty',
    states: [
      defineState('details-empty', 'Emergency contact', async (app) => {
        await app.launchApp();
        await app.tapButtons('New note', /^Details/);
      }),
      defineState('age-sheet', 'Months', (app) => app.tapControl(/^Age,/)),
      defineState('weight-rejected', 'Choose a unit.', async (app) => {
        await app.tapButtons('Close', /^Weight,/);
        await app.pressKeys('61');
        await app.tapControl('Save');
      }),
      defineState('time-sheet', 'Set time', (app) => app.tapButtons('Close', /^Incident time,/)),
      defineState('time-rejected', 'in the future', (app) =>
        app.tapButtons('Next day', 'Set time'),
      ),
      defineState('subjective-empty', 'SAMPLE history', (app) =>
        app.tapButtons('Close', 'Back', /^Subjective/),
      ),
      defineState('assessment-empty', 'No problems listed', (app) =>
        app.tapButtons('Back', /^Assessment/),
      ),
      defineState('problem-add', '0/200', (app) => app.tapControl('Add problem')),
      defineState('evacuation-empty', 'Handed over to', (app) =>
        app.tapButtons('Done', 'Back', /^Evacuation/),
      ),
    ],
  },
  {
    name: 'samples',
    states: [
      defineState('details', 'Emergency contact', async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons(/^J\.R\./, /^Details/);
      }),
      defineState('subjective', 'SAMPLE history', (app) => app.tapButtons('Back', /^Subjective/)),
      defineState('assessment', 'Cold and wet', (app) => app.tapButtons('Back', /^Assessment/)),
      defineState('problem-edit', 'Number 1 of 2', (app) => app.tapControl(/^1, /)),
      defineState('problem-remove', 'Remove this problem?', (app) =>
        app.tapControl('Remove problem'),
      ),
      defineState('evacuation', 'Handed over to', (app) =>
        app.tapButtons('Cancel', 'Done', 'Back', /^Evacuation/),
      ),
    ],
  },
];
