import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'disclaimer',
    states: [
      defineState('disclaimer', 'I understand', (app) => app.page.goto('/')),
      defineState('list-empty', 'No notes yet', (app) => app.tapControl('I understand')),
      defineState('list-one-note', 'No complaint recorded', (app) =>
        app.tapButtons('New note', 'Back'),
      ),
    ],
  },
];
