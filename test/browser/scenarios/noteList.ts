import { defineState, type Scenario } from '../support/scenario';

const SEARCH_LABEL = 'Search label or complaint';

export const SCENARIOS: Scenario[] = [
  {
    name: 'samples',
    states: [
      defineState('list', '2 patients, same incident', (app) => app.launchApp('/?samples')),
      defineState('list-swiped', /^Delete$/, (app) =>
        app.swipeElementLeft(app.getControl(/^M\.K\./)),
      ),
      defineState('delete-note', 'Delete this note?', (app) => app.tapControl('Delete')),
      defineState('delete-failed', 'Nothing was deleted', async (app) => {
        await app.setWritesFailing(true);
        await app.tapControl('Delete note');
      }),
      defineState('list-search', '1 of 2 patients', async (app) => {
        await app.setWritesFailing(false);
        await app.tapControl('Cancel');
        await app.page.getByLabel(SEARCH_LABEL).fill('wrist');
      }),
      defineState('list-no-match', 'No matching notes', (app) =>
        app.page.getByLabel(SEARCH_LABEL).fill('shoulder'),
      ),
      defineState('list-marked', 'A value could not be read', async (app) => {
        await app.executeSql(`
          UPDATE notes SET age = '{', utc_offset_minutes = 345 WHERE patient_label = 'M.K.';
          UPDATE evacuations SET outcome = 'Declined' WHERE urgency = 'NonUrgent'`);
        await app.tapControl('Show all notes');
      }),
    ],
  },
];
