import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'disclaimer',
    states: [
      defineState('opening', 'Opening your notes', async (app) => {
        await app.page.goto('/?blockOpen');
        // The layout counts as stable only when no animation runs, and the indicator's never ends.
        await app.page.addStyleTag({ content: '* { animation: none !important }' });
      }),
      defineState('disclaimer', 'I understand', (app) => app.page.goto('/')),
      defineState('list-empty', 'No notes yet', (app) => app.tapControl('I understand')),
      defineState('list-one-note', 'No complaint recorded', (app) =>
        app.tapButtons('New note', 'Back'),
      ),
    ],
  },
];
