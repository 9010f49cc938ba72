import { defineState, type Tour } from './tour';

export const LIST_AND_SETTINGS_TOUR: Tour = {
  name: 'list-and-settings',
  states: [
    defineState('list-swiped', /^Delete$/, async (app) => {
      await app.launch('/?samples');
      await app.swipeLeft(app.getControl(/^J\.R\./));
    }),
    defineState('delete-note', 'Delete this note?', (app) => app.tap('Delete')),
    defineState('list-no-match', 'No matching notes', async (app) => {
      await app.tap('Cancel');
      await app.page.getByLabel('Search label or complaint').fill('shoulder');
    }),
    defineState('list-many', 'Patient 11', async (app) => {
      await app.tap('Show all notes');
      for (let index = 0; index < 8; index++) await app.tapEach('New note', 'Back');
    }),
    defineState('settings', '11 notes', (app) => app.tap('Settings')),
    defineState('settings-disclaimer', 'Your scope', (app) => app.tap(/^Disclaimer/)),
    defineState('settings-data', 'You choose what leaves', (app) =>
      app.tapEach('Close', /^Your data/),
    ),
    defineState('delete-all', 'Type DELETE to confirm', (app) =>
      app.tapEach('Close', 'Delete all notes'),
    ),
    defineState('delete-all-refused', 'Nothing was deleted', (app) => app.tap('Delete all notes')),
  ],
};
