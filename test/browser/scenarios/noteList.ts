import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'samples',
    states: [
      defineState('list', 'Raft guest', (app) => app.launchApp('/?samples')),
      defineState('list-swiped', /^Delete$/, (app) =>
        app.swipeElementLeft(app.getControl(/^J\.R\./)),
      ),
      defineState('delete-note', 'Delete this note?', (app) => app.tapControl('Delete')),
      defineState('list-no-match', 'No matching notes', async (app) => {
        await app.tapControl('Cancel');
        await app.page.getByLabel('Search label or complaint').fill('shoulder');
      }),
      defineState('list-many', 'Patient 11', async (app) => {
        await app.tapControl('Show all notes');
        for (let index = 0; index < 8; index++) await app.tapButtons('New note', 'Back');
      }),
    ],
  },
];
