import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'samples',
    states: [
      defineState('screen', /^\d+ notes$/, async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons('Settings');
      }),
      defineState('disclaimer', 'Your scope', (app) => app.tapControl(/^Disclaimer/)),
      defineState('data', 'You choose what leaves', (app) => app.tapButtons('Close', /^Your data/)),
      defineState('share', 'Notes started', (app) => app.tapButtons('Close', /^Share notes/)),
      defineState('share-parts', 'Opened', async (app) => {
        // Each note gets 40,000 characters, and the first loses a row that reading it requires.
        await app.executeSql(`
          UPDATE subjectives SET notes = replace(hex(zeroblob(8000)), '00', 'text ');
          DELETE FROM assessments WHERE rowid = 1`);
        await app.tapControl(/^All/, 'radio');
        await app.tapControl(/^Share \d+ notes/);
        await app.getControl(/^Share 1 of/).click();
        await app.readSharedText();
      }),
      defineState('share-empty-period', 'None started', async (app) => {
        await app.tapButtons('Close', 'Close');
        await app.executeSql('UPDATE notes SET created_at = created_at - 864000000');
        await app.tapControl(/^Share notes/);
      }),
      defineState('delete-all', 'Type DELETE to confirm', (app) =>
        app.tapButtons('Close', 'Delete all notes'),
      ),
      defineState('delete-all-rejected', 'Nothing was deleted', (app) =>
        app.tapControl('Delete all notes'),
      ),
    ],
  },
  {
    name: 'empty',
    states: [
      defineState('share', 'No notes to share', async (app) => {
        await app.launchApp();
        await app.tapButtons('Settings', /^Share notes/);
      }),
    ],
  },
];
